from io import StringIO

import pytest
from django.core.management import CommandError, call_command

from earshot.guides import services
from earshot.guides.tests.builders import CROISSANT, QUINOA, write_audio, write_guide

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def loaded_guide(db, tmp_path):
    write_guide(tmp_path, QUINOA, CROISSANT)
    write_audio(tmp_path)
    services.load_guides(tmp_path)


def list_stored_audio(media_root):
    return sorted(path.read_text(encoding="utf-8") for path in media_root.rglob("*.m4a"))


@pytest.mark.parametrize(("accent", "expected_ipa"), [("US", "kɹəˈsɑnt"), ("UK", "ˈkwæsɒn")])
def test_entry_overrides_the_lexicon_in_each_accent(client, accent, expected_ipa):
    body = client.get("/pronunciation/en/croissant", {"accent": accent}).json()

    assert (body["ipa"], body["isEstimated"]) == (expected_ipa, False)


def test_lexicon_serves_the_audio_of_the_entry(client):
    expected_url = client.get("/guides/food").json()["entries"][0]["audioUrl"]

    assert expected_url.endswith(".m4a")
    assert client.get("/pronunciation/en/quinoa").json()["audioUrl"] == expected_url


def test_repeated_load_changes_nothing(client, tmp_path, media_root):
    expected = (client.get("/guides/food").json(), list_stored_audio(media_root))

    services.load_guides(tmp_path)

    assert (client.get("/guides/food").json(), list_stored_audio(media_root)) == expected


def test_removed_entry_loses_its_override_and_audio(client, tmp_path, media_root):
    write_guide(tmp_path, QUINOA)

    services.load_guides(tmp_path)

    assert client.get("/pronunciation/en/croissant").json()["audioUrl"] is None
    assert list_stored_audio(media_root) == ["ˈkinwɑ"]


def test_invalid_file_fails_the_command_and_keeps_the_loaded_guides(client, tmp_path):
    expected = client.get("/guides/food").json()
    write_guide(tmp_path, QUINOA | {"ipa": "123"})

    with pytest.raises(CommandError, match=r"food\.toml: entry 1 \(quinoa\)"):
        call_command("load_guides", tmp_path)

    assert client.get("/guides/food").json() == expected


def test_failure_while_storing_keeps_the_rows_and_files(client, tmp_path, media_root):
    expected = (client.get("/guides/food").json(), list_stored_audio(media_root))
    write_guide(tmp_path, QUINOA | {"ipa": "kɪˈnoʊə"}, CROISSANT)
    write_audio(tmp_path)
    [unreadable_path] = (tmp_path / "audio" / "en-GB").iterdir()
    unreadable_path.unlink()
    unreadable_path.mkdir()

    with pytest.raises(CommandError, match="croissant"):
        call_command("load_guides", tmp_path)

    assert (client.get("/guides/food").json(), list_stored_audio(media_root)) == expected


def test_changed_ipa_gets_a_warning_and_not_the_old_audio(client, tmp_path):
    write_guide(tmp_path, QUINOA | {"ipa": "kɪˈnoʊə"})
    stderr = StringIO()

    call_command("load_guides", tmp_path, stderr=stderr)

    assert "quinoa /kɪˈnoʊə/ has no audio" in stderr.getvalue()
    assert client.get("/guides/food").json()["entries"][0]["audioUrl"] is None
