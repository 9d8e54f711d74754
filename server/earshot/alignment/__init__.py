"""Forced alignment of a transcript with its audio. No Django."""

from earshot.alignment.aligner import align_transcript
from earshot.alignment.errors import AlignmentError

SAMPLE_RATE_HZ = 16_000

__all__ = ["SAMPLE_RATE_HZ", "AlignmentError", "align_transcript"]
