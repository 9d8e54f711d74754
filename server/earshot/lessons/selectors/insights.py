"""Level insights. They are computed at read time, because the lexicon may load after a story."""

import math
from collections.abc import Mapping
from dataclasses import dataclass

from earshot.lessons.models import Story
from earshot.lexicon.records import PartOfSpeech
from earshot.lexicon.selectors import TermDescription, describe_terms
from earshot.lexicon.word_lists import get_function_words
from earshot.text import Language, normalize_spelling

MAX_EVERYDAY_RANK = 2_000
HARDEST_WORD_COUNT = 6


@dataclass(frozen=True, slots=True)
class LevelInsights:
    word_count: int
    words_per_sentence: float
    everyday_word_share: float | None
    hardest_words: list[str]


def compute_level_insights(story: Story) -> LevelInsights:
    word_counts: Mapping[str, int] = story.word_counts
    ranks = _rank_words(list(word_counts), Language(story.recording.language))
    hard_words = [word for word, rank in ranks.items() if rank > MAX_EVERYDAY_RANK]
    ranked_count = sum(word_counts[word] for word in ranks)
    hard_count = sum(word_counts[word] for word in hard_words)
    hard_words.sort(key=lambda word: (-ranks[word], -len(word), word))
    return LevelInsights(
        word_count=sum(word_counts.values()),
        words_per_sentence=story.words_per_sentence,
        everyday_word_share=round(1 - hard_count / ranked_count, 3) if ranks else None,
        hardest_words=hard_words[:HARDEST_WORD_COUNT],
    )


def _rank_words(words: list[str], language: Language) -> dict[str, float]:
    """Return each word's frequency rank, without names and numbers; empty without a lexicon."""
    descriptions = describe_terms(filter(_is_spelled_out, words), language)
    if not any(description.frequency_rank for description in descriptions.values()):
        return {}
    lemmas = describe_terms({description.lemma for description in descriptions.values()}, language)
    ranks = {}
    for word, description in descriptions.items():
        rank = min(_get_rank(description, language), _get_rank(lemmas[description.lemma], language))
        if rank <= MAX_EVERYDAY_RANK or not _is_name(description, language):
            ranks[word] = rank
    return ranks


def _get_rank(description: TermDescription, language: Language) -> float:
    if normalize_spelling(description.term) in get_function_words(language):
        return 1
    return description.frequency_rank or math.inf


def _is_spelled_out(word: str) -> bool:
    return not any(character.isdigit() for character in word)


def _is_name(description: TermDescription, language: Language) -> bool:
    if not description.term[0].isupper():
        return False
    # German capitalizes every noun.
    return language != Language.GERMAN or not any(
        definition.part_of_speech == PartOfSpeech.NOUN for definition in description.definitions
    )
