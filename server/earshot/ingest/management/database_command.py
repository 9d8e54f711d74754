from typing import Any

from django.core.management.base import BaseCommand, CommandError
from django.db import DatabaseError

from earshot.ingest.models import ImportJob


class DatabaseCommand(BaseCommand):
    """A command that fails at once, with one line, if the database is down or not migrated."""

    # The checks import the whole API, which these commands do not use.
    requires_system_checks = []

    def execute(self, *args: Any, **options: Any) -> Any:
        # Later queries may wait for a lost database; a wrong setting must not.
        try:
            ImportJob.objects.exists()
        except DatabaseError as error:
            reason = str(error).partition("\n")[0]
            raise CommandError(f"Check DATABASE_URL and run migrate: {reason}") from error
        return super().execute(*args, **options)
