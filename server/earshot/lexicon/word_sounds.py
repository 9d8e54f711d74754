"""One pronunciation of one word, read from a dictionary entry or estimated by espeak-ng."""

from collections.abc import Iterator
from typing import NamedTuple

from earshot.lexicon.records import EntryRecord, PronunciationSource, VariantUsage
from earshot.phonetics.g2p import phonemize_word
from earshot.phonetics.ipa import InvalidIpaError, Phonemes, Stress, parse_variety_ipa
from earshot.phonetics.stress import assign_stress
from earshot.phonetics.symbols import Variety

_VARIETIES_WITHOUT_DICTIONARY = (Variety.SPANISH, Variety.ENGLISH_UK)


class WordSound(NamedTuple):
    phonemes: Phonemes
    source: PronunciationSource
    part_of_speech: str | None = None
    usage: VariantUsage | None = None

    @property
    def key(self) -> tuple[tuple[str, bool], ...]:
        """Equal for sounds that differ in secondary stress alone."""
        return tuple((symbol, stress == Stress.PRIMARY) for symbol, stress, _ in self.phonemes)


def parse_dictionary_sounds(records: list[EntryRecord], variety: Variety) -> list[WordSound]:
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


def estimate_sound(word: str, records: list[EntryRecord], variety: Variety) -> WordSound:
    """espeak-ng is the dictionary of Spanish and UK English, but not for names or rare words."""
    spelling = records[0].spelling if records else word
    is_dictionary = variety in _VARIETIES_WITHOUT_DICTIONARY and any(
        record.has_meaning and (record.frequency_rank or not record.is_capitalized)
        for record in records
    )
    return WordSound(
        assign_stress(phonemize_word(spelling, variety), variety),
        PronunciationSource.DICTIONARY if is_dictionary else PronunciationSource.RULES,
    )
