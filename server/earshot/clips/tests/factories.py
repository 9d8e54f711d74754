"""Catalog content for tests. A word lasts 300 ms, and each of its letters is one phoneme."""

from itertools import count

from earshot.clips.services import ClipDraft, RecordingDraft, store_recording
from earshot.text import Accent, Language, Segment, TimedPhoneme, Token, tokenize_text

WORD_DURATION_MS = 300

_recording_numbers = count(1)


def build_token(word, start_ms, is_verified):
    step_ms = WORD_DURATION_MS // len(word.norm)
    phonemes = tuple(
        TimedPhoneme(letter, start_ms + index * step_ms, start_ms + (index + 1) * step_ms)
        for index, letter in enumerate(word.norm)
    )
    return Token(word.text, word.norm, start_ms, start_ms + WORD_DURATION_MS, phonemes, is_verified)


def build_segments(text, unverified_token_indexes=()):
    """Return one segment for each line of `text`."""
    segments = []
    token_indexes = count()
    for line in text.splitlines():
        tokens = tuple(
            build_token(word, index * WORD_DURATION_MS, index not in unverified_token_indexes)
            for word, index in zip(tokenize_text(line), token_indexes, strict=False)
        )
        segments.append(Segment(line, tokens[0].start_ms, tokens[-1].end_ms, tokens, True))
    return segments


def build_clip_draft(text, unverified_token_indexes=(), **overrides):
    segments = build_segments(text, unverified_token_indexes)
    defaults = {
        "offset_ms": 0,
        "duration_ms": segments[-1].end_ms,
        "segments": segments,
        "media_name": "clips/clip.mp4",
        "thumbnail_name": "clips/clip.jpg",
        "has_video": True,
        "is_verified": True,
        "quality": 0.5,
    }
    return ClipDraft(**defaults | overrides)


def build_recording_draft(**overrides):
    number = next(_recording_numbers)
    defaults = {
        "id": f"recording-{number}",
        "language": Language.ENGLISH,
        "accent": Accent.US,
        "title": f"Recording {number}",
        "speaker": f"Speaker {number}",
        "license": "CC0-1.0",
        "attribution": "Test catalog",
        "source_url": "https://example.org/recording",
        "is_synthetic": False,
        "duration_ms": 60_000,
    }
    return RecordingDraft(**defaults | overrides)


def create_recording(*clips, **overrides):
    """Store a recording with a clip for each argument, which is a text or a ClipDraft."""
    clip_drafts = [build_clip_draft(clip) if isinstance(clip, str) else clip for clip in clips]
    return store_recording(build_recording_draft(**overrides), clip_drafts)
