import { ScrollBody } from "@/components/ui/ScrollBody";
import { SkeletonList } from "@/components/ui/Skeleton";
import { StorageErrorState } from "@/components/ui/StorageErrorState";

type Props = { isError: boolean; onRetry: () => void };

/** The placeholder for a list whose rows have not been read from the local database. */
export function LoadingList({ isError, onRetry }: Props) {
  return (
    <ScrollBody>
      {isError ? (
        <StorageErrorState onRetry={onRetry} />
      ) : (
        <SkeletonList rowCount={5} rowHeight={64} />
      )}
    </ScrollBody>
  );
}
