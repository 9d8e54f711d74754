"""Creates and drops the database that a URL names."""

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

CONNECT_TIMEOUT_SECONDS = 5


def create_missing_database(database_url: str) -> None:
    try:
        psycopg.connect(database_url, connect_timeout=CONNECT_TIMEOUT_SECONDS).close()
    except psycopg.OperationalError:
        # libpq gives connection errors no code. Any cause but a missing database recurs here.
        _execute_statement(database_url, "CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")


def recreate_database(database_url: str) -> None:
    _execute_statement(database_url, "DROP DATABASE IF EXISTS {} WITH (FORCE)")
    create_missing_database(database_url)


def _execute_statement(database_url: str, template: str) -> None:
    database_name = str(conninfo_to_dict(database_url)["dbname"])
    with psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
    ) as connection:
        connection.execute(sql.SQL(template).format(sql.Identifier(database_name)))
