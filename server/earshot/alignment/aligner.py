from collections.abc import Sequence
from pathlib import Path

from earshot.alignment.errors import AlignmentError
from earshot.text import Accent, Cue, Language, Segment


def align_transcript(
    pcm_path: Path, cues: Sequence[Cue], language: Language, accent: Accent
) -> list[Segment]:
    """Time the words of `cues` in `pcm_path`, which is headerless 16 kHz mono s16le audio."""
    raise AlignmentError("Forced alignment is not implemented.")
