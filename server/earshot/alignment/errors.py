class AlignmentError(Exception):
    """The transcript cannot be aligned with the audio. The message states the reason."""
