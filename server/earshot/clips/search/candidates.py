"""Reads the index: which clips match a query, in the order of the results."""

from collections.abc import Iterable, Iterator, Mapping, Sequence
from functools import cache

from earshot.api.database import fetch_rows
from earshot.clips.search.keys import MAX_NGRAM_LENGTH, Query
from earshot.clips.search.phrases import find_phrase_candidates
from earshot.clips.search.ranking import Candidate, interleave_speakers

MAX_HIT_COUNT = 1000
# One more than is returned, which tells a capped count from an exact one.
CANDIDATE_LIMIT = MAX_HIT_COUNT + 1

SELECT_BEST_POSTINGS = """
    SELECT requested_key, best.*
    FROM unnest(%(keys)s::bigint[]) AS requested_key
    CROSS JOIN LATERAL (
        SELECT rank, clip_id, speaker_hash, token_index FROM clips_posting
        WHERE key = requested_key ORDER BY rank, clip_id LIMIT 1
    ) AS best
"""


@cache
def build_merge_statement(key_count: int) -> str:
    """Return SQL that merges the ordered ranges of the keys, reading only what it returns."""
    ranges = " UNION ALL ".join(
        f"""(
            SELECT rank, clip_id, speaker_hash, token_index FROM clips_posting
            WHERE key = %(key_{index})s::bigint ORDER BY rank, clip_id LIMIT {CANDIDATE_LIMIT}
        )"""
        for index in range(key_count)
    )
    return f"SELECT * FROM ({ranges}) AS postings ORDER BY rank, clip_id LIMIT {CANDIDATE_LIMIT}"


def fetch_candidates(keys: Sequence[int]) -> list[Candidate]:
    parameters = {f"key_{index}": key for index, key in enumerate(keys)}
    return [Candidate(*row) for row in fetch_rows(build_merge_statement(len(keys)), parameters)]


def iterate_spelling_groups(query: Query) -> Iterator[Iterable[Candidate]]:
    if query.word_count > MAX_NGRAM_LENGTH:
        yield from find_phrase_candidates(query, CANDIDATE_LIMIT)
    elif query.word_count > 0:
        yield from map(fetch_candidates, query.build_key_groups())


def find_candidates(query: Query) -> list[Candidate]:
    """Return at most CANDIDATE_LIMIT candidates, one per clip, those spelled as typed first."""
    candidates: list[Candidate] = []
    for group in iterate_spelling_groups(query):
        seen_clip_ids = {candidate.clip_id for candidate in candidates}
        candidates += interleave_speakers(
            candidate for candidate in group if candidate.clip_id not in seen_clip_ids
        )
        if len(candidates) >= CANDIDATE_LIMIT:
            break
    return candidates[:CANDIDATE_LIMIT]


def find_best_candidates(queries: Mapping[str, Query]) -> dict[str, Candidate]:
    """Return the first candidate of each query that has one. Short queries share a statement."""
    key_groups = {
        term: query.build_key_groups()
        for term, query in queries.items()
        if 0 < query.word_count <= MAX_NGRAM_LENGTH
    }
    keys = [key for groups in key_groups.values() for group in groups for key in group]
    best_by_key = {
        key: Candidate(*posting)
        for key, *posting in fetch_rows(SELECT_BEST_POSTINGS, {"keys": keys})
    }

    best_candidates = {}
    for term, query in queries.items():
        if term in key_groups:
            candidates = [
                candidate
                for group in key_groups[term]
                for candidate in sorted(best_by_key[key] for key in group if key in best_by_key)
            ]
        else:
            candidates = find_candidates(query)
        if candidates:
            best_candidates[term] = candidates[0]
    return best_candidates
