"""Reads from the catalog."""

from earshot.clips.selectors.clips import get_clips
from earshot.clips.selectors.counts import count_clips, count_clips_by_accent
from earshot.clips.selectors.hits import (
    SEARCH_PAGE_SIZE,
    find_best_hits,
    find_exact_hits,
    search_clips,
)
from earshot.clips.selectors.words import (
    DICTIONARY_PAGE_SIZE,
    complete_term,
    get_dictionary_page,
)

__all__ = [
    "DICTIONARY_PAGE_SIZE",
    "SEARCH_PAGE_SIZE",
    "complete_term",
    "count_clips",
    "count_clips_by_accent",
    "find_best_hits",
    "find_exact_hits",
    "get_clips",
    "get_dictionary_page",
    "search_clips",
]
