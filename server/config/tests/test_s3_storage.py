"""Media on S3, configured through the environment, against moto's server on loopback."""

import json
import runpy

import httpx
import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from moto.server import ThreadedMotoServer

from earshot.clips.services import remove_recording
from earshot.clips.tests.factories import build_clip_draft, create_recording

pytestmark = pytest.mark.django_db

MEDIA_CONTENT = b"0123456789"
PUBLIC_READ_POLICY = {
    "Statement": [
        {
            "Effect": "Allow",
            "Principal": "*",
            "Action": "s3:GetObject",
            "Resource": "arn:aws:s3:::earshot-test/*",
        }
    ],
    "Version": "2012-10-17",
}


@pytest.fixture(scope="module")
def s3_endpoint_url():
    server = ThreadedMotoServer("127.0.0.1", port=0, verbose=False)
    server.start()
    yield f"http://127.0.0.1:{server.get_host_and_port()[1]}"
    server.stop()


@pytest.fixture
def video_url(s3_endpoint_url, settings, monkeypatch, client):
    environment = {
        "S3_BUCKET": "earshot-test",
        "S3_ENDPOINT_URL": s3_endpoint_url,
        "S3_REGION": "us-east-1",
        "S3_ACCESS_KEY_ID": "dummy",
        "S3_SECRET_ACCESS_KEY": "dummy",
        "S3_PUBLIC_URL": "",
        "AWS_EC2_METADATA_DISABLED": "true",
        "NO_PROXY": "127.0.0.1",
    }
    for name, value in environment.items():
        monkeypatch.setenv(name, value)
    settings.STORAGES = runpy.run_path(settings.BASE_DIR / "config/settings.py")["STORAGES"]
    default_storage.bucket.create()
    default_storage.bucket.Policy().put(Policy=json.dumps(PUBLIC_READ_POLICY))

    media_name = default_storage.save("clips/talk.mp4", ContentFile(MEDIA_CONTENT))
    create_recording(build_clip_draft("water", media_name=media_name), id="talk")
    return client.get("/search?q=water").json()["results"][0]["clip"]["videoUrl"]


def test_video_url_is_an_unsigned_url_of_the_store(video_url, s3_endpoint_url):
    assert video_url == f"{s3_endpoint_url}/earshot-test/clips/talk.mp4"


def test_video_is_served_with_range_type_and_cache_headers(video_url):
    response = httpx.get(video_url, headers={"Range": "bytes=2-4"})

    assert (response.status_code, response.content) == (206, b"234")
    assert response.headers["Content-Type"] == "video/mp4"
    assert "immutable" in response.headers["Cache-Control"]


def test_removing_a_recording_deletes_its_objects(video_url, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        remove_recording("talk")

    assert list(default_storage.bucket.objects.all()) == []
