"""Reads of the lexicon. Each function takes a constant number of queries."""

from collections.abc import Iterable
from dataclasses import dataclass, replace

from earshot.lexicon.context import analyze_context
from earshot.lexicon.definitions import (
    build_definitions,
    collect_synonyms,
    rank_sense_groups,
)
from earshot.lexicon.entries import EntrySet, get_frequency_rank
from earshot.lexicon.models import PronunciationOverride
from earshot.lexicon.overrides import apply_override, fetch_overrides, is_other_word, is_shadowed
from earshot.lexicon.pronunciations import list_variants
from earshot.lexicon.records import Definition, Variant
from earshot.lexicon.sense_groups import list_related_spellings
from earshot.lexicon.terms import Term, parse_term
from earshot.phonetics.symbols import get_variety
from earshot.text import Accent, Language


@dataclass(frozen=True, slots=True)
class TermDescription:
    """All that the lexicon knows about a term. `variants` is empty if it has no pronunciation.

    `term` is the text as given, without outer punctuation; `spelling` is the dictionary's.
    `frequency_rank` is 1 for the commonest word and None for a rare one. Only English words
    have a `cefr_level`. `is_homograph` is set when `prefer_guide` replaced an everyday word
    that sounds different, so that the clips of this spelling are not of this term.
    """

    term: str
    spelling: str
    variants: list[Variant]
    definitions: list[Definition]
    synonyms: list[str]
    frequency_rank: int | None
    cefr_level: str | None
    is_homograph: bool = False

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
    parsed_terms = {term: parse_term(term, language) for term in terms}
    variety = get_variety(language, accent)
    entries = EntrySet(language)
    entries.fetch(
        [spelling for term in parsed_terms.values() for spelling in _list_spellings(term, language)]
    )
    overrides = fetch_overrides([term.text for term in parsed_terms.values()], language, variety)
    descriptions = {}
    for raw_text, term in parsed_terms.items():
        term_context = analyze_context(term.text, context, language)
        groups = rank_sense_groups(term.text, entries, term_context)
        if not groups and term.elided_word:
            groups = rank_sense_groups(term.elided_word, entries, term_context)
        definitions = build_definitions(groups, term_context, language)
        if definitions and not term_context.expected_parts_of_speech:
            # Without a cue, the main pronunciation is that of the first definition.
            expected = (definitions[0].part_of_speech or "",)
            term_context = replace(term_context, expected_parts_of_speech=expected)
        variants = list_variants(term, entries, variety, term_context)
        records = entries.find(term.text)
        override = overrides.get(term.text)
        is_homograph = False
        if override and not is_other_word(override, records):
            everyday_ipa = variants[0].ipa if is_shadowed(override, records) else None
            is_guide_first = prefer_guide or everyday_ipa is None
            variants = apply_override(override, variants, variety, is_first=is_guide_first)
            is_homograph = everyday_ipa not in (None, variants[0].ipa)
        descriptions[raw_text] = TermDescription(
            term=term.text,
            spelling=records[0].spelling if records else term.text,
            variants=variants,
            definitions=definitions,
            synonyms=collect_synonyms(term.text, groups, entries),
            frequency_rank=get_frequency_rank(records),
            cefr_level=next((record.cefr_level for record in records if record.cefr_level), None),
            is_homograph=is_homograph,
        )
    return descriptions


def list_override_terms(language: Language) -> list[str]:
    overrides = PronunciationOverride.objects.filter(language=language)
    return list(overrides.order_by("term").values_list("term", flat=True).distinct())


def _list_spellings(term: Term, language: Language) -> list[str]:
    return [
        term.text,
        *term.words,
        *list_related_spellings(term.elided_word or term.text, language),
    ]
