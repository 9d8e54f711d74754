from concurrent.futures import ThreadPoolExecutor

import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import IntegrityError, connection

from earshot.clips.models import Clip, NormCount, Posting, Recording, Word
from earshot.clips.search.candidates import find_matches
from earshot.clips.selectors import count_clips, search_clips
from earshot.clips.services import remove_recording
from earshot.clips.tests.factories import build_clip_draft, create_recording
from earshot.text import Accent, Language

pytestmark = pytest.mark.django_db


def create_recording_with_files(version):
    names = [f"{version}.mp4", "thumbnail.jpg", f"{version}.m4a"]
    for name in names:
        default_storage.save(name, ContentFile(b"media"))
    clip = build_clip_draft("water", media_name=names[0], thumbnail_name=names[1])
    create_recording(clip, id="talk", extra_file_names=names[2:])


def list_stored_files():
    return sorted(default_storage.listdir("")[1])


def test_replacing_keeps_clip_ids():
    recording = create_recording("one", "two", id="talk")
    expected_ids = set(recording.clips.values_list("public_id"))

    create_recording("one", "two", id="talk")

    assert set(Clip.objects.values_list("public_id")) == expected_ids


def test_replacing_indexes_only_the_new_text():
    create_recording("old text", id="talk")
    create_recording("new text", id="talk")

    counts = {term: search_clips(term, Language.ENGLISH).count for term in ("old", "new", "text")}

    assert counts == count_clips(counts, Language.ENGLISH) == {"old": 0, "new": 1, "text": 1}


def test_replacing_moves_counts_to_the_new_accent():
    create_recording("water", id="talk", accent=Accent.US)
    create_recording("water", id="talk", accent=Accent.UK)

    assert list(NormCount.objects.values_list("accent", "clip_count")) == [("UK", 1)]


def test_replacing_deletes_only_the_files_that_are_no_longer_used(
    django_capture_on_commit_callbacks,
):
    create_recording_with_files("old")

    with django_capture_on_commit_callbacks(execute=True):
        create_recording_with_files("new")

    assert list_stored_files() == ["new.m4a", "new.mp4", "thumbnail.jpg"]


def test_failed_replacement_keeps_the_previous_version():
    create_recording("old", id="talk")

    with pytest.raises(IntegrityError):
        create_recording(build_clip_draft("new", offset_ms=-1), id="talk")

    assert search_clips("old", Language.ENGLISH).count == 1


def test_removing_leaves_no_rows_and_no_files(django_capture_on_commit_callbacks):
    create_recording_with_files("only")

    with django_capture_on_commit_callbacks(execute=True):
        remove_recording("talk")

    assert not any(model.objects.exists() for model in (Recording, Clip, Posting, Word, NormCount))
    assert list_stored_files() == []


def test_removing_keeps_the_counts_of_other_recordings():
    create_recording("water", id="talk")
    create_recording("water")

    remove_recording("talk")

    assert count_clips(["water"], Language.ENGLISH) == {"water": 1}


def test_removing_an_unknown_recording_returns_false():
    assert remove_recording("unknown") is False


@pytest.mark.django_db(transaction=True)
def test_concurrent_imports_neither_duplicate_nor_deadlock():
    words = [f"word{number}" for number in range(100)]

    def store_version(number):
        text = " ".join(words if number % 2 else reversed(words))
        try:
            create_recording(text, id=f"talk-{number % 3}")
        finally:
            connection.close()

    with ThreadPoolExecutor(6) as executor:
        list(executor.map(store_version, range(12)))

    assert set(count_clips(words, Language.ENGLISH).values()) == {3}
    assert search_clips("word7", Language.ENGLISH).count == 3


def test_search_finds_a_clip_that_is_replaced_while_it_runs(monkeypatch):
    create_recording("cold water", id="talk")
    pending_texts = ["water"]

    def find_then_replace(query):
        matches = find_matches(query)
        if pending_texts:
            create_recording(pending_texts.pop(), id="talk")
        return matches

    monkeypatch.setattr("earshot.clips.selectors.hits.find_matches", find_then_replace)

    assert [hit.token_index for hit in search_clips("water", Language.ENGLISH).hits] == [0]
