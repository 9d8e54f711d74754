"""Reads of the lexicon. Each function takes a constant number of queries."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from dataclasses import dataclass

from earshot.lexicon.context import analyze_context
from earshot.lexicon.definitions import (
    build_definitions,
    collect_synonyms,
    list_related_spellings,
    rank_sense_groups,
)
from earshot.lexicon.entries import EntrySet, get_frequency_rank
from earshot.lexicon.models import PronunciationOverride
from earshot.lexicon.pronunciations import list_variants
from earshot.lexicon.records import Definition, Variant
from earshot.lexicon.similar_words import get_common_words
from earshot.phonetics.symbols import Variety, get_variety
from earshot.text import Accent, Language, normalize_spelling, normalize_word, tokenize_text


@dataclass(frozen=True, slots=True)
class TermDescription:
    """All that the lexicon knows about a term. `variants` is empty if it has no pronunciation.

    `frequency_rank` is 1 for the commonest word and None for a rare one. Only English words
    have a `cefr_level`.
    """

    term: str
    variants: list[Variant]
    definitions: list[Definition]
    synonyms: list[str]
    frequency_rank: int | None
    cefr_level: str | None

    @property
    def ipa(self) -> str | None:
        return self.variants[0].ipa if self.variants else None

    @property
    def syllable_count(self) -> int:
        return sum(map(len, self.variants[0].words)) if self.variants else 0

    @property
    def lemma(self) -> str:
        return self.definitions[0].lemma if self.definitions else self.term


def describe_terms(
    terms: Iterable[str],
    language: Language,
    accent: Accent = Accent.NONE,
    *,
    context: str = "",
    prefer_guide: bool = False,
) -> dict[str, TermDescription]:
    """Describe each of `terms`, in at most three queries. Works on an empty lexicon too.

    Args:
        context: The sentence that the terms occur in; it orders definitions and variants.
        prefer_guide: Use a guide's pronunciation even where it is a name that is spelled like
            an everyday word.
    """
    distinct_terms = list(dict.fromkeys(terms))
    variety = get_variety(language, accent)
    entries = EntrySet(language)
    entries.fetch(
        [spelling for term in distinct_terms for spelling in _list_spellings(term, language)]
    )
    overrides = _fetch_overrides(distinct_terms, language, variety)
    descriptions = {}
    for term in distinct_terms:
        headword = _trim_punctuation(term)
        term_context = analyze_context(headword, context, language)
        groups = rank_sense_groups(headword, entries, term_context)
        if not groups and (elided_word := _strip_elision(headword)):
            groups = rank_sense_groups(elided_word, entries, term_context)
        records = entries.find(headword)
        descriptions[term] = TermDescription(
            term=headword,
            variants=list_variants(
                headword,
                entries,
                variety,
                term_context,
                overrides.get(term),
                prefer_guide=prefer_guide,
            ),
            definitions=build_definitions(groups, term_context, language),
            synonyms=collect_synonyms(headword, groups, entries),
            frequency_rank=get_frequency_rank(records),
            cefr_level=next((record.cefr_level for record in records if record.cefr_level), None),
        )
    return descriptions


def list_common_words(language: Language) -> list[str]:
    """Return the everyday words of `language`, most frequent first."""
    return list(get_common_words(get_variety(language)).words)


def list_override_terms(language: Language) -> list[str]:
    overrides = PronunciationOverride.objects.filter(language=language)
    return list(overrides.order_by("term").values_list("term", flat=True).distinct())


def _trim_punctuation(term: str) -> str:
    words = tokenize_text(term)
    trimmed = term[words[0].start_index : words[-1].end_index] if words else term
    return " ".join(trimmed.split())


def _strip_elision(term: str) -> str | None:
    """Return `homme` for `l'homme`, or None if `term` is not one word after an elision."""
    words = tokenize_text(term)
    is_elision = len(words) == 2 and words[0].end_index == words[1].start_index
    return words[1].text if is_elision else None


def _list_spellings(term: str, language: Language) -> list[str]:
    headword = _trim_punctuation(term)
    return [
        headword,
        *(word.text for word in tokenize_text(term)),
        *list_related_spellings(_strip_elision(headword) or headword, language),
    ]


def _fetch_overrides(
    terms: Collection[str], language: Language, variety: Variety
) -> dict[str, PronunciationOverride]:
    norms = {term: normalize_word(term) for term in terms}
    overrides_by_norm = defaultdict(list)
    for override in PronunciationOverride.objects.filter(
        language=language, norm__in=set(norms.values())
    ):
        overrides_by_norm[override.norm].append(override)
    return {
        term: _choose_override(term, overrides_by_norm[norm], variety)
        for term, norm in norms.items()
        if norm in overrides_by_norm
    }


def _choose_override(
    term: str, overrides: list[PronunciationOverride], variety: Variety
) -> PronunciationOverride:
    """Prefer the spelling as typed, then the variety's accent, then a row for every accent."""
    return min(
        overrides,
        key=lambda override: (
            normalize_spelling(override.term) != normalize_spelling(term),
            override.accent == Accent.NONE
            or get_variety(Language(override.language), Accent(override.accent)) != variety,
            override.accent != Accent.NONE,
            override.pk,
        ),
    )
