"""Combine CMUdict and espeak-ng into the US or UK pronunciations of an English word."""

from collections import Counter

from rapidfuzz.distance import Levenshtein

from earshot.lexicon.records import EntryRecord, PartOfSpeech, PronunciationSource, VariantUsage
from earshot.lexicon.word_sounds import WordSound, estimate_sound, parse_dictionary_sounds
from earshot.phonetics.g2p import phonemize_in_phrase
from earshot.phonetics.ipa import Stress
from earshot.phonetics.regional import convert_us_to_uk
from earshot.phonetics.stress import assign_stress
from earshot.phonetics.symbols import Variety

# Beyond this many differing phonemes, espeak-ng's form is a misreading and not a variant.
MAX_VARIANT_DISTANCE = 2

# espeak-ng has one form of these words, but Britain uses all of CMUdict's. Most US variants
# (`tomato`, `herb`) do not carry over.
_WORDS_WITH_SHARED_VARIANTS = """
a again against bass bowed bows dove economic either envelope finance lead leads minute neither
often row rows sewer sow the
"""


def list_english_sounds(word: str, records: list[EntryRecord], variety: Variety) -> list[WordSound]:
    """Return the pronunciations of `word`, the usual one first. Some may repeat."""
    us_sounds = parse_dictionary_sounds(records, Variety.ENGLISH_US)
    estimate = estimate_sound(word, records, variety)
    heteronyms = _list_heteronyms(records, variety) if len(us_sounds) > 1 else []
    if variety == Variety.ENGLISH_US:
        return _order_us_sounds(word, us_sounds, estimate, heteronyms)
    uk_sounds = parse_dictionary_sounds(records, variety)
    if estimate.source == PronunciationSource.RULES and us_sounds:
        # CMUdict knows many names that espeak-ng misreads.
        converted_phonemes = convert_us_to_uk(us_sounds[0].phonemes, word)
        return [*uk_sounds, estimate._replace(phonemes=converted_phonemes), estimate]
    if word.lower() in _WORDS_WITH_SHARED_VARIANTS.split() and us_sounds and not heteronyms:
        converted_sounds = [
            sound._replace(phonemes=convert_us_to_uk(sound.phonemes, word)) for sound in us_sounds
        ]
        if len(word) > 1:
            converted_sounds[_find_nearest_index(converted_sounds, estimate)] = estimate
        return [*uk_sounds, *_order_us_sounds(word, converted_sounds, estimate, [])]
    # `heteronyms` repeats the estimate with its part of speech, so it is sorted to the front.
    heteronyms.sort(key=lambda sound: sound.phonemes != estimate.phonemes)
    if uk_sounds:
        return _label_heteronyms(uk_sounds, heteronyms)
    return heteronyms or [estimate]


def _order_us_sounds(
    word: str, sounds: list[WordSound], estimate: WordSound, heteronyms: list[WordSound]
) -> list[WordSound]:
    """CMUdict does not order its variants, so the one that espeak-ng confirms goes first."""
    if not sounds:
        return [estimate]
    sounds = _label_heteronyms(sounds, heteronyms)
    # espeak-ng reads a lone letter by its name, which is not how the article `a` sounds.
    if len(word) > 1:
        sounds.insert(0, sounds.pop(_find_nearest_index(sounds, estimate)))
    # A labelled reading must survive the limit on variants.
    sounds[1:] = sorted(sounds[1:], key=lambda sound: sound.part_of_speech is None)
    return [*sounds, estimate] if _differs_in_weak_sounds_only(sounds[0], estimate) else sounds


def _label_heteronyms(sounds: list[WordSound], heteronyms: list[WordSound]) -> list[WordSound]:
    """Give the part of speech of each of `heteronyms` to the nearest of `sounds`."""
    labels = {_find_nearest_index(sounds, heteronym): heteronym for heteronym in heteronyms}
    if len(labels) < len(heteronyms):
        return list(sounds)
    return [
        labels[index]._replace(phonemes=sound.phonemes) if index in labels else sound
        for index, sound in enumerate(sounds)
    ]


def _differs_in_weak_sounds_only(sound: WordSound, other_sound: WordSound) -> bool:
    stressed_vowels, other_stressed_vowels = (
        [phoneme for phoneme in item.phonemes if phoneme.stress == Stress.PRIMARY]
        for item in (sound, other_sound)
    )
    distance = Levenshtein.distance(sound.key, other_sound.key)
    return stressed_vowels == other_stressed_vowels and distance <= MAX_VARIANT_DISTANCE


def _find_nearest_index(sounds: list[WordSound], target: WordSound) -> int:
    distances = [Levenshtein.distance(sound.key, target.key) for sound in sounds]
    return distances.index(min(distances))


def _list_heteronyms(records: list[EntryRecord], variety: Variety) -> list[WordSound]:
    """Return the readings of a word by part of speech, or none if they all sound the same."""
    nominal, verb, past = (
        assign_stress(phonemize_in_phrase(cue, records[0].spelling, variety), variety)
        for cue in ("my", "to", "had")
    )
    source = PronunciationSource.DICTIONARY
    verb_sound = WordSound(verb, source, PartOfSpeech.VERB)
    if nominal != verb:
        return [WordSound(nominal, source, _choose_nominal_label(records)), verb_sound]
    if past != verb:
        return [verb_sound, WordSound(past, source, PartOfSpeech.VERB, VariantUsage.PAST_TENSE)]
    return []


def _choose_nominal_label(records: list[EntryRecord]) -> PartOfSpeech:
    """The reading that is not a verb is a noun in `record`, but an adjective in `live`."""
    weights = Counter[str | None]()
    for sense in (sense for record in records for sense in record.senses):
        weights[sense.part_of_speech] += 1 + sense.weight
    return max((PartOfSpeech.NOUN, PartOfSpeech.ADJECTIVE), key=weights.__getitem__)
