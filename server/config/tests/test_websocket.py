import json

import pytest
from websockets.exceptions import InvalidStatus
from websockets.sync.client import connect

from earshot.clips.tests.factories import create_recording

pytestmark = pytest.mark.django_db

EVENT_TIMEOUT_SECONDS = 15


@pytest.mark.django_db(transaction=True)
def test_import_in_another_process_reaches_every_client(server):
    with (
        connect(server.websocket_url, proxy=None) as first_client,
        connect(server.websocket_url, proxy=None) as second_client,
    ):
        first_client.send("not JSON")
        create_recording("water")

        events = [
            json.loads(client.recv(EVENT_TIMEOUT_SECONDS))
            for client in (first_client, second_client)
        ]

    assert events == [{"type": "catalog.changed"}] * 2


def test_unknown_path_is_refused(server):
    with pytest.raises(InvalidStatus, match="403"):
        connect(f"{server.websocket_url}/unknown", proxy=None)
