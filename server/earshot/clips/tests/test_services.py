from concurrent.futures import ThreadPoolExecutor
from contextlib import closing

import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import IntegrityError, connection, transaction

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
        with closing(connection):
            create_recording(text, id=f"talk-{number % 3}")

    with ThreadPoolExecutor(6) as executor:
        list(executor.map(store_version, range(12)))

    assert set(count_clips(words, Language.ENGLISH).values()) == {3}
    assert search_clips("word7", Language.ENGLISH).count == 3


@pytest.mark.django_db(transaction=True)
def test_search_returns_the_previous_version_until_an_import_commits():
    def search_in_other_session():
        with closing(connection):
            return [
                [hit.token_index for hit in search_clips(term, Language.ENGLISH).hits]
                for term in ("water", "cold", "hot", "a glass of cold water")
            ]

    create_recording("a glass of cold water", id="talk")

    with ThreadPoolExecutor(1) as executor:
        with transaction.atomic():
            create_recording("hot water", "water", id="talk")
            results_before_commit = executor.submit(search_in_other_session).result()
        results_after_commit = executor.submit(search_in_other_session).result()

    assert results_before_commit == [[4], [3], [], [0]]
    assert results_after_commit == [[1, 0], [], [0], []]


@pytest.mark.django_db(transaction=True)
def test_every_hit_is_the_term_while_recordings_are_replaced():
    def replace_recordings():
        with closing(connection):
            for number in range(30):
                create_recording("very " * number + "cold water", id=f"talk-{number % 3}")

    with ThreadPoolExecutor(1) as executor:
        replacement = executor.submit(replace_recordings)
        pages = [search_clips("water", Language.ENGLISH)]
        while not replacement.done():
            pages.append(search_clips("water", Language.ENGLISH))
        replacement.result()
    pages.append(search_clips("water", Language.ENGLISH))

    for page in pages:
        assert len({hit.clip.source.id for hit in page.hits}) == len(page.hits)
        assert all([phoneme.symbol for phoneme in hit.phonemes] == [*"water"] for hit in page.hits)
    assert len(pages[-1].hits) == 3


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
