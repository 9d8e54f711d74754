import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BottomBar } from "@/components/ui/BottomBar";
import { Button } from "@/components/ui/Button";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { StateView } from "@/components/ui/StateView";
import { StepHeader } from "@/components/ui/StepHeader";
import {
  answerFlashcard,
  countKnownCards,
  createFlashcardSession,
} from "@/domain/flashcardSession";
import type { Accent, TargetLanguage } from "@/domain/languages";
import { useIsLargeText } from "@/theme/useFontScale";
import { playResultHaptic } from "@/utils/haptics";

import { type Flashcard, FlashcardView } from "./FlashcardView";

type Props = {
  cards: Flashcard[];
  lang: TargetLanguage;
  accent?: Accent;
  /** Called after each answer with the number of cards known at first sight so far. */
  onKnownCountChange?: (knownCount: number) => void;
  onDone: () => void;
};

/** The whole content of a `<Screen hasBottomInset={false}>`, header included. */
export function FlashcardDeck({ cards, lang, accent, onKnownCountChange, onDone }: Props) {
  const { t } = useTranslation();
  const [session, setSession] = useState(() => createFlashcardSession(cards.length));
  const [isRevealed, setIsRevealed] = useState(false);
  const isLargeText = useIsLargeText();
  const cardIndex = session.queue[0];
  const card = cardIndex === undefined ? undefined : cards[cardIndex];
  const completedCount = cards.length - session.queue.length;

  function answerCard(isKnown: boolean) {
    const nextSession = answerFlashcard(session, isKnown);
    playResultHaptic(isKnown);
    setSession(nextSession);
    setIsRevealed(false);
    onKnownCountChange?.(countKnownCards(nextSession));
  }

  function renderActions() {
    if (!card) {
      return (
        <>
          <Button label={t("common.done")} onPress={onDone} />
          <Button
            variant="tonal"
            label={t("flashcards.again")}
            onPress={() => setSession(createFlashcardSession(cards.length))}
          />
        </>
      );
    }
    if (!isRevealed) {
      return <Button label={t("flashcards.reveal")} onPress={() => setIsRevealed(true)} />;
    }
    return (
      <View style={[styles.answers, !isLargeText && styles.row]}>
        <Button
          variant="tonal"
          icon="refresh"
          label={t("flashcards.missed")}
          onPress={() => answerCard(false)}
          style={!isLargeText && styles.answer}
        />
        <Button
          icon="checkmark"
          label={t("flashcards.knew")}
          onPress={() => answerCard(true)}
          style={!isLargeText && styles.answer}
        />
      </View>
    );
  }

  return (
    <>
      <StepHeader step={Math.min(completedCount + 1, cards.length)} stepCount={cards.length} />
      <ScrollBody>
        {card ? (
          <FlashcardView
            key={session.answerCount}
            card={card}
            lang={lang}
            accent={accent}
            isRevealed={isRevealed}
          />
        ) : (
          <StateView
            icon="ribbon-outline"
            title={t("flashcards.result", { known: countKnownCards(session), total: cards.length })}
            message={
              session.missedCards.length === 0
                ? t("flashcards.allKnown")
                : t("flashcards.wordsToRevisit", {
                    words: session.missedCards.map((index) => cards[index]?.word).join(", "),
                  })
            }
          />
        )}
      </ScrollBody>
      <BottomBar>{renderActions()}</BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  answers: { gap: 10 },
  row: { flexDirection: "row" },
  answer: { flex: 1, paddingHorizontal: 10 },
});
