"""Reads the word-timed JSON format, whose times are used without alignment."""

from typing import Self

from pydantic import BaseModel, ConfigDict, Field, NonNegativeInt, model_validator
from pydantic.alias_generators import to_camel

from earshot.text import Segment, TimedPhoneme, Token, tokenize_text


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
        tokens = tuple(token for source in entry.tokens for token in _split_token(source))
        if not tokens:
            continue
        if segments and entry.start_ms < segments[-1].end_ms:
            raise ValueError(f"segments.{index} starts before the previous segment ends")
        _check_tokens(entry, tokens, index)
        segments.append(
            Segment(entry.text, entry.start_ms, entry.end_ms, tokens, True, entry.starts_paragraph)
        )
    return segments


def _split_token(entry: TokenEntry) -> list[Token]:
    """Split an entry such as `well-known` as search does, dividing its time by word length."""
    words = tokenize_text(entry.text)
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


def _check_tokens(entry: SegmentEntry, tokens: tuple[Token, ...], segment_index: int) -> None:
    text_index = 0
    earliest_start_ms = entry.start_ms
    for token in tokens:
        location = f"segments.{segment_index}: token {token.text!r}"
        text_index = entry.text.find(token.text, text_index)
        if text_index < 0:
            raise ValueError(f"{location} is not in the segment's text, in order")
        if token.start_ms < earliest_start_ms or token.end_ms > entry.end_ms:
            raise ValueError(f"{location} is out of order or outside the segment's time range")
        text_index += len(token.text)
        earliest_start_ms = token.start_ms
