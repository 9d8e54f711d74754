from collections.abc import Iterable

from earshot.api.database import fetch_rows
from earshot.clips.search.candidates import find_matches
from earshot.clips.search.keys import parse_term, select_accents
from earshot.text import Accent, Language

SELECT_NORM_COUNTS = """
    SELECT norm, sum(clip_count) FROM clips_normcount
    WHERE language = %(language)s AND norm = ANY(%(norms)s::text[])
        AND accent = ANY(%(accents)s::text[])
    GROUP BY norm
"""


def count_clips(
    terms: Iterable[str], language: Language, accent: Accent | None = None
) -> dict[str, int]:
    """Return each term's number of clips in `accent`, or in all accents; 0 if it has none.

    Single words share one statement and are exact. Each phrase is a search, with its cap.
    """
    queries = {term: parse_term(term, language, accent) for term in terms}
    parameters = {
        "language": str(language),
        "norms": [query.norms[0] for query in queries.values() if query.word_count == 1],
        "accents": list(map(str, select_accents(language, accent))),
    }
    counts_by_norm = dict(fetch_rows(SELECT_NORM_COUNTS, parameters)) if parameters["norms"] else {}
    return {
        term: (
            counts_by_norm.get(query.norms[0], 0)
            if query.word_count == 1
            else find_matches(query).count
        )
        for term, query in queries.items()
    }


def count_clips_by_accent(term: str, language: Language) -> dict[Accent, int]:
    """Return the clip counts of `term`, leaving out accents that have none."""
    return {
        accent: clip_count
        for accent in select_accents(language, None)
        if (clip_count := count_clips([term], language, accent)[term])
    }
