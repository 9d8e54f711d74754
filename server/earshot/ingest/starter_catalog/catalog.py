"""The starter catalog: manifests whose media and transcripts are URLs with checksums."""

import re
from pathlib import Path, PurePosixPath
from typing import Any
from urllib.parse import unquote

from pydantic import BaseModel, ConfigDict, Field, HttpUrl, PositiveInt, ValidationError

from earshot.ingest.errors import IngestError, describe_validation_error
from earshot.ingest.sources.manifest import read_json_file
from earshot.text import Language

DIGEST_PREFIX_LENGTH = 16
MAX_NAME_LENGTH = 80


class RemoteFile(BaseModel):
    url: HttpUrl
    sha256: str = Field(pattern=r"^[0-9a-f]{64}$")
    bytes: PositiveInt
    # Set when the file is a Common Voice TSV: the `path` of the row that holds the sentence.
    common_voice_path: str | None = None

    @property
    def file_name(self) -> str:
        """A name in the download directory that is unique to the content."""
        url_name = PurePosixPath(unquote(self.url.path or "")).name
        safe_name = re.sub(r"[^\w.-]", "_", url_name, flags=re.ASCII)[-MAX_NAME_LENGTH:]
        return f"{self.sha256[:DIGEST_PREFIX_LENGTH]}-{safe_name}"


class RemoteRecording(BaseModel):
    """Fields that are not declared here pass unchanged to the import commands."""

    model_config = ConfigDict(extra="allow")

    media: RemoteFile
    transcript: RemoteFile


class RemoteClip(RemoteRecording):
    id: str
    lang: Language


class RemoteBook(BaseModel):
    model_config = ConfigDict(extra="allow")

    id: str
    lang: Language = Language.ENGLISH
    chapters: list[RemoteRecording]


class Catalog(BaseModel):
    clips: list[RemoteClip] = []
    audiobooks: list[RemoteBook] = []

    def select_languages(self, languages: list[Language]) -> "Catalog":
        return Catalog(
            clips=[clip for clip in self.clips if clip.lang in languages],
            audiobooks=[book for book in self.audiobooks if book.lang in languages],
        )

    def list_files(self) -> list[RemoteFile]:
        """Return each distinct file once: many sentences share one TSV file."""
        chapters = [chapter for book in self.audiobooks for chapter in book.chapters]
        files = (file for r in [*self.clips, *chapters] for file in (r.media, r.transcript))
        return list({file.file_name: file for file in files}.values())


def load_catalog(path: Path) -> Catalog:
    content: Any = read_json_file(path)
    try:
        return Catalog.model_validate(content)
    except ValidationError as error:
        raise IngestError(f"{path.name}: {describe_validation_error(error)}") from error
