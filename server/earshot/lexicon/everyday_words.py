"""The word forms that a phone treats as unlikely to trip a speaker."""

import tomllib
from pathlib import Path

from django.core.cache import cache
from django.db.models import Q
from django.db.models.functions import Length

from earshot.lexicon.models import Entry
from earshot.lexicon.similar_words import get_common_words
from earshot.lexicon.word_lists import get_function_words
from earshot.phonetics.symbols import get_variety
from earshot.text import Language

# English has the fewest forms for each word.
RANKED_FORM_COUNTS = {
    Language.ENGLISH: 10_000,
    Language.SPANISH: 20_000,
    Language.FRENCH: 20_000,
    Language.GERMAN: 20_000,
}
# Every form of these commonest words is included, because the frequency lists lack many.
INFLECTED_WORD_COUNT = 4000
# `get_common_words` omits words of up to this length, such as `go`.
MAX_SHORT_WORD_LENGTH = 2
MAX_SHORT_WORD_RANK = 3000
# The German list lacks most nouns. A noun with this many senses is usually a frequent one.
MIN_GERMAN_NOUN_SENSE_COUNT = 3
CACHE_TIMEOUT_SECONDS = 3600
# Not in `data/`, where a change reloads the lexicon.
SUPPLEMENT_PATH = Path(__file__).with_suffix(".toml")


def list_everyday_words(language: Language) -> list[str]:
    """Return the ranked forms by frequency, then the others; none until the lexicon is loaded."""
    ranked_words = get_common_words(get_variety(language)).words[: RANKED_FORM_COUNTS[language]]
    if not ranked_words:
        return []
    unranked_words = [*get_function_words(language), *_read_supplement(language)]
    # The query scans the language's entries.
    other_forms = cache.get_or_set(
        f"everyday-forms:{language}",
        lambda: _fetch_other_forms(
            language, [*ranked_words[:INFLECTED_WORD_COUNT], *unranked_words]
        ),
        CACHE_TIMEOUT_SECONDS,
    )
    return list(dict.fromkeys([*ranked_words, *unranked_words, *(other_forms or [])]))


def _read_supplement(language: Language) -> list[str]:
    supplements: dict[str, str] = tomllib.loads(SUPPLEMENT_PATH.read_text(encoding="utf-8"))
    return supplements[language].split()


def _fetch_other_forms(language: Language, lemmas: list[str]) -> list[str]:
    is_short_word = Q(length__lte=MAX_SHORT_WORD_LENGTH, frequency_rank__lte=MAX_SHORT_WORD_RANK)
    condition = is_short_word | Q(lemmas__0__in=lemmas)
    if language == Language.GERMAN:
        has_many_senses = Q(**{f"senses__{MIN_GERMAN_NOUN_SENSE_COUNT - 1}__isnull": False})
        condition |= has_many_senses & Q(spelling__regex="^[A-ZÄÖÜ]")
    entries = Entry.objects.annotate(length=Length("spelling")).filter(condition, language=language)
    return sorted(entries.values_list("spelling", flat=True))
