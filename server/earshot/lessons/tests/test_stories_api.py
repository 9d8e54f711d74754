import pytest

from earshot.clips.tests.factories import build_segments, create_recording
from earshot.lessons.levels import Level
from earshot.lessons.services.stories import StoryDraft, store_story
from earshot.lessons.story_statistics import compute_story_statistics
from earshot.lexicon.tests.factories import build_record, create_lexicon
from earshot.text import Accent, Language

pytestmark = pytest.mark.django_db


def create_story(story_id, level=Level.A1, language=Language.ENGLISH, text="Hello there."):
    segments = build_segments(text)
    statistics = compute_story_statistics(segments, language, Accent.NONE)
    store_story(
        create_recording(id=story_id, language=language, accent=Accent.NONE),
        StoryDraft(level, True, segments, statistics, questions=[], key_words=[]),
        media_name="story.mp4",
        thumbnail_name="story.jpg",
    )


def list_story_ids(client, **parameters):
    return [story["id"] for story in client.get("/stories", parameters).json()]


def test_stories_are_sorted_by_level(client):
    for story_id, level in ("a", Level.B2), ("b", Level.A1), ("c", Level.B1):
        create_story(story_id, level)

    assert list_story_ids(client) == ["b", "c", "a"]


def test_stories_are_filtered_by_language_and_level(client):
    create_story("other-level", Level.A1, Language.SPANISH)
    create_story("other-language", Level.B1, Language.ENGLISH)
    create_story("match", Level.B1, Language.SPANISH)

    assert list_story_ids(client, lang="es", level="B1") == ["match"]


def test_an_unknown_level_is_refused_by_name(client):
    response = client.get("/stories", {"level": "C3"})

    assert response.status_code == 400
    assert "level" in response.text


def test_the_list_takes_one_query_that_reads_no_transcript(client, django_assert_num_queries):
    for number in range(5):
        create_story(f"story-{number}")

    with django_assert_num_queries(1) as queries:
        response = client.get("/stories")

    assert "transcript" not in queries[0]["sql"] + response.text


@pytest.mark.parametrize("story_id", ["missing", "a%00b"])
def test_an_unknown_story_is_not_found(client, story_id):
    assert client.get(f"/stories/{story_id}").status_code == 404


def test_insights_judge_words_by_frequency_and_skip_names_and_numbers(client):
    create_lexicon(
        Language.ENGLISH,
        build_record("saw", frequency_rank=300),
        build_record("jacket", frequency_rank=2800, cefr_level="A1"),
        build_record("forgery", frequency_rank=9000),
    )
    create_story("a", text="Nora saw the jacket.\nThe forgery saw 1984 quokkas.")

    assert client.get("/stories/a").json()["insights"] == {
        "wordCount": 9,
        "wordsPerSentence": 4.5,
        "everydayWordShare": round(5 / 7, 3),
        "hardestWords": ["quokkas", "forgery"],
    }


def test_insights_have_no_word_figures_without_a_lexicon(client):
    create_story("a")

    insights = client.get("/stories/a").json()["insights"]

    assert (insights["everydayWordShare"], insights["hardestWords"]) == (None, [])
