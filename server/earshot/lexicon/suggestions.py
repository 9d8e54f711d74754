"""What to offer when a search finds nothing: nearby terms that do have clips."""

from dataclasses import dataclass

from django.db.models import Q
from django.db.models.functions import Length
from rapidfuzz import process
from rapidfuzz.distance import OSA

from earshot.clips.models import Word
from earshot.clips.selectors import count_clips
from earshot.lexicon.records import SuggestionKind
from earshot.lexicon.selectors import describe_terms
from earshot.lexicon.similar_words import get_common_words
from earshot.lexicon.word_lists import get_function_words, is_offensive
from earshot.phonetics.symbols import get_variety
from earshot.text import Accent, Language, normalize_word, tokenize_text

MAX_SUGGESTION_COUNT = 10
MAX_CORRECTION_COUNT = 4
# Most sound-alikes have no clip, so many are tried.
SOUND_ALIKE_CANDIDATE_COUNT = 300
# From this many letters or phonemes on, a word two edits away is still recognizable.
MIN_LENGTH_FOR_TWO_EDITS = 5
MAX_CORRECTED_WORD_COUNT = 2


@dataclass(frozen=True, slots=True)
class Suggestion:
    word: str
    clip_count: int
    suggestion_kind: SuggestionKind


def suggest_terms(term: str, language: Language, accent: Accent | None) -> list[Suggestion]:
    """Return corrections of `term`, its sound-alikes and its words, if they have clips."""
    words = [word.text for word in tokenize_text(term)]
    if not words:
        return []
    candidates = {
        SuggestionKind.SPELLING: _correct_phrase(words, language),
        SuggestionKind.SOUND_ALIKE: _find_sound_alikes(term, language, accent or Accent.NONE),
        SuggestionKind.PHRASE_WORD: [
            word for word in words if word.lower() not in get_function_words(language)
        ],
    }
    counts = count_clips(
        {item for items in candidates.values() for item in items}, language, accent
    )
    suggestions: dict[str, Suggestion] = {}
    for kind, items in candidates.items():
        for item in items:
            is_same_term = item.lower() == " ".join(words).lower()
            if counts[item] and not is_same_term and not is_offensive(item, language):
                suggestions.setdefault(normalize_word(item), Suggestion(item, counts[item], kind))
    return list(suggestions.values())[:MAX_SUGGESTION_COUNT]


def _get_max_distance(length: int) -> int:
    return 2 if length >= MIN_LENGTH_FOR_TWO_EDITS else 1


def _find_sound_alikes(term: str, language: Language, accent: Accent) -> list[str]:
    variants = describe_terms([term], language, accent)[term].variants
    if not variants:
        return []
    phonemes = variants[0].phonemes
    return get_common_words(get_variety(language, accent)).find_sound_alikes(
        term,
        phonemes,
        max_distance=_get_max_distance(len(phonemes)),
        limit=SOUND_ALIKE_CANDIDATE_COUNT,
    )


def _correct_phrase(words: list[str], language: Language) -> list[str]:
    if len(words) == 1:
        return _correct_word(words[0], language)
    unspoken_words = [word for word, count in count_clips(words, language).items() if not count]
    if not 0 < len(unspoken_words) <= MAX_CORRECTED_WORD_COUNT:
        return []
    corrections = {word: _correct_word(word, language) or [word] for word in unspoken_words}
    return [" ".join(corrections.get(word, [word])[0] for word in words)]


def _correct_word(word: str, language: Language) -> list[str]:
    """Return the spoken words nearest to `word`: by edit distance, then by clip count."""
    norm = normalize_word(word)
    max_distance = _get_max_distance(len(norm))
    # A typing error seldom changes both the prefix and the suffix.
    candidates = list(
        Word.objects.alias(length=Length("norm"))
        .filter(Q(norm__startswith=norm[0]) | Q(norm__endswith=norm[-2:]), language=language)
        .filter(length__gte=len(norm) - max_distance, length__lte=len(norm) + max_distance)
        .exclude(norm=norm)
        .order_by("-clip_count", "spelling")
        .values_list("norm", "spelling")
    )
    matches = process.extract(
        norm,
        [candidate_norm for candidate_norm, _ in candidates],
        scorer=OSA.distance,
        score_cutoff=max_distance,
        limit=MAX_CORRECTION_COUNT,
    )
    spellings = [candidates[index][1] for _, _, index in matches]
    words = Word.objects.filter(language=language, spelling__in=spellings)
    texts = {word.spelling: word.text for word in words}
    return [texts.get(spelling, spelling) for spelling in spellings]
