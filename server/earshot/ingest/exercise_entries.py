"""An authored quiz and vocabulary in a manifest, and their times in the aligned transcript."""

from collections.abc import Sequence
from typing import Annotated, Any, Self

from pydantic import (
    AliasChoices,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    ValidationError,
    model_validator,
)

from earshot.ingest.errors import IngestError, describe_validation_error
from earshot.ingest.items import RequiredText, Text
from earshot.lessons.exercises import KeyWord, Question
from earshot.text import Segment, Token, normalize_phrase

MAX_OPTION_COUNT = 6
MAX_ENTRY_COUNT = 100


class QuestionEntry(BaseModel):
    """`evidence` quotes the words of the transcript that hold the answer."""

    model_config = ConfigDict(frozen=True, coerce_numbers_to_str=True)

    prompt: RequiredText
    options: list[RequiredText] = Field(min_length=2, max_length=MAX_OPTION_COUNT)
    # A job row stores the field's own name, so both spellings must validate.
    correct_index: int = Field(validation_alias=AliasChoices("correctIndex", "correct_index"))
    evidence: Text = ""

    @model_validator(mode="after")
    def check_options(self) -> Self:
        if not 0 <= self.correct_index < len(self.options):
            raise ValueError(
                f"correctIndex is {self.correct_index}; expected 0 to {len(self.options) - 1}"
            )
        if len(set(self.options)) < len(self.options):
            raise ValueError("options has a duplicate")
        return self


class VocabularyEntry(BaseModel):
    """Written as `{"word", "meaning"}`, or as the word alone."""

    model_config = ConfigDict(frozen=True)

    word: RequiredText
    meaning: Text = ""

    @model_validator(mode="before")
    @classmethod
    def parse_bare_word(cls, value: Any) -> Any:
        return {"word": value} if isinstance(value, str) else value


def _name_question(number: int, prompt: object) -> str:
    return f"question {number} ({prompt!r:.80})" if prompt else f"question {number}"


def _parse_questions(entries: Any) -> Any:
    """Validate each entry separately, so that an error names its question as an author would."""
    if not isinstance(entries, list):
        return entries
    questions = []
    for number, entry in enumerate(entries, start=1):
        try:
            questions.append(QuestionEntry.model_validate(entry))
        except ValidationError as error:
            name = _name_question(number, entry.get("prompt") if isinstance(entry, dict) else None)
            raise ValueError(f"{name}: {describe_validation_error(error)}") from error
    return questions


QuizEntries = Annotated[
    list[QuestionEntry], Field(max_length=MAX_ENTRY_COUNT), BeforeValidator(_parse_questions)
]
VocabularyEntries = Annotated[list[VocabularyEntry], Field(max_length=MAX_ENTRY_COUNT)]


def locate_questions(
    entries: Sequence[QuestionEntry], segments: Sequence[Segment]
) -> list[Question]:
    """Raise IngestError if an entry's evidence is not spoken."""
    questions = []
    for number, entry in enumerate(entries, start=1):
        start_ms = end_ms = None
        if entry.evidence:
            field_name = f"quiz: {_name_question(number, entry.prompt)}: evidence"
            matches = _find_phrase(entry.evidence, segments, field_name)
            start_ms, end_ms = matches[0][0].start_ms, matches[-1][0].end_ms
        questions.append(
            Question(entry.prompt, entry.options, entry.correct_index, start_ms, end_ms)
        )
    return questions


def locate_key_words(
    entries: Sequence[VocabularyEntry], segments: Sequence[Segment]
) -> list[KeyWord]:
    """Raise IngestError if an entry's word is not spoken."""
    key_words = []
    for entry in entries:
        matches = _find_phrase(entry.word, segments, "vocab word")
        (segment, first_token), (_, last_token) = matches[0], matches[-1]
        meaning = entry.meaning or None
        key_words.append(
            KeyWord(entry.word, segment.text, first_token.start_ms, last_token.end_ms, meaning)
        )
    return key_words


def _find_phrase(
    phrase: str, segments: Sequence[Segment], field_name: str
) -> list[tuple[Segment, Token]]:
    """Return the tokens of the first occurrence of `phrase`, each with its segment."""
    expected_norms = list(normalize_phrase(phrase))
    tokens = [(segment, token) for segment in segments for token in segment.tokens]
    norms = [token.norm for _, token in tokens]
    for start in range(len(norms)):
        end = start + len(expected_norms)
        if expected_norms and norms[start:end] == expected_norms:
            return tokens[start:end]
    raise IngestError(f"{field_name} {phrase!r} is not in the transcript")
