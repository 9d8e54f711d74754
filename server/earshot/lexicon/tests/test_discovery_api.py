"""The batch lookup, suggestions, the word of the day and the common words."""

import pytest

from earshot.clips.services import remove_recording
from earshot.clips.tests.factories import create_recording
from earshot.lexicon import entries, overrides
from earshot.lexicon.serializers import MAX_BATCH_TERM_COUNT, TermSummariesSerializer
from earshot.lexicon.services import OverrideDraft, replace_overrides
from earshot.lexicon.tests.schema import assert_matches_serializer
from earshot.text import Accent, Language

pytestmark = pytest.mark.usefixtures("english_lexicon")


def post_terms(client, terms):
    body = {"lang": "en", "terms": terms}
    return client.post("/pronunciations", body, content_type="application/json")


def get_suggestions(client, term, **query):
    results = client.get("/suggestions", {"q": term, **query}).json()["results"]
    return [(item["word"], item["suggestionKind"]) for item in results]


def get_word_of_the_day(client, date):
    return client.get("/word-of-the-day", {"lang": "en", "date": date}).json()["result"]


def test_batch_has_a_summary_for_each_distinct_term_in_order(client):
    create_recording("cold water")
    body = post_terms(client, ["water", "😀", "went", "water"]).json()
    assert_matches_serializer(body, TermSummariesSerializer())
    assert [(item["term"], item["ipa"], bool(item["bestHit"])) for item in body["results"]] == [
        ("water", "ˈwɔtɚ", True),
        ("😀", None, False),
        ("went", "wɛnt", False),
    ]


def test_batch_query_count_does_not_grow_with_the_terms(client, monkeypatch):
    statements = []
    fetch_rows = entries.fetch_rows

    def record_statement(statement, parameters):
        statements.append(statement)
        return fetch_rows(statement, parameters)

    for module in (entries, overrides):
        monkeypatch.setattr(module, "fetch_rows", record_statement)
    post_terms(client, ["went", "children", *(f"word{number}" for number in range(100))])
    assert len(statements) == 3


@pytest.mark.parametrize(
    "terms",
    [["a"] * (MAX_BATCH_TERM_COUNT + 1), ["a " * 40] * 26, [1] * 100_000],
    ids=["terms", "words", "bytes"],
)
def test_batch_over_a_limit_is_refused(client, terms):
    response = post_terms(client, terms)
    assert (response.status_code, list(response.json())) == (400, ["terms"])


def test_misspelling_suggests_the_spoken_word(client):
    create_recording("we receive letters")
    assert get_suggestions(client, "recieve") == [("receive", "spelling")]


def test_sound_alike_is_suggested_only_if_it_has_clips(client):
    create_recording("good night")
    assert get_suggestions(client, "nite") == [("night", "soundAlike")]


def test_suggestions_respect_the_accent(client):
    create_recording("good night", accent=Accent.US)
    assert get_suggestions(client, "nite", accent="UK") == []


def test_obscenity_is_not_suggested(client):
    create_recording("fuck", "good luck")
    assert get_suggestions(client, "duck") == [("luck", "spelling")]


def test_phrase_is_corrected_and_its_words_are_offered(client):
    create_recording("a glass of cold water")
    expected = [("cold water", "spelling"), ("cold", "phraseWord")]
    assert get_suggestions(client, "cold watr") == expected


def test_word_of_the_day_is_null_without_clips(client):
    assert get_word_of_the_day(client, "2030-01-01") is None


def test_word_of_the_day_is_a_longer_defined_word(client):
    create_recording("it is a tomato xqzw")
    word = get_word_of_the_day(client, "2030-01-01")
    assert (word["word"], word["ipa"], word["clipCount"]) == ("tomato", "təˈmeɪtoʊ", 1)


def test_word_of_the_day_changes_with_the_date_alone(client):
    create_recording("tomato library schedule")
    dates = [f"2030-01-{day:02}" for day in range(1, 9)]
    words = [get_word_of_the_day(client, date)["word"] for date in dates]
    assert len(set(words)) > 1
    assert get_word_of_the_day(client, dates[0])["word"] == words[0]


def test_word_of_the_day_is_replaced_when_its_clips_are_removed(client):
    recording = create_recording("tomato")
    assert get_word_of_the_day(client, "2030-01-01")["word"] == "tomato"
    remove_recording(recording.id)
    create_recording("library")
    assert get_word_of_the_day(client, "2030-01-01")["word"] == "library"


def test_common_words_omit_names_and_list_guide_terms(client):
    replace_overrides([OverrideDraft("Nice", Language.ENGLISH, Accent.NONE, "nis")])
    body = client.get("/common-words", {"lang": "en"}).json()
    assert "water" in body["words"]
    assert "paris" not in {word.lower() for word in body["words"]}
    assert body["guideTerms"] == ["Nice"]


@pytest.mark.parametrize(("lang", "expected"), [("en", "max-age=86400"), ("fr", "max-age=0")])
def test_common_words_are_cacheable_once_loaded(client, lang, expected):
    assert expected in client.get("/common-words", {"lang": lang})["Cache-Control"]
