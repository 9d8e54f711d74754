import gc
import gzip
import hashlib
import multiprocessing
import os
import zlib
from argparse import ArgumentParser
from concurrent.futures import ProcessPoolExecutor, as_completed
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError
from django.db import connections
from tqdm import tqdm

from earshot.lexicon import loading
from earshot.lexicon.sources.wiktextract import InvalidExtractError
from earshot.text import Language

# A process needs up to 1 GB of memory. The order, longest first, keeps both equally busy.
MAX_PROCESS_COUNT = 2
LOAD_ORDER = (Language.GERMAN, Language.FRENCH, Language.ENGLISH, Language.SPANISH)


class Command(BaseCommand):
    help = "Load pronunciations, definitions, synonyms and frequencies. Skips what is up to date."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument(
            "--lang",
            action="append",
            choices=[language.value for language in Language],
            help="Load only this language's packages. May be repeated.",
        )
        parser.add_argument(
            "--wiktextract",
            type=Path,
            metavar="FILE",
            help="Also load a Wiktextract JSON Lines file (.jsonl or .jsonl.gz).",
        )
        parser.add_argument("--force", action="store_true", help="Reload what is up to date.")

    def handle(self, *args: Any, **options: Any) -> None:
        extract_path = options["wiktextract"]
        if extract_path and not extract_path.is_file():
            raise CommandError(f"--wiktextract: {extract_path} is not a file")
        languages = [
            language for language in LOAD_ORDER if language in (options["lang"] or Language)
        ]
        self._report_missing_thesauri(languages)
        if not options["force"]:
            languages = [item for item in languages if not loading.is_language_current(item)]
        if languages:
            self._load_packages(languages)
        else:
            self.stdout.write("The lexicon is up to date.")
        if extract_path:
            self._load_extract(extract_path, is_forced=options["force"])

    def _report_missing_thesauri(self, languages: list[Language]) -> None:
        for language in languages:
            path = loading.get_thesaurus_path(language)
            if path and not path.is_file():
                self.stderr.write(
                    f"{path} is missing, so '{language}' has no synonyms. "
                    f"Install mythes-{language} or set THESAURUS_DIRECTORY."
                )

    def _load_packages(self, languages: list[Language]) -> None:
        self.stdout.write(f"Loading the lexicon ({', '.join(languages)}).")
        self.stdout.flush()
        # A forked process must not share the parent's connection.
        connections.close_all()
        with ProcessPoolExecutor(
            max_workers=min(MAX_PROCESS_COUNT, os.cpu_count() or 1),
            mp_context=multiprocessing.get_context("fork"),
            # Millions of long-lived records without cycles: collecting them only costs time.
            initializer=gc.disable,
        ) as executor:
            futures = {executor.submit(loading.load_language, item): item for item in languages}
            with tqdm(total=len(futures), unit="language", disable=None) as progress:
                for future in as_completed(futures):
                    progress.clear()
                    self.stdout.write(f"{futures[future]}: {future.result():,} entries")
                    self.stdout.flush()
                    progress.update()

    def _load_extract(self, path: Path, *, is_forced: bool) -> None:
        try:
            with path.open("rb") as file:
                fingerprint = hashlib.file_digest(file, "sha256").hexdigest()
            if not is_forced and loading.is_extract_current(fingerprint):
                self.stdout.write(f"{path.name} is already loaded.")
                return
            with gzip.open(path) if path.suffix == ".gz" else path.open("rb") as lines:
                progress = tqdm(lines, unit=" lines", unit_scale=True, disable=None)
                entry_counts = loading.load_wiktextract(progress, fingerprint)
        except (InvalidExtractError, OSError, EOFError, zlib.error) as error:
            raise CommandError(f"{path}: {error}. No entry was changed.") from error
        for language, entry_count in entry_counts.items():
            self.stdout.write(f"{language}: {entry_count:,} entries from {path.name}")
