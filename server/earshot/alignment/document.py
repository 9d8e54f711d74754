"""The transcript as one text, with each word's sentence and cue."""

from bisect import bisect_right
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import accumulate

from earshot.alignment.audio import Interval
from earshot.text import Cue, Language, find_sentence_starts, tokenize_text

PARAGRAPH_SEPARATOR = "\n"


@dataclass(frozen=True, slots=True)
class DocumentWord:
    text: str
    norm: str
    start_index: int
    end_index: int
    sentence_index: int
    # A phrase is the part of a sentence within one cue: the unit that a speaker may skip.
    phrase_index: int
    paragraph_index: int
    cue_interval: Interval | None


@dataclass(frozen=True, slots=True)
class Document:
    text: str
    words: list[DocumentWord]
    sentence_starts: list[int]

    def get_sentence_range(self, sentence_index: int) -> range:
        """Return the indexes in `text` of a sentence's characters."""
        next_starts = self.sentence_starts[sentence_index + 1 : sentence_index + 2]
        return range(self.sentence_starts[sentence_index], [*next_starts, len(self.text)][0])


def build_document(cues: Sequence[Cue], language: Language) -> Document:
    """Join `cues` into one text. A sentence may span cues, but not paragraphs."""
    cue_texts = [
        (PARAGRAPH_SEPARATOR if cue.starts_paragraph else " ") + " ".join(cue.text.split())
        for cue in cues
    ]
    text = "".join(cue_texts)
    cue_starts = list(accumulate(map(len, cue_texts), initial=0))
    cue_intervals = [_get_cue_interval(cue) for cue in cues]
    paragraph_starts = [
        start for start, cue in zip(cue_starts, cues, strict=False) if cue.starts_paragraph
    ]
    sentence_starts = _find_all_sentence_starts(text, language)
    phrase_starts = sorted({*sentence_starts, *cue_starts})
    words = [
        DocumentWord(
            text=word.text,
            norm=word.norm,
            start_index=word.start_index,
            end_index=word.end_index,
            sentence_index=bisect_right(sentence_starts, word.start_index) - 1,
            phrase_index=bisect_right(phrase_starts, word.start_index) - 1,
            paragraph_index=bisect_right(paragraph_starts, word.start_index) - 1,
            cue_interval=cue_intervals[bisect_right(cue_starts, word.start_index) - 1],
        )
        for word in tokenize_text(text)
    ]
    return Document(text, words, sentence_starts)


def _find_all_sentence_starts(text: str, language: Language) -> list[int]:
    starts: list[int] = []
    offset = 0
    for paragraph in text.split(PARAGRAPH_SEPARATOR):
        starts.extend(offset + start for start in find_sentence_starts(paragraph, language))
        offset += len(paragraph) + len(PARAGRAPH_SEPARATOR)
    return starts


def _get_cue_interval(cue: Cue) -> Interval | None:
    if cue.start_ms is None or cue.end_ms is None:
        return None
    return Interval(cue.start_ms, cue.end_ms)
