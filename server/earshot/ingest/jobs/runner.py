"""Runs jobs from a command: child processes prepare them, and this process stores them."""

import shutil
import time
from collections import deque
from collections.abc import Callable, Iterable
from concurrent.futures import Future
from concurrent.futures.process import BrokenProcessPool
from dataclasses import dataclass
from functools import partial
from pathlib import Path
from typing import Any

from earshot.ingest.errors import IngestError
from earshot.ingest.items import Item, parse_item
from earshot.ingest.jobs.database import retry_on_disconnect
from earshot.ingest.jobs.execution import JobResult, claim_job, create_work_directory, finish_job
from earshot.ingest.jobs.kind import AnyJobKind, get_job_kind
from earshot.ingest.jobs.process_pool import IsolatedProcessPool
from earshot.ingest.models import UNFINISHED_STATUSES, ImportJob
from earshot.ingest.progress import read_progress

POLL_INTERVAL_SECONDS = 0.5

# Receives each job once: with its result, or with None if another process imported it.
OnJobFinished = Callable[[ImportJob, JobResult | None], None]
# Receives the summed `size_bytes` of the jobs, each weighted by its completed fraction.
OnProgress = Callable[[int], object]


@dataclass(frozen=True)
class RunningJob:
    job: ImportJob
    work_directory: Path


class JobRunner:
    def __init__(self, process_count: int, on_job_finished: OnJobFinished) -> None:
        self._pool = IsolatedProcessPool(process_count)
        self._on_job_finished = on_job_finished
        self._waiting_jobs: deque[ImportJob] = deque()
        self._running_jobs: dict[Future[Any], RunningJob] = {}
        self._finished_bytes = 0

    def run(self, jobs: Iterable[ImportJob], on_progress: OnProgress) -> None:
        # Largest first, so that no long recording starts when the other cores have finished.
        self._waiting_jobs.extend(sorted(jobs, key=lambda job: -job.size_bytes))
        try:
            while self._waiting_jobs or self._running_jobs:
                finished_futures = self._pool.collect_finished(POLL_INTERVAL_SECONDS)
                # Starting comes before storing, so that no core waits for the database.
                self._start_jobs()
                for future in finished_futures:
                    self._finish_job(future)
                on_progress(self._count_completed_bytes())
                if self._waiting_jobs and not self._running_jobs and not finished_futures:
                    time.sleep(POLL_INTERVAL_SECONDS)
        finally:
            self._pool.close()
            for running_job in self._running_jobs.values():
                shutil.rmtree(running_job.work_directory, ignore_errors=True)

    def _count_completed_bytes(self) -> int:
        return self._finished_bytes + sum(
            int(running_job.job.size_bytes * read_progress(running_job.work_directory))
            for running_job in self._running_jobs.values()
        )

    def _report_result(self, job: ImportJob, result: JobResult | None) -> None:
        self._finished_bytes += job.size_bytes
        self._on_job_finished(job, result)

    def _start_jobs(self) -> None:
        for _ in range(len(self._waiting_jobs)):
            if not self._pool.has_capacity:
                return
            waiting_job = self._waiting_jobs.popleft()
            if job := claim_job(waiting_job.id):
                directory = create_work_directory(job)
                future = self._pool.submit(
                    prepare_item, get_job_kind(job.kind), job.item, directory
                )
                self._running_jobs[future] = RunningJob(job, directory)
            else:
                self._follow_other_process(waiting_job)

    def _finish_job(self, future: Future[Any]) -> None:
        running_job = self._running_jobs[future]
        result = finish_job(running_job.job, partial(_get_prepared_item, future))
        shutil.rmtree(self._running_jobs.pop(future).work_directory, ignore_errors=True)
        if result:
            self._report_result(running_job.job, result)
        else:
            self._waiting_jobs.append(running_job.job)

    @retry_on_disconnect
    def _follow_other_process(self, job: ImportJob) -> None:
        """Report a job that another process finished, or wait for it in case that process dies."""
        current_job = ImportJob.objects.filter(id=job.id).first()
        if current_job and current_job.status in UNFINISHED_STATUSES:
            self._waiting_jobs.append(job)
        else:
            error = current_job.error if current_job else "the job was removed"
            self._report_result(job, JobResult(error) if error else None)


def prepare_item(kind: AnyJobKind, fields: dict[str, Any], directory: Path) -> tuple[Item, Any]:
    item = parse_item(kind.item_type, fields)
    return item, kind.prepare(item, directory)


def _get_prepared_item(future: Future[tuple[Item, Any]]) -> tuple[Item, Any]:
    try:
        return future.result()
    except BrokenProcessPool as error:
        raise IngestError("the import process crashed or was killed") from error
