import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SourceButton } from "@/components/book/SourceButton";
import { ParagraphTranscript } from "@/components/transcript/ParagraphTranscript";
import { Button } from "@/components/ui/Button";
import type { Chapter } from "@/data/generated";
import { useAudiobookServices } from "@/hooks/useAudiobooks";
import { useWordLookup } from "@/hooks/useWordLookup";
import { SCREEN_GUTTER } from "@/theme/metrics";

import { useChapterExercises } from "./useChapterExercises";

type Props = { chapter: Chapter; onSourcePress: () => void };

export function ChapterText({ chapter, onSourcePress }: Props) {
  const { t } = useTranslation();
  const { player } = useAudiobookServices().session;
  const lookUpWord = useWordLookup();
  const { openQuiz } = useChapterExercises(chapter);

  return (
    <ParagraphTranscript
      segments={chapter.transcript}
      player={player}
      lang={chapter.lang}
      onWordPress={(token, segment) => lookUpWord(chapter, token.text, segment.text)}
      footer={
        <View style={styles.footer}>
          {openQuiz && (
            <Button label={t("library.takeQuiz")} icon="help-circle-outline" onPress={openQuiz} />
          )}
          <SourceButton source={chapter.source} onPress={onSourcePress} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { gap: 8, paddingHorizontal: SCREEN_GUTTER, paddingVertical: 28 },
});
