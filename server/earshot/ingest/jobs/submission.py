"""Turns items into job rows, leaving out those that are already imported."""

import hashlib
import json
from collections.abc import Iterable, Iterator
from concurrent.futures import ThreadPoolExecutor
from itertools import islice
from typing import Any

from django.db import transaction

from earshot.ingest.errors import IngestError
from earshot.ingest.items import Item, list_paths, map_paths
from earshot.ingest.jobs.database import retry_on_disconnect
from earshot.ingest.jobs.kind import AnyJobKind
from earshot.ingest.jobs.report import ImportReport
from earshot.ingest.models import UNFINISHED_STATUSES, ImportJob, JobStatus
from earshot.ingest.selectors import list_id_owning_jobs
from earshot.ingest.storage import compute_file_digest, has_stored_files

HASHING_THREAD_COUNT = 4
HASHING_BATCH_SIZE = 256


def submit_jobs(
    kind: AnyJobKind, items: Iterable[Item], report: ImportReport, *, force: bool = False
) -> Iterator[ImportJob]:
    """Yield a job for each new or changed item, and record the other items in `report`."""
    item_iterator = iter(items)
    with ThreadPoolExecutor(HASHING_THREAD_COUNT) as executor:
        while batch := list(islice(item_iterator, HASHING_BATCH_SIZE)):
            futures = [executor.submit(_build_job_fields, item) for item in batch]
            for item, future in zip(batch, futures, strict=True):
                try:
                    job = _save_job(kind.name, item.id, future.result(), force)
                except (IngestError, OSError, ValueError) as error:
                    report.errors.append(f"{item.id}: {error}")
                    continue
                if job.status == JobStatus.SUCCEEDED:
                    report.unchanged_count += 1
                else:
                    yield job


def _build_job_fields(item: Item) -> dict[str, Any]:
    paths = list_paths(item)
    digests = {path: compute_file_digest(path) for path in paths}
    content = json.dumps(map_paths(item, digests.get), sort_keys=True, default=str)
    return {
        "item": json.loads(item.model_dump_json()),
        "fingerprint": hashlib.sha256(content.encode()).hexdigest(),
        "file_digests": {str(path): digest for path, digest in digests.items()},
        "size_bytes": sum(path.stat().st_size for path in paths),
    }


@retry_on_disconnect
@transaction.atomic
def _save_job(kind_name: str, source_id: str, fields: dict[str, Any], force: bool) -> ImportJob:
    # All kinds share one set of recording ids, so this job would replace the other's recording.
    other_jobs = list_id_owning_jobs().filter(source_id=source_id).exclude(kind=kind_name)
    if other_job := other_jobs.first():
        raise IngestError(f"the id is already used by an import of {other_job.kind}")
    job, _ = ImportJob.objects.select_for_update().get_or_create(
        kind=kind_name, source_id=source_id, defaults=fields
    )
    is_same_content = job.fingerprint == fields["fingerprint"]
    is_imported = is_same_content and job.status == JobStatus.SUCCEEDED
    # The database may have outlived its media storage.
    if is_imported and not force and has_stored_files(source_id):
        return job
    # Another import may be running the same job: its state must stay as it is.
    if not (is_same_content and job.status in UNFINISHED_STATUSES):
        fields = fields | {"status": JobStatus.PENDING, "is_queued": False, "error": ""}
    for name, value in (fields | {"attempt_count": 0}).items():
        setattr(job, name, value)
    job.save()
    return job
