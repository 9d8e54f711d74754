"""English: CMUdict's pronunciations, WordNet's senses and synonyms, and CEFR levels."""

import re
from collections.abc import Iterator
from functools import cache

from cefrpy import CEFRAnalyzer

from earshot.lexicon.records import PartOfSpeech, Sense
from earshot.lexicon.sources import wordnet
from earshot.lexicon.sources.package_files import locate_package_file
from earshot.lexicon.sources.record_table import RecordTable
from earshot.phonetics.arpabet import convert_arpabet

_STRESS_MARKS = {"1": "ˈ", "2": "ˌ"}
# CMUdict marks a secondary stress on these when they end a word unreduced: `tomato`, `happy`.
_WEAK_FINAL_VOWELS = {"OW2": "OW0", "IY2": "IY0"}
# CMUdict writes a w that the spelling lacks in `graduate` and `individual`.
_HIATUS_SPELLING = re.compile(r"^[^wq]*[dtn]u[aeio][^wq]*$")
_INSERTED_GLIDE = re.compile(r"(?:AH0|UW0) W\b")


def read_english_records() -> RecordTable:
    records = RecordTable()
    _add_wordnet_senses(records)
    for form, lemma in wordnet.read_irregular_forms():
        if form != lemma and records.has_senses(lemma) and lemma not in records[form].lemmas:
            records[form].lemmas.append(lemma)
    for spelling, ipa in _read_cmudict():
        records[spelling].pronunciations.append(ipa)
    return records


def add_cefr_levels(records: RecordTable) -> None:
    analyzer = CEFRAnalyzer()
    for record in records.values():
        if record.frequency_rank and record.spelling.isascii() and record.spelling.isalpha():
            level = analyzer.get_average_word_level_CEFR(record.spelling)
            record.cefr_level = level.name if level else ""


def _read_cmudict() -> Iterator[tuple[str, str]]:
    path = locate_package_file("cmudict", "cmudict/data/cmudict.dict")
    for line in path.read_text(encoding="utf-8").splitlines():
        headword, _, transcription = line.partition(" #")[0].partition(" ")
        if _HIATUS_SPELLING.search(headword):
            transcription = _INSERTED_GLIDE.sub("UW0", transcription)
        phones = transcription.split()
        phones[-1] = _WEAK_FINAL_VOWELS.get(phones[-1], phones[-1])
        # Spaces keep `t ʃ` in `nutshell` apart from the affricate.
        yield headword.partition("(")[0], " ".join(map(_convert_with_stress, phones))


@cache
def _convert_with_stress(phone: str) -> str:
    return _STRESS_MARKS.get(phone[-1], "") + convert_arpabet(phone)


def _add_wordnet_senses(records: RecordTable) -> None:
    synsets = wordnet.read_synsets()
    word_senses = sorted(
        wordnet.read_word_senses(), key=lambda sense: (-sense.tag_count, sense.sense_number)
    )
    for lemma, synset_id, _, tag_count in word_senses:
        synset = synsets[synset_id]
        spelling = lemma if lemma in synset.words else _find_cased_word(lemma, synset.words)
        part_of_speech = wordnet.PARTS_OF_SPEECH[synset_id[0]]
        if spelling != lemma and part_of_speech == PartOfSpeech.NOUN and _is_name(synset, spelling):
            part_of_speech = PartOfSpeech.NAME
        example = next((example for example in synset.examples if lemma in example.lower()), None)
        record = records[spelling]
        record.senses.append(Sense(synset.definition, part_of_speech, example, tag_count))
        if not synset.is_offensive:
            record.synonyms += [word for word in synset.words if word != spelling]


def _find_cased_word(lemma: str, words: list[str]) -> str:
    return next((word for word in words if word.lower() == lemma), lemma)


def _is_name(synset: wordnet.Synset, spelling: str) -> bool:
    """`Monday` and `TV` are capitalized too, but only a name is an instance or a Latin genus."""
    return synset.is_instance or f"genus {spelling}" in synset.words
