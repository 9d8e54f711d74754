"""Phrases longer than an indexed n-gram: take the rarest n-gram's clips, then check their text."""

from collections.abc import Sequence
from itertools import chain

from earshot.api.database import fetch_rows
from earshot.clips.search.keys import MAX_NGRAM_LENGTH, Query
from earshot.clips.search.ranking import Candidate, mark_words_unverified
from earshot.clips.transcripts import join_words

COUNT_POSTINGS = """
    SELECT requested_key, (
        SELECT count(*) FROM (
            SELECT FROM clips_posting WHERE key = requested_key ORDER BY rank LIMIT %(limit)s
        ) AS postings
    )
    FROM unnest(%(keys)s::bigint[]) AS requested_key
"""

SELECT_MATCHING_CLIPS = """
    SELECT matches.*
    FROM unnest(%(keys)s::bigint[]) AS requested_key
    CROSS JOIN LATERAL (
        SELECT rank, clip_id, speaker_hash, norm_text, spelling_text, verified_flags
        FROM clips_posting JOIN clips_clip ON clips_clip.id = clip_id
        WHERE key = requested_key AND strpos(norm_text, %(norm_text)s) > 0
        ORDER BY rank, clip_id LIMIT %(limit)s
    ) AS matches
"""


def find_rarest_keys(query: Query, limit: int) -> list[int]:
    """Return the keys, with postings, of the n-gram of `query` that has the fewest postings."""
    keys_by_ngram = [
        list(chain.from_iterable(query.build_key_groups(start_index)))
        for start_index in range(query.word_count - MAX_NGRAM_LENGTH + 1)
    ]
    all_keys = list(set(chain.from_iterable(keys_by_ngram)))
    counts = dict(fetch_rows(COUNT_POSTINGS, {"keys": all_keys, "limit": limit}))
    rarest_keys = min(keys_by_ngram, key=lambda keys: sum(counts[key] for key in keys))
    return [key for key in rarest_keys if counts[key] > 0]


def find_best_occurrence(
    query: Query, norms: Sequence[str], spellings: Sequence[str], verified_flags: Sequence[bool]
) -> tuple[bool, bool, int]:
    """Return (is_respelled, is_unverified, token_index) of the best occurrence in a clip."""
    spans = (slice(index, index + query.word_count) for index in range(len(norms)))
    return min(
        (tuple(spellings[span]) != query.spellings, not all(verified_flags[span]), span.start)
        for span in spans
        if tuple(norms[span]) == query.norms
    )


def find_phrase_candidates(query: Query, limit: int) -> tuple[list[Candidate], list[Candidate]]:
    """Return the candidates that are spelled as typed, and the others, each in rank order."""
    keys = find_rarest_keys(query, limit)
    if not keys:
        return [], []
    rows = fetch_rows(
        SELECT_MATCHING_CLIPS, {"keys": keys, "norm_text": join_words(query.norms), "limit": limit}
    )
    as_typed: dict[int, Candidate] = {}
    respelled: dict[int, Candidate] = {}
    for rank, clip_id, speaker_hash, norm_text, spelling_text, verified_flags in sorted(rows):
        is_respelled, is_unverified, token_index = find_best_occurrence(
            query, norm_text.split(), spelling_text.split(), verified_flags
        )
        # The posting's rank covers only the n-gram's words, not the whole phrase.
        phrase_rank = mark_words_unverified(rank) if is_unverified else rank
        group = respelled if is_respelled else as_typed
        group.setdefault(clip_id, Candidate(phrase_rank, clip_id, speaker_hash, token_index))
    return sorted(as_typed.values()), sorted(respelled.values())
