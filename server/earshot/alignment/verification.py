"""Confidence that aligned words are the words that are spoken.

A wrong sentence usually aligns too. It then matches poorly, or leaves speech unexplained.
"""

from collections.abc import Sequence
from statistics import median

import numpy as np

from earshot.alignment.anchors import Anchors
from earshot.alignment.audio import FRAME_MS, Interval, PcmFile
from earshot.alignment.forced_alignment import AlignedWord
from earshot.text import Language

# Scores are per frame. The acoustic model is English, so other languages score lower.
_MIN_SENTENCE_SCORE = {
    Language.ENGLISH: -46,
    Language.GERMAN: -48,
    Language.FRENCH: -49,
    Language.SPANISH: -49,
}
_UNEXPLAINED_SOUND_PENALTY = 50
_MIN_ALIGNED_SHARE = 0.8
_CONTEXT_MS = 3000
_NOISE_FLOOR_PERCENTILE = 15
_NOISE_FLOOR_MARGIN = 2
# A sentence that is this long and this clear needs no evidence from the sound around it.
_CLEAR_SENTENCE_MIN_MS = 1500
_CLEAR_SENTENCE_MIN_SCORE = -33
_MIN_WORD_SCORE = -55
# A word that stands in for another is often anchored, but scores below its sentence's median.
_MAX_WORD_SCORE_DEFICIT = 20
_MAX_PHONEME_MS = 300


def compute_frame_score(words: Sequence[AlignedWord]) -> float:
    frame_count = sum(word.interval.duration_ms for word in words) / FRAME_MS
    return sum(word.acoustic_score for word in words) / frame_count


class Verifier:
    def __init__(
        self,
        audio: PcmFile,
        aligned_words: dict[int, AlignedWord],
        anchors: Anchors,
        language: Language,
    ) -> None:
        self._audio = audio
        self._aligned_words = aligned_words
        self._anchors = anchors
        self._min_sentence_score = _MIN_SENTENCE_SCORE[language]
        self._is_frame_in_word = np.zeros(audio.duration_ms // FRAME_MS + 1, dtype=bool)
        for word in aligned_words.values():
            self._is_frame_in_word[_get_frames(word.interval)] = True

    def is_sentence_verified(self, word_indexes: range) -> bool:
        words = list(self._get_spoken_words(word_indexes).values())
        if len(words) < _MIN_ALIGNED_SHARE * len(word_indexes):
            return False
        score = compute_frame_score(words)
        is_long = sum(word.interval.duration_ms for word in words) >= _CLEAR_SENTENCE_MIN_MS
        if is_long and score >= _CLEAR_SENTENCE_MIN_SCORE:
            return True
        penalty = _UNEXPLAINED_SOUND_PENALTY * self._measure_unexplained_share(words)
        return score - penalty >= self._min_sentence_score

    def select_verified_words(self, word_indexes: range) -> set[int]:
        """Return the indexes of the words of one sentence that pass the stricter test."""
        words = self._get_spoken_words(word_indexes)
        scores = {index: compute_frame_score([word]) for index, word in words.items()}
        min_score = max(_MIN_WORD_SCORE, median(scores.values()) - _MAX_WORD_SCORE_DEFICIT)
        return {
            index
            for index, word in words.items()
            if index in self._anchors
            and scores[index] >= min_score
            and word.interval.duration_ms <= _MAX_PHONEME_MS * len(word.phonemes)
        }

    def _get_spoken_words(self, word_indexes: range) -> dict[int, AlignedWord]:
        return {
            index: self._aligned_words[index]
            for index in word_indexes
            if index in self._aligned_words
        }

    def _measure_unexplained_share(self, words: Sequence[AlignedWord]) -> float:
        """Return the share of the sound in and around `words` that lies outside every word."""
        window = Interval(
            max(0, words[0].interval.start_ms - _CONTEXT_MS),
            min(self._audio.duration_ms, words[-1].interval.end_ms + _CONTEXT_MS),
        )
        amplitudes = np.sqrt(self._audio.measure_frame_energies(window))
        noise_floor = _NOISE_FLOOR_MARGIN * np.percentile(amplitudes, _NOISE_FLOOR_PERCENTILE)
        sound = np.maximum(amplitudes - noise_floor, 0)
        if not sound.any():
            return 1.0
        is_in_word = self._is_frame_in_word[window.start_ms // FRAME_MS :][: len(sound)]
        return float(sound[~is_in_word].sum() / sound.sum())


def _get_frames(interval: Interval) -> slice:
    return slice(interval.start_ms // FRAME_MS, interval.end_ms // FRAME_MS)
