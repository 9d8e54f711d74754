from typing import Any

from django.core.management.base import CommandParser

from earshot.ingest.management.database_command import DatabaseCommand
from earshot.ingest.selectors import (
    compute_accent_statistics,
    list_failed_jobs,
    list_frequent_words_without_clips,
)
from earshot.text import Language

COLUMNS = ("Language", "Accent", "Hours", "Recordings", "Speakers", "Clips", "Words", "Distinct")
COLUMN_WIDTH = 12
DEFAULT_LIST_LENGTH = 20


class Command(DatabaseCommand):
    help = "Prints the catalog's size, its failed jobs, and frequent words that have no clip."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--limit", type=int, default=DEFAULT_LIST_LENGTH, help="length of each list"
        )

    def handle(self, *args: Any, **options: Any) -> None:
        limit = max(options["limit"], 1)
        self._write_row(*COLUMNS)
        for row in compute_accent_statistics():
            counts = (row.recording_count, row.speaker_count, row.clip_count, row.word_count)
            cells = (f"{count:,}" for count in (*counts, row.distinct_word_count))
            self._write_row(row.language, row.accent, f"{row.hours:,.2f}", *cells)

        failed_jobs = list_failed_jobs()
        self.stdout.write(f"\nFailed jobs: {failed_jobs.count()}")
        for job in failed_jobs[:limit]:
            self.stdout.write(f"  {job}: {job.error}")

        self.stdout.write("\nMost frequent words without a clip:")
        for language in Language:
            words = list_frequent_words_without_clips(language, limit)
            self.stdout.write(f"  {language}: {', '.join(words) or 'unknown; run load_lexicon'}")

    def _write_row(self, *cells: str) -> None:
        self.stdout.write("".join(cell.rjust(COLUMN_WIDTH) for cell in cells))
