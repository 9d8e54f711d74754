import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { Card } from "@/components/ui/Card";
import { Headword } from "@/components/ui/Headword";
import { IpaText } from "@/components/ui/IpaText";
import { Skeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { PlayWordButton } from "@/components/word-sheet/PlayWordButton";
import { usePronunciation } from "@/data/pronunciationQueries";
import type { Accent, TargetLanguage } from "@/domain/languages";
import type { SpokenTerm } from "@/domain/wordAudio";
import { useWordAudio } from "@/hooks/useWordAudio";
import { CORNER_RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

/** What is absent is looked up, so a card with its `ipa` and `meaning` works offline. */
export type Flashcard = {
  word: string;
  ipa?: string | null;
  meaning?: string | null;
  /** The lesson's sentence that contains the word. */
  sentence?: string;
  /** The word in the lesson's own recording, which replaces the catalog's best clip. */
  recording?: SpokenTerm["bestHit"];
};

type Props = { card: Flashcard; lang: TargetLanguage; accent?: Accent; isRevealed: boolean };

const CARD_PADDING_WIDTH = 32;

export function FlashcardView({ card, lang, accent, isRevealed }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { word, sentence } = card;
  const { data: pronunciation, isPending } = usePronunciation({
    word,
    lang,
    accent,
    context: sentence,
  });
  const audio = useWordAudio({
    word,
    lang,
    accent,
    bestHit: card.recording ?? pronunciation?.bestHit,
    audioUrl: pronunciation?.audioUrl,
  });
  const ipa = card.ipa ?? pronunciation?.ipa;
  const meaning = card.meaning ?? pronunciation?.definitions[0]?.text;

  function renderMeaning() {
    if (meaning !== undefined) {
      return (
        <Text isTargetLanguage isCentered variant="heading" weight="500">
          {meaning}
        </Text>
      );
    }
    return isPending ? (
      <Skeleton height={22} />
    ) : (
      <Text isCentered color="textSecondary">
        {t("flashcards.noMeaning")}
      </Text>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.front}>
        <Headword isCentered role="heading" text={word} reservedWidth={CARD_PADDING_WIDTH} />
        <View style={styles.ipa}>{ipa !== undefined && <IpaText size={22}>{ipa}</IpaText>}</View>
        <PlayWordButton word={word} audio={audio} />
        <View style={styles.voice}>
          {audio.isSynthetic && !isPending && (
            <Text variant="caption" color="textSecondary">
              {t("common.synthetic")}
            </Text>
          )}
        </View>
      </View>
      <View aria-live="polite" style={[styles.back, { backgroundColor: colors.background }]}>
        {isRevealed ? (
          <Animated.View entering={FadeIn.duration(180)} style={styles.answer}>
            {renderMeaning()}
            {sentence !== undefined && (
              <Text
                isTargetLanguage
                isCentered
                variant="label"
                weight="400"
                color="textSecondary"
                style={styles.sentence}
              >
                {sentence}
              </Text>
            )}
          </Animated.View>
        ) : (
          <Text isCentered color="textSecondary">
            {t("flashcards.prompt")}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: 24 },
  front: {
    flexGrow: 3,
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    paddingVertical: 16,
  },
  ipa: { minHeight: 32, marginBottom: 14 },
  voice: { minHeight: 22 },
  back: {
    flexGrow: 1,
    minHeight: 150,
    justifyContent: "center",
    padding: 18,
    borderRadius: CORNER_RADIUS,
  },
  answer: { gap: 12 },
  sentence: { writingDirection: "ltr" },
});
