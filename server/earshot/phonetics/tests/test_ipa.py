import pytest
from hypothesis import given
from hypothesis import strategies as st

from earshot.phonetics.inventory import PHONEMES
from earshot.phonetics.ipa import (
    InvalidIpaError,
    decode_phonemes,
    encode_phonemes,
    format_phoneme,
    parse_ipa,
    parse_variety_ipa,
)
from earshot.phonetics.notation import NOTATIONS
from earshot.phonetics.regional import convert_to_latin_american, convert_us_to_uk
from earshot.phonetics.stress import assign_stress
from earshot.phonetics.symbols import VARIETY_SYMBOLS, Variety
from earshot.text import Accent, Language


@pytest.mark.parametrize(
    ("variety", "text", "expected"),
    [
        (Variety.ENGLISH_US, "/ˈskɛd͡ʒ.uːl/", "s k ˈɛ dʒ u l"),
        (Variety.ENGLISH_US, "ˈbʌtn̩", "b ˈʌ t ə n"),
        (Variety.ENGLISH_UK, "[təˈmɑ:təʊ]", "t ə m ˈɑː t əʊ"),
        (Variety.ENGLISH_UK, "'greɪt", "ɡ ɹ ˈeɪ t"),
        (Variety.SPANISH, "ˈnjeβ̞e", "n j ˈe β e"),
        (Variety.FRENCH, "ʃɑ̃bʁ", "ʃ ɑ̃ b ʁ"),
        (Variety.GERMAN, "ˈt͡saɪ̯tˌʔuːɐ̯", "ts ˈaɪ t ʔ ˌuː ɐ̯"),
    ],
)
def test_notation_is_converted_to_canonical_symbols(variety, text, expected):
    assert encode_phonemes(parse_variety_ipa(text, variety)) == expected


def test_foreign_sound_becomes_the_nearest_native_one():
    assert encode_phonemes(parse_ipa("ʁɑ̃", Language.ENGLISH, Accent.US)) == "ɹ ɑ n"


def test_unknown_symbol_is_named_in_the_error():
    with pytest.raises(InvalidIpaError, match="unknown symbol 'ǃ'"):
        parse_ipa("ǃa", Language.ENGLISH)


def test_text_without_a_phoneme_is_rejected():
    with pytest.raises(InvalidIpaError, match="no phoneme"):
        parse_ipa("//", Language.FRENCH)


@pytest.mark.parametrize("variety", Variety)
def test_every_readable_symbol_maps_to_phonemes_of_the_variety(variety):
    phonemes = parse_variety_ipa(" ".join(NOTATIONS[variety]), variety)
    assert {phoneme.symbol for phoneme in phonemes} == VARIETY_SYMBOLS[variety]
    assert set(map(format_phoneme, phonemes)) <= PHONEMES.keys()


@given(st.sampled_from(Variety), st.text("ˈˌaeɪiːuəɐ̯ptʃsrɔ̃ ", max_size=20))
def test_storage_form_round_trips(variety, text):
    phonemes = parse_variety_ipa(text, variety, is_strict=False)
    assert decode_phonemes(encode_phonemes(phonemes)) == phonemes


@pytest.mark.parametrize(
    ("variety", "encoded", "expected"),
    [
        (Variety.ENGLISH_US, "ˈɛ n dʒ ə n ˈɪ ɹ", "ˌɛ n dʒ ə n ˈɪ ɹ"),
        (Variety.GERMAN, "h aʊ s", "h ˈaʊ s"),
        (Variety.FRENCH, "p ʁ ɑ̃ d ʁ ə", "p ʁ ˈɑ̃ d ʁ ə"),
        (Variety.SPANISH, "r ˌa p i ð a m ˈe n t e", "r a p i ð a m ˈe n t e"),
    ],
)
def test_a_word_gets_one_primary_stress(variety, encoded, expected):
    assert encode_phonemes(assign_stress(decode_phonemes(encoded), variety)) == expected


def test_latin_american_form_has_seseo_and_yeismo():
    converted = convert_to_latin_american(decode_phonemes("s e n θ ˈi ʎ o"))
    assert encode_phonemes(converted) == "s e n s ˈi ʝ o"


@pytest.mark.parametrize(
    ("word", "encoded", "expected"),
    [
        ("Harper", "h ˈɑ ɹ p ɚ", "h ˈɑː p ə"),
        ("Pierce", "p ˈɪ ɹ s", "p ˈɪə s"),
        ("Gonzo", "ɡ ˈɑ n z oʊ", "ɡ ˈɒ n z əʊ"),
        ("Marie", "m ɚ ˈi", "m ə ɹ ˈiː"),
    ],
)
def test_us_form_of_a_name_converts_to_uk(word, encoded, expected):
    assert encode_phonemes(convert_us_to_uk(decode_phonemes(encoded), word)) == expected
