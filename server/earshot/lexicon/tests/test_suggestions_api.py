import pytest

from earshot.clips.tests.factories import create_recording
from earshot.text import Accent

pytestmark = pytest.mark.usefixtures("english_lexicon")


def get_suggestions(client, term, **query):
    results = client.get("/suggestions", {"q": term, **query}).json()["results"]
    return [(item["word"], item["suggestionKind"]) for item in results]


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
