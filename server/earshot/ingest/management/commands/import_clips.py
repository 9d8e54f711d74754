from pathlib import Path
from typing import Any

from django.core.management.base import CommandParser

from earshot.ingest.errors import IngestError
from earshot.ingest.items import RecordingItem
from earshot.ingest.kinds.clips import JOB_KIND
from earshot.ingest.management.import_command import ImportCommand
from earshot.ingest.sources.batch import ItemBatch
from earshot.ingest.sources.common_voice import RELEASE_FILE_NAME, load_common_voice
from earshot.ingest.sources.directory import load_media_directory, load_media_file
from earshot.ingest.sources.id_conflicts import resolve_id_conflicts
from earshot.ingest.sources.manifest import MANIFEST_FILE_NAME, load_manifest
from earshot.ingest.transcripts.reader import TRANSCRIPT_SUFFIXES

DEFAULT_FIELD_OPTIONS = {
    "lang": "language: en, es, fr or de",
    "accent": "accent of English: US, UK or AU",
    "license": "licence of the recordings",
    "attribution": "credit shown with each clip",
    "speaker": "name of the speaker",
}


class Command(ImportCommand):
    help = (
        "Imports recordings as searchable clips. PATH is a manifest, a media file, a directory of "
        "media with transcripts beside them, or a Common Voice release."
    )
    job_kind = JOB_KIND

    def add_arguments(self, parser: CommandParser) -> None:
        super().add_arguments(parser)
        group = parser.add_argument_group("values for the items that lack them")
        for name, description in DEFAULT_FIELD_OPTIONS.items():
            group.add_argument(f"--{name}", help=description)

    def load_items(self, path: Path, options: dict[str, Any]) -> ItemBatch[RecordingItem]:
        defaults = {name: options[name] for name in DEFAULT_FIELD_OPTIONS}
        if not path.exists():
            raise IngestError(f"{path}: no such file or directory")
        if path.suffix.lower() == ".json" or (path / MANIFEST_FILE_NAME).exists():
            return load_manifest(path, RecordingItem, defaults)
        if path.suffix.lower() == ".tsv":
            return load_common_voice(path, defaults)
        if (path / RELEASE_FILE_NAME).exists():
            return load_common_voice(path / RELEASE_FILE_NAME, defaults)
        if path.is_file() and path.suffix.lower() in TRANSCRIPT_SUFFIXES:
            raise IngestError(f"{path}: this is a transcript; give the media file beside it")
        load_media = load_media_directory if path.is_dir() else load_media_file
        return resolve_id_conflicts(load_media(path, defaults), JOB_KIND.name)
