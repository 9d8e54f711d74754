"""Small media files, transcripts and manifests for import tests."""

import json
import os
import subprocess
from io import StringIO
from pathlib import Path

import numpy as np
from django.core.management import call_command
from django.core.management.base import CommandError

from earshot.text import tokenize_text

SAMPLE_RATE_HZ = 16_000
WORD_DURATION_MS = 200
FRAME_RATE = 10


def run_ffmpeg(*arguments):
    command = ["ffmpeg", "-nostdin", "-v", "error", "-y", *map(str, arguments)]
    return subprocess.run(command, check=True, stdout=subprocess.PIPE).stdout


def create_media(path, duration_seconds=2, *, has_video=True, marker_seconds=0.5, options=()):
    """Write media that is silent and black until `marker_seconds`, then a tone and white."""
    tone = f"aevalsrc='0.05*sin(2*PI*440*t)*gte(t,{marker_seconds})':s={SAMPLE_RATE_HZ}"
    picture = f"color=white:s=64x48:r={FRAME_RATE},drawbox=t=fill:enable='lt(t,{marker_seconds})'"
    sources = [tone, picture] if has_video else [tone]
    inputs = [argument for source in sources for argument in ("-f", "lavfi", "-i", source)]
    path.parent.mkdir(parents=True, exist_ok=True)
    run_ffmpeg(*inputs, "-t", duration_seconds, *options, f"file:{path}")
    return path


def find_tone_start_ms(path):
    pcm = run_ffmpeg("-i", path, "-ar", SAMPLE_RATE_HZ, "-f", "s16le", "-")
    levels = np.abs(np.frombuffer(pcm, "<i2"))
    return np.argmax(levels > levels.max() / 2) * 1000 / SAMPLE_RATE_HZ


def find_white_frame_ms(path):
    options = ["-vf", f"fps={FRAME_RATE},scale=1:1", "-pix_fmt", "gray", "-f", "rawvideo"]
    brightness = np.frombuffer(run_ffmpeg("-i", path, *options, "-"), np.uint8)
    return np.argmax(brightness > 128) * 1000 / FRAME_RATE


def build_segment_json(text, start_ms):
    tokens = [
        {
            "text": word.text,
            "startMs": start_ms + index * WORD_DURATION_MS,
            "endMs": start_ms + (index + 1) * WORD_DURATION_MS,
        }
        for index, word in enumerate(tokenize_text(text))
    ]
    return {"text": text, "startMs": start_ms, "endMs": tokens[-1]["endMs"], "tokens": tokens}


def create_word_timed_transcript(path, texts_by_start_ms):
    segments = [build_segment_json(text, start) for start, text in texts_by_start_ms.items()]
    path.write_text(json.dumps({"segments": segments}))
    return path


def build_entry(media_path, text="Hello there.", **overrides):
    """Write a word-timed transcript beside `media_path`, and return a manifest entry."""
    transcript_path = create_word_timed_transcript(media_path.with_suffix(".json"), {500: text})
    return {
        "id": media_path.stem,
        "media": media_path.name,
        "transcript": transcript_path.name,
        "lang": "en",
        "accent": "US",
        "license": "CC0-1.0",
    } | overrides


def create_manifest(directory, *entries):
    path = directory / "manifest.json"
    path.write_text(json.dumps(entries))
    return path


def run_command(name, *arguments):
    """Return whether the command succeeded, and all that it printed."""
    output = StringIO()
    try:
        call_command(name, *map(str, arguments), stdout=output, stderr=output)
    except CommandError as error:
        return False, f"{output.getvalue()}{error}"
    return True, output.getvalue()


def list_stored_files(media_root):
    # Not `rglob`, which raises if a worker deletes a directory during the traversal.
    return sorted(Path(parent, name) for parent, _, names in os.walk(media_root) for name in names)
