from collections import defaultdict
from collections.abc import Iterable

from earshot.api.database import fetch_rows
from earshot.clips.search.candidates import MAX_HIT_COUNT, find_candidates
from earshot.clips.search.keys import parse_term, select_accents
from earshot.text import Accent, Language, normalize_phrase

SELECT_NORM_COUNTS = """
    SELECT norm, accent, clip_count FROM clips_normcount
    WHERE language = %(language)s AND norm = ANY(%(norms)s::text[])
"""


def count_clips_by_accent(terms: Iterable[str], language: Language) -> dict[str, dict[Accent, int]]:
    """Return each term's clip counts, leaving out accents that have none.

    Single words share one statement and are exact. Each phrase is a search, capped per accent.
    """
    norms_by_term = {term: normalize_phrase(term) for term in terms}
    single_norms = [norms[0] for norms in norms_by_term.values() if len(norms) == 1]
    counts_by_norm: defaultdict[str, dict[Accent, int]] = defaultdict(dict)
    for norm, accent, clip_count in fetch_rows(
        SELECT_NORM_COUNTS, {"language": str(language), "norms": single_norms}
    ):
        counts_by_norm[norm][Accent(accent)] = clip_count
    return {
        term: counts_by_norm[norms[0]] if len(norms) == 1 else _count_phrase_clips(term, language)
        for term, norms in norms_by_term.items()
    }


def count_clips(
    terms: Iterable[str], language: Language, accent: Accent | None = None
) -> dict[str, int]:
    """Return each term's number of clips in `accent`, or in all accents; 0 if it has none."""
    accents = select_accents(language, accent)
    return {
        term: sum(counts.get(accent, 0) for accent in accents)
        for term, counts in count_clips_by_accent(terms, language).items()
    }


def _count_phrase_clips(term: str, language: Language) -> dict[Accent, int]:
    return {
        accent: min(len(candidates), MAX_HIT_COUNT)
        for accent in select_accents(language, None)
        if (candidates := find_candidates(parse_term(term, language, accent)))
    }
