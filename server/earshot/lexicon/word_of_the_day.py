"""Choose one word with clips for each date, the same for every user."""

from dataclasses import dataclass
from datetime import date

from django.core.cache import cache
from django.db.models import Value
from django.db.models.functions import MD5, Concat

from earshot.clips.models import Word
from earshot.clips.results import Hit
from earshot.clips.selectors import count_clips, find_best_hits
from earshot.lexicon.records import Definition, PartOfSpeech
from earshot.lexicon.selectors import TermDescription, describe_terms
from earshot.lexicon.word_lists import is_offensive
from earshot.text import Accent, Language

CANDIDATE_COUNT = 60
MIN_SYLLABLE_COUNT = 2
# Learners already know the words that are more frequent than this.
MIN_FREQUENCY_RANK = 1500
# Short, so that the API's processes soon agree again after an import.
CACHE_TIMEOUT_SECONDS = 60


@dataclass(frozen=True, slots=True)
class FeaturedWord:
    word: str
    ipa: str
    definition: Definition | None
    clip_count: int
    best_hit: Hit


def choose_word_of_the_day(language: Language, day: date, accent: Accent) -> FeaturedWord | None:
    """Return the most interesting of a sample that depends on `day`, or None without clips."""
    # Every launch of the app asks, and choosing sorts the language's whole vocabulary.
    cache_key = f"word-of-the-day:{language}:{day}"
    cached_term = cache.get(cache_key)
    hit = find_best_hits([cached_term], language).get(cached_term) if cached_term else None
    if hit is None:
        hit = _choose_hit(language, day)
        if hit is None:
            return None
        cache.set(cache_key, hit.term, CACHE_TIMEOUT_SECONDS)
    term = hit.term
    description = describe_terms([term], language, accent)[term]
    return FeaturedWord(
        word=term,
        ipa=description.variants[0].ipa,
        definition=next(iter(description.definitions), None),
        clip_count=count_clips([term], language)[term],
        best_hit=hit,
    )


def _choose_hit(language: Language, day: date) -> Hit | None:
    # Ordering by a hash keeps the choice steady while an import adds other words.
    sample = Word.objects.filter(language=language, verified_clip_count__gt=0).order_by(
        MD5(Concat(Value(day.isoformat()), "spelling"))
    )[:CANDIDATE_COUNT]
    terms = [word.text for word in sample if not is_offensive(word.spelling, language)]
    descriptions = describe_terms(terms, language)
    hits = find_best_hits([term for term in terms if descriptions[term].variants], language)
    return max(
        (hits[term] for term in terms if term in hits),
        key=lambda hit: _rate_interest(descriptions[hit.term], hit),
        default=None,
    )


def _rate_interest(description: TermDescription, hit: Hit) -> tuple[bool, ...]:
    """Return the criteria that a word meets, the most important first."""
    definitions = description.definitions
    return (
        bool(definitions) and definitions[0].part_of_speech != PartOfSpeech.NAME,
        description.syllable_count >= MIN_SYLLABLE_COUNT,
        not hit.clip.is_synthetic,
        description.lemma == description.term,
        (description.frequency_rank or 0) >= MIN_FREQUENCY_RANK,
        not description.variants[0].is_estimated,
    )
