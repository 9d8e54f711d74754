import { FlashcardDeck } from "@/components/flashcards/FlashcardDeck";
import type { Chapter } from "@/data/generated";
import { getSpeakerAccent } from "@/domain/speakerAccent";

type Props = {
  /** A story or a chapter. */
  lesson: Pick<Chapter, "lang" | "accent" | "isSynthetic" | "vocabulary">;
  /** The lesson's recording, from which each word is played: a remote or a local file. */
  mediaUrl: string;
  onKnownCountChange?: (knownCount: number) => void;
  onDone: () => void;
};

/** The whole content of a `<Screen hasBottomInset={false}>`, header included. */
export function VocabularyPractice({ lesson, mediaUrl, onKnownCountChange, onDone }: Props) {
  const { lang, accent, isSynthetic, vocabulary } = lesson;
  const clip = { videoUrl: mediaUrl, isSynthetic, accent };
  const cards = vocabulary.map(({ startMs, endMs, ...card }) => ({
    ...card,
    recording: { startMs, endMs, clip },
  }));

  return (
    <FlashcardDeck
      cards={cards}
      lang={lang}
      accent={getSpeakerAccent(accent)}
      onKnownCountChange={onKnownCountChange}
      onDone={onDone}
    />
  );
}
