import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { StorageErrorState } from "@/components/ui/StorageErrorState";

type Props = { onRetry: () => void };

export function StorageErrorScreen({ onRetry }: Props) {
  return (
    <Screen>
      <ScrollBody>
        <StorageErrorState onRetry={onRetry} />
      </ScrollBody>
    </Screen>
  );
}
