import pytest
from hypothesis import given
from hypothesis import strategies as st

from earshot.phonetics.g2p import phonemize_word
from earshot.phonetics.ipa import parse_variety_ipa
from earshot.phonetics.liaison import link_french_words
from earshot.phonetics.syllables import format_ipa, split_syllables
from earshot.phonetics.symbols import Variety


def split_word(spelling, ipa, variety):
    return split_syllables(spelling, parse_variety_ipa(ipa, variety), variety)


@pytest.mark.parametrize(
    ("variety", "expected_spelling", "expected_sound"),
    [
        (Variety.ENGLISH_US, "sched-ule", "skɛdʒ-ul"),
        (Variety.ENGLISH_US, "ta-ble", "teɪ-bəl"),
        (Variety.ENGLISH_US, "Wednes-day", "wɛnz-deɪ"),
        (Variety.ENGLISH_US, "in-struct", "ɪn-stɹʌkt"),
        (Variety.ENGLISH_UK, "hap-py", "hæp-i"),
        (Variety.ENGLISH_UK, "na-tion", "neɪ-ʃən"),
        (Variety.ENGLISH_UK, "spe-cial", "spɛʃ-əl"),
        (Variety.ENGLISH_UK, "ex-pand", "ɪk-spænd"),
        (Variety.ENGLISH_UK, "B-B-C", "biː-biː-siː"),
        (Variety.SPANISH, "gue-rra", "ɡe-ra"),
        (Variety.SPANISH, "a-ho-ra", "a-o-ɾa"),
        (Variety.SPANISH, "ciu-dad", "θju-ðad"),
        (Variety.FRENCH, "oi-seau", "wa-zo"),
        (Variety.FRENCH, "ap-prendre", "a-pʁɑ̃dʁ"),
        (Variety.GERMAN, "Zu-cker", "tsʊ-kɐ"),
        (Variety.GERMAN, "sin-gen", "zɪŋ-ən"),
        (Variety.GERMAN, "ver-ste-hen", "fɛɐ̯-ʃteː-ən"),
    ],
)
def test_spelling_and_sound_divide_together(variety, expected_spelling, expected_sound):
    syllables = split_word(expected_spelling.replace("-", ""), f"ˈ{expected_sound}", variety)
    assert "-".join(syllable.text for syllable in syllables) == expected_spelling
    assert "-".join(syllable.ipa for syllable in syllables) == expected_sound


def test_syllables_of_a_number_show_their_sound():
    syllables = split_word("20", "ˈtwɛnti", Variety.ENGLISH_US)
    assert [syllable.text for syllable in syllables] == ["twɛn", "ti"]


def test_stress_mark_precedes_the_syllable():
    syllables = split_word("understand", "ˌʌndɚstˈænd", Variety.ENGLISH_US)
    assert format_ipa([syllables]) == "ˌʌndɚˈstænd"


def test_monosyllable_has_no_stress_mark():
    assert format_ipa([split_word("cat", "ˈkæt", Variety.ENGLISH_US)]) == "kæt"


@given(st.sampled_from(Variety), st.text("abcdeéghiklnorstuüxyß'İ", min_size=1, max_size=20))
def test_syllables_keep_every_phoneme_and_none_is_blank(variety, word):
    phonemes = phonemize_word(word, variety)
    syllables = split_syllables(word, phonemes, variety)
    assert tuple(phoneme for syllable in syllables for phoneme in syllable.phonemes) == phonemes
    assert all(syllable.text for syllable in syllables)


@pytest.mark.parametrize(
    ("words", "expected"),
    [
        pytest.param({"les": "le", "amis": "ami"}, ["le", "zami"], id="liaison"),
        pytest.param({"les": "le", "héros": "eʁo"}, ["le", "eʁo"], id="aspirated h"),
        pytest.param({"l'": "l", "homme": "ɔm"}, ["lɔm"], id="elision"),
    ],
)
def test_french_words_are_linked(words, expected):
    pairs = [(word, parse_variety_ipa(ipa, Variety.FRENCH)) for word, ipa in words.items()]
    linked = link_french_words(pairs)
    assert ["".join(phoneme.symbol for phoneme in sound) for _, sound in linked] == expected
