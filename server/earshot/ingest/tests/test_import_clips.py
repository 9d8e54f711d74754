import shutil

import pytest
from django.core.files.storage import default_storage

from earshot.clips.models import Clip, Posting, Recording
from earshot.ingest import clip_import
from earshot.ingest.models import ImportJob
from earshot.ingest.tests.builders import (
    build_entry,
    create_manifest,
    create_media,
    create_word_timed_transcript,
    find_tone_start_ms,
    list_stored_files,
    run_command,
)

pytestmark = pytest.mark.usefixtures("run_jobs_inline")
DEFAULT_OPTIONS = ("--lang", "en", "--license", "CC0-1.0")


@pytest.fixture
def imported_manifest(tmp_path, create_audio):
    manifest = create_manifest(tmp_path, build_entry(create_audio("talk.wav")))
    assert run_command("import_clips", manifest)[0]
    return manifest


def test_a_hit_starts_where_the_word_sounds_in_the_delivered_clip(tmp_path, search):
    entry = build_entry(create_media(tmp_path / "talk.mp4", 30, marker_seconds=27.3))
    create_word_timed_transcript(tmp_path / "talk.json", {1000: "Silence.", 27_300: "Tone."})

    run_command("import_clips", create_manifest(tmp_path, entry))

    [hit] = search("tone")
    media_path = default_storage.path(Clip.objects.get(public_id=hit["clipId"]).media_name)
    assert hit["clip"]["source"]["offsetMs"] + hit["startMs"] == 27_300
    assert find_tone_start_ms(media_path) == pytest.approx(hit["startMs"], abs=2)


def test_a_real_recording_is_aligned_with_plain_text(corpus_directory, search):
    run_command("import_clips", corpus_directory / "video/grid-brbk7n.mp4", *DEFAULT_OPTIONS)

    [hit] = search("seven now")
    assert hit["clip"]["hasVideo"]
    assert hit["phonemes"][0]["symbol"] == "s"


def test_audio_gets_a_poster(imported_manifest):
    clip = Clip.objects.get()

    assert not clip.has_video
    assert default_storage.exists(clip.thumbnail_name)


def test_a_repeat_changes_nothing(imported_manifest, media_root):
    def take_snapshot():
        files = [(path, path.stat().st_mtime_ns) for path in list_stored_files(media_root)]
        return files, list(Clip.objects.values()), list(ImportJob.objects.values())

    snapshot = take_snapshot()
    _, output = run_command("import_clips", imported_manifest)

    assert "Imported 0, unchanged 1, failed 0" in output
    assert take_snapshot() == snapshot


def test_changed_input_replaces_words_and_files_and_keeps_the_clip_id(
    imported_manifest, create_audio, search, media_root
):
    clip_id = Clip.objects.get().public_id
    build_entry(create_audio("talk.wav", frequency_hz=880), "Goodbye.")

    run_command("import_clips", imported_manifest)

    assert search("hello") == []
    assert [hit["clipId"] for hit in search("goodbye")] == [clip_id]
    assert len(list_stored_files(media_root)) == 2


def test_a_repeat_restores_deleted_media(imported_manifest, media_root):
    shutil.rmtree(media_root / "recordings")

    run_command("import_clips", imported_manifest)

    assert default_storage.exists(Clip.objects.get().media_name)


def test_a_failed_reimport_keeps_the_previous_version(imported_manifest, search):
    (imported_manifest.parent / "talk.wav").write_bytes(b"not audio")

    assert not run_command("import_clips", imported_manifest)[0]
    assert len(search("hello")) == 1


def test_a_damaged_item_is_named_and_the_others_import(tmp_path, create_audio):
    (tmp_path / "damaged.mp4").write_bytes(b"not a video" * 50)
    entries = build_entry(tmp_path / "damaged.mp4"), build_entry(create_audio("talk.wav"))

    is_success, output = run_command("import_clips", create_manifest(tmp_path, *entries))

    assert not is_success
    assert "damaged.mp4: damaged or unsupported media" in output
    assert Recording.objects.get().id == "talk"


def test_a_failure_while_storing_leaves_no_files(tmp_path, create_audio, media_root, monkeypatch):
    def raise_error(*arguments):
        raise RuntimeError("constraint violated")

    monkeypatch.setattr(clip_import, "store_recording", raise_error)
    manifest = create_manifest(tmp_path, build_entry(create_audio("talk.wav")))

    assert "constraint violated" in run_command("import_clips", manifest)[1]
    assert list_stored_files(media_root) == []


@pytest.mark.parametrize("name", ["-y 100%d 'a';[b].wav", "concat:a|b.wav"])
def test_a_bare_file_name_is_neither_an_option_nor_a_protocol(
    tmp_path, create_audio, monkeypatch, name
):
    build_entry(create_audio(name))
    monkeypatch.chdir(tmp_path)

    run_command("import_clips", *DEFAULT_OPTIONS, f"./{name}")

    assert Recording.objects.get().id == name.removesuffix(".wav")


def test_a_media_file_without_language_and_licence_names_the_options(create_audio):
    build_entry(path := create_audio("talk.wav"))

    assert "talk.wav: --lang and --license must be given" in run_command("import_clips", path)[1]


def test_a_transcript_given_as_the_path_is_refused(tmp_path):
    (path := tmp_path / "talk.txt").write_text("Hello there.")

    assert "give the media file" in run_command("import_clips", path, *DEFAULT_OPTIONS)[1]


def test_an_id_cannot_place_files_outside_storage(tmp_path, create_audio, media_root):
    entry = build_entry(create_audio("talk.wav"), id="../../outside")

    run_command("import_clips", create_manifest(tmp_path, entry))

    assert len(list_stored_files(media_root / "recordings")) == 2


def test_another_recording_with_the_same_file_name_does_not_replace_the_first(create_audio):
    for name, frequency_hz in [("march/talk.wav", 440), ("april/talk.wav", 880)]:
        path = create_audio(name, frequency_hz)
        build_entry(path)
        run_command("import_clips", path.parent, *DEFAULT_OPTIONS)

    assert Recording.objects.count() == 2


def test_a_recording_keeps_its_id_after_a_failed_reimport(create_audio, search):
    first_path, second_path = create_audio("march/talk.wav"), create_audio("april/talk.wav", 880)
    build_entry(first_path)
    build_entry(second_path, "Goodbye.")
    run_command("import_clips", first_path, *DEFAULT_OPTIONS)
    first_path.write_bytes(b"not audio")
    run_command("import_clips", first_path, *DEFAULT_OPTIONS)

    run_command("import_clips", second_path, *DEFAULT_OPTIONS)

    assert (len(search("hello")), len(search("goodbye"))) == (1, 1)


def test_remove_recording_deletes_rows_and_files(imported_manifest, media_root):
    assert run_command("remove_recording", "talk")[0]

    assert not any(model.objects.exists() for model in (Recording, Clip, Posting, ImportJob))
    assert list_stored_files(media_root) == []


def test_remove_recording_names_an_unknown_id():
    assert run_command("remove_recording", "talk") == (False, "No recording has the id talk")


def test_retry_imports_a_corrected_file(tmp_path, create_audio):
    (tmp_path / "talk.wav").write_bytes(b"not audio")
    run_command("import_clips", create_manifest(tmp_path, build_entry(tmp_path / "talk.wav")))
    create_audio("talk.wav")

    assert run_command("retry_import_jobs")[0]
    assert "1 succeeded, 0 failed" in run_command("print_import_progress")[1]


@pytest.mark.parametrize(
    "command",
    ["import_clips talks", "remove_recording talk", "print_import_progress", "print_catalog_stats"],
)
def test_an_unusable_database_is_reported_at_once(monkeypatch, command):
    monkeypatch.setattr(ImportJob._meta, "db_table", "table_without_migration")

    assert "Check DATABASE_URL and run migrate" in run_command(*command.split())[1]


def test_an_id_of_another_kind_of_import_is_refused(imported_manifest):
    ImportJob.objects.update(kind="stories")

    assert (
        "already used by an import of stories" in run_command("import_clips", imported_manifest)[1]
    )
