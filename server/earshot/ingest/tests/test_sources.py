import json

import pytest

from earshot.ingest.errors import IngestError
from earshot.ingest.items import RecordingItem
from earshot.ingest.limits import MAX_MEDIA_BYTES
from earshot.ingest.sources.common_voice import load_common_voice, map_accent
from earshot.ingest.sources.directory import load_media_directory
from earshot.ingest.sources.manifest import load_manifest
from earshot.ingest.tests.builders import build_entry, create_manifest
from earshot.text import Accent, Language

DEFAULTS = {"license": "CC0-1.0"}


def create_files(directory, *names):
    for name in names:
        (directory / name).parent.mkdir(exist_ok=True)
        (directory / name).write_text("content")


@pytest.mark.parametrize(
    ("overrides", "message"),
    [
        ({"license": " "}, "license: must not be blank"),
        ({"license": None}, "license: Field required"),
        ({"lang": "it"}, "lang: Input should be 'en', 'es', 'fr' or 'de' (got 'it')"),
        ({"lang": "es"}, "accent US applies to English"),
        ({"transcript": "missing.srt"}, "missing.srt: No such file or directory"),
        ({"transcript": "."}, "not a regular file"),
        ({"source_url": "javascript:alert(1)"}, "expected an http or https URL"),
        ({"id": "x" * 201}, "at most 200"),
    ],
)
def test_an_invalid_manifest_entry_is_named_with_its_cause(
    tmp_path, create_audio, overrides, message
):
    manifest = create_manifest(tmp_path, build_entry(create_audio("talk.wav"), **overrides))

    [error] = load_manifest(manifest, RecordingItem).errors

    assert "talk.wav" in error
    assert message in error


def test_a_repeated_id_keeps_the_first_entry(tmp_path, create_audio):
    entry = build_entry(create_audio("talk.wav"), title="First")

    batch = load_manifest(create_manifest(tmp_path, entry, entry | {"title": "2"}), RecordingItem)

    assert batch.items["talk"].title == "First"
    assert "already used" in batch.errors[0]


def test_a_file_past_the_size_limit_is_refused(tmp_path):
    with (tmp_path / "huge.mp4").open("wb") as sparse_file:
        sparse_file.truncate(MAX_MEDIA_BYTES + 1)
    manifest = create_manifest(tmp_path, build_entry(tmp_path / "huge.mp4"))

    assert "the limit is 8,000,000,000" in load_manifest(manifest, RecordingItem).errors[0]


def test_a_manifest_syntax_error_names_the_line(tmp_path):
    (tmp_path / "manifest.json").write_text('[\n{"id": "a",}]')

    with pytest.raises(IngestError, match=r"manifest\.json: not valid JSON: .* line 2"):
        load_manifest(tmp_path, RecordingItem)


def test_a_yt_dlp_directory_takes_its_details_from_info_json(tmp_path):
    create_files(tmp_path, "Mr. Fox [a1].webm", "Mr. Fox [a1].en-GB.vtt", "Mr. Fox [a1].de.vtt")
    info = {
        "id": "a1",
        "extractor_key": "Youtube",
        "title": "Mr. Fox",
        "uploader": "Ann",
        "license": "CC BY",
        "language": "en",
        "webpage_url": "https://example.org/a1",
    }
    (tmp_path / "Mr. Fox [a1].info.json").write_text(json.dumps(info))

    item = load_media_directory(tmp_path, DEFAULTS).items["Youtube-a1"]

    assert (item.title, item.speaker, item.license) == ("Mr. Fox", "Ann", "CC BY")
    assert item.source_url == "https://example.org/a1"
    assert item.transcript.name == "Mr. Fox [a1].en-GB.vtt"


def test_a_directory_takes_ids_from_paths_and_languages_from_names(tmp_path):
    create_files(tmp_path, "ann/1.mp3", "ann/1.fr.srt", "bob/1.MP4", "bob/1.en.txt", "._1.mp4")

    batch = load_media_directory(tmp_path, DEFAULTS | {"accent": "uk"})

    assert {item.id: (item.lang, item.accent) for item in batch.items.values()} == {
        "ann/1": (Language.FRENCH, Accent.NONE),
        "bob/1": (Language.ENGLISH, Accent.UK),
    }
    assert batch.errors == []


@pytest.mark.parametrize(
    ("names", "language", "message"),
    [
        ([], "en", "no transcript with the same name"),
        (["talk.de.vtt"], "en", "no transcript in the language en; found talk.de.vtt"),
        (["talk.de.vtt", "talk.en.vtt"], None, "choose one with --lang"),
    ],
)
def test_media_without_one_clear_transcript_is_reported(tmp_path, names, language, message):
    create_files(tmp_path, "talk.mp4", *names)

    [error] = load_media_directory(tmp_path, DEFAULTS | {"lang": language}).errors

    assert error.startswith("talk.mp4: ")
    assert message in error


def test_an_unmatched_quote_does_not_join_common_voice_rows(tmp_path):
    create_files(tmp_path, "clips/a.mp3", "clips/b.mp3")
    (tmp_path / "validated.tsv").write_text(
        "client_id\tpath\tsentence\taccents\tlocale\n"
        '01\ta.mp3\t"Stop, he said.\tAustralian English\ten\n'
        '02\tb.mp3\t"Say ""hi""."\t\ten\n'
    )

    batch = load_common_voice(tmp_path / "validated.tsv", {})

    assert [(item.id, item.text, item.accent) for item in batch.items.values()] == [
        ("a", '"Stop, he said.', Accent.AU),
        ("b", 'Say "hi".', Accent.NONE),
    ]


@pytest.mark.parametrize(
    ("description", "expected"),
    [
        ("us", Accent.US),
        ("United States English,Midwestern", Accent.US),
        ("England English|Scottish English", Accent.UK),
        ("United States English,England English", Accent.NONE),
        ("United States English,Canadian English", Accent.NONE),
        ("India and South Asia (India, Pakistan, Sri Lanka)", Accent.NONE),
        ("", Accent.NONE),
    ],
)
def test_common_voice_accents_are_mapped_only_when_unambiguous(description, expected):
    assert map_accent(description) == expected
