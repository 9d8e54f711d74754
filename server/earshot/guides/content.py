"""Reads and validates guide files. No Django, so the sample generator reads them too."""

import hashlib
import re
import tomllib
import unicodedata
from dataclasses import dataclass
from pathlib import Path
from typing import Annotated, Any, Self

from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    Field,
    StringConstraints,
    ValidationError,
    model_validator,
)

from earshot.phonetics.ipa import parse_ipa
from earshot.phonetics.symbols import get_variety
from earshot.text import Accent, Language, normalize_phrase, normalize_spelling, tokenize_text

DEFAULT_CONTENT_DIRECTORY = Path(__file__).resolve().parents[3] / "content" / "guides"
MAX_FILE_BYTES = 1_000_000
MAX_ENTRY_COUNT = 200
# The longest phrase that the clip index answers in one lookup.
MAX_TERM_WORD_COUNT = 3
GUIDE_ID_PATTERN = re.compile(r"[a-z0-9][a-z0-9_-]*")


class GuideContentError(Exception):
    """Guide files are invalid. The message has one line for each problem."""


def _normalize_text(text: str) -> str:
    if "\0" in text:
        raise ValueError("must not contain a null character")
    return unicodedata.normalize("NFC", text)


Text = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=1000),
    AfterValidator(_normalize_text),
]
ShortText = Annotated[Text, Field(max_length=100)]
Ipa = Annotated[ShortText, AfterValidator(lambda ipa: ipa.strip("/[]"))]


class ContentModel(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)


class Transcription(ContentModel):
    ipa: Ipa
    respelling: ShortText


class EntryContent(Transcription):
    term: ShortText
    uk: Transcription | None = None
    tips: Text
    mistakes: list[Text] = Field(min_length=1)
    is_homograph: bool = False

    @model_validator(mode="after")
    def validate_word_count(self) -> Self:
        word_count = len(tokenize_text(self.term))
        if not 1 <= word_count <= MAX_TERM_WORD_COUNT:
            raise ValueError(f"term must have 1 to {MAX_TERM_WORD_COUNT} words, not {word_count}")
        return self


class GuideContent(ContentModel):
    lang: Language
    topic: ShortText
    topic_key: Annotated[str, StringConstraints(pattern=r"^[A-Za-z]*$")] = ""
    position: int = Field(default=1000, ge=0, le=1000)
    entries: list[EntryContent] = Field(min_length=1, max_length=MAX_ENTRY_COUNT)


@dataclass(frozen=True)
class Pronunciation:
    """`Accent.NONE` stands for every accent of `language`."""

    term: str
    language: Language
    accent: Accent
    ipa: str
    respelling: str

    @property
    def audio_path(self) -> Path:
        """Relative to the content directory. It changes with `ipa`, so audio is never stale."""
        variety = get_variety(self.language, self.accent)
        slug = re.sub(r"\W", "", "_".join(normalize_phrase(self.term)), flags=re.ASCII)
        digest = hashlib.sha256(self.ipa.encode()).hexdigest()[:6]
        return Path("audio", variety, f"{slug}-{digest}.m4a")


def list_pronunciations(entry: EntryContent, language: Language) -> list[Pronunciation]:
    transcriptions = {Accent.US: entry, Accent.UK: entry.uk} if entry.uk else {Accent.NONE: entry}
    return [
        Pronunciation(entry.term, language, accent, transcription.ipa, transcription.respelling)
        for accent, transcription in transcriptions.items()
    ]


def read_guides(directory: Path) -> dict[str, GuideContent]:
    """Return the guides of the TOML files in `directory` by id, which is the file's stem.

    Raises:
        GuideContentError: If there is no such file, or any of them is invalid.
    """
    paths = sorted(directory.glob("[!.]*.toml"))
    if not paths:
        raise GuideContentError(f"{directory}: expected a directory with .toml guide files")
    guides: dict[str, GuideContent] = {}
    problems: list[str] = []
    for path in paths:
        try:
            guides[path.stem] = _read_guide(path)
        except (GuideContentError, OSError, ValueError) as error:
            problems += [f"{path.name}: {line}" for line in str(error).splitlines()]
    problems += _find_entry_problems(guides)
    if problems:
        raise GuideContentError("\n".join(problems))
    return guides


def _read_guide(path: Path) -> GuideContent:
    if not GUIDE_ID_PATTERN.fullmatch(path.stem):
        raise GuideContentError("the file name must have only a-z, 0-9, - and _")
    if path.stat().st_size > MAX_FILE_BYTES:
        raise GuideContentError(f"the file exceeds {MAX_FILE_BYTES} bytes")
    try:
        document = tomllib.loads(path.read_text(encoding="utf-8-sig"))
        return GuideContent.model_validate(document)
    except UnicodeDecodeError as error:
        raise GuideContentError(f"the file is not UTF-8 (byte {error.start})") from error
    except ValidationError as error:
        raise GuideContentError(
            "\n".join(
                f"{_format_location(detail['loc'], document)}: {detail['msg']}"
                for detail in error.errors()
            )
        ) from error


def _format_entry(index: int, term: object) -> str:
    return f"entry {index + 1} ({term})"


def _format_location(location: tuple[int | str, ...], document: dict[str, Any]) -> str:
    match location:
        case ("entries", int(index), *keys):
            entry = document["entries"][index]
            term = entry.get("term", "no term") if isinstance(entry, dict) else entry
            return " ".join([_format_entry(index, term), *map(str, keys)])
        case _:
            return " ".join(map(str, location))


def _find_entry_problems(guides: dict[str, GuideContent]) -> list[str]:
    """Check what a single entry cannot: its IPA against the language, and that it is unique."""
    problems = []
    first_locations: dict[tuple[Language, str], str] = {}
    for guide_id, guide in guides.items():
        for index, entry in enumerate(guide.entries):
            location = f"{guide_id}.toml: {_format_entry(index, entry.term)}"
            key = (guide.lang, normalize_spelling(entry.term))
            if first_locations.setdefault(key, location) != location:
                problems.append(f"{location}: the term repeats {first_locations[key]}")
            try:
                _validate_ipa(entry, guide.lang)
            except ValueError as error:
                problems.append(f"{location}: {error}")
    return problems


def _validate_ipa(entry: EntryContent, language: Language) -> None:
    if entry.uk and language != Language.ENGLISH:
        raise ValueError(f"uk applies to English only, and lang is {language}")
    for pronunciation in list_pronunciations(entry, language):
        for word_ipa in pronunciation.ipa.split() or [""]:
            phonemes = parse_ipa(word_ipa, language, pronunciation.accent)
            if not any(phoneme.is_syllabic for phoneme in phonemes):
                raise ValueError(f"IPA {word_ipa!r} has no vowel")
