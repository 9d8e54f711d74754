"""Find the guide pronunciation of a term, and combine it with the dictionaries'."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import replace

from earshot.api.database import fetch_rows
from earshot.lexicon.entries import get_frequency_rank
from earshot.lexicon.pronunciations import split_words
from earshot.lexicon.records import (
    EntryRecord,
    OverrideDraft,
    PartOfSpeech,
    PronunciationSource,
    Variant,
    VariantUsage,
)
from earshot.lexicon.variants import MAX_VARIANT_COUNT
from earshot.phonetics.ipa import parse_variety_ipa
from earshot.phonetics.regional import convert_to_latin_american
from earshot.phonetics.stress import assign_stress
from earshot.phonetics.symbols import Variety, get_variety
from earshot.text import Accent, Language, normalize_spelling, normalize_word, tokenize_text

# A word below this frequency rank is too rare to outrank a guide's name of the same spelling.
MAX_EVERYDAY_RANK = 20_000

_SELECT_OVERRIDES = """
    SELECT norm, term, accent, ipa, audio_name FROM lexicon_pronunciationoverride
    WHERE language = %(language)s AND norm = ANY(%(norms)s::text[])
    ORDER BY id
"""


def fetch_overrides(
    terms: Collection[str], language: Language, variety: Variety
) -> dict[str, OverrideDraft]:
    """Return the best override of each of `terms` that has one, in one query."""
    norms = {term: normalize_word(term) for term in terms}
    overrides_by_norm = defaultdict(list)
    parameters = {"language": str(language), "norms": list(norms.values())}
    for norm, term, accent, ipa, audio_name in fetch_rows(_SELECT_OVERRIDES, parameters):
        override = OverrideDraft(term, language, Accent(accent), ipa, audio_name)
        overrides_by_norm[norm].append(override)
    return {
        term: min(overrides_by_norm[norm], key=lambda item: _rank_override(item, term, variety))
        for term, norm in norms.items()
        if norm in overrides_by_norm
    }


def _rank_override(override: OverrideDraft, term: str, variety: Variety) -> tuple[bool, ...]:
    """Prefer the spelling as typed, then the variety's accent, then a row for every accent."""
    is_for_every_accent = override.accent == Accent.NONE
    return (
        normalize_spelling(override.term) != normalize_spelling(term),
        is_for_every_accent or get_variety(override.language, override.accent) != variety,
        not is_for_every_accent,
    )


def is_other_word(override: OverrideDraft, records: list[EntryRecord]) -> bool:
    """Outside English, a diacritic makes another word: `Väter` is not the guide's `Vater`."""
    return (
        override.language != Language.ENGLISH
        and any(record.has_meaning for record in records)
        and records[0].spelling.lower() != normalize_spelling(override.term)
    )


def is_shadowed(override: OverrideDraft, records: list[EntryRecord]) -> bool:
    """Return whether `records` are an everyday word that is not the term of `override`.

    A name never replaces such a word (`Nice`), and nor does another spelling (`résumé`).
    """
    if records and override.term == records[0].spelling:
        return False
    lower_case_records = [record for record in records if not record.is_capitalized]
    rank = get_frequency_rank(lower_case_records)
    has_meaning = any(record.has_meaning for record in lower_case_records)
    return has_meaning and rank is not None and rank <= MAX_EVERYDAY_RANK


def apply_override(
    override: OverrideDraft, variants: list[Variant], variety: Variety, *, is_first: bool
) -> list[Variant]:
    """Return the guide's form in place of `variants` if `is_first`, else after them."""
    guide_variant = _build_guide_variant(override, variety)
    if is_first:
        return [guide_variant, *_derive_latin_american_variants(guide_variant, variety)]
    if not override.term.islower():
        guide_variant = replace(guide_variant, part_of_speech=PartOfSpeech.NAME)
    main_variant, *other_variants = variants
    if main_variant.ipa == guide_variant.ipa:
        return variants
    other_variants = [variant for variant in other_variants if variant.ipa != guide_variant.ipa]
    return [main_variant, *other_variants[: MAX_VARIANT_COUNT - 2], guide_variant]


def _derive_latin_american_variants(variant: Variant, variety: Variety) -> list[Variant]:
    if variety != Variety.SPANISH:
        return []
    words = tuple(
        tuple(replace(item, phonemes=convert_to_latin_american(item.phonemes)) for item in word)
        for word in variant.words
    )
    converted = Variant(words, variant.source, usage=VariantUsage.LATIN_AMERICA)
    return [converted] if words != variant.words else []


def _build_guide_variant(override: OverrideDraft, variety: Variety) -> Variant:
    sounds = [parse_variety_ipa(ipa, variety, is_strict=False) for ipa in override.ipa.split()]
    spellings = override.term.split()
    if len(spellings) != len(sounds):
        spellings = [word.text for word in tokenize_text(override.term)]
    if len(spellings) != len(sounds):
        spellings = [override.term]
        sounds = [tuple(phoneme for sound in sounds for phoneme in sound)]
    pairs = [
        (spelling, assign_stress(sound, variety))
        for spelling, sound in zip(spellings, sounds, strict=True)
    ]
    return Variant(
        split_words(pairs, variety), PronunciationSource.GUIDE, audio_name=override.audio_name
    )
