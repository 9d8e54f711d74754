"""What the selectors return."""

from dataclasses import dataclass

from earshot.text import Accent, TimedPhoneme


@dataclass(frozen=True, slots=True)
class ClipSource:
    id: str
    offset_ms: int
    title: str
    speaker: str
    license: str
    attribution: str
    url: str


@dataclass(frozen=True, slots=True)
class ClipDetail:
    id: str
    language: str
    accent: str
    media_name: str
    thumbnail_name: str
    duration_ms: int
    has_video: bool
    is_verified: bool
    is_synthetic: bool
    transcript_json: str
    source: ClipSource


@dataclass(frozen=True, slots=True)
class Hit:
    """An occurrence of `term`. `token_index` counts tokens across the clip's segments."""

    term: str
    start_ms: int
    end_ms: int
    token_index: int
    token_count: int
    is_verified: bool
    phonemes: tuple[TimedPhoneme, ...]
    clip: ClipDetail


@dataclass(frozen=True, slots=True)
class SearchPage:
    count: int
    is_count_capped: bool
    hits: list[Hit]
    other_accents: dict[Accent, int]


@dataclass(frozen=True, slots=True)
class WordCount:
    word: str
    clip_count: int


@dataclass(frozen=True, slots=True)
class DictionaryPage:
    count: int
    words: list[WordCount]
    word_counts_by_letter: dict[str, int]
