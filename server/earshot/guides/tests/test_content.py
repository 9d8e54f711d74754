import unicodedata

import pytest

from earshot.guides.content import MAX_FILE_BYTES, GuideContentError, read_guides
from earshot.guides.tests.builders import CROISSANT, QUINOA, write_guide


def get_problems(directory):
    with pytest.raises(GuideContentError) as error:
        read_guides(directory)
    return str(error.value).splitlines()


@pytest.mark.parametrize(
    ("change", "expected_text"),
    [
        ({"ipa": "ˈkin5wɑ"}, "unknown symbol '5'"),
        ({"ipa": "//"}, "no phoneme"),
        ({"ipa": "ˈk nwɑ"}, "no vowel"),
        ({"uk": {"ipa": "KEEN", "respelling": "KEEN"}}, "unknown symbol 'K'"),
        ({"tips": None}, "tips: Field required"),
        ({"tips": "  "}, "tips"),
        ({"tips": "a\0b"}, "null character"),
        ({"mistakes": []}, "mistakes"),
        ({"tip": "Misspelled key."}, "tip: Extra inputs"),
    ],
)
def test_invalid_entry_is_reported_with_its_file_and_term(tmp_path, change, expected_text):
    write_guide(tmp_path, CROISSANT, QUINOA | change)

    [problem] = get_problems(tmp_path)

    assert problem.startswith("food.toml: entry 2 (quinoa)")
    assert expected_text in problem


@pytest.mark.parametrize("term", ["!!!", "one two three four"])
def test_term_needs_one_to_three_words(tmp_path, term):
    write_guide(tmp_path, QUINOA | {"term": term})

    assert "1 to 3 words" in get_problems(tmp_path)[0]


def test_uk_form_is_refused_outside_english(tmp_path):
    write_guide(tmp_path, CROISSANT, lang="fr")

    assert "English only" in get_problems(tmp_path)[0]


def test_repeated_term_names_both_entries(tmp_path):
    write_guide(tmp_path, QUINOA)
    write_guide(tmp_path, QUINOA | {"term": "Quinoa"}, guide_id="grains")

    assert get_problems(tmp_path) == [
        "grains.toml: entry 1 (Quinoa): the term repeats food.toml: entry 1 (quinoa)"
    ]


def test_problems_of_all_files_are_reported_together(tmp_path):
    write_guide(tmp_path, QUINOA, guide_id="a", lang="it")
    (tmp_path / "b.toml").write_text("topic = ")
    (tmp_path / "c.toml").write_bytes('topic = "Cafés"'.encode("cp1252"))
    (tmp_path / "d.toml").write_bytes(bytes(MAX_FILE_BYTES + 1))
    write_guide(tmp_path, QUINOA, guide_id="e f")

    file_names = [problem.split(":")[0] for problem in get_problems(tmp_path)]

    assert file_names == ["a.toml", "b.toml", "c.toml", "d.toml", "e f.toml"]


def test_directory_without_guides_is_refused(tmp_path):
    assert "expected a directory with .toml" in get_problems(tmp_path / "missing")[0]


def test_byte_order_mark_crlf_and_decomposed_accents_change_nothing(tmp_path):
    path = write_guide(tmp_path, QUINOA | {"term": "açaí"})
    expected = read_guides(tmp_path)
    text = unicodedata.normalize("NFD", path.read_text(encoding="utf-8")).replace("\n", "\r\n")
    path.write_bytes(text.encode("utf-8-sig"))

    assert read_guides(tmp_path) == expected


def test_slashes_around_ipa_are_removed(tmp_path):
    write_guide(tmp_path, QUINOA | {"ipa": "/ˈkinwɑ/"})

    assert read_guides(tmp_path)["food"].entries[0].ipa == "ˈkinwɑ"
