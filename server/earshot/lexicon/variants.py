"""The pronunciations of one word, from its entries and from espeak-ng."""

from collections.abc import Iterator
from typing import NamedTuple

from rapidfuzz.distance import Levenshtein

from earshot.lexicon.records import EntryRecord, PartOfSpeech, PronunciationSource, VariantUsage
from earshot.phonetics.g2p import phonemize_in_phrase, phonemize_word
from earshot.phonetics.ipa import InvalidIpaError, Phonemes, Stress, parse_variety_ipa
from earshot.phonetics.regional import convert_to_latin_american, convert_us_to_uk
from earshot.phonetics.stress import assign_stress
from earshot.phonetics.symbols import Variety

MAX_VARIANT_COUNT = 3


class WordSound(NamedTuple):
    phonemes: Phonemes
    source: PronunciationSource
    part_of_speech: str | None = None
    usage: VariantUsage | None = None


def list_word_sounds(word: str, records: list[EntryRecord], variety: Variety) -> list[WordSound]:
    """Return up to `MAX_VARIANT_COUNT` distinct pronunciations of `word`, the usual one first.

    `records` are the entries of `word`. The result is empty if it has nothing to pronounce.
    """
    if variety in (Variety.ENGLISH_US, Variety.ENGLISH_UK):
        sounds = _list_english_sounds(word, records, variety)
    else:
        sounds = _parse_dictionary_sounds(records, variety)
        sounds = sounds or [_estimate_sound(word, records, variety)]
    if variety == Variety.SPANISH:
        sounds = _add_latin_american_sound(sounds)
    distinct_sounds: dict[Phonemes, WordSound] = {}
    for sound in sounds:
        if sound.phonemes:
            distinct_sounds.setdefault(_drop_secondary_stress(sound.phonemes), sound)
    return list(distinct_sounds.values())[:MAX_VARIANT_COUNT]


def _drop_secondary_stress(phonemes: Phonemes) -> Phonemes:
    return tuple(
        phoneme._replace(stress=Stress.NONE) if phoneme.stress == Stress.SECONDARY else phoneme
        for phoneme in phonemes
    )


def _parse_dictionary_sounds(records: list[EntryRecord], variety: Variety) -> list[WordSound]:
    return [
        WordSound(assign_stress(phonemes, variety), PronunciationSource.DICTIONARY)
        for record in records
        for phonemes in _parse_pronunciations(record, variety)
    ]


def _parse_pronunciations(record: EntryRecord, variety: Variety) -> Iterator[Phonemes]:
    is_uk = variety == Variety.ENGLISH_UK
    for ipa in record.uk_pronunciations if is_uk else record.pronunciations:
        try:
            yield parse_variety_ipa(ipa, variety)
        except InvalidIpaError:
            # Wiktionary has a few transcriptions with tones, clicks or typing errors.
            continue


def _estimate_sound(word: str, records: list[EntryRecord], variety: Variety) -> WordSound:
    """espeak-ng is the dictionary of Spanish and UK English, but only for everyday words."""
    spelling = records[0].spelling if records else word
    is_dictionary = variety in (Variety.SPANISH, Variety.ENGLISH_UK) and _is_everyday_word(records)
    return WordSound(
        assign_stress(phonemize_word(spelling, variety), variety),
        PronunciationSource.DICTIONARY if is_dictionary else PronunciationSource.RULES,
    )


def _is_everyday_word(records: list[EntryRecord]) -> bool:
    return any(not record.is_capitalized and (record.senses or record.lemmas) for record in records)


def _add_latin_american_sound(sounds: list[WordSound]) -> list[WordSound]:
    castilian, *other_sounds = sounds
    latin_american = castilian._replace(
        phonemes=convert_to_latin_american(castilian.phonemes), usage=VariantUsage.LATIN_AMERICA
    )
    return [castilian, latin_american, *other_sounds]


def _list_english_sounds(
    word: str, records: list[EntryRecord], variety: Variety
) -> list[WordSound]:
    us_sounds = _parse_dictionary_sounds(records, Variety.ENGLISH_US)
    estimate = _estimate_sound(word, records, variety)
    if not us_sounds:
        return [*_parse_dictionary_sounds(records, variety), estimate]
    heteronyms = _list_heteronyms(records[0].spelling, variety) if len(us_sounds) > 1 else []
    if variety == Variety.ENGLISH_US:
        return _order_us_sounds(word, us_sounds, estimate, heteronyms)
    converted_sounds = [
        WordSound(convert_us_to_uk(sound.phonemes, records[0].spelling), PronunciationSource.RULES)
        for sound in us_sounds
    ]
    if estimate.source == PronunciationSource.RULES:
        # CMUdict knows many names that espeak-ng misreads.
        return [*_parse_dictionary_sounds(records, variety), *converted_sounds[:1], estimate]
    # `heteronyms` repeats the estimate with its part of speech, so it is sorted to the front.
    heteronyms.sort(key=lambda sound: sound.phonemes != estimate.phonemes)
    return [*_parse_dictionary_sounds(records, variety), *heteronyms, estimate]


def _order_us_sounds(
    word: str, sounds: list[WordSound], estimate: WordSound, heteronyms: list[WordSound]
) -> list[WordSound]:
    """CMUdict does not order its variants, so the one that espeak-ng confirms goes first."""
    nearest_indexes = [_find_nearest_index(sounds, heteronym) for heteronym in heteronyms]
    if len(set(nearest_indexes)) > 1:
        for index, heteronym in zip(nearest_indexes, heteronyms, strict=True):
            sounds[index] = sounds[index]._replace(
                part_of_speech=heteronym.part_of_speech, usage=heteronym.usage
            )
    # espeak-ng reads a lone letter by its name, which is not how the article `a` sounds.
    if len(word) > 1:
        sounds.insert(0, sounds.pop(_find_nearest_index(sounds, estimate)))
    if any(_is_same_but_for_reduction(sound, estimate) for sound in sounds[:1]):
        return [*sounds, estimate]
    return sounds


def _is_same_but_for_reduction(sound: WordSound, estimate: WordSound) -> bool:
    """Accept espeak-ng's form as a variant only if it is close; otherwise it is a misreading."""
    symbols, estimated_symbols = (
        [phoneme.symbol for phoneme in item.phonemes] for item in (sound, estimate)
    )
    has_same_stress = _list_stressed_vowels(sound) == _list_stressed_vowels(estimate)
    return has_same_stress and Levenshtein.distance(symbols, estimated_symbols) <= 2


def _list_stressed_vowels(sound: WordSound) -> list[str]:
    return [phoneme.symbol for phoneme in sound.phonemes if phoneme.stress == Stress.PRIMARY]


def _find_nearest_index(sounds: list[WordSound], target: WordSound) -> int:
    target_phonemes = _drop_secondary_stress(target.phonemes)
    distances = [
        Levenshtein.distance(_drop_secondary_stress(sound.phonemes), target_phonemes)
        for sound in sounds
    ]
    return distances.index(min(distances))


def _list_heteronyms(word: str, variety: Variety) -> list[WordSound]:
    """Return the readings of `word` by part of speech, or none if they all sound the same."""
    noun, verb, past = (
        assign_stress(phonemize_in_phrase(cue, word, variety), variety)
        for cue in ("my", "to", "had")
    )
    source = PronunciationSource.DICTIONARY
    if noun != verb:
        return [
            WordSound(noun, source, PartOfSpeech.NOUN),
            WordSound(verb, source, PartOfSpeech.VERB),
        ]
    if past != verb:
        return [
            WordSound(verb, source, PartOfSpeech.VERB),
            WordSound(past, source, PartOfSpeech.VERB, VariantUsage.PAST_TENSE),
        ]
    return []
