"""The transcript format that clips, stories and chapters share."""

from dataclasses import dataclass


@dataclass(frozen=True, slots=True)
class Cue:
    """Input text without markup: a subtitle cue, or an untimed paragraph."""

    text: str
    start_ms: int | None = None
    end_ms: int | None = None
    starts_paragraph: bool = False


@dataclass(frozen=True, slots=True)
class TimedPhoneme:
    symbol: str
    start_ms: int
    end_ms: int


@dataclass(frozen=True, slots=True)
class Token:
    """A spoken word. `text` is a substring of its segment's text; `norm` is its search key."""

    text: str
    norm: str
    start_ms: int
    end_ms: int
    phonemes: tuple[TimedPhoneme, ...] = ()
    is_verified: bool = False


@dataclass(frozen=True, slots=True)
class Segment:
    """A sentence. Text between its tokens is punctuation, or words that are not spoken."""

    text: str
    start_ms: int
    end_ms: int
    tokens: tuple[Token, ...]
    is_verified: bool = False
    starts_paragraph: bool = False
