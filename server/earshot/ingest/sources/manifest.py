import json
from pathlib import Path
from typing import Any

from earshot.ingest.errors import IngestError
from earshot.ingest.items import ItemT
from earshot.ingest.limits import MAX_MANIFEST_BYTES
from earshot.ingest.sources.batch import ItemBatch, fill_defaults
from earshot.ingest.text_files import read_text_file

MANIFEST_FILE_NAME = "manifest.json"


def load_manifest(
    path: Path, item_type: type[ItemT], defaults: dict[str, Any] | None = None
) -> ItemBatch[ItemT]:
    """Read a JSON array of items from `path`, or from the manifest.json in that directory."""
    if path.is_dir():
        path /= MANIFEST_FILE_NAME
    entries = read_json_file(path)
    if not isinstance(entries, list):
        raise IngestError(f"{path.name}: expected a JSON array with one object for each item")
    batch = ItemBatch(item_type)
    for number, entry in enumerate(entries, start=1):
        location = f"{path.name}, entry {number}"
        if not isinstance(entry, dict):
            batch.errors.append(f"{location}: expected an object")
            continue
        if names := [str(entry[key]) for key in ("id", "media") if entry.get(key)]:
            location += f" ({', '.join(names)})"
        batch.add_item(fill_defaults(entry, defaults or {}), path.parent, location)
    return batch


def read_json_file(path: Path) -> Any:
    try:
        return json.loads(read_text_file(path, MAX_MANIFEST_BYTES))
    except (ValueError, RecursionError) as error:
        raise IngestError(f"{path.name}: not valid JSON: {error}") from error
