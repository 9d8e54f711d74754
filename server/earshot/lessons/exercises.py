"""The quiz and vocabulary that follow a story or a chapter. Models store them with `asdict`."""

from dataclasses import dataclass
from enum import StrEnum


class QuestionKind(StrEnum):
    """The app shows an authored prompt as it is, and translates the instruction of the others."""

    AUTHORED = "authored"
    MISSING_WORD = "missingWord"
    HEARD_PHRASE = "heardPhrase"


@dataclass(frozen=True, slots=True)
class Question:
    """`start_ms` and `end_ms` enclose the sentence with the answer, if that is known."""

    prompt: str
    options: list[str]
    correct_index: int
    start_ms: int | None
    end_ms: int | None
    question_kind: QuestionKind = QuestionKind.AUTHORED
    excerpt: str | None = None


@dataclass(frozen=True, slots=True)
class KeyWord:
    """One occurrence of a word, with the word's own times. `meaning` is an authored gloss."""

    word: str
    sentence: str
    start_ms: int
    end_ms: int
    meaning: str | None = None
