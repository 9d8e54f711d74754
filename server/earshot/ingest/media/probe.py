import json
from dataclasses import dataclass
from fractions import Fraction
from pathlib import Path
from typing import Any

from earshot.ingest.errors import IngestError
from earshot.ingest.limits import MAX_DURATION_MS, MAX_MEDIA_BYTES, check_file
from earshot.ingest.media.ffmpeg import run_ffprobe

DEFAULT_FRAME_RATE = Fraction(25)


@dataclass(frozen=True)
class VideoStream:
    index: int
    codec: str
    pixel_format: str
    width: int
    height: int
    frame_rate: Fraction


@dataclass(frozen=True)
class MediaInfo:
    path: Path
    container: str
    start_ms: int
    # None when the container does not state it, as in a live WebM recording.
    declared_duration_ms: int | None
    stream_count: int
    audio_index: int
    audio_codec: str
    video: VideoStream | None


def probe_media(path: Path) -> MediaInfo:
    """Read a file's headers, refusing media without audio or past a limit."""
    check_file(path, MAX_MEDIA_BYTES)
    report = json.loads(run_ffprobe(["-show_format", "-show_streams", "-of", "json"], path))
    streams, container = report["streams"], report["format"]
    audio_streams = [stream for stream in streams if stream.get("codec_type") == "audio"]
    if not audio_streams:
        raise IngestError(f"{path.name}: the file has no audio track")
    audio = max(audio_streams, key=lambda stream: stream["disposition"]["default"])
    duration_ms = round(float(container.get("duration", 0)) * 1000)
    check_duration(path, duration_ms)
    return MediaInfo(
        path=path,
        container=container["format_name"],
        start_ms=round(float(container.get("start_time", 0)) * 1000),
        declared_duration_ms=duration_ms or None,
        stream_count=len(streams),
        audio_index=audio["index"],
        audio_codec=audio.get("codec_name", ""),
        video=next((_parse_video(stream) for stream in streams if _is_video(stream)), None),
    )


def check_duration(path: Path, duration_ms: int) -> None:
    if duration_ms > MAX_DURATION_MS:
        raise IngestError(
            f"{path.name}: the recording is longer than the limit of "
            f"{MAX_DURATION_MS // 3_600_000} hours"
        )


def _is_video(stream: dict[str, Any]) -> bool:
    # The cover art of an audio file is also reported as a video stream.
    return stream.get("codec_type") == "video" and not stream["disposition"]["attached_pic"]


def _parse_video(stream: dict[str, Any]) -> VideoStream:
    frame_rates = (stream["avg_frame_rate"], stream["r_frame_rate"])
    return VideoStream(
        index=stream["index"],
        codec=stream.get("codec_name", ""),
        pixel_format=stream.get("pix_fmt", ""),
        width=stream["width"],
        height=stream["height"],
        frame_rate=next(
            (Fraction(rate) for rate in frame_rates if not rate.startswith("0/")),
            DEFAULT_FRAME_RATE,
        ),
    )
