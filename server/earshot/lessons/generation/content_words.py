"""The words of a transcript that are worth learning or asking about."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

from earshot.lexicon.records import PartOfSpeech
from earshot.lexicon.selectors import TermDescription, describe_terms
from earshot.lexicon.word_lists import get_function_words, is_offensive
from earshot.text import Accent, Language, Segment, Token

MIN_WORD_LENGTH = 4


@dataclass(frozen=True, slots=True)
class Occurrence:
    segment: Segment
    token_index: int

    @property
    def token(self) -> Token:
        return self.segment.tokens[self.token_index]


@dataclass(frozen=True, slots=True)
class ContentWord:
    text: str
    description: TermDescription
    occurrences: list[Occurrence]


def collect_content_words(
    segments: Sequence[Segment], language: Language, accent: Accent
) -> list[ContentWord]:
    """Return each spelling once, without names, numbers, contractions and function words."""
    occurrences_by_text = defaultdict(list)
    for segment in segments:
        for token_index, token in enumerate(segment.tokens):
            occurrences_by_text[token.text].append(Occurrence(segment, token_index))
    texts = [text for text in occurrences_by_text if is_content_word(text, language)]
    descriptions = describe_terms(texts, language, accent)
    return [
        ContentWord(text, descriptions[text], occurrences_by_text[text])
        for text in texts
        if text.islower() or _is_german_noun(descriptions[text], language)
    ]


def is_content_word(text: str, language: Language) -> bool:
    return (
        len(text) >= MIN_WORD_LENGTH
        and text.isalpha()
        and text.lower() not in get_function_words(language)
        and not is_offensive(text, language)
    )


def get_part_of_speech(description: TermDescription) -> str | None:
    return description.definitions[0].part_of_speech if description.definitions else None


def _is_german_noun(description: TermDescription, language: Language) -> bool:
    return language == Language.GERMAN and get_part_of_speech(description) == PartOfSpeech.NOUN
