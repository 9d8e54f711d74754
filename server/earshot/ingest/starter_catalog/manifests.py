"""Rewrites the catalog's entries as ordinary manifest entries for the downloaded files."""

from collections.abc import Callable, Sequence
from pathlib import Path
from typing import Any, TypeVar

from earshot.ingest.errors import IngestError
from earshot.ingest.sources.common_voice import read_common_voice_rows
from earshot.ingest.starter_catalog.catalog import RemoteBook, RemoteClip, RemoteRecording

Entry = dict[str, Any]
RemoteItemT = TypeVar("RemoteItemT", RemoteClip, RemoteBook)


class ManifestBuilder:
    """Leaves out an item whose download failed, and adds the reason to `errors`."""

    def __init__(self, directory: Path, download_errors: dict[str, str]) -> None:
        self.errors: list[str] = []
        self._directory = directory
        self._download_errors = download_errors
        self._sentences_by_file_name: dict[str, dict[str, str]] = {}

    def build_clip_entries(self, clips: Sequence[RemoteClip]) -> list[Entry]:
        return self._build_entries(clips, self._build_recording_entry)

    def build_book_entries(self, books: Sequence[RemoteBook]) -> list[Entry]:
        return self._build_entries(books, self._build_book_entry)

    def _build_entries(
        self, items: Sequence[RemoteItemT], build_entry: Callable[[RemoteItemT], Entry]
    ) -> list[Entry]:
        entries = []
        for item in items:
            try:
                entries.append(build_entry(item))
            except IngestError as error:
                self.errors.append(f"{item.id}: {error}")
        return entries

    def _build_book_entry(self, book: RemoteBook) -> Entry:
        chapters = [self._build_recording_entry(chapter) for chapter in book.chapters]
        return book.model_dump(exclude={"chapters"}) | {"chapters": chapters}

    def _build_recording_entry(self, recording: RemoteRecording) -> Entry:
        for file in (recording.media, recording.transcript):
            if file.file_name in self._download_errors:
                raise IngestError(self._download_errors[file.file_name])
        entry = recording.model_dump(exclude={"media", "transcript"})
        entry["media"] = recording.media.file_name
        if row_path := recording.transcript.common_voice_path:
            entry["text"] = self._find_sentence(recording.transcript.file_name, row_path)
        else:
            entry["transcript"] = recording.transcript.file_name
        return entry

    def _find_sentence(self, file_name: str, row_path: str) -> str:
        if file_name not in self._sentences_by_file_name:
            rows = read_common_voice_rows(self._directory / file_name)
            self._sentences_by_file_name[file_name] = {r["path"]: r["sentence"] for _, r in rows}
        if row_path not in self._sentences_by_file_name[file_name]:
            raise IngestError(f"{file_name} has no row with the path {row_path}")
        return self._sentences_by_file_name[file_name][row_path]
