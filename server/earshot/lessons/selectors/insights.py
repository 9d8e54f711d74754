"""Level insights. They are computed at read time, because the lexicon may load after a story."""

import math
from collections.abc import Mapping
from dataclasses import dataclass
from hashlib import sha256

from django.core.cache import cache

from earshot.lessons.levels import Level
from earshot.lessons.models import Story
from earshot.lexicon.selectors import TermDescription, describe_terms
from earshot.lexicon.word_lists import get_function_words
from earshot.text import Language, normalize_spelling

MAX_EVERYDAY_RANK = 2_000
EVERYDAY_LEVELS = (Level.A1, Level.A2)
# Such as the `t` of `a-t-il`.
MAX_PARTICLE_LENGTH = 2
HARDEST_WORD_COUNT = 6
CACHE_TIMEOUT_SECONDS = 3600


@dataclass(frozen=True, slots=True)
class LevelInsights:
    word_count: int
    words_per_sentence: float
    everyday_word_share: float | None
    hardest_words: list[str]


def compute_level_insights(story: Story) -> LevelInsights:
    word_counts: Mapping[str, int] = story.word_counts
    ranks = _get_cached_ranks(list(word_counts), Language(story.recording.language))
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


def _get_cached_ranks(words: list[str], language: Language) -> dict[str, float]:
    """Ranking takes most of a story's response time. A result without the lexicon is not reused."""
    key = f"word-ranks:{language}:{sha256(' '.join(words).encode()).hexdigest()}"
    ranks: dict[str, float] | None = cache.get(key)
    if not ranks:
        ranks = _rank_words(words, language)
        cache.set(key, ranks, CACHE_TIMEOUT_SECONDS)
    return ranks


def _rank_words(words: list[str], language: Language) -> dict[str, float]:
    """Return the frequency rank of each word that can be judged; nothing without a lexicon."""
    spelled_words = [word for word in words if not any(map(str.isdigit, word))]
    descriptions = describe_terms(spelled_words, language)
    if not any(description.frequency_rank for description in descriptions.values()):
        return {}
    other_lemmas = {item.lemma for item in descriptions.values()} - descriptions.keys()
    lemmas = descriptions | describe_terms(other_lemmas, language)
    ranks = {
        word: min(_get_rank(description, language), _get_rank(lemmas[description.lemma], language))
        for word, description in descriptions.items()
    }
    # A rare capitalized word is a name, or a German noun, whose rank is only an estimate.
    return {
        word: rank
        for word, rank in ranks.items()
        if rank <= MAX_EVERYDAY_RANK or not word[0].isupper()
    }


def _get_rank(description: TermDescription, language: Language) -> float:
    """Words that every beginner learns count as the most frequent, whatever their frequency."""
    is_basic = (
        len(description.term) <= MAX_PARTICLE_LENGTH
        or description.cefr_level in EVERYDAY_LEVELS
        or normalize_spelling(description.term) in get_function_words(language)
    )
    return 1 if is_basic else description.frequency_rank or math.inf
