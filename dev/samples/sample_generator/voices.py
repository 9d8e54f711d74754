"""Speech synthesizers behind one interface."""

import io
import re
import subprocess
import wave
from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Protocol

from earshot.alignment import SAMPLE_RATE_HZ

BYTES_PER_MS = SAMPLE_RATE_HZ * 2 // 1000
# At its default volume, Pico's Spanish voice clips.
PICO_VOLUME = 0.5


class Voice(Protocol):
    """A deterministic synthesizer. Its `repr` is part of each recording's fingerprint."""

    @property
    def credit(self) -> str:
        """The synthesizer's name, for the manifest's `attribution`."""

    def synthesize_speech(self, sentence: str, speed: float) -> bytes:
        """Return headerless 16 kHz mono s16le audio. `speed` 1.0 is the voice's own rate."""


def apply_respellings(sentence: str, respellings: Mapping[str, str]) -> str:
    """Replace the whole words that are keys of `respellings`, ignoring case."""
    return re.sub(r"\w+", lambda word: respellings.get(word[0].lower(), word[0]), sentence)


@dataclass(frozen=True)
class FliteVoice:
    name: str
    respellings: Mapping[str, str] = field(default_factory=dict)

    @property
    def credit(self) -> str:
        return f"CMU Flite ({self.name})"

    def synthesize_speech(self, sentence: str, speed: float) -> bytes:
        command = ["flite", "-voice", self.name, "--setf", f"duration_stretch={1 / speed}"]
        command += ["-t", apply_respellings(sentence, self.respellings), "-o", "/dev/stdout"]
        wav_bytes = subprocess.run(command, capture_output=True, check=True).stdout
        with wave.open(io.BytesIO(wav_bytes)) as wav:
            pcm: bytes = wav.readframes(wav.getnframes())
        return pcm


@dataclass(frozen=True)
class PicoVoice:
    locale: str
    pitch: float = 1.0

    @property
    def credit(self) -> str:
        return f"SVOX Pico ({self.locale})"

    def synthesize_speech(self, sentence: str, speed: float) -> bytes:
        # py-nanotts is optional, and the tests import this module without it.
        from py_nanotts import NanoTTS

        pcm: bytes = NanoTTS().speak(
            sentence, voice=self.locale, speed=speed, pitch=self.pitch, volume=PICO_VOLUME
        )
        return pcm
