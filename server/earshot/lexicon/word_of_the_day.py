"""Choose one word with clips for each date, the same for every user."""

from dataclasses import dataclass
from datetime import date

from django.core.cache import cache
from django.db.models import TextField, Value
from django.db.models.functions import MD5, Concat, Least

from earshot.clips.models import Word
from earshot.clips.results import Hit
from earshot.clips.selectors import count_clips, find_best_hits, find_exact_hits
from earshot.lexicon.records import Definition, PartOfSpeech, PronunciationSource
from earshot.lexicon.selectors import TermDescription, describe_terms
from earshot.lexicon.word_lists import is_offensive
from earshot.text import Accent, Language

MAX_CANDIDATE_COUNT = 60
# With fewer words for a day, the catalog is too small to partition.
MIN_CANDIDATE_COUNT = 10
# One day for each value of a digest's first hexadecimal digit.
CYCLE_DAY_COUNT = 16
# A word with this many clips, or real speakers, is preferred to one with fewer.
PREFERRED_CLIP_COUNT = 2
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
    """Return the best word of a sample that depends on `day`, or None without clips."""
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


def _hash_spelling(seed: object) -> MD5:
    """Unlike a random order, a hash is stable while an import adds other words."""
    return MD5(Concat(Value(str(seed)), "spelling", output_field=TextField()))


def _sample_words(language: Language, day: date) -> list[Word]:
    """Each word belongs to one day of a cycle, so the best words do not recur every day."""
    cycle_index, day_index = divmod(day.toordinal(), CYCLE_DAY_COUNT)
    words = (
        Word.objects.filter(language=language, verified_clip_count__gt=0)
        .alias(digest=_hash_spelling(cycle_index))
        .order_by(Least("verified_clip_count", PREFERRED_CLIP_COUNT).desc(), _hash_spelling(day))
    )
    sample = words.filter(digest__startswith=f"{day_index:x}")[:MAX_CANDIDATE_COUNT]
    return list(sample if len(sample) >= MIN_CANDIDATE_COUNT else words[:MAX_CANDIDATE_COUNT])


def _choose_hit(language: Language, day: date) -> Hit | None:
    words = _sample_words(language, day)
    descriptions = describe_terms(
        (word.text for word in words if not is_offensive(word.spelling, language)), language
    )
    terms = [term for term, description in descriptions.items() if description.variants]
    best_hits = max(
        filter(None, find_exact_hits(terms, language, None, PREFERRED_CLIP_COUNT).values()),
        key=lambda hits: _compute_priority(descriptions[hits[0].term], hits),
        default=None,
    )
    return best_hits[0] if best_hits else None


def _compute_priority(description: TermDescription, hits: list[Hit]) -> tuple[int, ...]:
    """Return the criteria that a word meets, the most important first."""
    definitions, variant = description.definitions, description.variants[0]
    is_guide_term = variant.source == PronunciationSource.GUIDE
    is_defined = bool(definitions) and definitions[0].part_of_speech != PartOfSpeech.NAME
    real_speakers = {
        hit.clip.source.speaker or hit.clip.source.id for hit in hits if not hit.clip.is_synthetic
    }
    return (
        is_guide_term or (is_defined and description.syllable_count >= MIN_SYLLABLE_COUNT),
        bool(real_speakers),
        is_guide_term,
        description.lemma == description.term,
        (description.frequency_rank or 0) >= MIN_FREQUENCY_RANK,
        len(real_speakers),
        len(hits),
        not variant.is_estimated,
    )
