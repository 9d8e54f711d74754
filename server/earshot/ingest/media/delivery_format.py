"""Decides whether a source file can be served without encoding it again."""

from functools import lru_cache
from pathlib import Path

from earshot.ingest.media.decoding import DecodedMedia
from earshot.ingest.media.ffmpeg import run_ffprobe
from earshot.ingest.media.probe import VideoStream

LOUDNESS_TOLERANCE_LU = 2.0
MAX_SHORT_SIDE_PIXELS = 720
# A seek downloads from the previous keyframe: one second at 4 Mbit/s.
MAX_BYTES_BETWEEN_KEYFRAMES = 500_000
BOX_HEADER_BYTES = 8


# Each clip of a recording asks, and the answer can take a run of ffprobe.
@lru_cache(maxsize=1)
def is_delivery_format(media: DecodedMedia) -> bool:
    info = media.info
    return (
        "mp4" in info.container.split(",")
        and info.start_ms == 0
        and info.audio_codec == "aac"
        and info.stream_count == (2 if info.video else 1)
        and abs(media.loudness.compute_gain_db(0, media.duration_ms)) <= LOUDNESS_TOLERANCE_LU
        and has_fast_start(info.path)
        and (info.video is None or _is_delivery_video(info.path, info.video))
    )


def has_fast_start(path: Path) -> bool:
    """Return whether an MP4 file is unfragmented and has its index before its media data."""
    box_types = []
    with path.open("rb") as file:
        while len(header := file.read(BOX_HEADER_BYTES)) == BOX_HEADER_BYTES:
            box_types.append(header[4:])
            box_bytes = int.from_bytes(header[:4])
            if header[4:] == b"mdat" or box_bytes < BOX_HEADER_BYTES:
                break
            file.seek(box_bytes - BOX_HEADER_BYTES, 1)
    return b"moov" in box_types and b"moof" not in box_types


def _is_delivery_video(path: Path, video: VideoStream) -> bool:
    return (
        video.codec == "h264"
        and video.pixel_format == "yuv420p"
        and min(video.width, video.height) <= MAX_SHORT_SIDE_PIXELS
        and (path.stat().st_size <= MAX_BYTES_BETWEEN_KEYFRAMES or _has_dense_keyframes(path))
    )


def _has_dense_keyframes(path: Path) -> bool:
    arguments = ["-select_streams", "v", "-show_entries", "packet=size,flags", "-of", "csv=p=0"]
    bytes_since_keyframe = 0
    for packet in run_ffprobe(arguments, path).split():
        size, flags = packet.split(",")[:2]
        bytes_since_keyframe = int(size) + (0 if "K" in flags else bytes_since_keyframe)
        if bytes_since_keyframe > MAX_BYTES_BETWEEN_KEYFRAMES:
            return False
    return True
