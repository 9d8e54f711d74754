"""The options, progress bar, report and exit status that the import commands share."""

import os
import sys
import time
from argparse import ArgumentTypeError
from collections.abc import Iterable
from pathlib import Path
from typing import Any

from django.core.management.base import CommandError, CommandParser
from tqdm import tqdm

from earshot.ingest.errors import IngestError
from earshot.ingest.jobs.execution import JobResult
from earshot.ingest.jobs.kind import AnyJobKind
from earshot.ingest.jobs.queue import enqueue_job
from earshot.ingest.jobs.report import ImportReport
from earshot.ingest.jobs.runner import JobRunner
from earshot.ingest.jobs.submission import submit_jobs
from earshot.ingest.management.database_command import DatabaseCommand
from earshot.ingest.models import ImportJob
from earshot.ingest.sources.batch import ItemBatch
from earshot.ingest.sources.manifest import load_manifest

PROGRESS_BAR_FORMAT = "{desc} {percentage:3.0f}%|{bar}| {elapsed}<{remaining}{postfix}"
LOG_PROGRESS_INTERVAL_SECONDS = 10


def build_progress_bar_options(verbosity: int) -> dict[str, Any]:
    options = {"disable": verbosity == 0, "miniters": 0, "smoothing": 0}
    if sys.stderr.isatty():
        return options
    # A log keeps every update, so it gets few, and none from a short run.
    return options | dict.fromkeys(("delay", "mininterval"), LOG_PROGRESS_INTERVAL_SECONDS)


class JobCommand(DatabaseCommand):
    """A command that runs jobs itself or hands them to workers."""

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--queue", action="store_true", help="hand the jobs to Celery workers and return"
        )
        parser.add_argument(
            "--workers",
            type=_parse_process_count,
            default=_count_usable_cores(),
            help="number of processes without --queue (default: one for each core)",
        )

    def run_jobs(
        self, jobs: Iterable[ImportJob], report: ImportReport, options: dict[str, Any]
    ) -> None:
        """Run or queue `jobs`, print the report, and raise CommandError if any item failed."""
        start_time = time.monotonic()
        bar_options = build_progress_bar_options(options["verbosity"])
        if options["queue"]:
            for job in tqdm(jobs, "Queueing", unit=" items", leave=False, **bar_options):
                enqueue_job(job)
                report.queued_count += 1
        else:
            checked_jobs = list(tqdm(jobs, "Checking", unit=" items", leave=False, **bar_options))
            if checked_jobs:
                self._run_locally(checked_jobs, report, options["workers"], bar_options)

        for error in report.errors:
            self.stderr.write(f"Failed: {error}")
        if options["verbosity"] > 0:
            self.stdout.write(f"{report.format_summary()} ({time.monotonic() - start_time:.1f} s)")
            if report.queued_count:
                self.stdout.write("Follow the workers with: manage.py print_import_progress --wait")
        if report.errors:
            raise CommandError(f"{len(report.errors)} item(s) failed")

    def _run_locally(
        self,
        jobs: list[ImportJob],
        report: ImportReport,
        process_count: int,
        bar_options: dict[str, Any],
    ) -> None:
        finished_job_ids = set()
        progress_bar = tqdm(
            desc="Importing",
            total=sum(job.size_bytes for job in jobs),
            bar_format=PROGRESS_BAR_FORMAT,
            **bar_options,
        )

        def record_result(job: ImportJob, result: JobResult | None) -> None:
            if result is None:
                report.unchanged_count += 1
            elif result.error:
                report.errors.append(f"{job.source_id}: {result.error}")
            else:
                report.imported_count += 1
                report.totals.update(result.counts)
            finished_job_ids.add(job.id)
            status = f"{len(finished_job_ids)}/{len(jobs)} items, {len(report.errors)} failed"
            progress_bar.set_postfix_str(status, refresh=False)

        def show_progress(completed_bytes: int) -> None:
            progress_bar.update(completed_bytes - progress_bar.n)

        with progress_bar:
            JobRunner(process_count, record_result).run(jobs, show_progress)


class ImportCommand(JobCommand):
    """Imports the manifest at PATH. A subclass sets `job_kind`."""

    job_kind: AnyJobKind

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("path", type=Path, metavar="PATH")
        parser.add_argument("--force", action="store_true", help="import unchanged items again")
        super().add_arguments(parser)

    def load_items(self, path: Path, options: dict[str, Any]) -> ItemBatch[Any]:
        return load_manifest(path, self.job_kind.item_type)

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            batch = self.load_items(Path(options["path"]), options)
        except (IngestError, OSError) as error:
            raise CommandError(error) from error
        if not batch.items and not batch.errors:
            raise CommandError(f"{options['path']}: there are no items to import")
        report = ImportReport(errors=batch.errors)
        jobs = submit_jobs(self.job_kind, batch.items.values(), report, force=options["force"])
        self.run_jobs(jobs, report, options)


def _parse_process_count(value: str) -> int:
    if not value.isdecimal() or int(value) < 1:
        raise ArgumentTypeError(f"expected a positive integer, got {value!r}")
    return int(value)


def _count_usable_cores() -> int:
    # Only Linux can restrict a process to some of the cores.
    if hasattr(os, "sched_getaffinity"):
        return len(os.sched_getaffinity(0))
    return os.cpu_count() or 1
