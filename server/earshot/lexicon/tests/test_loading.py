import codecs
import gzip
import json
from io import StringIO

import pytest
from django.core.management import CommandError, call_command

from earshot.lexicon.loading import is_language_current, replace_language
from earshot.lexicon.models import Entry
from earshot.lexicon.selectors import describe_terms
from earshot.lexicon.sources.wiktextract import read_wiktextract
from earshot.lexicon.tests.factories import build_record, create_lexicon
from earshot.text import Accent, Language

pytestmark = pytest.mark.django_db

FALCON = {
    "word": "falcon",
    "lang_code": "en",
    "pos": "noun",
    "sounds": [
        {"ipa": "/ˈfɒlkən/", "tags": ["Received-Pronunciation"]},
        {"ipa": "/ˈfælkən/", "tags": ["US"]},
        {"ipa": "/ˈfoːlkən/", "tags": ["Australia"]},
    ],
    "senses": [{"glosses": ["A bird of prey."], "synonyms": [{"word": "hawk"}]}],
}
FALCONS = {"word": "falcons", "lang_code": "en", "senses": [{"form_of": [{"word": "falcon"}]}]}


@pytest.fixture(autouse=True)
def _create_lexicons(settings, tmp_path):
    settings.THESAURUS_DIRECTORY = tmp_path
    for language in Language:
        create_lexicon(language, build_record("hotel", "An inn."))


def encode_lines(*entries):
    return "".join(f"{json.dumps(entry)}\n" for entry in entries).encode()


@pytest.fixture
def load_extract(tmp_path):
    def run_command(content, name="extract.jsonl"):
        (tmp_path / name).write_bytes(content)
        return run_load_lexicon(wiktextract=tmp_path / name)

    return run_command


def run_load_lexicon(**options):
    output = StringIO()
    call_command("load_lexicon", stdout=output, stderr=output, **options)
    return output.getvalue()


def describe_term(term, accent=Accent.US):
    return describe_terms([term], Language.ENGLISH, accent)[term]


def test_repeat_changes_nothing():
    entry_ids = list(Entry.objects.values_list("id"))
    assert "up to date" in run_load_lexicon()
    assert list(Entry.objects.values_list("id")) == entry_ids


def test_missing_thesaurus_is_reported():
    assert "Install mythes-de or set THESAURUS_DIRECTORY" in run_load_lexicon()


def test_installing_a_thesaurus_makes_only_its_language_stale(tmp_path):
    (tmp_path / "th_de_DE_v2.dat").write_text("UTF-8\n")
    assert [item for item in Language if not is_language_current(item)] == [Language.GERMAN]


def test_failed_load_keeps_the_old_entries():
    def read_records():
        yield build_record("motel", "Another inn.")
        raise OSError("unreadable source")

    with pytest.raises(OSError, match="unreadable"):
        replace_language(Language.ENGLISH, read_records(), [])
    assert describe_term("hotel").definitions
    assert not describe_term("motel").definitions


def test_extract_adds_a_pronunciation_for_each_accent(load_extract):
    load_extract(encode_lines(FALCON))
    ipas = [describe_term("falcon", accent).ipa for accent in (Accent.US, Accent.UK)]
    assert ipas == ["ˈfælkən", "ˈfɒlkən"]


def test_extract_links_forms_to_senses_and_synonyms(load_extract):
    load_extract(encode_lines(FALCON, FALCONS))
    description = describe_term("falcons")
    assert (description.definitions[0].text, description.synonyms) == ("A bird of prey.", ["hawk"])


@pytest.mark.parametrize(
    ("name", "content"),
    [
        ("extract.jsonl.gz", gzip.compress(encode_lines(FALCON))),
        ("extract.jsonl", codecs.BOM_UTF8 + encode_lines(FALCON).replace(b"\n", b"\r\n\r\n")),
        ("extract.jsonl", encode_lines({"title": "A", "redirect": "B"}, FALCON)),
        ("extract.jsonl", encode_lines({"word": "falco", "lang_code": "it"}, FALCON)),
    ],
    ids=["gzip", "BOM and blank lines", "redirect", "other language"],
)
def test_extract_loads_as_it_is_saved(load_extract, name, content):
    assert "en: 1 entries" in load_extract(content, name)


def test_repeated_extract_is_skipped(load_extract):
    load_extract(encode_lines(FALCON))
    assert "already loaded" in load_extract(encode_lines(FALCON))


def test_extract_replaces_only_its_own_languages(load_extract):
    load_extract(encode_lines(FALCON, {"word": "faucon", "lang_code": "fr"}))
    load_extract(encode_lines(FALCONS))
    spellings = Entry.objects.filter(source="wiktextract").values_list("spelling", flat=True)
    assert set(spellings) == {"faucon", "falcons"}


def test_extract_survives_a_reload_of_the_packages(load_extract):
    load_extract(encode_lines(FALCON))
    create_lexicon(Language.ENGLISH)
    assert describe_term("falcon").definitions


@pytest.mark.parametrize(
    ("name", "content", "expected_message"),
    [
        ("extract.jsonl", encode_lines(FALCONS) + b'{"word": "fal', "line 2 is not"),
        ("extract.jsonl", b"", "no entry has a lang_code"),
        ("extract.jsonl.gz", gzip.compress(encode_lines(FALCONS))[:-8], "ended before"),
    ],
    ids=["truncated line", "empty", "truncated gzip"],
)
def test_bad_extract_names_the_cause_and_changes_nothing(
    load_extract, name, content, expected_message
):
    load_extract(encode_lines(FALCON))
    with pytest.raises(CommandError, match=expected_message):
        load_extract(content, name)
    assert [entry.spelling for entry in Entry.objects.filter(source="wiktextract")] == ["falcon"]


def test_extract_is_read_one_line_at_a_time():
    lines = iter(encode_lines(FALCON, FALCONS).splitlines())
    next(read_wiktextract(lines))
    assert len(list(lines)) == 1


def test_real_extract_loads_every_edition(corpus_directory):
    run_load_lexicon(wiktextract=corpus_directory / "wiktextract" / "sample.jsonl")
    assert Entry.objects.filter(source="wiktextract").count() == 40
    assert describe_terms(["chambre"], Language.FRENCH)["chambre"].ipa == "ʃɑ̃bʁ"
