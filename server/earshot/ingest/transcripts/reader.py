import re
from dataclasses import dataclass, field
from pathlib import Path

from pydantic import ValidationError

from earshot.ingest.errors import IngestError, describe_validation_error
from earshot.ingest.limits import MAX_TRANSCRIPT_BYTES, MAX_TRANSCRIPT_WORDS
from earshot.ingest.text_files import read_text_file
from earshot.ingest.transcripts.annotations import remove_annotations
from earshot.ingest.transcripts.plain_text import parse_plain_text
from earshot.ingest.transcripts.subtitles import (
    parse_ass,
    parse_srt_or_webvtt,
    remove_rolling_repeats,
)
from earshot.ingest.transcripts.word_timed import parse_word_timed_json
from earshot.text import Cue, Language, Segment

# In order of preference, when a media file has several transcripts beside it. JSON is last,
# because speech recognizers write JSON of their own beside their subtitles.
TRANSCRIPT_SUFFIXES = (".vtt", ".srt", ".ass", ".ssa", ".txt", ".json")
ASS_HEADER_PATTERN = re.compile(r"^ *\[(?:Script Info|Events)\]", re.MULTILINE)
TIMING_ARROW_PATTERN = re.compile(r"\d *--> *\d")


@dataclass(frozen=True)
class Transcript:
    """Either `cues` to align, or `timed_segments` from word-timed JSON."""

    name: str
    cues: list[Cue] = field(default_factory=list)
    timed_segments: list[Segment] = field(default_factory=list)


def read_transcript(path: Path, language: Language) -> Transcript:
    return parse_transcript(read_text_file(path, MAX_TRANSCRIPT_BYTES), path.name, language)


def parse_transcript(text: str, name: str, language: Language) -> Transcript:
    """Parse `text` in the format that its content and the suffix of `name` indicate."""
    suffix = Path(name).suffix.lower()
    try:
        if suffix == ".json":
            transcript = Transcript(name, timed_segments=parse_word_timed_json(text))
        else:
            transcript = Transcript(name, remove_annotations(_parse_cues(text, suffix), language))
    except ValidationError as error:
        raise IngestError(f"{name}: {describe_validation_error(error)}") from error
    except ValueError as error:
        raise IngestError(f"{name}: {error}") from error

    word_count = sum(len(cue.text.split()) for cue in transcript.cues)
    word_count += sum(len(segment.tokens) for segment in transcript.timed_segments)
    if word_count == 0:
        raise IngestError(f"{name}: the transcript has no spoken words")
    if word_count > MAX_TRANSCRIPT_WORDS:
        raise IngestError(
            f"{name}: the transcript has {word_count:,} words; "
            f"the limit is {MAX_TRANSCRIPT_WORDS:,}"
        )
    return transcript


def _parse_cues(text: str, suffix: str) -> list[Cue]:
    # Content comes first, because subtitles are often saved under another format's suffix.
    if ASS_HEADER_PATTERN.search(text):
        return remove_rolling_repeats(parse_ass(text))
    if TIMING_ARROW_PATTERN.search(text):
        return remove_rolling_repeats(parse_srt_or_webvtt(text))
    if suffix in {".txt", ".text", ".md", ".lab", ""}:
        return parse_plain_text(text)
    raise ValueError(
        "no subtitle cues found; expected SRT, WebVTT or ASS, or plain text in a .txt file"
    )
