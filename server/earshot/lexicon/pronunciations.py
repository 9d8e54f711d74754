"""The pronunciation variants of a word or phrase: guide, then dictionary, then rules."""

from collections.abc import Sequence
from dataclasses import replace

from earshot.lexicon.context import TermContext, analyze_context
from earshot.lexicon.entries import EntrySet, get_frequency_rank
from earshot.lexicon.models import PronunciationOverride
from earshot.lexicon.records import PartOfSpeech, PronunciationSource, Variant, VariantUsage
from earshot.lexicon.variants import MAX_VARIANT_COUNT, WordSound, list_word_sounds
from earshot.phonetics.ipa import Phonemes, parse_variety_ipa
from earshot.phonetics.liaison import link_french_words
from earshot.phonetics.regional import convert_to_latin_american
from earshot.phonetics.stress import assign_stress
from earshot.phonetics.syllables import Syllable, split_syllables
from earshot.phonetics.symbols import Variety
from earshot.text import normalize_spelling, tokenize_text

# A word below this frequency rank is too rare to outrank a guide's name of the same spelling.
MAX_EVERYDAY_RANK = 20_000


def list_variants(
    term: str,
    entries: EntrySet,
    variety: Variety,
    context: TermContext,
    override: PronunciationOverride | None = None,
    *,
    prefer_guide: bool = False,
) -> list[Variant]:
    """Return the pronunciations of `term`, the one that fits `context` first."""
    words = [word.text for word in tokenize_text(term)]
    if len(words) == 1:
        variants = _list_word_variants(words[0], entries, variety, context)
    else:
        variants = _list_phrase_variants(words, entries, variety)
    if override is None:
        return variants
    guide_variant = _build_guide_variant(override, variety)
    if prefer_guide or not _is_shadowed_by_everyday_word(term, override, entries):
        return [guide_variant]
    name_variant = replace(guide_variant, part_of_speech=PartOfSpeech.NAME)
    variants = variants[: MAX_VARIANT_COUNT - 1]
    is_distinct = all(variant.ipa != name_variant.ipa for variant in variants)
    return [*variants, name_variant] if is_distinct else variants


def _is_shadowed_by_everyday_word(
    term: str, override: PronunciationOverride, entries: EntrySet
) -> bool:
    """A name never replaces an everyday word (`Nice`), nor does another spelling (`résumé`)."""
    if override.term == normalize_spelling(term):
        return False
    records = [record for record in entries.find(term) if not record.is_capitalized]
    if records and override.term == records[0].spelling:
        return False
    rank = get_frequency_rank(records)
    has_meaning = any(record.senses or record.lemmas for record in records)
    return has_meaning and rank is not None and rank <= MAX_EVERYDAY_RANK


def _list_word_variants(
    word: str, entries: EntrySet, variety: Variety, context: TermContext
) -> list[Variant]:
    records = entries.find(word, is_case_reliable=context.is_case_reliable)
    sounds = list_word_sounds(word, records, variety)
    sounds.sort(key=lambda sound: not _fits_context(sound, context))
    return [
        Variant(
            (split_syllables(word, sound.phonemes, variety),),
            sound.source,
            sound.part_of_speech,
            sound.usage,
        )
        for sound in sounds
    ]


def _fits_context(sound: WordSound, context: TermContext) -> bool:
    if sound.usage == VariantUsage.PAST_TENSE:
        return context.is_past_tense
    is_present_verb = sound.part_of_speech == PartOfSpeech.VERB and not context.is_past_tense
    expected = context.expected_parts_of_speech
    if PartOfSpeech.ADJECTIVE in expected:
        # espeak-ng gives an adjective the noun's form: `live music`, `very close`.
        return sound.part_of_speech == PartOfSpeech.NOUN
    return is_present_verb and PartOfSpeech.VERB in expected


def _list_phrase_variants(words: list[str], entries: EntrySet, variety: Variety) -> list[Variant]:
    spoken_words = [
        (word, sound)
        for index, word in enumerate(words)
        if (sound := _choose_phrase_sound(words, index, entries, variety))
    ]
    if not spoken_words:
        return []
    is_estimated = any(sound.source == PronunciationSource.RULES for _, sound in spoken_words)
    source = PronunciationSource.RULES if is_estimated else PronunciationSource.DICTIONARY
    pairs = [(word, sound.phonemes) for word, sound in spoken_words]
    if variety == Variety.FRENCH:
        pairs = link_french_words(pairs)
    variants = [Variant(_split_words(pairs, variety), source)]
    if variety == Variety.SPANISH:
        converted = [(word, convert_to_latin_american(phonemes)) for word, phonemes in pairs]
        if converted != pairs:
            usage = VariantUsage.LATIN_AMERICA
            variants.append(Variant(_split_words(converted, variety), source, usage=usage))
    return variants


def _choose_phrase_sound(
    words: list[str], index: int, entries: EntrySet, variety: Variety
) -> WordSound | None:
    word = words[index]
    records = entries.find(word, is_case_reliable=index > 0 and variety == Variety.GERMAN)
    context = analyze_context(word, " ".join(words), entries.language)
    sounds = list_word_sounds(word, records, variety)
    return min(sounds, key=lambda sound: not _fits_context(sound, context), default=None)


def _split_words(
    pairs: Sequence[tuple[str, Phonemes]], variety: Variety
) -> tuple[tuple[Syllable, ...], ...]:
    return tuple(split_syllables(word, phonemes, variety) for word, phonemes in pairs)


def _build_guide_variant(override: PronunciationOverride, variety: Variety) -> Variant:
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
        _split_words(pairs, variety), PronunciationSource.GUIDE, audio_name=override.audio_name
    )
