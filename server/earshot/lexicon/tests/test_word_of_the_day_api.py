from datetime import date

import pytest

from earshot.clips.services import remove_recording
from earshot.clips.tests.factories import create_recording
from earshot.lexicon.services import OverrideDraft, replace_overrides
from earshot.lexicon.word_of_the_day import CYCLE_DAY_COUNT, MAX_CANDIDATE_COUNT
from earshot.text import Accent, Language

pytestmark = pytest.mark.usefixtures("english_lexicon")


def get_word_of_the_day(client, day):
    return client.get("/word-of-the-day", {"lang": "en", "date": day}).json()["result"]


def list_cycle_words(client):
    days = (date.fromordinal(CYCLE_DAY_COUNT + index) for index in range(CYCLE_DAY_COUNT))
    return [get_word_of_the_day(client, day)["word"] for day in days]


def test_word_of_the_day_is_null_without_clips(client):
    assert get_word_of_the_day(client, "2030-01-01") is None


def test_word_of_the_day_is_a_longer_defined_word(client):
    create_recording("it is a tomato xqzw")
    word = get_word_of_the_day(client, "2030-01-01")
    assert (word["word"], word["ipa"], word["clipCount"]) == ("tomato", "təˈmeɪtoʊ", 1)


def test_guide_term_is_preferred(client):
    replace_overrides([OverrideDraft("Givenchy", Language.ENGLISH, Accent.NONE, "ʒiˈvɑnʃi")])
    create_recording("a tomato in the Givenchy library")
    assert list_cycle_words(client) == ["Givenchy"] * CYCLE_DAY_COUNT


def test_word_of_several_real_speakers_is_preferred(client):
    create_recording("tomato library", "library")
    create_recording("tomato")
    assert list_cycle_words(client) == ["tomato"] * CYCLE_DAY_COUNT


def test_best_word_of_a_large_catalog_is_chosen_once_in_a_cycle(client):
    create_recording(" ".join(map(str, range(MAX_CANDIDATE_COUNT * CYCLE_DAY_COUNT))))
    create_recording("tomato", "tomato")
    assert list_cycle_words(client).count("tomato") == 1


def test_word_of_the_day_changes_with_the_date_alone(client):
    create_recording("tomato library schedule")
    dates = [f"2030-01-{day:02}" for day in range(1, 9)]
    words = [get_word_of_the_day(client, day)["word"] for day in dates]
    assert len(set(words)) > 1
    assert get_word_of_the_day(client, dates[0])["word"] == words[0]


def test_word_of_the_day_is_replaced_when_its_clips_are_removed(client):
    recording = create_recording("tomato")
    assert get_word_of_the_day(client, "2030-01-01")["word"] == "tomato"
    remove_recording(recording.id)
    create_recording("library")
    assert get_word_of_the_day(client, "2030-01-01")["word"] == "library"
