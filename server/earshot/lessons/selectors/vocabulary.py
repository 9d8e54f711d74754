from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from typing import Any

from earshot.clips.models import Recording
from earshot.lessons.exercises import KeyWord
from earshot.lexicon.selectors import describe_terms
from earshot.text import Accent, Language


@dataclass(frozen=True, slots=True)
class VocabularyItem:
    word: str
    ipa: str | None
    meaning: str | None
    sentence: str
    start_ms: int
    end_ms: int


def describe_key_words(
    stored_key_words: Iterable[Mapping[str, Any]], recording: Recording
) -> list[VocabularyItem]:
    """Add IPA and meanings at read time, so that they always agree with `/pronunciation`."""
    return [_describe_key_word(KeyWord(**fields), recording) for fields in stored_key_words]


def _describe_key_word(key_word: KeyWord, recording: Recording) -> VocabularyItem:
    description = describe_terms(
        [key_word.word],
        Language(recording.language),
        Accent(recording.accent),
        context=key_word.sentence,
    )[key_word.word]
    definition = description.definitions[0].text if description.definitions else None
    return VocabularyItem(
        word=key_word.word,
        ipa=description.ipa,
        meaning=key_word.meaning or definition,
        sentence=key_word.sentence,
        start_ms=key_word.start_ms,
        end_ms=key_word.end_ms,
    )
