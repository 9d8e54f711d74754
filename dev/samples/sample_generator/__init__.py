"""Turns scripts into synthetic speech, illustrated video and word-timed transcripts."""
