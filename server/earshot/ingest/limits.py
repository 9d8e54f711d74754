"""Limits on one recording. docs/content-import.md states the same values."""

from pathlib import Path

from earshot.ingest.errors import IngestError

MAX_DURATION_MS = 4 * 60 * 60 * 1000
MAX_MEDIA_BYTES = 8 * 10**9
MAX_TRANSCRIPT_BYTES = 20 * 10**6
MAX_TRANSCRIPT_WORDS = 60_000
MAX_MANIFEST_BYTES = 200 * 10**6


def check_file(path: Path, max_bytes: int) -> None:
    """Raise IngestError unless `path` is a regular file of 1 to `max_bytes` bytes."""
    try:
        size_bytes = path.stat().st_size
    except OSError as error:
        raise IngestError(f"{path}: {error.strerror}") from error
    if not path.is_file():
        raise IngestError(f"{path}: not a regular file")
    if size_bytes == 0:
        raise IngestError(f"{path.name}: the file is empty")
    if size_bytes > max_bytes:
        raise IngestError(
            f"{path.name}: the file has {size_bytes:,} bytes; the limit is {max_bytes:,}"
        )
