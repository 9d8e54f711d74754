"""Keep a French elision (`d'`) with its word (`abord`).

An elision is often one consonant, which the acoustic model can match with the end of the previous
word, on the wrong side of a pause.
"""

from collections.abc import Sequence
from dataclasses import replace

from earshot.alignment.audio import Interval
from earshot.alignment.connected_speech import FRENCH_ELISIONS
from earshot.alignment.document import DocumentWord
from earshot.alignment.forced_alignment import AlignedWord
from earshot.text import normalize_spelling


def attach_elisions(
    aligned_words: dict[int, AlignedWord], document_words: Sequence[DocumentWord]
) -> dict[int, AlignedWord]:
    """Return `aligned_words` with each elision moved so that it ends where its word starts."""
    attached_words = dict(aligned_words)
    for index, word in aligned_words.items():
        next_word = aligned_words.get(index + 1)
        if next_word and normalize_spelling(document_words[index].text) in FRENCH_ELISIONS:
            gap_ms = next_word.interval.start_ms - word.interval.end_ms
            attached_words[index] = _shift_word(word, gap_ms)
    return attached_words


def _shift_word(word: AlignedWord, offset_ms: int) -> AlignedWord:
    return replace(
        word,
        interval=Interval(word.interval.start_ms + offset_ms, word.interval.end_ms + offset_ms),
        phonemes=tuple(
            replace(
                phoneme, start_ms=phoneme.start_ms + offset_ms, end_ms=phoneme.end_ms + offset_ms
            )
            for phoneme in word.phonemes
        ),
    )
