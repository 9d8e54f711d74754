from collections.abc import Iterable, Iterator
from typing import Any

from django.core.management.base import CommandError, CommandParser

from earshot.ingest.errors import IngestError
from earshot.ingest.items import parse_item
from earshot.ingest.jobs.kind import get_job_kind
from earshot.ingest.jobs.report import ImportReport
from earshot.ingest.jobs.submission import submit_jobs
from earshot.ingest.management.import_command import JobCommand
from earshot.ingest.models import ImportJob
from earshot.ingest.selectors import list_retryable_jobs


class Command(JobCommand):
    help = "Runs failed and interrupted import jobs again, from their original files."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("source_ids", nargs="*", metavar="ID", help="default: all such jobs")
        super().add_arguments(parser)

    def handle(self, *args: Any, **options: Any) -> None:
        jobs = list_retryable_jobs()
        if source_ids := options["source_ids"]:
            jobs = jobs.filter(source_id__in=source_ids)
            if unknown_ids := set(source_ids) - {job.source_id for job in jobs}:
                raise CommandError(
                    f"No failed or interrupted job has the id {', '.join(sorted(unknown_ids))}"
                )
        report = ImportReport()
        self.run_jobs(_resubmit_jobs(jobs, report), report, options)


def _resubmit_jobs(jobs: Iterable[ImportJob], report: ImportReport) -> Iterator[ImportJob]:
    """Check and hash each job's files again, since the operator may have corrected them."""
    for job in jobs:
        kind = get_job_kind(job.kind)
        try:
            item = parse_item(kind.item_type, job.item)
        except IngestError as error:
            report.errors.append(f"{job.source_id}: {error}")
        else:
            yield from submit_jobs(kind, [item], report)
