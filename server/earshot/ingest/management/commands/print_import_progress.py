import time
from typing import Any

from django.core.management.base import CommandError, CommandParser

from earshot.ingest.jobs.database import retry_on_disconnect
from earshot.ingest.management.database_command import DatabaseCommand
from earshot.ingest.selectors import count_jobs_by_state, list_failed_jobs

POLL_INTERVAL_SECONDS = 1


class Command(DatabaseCommand):
    help = "Prints the number of import jobs in each state, and the error of each failed job."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--wait",
            action="store_true",
            help="print each change until no job is queued or running; fail if any job failed",
        )

    def handle(self, *args: Any, **options: Any) -> None:
        counts = count_jobs_by_state()
        self._write_counts(counts)
        while options["wait"] and counts["queued"] + counts["running"] > 0:
            time.sleep(POLL_INTERVAL_SECONDS)
            previous_counts, counts = counts, retry_on_disconnect(count_jobs_by_state)()
            if counts != previous_counts:
                self._write_counts(counts)

        for job in list_failed_jobs():
            self.stdout.write(f"Failed: {job.source_id}: {job.error}")
        if options["wait"] and counts["failed"]:
            raise CommandError(f"{counts['failed']} job(s) failed; see retry_import_jobs")

    def _write_counts(self, counts: dict[str, int]) -> None:
        self.stdout.write(", ".join(f"{count} {state}" for state, count in counts.items()))
