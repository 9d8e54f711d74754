"""Forced alignment of a transcript with its audio. No Django."""

from earshot.alignment.aligner import align_transcript
from earshot.alignment.audio import SAMPLE_RATE_HZ
from earshot.alignment.errors import AlignmentError

__all__ = ["SAMPLE_RATE_HZ", "AlignmentError", "align_transcript"]
