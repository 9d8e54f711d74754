"""The queue that Celery workers take jobs from. It consists of job rows, not broker messages."""

import shutil
from concurrent.futures import Future
from pathlib import Path
from typing import Any

from django.db.models import QuerySet

from earshot.ingest.errors import IngestError
from earshot.ingest.items import Item
from earshot.ingest.jobs.database import LOCKED_JOB_IDS, retry_on_disconnect
from earshot.ingest.jobs.execution import claim_job, create_work_directory, finish_job
from earshot.ingest.jobs.kind import get_job_kind
from earshot.ingest.jobs.staging import delete_staged_files, download_staged_item, stage_files
from earshot.ingest.models import UNFINISHED_STATUSES, ImportJob

# A job that kills its worker is started this many times.
MAX_ATTEMPT_COUNT = 3


@retry_on_disconnect
def enqueue_job(job: ImportJob) -> None:
    stage_files(job)
    jobs = ImportJob.objects.filter(id=job.id, status__in=UNFINISHED_STATUSES)
    if not jobs.update(is_queued=True):
        # Another import finished the job during the upload.
        delete_staged_files(job)


def list_available_jobs() -> QuerySet[ImportJob]:
    """Queued jobs that no process is running, including those whose worker died."""
    jobs = ImportJob.objects.filter(is_queued=True, status__in=UNFINISHED_STATUSES)
    return jobs.exclude(id__in=LOCKED_JOB_IDS).order_by("-size_bytes")


@retry_on_disconnect
def claim_next_job() -> ImportJob | None:
    while next_job := list_available_jobs().first():
        if job := claim_job(next_job.id):
            return job
    return None


def run_queued_job(job: ImportJob) -> None:
    """Prepare and store a claimed job in this process."""
    directory = create_work_directory(job)
    future: Future[tuple[Item, Any]] = Future()
    try:
        future.set_result(_prepare_staged_item(job, directory))
    except Exception as error:
        future.set_exception(error)
    try:
        finish_job(job, future.result)
    finally:
        shutil.rmtree(directory, ignore_errors=True)


def _prepare_staged_item(job: ImportJob, directory: Path) -> tuple[Item, Any]:
    if job.attempt_count > MAX_ATTEMPT_COUNT:
        raise IngestError(f"the worker crashed or was killed in {MAX_ATTEMPT_COUNT} attempts")
    item = download_staged_item(job, directory)
    return item, get_job_kind(job.kind).prepare(item, directory)
