"""Passes a queued job's source files through media storage, the only files that workers share."""

import shutil
from pathlib import Path

from django.core.files.storage import default_storage

from earshot.ingest.items import Item, parse_item
from earshot.ingest.jobs.kind import get_job_kind
from earshot.ingest.models import ImportJob
from earshot.ingest.storage import delete_stored_files, upload_file

STAGING_DIRECTORY = "staging"


def stage_files(job: ImportJob) -> None:
    for path, digest in job.file_digests.items():
        name = f"{_get_directory_name(job)}/{digest}"
        is_staged = default_storage.exists(name)
        if not is_staged or default_storage.size(name) != Path(path).stat().st_size:
            upload_file(Path(path), name)


def download_staged_item(job: ImportJob, directory: Path) -> Item:
    """Download the job's files into `directory`, and return its item with their new paths."""

    def download_file(original_path: Path) -> Path:
        digest: str = job.file_digests[str(original_path)]
        # The original name selects the transcript's format and appears in error messages.
        path = directory / digest / original_path.name
        path.parent.mkdir(exist_ok=True)
        with (
            default_storage.open(f"{_get_directory_name(job)}/{digest}") as source,
            path.open("wb") as destination,
        ):
            shutil.copyfileobj(source, destination)
        return path

    item: Item = parse_item(get_job_kind(job.kind).item_type, job.item, download_file)
    return item


def delete_staged_files(job: ImportJob) -> None:
    delete_stored_files(_get_directory_name(job))


def _get_directory_name(job: ImportJob) -> str:
    return f"{STAGING_DIRECTORY}/{job.token.hex}"
