import pytest

from earshot.clips.services import build_clip_id
from earshot.clips.tests.factories import build_clip_draft, create_recording

pytestmark = pytest.mark.django_db


def test_clip_has_its_transcript_media_and_source(client):
    clip = build_clip_draft("Hi!", offset_ms=8000, media_name="clips/a b.mp4")
    create_recording(clip, id="talk", title="A talk", speaker="Ada")
    clip_id = build_clip_id("talk", 0)

    assert client.get(f"/clips/{clip_id}").json() == {
        "id": clip_id,
        "lang": "en",
        "accent": "US",
        "videoUrl": "http://testserver/media/clips/a%20b.mp4",
        "thumbnailUrl": "http://testserver/media/clips/clip.jpg",
        "durationMs": 300,
        "hasVideo": True,
        "verified": True,
        "isSynthetic": False,
        "transcript": [
            {
                "startMs": 0,
                "endMs": 300,
                "text": "Hi!",
                "startsParagraph": False,
                "tokens": [{"text": "Hi", "norm": "hi", "startMs": 0, "endMs": 300}],
            }
        ],
        "source": {
            "id": "talk",
            "offsetMs": 8000,
            "title": "A talk",
            "speaker": "Ada",
            "license": "CC0-1.0",
            "attribution": "Test catalog",
            "url": "https://example.org/recording",
        },
    }


@pytest.mark.parametrize("clip_id", ["unknown", "a%00b", "😀"])
def test_unknown_clip_gets_404(client, clip_id):
    assert client.get(f"/clips/{clip_id}").status_code == 404


def test_batch_keeps_the_requested_order_and_omits_missing_clips(client):
    create_recording("one", "two", id="talk")
    first_id, second_id = build_clip_id("talk", 0), build_clip_id("talk", 1)

    body = client.get("/clips", {"ids": f"{second_id},missing,{first_id}"}).json()

    assert [clip["id"] for clip in body["results"]] == [second_id, first_id]


def test_batch_of_more_than_50_gets_400(client):
    response = client.get("/clips", {"ids": ",".join(["a"] * 51)})

    assert response.json() == {"ids": ["Expected at most 50 ids, got 51."]}
