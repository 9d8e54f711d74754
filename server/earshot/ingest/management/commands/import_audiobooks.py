from pathlib import Path
from typing import Any

from earshot.ingest.kinds.chapters import JOB_KIND, ChapterItem
from earshot.ingest.management.import_command import ImportCommand
from earshot.ingest.sources.batch import ItemBatch
from earshot.ingest.sources.books import load_chapters


class Command(ImportCommand):
    help = "Imports the books of the manifest at PATH. Their sentences also become clips."
    job_kind = JOB_KIND

    def load_items(self, path: Path, options: dict[str, Any]) -> ItemBatch[ChapterItem]:
        return load_chapters(path)
