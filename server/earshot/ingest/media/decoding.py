"""Decodes a recording's audio once, for alignment, loudness and encoding.

All three read the same samples, so word times hold for the delivered files however precisely
the source's container seeks.
"""

from dataclasses import dataclass
from pathlib import Path

from earshot.alignment import SAMPLE_RATE_HZ as ALIGNMENT_SAMPLE_RATE_HZ
from earshot.ingest.errors import IngestError
from earshot.ingest.limits import MAX_DURATION_MS
from earshot.ingest.media.ffmpeg import build_input_arguments, get_last_log_message, run_ffmpeg
from earshot.ingest.media.frames import build_frame_input, build_frame_output
from earshot.ingest.media.loudness import (
    MOMENTARY_LOUDNESS_KEY,
    LoudnessProfile,
    parse_loudness_log,
)
from earshot.ingest.media.probe import MediaInfo, check_duration

DELIVERY_SAMPLE_RATE_HZ = 48_000
DELIVERY_PCM_BYTES_PER_MS = DELIVERY_SAMPLE_RATE_HZ * 2 // 1000
# A file that logs errors and decodes to less than this share of its stated length is truncated.
MIN_DECODED_SHARE = 0.9


# Hashed by identity, so that it can be a cache key.
@dataclass(frozen=True, eq=False)
class DecodedMedia:
    """A source file and its audio as mono 16-bit PCM, where time 0 is the container's start."""

    info: MediaInfo
    duration_ms: int
    alignment_pcm_path: Path
    delivery_pcm_path: Path
    loudness: LoudnessProfile
    # A still of the whole video. The file exists only if the video may be served as it is.
    frame_path: Path


def decode_media(info: MediaInfo, directory: Path) -> DecodedMedia:
    # `async` fills a late start and gaps in the timestamps with silence, which keeps lip sync.
    filter_graph = (
        f"[0:{info.audio_index}]aresample={DELIVERY_SAMPLE_RATE_HZ}:async=1:first_pts=0,"
        "aformat=sample_fmts=s16:channel_layouts=mono,"
        f"atrim=end={MAX_DURATION_MS // 1000 + 1},asplit=3[delivery][alignment][meter];"
        "[meter]ebur128=metadata=1,"
        f"ametadata=print:key={MOMENTARY_LOUDNESS_KEY}:file=loudness.log[measured]"
    )
    frame_path = directory / "source.ppm"
    frame_input, frame_output = [], []
    if info.video and info.video.codec == "h264" and "mp4" in info.container.split(","):
        frame_input = build_frame_input(info.path, 0, info.declared_duration_ms or 0)
        frame_output = build_frame_output(1, info.video, frame_path)
    log = run_ffmpeg(
        [
            *build_input_arguments(info.path),
            *frame_input,
            *("-filter_complex", filter_graph),
            *("-map", "[delivery]", "-f", "s16le", "delivery.pcm"),
            *("-map", "[alignment]", "-ar", str(ALIGNMENT_SAMPLE_RATE_HZ)),
            *("-f", "s16le", "alignment.pcm"),
            *("-map", "[measured]", "-f", "null", "-"),
            *frame_output,
        ],
        info.path,
        directory,
    )
    duration_ms = (directory / "delivery.pcm").stat().st_size // DELIVERY_PCM_BYTES_PER_MS
    check_duration(info.path, duration_ms)
    expected_ms = (info.declared_duration_ms or 0) * MIN_DECODED_SHARE
    if duration_ms == 0 or (log and duration_ms < expected_ms):
        raise IngestError(
            f"{info.path.name}: damaged media; only {duration_ms} ms of audio could be decoded "
            f"({get_last_log_message(log) or 'no samples'})"
        )
    return DecodedMedia(
        info=info,
        duration_ms=duration_ms,
        alignment_pcm_path=directory / "alignment.pcm",
        delivery_pcm_path=directory / "delivery.pcm",
        loudness=parse_loudness_log((directory / "loudness.log").read_text()),
        frame_path=frame_path,
    )
