"""Schemathesis, seeded, over every operation in openapi.yaml."""

import pytest
import schemathesis
from django.conf import settings as django_settings
from django.core.signals import request_finished, request_started
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from earshot.clips.services import build_clip_id
from earshot.clips.tests.factories import create_recording

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(django_settings.BASE_DIR / "openapi.yaml")
schema.app = get_wsgi_application()


@pytest.fixture(autouse=True)
def catalog(db, settings):
    settings.ALLOWED_HOSTS = ["localhost"]
    create_recording("a 0 water", id="talk")
    # As Django's test client does: closing the connection would end the test's transaction.
    for signal in request_started, request_finished:
        signal.disconnect(close_old_connections)
    yield
    for signal in request_started, request_finished:
        signal.connect(close_old_connections)


@schema.parametrize()
@settings(max_examples=20, suppress_health_check=list(HealthCheck))
def test_generated_request_gets_a_documented_response(case):
    case.call_and_validate(checks=CHECKS)


@pytest.mark.parametrize(
    ("path", "parameters"),
    [
        ("/search", {"query": {"q": "water"}}),
        ("/search", {"query": {"q": "water", "accent": "AU"}}),
        ("/completions", {"query": {"q": "w"}}),
        ("/clips/{id}", {"path_parameters": {"id": build_clip_id("talk", 0)}}),
    ],
)
def test_response_with_content_matches_the_schema(path, parameters):
    response = schema[path]["GET"].Case(**parameters).call_and_validate(checks=CHECKS)

    assert response.status_code == 200
