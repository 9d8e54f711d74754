from concurrent.futures import ThreadPoolExecutor

import pytest
from hypothesis import given
from hypothesis import strategies as st

from earshot.phonetics.g2p import phonemize_word, phonemize_words
from earshot.phonetics.ipa import encode_phonemes
from earshot.phonetics.symbols import VARIETY_SYMBOLS, Variety
from earshot.text import Accent, Language


@pytest.mark.parametrize(
    ("variety", "word", "expected"),
    [
        pytest.param(Variety.ENGLISH_US, "water", "w ˈɔ t ɚ", id="flap"),
        pytest.param(Variety.ENGLISH_US, "button", "b ˈʌ t ə n", id="glottal stop"),
        pytest.param(Variety.ENGLISH_US, "thorough", "θ ˈɝ oʊ", id="hurry-furry merger"),
        pytest.param(Variety.ENGLISH_UK, "puppies", "p ˈʌ p i z", id="-ies"),
        pytest.param(Variety.ENGLISH_UK, "anything", "ˈɛ n i θ ˌɪ ŋ", id="any-"),
        pytest.param(Variety.ENGLISH_UK, "enlarge", "ɪ n l ˈɑː dʒ", id="en-"),
        pytest.param(Variety.ENGLISH_UK, "lonesome", "l ˈəʊ n s ə m", id="-some"),
        pytest.param(Variety.SPANISH, "aire", "ˈa j ɾ e", id="diphthong"),
        pytest.param(Variety.FRENCH, "l'", "l", id="elision"),
        pytest.param(Variety.FRENCH, "parking", "p ˈɑ k i ŋ", id="language switch"),
        pytest.param(Variety.GERMAN, "durch", "d ˈʊ ʁ ç", id="question marks"),
        pytest.param(Variety.GERMAN, "Uhr", "ˈuː ɐ̯", id="vocalic r"),
    ],
)
def test_espeak_output_is_cleaned(variety, word, expected):
    assert encode_phonemes(phonemize_word(word, variety)) == expected


def test_australian_english_uses_the_uk_form():
    words = ["schedule", "tomato"]
    expected = phonemize_words(words, Language.ENGLISH, Accent.UK)
    assert phonemize_words(words, Language.ENGLISH, Accent.AU) == expected


@pytest.mark.parametrize("word", ["", "😀", "привет", "\x00"])
def test_text_without_latin_letters_has_no_phonemes(word):
    assert phonemize_word(word, Variety.ENGLISH_US) == ()


@given(st.sampled_from(Variety), st.text(max_size=100))
def test_any_text_gives_only_symbols_of_the_variety(variety, text):
    assert {phoneme.symbol for phoneme in phonemize_word(text, variety)} <= VARIETY_SYMBOLS[variety]


def test_concurrent_calls_give_the_results_of_sequential_calls():
    words = [f"{number} hotel" for number in range(50)]
    languages = list(Language) * 4
    expected = [phonemize_words(words, language) for language in languages]
    with ThreadPoolExecutor(8) as executor:
        actual = list(executor.map(lambda language: phonemize_words(words, language), languages))
    assert actual == expected
