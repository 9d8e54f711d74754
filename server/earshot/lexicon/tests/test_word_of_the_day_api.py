import pytest

from earshot.clips.services import remove_recording
from earshot.clips.tests.factories import create_recording

pytestmark = pytest.mark.usefixtures("english_lexicon")


def get_word_of_the_day(client, date):
    return client.get("/word-of-the-day", {"lang": "en", "date": date}).json()["result"]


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
