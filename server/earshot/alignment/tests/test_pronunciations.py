import pytest

from earshot.alignment.document import build_document
from earshot.alignment.phones import has_phones
from earshot.alignment.pronunciations import build_pronunciations
from earshot.alignment.readings import expand_word
from earshot.phonetics.symbols import VARIETY_SYMBOLS, Variety
from earshot.text import Accent, Cue, Language


def list_first_word_ipa(text, language, accent=Accent.NONE):
    words = build_document([Cue(text)], language).words
    return {
        "".join(variant.symbols) for variant in build_pronunciations(words, language, accent)[0]
    }


@pytest.mark.parametrize("variety", Variety)
def test_every_symbol_but_the_glottal_stop_has_model_phones(variety):
    assert all(has_phones(symbol, variety) for symbol in VARIETY_SYMBOLS[variety] - {"ʔ"})


def test_us_word_has_each_dictionary_pronunciation():
    assert list_first_word_ipa("read", Language.ENGLISH, Accent.US) == {"ɹɛd", "ɹid"}


def test_uk_r_is_optional_before_a_vowel_only():
    assert list_first_word_ipa("far away", Language.ENGLISH, Accent.UK) == {"fɑː", "fɑːɹ"}
    assert list_first_word_ipa("far north", Language.ENGLISH, Accent.UK) == {"fɑː"}


def test_french_elision_is_a_bare_consonant():
    assert list_first_word_ipa("l’homme", Language.FRENCH) == {"l"}


def test_spanish_has_castilian_and_latin_american_forms():
    assert list_first_word_ipa("cena", Language.SPANISH) == {"θena", "sena"}


@pytest.mark.parametrize(
    ("word", "language", "expected_reading"),
    [
        ("1984", "en", "19 84"),
        ("1905", "en", "19 oh 5"),
        ("11:59", "en", "11 59"),
        ("$5", "en", "5 dollars"),
        ("St", "en", "street"),
        ("XIV", "en", "14"),
        ("WHO", "en", "W H O"),
        ("Sra", "es", "señora"),
        ("14h30", "fr", "14 heures 30"),
        ("1989", "de", "19 hundert 89"),
    ],
)
def test_written_form_expands_to_its_reading(word, language, expected_reading):
    assert expected_reading in expand_word(word, Language(language))
