"""Builds the index: a posting for each distinct n-gram of one to three words in each clip.

An n-gram is posted under its spelling, and also under its norms where they differ. Every search of
up to three words is then a range of the index that is already in rank order, so its cost depends
on the cap of the results and not on the size of the catalog.
"""

from collections.abc import Iterator, Sequence

from django.db import connection

from earshot.clips.models import Clip, Recording
from earshot.clips.search.keys import (
    MAX_NGRAM_LENGTH,
    build_folded_key,
    build_spelling_key,
    hash_text,
)
from earshot.clips.search.ranking import compute_rank, compute_tier
from earshot.text import Accent, Language

COPY_POSTINGS = (
    "COPY clips_posting (key, rank, clip_id, speaker_hash, token_index) FROM STDIN (FORMAT BINARY)"
)


def find_best_occurrences(
    clip: Clip, language: Language, accent: Accent
) -> dict[int, tuple[bool, int]]:
    """Map each key to (are_words_verified, token_index), preferring verified, then earlier."""
    spellings, norms = clip.spelling_text.split(), clip.norm_text.split()
    occurrences: dict[int, tuple[bool, int]] = {}
    for length in range(1, MAX_NGRAM_LENGTH + 1):
        for token_index in range(len(norms) - length + 1):
            ngram = slice(token_index, token_index + length)
            keys = [build_spelling_key(language, accent, spellings[ngram])]
            if spellings[ngram] != norms[ngram]:
                keys.append(build_folded_key(language, accent, norms[ngram]))
            are_words_verified = all(clip.verified_flags[ngram])
            for key in keys:
                if key not in occurrences or are_words_verified > occurrences[key][0]:
                    occurrences[key] = (are_words_verified, token_index)
    return occurrences


def build_postings(
    recording: Recording, clips: Sequence[Clip]
) -> Iterator[tuple[int, int, int, int, int]]:
    language, accent = Language(recording.language), Accent(recording.accent)
    # Recordings without a speaker's name count as different speakers.
    speaker_hash = hash_text(recording.speaker or recording.id, 4)
    repeat_counts: dict[tuple[int, int], int] = {}
    for clip in sorted(clips, key=lambda clip: -clip.quality):
        tiers = {
            are_words_verified: compute_tier(
                is_synthetic=recording.is_synthetic,
                is_clip_verified=clip.is_verified,
                are_words_verified=are_words_verified,
                has_video=clip.has_video,
            )
            for are_words_verified in (False, True)
        }
        occurrences = find_best_occurrences(clip, language, accent)
        for key, (are_words_verified, token_index) in occurrences.items():
            tier = tiers[are_words_verified]
            repeat_index = repeat_counts.get((key, tier), 0)
            repeat_counts[key, tier] = repeat_index + 1
            rank = compute_rank(tier, repeat_index, clip.quality)
            yield key, rank, clip.id, speaker_hash, token_index


def insert_postings(recording: Recording, clips: Sequence[Clip]) -> None:
    with (
        connection.cursor() as cursor,
        connection.wrap_database_errors,
        cursor.copy(COPY_POSTINGS) as copy,
    ):
        copy.set_types(["int8", "int4", "int4", "int4", "int4"])
        for posting in build_postings(recording, clips):
            copy.write_row(posting)
