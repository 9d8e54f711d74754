import math
from collections import defaultdict
from collections.abc import Sequence

from earshot.lessons.exercises import KeyWord
from earshot.lessons.generation.content_words import ContentWord, Occurrence
from earshot.lexicon.selectors import describe_terms
from earshot.text import Language

KEY_WORD_COUNT = 8
# A learner who reads books already knows the words above this rank, however often they recur.
EVERYDAY_WORD_RANK = 1500
# Rarer words score no higher, so that archaic ones do not displace useful ones.
RARE_WORD_RANK = 15_000
IDEAL_SENTENCE_WORD_COUNT = 12


def select_key_words(words: Sequence[ContentWord], language: Language) -> list[KeyWord]:
    """Return the best words by rarity times recurrence, one per lemma, in spoken order."""
    forms_by_lemma = defaultdict(list)
    for word in words:
        forms_by_lemma[word.description.lemma].append(word)
    lemma_descriptions = describe_terms(forms_by_lemma, language)

    def compute_priority(lemma: str) -> tuple[bool, float, int]:
        forms = forms_by_lemma[lemma]
        descriptions = [lemma_descriptions[lemma], *(form.description for form in forms)]
        rank = min(description.frequency_rank or RARE_WORD_RANK for description in descriptions)
        rarity = math.log(min(rank, RARE_WORD_RANK) / EVERYDAY_WORD_RANK)
        recurrence = 1 + math.log(sum(len(form.occurrences) for form in forms))
        # A card without a meaning teaches little.
        return bool(forms[0].description.definitions), rarity * recurrence, len(lemma)

    lemmas = sorted(forms_by_lemma, key=compute_priority, reverse=True)[:KEY_WORD_COUNT]
    key_words = [_build_key_word(forms_by_lemma[lemma]) for lemma in lemmas]
    return sorted(key_words, key=lambda key_word: key_word.start_ms)


def _build_key_word(forms: Sequence[ContentWord]) -> KeyWord:
    occurrences = [occurrence for form in forms for occurrence in form.occurrences]
    occurrence = min(occurrences, key=compute_example_cost)
    token = occurrence.token
    return KeyWord(token.text, occurrence.segment.text, token.start_ms, token.end_ms)


def compute_example_cost(occurrence: Occurrence) -> tuple[bool, int]:
    """Lowest for a verified word in a sentence of medium length."""
    length_difference = abs(len(occurrence.segment.tokens) - IDEAL_SENTENCE_WORD_COUNT)
    return not occurrence.token.is_verified, length_difference
