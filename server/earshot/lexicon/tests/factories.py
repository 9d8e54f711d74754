"""A small lexicon for tests, stored through the real loader."""

from itertools import chain

from earshot.lexicon.building import build_function_word_records, build_sound_indexes
from earshot.lexicon.loading import replace_language
from earshot.lexicon.records import EntryRecord, Sense
from earshot.lexicon.similar_words import clear_common_words_cache
from earshot.lexicon.sources.record_table import RecordTable


def build_record(spelling, *definitions, part_of_speech="noun", **fields):
    senses = [Sense(text, part_of_speech) for text in definitions]
    return EntryRecord(spelling, senses=senses, **fields)


def create_lexicon(language, *records):
    """Replace the entries of `language` with `records` and the function words."""
    table = RecordTable((record.spelling, record) for record in records)
    all_records = chain(build_function_word_records(language), records)
    replace_language(language, all_records, build_sound_indexes(table, language))
    clear_common_words_cache()
