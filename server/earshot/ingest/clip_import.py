"""Turns an aligned recording into searchable clips."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from pathlib import Path

from earshot.clips.models import Recording
from earshot.clips.services import ClipDraft, RecordingDraft, store_recording
from earshot.ingest.clip_cutting import MIN_CLIP_MS, ClipRange, cut_clips
from earshot.ingest.items import RecordingItem
from earshot.ingest.pipeline import AlignedRecording, DeliveryFiles, transcode_range
from earshot.ingest.progress import Stage, write_progress

# The rest of a clip's quality is its share of verified words.
CONTEXT_QUALITY_WEIGHT = 0.2


@dataclass(frozen=True)
class PreparedClip:
    range: ClipRange
    files: DeliveryFiles

    @property
    def is_verified(self) -> bool:
        return all(segment.is_verified for segment in self.range.segments)


@dataclass(frozen=True)
class PreparedClips:
    recording_duration_ms: int
    clips: list[PreparedClip]

    def count_contents(self) -> dict[str, int]:
        """Return the counts for the import's report."""
        segments = [segment for clip in self.clips for segment in clip.range.segments]
        return {
            "clips": len(self.clips),
            "unverified clips": sum(not clip.is_verified for clip in self.clips),
            "words": sum(len(segment.tokens) for segment in segments),
        }


def prepare_clips(
    recording: AlignedRecording, work_directory: Path, *, allow_stream_copy: bool = False
) -> PreparedClips:
    clips = []
    clip_ranges = cut_clips(recording.segments, recording.media.duration_ms)
    for index, clip_range in enumerate(clip_ranges):
        write_progress(work_directory, Stage.ENCODING, index / len(clip_ranges))
        output_stem = work_directory / f"clip-{index}"
        files = transcode_range(
            recording,
            clip_range.start_ms,
            clip_range.end_ms,
            output_stem,
            allow_stream_copy=allow_stream_copy,
        )
        clips.append(PreparedClip(clip_range, files))
    return PreparedClips(recording.media.duration_ms, clips)


def store_clips(
    item: RecordingItem,
    prepared: PreparedClips,
    save_file: Callable[[Path], str],
    extra_file_names: Sequence[str] = (),
) -> Recording:
    """Save the clips' files and replace the recording `item.id`, which owns the extra files."""
    recording = RecordingDraft(
        id=item.id,
        language=item.lang,
        accent=item.accent,
        title=item.title or item.id,
        speaker=item.speaker,
        license=item.license,
        attribution=item.attribution,
        source_url=item.source_url,
        is_synthetic=item.synthetic,
        duration_ms=prepared.recording_duration_ms,
        extra_file_names=extra_file_names,
    )
    drafts = [
        ClipDraft(
            offset_ms=clip.range.start_ms,
            duration_ms=clip.files.duration_ms,
            segments=clip.range.segments,
            media_name=save_file(clip.files.media_path),
            thumbnail_name=save_file(clip.files.thumbnail_path),
            has_video=clip.files.has_video,
            is_verified=clip.is_verified,
            quality=_compute_quality(clip),
        )
        for clip in prepared.clips
    ]
    return store_recording(recording, drafts)


def _compute_quality(clip: PreparedClip) -> float:
    """Rank by alignment confidence, then by whether the clip is long enough to give context."""
    tokens = [token for segment in clip.range.segments for token in segment.tokens]
    verified_share = sum(token.is_verified for token in tokens) / len(tokens)
    context_share = min(clip.files.duration_ms / MIN_CLIP_MS, 1)
    return (1 - CONTEXT_QUALITY_WEIGHT) * verified_share + CONTEXT_QUALITY_WEIGHT * context_share
