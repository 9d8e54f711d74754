import json
from pathlib import Path
from typing import Any

from django.conf import settings
from django.core.management import call_command
from django.core.management.base import CommandError, CommandParser
from tqdm import tqdm

from earshot.ingest.errors import IngestError
from earshot.ingest.management.import_command import JobCommand, build_progress_bar_options
from earshot.ingest.starter_catalog.catalog import Catalog, load_catalog
from earshot.ingest.starter_catalog.download import Downloader, count_missing_bytes
from earshot.ingest.starter_catalog.manifests import Entry, ManifestBuilder
from earshot.text import Language

CATALOG_PATH = settings.BASE_DIR.parent / "content" / "starter-catalog.json"
DOWNLOAD_DIRECTORY = settings.BASE_DIR / "downloads"
BYTES_PER_MEGABYTE = 10**6


class Command(JobCommand):
    help = "Downloads and imports openly licensed recordings of real speakers."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--lang",
            action="append",
            choices=[language.value for language in Language],
            help="only this language; may be repeated",
        )
        parser.add_argument("--catalog", type=Path, default=CATALOG_PATH)
        parser.add_argument("--download-directory", type=Path, default=DOWNLOAD_DIRECTORY)
        parser.add_argument(
            "--dry-run", action="store_true", help="print the download's size and stop"
        )
        super().add_arguments(parser)

    def handle(self, *args: Any, **options: Any) -> None:
        directory = Path(options["download_directory"])
        try:
            catalog = load_catalog(Path(options["catalog"]))
        except IngestError as error:
            raise CommandError(error) from error
        catalog = catalog.select_languages(options["lang"] or list(Language))
        missing_bytes = self._print_download_size(catalog, directory)
        if options["dry_run"]:
            return

        bar_options = build_progress_bar_options(options["verbosity"])
        with tqdm(
            desc="Downloading", total=missing_bytes, unit="B", unit_scale=True, **bar_options
        ) as progress_bar:
            downloader = Downloader(directory, progress_bar.update)
            builder = ManifestBuilder(directory, downloader.download_files(catalog.list_files()))
        entries_by_command = {
            "import_clips": builder.build_clip_entries(catalog.clips),
            "import_audiobooks": builder.build_book_entries(catalog.audiobooks),
        }
        problems = []
        for command_name, entries in entries_by_command.items():
            try:
                self._import_entries(command_name, entries, directory, options)
            except CommandError as error:
                problems.append(f"{command_name}: {error}")

        for message in builder.errors:
            self.stderr.write(f"Skipped: {message}")
        if builder.errors:
            problems.append(f"{len(builder.errors)} item(s) were not downloaded")
        if problems:
            raise CommandError(f"{'; '.join(problems)}. Run the command again to resume.")

    def _print_download_size(self, catalog: Catalog, directory: Path) -> int:
        files = catalog.list_files()
        missing_bytes = count_missing_bytes(files, directory)
        self.stdout.write(
            f"{len(catalog.clips)} recordings and {len(catalog.audiobooks)} books, "
            f"{sum(file.bytes for file in files) / BYTES_PER_MEGABYTE:.1f} MB in all: "
            f"{missing_bytes / BYTES_PER_MEGABYTE:.1f} MB to download into {directory}"
        )
        return missing_bytes

    def _import_entries(
        self, command_name: str, entries: list[Entry], directory: Path, options: dict[str, Any]
    ) -> None:
        if not entries:
            return
        manifest_path = directory / f"{command_name}.json"
        manifest_path.write_text(json.dumps(entries, indent=1), encoding="utf-8")
        shared_options = {name: options[name] for name in ("queue", "workers", "verbosity")}
        call_command(
            command_name, manifest_path, stdout=self.stdout, stderr=self.stderr, **shared_options
        )
