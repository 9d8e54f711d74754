import json

import pytest
from django.core.files.storage import default_storage
from PIL import Image, ImageColor

from earshot.ingest.media.covers import COVER_COLORS, save_cover
from earshot.ingest.removal import remove_source
from earshot.ingest.tests.builders import (
    create_manifest,
    create_word_timed_transcript,
    list_stored_files,
    run_command,
)
from earshot.lessons.models import Chapter

pytestmark = pytest.mark.usefixtures("run_jobs_inline")

SENTENCE = "Silver lanterns glowed beside quiet harbours."


@pytest.fixture
def import_book(tmp_path, create_audio):
    """Return a function that imports a book with one chapter for each dict of overrides."""
    create_audio("chapter.wav")
    create_word_timed_transcript(tmp_path / "chapter.json", {500: SENTENCE})

    def run_import(*chapters, **overrides):
        files = {"media": "chapter.wav", "transcript": "chapter.json"}
        book = {"id": "emma", "title": "Emma", "voice": "UK", "narrator": "Ada", "license": "CC0"}
        book |= {"chapters": [files | chapter for chapter in chapters], **overrides}
        return run_command("import_audiobooks", create_manifest(tmp_path, book))

    return run_import


def test_book_lists_its_chapters_in_order_of_index(import_book, client):
    import_book({"index": 10, "title": "Ten"}, {"index": 2})
    (book,) = client.get("/audiobooks").json()
    assert (book["title"], book["voice"], book["source"]["speaker"]) == ("Emma", "UK", "Ada")
    assert [(chapter["id"], chapter["title"]) for chapter in book["chapters"]] == [
        ("emma-chapter-2", "Chapter 2"),
        ("emma-chapter-10", "Ten"),
    ]


def test_chapter_has_all_that_offline_use_needs(import_book, client):
    import_book({})
    chapter = client.get("/chapters/emma-chapter-1").json()
    assert chapter["audioBytes"] == default_storage.size(Chapter.objects.get().media_name)
    assert chapter["transcript"][0]["text"] == SENTENCE
    assert "lanterns" in chapter["vocab"]
    assert all(item["ipa"] and item["sentence"] == SENTENCE for item in chapter["vocabulary"])


def test_sentences_become_searchable_clips(import_book, client):
    import_book({"title": "Dusk"})
    (hit,) = client.get("/search", {"q": "lanterns", "accent": "UK"}).json()["results"]
    assert hit["clip"]["source"]["title"] == "Emma: Dusk"


def test_authored_quiz_and_vocabulary_replace_generated_ones(import_book, client):
    question = {"prompt": "What glowed?", "options": ["Lanterns", "Coal"], "correctIndex": 0}
    import_book({"quiz": [question], "vocab": [{"word": "quiet", "meaning": "calm"}]})
    chapter = client.get("/chapters/emma-chapter-1").json()
    assert [question["prompt"] for question in chapter["quiz"]] == ["What glowed?"]
    assert [(item["word"], item["meaning"]) for item in chapter["vocabulary"]] == [
        ("quiet", "calm")
    ]


def test_missing_file_fails_only_its_chapter(import_book):
    has_succeeded, output = import_book({}, {"media": "missing.mp3"})
    assert not has_succeeded
    assert "emma, chapter 2" in output
    assert [chapter.index for chapter in Chapter.objects.all()] == [1]


def test_failed_alignment_lists_no_empty_book(import_book, client, tmp_path):
    (tmp_path / "chapter.txt").write_text(SENTENCE)
    has_succeeded, output = import_book({"transcript": "chapter.txt"})
    assert not has_succeeded
    assert "cannot be aligned" in output
    assert client.get("/audiobooks").json() == []


def test_book_without_a_license_is_refused(import_book):
    has_succeeded, output = import_book({}, license=None)
    assert not has_succeeded
    assert "license" in output


def test_repeated_import_changes_nothing(import_book, media_root):
    import_book({})
    stored_files = list_stored_files(media_root)
    _, output = import_book({})
    assert "unchanged 1" in output
    assert list_stored_files(media_root) == stored_files


def test_book_keeps_a_cover_when_its_first_chapter_is_removed(import_book, client):
    import_book({}, {})
    remove_source("emma-chapter-1")
    cover_name = Chapter.objects.get().cover_name
    assert client.get("/audiobooks").json()[0]["coverUrl"].endswith(cover_name)
    assert default_storage.exists(cover_name)


@pytest.mark.parametrize("chapter_id", ["emma-chapter-9", "a%00b"])
def test_unknown_chapter_is_not_found(client, chapter_id):
    assert client.get(f"/chapters/{chapter_id}").status_code == 404


def test_short_real_reading_gets_full_exercises(corpus_directory, tmp_path):
    directory = corpus_directory / "audiobooks"
    books = json.loads((directory / "manifest.json").read_text())
    book = next(book for book in books if book["id"] == "northanger-abbey-us")
    paths = {name: str(directory / book["chapters"][0][name]) for name in ("media", "transcript")}
    run_command("import_audiobooks", create_manifest(tmp_path, book | {"chapters": [paths]}))
    chapter = Chapter.objects.get()
    assert (len(chapter.questions), len(chapter.key_words)) == (5, 8)


def compute_luminance(channels):
    linear = [c / 12.92 if c <= 0.04045 else ((c + 0.055) / 1.055) ** 2.4 for c in channels]
    return 0.2126 * linear[0] + 0.7152 * linear[1] + 0.0722 * linear[2]


@pytest.mark.parametrize("color", COVER_COLORS)
def test_dimmed_white_text_is_readable_on_each_book_color(color):
    background = [channel / 255 for channel in ImageColor.getrgb(color)]
    text = [0.75 + 0.25 * channel for channel in background]
    assert (compute_luminance(text) + 0.05) / (compute_luminance(background) + 0.05) >= 4.5


@pytest.mark.parametrize("title", ["Emma", "W" * 300, "long title " * 90, "白鯨"])
def test_any_title_makes_a_cover(title, tmp_path):
    save_cover("book", title, "", tmp_path / "cover.webp")
    with Image.open(tmp_path / "cover.webp") as cover:
        assert cover.size == (480, 660)
