"""Merge the packaged sources of one language into records and sound indexes."""

from collections.abc import Callable, Iterator
from pathlib import Path

from earshot.lexicon.models import SoundIndex
from earshot.lexicon.records import EntryRecord, EntrySource, PartOfSpeech
from earshot.lexicon.sources.english import add_cefr_levels, read_english_records
from earshot.lexicon.sources.french import merge_misspellings, read_french_records
from earshot.lexicon.sources.german import estimate_noun_ranks, read_german_records
from earshot.lexicon.sources.record_table import RecordTable
from earshot.lexicon.sources.spanish import read_spanish_records
from earshot.lexicon.sources.thesaurus import read_thesaurus
from earshot.lexicon.sources.word_forms import add_frequency_ranks, add_lemmas
from earshot.lexicon.variants import get_usual_phonemes
from earshot.lexicon.word_lists import get_function_words, is_offensive
from earshot.phonetics.similarity import build_rhyme_key, build_sound_key
from earshot.phonetics.symbols import Variety, get_variety
from earshot.text import Accent, Language

COMMON_WORD_COUNT = 20_000
MAX_STORED_SYNONYM_COUNT = 20

_READERS: dict[Language, Callable[[], RecordTable]] = {
    Language.ENGLISH: read_english_records,
    Language.SPANISH: read_spanish_records,
    Language.FRENCH: read_french_records,
    Language.GERMAN: read_german_records,
}


def build_records(language: Language, thesaurus_path: Path | None) -> RecordTable:
    records = _READERS[language]()
    add_lemmas(records, language)
    add_frequency_ranks(records, language)
    if language == Language.ENGLISH:
        add_cefr_levels(records)
    if language == Language.FRENCH:
        merge_misspellings(records)
    if language == Language.GERMAN:
        estimate_noun_ranks(records)
    if thesaurus_path:
        _add_thesaurus_synonyms(records, thesaurus_path, language)
    _filter_synonyms(records, language)
    return records


def build_function_word_records(language: Language) -> Iterator[EntryRecord]:
    for spelling, senses in get_function_words(language).items():
        yield EntryRecord(spelling, EntrySource.FUNCTION_WORDS, senses=senses)


def build_sound_indexes(records: RecordTable, language: Language) -> Iterator[SoundIndex]:
    common_records = _list_common_records(records, language)
    for variety in {get_variety(language, accent) for accent in Accent}:
        yield _build_sound_index(common_records, records, variety)


def _add_thesaurus_synonyms(records: RecordTable, path: Path, language: Language) -> None:
    for headword, synonyms in read_thesaurus(path):
        if language != Language.GERMAN:
            if headword in records:
                records[headword].synonyms += synonyms
            continue
        # German headwords are in lower case, which merges `Weg` and `weg`.
        for spelling in (headword, headword.capitalize()):
            if spelling in records:
                is_noun = spelling[0].isupper()
                records[spelling].synonyms += [
                    word for word in synonyms if word[0].isupper() == is_noun
                ]


def _filter_synonyms(records: RecordTable, language: Language) -> None:
    words = {word for record in records.values() for word in record.synonyms}
    ranked_words = {spelling for spelling, record in records.items() if record.frequency_rank}
    offensive_words = {word for word in words if is_offensive(word, language)}
    for record in records.values():
        if record.synonyms:
            distinct_words = dict.fromkeys(record.synonyms)
            accepted_words = [word for word in distinct_words if word not in offensive_words]
            # Words in common use come first; each group keeps the order of the senses.
            accepted_words.sort(key=lambda word: word not in ranked_words)
            record.synonyms = accepted_words[:MAX_STORED_SYNONYM_COUNT]


def _list_common_records(records: RecordTable, language: Language) -> list[EntryRecord]:
    ranked_records = [record for record in records.values() if record.frequency_rank]
    ranked_records.sort(key=lambda record: record.frequency_rank or 0)
    common_records = [record for record in ranked_records if _is_suggestible(record, language)]
    return common_records[:COMMON_WORD_COUNT]


def _is_suggestible(record: EntryRecord, language: Language) -> bool:
    """Leave out names, letters, words without a meaning, slurs and obscenities."""
    if record.spelling in get_function_words(language):
        return True
    has_meaning = bool(record.lemmas) or any(
        sense.part_of_speech != PartOfSpeech.NAME for sense in record.senses
    )
    return has_meaning and len(record.spelling) > 2 and not is_offensive(record.spelling, language)


def _build_sound_index(
    common_records: list[EntryRecord], records: RecordTable, variety: Variety
) -> SoundIndex:
    index = SoundIndex(variety=variety, words=[], sound_keys=[], rhyme_keys=[])
    for record in common_records:
        # CMUdict and gruut hold the pronunciation of `Monday` under `monday`.
        spellings = dict.fromkeys((record.spelling, record.spelling.lower()))
        word_records = [records[spelling] for spelling in spellings if spelling in records]
        if phonemes := get_usual_phonemes(record.spelling, word_records, variety):
            index.words.append(record.spelling)
            index.sound_keys.append(build_sound_key(phonemes))
            index.rhyme_keys.append(build_rhyme_key(phonemes, variety))
    return index
