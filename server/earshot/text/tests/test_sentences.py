import pytest
from hypothesis import given
from hypothesis import strategies as st

from earshot.text import Language, split_sentences


@pytest.mark.parametrize(
    ("language", "sentences"),
    [
        pytest.param("en", ["It rains.", "Does it?", "Yes!"], id="terminators"),
        pytest.param("en", ["Dr. Lee met J. K. Rowling.", "So did I.", "Twice."], id="initials"),
        pytest.param("en", ["It costs 3.50 today.", "Buy it."], id="decimal"),
        pytest.param("en", ['"Stop!" she said.', '"Why?"', "He left."], id="quotations"),
        pytest.param("en", ["Well... maybe not…", "Go."], id="ellipses"),
        pytest.param("es", ["La Sra. Ruiz llegó.", "¿Y tú?", "¡Ya voy!"], id="Spanish"),
        pytest.param("fr", ["Il dit : « Oui ! »", "M. Roy part.", "« Non »"], id="French"),
        pytest.param("de", ["Am 3. Mai kam z. B. Otto.", "»Gut.«", "»Ja?«"], id="German"),
        pytest.param("de", ["Es war 1989.", "Dann ging er."], id="German year"),
    ],
)
def test_paragraph_splits_into_its_sentences(language, sentences):
    assert split_sentences(" ".join(sentences), Language(language)) == sentences


def test_blank_text_has_no_sentences():
    assert split_sentences("  ", Language.ENGLISH) == []


@given(st.text("aA1 .!?…»«\"'"), st.sampled_from(Language))
def test_splitting_loses_only_spaces(text, language):
    assert "".join(split_sentences(text, language)).replace(" ", "") == text.replace(" ", "")
