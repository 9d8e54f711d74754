"""From a subtitle file as people have it, through the aligner, to a search."""

import subprocess

import pytest

from earshot.clips.models import Posting
from earshot.ingest.tests.builders import run_command

pytestmark = pytest.mark.usefixtures("run_jobs_inline")

ROLLING_CAPTIONS = """WEBVTT

00:00.000 --> 00:01.500
the<00:00.200><c> garden</c><00:00.600><c> is</c><00:00.800><c> green</c>

00:01.500 --> 00:01.510
the garden is green

00:01.510 --> 00:03.000
the garden is green
and<00:01.800><c> very</c><00:02.100><c> quiet</c>
"""


def synthesize_speech(path, text, voice="en-us"):
    subprocess.run(["espeak-ng", "-v", voice, "-s", "140", "-w", path, text], check=True)


def build_srt(text):
    return f"1\n00:00:00,000 --> 00:00:03,000\n{text}\n"


def import_path(path, language="en"):
    return run_command("import_clips", path, "--lang", language, "--license", "CC0-1.0")


def test_a_word_of_rolling_captions_is_indexed_once(tmp_path, search):
    synthesize_speech(tmp_path / "talk.wav", "the garden is green, and very quiet")
    (tmp_path / "talk.vtt").write_text(ROLLING_CAPTIONS)

    import_path(tmp_path)

    [hit] = search("garden")
    words = [token["text"] for segment in hit["clip"]["transcript"] for token in segment["tokens"]]
    assert words == ["the", "garden", "is", "green", "and", "very", "quiet"]


def test_a_bare_file_name_finds_the_subtitles_beside_it(tmp_path, monkeypatch, search):
    synthesize_speech(tmp_path / "talk.wav", "the garden is green")
    (tmp_path / "talk.vtt").write_text("WEBVTT\n\n00:00.000 --> 00:02.000\nThe garden is green.\n")
    monkeypatch.chdir(tmp_path)

    import_path("talk.wav")

    assert len(search("garden")) == 1


def test_windows_1252_subtitles_import_beside_a_damaged_file(tmp_path, search):
    sentence = "Mi hermana vive aquí desde el verano."
    synthesize_speech(tmp_path / "charla.wav", sentence, voice="es")
    (tmp_path / "damaged.mp4").write_bytes(b"not a video" * 50)
    for stem in ("charla", "damaged"):
        (tmp_path / f"{stem}.srt").write_bytes(build_srt(sentence).encode("cp1252"))

    _, output = import_path(tmp_path, "es")

    assert "damaged.mp4: damaged or unsupported media" in output
    assert len(search("aquí", "es")) == 1


def test_subtitles_without_words_fail_and_index_nothing(tmp_path, create_audio):
    (tmp_path / "talk.srt").write_text(build_srt("[music]"))

    is_success, output = import_path(create_audio("talk.wav"))

    assert not is_success
    assert "talk.srt: the transcript has no spoken words" in output
    assert not Posting.objects.exists()
