import pytest

from earshot.clips.tests.factories import create_recording
from earshot.text import Accent, Language

pytestmark = pytest.mark.django_db


def get_completions(client, **parameters):
    results = client.get("/completions", parameters).json()["results"]
    return [(entry["word"], entry["clipCount"]) for entry in results]


def test_typed_word_comes_first_then_the_most_common(client):
    create_recording("cat category catch", "catch dog")

    assert get_completions(client, q="Cat") == [("cat", 1), ("catch", 2), ("category", 1)]


def test_prefix_ignores_diacritics(client):
    create_recording("une école", language=Language.FRENCH)

    assert get_completions(client, q="eco", lang="fr") == [("école", 1)]


def test_accent_limits_words_and_counts(client):
    create_recording("water watch", accent=Accent.US)
    create_recording("water", accent=Accent.UK)

    assert get_completions(client, q="wat", accent="UK") == [("water", 1)]


def test_phrase_is_completed_only_to_phrases_that_are_spoken(client):
    create_recording("good morning", "more more", "more")

    assert get_completions(client, q="good mor") == [("good morning", 1)]


def test_completions_are_limited_to_eight(client):
    create_recording(" ".join(f"w{number}" for number in range(20)))

    assert len(get_completions(client, q="w")) == 8


def test_text_without_words_has_no_completions(client):
    create_recording("water")

    assert get_completions(client, q="%") == []
