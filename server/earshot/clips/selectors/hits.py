from collections.abc import Iterable, Sequence
from typing import NamedTuple

from earshot.api.database import fetch_rows
from earshot.clips.results import Hit, SearchPage
from earshot.clips.search.candidates import (
    find_best_candidates,
    find_exact_candidates,
    find_matches,
)
from earshot.clips.search.keys import parse_term
from earshot.clips.selectors.clips import CLIP_COLUMNS, build_clip_detail
from earshot.clips.selectors.counts import count_clips_by_accent
from earshot.clips.transcripts import decode_token
from earshot.text import Accent, Language

SEARCH_PAGE_SIZE = 10
MAX_SEARCH_ATTEMPTS = 3

SELECT_HITS = f"""
    SELECT
        span.position - 1,
        clip.token_details[span.token_index + 1 : span.token_index + span.token_count],
        {CLIP_COLUMNS}
    FROM unnest(%(clip_ids)s::int[], %(token_indexes)s::int[], %(token_counts)s::int[])
        WITH ORDINALITY AS span (clip_id, token_index, token_count, position)
    JOIN clips_clip AS clip ON clip.id = span.clip_id
    JOIN clips_recording AS recording ON recording.id = clip.recording_id
    ORDER BY span.position
"""


class TokenSpan(NamedTuple):
    term: str
    clip_id: int
    token_index: int
    token_count: int


def search_clips(
    term: str, language: Language, accent: Accent | None = None, page_number: int = 1
) -> SearchPage:
    """Return one page of the clips in which `term` is spoken, one hit per clip, best first."""
    query = parse_term(term, language, accent)
    page_start = (page_number - 1) * SEARCH_PAGE_SIZE
    # An import can replace a clip between reading the index and reading the clip.
    for _ in range(MAX_SEARCH_ATTEMPTS):
        matches = find_matches(query)
        spans = [
            TokenSpan(term, candidate.clip_id, candidate.token_index, query.word_count)
            for candidate in matches.get_candidates(page_start, SEARCH_PAGE_SIZE)
        ]
        hits = _load_hits(spans)
        if len(hits) == len(spans):
            break

    is_filtered_out = accent is not None and matches.count == 0
    return SearchPage(
        count=matches.count,
        is_count_capped=matches.is_count_capped,
        hits=hits,
        other_accents=count_clips_by_accent(term, language) if is_filtered_out else {},
    )


def find_best_hits(
    terms: Iterable[str], language: Language, accent: Accent | None = None
) -> dict[str, Hit]:
    """Return the first hit of each term that has one.

    Terms of up to three words take two statements in all, however many there are.
    """
    queries = {term: parse_term(term, language, accent) for term in terms}
    spans = [
        TokenSpan(term, candidate.clip_id, candidate.token_index, queries[term].word_count)
        for term, candidate in find_best_candidates(queries).items()
    ]
    return {hit.term: hit for hit in _load_hits(spans)}


def find_exact_hits(
    terms: Iterable[str], language: Language, accent: Accent | None, limit: int
) -> dict[str, list[Hit]]:
    """Return up to `limit` hits of each term of up to three words, in two statements in all.

    Unlike a search, it leaves out words that differ in a diacritic: `Küchen` for `Kuchen`.
    """
    queries = {term: parse_term(term, language, accent) for term in terms}
    spans = [
        TokenSpan(term, candidate.clip_id, candidate.token_index, queries[term].word_count)
        for term, candidates in find_exact_candidates(queries, limit).items()
        for candidate in candidates
    ]
    hits: dict[str, list[Hit]] = {term: [] for term in queries}
    for hit in _load_hits(spans):
        hits[hit.term].append(hit)
    return hits


def _load_hits(spans: Sequence[TokenSpan]) -> list[Hit]:
    if not spans:
        return []
    rows = fetch_rows(
        SELECT_HITS,
        {
            "clip_ids": [span.clip_id for span in spans],
            "token_indexes": [span.token_index for span in spans],
            "token_counts": [span.token_count for span in spans],
        },
    )
    hits = []
    for span_index, encoded_tokens, *clip_columns in rows:
        span, clip = spans[span_index], build_clip_detail(clip_columns)
        tokens = [decode_token(encoded_token) for encoded_token in encoded_tokens]
        hits.append(
            Hit(
                term=span.term,
                start_ms=tokens[0].start_ms,
                end_ms=tokens[-1].end_ms,
                token_index=span.token_index,
                token_count=span.token_count,
                is_verified=clip.is_verified and all(token.is_verified for token in tokens),
                phonemes=tuple(phoneme for token in tokens for phoneme in token.phonemes),
                clip=clip,
            )
        )
    return hits
