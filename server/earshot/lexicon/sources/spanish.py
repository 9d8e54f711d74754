"""Spanish: MultiWordNet's synsets, explained by the English words and glosses of WordNet."""

import math
import re
from collections import Counter
from collections.abc import Iterator

from earshot.lexicon.records import PartOfSpeech, Sense
from earshot.lexicon.sources import wordnet
from earshot.lexicon.sources.package_files import locate_package_file
from earshot.lexicon.sources.record_table import RecordTable
from earshot.text import normalize_word

MAX_TRANSLATION_COUNT = 2

_SPANISH_ROW = re.compile(r'VALUES \("([nvar]#\d+)","([^"]+)"')
_ENGLISH_ROW = re.compile(r"VALUES \('([nvar]#\d+)',' (.+?) ',(?:NULL|'.*?'),'(.*)'\);")


def read_spanish_records() -> RecordTable:
    records = RecordTable()
    for words, sense in _read_senses():
        for word in words:
            is_name = sense.part_of_speech == PartOfSpeech.NAME
            # The source lists many names in lower case too.
            spelling = word[0].upper() + word[1:] if is_name else word
            if sense not in records[spelling].senses:
                records[spelling].senses.append(sense)
    for record in records.values():
        record.senses.sort(key=lambda sense: -sense.weight)
    return records


def _read_dump(language_name: str) -> str:
    relative_path = f"multiwordnet/db/{language_name}/{language_name}_synset.sql"
    return locate_package_file("multiwordnet", relative_path).read_text(encoding="utf-8")


def _read_senses() -> Iterator[tuple[list[str], Sense]]:
    """The Spanish table mixes ids of WordNet 1.6, which the English table holds, and of 3.0."""
    synsets = wordnet.read_synsets()
    tag_counts = Counter[str]()
    for word_sense in wordnet.read_word_senses():
        tag_counts[word_sense.synset_id] += word_sense.tag_count
    current_ids = _map_old_synset_ids(synsets, tag_counts)
    for source_id, word_list in _SPANISH_ROW.findall(_read_dump("spanish")):
        synset_id = current_ids.get(source_id, source_id)
        if synset_id not in synsets:
            continue
        synset = synsets[synset_id]
        words = _drop_unaccented_repeats(word_list.replace(" ", "|").replace("_", " ").split("|"))
        text = f"{', '.join(synset.words[:MAX_TRANSLATION_COUNT])}: {synset.definition}"
        # The more words share a synset, the less of its count belongs to each.
        weight = round(tag_counts[synset_id] / math.sqrt(len(words)))
        part_of_speech = wordnet.PARTS_OF_SPEECH[synset_id[0]]
        is_name = synset.is_instance and synset.words[0][0].isupper()
        yield words, Sense(text, PartOfSpeech.NAME if is_name else part_of_speech, None, weight)


def _drop_unaccented_repeats(words: list[str]) -> list[str]:
    """The source lists `ano` beside `año`, and `millon` beside `millón`."""
    unaccented_words = {normalize_word(word) for word in words if not word.isascii()}
    return [word for word in words if word and word not in unaccented_words]


def _map_old_synset_ids(
    synsets: dict[str, wordnet.Synset], tag_counts: Counter[str]
) -> dict[str, str]:
    """Map each 1.6 id to the 3.0 synset of its first word that shares the most of its text."""
    ids_by_word: dict[tuple[str, str], list[str]] = {}
    for synset_id, synset in synsets.items():
        for word in synset.words:
            ids_by_word.setdefault((synset_id[0], word.lower()), []).append(synset_id)
    current_ids = {}
    for old_id, word_list, gloss in _ENGLISH_ROW.findall(_read_dump("english")):
        words = [word.replace("_", " ") for word in word_list.split()]
        candidate_ids = ids_by_word.get((old_id[0], words[0].lower()), [])
        if len(candidate_ids) > 1:
            old_terms = {*words, *wordnet.split_gloss(gloss.replace("\\", ""))[0].split()}
            scores = {
                synset_id: (_measure_overlap(old_terms, synsets[synset_id]), tag_counts[synset_id])
                for synset_id in candidate_ids
            }
            candidate_ids = [max(scores, key=scores.__getitem__)]
        if candidate_ids:
            current_ids[old_id] = candidate_ids[0]
    return current_ids


def _measure_overlap(terms: set[str], synset: wordnet.Synset) -> float:
    other_terms = {*synset.words, *synset.definition.split()}
    return len(terms & other_terms) / len(terms | other_terms)
