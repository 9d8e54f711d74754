"""Database access below the ORM."""

from collections.abc import Mapping
from typing import Any, cast

import psycopg
from django.db import connection
from django.db.backends.postgresql.base import DatabaseWrapper


def fetch_rows(statement: str, parameters: Mapping[str, Any]) -> list[tuple[Any, ...]]:
    """Run `statement` prepared, for reads where compiling and planning outweigh executing."""
    connection.ensure_connection()
    with connection.wrap_database_errors, psycopg.Cursor(connection.connection) as cursor:
        return cursor.execute(statement, parameters, binary=True).fetchall()


def discard_pooled_connections() -> None:
    """Replace the pool's connections after the server dropped them.

    The pool's own check finds them one at a time with growing delays, and times a request out.
    """
    cast(DatabaseWrapper, connection).pool.drain()
