import subprocess
from functools import cache
from pathlib import Path

import pytest

from earshot.alignment import SAMPLE_RATE_HZ, align_transcript
from earshot.text import Accent, Cue, Language

RECORDINGS_DIRECTORY = Path(__file__).with_name("recordings")
PCM_BYTES_PER_MS = SAMPLE_RATE_HZ * 2 // 1000


@cache
def decode_recording(name):
    source = ["-i", RECORDINGS_DIRECTORY / f"{name}.opus"]
    output = ["-ar", str(SAMPLE_RATE_HZ), "-f", "s16le", "-"]
    return subprocess.check_output(["ffmpeg", "-v", "error", *source, *output])


@pytest.fixture
def align(tmp_path):
    """Align `transcript` with `parts`, each a recording's name or a silence in milliseconds."""

    def align_parts(parts, transcript, language=Language.ENGLISH, accent=Accent.NONE, **options):
        pcm_path = tmp_path / "audio.pcm"
        pcm_path.write_bytes(
            b"".join(
                decode_recording(part) if isinstance(part, str) else bytes(part * PCM_BYTES_PER_MS)
                for part in parts
            )
        )
        cues = [Cue(transcript)] if isinstance(transcript, str) else transcript
        return align_transcript(pcm_path, cues, language, accent, **options)

    return align_parts
