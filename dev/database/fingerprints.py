"""Checksums of the inputs that a database was built from, stored in that database."""

import hashlib
from collections.abc import Iterable
from pathlib import Path

import psycopg


def compute_fingerprint(paths: Iterable[Path], salt: str = "") -> str:
    digest = hashlib.sha256(salt.encode())
    for path in sorted(paths):
        if path.is_file() and "__pycache__" not in path.parts:
            digest.update(path.read_bytes())
    return digest.hexdigest()


def read_fingerprints(database_url: str) -> dict[str, str]:
    with psycopg.connect(database_url) as connection:
        connection.execute(
            "CREATE TABLE IF NOT EXISTS dev_fingerprint (name text PRIMARY KEY, value text)"
        )
        return dict(connection.execute("SELECT name, value FROM dev_fingerprint").fetchall())


def write_fingerprint(database_url: str, name: str, value: str) -> None:
    with psycopg.connect(database_url) as connection:
        connection.execute(
            "INSERT INTO dev_fingerprint VALUES (%s, %s)"
            " ON CONFLICT (name) DO UPDATE SET value = excluded.value",
            [name, value],
        )
