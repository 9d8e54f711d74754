import type { ReactNode } from "react";

import { OfflineState } from "@/components/ui/OfflineState";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SkeletonList } from "@/components/ui/Skeleton";
import type { Chapter } from "@/data/generated";
import { useChapterContent } from "@/hooks/useAudiobooks";

type Props = {
  chapterId: string;
  renderExercise: (chapter: Chapter, mediaUrl: string) => ReactNode;
};

/** Loads a chapter, from the cache if it is there, for its quiz or its vocabulary. */
export function ChapterExerciseScreen({ chapterId, renderExercise }: Props) {
  const { data, isError, isFetching, refetch } = useChapterContent(chapterId);

  if (data) {
    const { chapter, localAudioUri } = data;
    return (
      <Screen hasBottomInset={false}>
        {renderExercise(chapter, localAudioUri ?? chapter.audioUrl)}
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader dismissal="close" />
      <ScrollBody>
        {isError ? (
          <OfflineState onRetry={() => void refetch()} isRetrying={isFetching} />
        ) : (
          <SkeletonList rowCount={5} rowHeight={64} />
        )}
      </ScrollBody>
    </Screen>
  );
}
