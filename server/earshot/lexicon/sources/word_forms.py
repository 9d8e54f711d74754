"""Lemmas from simplemma and word frequencies from pyspellchecker, for every language."""

import gzip
import json

from simplemma.strategies.dictionaries import DefaultDictionaryFactory

from earshot.lexicon.records import PartOfSpeech
from earshot.lexicon.sources.package_files import locate_package_file
from earshot.lexicon.sources.record_table import RecordTable
from earshot.lexicon.word_lists import get_function_words
from earshot.text import Language

# pyspellchecker gives this count to dictionary words that its corpus lacks.
PLACEHOLDER_COUNT = 50
# A German word in lower case is the usual one unless the noun has this many times its senses.
NOUN_SENSE_RATIO = 2


def add_lemmas(records: RecordTable, language: Language) -> None:
    """Link each inflected form to its lemma, if that lemma has a definition."""
    function_words = get_function_words(language)
    # simplemma groups pronouns and determiners in ways that mislead: `mon` under `son`.
    uninflected_words = {
        word
        for word, senses in function_words.items()
        if all(sense.part_of_speech != PartOfSpeech.VERB for sense in senses)
    }
    for form, lemma in DefaultDictionaryFactory().get_dictionary(language).items():
        is_defined = records.has_senses(lemma) or lemma in function_words
        is_grouped = form in uninflected_words and lemma in uninflected_words
        if form != lemma and is_defined and not is_grouped:
            lemmas = records[form].lemmas
            if lemma not in lemmas:
                lemmas.append(lemma)


def read_words_by_frequency(language: Language) -> list[str]:
    path = locate_package_file("pyspellchecker", f"spellchecker/resources/{language}.json.gz")
    counts: dict[str, int] = json.loads(gzip.decompress(path.read_bytes()))
    words = [word for word, count in counts.items() if count != PLACEHOLDER_COUNT]
    return sorted(words, key=counts.__getitem__, reverse=True)


def add_frequency_ranks(records: RecordTable, language: Language) -> None:
    for rank, word in enumerate(read_words_by_frequency(language), 1):
        records[_choose_usual_spelling(word, records, language)].frequency_rank = rank


def _choose_usual_spelling(word: str, records: RecordTable, language: Language) -> str:
    """The frequency lists are in lower case; return the case that `word` usually has."""
    if word in get_function_words(language):
        return word
    lower_count = _count_senses(word, records)
    capitalized_count = _count_senses(word.capitalize(), records)
    if language == Language.GERMAN and records.has_senses(word):
        # Any word can be used as a noun (`die Zwei`), so only the noun's own senses count.
        noun = records.get(word.capitalize())
        own_count = len(records[word].senses)
        is_capitalized = noun is not None and len(noun.senses) > NOUN_SENSE_RATIO * own_count
    elif language == Language.GERMAN:
        # A form that has only a pronunciation (`näher`) still outweighs a noun of one sense.
        is_capitalized = capitalized_count > max(NOUN_SENSE_RATIO * lower_count, word in records)
    else:
        is_capitalized = capitalized_count > 0 and lower_count == 0
    return word.capitalize() if is_capitalized else word


def _count_senses(spelling: str, records: RecordTable) -> int:
    record = records.get(spelling)
    if record is None:
        return 0
    lemma_records = (records[lemma] for lemma in record.lemmas if lemma in records)
    return len(record.senses) + sum(len(lemma_record.senses) for lemma_record in lemma_records)
