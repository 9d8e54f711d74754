from itertools import pairwise

import pytest
from django.conf import settings

from earshot.ingest.exercise_entries import locate_key_words, locate_questions
from earshot.ingest.kinds.stories import StoryItem
from earshot.ingest.media.decoding import decode_media
from earshot.ingest.media.delivery_format import is_delivery_format
from earshot.ingest.media.encoding import encode_range
from earshot.ingest.media.probe import probe_media
from earshot.ingest.sources.manifest import load_manifest
from earshot.ingest.tests.builders import (
    FRAME_RATE,
    build_entry,
    create_manifest,
    create_media,
    find_tone_start_ms,
    find_white_frame_ms,
    list_stored_files,
    run_command,
)
from earshot.ingest.transcripts.reader import read_transcript
from earshot.lessons.levels import Level
from earshot.lessons.models import Story
from earshot.lessons.story_statistics import compute_story_statistics
from earshot.text import Language

pytestmark = pytest.mark.usefixtures("run_jobs_inline")

QUESTION = {"prompt": "Who is there?", "options": ["Nora", "Nobody"], "correctIndex": 0}


@pytest.fixture
def import_story(tmp_path, create_audio):
    """Return a function that imports a story, and returns its success and the output."""

    def run_import(**overrides):
        fields = {"level": "A1", "quiz": [QUESTION]} | overrides
        entry = build_entry(create_audio("story.wav"), "Nora is there.", **fields)
        return run_command("import_stories", create_manifest(tmp_path, entry))

    return run_import


def test_a_story_is_served_with_its_exercises_timed(import_story, client):
    import_story(
        quiz=[QUESTION | {"evidence": "Nora is there."}, QUESTION],
        vocab=[{"word": "there", "meaning": "in that place"}],
    )

    story = client.get("/stories/story").json()

    assert [(item["startMs"], item["endMs"]) for item in story["quiz"]] == [
        (500, 1100),
        (None, None),
    ]
    assert [(item["meaning"], item["startMs"]) for item in story["vocabulary"]] == [
        ("in that place", 900)
    ]


def test_the_sentences_of_a_story_are_searchable(import_story, client):
    import_story()

    hits = client.get("/search", {"q": "Nora"}).json()["results"]

    assert [hit["clip"]["source"]["id"] for hit in hits] == ["story"]


def test_a_changed_story_replaces_the_stored_one(import_story):
    import_story()
    import_story(level="b1")

    assert [story.level for story in Story.objects.all()] == [Level.B1]


def test_removing_the_recording_removes_the_story_and_its_files(import_story, media_root):
    import_story()

    run_command("remove_recording", "story")

    assert (Story.objects.count(), list_stored_files(media_root)) == (0, [])


@pytest.mark.parametrize(
    ("change", "file_name", "expected_cause"),
    [
        ({"correctIndex": 2}, "manifest.json", "correctIndex is 2; expected 0 to 1"),
        ({"options": ["Nora"]}, "manifest.json", "options: List should have at least 2"),
        ({"options": ["Nora", "Nora"]}, "manifest.json", "options has a duplicate"),
        ({"evidence": "Tom is here."}, "story.json", "evidence 'Tom is here.' is not in"),
    ],
)
def test_an_invalid_question_is_refused_by_file_and_number(
    import_story, change, file_name, expected_cause
):
    has_succeeded, output = import_story(quiz=[QUESTION, QUESTION | change])

    assert (has_succeeded, Story.objects.count()) == (False, 0)
    assert file_name in output
    assert f"question 2 ('Who is there?'): {expected_cause}" in output


def test_a_story_without_questions_is_refused(import_story):
    has_succeeded, output = import_story(quiz=[])

    assert not has_succeeded
    assert "quiz" in output


def test_a_copied_video_track_stays_in_sync_between_keyframes(tmp_path):
    source = decode_media(
        probe_media(create_media(tmp_path / "a.mkv", 4, marker_seconds=3)), tmp_path
    )
    delivery_path = encode_range(source, 0, source.duration_ms, tmp_path / "whole").path
    media = decode_media(probe_media(delivery_path), tmp_path)
    assert is_delivery_format(media)

    clip = encode_range(media, 1230, 3800, tmp_path / "clip", allow_stream_copy=True)

    expected_ms = find_tone_start_ms(delivery_path) - 1230
    assert find_tone_start_ms(clip.path) == pytest.approx(expected_ms, abs=2)
    assert find_white_frame_ms(clip.path) == pytest.approx(expected_ms, abs=1000 / FRAME_RATE)


@pytest.fixture(scope="module")
def bundled_stories():
    batch = load_manifest(settings.BASE_DIR.parent / "content/stories", StoryItem)
    assert batch.errors == []
    return [
        (item, read_transcript(item.transcript, item.lang).timed_segments)
        for item in batch.items.values()
    ]


def test_the_exercises_of_the_bundled_stories_match_their_transcripts(bundled_stories):
    for item, segments in bundled_stories:
        questions = locate_questions(item.quiz, segments)
        assert [question.start_ms is not None for question in questions] == [True] * 5, item.id
        assert 6 <= len(locate_key_words(item.vocab, segments)) <= 8, item.id


@pytest.mark.parametrize("language", Language)
def test_tempo_and_difficulty_of_the_bundled_stories_rise_with_level(bundled_stories, language):
    statistics_by_level = {level: [] for level in Level}
    for item, segments in bundled_stories:
        if item.lang == language:
            statistics = compute_story_statistics(segments, item.lang, item.accent)
            statistics_by_level[item.level].append(statistics)

    for easier, harder in pairwise(statistics_by_level.values()):
        assert max(story.words_per_minute for story in easier) < min(
            story.words_per_minute for story in harder
        )
        assert min(story.reading_ease for story in easier) > max(
            story.reading_ease for story in harder
        )


def test_a_real_video_stays_in_sync_to_its_end(corpus_directory, tmp_path, media_root, client):
    """Aligning the delivered file again must give the stored word times."""
    directory = corpus_directory / "video"
    fields = {"lang": "de", "license": "CC BY", "level": "B1", "quiz": [QUESTION]}
    fields["transcript"] = str(directory / "srf-tauben.srt")

    def import_video(story_id, media_path):
        entry = fields | {"id": story_id, "media": str(media_path)}
        run_command("import_stories", create_manifest(tmp_path, entry))
        transcript = client.get(f"/stories/{story_id}").json()["transcript"]
        return [token["startMs"] for segment in transcript for token in segment["tokens"]]

    stored_times = import_video("source", directory / "srf-tauben.mp4")
    delivered_times = import_video("delivered", media_root / Story.objects.get().media_name)

    # The last subtitle cue lasts from 26,868 to 31,017 ms.
    assert 26_868 < stored_times[-1] < 31_017
    assert delivered_times[-7:] == pytest.approx(stored_times[-7:], abs=30)
