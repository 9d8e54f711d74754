import json
import unicodedata
from pathlib import Path

import pytest
from hypothesis import given
from hypothesis import strategies as st

from earshot.text import normalize_phrase, normalize_spelling, tokenize_text

FIXTURE_PATH = Path(__file__).parents[4] / "test-fixtures" / "normalization.json"
SHARED_CASES = json.loads(FIXTURE_PATH.read_text(encoding="utf-8"))

latin_texts = st.text("aAdlLqusSéÉñßœö019 .,:'’-/&+#«»!?")


@pytest.mark.parametrize("case", SHARED_CASES, ids=lambda case: case["name"])
def test_words_and_norms_match_the_fixture_shared_with_the_app(case):
    words = tokenize_text(case["text"])

    assert [word.text for word in words] == case["words"]
    assert [word.norm for word in words] == case["norms"]


def test_spelling_keeps_diacritics_and_unifies_case_and_apostrophes():
    assert normalize_spelling("L’An\u0303o") == "l'año"


@given(st.text() | latin_texts)
def test_words_are_ordered_substrings_of_the_text(text):
    previous_end_index = 0
    for word in tokenize_text(text):
        assert word.start_index >= previous_end_index
        assert text[word.start_index : word.end_index] == word.text
        previous_end_index = word.end_index


@given(st.text() | latin_texts)
def test_a_norm_is_one_nonempty_word(text):
    assert all(norm.split() == [norm] for norm in normalize_phrase(text))


@given(latin_texts)
def test_searching_for_norms_gives_the_same_norms(text):
    norms = normalize_phrase(text)

    assert normalize_phrase(" ".join(norms)) == norms


@given(latin_texts)
def test_decomposed_text_has_the_same_norms(text):
    assert normalize_phrase(unicodedata.normalize("NFD", text)) == normalize_phrase(text)


@given(latin_texts)
def test_apostrophe_style_does_not_change_norms(text):
    assert normalize_phrase(text.replace("'", "’")) == normalize_phrase(text)
