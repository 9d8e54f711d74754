"""Reads and validates the TOML files in `scripts/`."""

import tomllib
from pathlib import Path
from typing import Annotated, Literal, TypeVar

from pydantic import AfterValidator, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from sample_generator.characters import CHARACTERS

SAMPLES_DIRECTORY = Path(__file__).resolve().parents[1]
SCRIPTS_DIRECTORY = SAMPLES_DIRECTORY / "scripts"

Level = Literal["A1", "A2", "B1", "B2"]
Scene = Literal["cafe", "kitchen", "lounge", "station", "study", "terrace"]


def _validate_character_name(name: str) -> str:
    if name not in CHARACTERS:
        raise ValueError(f"character must be one of {', '.join(CHARACTERS)}, not {name!r}")
    return name


CharacterName = Annotated[str, AfterValidator(_validate_character_name)]


class ScriptModel(BaseModel):
    """Reads snake_case keys, and dumps the manifests' camelCase keys with `by_alias`."""

    model_config = ConfigDict(extra="forbid", alias_generator=to_camel, validate_by_name=True)


class ClipScript(ScriptModel):
    id: str
    title: str
    character: CharacterName
    scene: Scene
    text: str


class ClipFile(ScriptModel):
    terms: list[str]
    clips: list[ClipScript]


class GuideClipScript(ScriptModel):
    """`guide` is the id of the guide whose terms in `text` are voiced from their IPA."""

    guide: str
    title: str
    scene: Scene
    text: str


class GuideClipFile(ScriptModel):
    clips: list[GuideClipScript]


class Question(ScriptModel):
    prompt: str
    options: list[str] = Field(min_length=4, max_length=4)
    correct_index: int = Field(ge=0, le=3)
    evidence: str


class VocabularyEntry(ScriptModel):
    word: str
    meaning: str


class StoryScript(ClipScript):
    level: Level
    vocab: list[VocabularyEntry] = Field(min_length=6, max_length=8)
    quiz: list[Question] = Field(min_length=5, max_length=5)


class ChapterScript(ScriptModel):
    title: str
    text: str


class AudiobookScript(ScriptModel):
    id: str
    title: str
    author: str
    character: CharacterName
    chapters: list[ChapterScript]


ScriptT = TypeVar("ScriptT", bound=ScriptModel)


def load_scripts(directory_name: str, model: type[ScriptT]) -> list[ScriptT]:
    """Parse each file of `scripts/<directory_name>/` as `model`, in file name order."""
    return [
        model.model_validate(tomllib.loads(path.read_text(encoding="utf-8")))
        for path in sorted((SCRIPTS_DIRECTORY / directory_name).glob("*.toml"))
    ]
