"""Rank a term's definitions for a context, and list its synonyms."""

from earshot.lexicon.context import TermContext
from earshot.lexicon.entries import EntrySet
from earshot.lexicon.records import Definition, EntrySource, PartOfSpeech, Sense
from earshot.lexicon.sense_groups import SenseGroup, collect_sense_groups
from earshot.lexicon.word_lists import get_function_word_norms
from earshot.text import Language, normalize_phrase

MAX_DEFINITION_COUNT = 16
MAX_SENSES_PER_GROUP = 6
MAX_SYNONYM_COUNT = 20
# WordNet counts lemmas. An inflected form, or a verb's base form, is only part of that count.
INFLECTION_WEIGHT_RATIO = 0.2
BASE_VERB_WEIGHT_RATIO = 0.3
# Later senses are rare, so a word shared with the context promotes only one of the first.
RERANKED_SENSE_COUNT = 3
MIN_CONTENT_WORD_LENGTH = 4

_LANGUAGES_WITH_SENSE_COUNTS = (Language.ENGLISH, Language.SPANISH)


def rank_sense_groups(term: str, entries: EntrySet, context: TermContext) -> list[SenseGroup]:
    """Return the senses of `term` and of its lemmas, by part of speech and then by frequency."""
    records = entries.find(term, is_case_reliable=context.is_case_reliable)
    groups = collect_sense_groups(term, records, entries)
    # `Paris` is the city, because `paris` is only a plural; `Reading` stays the everyday word.
    is_name = (
        term[:1].isupper()
        and not context.is_sentence_start
        and not any(record.senses for record in records if not record.is_capitalized)
    )

    def get_sort_key(group: SenseGroup) -> tuple[float, ...]:
        part_of_speech = group.part_of_speech or group.implied_part_of_speech
        is_function_word = _is_fitting_function_word(group, context)
        return (
            context.is_case_reliable and group.record.is_capitalized == term.islower(),
            not is_function_word or group.is_inflection,
            (part_of_speech == PartOfSpeech.NAME) != is_name,
            _rank_part_of_speech(part_of_speech, context.expected_parts_of_speech),
            group.is_guess,
            not is_function_word,
            -_get_weight(group, entries.language),
        )

    return sorted(groups, key=get_sort_key)


def _rank_part_of_speech(part_of_speech: str | None, expected: tuple[str, ...]) -> int:
    if not expected or part_of_speech in expected:
        return 0
    return 1 if part_of_speech is None else 2


def _is_fitting_function_word(group: SenseGroup, context: TermContext) -> bool:
    """A function word yields only as a verb after a determiner: `a can`, `l'est`, `un été`."""
    is_noun_expected = PartOfSpeech.NOUN in context.expected_parts_of_speech
    is_excluded = is_noun_expected and group.part_of_speech == PartOfSpeech.VERB
    return group.record.source == EntrySource.FUNCTION_WORDS and not is_excluded


def _get_weight(group: SenseGroup, language: Language) -> float:
    if language not in _LANGUAGES_WITH_SENSE_COUNTS:
        return 0
    if group.record.source == EntrySource.WIKTEXTRACT:
        return -1 if language == Language.ENGLISH else float("inf")
    count = 1 + sum(sense.weight for sense in group.senses)
    if group.is_inflection:
        return count * INFLECTION_WEIGHT_RATIO
    return count * BASE_VERB_WEIGHT_RATIO if group.part_of_speech == PartOfSpeech.VERB else count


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
        for norm in context.other_norms - get_function_word_norms(language)
        if len(norm) >= MIN_CONTENT_WORD_LENGTH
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
        if synonym.lower() not in (term.lower(), record.spelling.lower())
    )
    return list(synonyms)[:MAX_SYNONYM_COUNT]
