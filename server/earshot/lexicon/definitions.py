"""Collect a term's definitions and synonyms, and rank them for a context."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass

from earshot.lexicon.context import TermContext
from earshot.lexicon.entries import EntrySet
from earshot.lexicon.morphology import guess_lemmas, split_compound
from earshot.lexicon.records import Definition, EntryRecord, EntrySource, PartOfSpeech, Sense
from earshot.lexicon.word_lists import get_function_words
from earshot.text import Language, normalize_phrase, normalize_spelling

MAX_DEFINITION_COUNT = 16
MAX_SENSES_PER_GROUP = 6
MAX_SYNONYM_COUNT = 20
# An inflected form accounts for only part of its lemma's count.
INFLECTION_WEIGHT_RATIO = 0.2
# The first three senses hold the right one nine times in ten; shared words only reorder those.
RERANKED_SENSE_COUNT = 3
MIN_CONTENT_WORD_LENGTH = 4

_LANGUAGES_WITH_SENSE_COUNTS = (Language.ENGLISH, Language.SPANISH)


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
    """Return the spellings whose entries `rank_sense_groups` may need besides those of `term`."""
    spelling = normalize_spelling(term)
    spellings = [guess.lemma for guess in guess_lemmas(spelling, language)]
    if language == Language.GERMAN:
        spellings += [part for parts in split_compound(spelling) for part in parts]
    return spellings


def rank_sense_groups(term: str, entries: EntrySet, context: TermContext) -> list[SenseGroup]:
    """Return the senses of `term` and of its lemmas, by part of speech and then by frequency."""
    records = entries.find(term, is_case_reliable=context.is_case_reliable)
    groups = [group for record in records for group in _collect_groups(record, entries)]
    spelling = records[0].spelling if records else term
    groups += _collect_guessed_groups(spelling, entries, has_senses=bool(groups))
    if not groups and entries.language == Language.GERMAN:
        groups = _collect_compound_head_groups(term, entries)
    has_counts = entries.language in _LANGUAGES_WITH_SENSE_COUNTS

    def get_sort_key(group: SenseGroup) -> tuple[bool, bool, bool, int, bool, bool, float]:
        part_of_speech = group.part_of_speech or group.implied_part_of_speech
        expected = context.expected_parts_of_speech
        is_function_word = group.record.source == EntrySource.FUNCTION_WORDS
        return (
            context.is_case_reliable and group.record.is_capitalized == term.islower(),
            not (is_function_word and not group.is_inflection and _fits(group, context)),
            part_of_speech == PartOfSpeech.NAME,
            _rank_part_of_speech(part_of_speech, expected),
            group.is_guess,
            not (is_function_word and _fits(group, context)),
            -_get_weight(group, entries.language) if has_counts else 0,
        )

    return sorted(groups, key=get_sort_key)


def _rank_part_of_speech(part_of_speech: str | None, expected: tuple[str, ...]) -> int:
    if not expected or part_of_speech in expected:
        return 0
    return 1 if part_of_speech is None else 2


def _fits(group: SenseGroup, context: TermContext) -> bool:
    """A function word yields only as a verb after a determiner: `a can`, `l'est`, `un été`."""
    is_noun_expected = PartOfSpeech.NOUN in context.expected_parts_of_speech
    return not (is_noun_expected and group.part_of_speech == PartOfSpeech.VERB)


def _get_weight(group: SenseGroup, language: Language) -> float:
    if group.record.source == EntrySource.WIKTEXTRACT:
        return -1 if language == Language.ENGLISH else float("inf")
    count = 1 + sum(sense.weight for sense in group.senses)
    return count * INFLECTION_WEIGHT_RATIO if group.is_inflection else count


def _group_senses(record: EntryRecord) -> Iterator[tuple[str | None, list[Sense]]]:
    senses_by_part_of_speech = defaultdict(list)
    for sense in record.senses:
        senses_by_part_of_speech[sense.part_of_speech].append(sense)
    return iter(senses_by_part_of_speech.items())


def _collect_groups(record: EntryRecord, entries: EntrySet) -> list[SenseGroup]:
    """Return the groups of the lemmas of `record`, which are the likelier reading, and its own."""
    lemma_groups = [
        SenseGroup(lemma_record, part_of_speech, senses, is_inflection=True)
        for lemma in record.lemmas
        for lemma_record in entries.get_exact(lemma)
        for part_of_speech, senses in _group_senses(lemma_record)
        if _can_inflect(record.spelling, part_of_speech, entries.language)
    ]
    return lemma_groups + [SenseGroup(record, *group) for group in _group_senses(record)]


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
            SenseGroup(group.record, group.part_of_speech, group.senses, True, True, implied)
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


def build_definitions(
    groups: list[SenseGroup], context: TermContext, language: Language
) -> list[Definition]:
    """Flatten ranked `groups`, without repeats."""
    definitions: dict[str, Definition] = {}
    for group in groups:
        senses = group.senses[:MAX_SENSES_PER_GROUP]
        if not definitions and group.record.source != EntrySource.FUNCTION_WORDS:
            senses = _promote_overlapping_sense(senses, context, language)
        for text, part_of_speech, example, _ in senses:
            definition = Definition(text, part_of_speech, example, group.record.spelling)
            definitions.setdefault(text, definition)
    return list(definitions.values())[:MAX_DEFINITION_COUNT]


def _promote_overlapping_sense(
    senses: list[Sense], context: TermContext, language: Language
) -> list[Sense]:
    content_norms = {
        norm.removesuffix("s")
        for norm in context.other_norms
        if len(norm) >= MIN_CONTENT_WORD_LENGTH and norm not in get_function_words(language)
    }
    if not content_norms:
        return senses

    def has_overlap(sense: Sense) -> bool:
        norms = normalize_phrase(f"{sense.text} {sense.example or ''}")
        return any(norm.removesuffix("s") in content_norms for norm in norms)

    promoted = next(filter(has_overlap, senses[:RERANKED_SENSE_COUNT]), senses[0])
    return [promoted, *(sense for sense in senses if sense is not promoted)]


def collect_synonyms(term: str, groups: list[SenseGroup], entries: EntrySet) -> list[str]:
    """Return the synonyms of the headword of the first definition, then those of `term`."""
    records = entries.get_exact(groups[0].record.spelling) if groups else []
    if records and records[0].source == EntrySource.FUNCTION_WORDS:
        # The other entries of a function word are homographs: `it`, information technology.
        return []
    synonyms = dict.fromkeys(
        synonym
        for record in (*records, *entries.find(term)[:1])
        for synonym in record.synonyms
        if synonym.lower() != term.lower()
    )
    return list(synonyms)[:MAX_SYNONYM_COUNT]
