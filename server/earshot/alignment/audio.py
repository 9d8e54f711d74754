"""Random access to a PCM file, so that memory does not grow with the recording."""

from collections.abc import Iterator
from pathlib import Path
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

SAMPLE_RATE_HZ = 16_000
FRAME_MS = 10

_SAMPLES_PER_MS = SAMPLE_RATE_HZ // 1000
_BYTES_PER_SAMPLE = 2
_MIN_CHUNK_MS = 15_000
_MAX_CHUNK_MS = 30_000
_CHUNK_PAUSE_FRAMES = 30
_NOISE_FLOOR_AMPLITUDE = 2
_PEAK_AMPLITUDE = 16_000

Samples = NDArray[np.int16]


class Interval(NamedTuple):
    start_ms: int
    end_ms: int

    @property
    def duration_ms(self) -> int:
        return self.end_ms - self.start_ms


class PcmFile:
    """A headerless file of 16 kHz mono signed 16-bit little-endian samples."""

    def __init__(self, path: Path) -> None:
        self._path = path
        self.duration_ms = path.stat().st_size // _BYTES_PER_SAMPLE // _SAMPLES_PER_MS

    def read_samples(self, window: Interval) -> Samples:
        return np.fromfile(
            self._path,
            dtype="<i2",
            count=window.duration_ms * _SAMPLES_PER_MS,
            offset=window.start_ms * _SAMPLES_PER_MS * _BYTES_PER_SAMPLE,
        )

    def read_decoder_input(self, window: Interval) -> bytes:
        """Return `window` at a fixed peak level, with a constant, faint noise floor.

        The acoustic model was not trained on digital silence, which it matches with any phone.
        """
        samples = self.read_samples(window).astype(np.float32)
        gain = _PEAK_AMPLITUDE / np.abs(samples).max(initial=1)
        noise = np.random.default_rng(0).normal(0, _NOISE_FLOOR_AMPLITUDE, len(samples))
        return bytes((samples * gain + noise).astype(np.int16).tobytes())

    def measure_frame_energies(self, window: Interval) -> NDArray[np.float32]:
        samples = self.read_samples(window).astype(np.float32)
        frame_size = FRAME_MS * _SAMPLES_PER_MS
        frames = samples[: len(samples) - len(samples) % frame_size].reshape(-1, frame_size)
        return np.asarray(frames.var(axis=1), dtype=np.float32)

    def split_at_pauses(self) -> Iterator[Interval]:
        """Yield consecutive chunks that cover the file, each cut at its quietest point."""
        start_ms = 0
        while self.duration_ms - start_ms > _MAX_CHUNK_MS:
            candidates = Interval(start_ms + _MIN_CHUNK_MS, start_ms + _MAX_CHUNK_MS)
            energies = np.convolve(
                self.measure_frame_energies(candidates), np.ones(_CHUNK_PAUSE_FRAMES), "valid"
            )
            pause_frame = int(energies.argmin()) + _CHUNK_PAUSE_FRAMES // 2
            end_ms = candidates.start_ms + pause_frame * FRAME_MS
            yield Interval(start_ms, end_ms)
            start_ms = end_ms
        yield Interval(start_ms, self.duration_ms)
