"""Loudness of any part of a recording, from the blocks that ffmpeg's ebur128 filter measures."""

import re
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

TARGET_LOUDNESS_LUFS = -18.0
MAX_GAIN_DB = 30.0
# ITU-R BS.1770: 400 ms blocks, one every 100 ms, with an absolute and a relative gate.
BLOCK_INTERVAL_MS = 100
ABSOLUTE_GATE_LUFS = -70.0
RELATIVE_GATE_LU = -10.0
MOMENTARY_LOUDNESS_KEY = "lavfi.r128.M"


@dataclass(frozen=True)
class LoudnessProfile:
    block_loudness_lufs: NDArray[np.float64]

    def compute_gain_db(self, start_ms: int, end_ms: int) -> float:
        """Return the gain that brings the range to the target loudness; 0 for silence."""
        blocks = self.block_loudness_lufs[
            start_ms // BLOCK_INTERVAL_MS : end_ms // BLOCK_INTERVAL_MS
        ]
        blocks = blocks[blocks > ABSOLUTE_GATE_LUFS]
        if blocks.size == 0:
            return 0.0
        blocks = blocks[blocks > _average_loudness(blocks) + RELATIVE_GATE_LU]
        return min(TARGET_LOUDNESS_LUFS - _average_loudness(blocks), MAX_GAIN_DB)


def parse_loudness_log(log: str) -> LoudnessProfile:
    values = re.findall(rf"{re.escape(MOMENTARY_LOUDNESS_KEY)}=(\S+)", log)
    return LoudnessProfile(np.array(values, dtype=np.float64))


def _average_loudness(blocks: NDArray[np.float64]) -> float:
    return float(10 * np.log10(np.mean(10 ** (blocks / 10))))
