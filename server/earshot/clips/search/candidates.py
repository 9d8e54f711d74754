"""Reads the index: which clips match a query, in the order of the results."""

from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from functools import cache
from itertools import chain, islice

from earshot.api.database import fetch_rows
from earshot.clips.search.keys import MAX_NGRAM_LENGTH, Query
from earshot.clips.search.phrases import find_phrase_candidates
from earshot.clips.search.ranking import Candidate, interleave_speakers

MAX_HIT_COUNT = 1000
# One more than is returned, which tells a capped count from an exact one.
CANDIDATE_LIMIT = MAX_HIT_COUNT + 1

SELECT_TOP_POSTINGS = """
    SELECT requested_key, top.*
    FROM unnest(%(keys)s::bigint[]) AS requested_key
    CROSS JOIN LATERAL (
        SELECT rank, clip_id, speaker_hash, token_index FROM clips_posting
        WHERE key = requested_key ORDER BY rank, clip_id LIMIT %(limit)s
    ) AS top
"""


# The fields of a Candidate. Rows are converted only as far as the requested page.
PostingRow = tuple[int, int, int, int]


@dataclass(frozen=True, slots=True)
class Matches:
    spelling_groups: Sequence[Sequence[PostingRow]]

    @property
    def count(self) -> int:
        return min(sum(map(len, self.spelling_groups)), MAX_HIT_COUNT)

    @property
    def is_count_capped(self) -> bool:
        return sum(map(len, self.spelling_groups)) > MAX_HIT_COUNT

    def get_candidates(self, start_index: int, count: int) -> list[Candidate]:
        candidates = chain.from_iterable(
            interleave_speakers(map(Candidate._make, group)) for group in self.spelling_groups
        )
        return list(islice(candidates, start_index, min(start_index + count, MAX_HIT_COUNT)))


@cache
def build_merge_statement(key_count: int) -> str:
    """Return SQL that merges the ordered ranges of the keys, reading only what it returns.

    The limit is a parameter on purpose. With a constant above the row count of an average key, the
    planner may choose to read all of a key's rows and sort them, which is slow for a common word.
    """
    ranges = " UNION ALL ".join(
        f"""(
            SELECT rank, clip_id, speaker_hash, token_index FROM clips_posting
            WHERE key = %(key_{index})s::bigint ORDER BY rank, clip_id LIMIT %(limit)s
        )"""
        for index in range(key_count)
    )
    return f"SELECT * FROM ({ranges}) AS postings ORDER BY rank, clip_id LIMIT %(limit)s"


def fetch_postings(keys: Sequence[int]) -> Sequence[PostingRow]:
    parameters = {f"key_{index}": key for index, key in enumerate(keys)}
    return fetch_rows(build_merge_statement(len(keys)), {**parameters, "limit": CANDIDATE_LIMIT})


def iterate_spelling_groups(query: Query) -> Iterator[Sequence[PostingRow]]:
    if query.word_count > MAX_NGRAM_LENGTH:
        yield from find_phrase_candidates(query, CANDIDATE_LIMIT)
    elif query.word_count > 0:
        yield from map(fetch_postings, query.build_key_groups())


def find_matches(query: Query) -> Matches:
    """Return the best clips of `query`, once each, those spelled as typed first."""
    groups: list[Sequence[PostingRow]] = []
    for group in filter(None, iterate_spelling_groups(query)):
        seen_clip_ids = {clip_id for _, clip_id, _, _ in chain.from_iterable(groups)}
        groups.append([row for row in group if row[1] not in seen_clip_ids] if groups else group)
        if sum(map(len, groups)) >= CANDIDATE_LIMIT:
            break
    return Matches(groups)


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
        for key, *posting in fetch_rows(SELECT_TOP_POSTINGS, {"keys": keys, "limit": 1})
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
            candidates = find_matches(query).get_candidates(0, 1)
        if candidates:
            best_candidates[term] = candidates[0]
    return best_candidates


def find_exact_candidates(queries: Mapping[str, Query], limit: int) -> dict[str, list[Candidate]]:
    """Return the first `limit` candidates that are spelled as typed, in one statement.

    A query of more than `MAX_NGRAM_LENGTH` words has none.
    """
    keys_by_term = {
        term: query.build_key_groups()[0]
        for term, query in queries.items()
        if 0 < query.word_count <= MAX_NGRAM_LENGTH
    }
    parameters = {"keys": list(set(chain.from_iterable(keys_by_term.values()))), "limit": limit}
    candidates_by_key = defaultdict(list)
    for key, *posting in fetch_rows(SELECT_TOP_POSTINGS, parameters):
        candidates_by_key[key].append(Candidate(*posting))
    return {
        term: sorted(candidate for key in keys for candidate in candidates_by_key[key])[:limit]
        for term, keys in keys_by_term.items()
    }
