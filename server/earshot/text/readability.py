"""Speech tempo and reading ease."""

from collections.abc import Sequence
from dataclasses import dataclass

from earshot.text.languages import Language
from earshot.text.transcript import Segment

MS_PER_MINUTE = 60_000


@dataclass(frozen=True)
class ReadingEaseFormula:
    """`base - sentence_weight * words per sentence - syllable_weight * syllables per word`."""

    base: float
    sentence_weight: float
    syllable_weight: float


READING_EASE_FORMULAS = {
    # Flesch (1948)
    Language.ENGLISH: ReadingEaseFormula(206.835, 1.015, 84.6),
    # Szigriszt Pazos (1993)
    Language.SPANISH: ReadingEaseFormula(206.835, 1.0, 62.3),
    # Kandel and Moles (1958)
    Language.FRENCH: ReadingEaseFormula(207.0, 1.015, 73.6),
    # Amstad (1978)
    Language.GERMAN: ReadingEaseFormula(180.0, 1.0, 58.5),
}


def compute_reading_ease(
    language: Language, *, sentence_count: int, word_count: int, syllable_count: int
) -> float:
    """Return the score, where higher is easier. It is not clamped: simple text exceeds 100."""
    formula = READING_EASE_FORMULAS[language]
    return (
        formula.base
        - formula.sentence_weight * word_count / sentence_count
        - formula.syllable_weight * syllable_count / word_count
    )


def compute_words_per_minute(segments: Sequence[Segment]) -> float:
    """Divide the words by the speaking time, which excludes the silence between sentences."""
    word_count = sum(len(segment.tokens) for segment in segments)
    speaking_ms = sum(segment.end_ms - segment.start_ms for segment in segments)
    return word_count * MS_PER_MINUTE / speaking_ms if speaking_ms else 0.0
