"""Encodes to the importer's delivery format, so that an import only copies the file."""

import subprocess
from collections.abc import Iterable
from pathlib import Path

from PIL import Image

from earshot.alignment import SAMPLE_RATE_HZ
from earshot.ingest.media.loudness import TARGET_LOUDNESS_LUFS
from sample_generator.animation import FRAME_RATE_HZ
from sample_generator.rendering import (
    FRAME_HEIGHT_PX,
    FRAME_WIDTH_PX,
    MOUTH_REGION,
    convert_to_pixels,
)

AUDIO_BITRATE_BPS = 30_000
VIDEO_CRF = 29
# The encoder spends extra bits on the mouth, which it otherwise smears.
MOUTH_QUANTIZER_OFFSET = -0.08
# A keyframe costs as much as several seconds of mouth movement.
KEYFRAME_INTERVAL_FRAMES = 15 * FRAME_RATE_HZ

_FFMPEG = ["ffmpeg", "-y", "-loglevel", "error"]
_PCM_FORMAT = ["-f", "s16le", "-ar", str(SAMPLE_RATE_HZ), "-ac", "1"]
_FRAME_INPUT = [
    *("-f", "rawvideo", "-pix_fmt", "rgb24", "-r", str(FRAME_RATE_HZ)),
    *("-s", f"{FRAME_WIDTH_PX}x{FRAME_HEIGHT_PX}", "-i", "pipe:0"),
]
_MOUTH_BOUNDS_PX = ":".join(map(str, convert_to_pixels(*MOUTH_REGION)))
_VIDEO_OUTPUT = [
    *("-vf", f"addroi={_MOUTH_BOUNDS_PX}:{MOUTH_QUANTIZER_OFFSET}"),
    *("-c:v", "libx264", "-preset", "medium", "-crf", str(VIDEO_CRF), "-threads", "1"),
    *("-g", str(KEYFRAME_INTERVAL_FRAMES), "-pix_fmt", "yuv420p", "-colorspace", "smpte170m"),
]
_AUDIO_OUTPUT = [
    *("-af", f"loudnorm=I={TARGET_LOUDNESS_LUFS}:TP=-1.5", "-ar", str(SAMPLE_RATE_HZ)),
    *("-c:a", "aac", "-b:a", str(AUDIO_BITRATE_BPS), "-movflags", "+faststart"),
]


def encode_audio(pcm_path: Path, output_path: Path) -> None:
    command = [*_FFMPEG, *_PCM_FORMAT, "-i", str(pcm_path), *_AUDIO_OUTPUT, str(output_path)]
    subprocess.run(command, stdin=subprocess.DEVNULL, check=True)


def encode_video(frames: Iterable[Image.Image], pcm_path: Path, output_path: Path) -> None:
    command = [*_FFMPEG, *_FRAME_INPUT, *_PCM_FORMAT, "-i", str(pcm_path)]
    command += [*_VIDEO_OUTPUT, *_AUDIO_OUTPUT, str(output_path)]
    with subprocess.Popen(command, stdin=subprocess.PIPE) as process:
        assert process.stdin is not None
        for frame in frames:
            process.stdin.write(frame.tobytes())
    if process.returncode != 0:
        raise subprocess.CalledProcessError(process.returncode, command)


def encode_pcm_at_tempo(pcm: bytes, tempo: float, output_path: Path) -> None:
    """Write `pcm`, played `tempo` times as fast at the same pitch, as headerless audio."""
    command = [*_FFMPEG, *_PCM_FORMAT, "-i", "pipe:0", "-af", f"atempo={tempo}"]
    subprocess.run([*command, *_PCM_FORMAT, str(output_path)], input=pcm, check=True)
