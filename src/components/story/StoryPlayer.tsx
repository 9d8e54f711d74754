import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { DeferredContent } from "@/components/playback/DeferredContent";
import { SourceSheet } from "@/components/playback/SourceSheet";
import { LevelBadge } from "@/components/stories/LevelBadge";
import { Transcript } from "@/components/transcript/Transcript";
import { IconButton } from "@/components/ui/IconButton";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import type { Story } from "@/data/generated";
import type { StoryProgress } from "@/domain/stories";
import { useWordLookup } from "@/hooks/useWordLookup";
import { useAppNavigation } from "@/navigation/routes";

import { InsightsButton } from "./InsightsButton";
import { InsightsSheet } from "./InsightsSheet";
import { InsightsStrip } from "./InsightsStrip";
import { StoryControls } from "./StoryControls";
import { StoryExercises } from "./StoryExercises";
import { StoryStage } from "./StoryStage";
import { useShadowing } from "./useShadowing";
import { useStoryPlayback } from "./useStoryPlayback";

type Props = { story: Story; progress: StoryProgress | undefined };

/** Below this window height, divided by the font scale, the transcript needs the strip's space. */
const MIN_HEIGHT_FOR_INSIGHTS_STRIP = 740;

export function StoryPlayer({ story, progress }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const lookUpWord = useWordLookup();
  const { player, hasLoaded } = useStoryPlayback(story, progress?.positionMs ?? 0);
  const shadowing = useShadowing(player, story.transcript);
  const [openSheet, setOpenSheet] = useState<"insights" | "source" | null>(null);
  const { height, fontScale } = useWindowDimensions();
  const hasInsightsStrip = height / fontScale >= MIN_HEIGHT_FOR_INSIGHTS_STRIP;
  const openInsights = () => setOpenSheet("insights");
  const openQuiz = () => navigation.navigate("StoryQuiz", { storyId: story.id });

  function lookUpStoryWord(word: string, context: string | undefined): void {
    shadowing.cancelGap();
    lookUpWord(story, word, context);
  }

  function lookUpHardWord(word: string): void {
    const sentence = story.transcript.find(({ tokens }) =>
      tokens.some(({ text }) => text === word),
    );
    setOpenSheet(null);
    lookUpStoryWord(word, sentence?.text);
  }

  return (
    <>
      <ScreenHeader title={story.title} isTargetLanguage>
        {hasInsightsStrip ? (
          <LevelBadge level={story.level} />
        ) : (
          <InsightsButton level={story.level} onPress={openInsights} />
        )}
        <IconButton
          icon="information-circle-outline"
          label={t("player.source.heading")}
          color="textSecondary"
          onPress={() => setOpenSheet("source")}
        />
      </ScreenHeader>
      <StoryStage
        story={story}
        player={player}
        hasLoaded={hasLoaded}
        gapMs={shadowing.gapMs}
        onQuizPress={openQuiz}
      />
      {hasInsightsStrip && <InsightsStrip story={story} onPress={openInsights} />}
      <DeferredContent>
        <Transcript
          segments={story.transcript}
          player={player}
          lang={story.lang}
          onWordPress={(token, segment) => lookUpStoryWord(token.text, segment.text)}
          header={<View style={styles.transcriptInset} />}
          footer={hasLoaded ? <StoryExercises story={story} progress={progress} /> : undefined}
        />
      </DeferredContent>
      <StoryControls
        story={story}
        player={player}
        shadowing={shadowing}
        onQuizPress={hasLoaded ? openQuiz : undefined}
      />
      {openSheet === "insights" && (
        <InsightsSheet
          story={story}
          onWordPress={lookUpHardWord}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === "source" && (
        <SourceSheet source={story.source} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  transcriptInset: { height: 10 },
});
