"""Wrong options that sound like the answer, but not the same."""

from collections.abc import Sequence

from rapidfuzz import process
from rapidfuzz.distance import Levenshtein

from earshot.lessons.generation.content_words import (
    ContentWord,
    get_part_of_speech,
    is_content_word,
)
from earshot.lexicon.selectors import TermDescription, describe_terms
from earshot.lexicon.similar_words import get_common_words
from earshot.phonetics.similarity import build_sound_key
from earshot.phonetics.symbols import get_variety
from earshot.text import Accent, Language

DISTRACTOR_COUNT = 3
MAX_PHONEME_DISTANCE = 2
MAX_CANDIDATE_COUNT = 40
INFLECTION_SUFFIXES = ("ing", "ed", "ly", "s")


def select_distractors(
    answer: ContentWord, chapter_words: Sequence[ContentWord], language: Language, accent: Accent
) -> list[str]:
    """Return up to DISTRACTOR_COUNT words, preferring those that fit the answer's grammar."""
    if not answer.description.variants:
        return []
    texts = [
        text
        for text in _list_candidates(answer, chapter_words, language, accent)
        if is_content_word(text, language) and text.islower() == answer.text.islower()
    ]
    candidates = sorted(
        describe_terms(texts, language, accent).values(),
        key=lambda candidate: _count_grammar_mismatches(candidate, answer.description),
    )
    options = [answer.description]
    for candidate in candidates:
        if all(_is_distinguishable(candidate, option) for option in options):
            options.append(candidate)
    return [option.term for option in options[1 : DISTRACTOR_COUNT + 1]]


def _list_candidates(
    answer: ContentWord, chapter_words: Sequence[ContentWord], language: Language, accent: Accent
) -> list[str]:
    """Return the lexicon's sound-alikes, nearest first, then similarly spelled chapter words."""
    sound_alikes = get_common_words(get_variety(language, accent)).find_sound_alikes(
        answer.text,
        answer.description.variants[0].phonemes,
        max_distance=MAX_PHONEME_DISTANCE,
        limit=MAX_CANDIDATE_COUNT,
    )
    similar_spellings = process.extract(
        answer.text,
        [word.text for word in chapter_words],
        scorer=Levenshtein.normalized_similarity,
        limit=2 * DISTRACTOR_COUNT,
    )
    return [*sound_alikes, *(text for text, _, _ in similar_spellings)]


def _count_grammar_mismatches(candidate: TermDescription, answer: TermDescription) -> int:
    return (get_part_of_speech(candidate) != get_part_of_speech(answer)) + any(
        candidate.term.endswith(suffix) != answer.term.endswith(suffix)
        for suffix in INFLECTION_SUFFIXES
    )


def _is_distinguishable(first: TermDescription, second: TermDescription) -> bool:
    """A homophone or another form of the same word would make two options right by ear."""
    first_sounds, second_sounds = (
        {build_sound_key(variant.phonemes) for variant in description.variants}
        for description in (first, second)
    )
    return first.lemma != second.lemma and first_sounds.isdisjoint(second_sounds)
