from typing import Any

from django.core.management.base import CommandError, CommandParser

from earshot.ingest.management.database_command import DatabaseCommand
from earshot.ingest.removal import remove_source


class Command(DatabaseCommand):
    help = "Removes recordings with their clips, index rows, files and import jobs."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("source_ids", nargs="+", metavar="ID", help="a clip's source.id")

    def handle(self, *args: Any, **options: Any) -> None:
        unknown_ids = []
        for source_id in options["source_ids"]:
            if remove_source(source_id):
                self.stdout.write(f"Removed {source_id}")
            else:
                unknown_ids.append(source_id)
        if unknown_ids:
            raise CommandError(f"No recording has the id {', '.join(unknown_ids)}")
