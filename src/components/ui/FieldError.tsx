import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

type Props = { message: string };

/** The error below an input. */
export function FieldError({ message }: Props) {
  useAnnouncement(message);

  return (
    <Text role="alert" variant="caption" color="danger">
      {message}
    </Text>
  );
}
