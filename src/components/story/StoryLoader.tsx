import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { StageFrame } from "@/components/playback/StageFrame";
import { StageSpinner } from "@/components/playback/StageSpinner";
import { Button } from "@/components/ui/Button";
import { OfflineState } from "@/components/ui/OfflineState";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SkeletonList } from "@/components/ui/Skeleton";
import { StateView } from "@/components/ui/StateView";
import { isNotFoundError } from "@/data/apiClient";
import type { Story } from "@/data/generated";
import { useStoryQuery } from "@/data/storyQueries";
import type { StoryProgress } from "@/domain/stories";
import { useStoryProgress } from "@/hooks/useStoryProgress";
import { useAppNavigation } from "@/navigation/routes";

type Props = {
  storyId: string;
  /** Renders the whole screen, header included. */
  children: (story: Story, progress: StoryProgress | undefined) => ReactNode;
};

/** The frame of a story's screens, with their loading and error states. */
export function StoryLoader({ storyId, children }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: story, error, isFetching, refetch } = useStoryQuery(storyId);
  const progressById = useStoryProgress();

  function renderPlaceholder() {
    if (isNotFoundError(error)) {
      return (
        <ScrollBody>
          <StateView icon="film-outline" title={t("stories.gone")}>
            <Button label={t("stories.chooseAnother")} onPress={() => navigation.popToTop()} />
          </StateView>
        </ScrollBody>
      );
    }
    if (error) {
      return (
        <ScrollBody>
          <OfflineState onRetry={refetch} isRetrying={isFetching} />
        </ScrollBody>
      );
    }
    return (
      <>
        <StageFrame>
          <StageSpinner aria-hidden />
        </StageFrame>
        <ScrollBody scrollEnabled={false} contentContainerStyle={styles.skeleton}>
          <SkeletonList rowCount={5} rowHeight={48} />
        </ScrollBody>
      </>
    );
  }

  return (
    <Screen hasBottomInset={false}>
      {story && progressById ? (
        children(story, progressById.get(storyId))
      ) : (
        <>
          <ScreenHeader />
          {renderPlaceholder()}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingTop: 16 },
});
