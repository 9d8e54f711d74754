"""One real gunicorn process, connected to the test database through a proxy."""

from dataclasses import dataclass
from pathlib import Path

import httpx
import pytest
from django.db import connection
from sqlalchemy import URL

from benchmarks.support.server import PRODUCTION_APPLICATION, run_api_server
from config.tests.tcp_proxy import DatabaseProxy


@dataclass
class Server:
    client: httpx.Client
    websocket_url: str
    media_root: Path
    log_path: Path
    database_proxy: DatabaseProxy


@pytest.fixture(scope="session")
def server(django_db_setup, django_db_blocker, tmp_path_factory):
    directory = tmp_path_factory.mktemp("server")
    media_root, log_path = directory / "media", directory / "server.log"
    with django_db_blocker.unblock():
        connection.ensure_connection()
    info = connection.connection.info
    proxy = DatabaseProxy(info.host, info.port)
    url = URL.create(
        "postgres", info.user, info.password or None, "127.0.0.1", proxy.port, info.dbname
    )
    environment = {
        "DATABASE_URL": url.render_as_string(hide_password=False),
        "DATABASE_STATEMENT_TIMEOUT_MS": "1000",
        "GUNICORN_CMD_ARGS": "--log-level=info",
        "MEDIA_ROOT": str(media_root),
        "S3_BUCKET": "",
    }
    with (
        log_path.open("wb") as log_file,
        run_api_server(
            PRODUCTION_APPLICATION, environment=environment, log_file=log_file
        ) as base_url,
        httpx.Client(base_url=base_url, timeout=30, trust_env=False) as client,
    ):
        websocket_url = f"{base_url.replace('http', 'ws')}/ws/catalog"
        yield Server(client, websocket_url, media_root, log_path, proxy)
    proxy.close()
