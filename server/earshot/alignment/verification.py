"""Confidence that aligned words are the words that are spoken."""

from collections.abc import Sequence

from earshot.alignment.audio import FRAME_MS
from earshot.alignment.forced_alignment import AlignedWord
from earshot.text import Language

_MIN_SENTENCE_SCORE = {
    Language.ENGLISH: -38,
    Language.GERMAN: -42,
    Language.FRENCH: -45,
    Language.SPANISH: -45,
}
_MIN_ALIGNED_SHARE = 0.8
_MIN_WORD_SCORE = -50
_MAX_PHONEME_MS = 300


def compute_frame_score(words: Sequence[AlignedWord]) -> float:
    """Return the mean acoustic score per frame of `words`."""
    frame_count = sum(word.interval.duration_ms for word in words) / FRAME_MS
    return sum(word.acoustic_score for word in words) / frame_count


def is_sentence_verified(
    words: Sequence[AlignedWord], text_word_count: int, language: Language
) -> bool:
    return (
        len(words) >= _MIN_ALIGNED_SHARE * text_word_count
        and compute_frame_score(words) >= _MIN_SENTENCE_SCORE[language]
    )


def is_word_verified(word: AlignedWord) -> bool:
    return compute_frame_score(
        [word]
    ) >= _MIN_WORD_SCORE and word.interval.duration_ms <= _MAX_PHONEME_MS * len(word.phonemes)
