"""Reads the word-timed JSON format, whose times are used without alignment."""

import re
from bisect import bisect_left
from typing import Self

from pydantic import BaseModel, ConfigDict, Field, NonNegativeInt, model_validator
from pydantic.alias_generators import to_camel

from earshot.text import Segment, TimedPhoneme, Token, Word, tokenize_text


class TimeRange(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)

    start_ms: NonNegativeInt
    end_ms: NonNegativeInt

    @model_validator(mode="after")
    def check_order(self) -> Self:
        if self.end_ms < self.start_ms:
            raise ValueError(f"endMs {self.end_ms} is before startMs {self.start_ms}")
        return self


class PhonemeEntry(TimeRange):
    symbol: str = Field(min_length=1)


class TokenEntry(TimeRange):
    text: str
    phonemes: list[PhonemeEntry] = []


class SegmentEntry(TimeRange):
    text: str
    starts_paragraph: bool = False
    tokens: list[TokenEntry]


class WordTimedFile(BaseModel):
    segments: list[SegmentEntry]


def parse_word_timed_json(text: str) -> list[Segment]:
    """Raises pydantic's ValidationError for a wrong structure, ValueError for wrong times."""
    segments: list[Segment] = []
    for index, entry in enumerate(WordTimedFile.model_validate_json(text).segments):
        tokens = _build_tokens(entry, index)
        if not tokens:
            continue
        if segments and entry.start_ms < segments[-1].end_ms:
            raise ValueError(f"segments.{index} starts before the previous segment ends")
        segments.append(
            Segment(entry.text, entry.start_ms, entry.end_ms, tokens, True, entry.starts_paragraph)
        )
    return segments


def _build_tokens(segment: SegmentEntry, segment_index: int) -> tuple[Token, ...]:
    """Give the entries' times to the words of the segment's text, which are what search finds."""
    words = tokenize_text(segment.text)
    word_start_indexes = [word.start_index for word in words]
    tokens: list[Token] = []
    end_index = 0
    for entry in segment.tokens:
        location = f"segments.{segment_index}: token {entry.text!r}"
        start_index = _find_token_text(segment.text, entry.text.strip(), end_index)
        if start_index is None:
            raise ValueError(f"{location} is not in the segment's text, in order")
        earliest_start_ms = tokens[-1].start_ms if tokens else segment.start_ms
        if entry.start_ms < earliest_start_ms or entry.end_ms > segment.end_ms:
            raise ValueError(f"{location} is out of order or outside the segment's time range")
        end_index = start_index + len(entry.text.strip())
        first, stop = (bisect_left(word_start_indexes, index) for index in (start_index, end_index))
        tokens += _divide_entry(entry, words[first:stop])
    return tuple(tokens)


def _find_token_text(text: str, token_text: str, start_index: int) -> int | None:
    word_boundary = r"(?<![^\W_])" if token_text[:1].isalnum() else ""
    match = re.compile(word_boundary + re.escape(token_text)).search(text, start_index)
    return match.start() if match else None


def _divide_entry(entry: TokenEntry, words: list[Word]) -> list[Token]:
    """Divide the time of an entry such as `well-known` among its words, by their length."""
    character_count = sum(len(word.text) for word in words)
    tokens = []
    start_ms = entry.start_ms
    consumed_count = 0
    for word in words:
        consumed_count += len(word.text)
        duration_ms = (entry.end_ms - entry.start_ms) * consumed_count // character_count
        end_ms = entry.start_ms + duration_ms
        phonemes = tuple(
            TimedPhoneme(phoneme.symbol, phoneme.start_ms, phoneme.end_ms)
            for phoneme in entry.phonemes
            if len(words) == 1 or start_ms <= (phoneme.start_ms + phoneme.end_ms) // 2 < end_ms
        )
        tokens.append(Token(word.text, word.norm, start_ms, end_ms, phonemes, is_verified=True))
        start_ms = end_ms
    return tokens
