"""The distinct pronunciations of one word."""

from earshot.lexicon.english_variants import list_english_sounds
from earshot.lexicon.records import EntryRecord, VariantUsage
from earshot.lexicon.word_sounds import WordSound, estimate_sound, parse_dictionary_sounds
from earshot.phonetics.ipa import Phonemes
from earshot.phonetics.regional import convert_to_latin_american
from earshot.phonetics.symbols import Variety

MAX_VARIANT_COUNT = 3


def list_word_sounds(word: str, records: list[EntryRecord], variety: Variety) -> list[WordSound]:
    """Return up to `MAX_VARIANT_COUNT` distinct pronunciations of `word`, the usual one first.

    `records` are the entries of `word`. The result is empty if it has nothing to pronounce.
    """
    if variety in (Variety.ENGLISH_US, Variety.ENGLISH_UK):
        sounds = list_english_sounds(word, records, variety)
    else:
        sounds = parse_dictionary_sounds(records, variety)
        sounds = sounds or [estimate_sound(word, records, variety)]
    if variety == Variety.SPANISH:
        phonemes = convert_to_latin_american(sounds[0].phonemes)
        sounds.insert(1, sounds[0]._replace(phonemes=phonemes, usage=VariantUsage.LATIN_AMERICA))
    distinct_sounds: dict[object, WordSound] = {}
    for sound in sounds:
        if sound.phonemes:
            distinct_sounds.setdefault(sound.key, sound)
    return list(distinct_sounds.values())[:MAX_VARIANT_COUNT]


def get_usual_phonemes(word: str, records: list[EntryRecord], variety: Variety) -> Phonemes:
    """Return the main form of a common `word` without the cost of comparing its variants."""
    sounds = parse_dictionary_sounds(records, variety)
    if len(sounds) > 1:
        sounds = list_word_sounds(word, records, variety)
    return (sounds[0] if sounds else estimate_sound(word, records, variety)).phonemes
