from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import connection
from websockets.sync.client import connect

from benchmarks.support.worker import wait_until

pytestmark = pytest.mark.django_db

EVENT_TIMEOUT_SECONDS = 15


@pytest.fixture(autouse=True)
def _wait_for_recovery(server):
    """The server is shared, so each test ends with its connections restored."""
    yield
    server.database_proxy.end_outage()
    wait_until(lambda: server.client.get("/health").is_success, EVENT_TIMEOUT_SECONDS)


def test_outage_gets_503_and_ends_without_a_restart(server):
    server.database_proxy.start_outage()
    response = server.client.get("/search?q=water")
    server.database_proxy.end_outage()

    assert (response.status_code, response.headers["Retry-After"]) == (503, "5")
    assert server.client.get("/search?q=water").status_code == 200


def test_first_request_after_a_database_restart_succeeds(server):
    with ThreadPoolExecutor(8) as executor:
        list(executor.map(server.client.get, ["/dictionary"] * 32))

    server.database_proxy.start_outage()
    server.database_proxy.end_outage()

    assert server.client.get("/health").status_code == 200


def test_clients_are_told_to_refresh_after_a_database_restart(server):
    with connect(server.websocket_url, proxy=None) as client:
        server.database_proxy.start_outage()
        server.database_proxy.end_outage()

        assert "catalog.changed" in client.recv(EVENT_TIMEOUT_SECONDS)


def test_blocked_statement_times_out_with_503(server):
    with connection.cursor() as cursor:
        cursor.execute("LOCK TABLE clips_posting")

    assert server.client.get("/search?q=water").status_code == 503


def test_commands_and_workers_have_no_statement_timeout():
    with connection.cursor() as cursor:
        cursor.execute("SELECT source FROM pg_settings WHERE name = 'statement_timeout'")

        assert cursor.fetchone() != ("client",)
