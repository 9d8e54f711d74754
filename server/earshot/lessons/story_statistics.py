"""The figures of a story that its transcript alone determines."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass

from earshot.phonetics.g2p import phonemize_words
from earshot.text import Accent, Language, Segment
from earshot.text.readability import compute_reading_ease, compute_words_per_minute


@dataclass(frozen=True, slots=True)
class StoryStatistics:
    words_per_minute: int
    reading_ease: float
    words_per_sentence: float
    word_counts: dict[str, int]


def compute_story_statistics(
    segments: Sequence[Segment], language: Language, accent: Accent
) -> StoryStatistics:
    """`segments` must have at least one token."""
    words = [token.text for segment in segments for token in segment.tokens]
    reading_ease = compute_reading_ease(
        language,
        sentence_count=len(segments),
        word_count=len(words),
        syllable_count=count_syllables(words, language, accent),
    )
    return StoryStatistics(
        words_per_minute=round(compute_words_per_minute(segments)),
        reading_ease=round(reading_ease, 1),
        words_per_sentence=round(len(words) / len(segments), 1),
        word_counts=_count_words(words),
    )


def count_syllables(words: Sequence[str], language: Language, accent: Accent) -> int:
    """Count spoken syllables by rule, so that the result does not depend on the lexicon."""
    pronunciations = phonemize_words(words, language, accent)
    return sum(phoneme.is_syllabic for phonemes in pronunciations for phoneme in phonemes)


def _count_words(words: Sequence[str]) -> dict[str, int]:
    """A word keeps its capital only if it never occurs in lower case."""
    spellings = set(words)
    return dict(Counter(word.lower() if word.lower() in spellings else word for word in words))
