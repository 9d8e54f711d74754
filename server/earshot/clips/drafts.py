"""What an import hands to `services.store_recording`."""

from collections.abc import Sequence
from dataclasses import dataclass

from earshot.text import Accent, Language, Segment, Token


@dataclass(frozen=True, slots=True, kw_only=True)
class RecordingDraft:
    id: str
    language: Language
    accent: Accent
    title: str
    speaker: str
    license: str
    attribution: str
    source_url: str
    is_synthetic: bool
    duration_ms: int
    extra_file_names: Sequence[str] = ()


@dataclass(frozen=True, slots=True, kw_only=True)
class ClipDraft:
    """`segments` are timed from the clip's start. `quality` runs from 0 (worst) to 1."""

    offset_ms: int
    duration_ms: int
    segments: Sequence[Segment]
    media_name: str
    thumbnail_name: str
    has_video: bool
    is_verified: bool
    quality: float

    @property
    def tokens(self) -> list[Token]:
        return [token for segment in self.segments for token in segment.tokens]
