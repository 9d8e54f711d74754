"""Writes imported files through Django's storage API. No input's name reaches a storage name."""

import hashlib
from collections.abc import Callable, Iterator
from contextlib import contextmanager, suppress
from pathlib import Path

from django.core.files import File
from django.core.files.storage import default_storage

RECORDINGS_DIRECTORY = "recordings"
NAME_LENGTH = 20


def compute_file_digest(path: Path) -> str:
    with path.open("rb") as file:
        return hashlib.file_digest(file, "sha256").hexdigest()


def build_directory_name(source_id: str) -> str:
    digest = hashlib.sha256(source_id.encode()).hexdigest()[:NAME_LENGTH]
    # The extra level keeps directories small in a catalog of millions of recordings.
    return f"{RECORDINGS_DIRECTORY}/{digest[:2]}/{digest[2:]}"


def has_stored_files(source_id: str) -> bool:
    return bool(_list_files(build_directory_name(source_id)))


@contextmanager
def replace_stored_files(source_id: str) -> Iterator[Callable[[Path], str]]:
    """Yield a function that saves a file and returns its storage name.

    Commit the rows that refer to the files inside the block. On success, the source's other files
    are deleted; on an exception, the new ones are. A name is a digest of the content, because
    media is served as immutable.
    """
    directory = build_directory_name(source_id)
    previous_names = _list_files(directory)
    saved_names: set[str] = set()

    def save_file(path: Path) -> str:
        name = f"{directory}/{compute_file_digest(path)[:NAME_LENGTH]}{path.suffix}"
        saved_names.add(name)
        # A file of another size is what a killed process left half written.
        if name not in previous_names or default_storage.size(name) != path.stat().st_size:
            upload_file(path, name)
        return name

    try:
        yield save_file
    except BaseException:
        delete_stored_files(directory, keep=previous_names)
        raise
    for name in previous_names - saved_names:
        default_storage.delete(name)


def upload_file(path: Path, name: str) -> None:
    with path.open("rb") as file:
        default_storage.save(name, File(file))


def delete_stored_files(directory: str, keep: set[str] | None = None) -> None:
    for name in _list_files(directory) - (keep or set()):
        default_storage.delete(name)
    if not keep:
        # Removes the empty directory on disk; an object store has none.
        with suppress(OSError):
            default_storage.delete(directory)


def _list_files(directory: str) -> set[str]:
    try:
        return {f"{directory}/{name}" for name in default_storage.listdir(directory)[1]}
    except FileNotFoundError:
        return set()
