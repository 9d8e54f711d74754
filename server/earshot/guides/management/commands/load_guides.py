from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from earshot.guides.content import DEFAULT_CONTENT_DIRECTORY, GuideContentError
from earshot.guides.services import load_guides


class Command(BaseCommand):
    help = "Validates the guide files, then replaces all guides and their lexicon overrides."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "directory",
            nargs="?",
            type=Path,
            default=DEFAULT_CONTENT_DIRECTORY,
            help="directory of .toml guide files (default: content/guides)",
        )

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            report = load_guides(Path(options["directory"]))
        except (GuideContentError, OSError) as error:
            raise CommandError(f"No guide was changed.\n{error}") from error
        for pronunciation in report.pronunciations_without_audio:
            self.stderr.write(
                f"{pronunciation.term} /{pronunciation.ipa}/ has no audio at "
                f"{pronunciation.audio_path}; the phone's voice will read its spelling."
            )
        self.stdout.write(f"Loaded {report.guide_count} guides with {report.entry_count} entries.")
