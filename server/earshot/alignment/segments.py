"""Turn aligned words into sentences of a playable length."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import groupby, pairwise

from earshot.alignment.document import Document
from earshot.alignment.forced_alignment import AlignedWord
from earshot.alignment.verification import Verifier
from earshot.text import Segment, Token

MAX_SEGMENT_MS = 15_000

_MAX_PAUSE_MS = 3000
_MIN_PART_MS = 2000
# When a sentence is split, these boundaries count as a pause of this length.
_BOUNDARY_BONUS_MS = {";": 700, ":": 600, "—": 500, ",": 400}
_CUE_BOUNDARY_BONUS_MS = 200
# The separator's part that stays with the preceding word: up to its last space, or all of it.
_TRAILING_PUNCTUATION = re.compile(r".*?(?=[«“¿¡(\[]|\s\S*$|$)", re.DOTALL)


@dataclass(frozen=True, slots=True)
class SegmentBuilder:
    document: Document
    aligned_words: dict[int, AlignedWord]
    verifier: Verifier

    def build_segments(self) -> list[Segment]:
        """Return the segments of every sentence that has an aligned word."""
        words = self.document.words
        segments = []
        paragraph_index = -1
        for _, group in groupby(range(len(words)), lambda index: words[index].sentence_index):
            indexes = list(group)
            for part in self._split_sentence(range(indexes[0], indexes[-1] + 1)):
                starts_paragraph = words[part.start].paragraph_index != paragraph_index
                paragraph_index = words[part.start].paragraph_index
                segments.append(self._build_segment(part, starts_paragraph))
        return segments

    def _split_sentence(self, sentence: range) -> Iterator[range]:
        pending = [sentence]
        while pending:
            part = pending.pop()
            spoken = [index for index in part if index in self.aligned_words]
            if not spoken:
                continue
            split_index = self._find_split_index(spoken)
            if split_index is None:
                yield part
            else:
                pending += [range(split_index, part.stop), range(part.start, split_index)]

    def _find_split_index(self, spoken: Sequence[int]) -> int | None:
        start_ms = self.aligned_words[spoken[0]].interval.start_ms
        end_ms = self.aligned_words[spoken[-1]].interval.end_ms
        is_too_long = end_ms - start_ms > MAX_SEGMENT_MS
        candidates = []
        for previous, index in pairwise(spoken):
            previous_end_ms = self.aligned_words[previous].interval.end_ms
            pause_ms = self.aligned_words[index].interval.start_ms - previous_end_ms
            if pause_ms > _MAX_PAUSE_MS:
                return index
            if is_too_long:
                shorter_part_ms = min(previous_end_ms - start_ms, end_ms - previous_end_ms)
                strength_ms = pause_ms + self._get_boundary_bonus_ms(index)
                candidates.append(
                    (shorter_part_ms >= _MIN_PART_MS, strength_ms, shorter_part_ms, index)
                )
        return max(candidates)[-1] if candidates else None

    def _get_boundary_bonus_ms(self, index: int) -> int:
        previous, word = self.document.words[index - 1 : index + 1]
        separator = self.document.text[previous.end_index : word.start_index]
        bonus_ms = max((_BOUNDARY_BONUS_MS.get(character, 0) for character in separator), default=0)
        return bonus_ms + _CUE_BOUNDARY_BONUS_MS * (previous.phrase_index != word.phrase_index)

    def _build_segment(self, part: range, starts_paragraph: bool) -> Segment:
        spoken = {index: self.aligned_words[index] for index in part if index in self.aligned_words}
        is_verified = self.verifier.is_sentence_verified(part)
        verified_indexes = self.verifier.select_verified_words(part) if is_verified else set()
        tokens = tuple(
            Token(
                text=self.document.words[index].text,
                norm=self.document.words[index].norm,
                start_ms=word.interval.start_ms,
                end_ms=word.interval.end_ms,
                phonemes=word.phonemes,
                is_verified=index in verified_indexes,
            )
            for index, word in spoken.items()
        )
        return Segment(
            text=self._get_text(part),
            start_ms=tokens[0].start_ms,
            end_ms=tokens[-1].end_ms,
            tokens=tokens,
            is_verified=is_verified,
            starts_paragraph=starts_paragraph,
        )

    def _get_text(self, part: range) -> str:
        sentence = self.document.get_sentence_range(self.document.words[part.start].sentence_index)
        start_index = self._find_inner_boundary(part.start) or sentence.start
        end_index = self._find_inner_boundary(part.stop) or sentence.stop
        return self.document.text[start_index:end_index].strip()

    def _find_inner_boundary(self, index: int) -> int | None:
        """Return where the text divides before word `index`, or None if it starts a sentence."""
        if not 0 < index < len(self.document.words):
            return None
        previous, word = self.document.words[index - 1 : index + 1]
        if previous.sentence_index != word.sentence_index:
            return None
        separator = self.document.text[previous.end_index : word.start_index]
        return previous.end_index + len(_TRAILING_PUNCTUATION.findall(separator)[0])
