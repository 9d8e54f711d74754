"""The steps that clips, stories and chapters share. None of them uses the database."""

from dataclasses import dataclass
from functools import partial
from pathlib import Path

from earshot.alignment import AlignmentError, align_transcript
from earshot.ingest.errors import IngestError
from earshot.ingest.items import RecordingItem
from earshot.ingest.media.decoding import DecodedMedia, decode_media
from earshot.ingest.media.encoding import encode_range
from earshot.ingest.media.probe import probe_media
from earshot.ingest.media.thumbnails import (
    THUMBNAIL_SUFFIX,
    save_frame_thumbnail,
    save_waveform_poster,
)
from earshot.ingest.progress import Stage, write_progress
from earshot.ingest.transcripts.reader import Transcript, parse_transcript, read_transcript
from earshot.text import Language, Segment

# Word times that were measured on another encoding may pass the end by a codec frame or two.
END_TOLERANCE_MS = 200


@dataclass(frozen=True)
class AlignedRecording:
    media: DecodedMedia
    language: Language
    segments: list[Segment]


@dataclass(frozen=True)
class DeliveryFiles:
    media_path: Path
    thumbnail_path: Path
    has_video: bool
    duration_ms: int


def align_recording(item: RecordingItem, work_directory: Path) -> AlignedRecording:
    """Read, decode and align a recording. The cheap checks come first."""
    if item.transcript:
        transcript = read_transcript(item.transcript, item.lang)
    else:
        transcript = parse_transcript(item.text or "", f"{item.media.stem}.txt", item.lang)
    media = decode_media(probe_media(item.media), work_directory)
    segments = _get_timed_segments(item, transcript, media, work_directory)
    return AlignedRecording(media, item.lang, segments)


def transcode_recording(recording: AlignedRecording, work_directory: Path) -> DeliveryFiles:
    """Produce one file of the whole recording, for which `recording.segments` hold unchanged."""
    return transcode_range(recording, 0, recording.media.duration_ms, work_directory / "whole")


def transcode_audio(recording: AlignedRecording, work_directory: Path) -> Path:
    """Like `transcode_recording`, without the video track and the thumbnail."""
    media = recording.media
    return encode_range(
        media, 0, media.duration_ms, work_directory / "whole", keep_video=False
    ).path


def transcode_range(
    recording: AlignedRecording,
    start_ms: int,
    end_ms: int,
    output_stem: Path,
    *,
    keep_video: bool = True,
    allow_stream_copy: bool = False,
) -> DeliveryFiles:
    encoded = encode_range(
        recording.media,
        start_ms,
        end_ms,
        output_stem,
        keep_video=keep_video,
        allow_stream_copy=allow_stream_copy,
    )
    thumbnail_path = output_stem.with_suffix(THUMBNAIL_SUFFIX)
    if encoded.frame_path is None:
        pcm_path = recording.media.alignment_pcm_path
        save_waveform_poster(pcm_path, start_ms, end_ms, recording.language, thumbnail_path)
    elif encoded.frame_path.exists():
        save_frame_thumbnail(encoded.frame_path, thumbnail_path)
        encoded.frame_path.unlink()
    else:
        # The video track has no frame in this range.
        return transcode_range(recording, start_ms, end_ms, output_stem, keep_video=False)
    has_video = encoded.frame_path is not None
    return DeliveryFiles(encoded.path, thumbnail_path, has_video, end_ms - start_ms)


def _get_timed_segments(
    item: RecordingItem, transcript: Transcript, media: DecodedMedia, work_directory: Path
) -> list[Segment]:
    if segments := transcript.timed_segments:
        if segments[-1].end_ms > media.duration_ms + END_TOLERANCE_MS:
            raise IngestError(
                f"{transcript.name}: the last segment ends at {segments[-1].end_ms} ms, "
                f"but {item.media.name} lasts {media.duration_ms} ms"
            )
        return segments
    try:
        return align_transcript(
            media.alignment_pcm_path,
            transcript.cues,
            item.lang,
            item.accent,
            on_progress=partial(write_progress, work_directory, Stage.ALIGNMENT),
        )
    except AlignmentError as error:
        raise IngestError(
            f"{transcript.name} cannot be aligned with {item.media.name}: {error}"
        ) from error
