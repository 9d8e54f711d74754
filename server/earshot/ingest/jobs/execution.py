"""A job's steps, which the import commands and Celery workers share: claim, prepare, finish."""

import logging
import shutil
import tempfile
from collections.abc import Callable
from dataclasses import dataclass, field
from pathlib import Path
from typing import Any

from django.db.models import F
from django.utils import timezone

from earshot.ingest.errors import IngestError
from earshot.ingest.items import Item
from earshot.ingest.jobs.database import (
    acquire_job_lock,
    is_transient_database_error,
    release_job_lock,
    retry_on_disconnect,
)
from earshot.ingest.jobs.kind import get_job_kind
from earshot.ingest.jobs.staging import delete_staged_files
from earshot.ingest.models import UNFINISHED_STATUSES, ImportJob, JobStatus

logger = logging.getLogger(__name__)

# Returns the item and the result of its kind's `prepare`, or raises what `prepare` raised.
GetPreparedItem = Callable[[], tuple[Item, Any]]


@dataclass(frozen=True)
class JobResult:
    error: str = ""
    counts: dict[str, int] = field(default_factory=dict)


@retry_on_disconnect
def claim_job(job_id: int) -> ImportJob | None:
    """Lock an unfinished job and mark it as running; None if it is locked or finished."""
    if not acquire_job_lock(job_id):
        return None
    jobs = ImportJob.objects.filter(id=job_id, status__in=UNFINISHED_STATUSES)
    attempt_count = F("attempt_count") + 1
    if jobs.update(
        status=JobStatus.RUNNING, attempt_count=attempt_count, updated_at=timezone.now()
    ):
        return jobs.get()
    release_job_lock(job_id)
    return None


def create_work_directory(job: ImportJob) -> Path:
    """Create a directory for a claimed job, deleting what a killed attempt left."""
    prefix = f"earshot-{job.token.hex}-"
    for stale_directory in Path(tempfile.gettempdir()).glob(f"{prefix}*"):
        shutil.rmtree(stale_directory, ignore_errors=True)
    return Path(tempfile.mkdtemp(prefix=prefix))


@retry_on_disconnect
def finish_job(job: ImportJob, get_prepared_item: GetPreparedItem) -> JobResult | None:
    """Store a claimed job's output or its error, and unlock it.

    Returns None, storing nothing, if the job was meanwhile changed, removed or taken over, which
    can happen when a database restart drops its lock.
    """
    if not acquire_job_lock(job.id):
        return None
    current_jobs = ImportJob.objects.filter(
        id=job.id, fingerprint=job.fingerprint, status__in=UNFINISHED_STATUSES
    )
    result = None
    if current_jobs.exists():
        result = _store_output(job, get_prepared_item)
        is_updated = current_jobs.update(
            status=JobStatus.FAILED if result.error else JobStatus.SUCCEEDED,
            error=result.error,
            is_queued=False,
            updated_at=timezone.now(),
        )
        if is_updated:
            delete_staged_files(job)
    release_job_lock(job.id)
    return result


def _store_output(job: ImportJob, get_prepared_item: GetPreparedItem) -> JobResult:
    try:
        item, prepared = get_prepared_item()
        return JobResult(counts=get_job_kind(job.kind).store(item, prepared))
    except IngestError as error:
        return JobResult(error=str(error))
    except Exception as error:
        if is_transient_database_error(error):
            raise
        # One item's unexpected failure must not stop the others.
        logger.exception("Import job %s failed", job)
        return JobResult(error=f"{type(error).__name__}: {error}")
