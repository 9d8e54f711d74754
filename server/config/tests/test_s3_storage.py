"""Media on S3, configured through the environment, against moto's server on loopback."""

import httpx
import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from earshot.clips.services import remove_recording
from earshot.clips.tests.factories import build_clip_draft, create_recording

pytestmark = pytest.mark.django_db

MEDIA_CONTENT = b"0123456789"


@pytest.fixture
def video_url(s3_storage, client):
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
