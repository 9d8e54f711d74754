import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SourceButton } from "@/components/book/SourceButton";
import { ParagraphTranscript } from "@/components/transcript/ParagraphTranscript";
import { Button } from "@/components/ui/Button";
import type { Chapter } from "@/data/generated";
import { normalizeWord } from "@/domain/normalization";
import { getSpeakerAccent } from "@/domain/speakerAccent";
import type { Segment, Token } from "@/domain/transcript";
import { useAudiobookServices } from "@/hooks/useAudiobooks";
import { useWordSheet } from "@/hooks/useWordSheet";
import { SCREEN_GUTTER } from "@/theme/metrics";

import { useChapterExercises } from "./useChapterExercises";

type Props = { chapter: Chapter; onSourcePress: () => void };

export function ChapterText({ chapter, onSourcePress }: Props) {
  const { t } = useTranslation();
  const { player } = useAudiobookServices().session;
  const openWordSheet = useWordSheet();
  const { openQuiz } = useChapterExercises(chapter);

  function lookUpWord(token: Token, segment: Segment): void {
    const keyWord = chapter.vocabulary.find(({ word }) => normalizeWord(word) === token.norm);
    openWordSheet({
      word: token.text,
      lang: chapter.lang,
      accent: getSpeakerAccent(chapter.accent),
      context: segment.text,
      gloss: keyWord?.meaning ?? undefined,
      cachedSummary: keyWord && { ipa: keyWord.ipa, definition: null },
    });
  }

  return (
    <ParagraphTranscript
      segments={chapter.transcript}
      player={player}
      lang={chapter.lang}
      onWordPress={lookUpWord}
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
