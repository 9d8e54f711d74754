"""Collect the senses of a term: its own, its lemmas', and those that its affixes suggest."""

import math
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass, replace

from earshot.lexicon.entries import EntrySet, get_frequency_rank
from earshot.lexicon.morphology import guess_lemmas, split_compound
from earshot.lexicon.records import EntryRecord, PartOfSpeech, Sense
from earshot.lexicon.word_lists import get_function_words
from earshot.text import Language, normalize_spelling

MAX_LEMMA_RANK_RATIO = 10


@dataclass(frozen=True, slots=True)
class SenseGroup:
    """The senses of one entry in one part of speech."""

    record: EntryRecord
    part_of_speech: str | None
    senses: list[Sense]
    is_inflection: bool = False
    is_guess: bool = False
    implied_part_of_speech: str | None = None


def list_related_spellings(term: str, language: Language) -> list[str]:
    """Return the other spellings whose entries `collect_sense_groups` may need for `term`."""
    spelling = normalize_spelling(term)
    spellings = [guess.lemma for guess in guess_lemmas(spelling, language)]
    if language == Language.GERMAN:
        spellings += [part for parts in split_compound(spelling) for part in parts]
    return spellings


def collect_sense_groups(
    term: str, records: list[EntryRecord], entries: EntrySet
) -> list[SenseGroup]:
    """Return the unranked senses of `term`, whose entries are `records`."""
    groups = [group for record in records for group in _collect_groups(record, entries)]
    spelling = records[0].spelling if records else term
    groups += _collect_guessed_groups(spelling, entries, has_senses=bool(groups))
    if not groups and entries.language == Language.GERMAN:
        groups = _collect_compound_head_groups(term, entries)
    return groups


def _group_senses(record: EntryRecord) -> Iterator[tuple[str | None, list[Sense]]]:
    senses_by_part_of_speech = defaultdict(list)
    for sense in record.senses:
        senses_by_part_of_speech[sense.part_of_speech].append(sense)
    return iter(senses_by_part_of_speech.items())


def _collect_groups(record: EntryRecord, entries: EntrySet) -> list[SenseGroup]:
    """Return the groups of `record` and of its lemmas, the likelier reading first."""
    lemma_groups = [
        SenseGroup(
            lemma_record,
            part_of_speech,
            senses,
            is_inflection=True,
            implied_part_of_speech=_get_part_of_speech(lemma, entries),
        )
        for lemma in record.lemmas
        for lemma_record in entries.get_exact(lemma)
        for part_of_speech, senses in _group_senses(lemma_record)
        if _can_inflect(record.spelling, part_of_speech, entries.language)
    ]
    own_groups = [SenseGroup(record, *group) for group in _group_senses(record)]
    if _has_common_lemma(record, entries):
        return lemma_groups + own_groups
    return own_groups + lemma_groups


def _has_common_lemma(record: EntryRecord, entries: EntrySet) -> bool:
    """`belle` is mostly a form of `beau`, but `copine` is seldom one of the rare `copiner`."""
    ranks = (get_frequency_rank(entries.get_exact(lemma)) for lemma in record.lemmas)
    max_rank = MAX_LEMMA_RANK_RATIO * (record.frequency_rank or math.inf)
    return any(rank is not None and rank <= max_rank for rank in ranks)


def _get_part_of_speech(spelling: str, entries: EntrySet) -> str | None:
    """Return the first part of speech that any source gives `spelling`."""
    senses = (sense for record in entries.get_exact(spelling) for sense in record.senses)
    return next((sense.part_of_speech for sense in senses if sense.part_of_speech), None)


def _can_inflect(spelling: str, part_of_speech: str | None, language: Language) -> bool:
    if language == Language.ENGLISH and spelling.endswith(("ed", "ing")):
        return part_of_speech == PartOfSpeech.VERB
    if language == Language.ENGLISH and spelling.endswith("s"):
        return part_of_speech not in (PartOfSpeech.ADJECTIVE, PartOfSpeech.ADVERB)
    return True


def _collect_guessed_groups(term: str, entries: EntrySet, *, has_senses: bool) -> list[SenseGroup]:
    """A word that has senses gains only a verb reading: `porte` is also a form of `porter`."""
    spelling = normalize_spelling(term)
    if spelling in get_function_words(entries.language):
        return []
    groups = []
    for lemma, implied in guess_lemmas(spelling, entries.language):
        if has_senses and (implied != PartOfSpeech.VERB or entries.language == Language.ENGLISH):
            continue
        groups += [
            replace(group, is_inflection=True, is_guess=True, implied_part_of_speech=implied)
            for record in entries.find(lemma)
            for group in _collect_groups(record, entries)
            if implied is None or group.part_of_speech in (implied, None)
        ]
    return groups


def _collect_compound_head_groups(term: str, entries: EntrySet) -> list[SenseGroup]:
    for modifier, head in split_compound(normalize_spelling(term)):
        records = entries.find(head.title() if term[0].isupper() else head, is_case_reliable=True)
        groups = [group for record in records for group in _collect_groups(record, entries)]
        if groups and entries.find(modifier):
            return groups
    return []
