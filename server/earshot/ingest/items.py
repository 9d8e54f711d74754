"""An item is the validated description of one thing to import: a manifest entry, or its equal."""

import os
from collections.abc import Callable
from pathlib import Path
from typing import Annotated, Any, Self, TypeVar

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    StringConstraints,
    ValidationError,
    ValidationInfo,
    model_validator,
)

from earshot.clips.models import MAX_RECORDING_ID_LENGTH
from earshot.ingest.errors import IngestError, describe_validation_error
from earshot.ingest.limits import MAX_MEDIA_BYTES, MAX_TRANSCRIPT_BYTES, check_file
from earshot.text import Accent, Language

MAX_TEXT_LENGTH = 1000


def _build_path_validator(max_bytes: int) -> AfterValidator:
    def resolve_path(path: Path, info: ValidationInfo) -> Path:
        locate_file = info.context or Path
        # Symbolic links stay unresolved, since a link's own name and suffix are meaningful.
        absolute_path = Path(os.path.abspath(locate_file(path)))  # noqa: PTH100
        check_file(absolute_path, max_bytes)
        return absolute_path

    return AfterValidator(resolve_path)


def _clean_text(text: str) -> str:
    # PostgreSQL cannot store NUL.
    return " ".join(text.replace("\0", "").split())


def _check_not_blank(text: str) -> str:
    if not text:
        raise ValueError("must not be blank")
    return text


def _check_url(url: str) -> str:
    if url and not url.lower().startswith(("https://", "http://")):
        raise ValueError("expected an http or https URL")
    return url


def parse_language_tag(tag: object) -> object:
    """Reduce a tag such as `en-GB` or `EN` to its language."""
    return tag.strip().lower().replace("_", "-").split("-")[0] if isinstance(tag, str) else tag


def _parse_accent(name: object) -> object:
    if not isinstance(name, str):
        return name
    aliases = {accent.lower(): accent for accent in Accent} | {"gb": Accent.UK}
    return aliases.get(name.strip().lower(), name)


MediaPath = Annotated[Path, _build_path_validator(MAX_MEDIA_BYTES)]
TranscriptPath = Annotated[Path, _build_path_validator(MAX_TRANSCRIPT_BYTES)]
Text = Annotated[str, StringConstraints(max_length=MAX_TEXT_LENGTH), AfterValidator(_clean_text)]
RequiredText = Annotated[Text, AfterValidator(_check_not_blank)]
SourceUrl = Annotated[Text, AfterValidator(_check_url)]
LanguageTag = Annotated[Language, BeforeValidator(parse_language_tag)]
AccentName = Annotated[Accent, BeforeValidator(_parse_accent)]


class Item(BaseModel):
    """Every `Path` in an item, at any depth, is hashed for change detection and sent to workers."""

    model_config = ConfigDict(frozen=True, coerce_numbers_to_str=True)

    id: Annotated[RequiredText, StringConstraints(max_length=MAX_RECORDING_ID_LENGTH)]


class RecordingItem(Item):
    """One recording with its transcript, which is a file or the inline `text`."""

    media: MediaPath
    transcript: TranscriptPath | None = None
    text: str | None = None
    lang: LanguageTag
    accent: AccentName = Accent.NONE
    title: Text = ""
    speaker: Text = ""
    license: RequiredText
    attribution: Text = ""
    source_url: SourceUrl = ""
    synthetic: bool = False

    @model_validator(mode="after")
    def check_consistency(self) -> Self:
        if self.transcript is None and self.text is None:
            raise ValueError("transcript: Field required")
        if self.lang != Language.ENGLISH and self.accent != Accent.NONE:
            raise ValueError(f"accent {self.accent} applies to English, but lang is {self.lang}")
        return self


ItemT = TypeVar("ItemT", bound=Item)


def parse_item(
    item_type: type[ItemT], fields: dict[str, Any], locate_file: Callable[[Path], Path] = Path
) -> ItemT:
    """Validate `fields`. `locate_file` maps each path, as written there, to the file."""
    try:
        return item_type.model_validate(fields, context=locate_file)
    except ValidationError as error:
        raise IngestError(describe_validation_error(error)) from error


def map_paths(item: Item, convert: Callable[[Path], object]) -> dict[str, Any]:
    """Return the item's fields with `convert` applied to each path, in declaration order."""

    def visit(value: Any) -> Any:
        if isinstance(value, Path):
            return convert(value)
        if isinstance(value, dict):
            return {key: visit(element) for key, element in value.items()}
        if isinstance(value, list | tuple):
            return [visit(element) for element in value]
        return value

    return {name: visit(value) for name, value in item.model_dump().items()}


def list_paths(item: Item) -> list[Path]:
    paths: list[Path] = []
    map_paths(item, paths.append)
    return paths
