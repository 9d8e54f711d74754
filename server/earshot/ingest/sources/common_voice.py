"""Reads a Mozilla Common Voice release: a TSV file beside a `clips` directory."""

import re
from collections.abc import Iterator
from pathlib import Path
from typing import Any

from earshot.ingest.errors import IngestError
from earshot.ingest.items import MAX_TEXT_LENGTH, RecordingItem, parse_language_tag
from earshot.ingest.limits import MAX_MANIFEST_BYTES
from earshot.ingest.sources.batch import ItemBatch, fill_defaults, merge_fields
from earshot.ingest.text_files import read_text_file
from earshot.text import Accent, Language

RELEASE_FILE_NAME = "validated.tsv"
REQUIRED_COLUMNS = {"path", "sentence"}
RELEASE_DEFAULTS = {
    "license": "CC0 1.0",
    "attribution": "Mozilla Common Voice contributors",
    "source_url": "https://commonvoice.mozilla.org/",
}
# Releases up to version 7 have an `accent` code; later ones list names under `accents`.
ACCENTS_BY_NAME = {
    "us": Accent.US,
    "united states english": Accent.US,
    "england": Accent.UK,
    "england english": Accent.UK,
    "scotland": Accent.UK,
    "scottish english": Accent.UK,
    "wales": Accent.UK,
    "welsh english": Accent.UK,
    "australia": Accent.AU,
    "australian english": Accent.AU,
}
SPEAKER_ID_LENGTH = 8
QUOTED_CELL_PATTERN = re.compile(r'"((?:[^"]|"")*)"')


def load_common_voice(path: Path, defaults: dict[str, Any]) -> ItemBatch[RecordingItem]:
    batch = ItemBatch(RecordingItem)
    for line_number, row in read_common_voice_rows(path):
        if not row["path"] or not row["sentence"]:
            batch.errors.append(f"{path.name}, line {line_number}: path or sentence is empty")
            continue
        name = Path(row["path"])
        language = row.get("locale") or defaults.get("lang") or _infer_language(name)
        speaker_id = row.get("client_id", "")[:SPEAKER_ID_LENGTH]
        is_english = parse_language_tag(language) == Language.ENGLISH
        fields = {
            "id": name.stem,
            # The first releases list their files without a suffix.
            "media": Path("clips", name if name.suffix else f"{name}.mp3"),
            "text": row["sentence"],
            "title": row["sentence"][:MAX_TEXT_LENGTH],
            "lang": language,
            "accent": map_accent(row.get("accents") or row.get("accent", "")) if is_english else "",
            "speaker": f"Common Voice contributor {speaker_id}",
        }
        batch.add_item(
            fill_defaults(fields, merge_fields(RELEASE_DEFAULTS, defaults)),
            path.parent,
            f"{path.name}, line {line_number} ({name})",
        )
    return batch


def read_common_voice_rows(path: Path) -> Iterator[tuple[int, dict[str, str]]]:
    """Yield each row with its line number. Lines above the header and empty rows are skipped."""
    columns: list[str] = []
    lines = read_text_file(path, MAX_MANIFEST_BYTES).split("\n")
    for line_number, line in enumerate(lines, start=1):
        # Releases do not quote cells, so a CSV parser would join rows at an unmatched quote.
        cells = [_unquote_cell(cell.strip()) for cell in line.split("\t")]
        names = [cell.lower().replace(" ", "_") for cell in cells]
        if REQUIRED_COLUMNS.issubset(names):
            columns = names
        elif columns and any(cells):
            row = dict.fromkeys(columns, "") | dict(zip(columns, cells, strict=False))
            yield line_number, row
    if not columns:
        raise IngestError(
            f"{path.name}: expected a tab-separated header with the columns path and sentence"
        )


def map_accent(description: str) -> Accent:
    """Map a speaker's own description. Several national accents, or another one, give NONE."""
    names = [name.strip().lower() for name in re.split(r"[,|]", description)]
    accents = {
        ACCENTS_BY_NAME.get(name, Accent.NONE)
        for index, name in enumerate(names)
        # Free text such as "Midwestern" only refines the first name.
        if index == 0 or name in ACCENTS_BY_NAME or name.endswith(" english")
    }
    return accents.pop() if len(accents) == 1 else Accent.NONE


def _unquote_cell(cell: str) -> str:
    """Undo the quoting that a spreadsheet adds."""
    match = QUOTED_CELL_PATTERN.fullmatch(cell)
    return match[1].replace('""', '"').strip() if match else cell


def _infer_language(name: Path) -> str | None:
    match = re.match(r"common_voice_([a-zA-Z-]+)_", name.name)
    return match[1] if match else None
