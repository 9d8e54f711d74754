import logging

import pytest
from django.urls import resolve
from websockets.sync.client import connect

from earshot.api.logs import RedactingFormatter, RequestPathFilter


@pytest.mark.django_db
def test_requests_leave_no_term_and_no_address_in_the_log(server):
    log_offset = server.log_path.stat().st_size

    for path in "/search?q=secret&page=0", "/clips/secret", "/secret", "/pronunciation/en/secretz":
        server.client.get(path)
    with connect(server.websocket_url, proxy=None) as client:
        client_port = client.local_address[1]

    log = server.log_path.read_bytes()[log_offset:].decode()
    assert "secret" not in log
    assert f":{client_port}" not in log


@pytest.fixture
def server_error_log(rf):
    request = rf.get("/clips/secret")
    request.resolver_match = resolve(request.path)
    error = KeyError(request.path)
    record = logging.makeLogRecord(
        {
            "msg": "Internal Server Error: %s",
            "args": (request.path,),
            "request": request,
            "status_code": 500,
            "exc_info": (KeyError, error, None),
        }
    )
    RequestPathFilter().filter(record)
    return RedactingFormatter().format(record)


def test_server_error_is_logged_with_its_route_and_class_only(server_error_log):
    assert server_error_log == "Status 500 from /clips/<slug:id>\nTraceback:\nKeyError"
