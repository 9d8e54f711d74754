"""Prepared statements, for the reads where compiling and planning would outweigh executing."""

from collections.abc import Mapping
from typing import Any

import psycopg
from django.db import connection


def fetch_rows(statement: str, parameters: Mapping[str, Any]) -> list[tuple[Any, ...]]:
    """Run `statement` on Django's connection, which keeps its plan for the next call."""
    connection.ensure_connection()
    with connection.wrap_database_errors, psycopg.Cursor(connection.connection) as cursor:
        return cursor.execute(statement, parameters, binary=True).fetchall()
