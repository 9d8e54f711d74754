"""Computes the speaker's pose in each frame from a timed transcript."""

import random
from collections.abc import Sequence
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from earshot.phonetics.inventory import PHONEMES, Pose, Viseme
from earshot.text import Segment

FRAME_RATE_HZ = 25
FRAME_MS = 1000 // FRAME_RATE_HZ
# Lips move before the sound starts.
MOUTH_LEAD_MS = 20
COARTICULATION_MS = 70
# Quantized shapes repeat, so the renderer's cache and the video encoder both do less work.
MOUTH_QUANTIZATION_STEPS = 8
CLOSING_VISEMES = (Viseme.P, Viseme.F)

HEAD_TILTS_DEGREES = (-2.5, -1.0, 1.0, 2.5)
HEAD_TILT_STEP_DEGREES = 0.25
HEAD_MOVE_MS = 440
BROW_LIFT_MS = 700
BROW_LIFT_UNITS = 3
BLINK_INTERVAL_FRAMES = (60, 120)
BLINK_OPENNESS = (0.5, 0.0, 0.3, 0.7)


class Mouth(NamedTuple):
    """Each field is a fraction from 0 to 1."""

    openness: float
    width: float
    rounding: float
    upper_teeth: float
    lower_teeth: float
    tongue: float


class Eyes(NamedTuple):
    openness: float
    brow_lift: int


class FramePose(NamedTuple):
    tilt_degrees: float
    eyes: Eyes
    mouth: Mouth


RESTING_MOUTH = Mouth(0.0, 0.625, 0.0, 0.0, 0.0, 0.0)


def compute_poses(segments: Sequence[Segment], duration_ms: int, seed: str) -> list[FramePose]:
    """Return one pose a frame. Equal arguments give equal poses."""
    generator = random.Random(seed)
    frame_times_ms = np.arange(0, duration_ms, FRAME_MS)
    tilts = _compute_tilts(segments, frame_times_ms, generator)
    eyes = _compute_eyes(segments, frame_times_ms, generator)
    mouths = _compute_mouths(segments, frame_times_ms)
    return [FramePose(*parts) for parts in zip(tilts, eyes, mouths, strict=True)]


def _build_mouth(pose: Pose) -> Mouth:
    return Mouth(
        openness=0.25 if pose.viseme is Viseme.F else pose.lip_opening,
        width=0.625 + 0.3 * pose.lip_spreading - 0.55 * pose.lip_rounding,
        rounding=pose.lip_rounding,
        upper_teeth=1.0 if pose.viseme is Viseme.SH else 1.0 - pose.lip_rounding,
        lower_teeth=float(pose.viseme in (Viseme.S, Viseme.SH, Viseme.T, Viseme.EE)),
        tongue=float(pose.viseme in (Viseme.TH, Viseme.L)),
    )


def _compute_mouths(segments: Sequence[Segment], frame_times_ms: NDArray[np.int_]) -> list[Mouth]:
    """Average the phonemes' target shapes around each frame, as neighbouring sounds blend."""
    targets = np.tile(RESTING_MOUTH, (frame_times_ms[-1] + FRAME_MS + COARTICULATION_MS, 1))
    closures: dict[int, Mouth] = {}
    for phoneme in (p for segment in segments for token in segment.tokens for p in token.phonemes):
        poses = PHONEMES[phoneme.symbol].poses
        bounds_ms = np.linspace(phoneme.start_ms, phoneme.end_ms, len(poses) + 1, dtype=int)
        for pose, start_ms, end_ms in zip(poses, bounds_ms[:-1], bounds_ms[1:], strict=True):
            targets[start_ms:end_ms] = _build_mouth(pose)
            if pose.viseme in CLOSING_VISEMES:
                # Averaging would leave the lips apart in a short /p/, /b/, /m/, /f/ or /v/.
                midpoint_ms = (start_ms + end_ms) // 2
                closures[(midpoint_ms - MOUTH_LEAD_MS) // FRAME_MS] = _build_mouth(pose)

    mouths = []
    for frame_index, time_ms in enumerate(frame_times_ms):
        centre_ms = time_ms + FRAME_MS // 2 + MOUTH_LEAD_MS
        window = targets[centre_ms - COARTICULATION_MS // 2 : centre_ms + COARTICULATION_MS // 2]
        shape = np.array(closures.get(frame_index, window.mean(axis=0)))
        quantized = np.round(shape * MOUTH_QUANTIZATION_STEPS) / MOUTH_QUANTIZATION_STEPS
        mouths.append(Mouth(*quantized.tolist()))
    return mouths


def _compute_tilts(
    segments: Sequence[Segment], frame_times_ms: NDArray[np.int_], generator: random.Random
) -> list[float]:
    """Ease the head to a new tilt as each sentence starts. A still head costs almost no bits."""
    tilts = np.zeros(len(frame_times_ms))
    previous_tilt = 0.0
    for segment in segments:
        tilt = generator.choice([tilt for tilt in HEAD_TILTS_DEGREES if tilt != previous_tilt])
        progress = np.clip((frame_times_ms - segment.start_ms) / HEAD_MOVE_MS + 0.5, 0, 1)
        tilts += (tilt - previous_tilt) * (1 - np.cos(np.pi * progress)) / 2
        previous_tilt = tilt
    return [round(tilt / HEAD_TILT_STEP_DEGREES) * HEAD_TILT_STEP_DEGREES for tilt in tilts]


def _compute_eyes(
    segments: Sequence[Segment], frame_times_ms: NDArray[np.int_], generator: random.Random
) -> list[Eyes]:
    """Blink at random intervals, and lift the brows on each sentence's longest word."""
    openness: list[float] = []
    while len(openness) < len(frame_times_ms):
        openness += [1.0] * generator.randint(*BLINK_INTERVAL_FRAMES) + list(BLINK_OPENNESS)

    lifts = np.zeros(len(frame_times_ms))
    for segment in segments:
        token = max(segment.tokens, key=lambda token: token.end_ms - token.start_ms)
        progress = np.clip((frame_times_ms - token.start_ms) / BROW_LIFT_MS, 0, 1)
        lifts = np.maximum(lifts, BROW_LIFT_UNITS * np.sin(np.pi * progress))
    return [Eyes(openness[index], round(lift)) for index, lift in enumerate(lifts)]
