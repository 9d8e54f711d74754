from unittest.mock import patch

import pytest
from psycopg import Cursor

from earshot.clips.tests.factories import create_recording
from earshot.guides.selectors import MAX_HITS_PER_ENTRY
from earshot.guides.services import load_guides
from earshot.guides.tests.builders import CROISSANT, QUINOA, write_guide
from earshot.text import Accent, Language

pytestmark = pytest.mark.django_db


@pytest.fixture
def load_guide(tmp_path):
    def write_and_load(*entries, **header):
        write_guide(tmp_path, *entries, **header)
        load_guides(tmp_path)

    return write_and_load


def get_first_entry(client, **query):
    return client.get("/guides/food", query).json()["entries"][0]


def list_source_ids(entry):
    return [hit["clip"]["source"]["id"] for hit in entry["hits"]]


def test_list_has_the_summaries_of_one_language_by_position(client, load_guide):
    load_guide(QUINOA, guide_id="food", position=2, topic_key="food")
    load_guide(CROISSANT, guide_id="pastry", position=1, topic="Pastry")
    load_guide(QUINOA, guide_id="comida", lang="es")

    assert client.get("/guides", {"lang": "en"}).json() == [
        {"id": "pastry", "lang": "en", "topic": "Pastry", "topicKey": "", "entryCount": 1},
        {"id": "food", "lang": "en", "topic": "Food", "topicKey": "food", "entryCount": 1},
    ]


def test_list_takes_one_query(client, load_guide, django_assert_num_queries):
    load_guide(QUINOA)
    load_guide(CROISSANT, guide_id="pastry")

    with django_assert_num_queries(1):
        client.get("/guides")


@pytest.mark.parametrize(
    ("url", "name"), [("/guides?lang=it", "lang"), ("/guides/a?accent=NZ", "accent")]
)
def test_bad_parameter_is_named(client, url, name):
    response = client.get(url)

    assert response.status_code == 400
    assert name in response.content.decode()


def test_unknown_guide_is_not_found(client):
    assert client.get("/guides/missing").status_code == 404


@pytest.mark.parametrize(
    ("query", "expected_accents"),
    [({}, ["US", "UK"]), ({"accent": "UK"}, ["UK", "US"]), ({"accent": "AU"}, ["UK", "US"])],
)
def test_requested_accent_comes_first(client, load_guide, query, expected_accents):
    load_guide(CROISSANT)

    entry = get_first_entry(client, **query)

    assert [item["accent"] for item in entry["pronunciations"]] == expected_accents
    assert entry["ipa"] == entry["pronunciations"][0]["ipa"]


def test_clip_imported_after_the_guide_appears_in_its_entry(client, load_guide):
    load_guide(QUINOA)
    assert get_first_entry(client)["clipIds"] == []

    create_recording("I cooked quinoa")

    entry = get_first_entry(client)
    [hit] = entry["hits"]
    assert (entry["clipIds"], hit["tokenIndex"]) == ([hit["clipId"]], 2)


def test_real_voices_come_first_and_then_the_requested_accent(client, load_guide):
    load_guide(QUINOA)
    create_recording("quinoa", id="synthetic-uk", accent=Accent.UK, is_synthetic=True)
    create_recording("quinoa", id="real-us", accent=Accent.US)
    create_recording("quinoa", id="real-uk", accent=Accent.UK)

    entry = get_first_entry(client, accent="UK")

    assert list_source_ids(entry) == ["real-uk", "real-us", "synthetic-uk"]


def test_hits_are_limited(client, load_guide):
    load_guide(QUINOA)
    for accent in [Accent.US, Accent.UK] * MAX_HITS_PER_ENTRY:
        create_recording("quinoa", accent=accent)

    assert len(get_first_entry(client)["hits"]) == MAX_HITS_PER_ENTRY


def test_word_that_differs_in_a_diacritic_is_no_hit(client, load_guide):
    load_guide(QUINOA | {"term": "Kuchen", "ipa": "ˈkuːxən"}, lang="de")
    for recording_id in "Kuchen", "Küchen":
        create_recording(
            recording_id, id=recording_id, language=Language.GERMAN, accent=Accent.NONE
        )

    assert list_source_ids(get_first_entry(client)) == ["Kuchen"]


def test_homograph_has_no_clips(client, load_guide):
    load_guide(QUINOA | {"term": "Reading", "ipa": "ˈɹɛdɪŋ", "is_homograph": True})
    create_recording("I like reading")

    assert get_first_entry(client)["hits"] == []


@pytest.mark.parametrize("entry_count", [1, 10])
def test_detail_statement_count_does_not_grow(client, load_guide, entry_count):
    terms = [f"red {letter} quinoa" for letter in "abcdefghij"[:entry_count]]
    load_guide(*(QUINOA | {"term": term} for term in terms))
    create_recording(*terms)

    # Django's query log misses the clip index's statements, which bypass the ORM.
    with patch.object(Cursor, "execute", autospec=True, side_effect=Cursor.execute) as execute:
        client.get("/guides/food", {"accent": "US"})

    assert execute.call_count == 7
