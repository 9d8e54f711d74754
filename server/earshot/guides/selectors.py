"""Reads of the guides. Each function takes a constant number of queries."""

from dataclasses import dataclass

from django.db.models import Count

from earshot.clips.results import Hit
from earshot.clips.selectors import find_exact_hits
from earshot.guides.models import Guide, GuideEntry, GuidePronunciation
from earshot.phonetics.symbols import get_variety
from earshot.text import Accent, Language

MAX_HITS_PER_ENTRY = 3


@dataclass(frozen=True)
class EntryDetail:
    """`pronunciations` starts with that of the requested accent."""

    entry: GuideEntry
    pronunciations: list[GuidePronunciation]
    hits: list[Hit]

    @property
    def main_pronunciation(self) -> GuidePronunciation:
        return self.pronunciations[0]

    @property
    def clip_ids(self) -> list[str]:
        return [hit.clip.id for hit in self.hits]


@dataclass(frozen=True)
class GuideDetail:
    id: str
    language: Language
    topic: str
    topic_key: str
    entries: list[EntryDetail]


def list_guides(language: Language) -> list[Guide]:
    """Return the guides of `language` in display order, each annotated with `entry_count`."""
    guides = Guide.objects.filter(language=language).annotate(entry_count=Count("entries"))
    return list(guides.order_by("position", "id"))


def get_guide(guide_id: str, accent: Accent | None = None) -> GuideDetail | None:
    guide = Guide.objects.filter(id=guide_id).prefetch_related("entries__pronunciations").first()
    if guide is None:
        return None
    language = Language(guide.language)
    entries = guide.entries.all()
    hits = _find_hits([entry.term for entry in entries if not entry.is_homograph], language, accent)
    details = [
        EntryDetail(entry, _sort_pronunciations(entry, language, accent), hits.get(entry.term, []))
        for entry in entries
    ]
    return GuideDetail(guide.id, language, guide.topic, guide.topic_key, details)


def _sort_pronunciations(
    entry: GuideEntry, language: Language, accent: Accent | None
) -> list[GuidePronunciation]:
    variety = get_variety(language, accent or Accent.NONE)
    return sorted(
        entry.pronunciations.all(),
        key=lambda pronunciation: get_variety(language, Accent(pronunciation.accent)) != variety,
    )


def _find_hits(terms: list[str], language: Language, accent: Accent | None) -> dict[str, list[Hit]]:
    """Return each term's best hits: real voices first, and among equals those in `accent`."""
    hits = find_exact_hits(terms, language, None, MAX_HITS_PER_ENTRY)
    if accent is None:
        return hits
    for term, accent_hits in find_exact_hits(terms, language, accent, MAX_HITS_PER_ENTRY).items():
        distinct_hits = {hit.clip.id: hit for hit in [*accent_hits, *hits.get(term, [])]}
        real_voices_first = sorted(distinct_hits.values(), key=lambda hit: hit.clip.is_synthetic)
        hits[term] = real_voices_first[:MAX_HITS_PER_ENTRY]
    return hits
