from collections.abc import Sequence
from dataclasses import fields
from typing import Any

from earshot.api.database import fetch_rows
from earshot.clips.results import ClipDetail, ClipSource

# In the order of the fields of ClipDetail, then of ClipSource.
CLIP_COLUMNS = """
    clip.public_id, recording.language, recording.accent, clip.media_name, clip.thumbnail_name,
    clip.duration_ms, clip.has_video, clip.is_verified, recording.is_synthetic,
    clip.transcript_json,
    recording.id, clip.offset_ms, recording.title, recording.speaker, recording.license,
    recording.attribution, recording.source_url
"""
SOURCE_COLUMN_COUNT = len(fields(ClipSource))

SELECT_CLIPS = f"""
    SELECT {CLIP_COLUMNS}
    FROM clips_clip AS clip JOIN clips_recording AS recording ON recording.id = clip.recording_id
    WHERE clip.public_id = ANY(%(ids)s::text[])
"""


def build_clip_detail(columns: Sequence[Any]) -> ClipDetail:
    values: list[Any] = [
        *columns[:-SOURCE_COLUMN_COUNT],
        ClipSource(*columns[-SOURCE_COLUMN_COUNT:]),
    ]
    return ClipDetail(*values)


def get_clips(clip_ids: Sequence[str]) -> list[ClipDetail]:
    """Return the clips that exist, once each, in the order of `clip_ids`."""
    clips = map(build_clip_detail, fetch_rows(SELECT_CLIPS, {"ids": list(clip_ids)}))
    return sorted(clips, key=lambda clip: clip_ids.index(clip.id))
