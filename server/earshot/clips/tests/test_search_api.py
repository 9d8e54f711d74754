import pytest

from earshot.clips.services import build_clip_id
from earshot.clips.tests.factories import build_clip_draft, create_recording
from earshot.text import Accent

pytestmark = pytest.mark.django_db


def test_hit_has_the_times_and_phonemes_of_the_term(client):
    create_recording("I go home", id="talk")

    [hit] = client.get("/search", {"q": "Go", "lang": "en"}).json()["results"]

    assert {name: value for name, value in hit.items() if name != "clip"} == {
        "clipId": build_clip_id("talk", 0),
        "term": "Go",
        "startMs": 300,
        "endMs": 600,
        "tokenIndex": 1,
        "tokenCount": 1,
        "isVerified": True,
        "phonemes": [
            {"symbol": "g", "startMs": 300, "endMs": 450},
            {"symbol": "o", "startMs": 450, "endMs": 600},
        ],
    }


def test_hit_embeds_the_same_clip_as_the_clip_endpoint(client):
    create_recording("I go home")

    [hit] = client.get("/search", {"q": "home"}).json()["results"]

    assert hit["clip"] == client.get(f"/clips/{hit['clipId']}").json()


@pytest.mark.parametrize(
    "clip",
    [
        build_clip_draft("water", unverified_token_indexes=[0]),
        build_clip_draft("water", is_verified=False),
    ],
)
def test_hit_is_unverified_if_its_word_or_its_clip_is(client, clip):
    create_recording(clip)

    [hit] = client.get("/search", {"q": "water"}).json()["results"]

    assert hit["isVerified"] is False


@pytest.mark.parametrize("term", ["schedule", "a tight schedule", "on a tight schedule"])
def test_empty_accent_filter_names_the_accents_that_have_hits(client, term):
    create_recording("on a tight schedule", "on a tight schedule too", accent=Accent.UK)

    body = client.get("/search", {"q": term, "accent": "AU"}).json()

    assert (body["count"], body["otherAccents"]) == (0, [{"accent": "UK", "count": 2}])


def test_next_links_visit_every_clip_once(client):
    create_recording(*["R&D"] * 12)
    create_recording(*["R&D"] * 11)

    clip_ids, url = [], "/search?q=R%26D"
    while url:
        body = client.get(url).json()
        clip_ids += [hit["clipId"] for hit in body["results"]]
        url = body["next"]

    assert len(clip_ids) == len(set(clip_ids)) == body["count"] == 23


def test_page_past_the_end_is_empty(client):
    create_recording("water")

    body = client.get("/search", {"q": "water", "page": 100_000}).json()

    assert (body["count"], body["results"], body["next"]) == (1, [], None)


@pytest.mark.parametrize(("clip_count", "is_capped"), [(1000, False), (1001, True)])
def test_count_is_capped_at_1000_and_says_so(client, clip_count, is_capped):
    create_recording(*[build_clip_draft("a")] * clip_count)

    body = client.get("/search", {"q": "a", "page": 100}).json()

    assert (body["count"], body["isCountCapped"], body["next"]) == (1000, is_capped, None)


@pytest.mark.parametrize(
    ("parameters", "expected_name"),
    [
        ({}, "q"),
        ({"q": "   "}, "q"),
        ({"q": "a" * 81}, "q"),
        ({"q": "a\x00b"}, "q"),
        ({"q": "a", "lang": "it"}, "lang"),
        ({"q": "a", "accent": "none"}, "accent"),
        ({"q": "a", "page": "0"}, "page"),
        ({"q": "a", "page": "two"}, "page"),
        ({"q": "a", "page": "9" * 30}, "page"),
    ],
)
def test_bad_parameter_gets_400_with_its_name(client, parameters, expected_name):
    response = client.get("/search", parameters)

    assert (response.status_code, list(response.json())) == (400, [expected_name])


@pytest.mark.parametrize("term", ["😀" * 80, "?!", "%", "_", "'; --", "水", "a " * 40, "\\"])
def test_unusual_term_finds_nothing(client, term):
    create_recording("water")

    response = client.get("/search", {"q": term, "accent": "US"})

    assert (response.status_code, response.json()["count"]) == (200, 0)
