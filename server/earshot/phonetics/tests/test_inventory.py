import json
from pathlib import Path

import pytest

from earshot.phonetics.inventory import PHONEMES, Example, Manner, get_example
from earshot.phonetics.inventory.export import export_inventory
from earshot.phonetics.symbols import VARIETY_SYMBOLS, VOWELS, Variety
from earshot.text import Language

FIXTURE_PATH = Path(__file__).parents[4] / "test-fixtures" / "phonemes.json"


@pytest.mark.parametrize("variety", Variety)
def test_every_symbol_of_a_variety_has_an_articulation(variety):
    assert VARIETY_SYMBOLS[variety] <= PHONEMES.keys()


@pytest.mark.parametrize("variety", Variety)
def test_every_symbol_of_a_variety_has_an_example(variety):
    language = Language(variety.partition("-")[0])
    assert {
        symbol for symbol in VARIETY_SYMBOLS[variety] if not get_example(symbol, language)
    } == set()


def test_example_marks_the_letters_that_spell_the_phoneme():
    assert get_example("ŋ", Language.ENGLISH) == Example("sing", 2, 4)


def test_vowels_agree_with_the_symbol_sets():
    vowels = {symbol for symbol, item in PHONEMES.items() if item.poses[0].manner == Manner.VOWEL}
    # The German vocalized r is articulated as a vowel, but is never a syllable nucleus.
    assert vowels == VOWELS | {"ɐ̯"}


@pytest.mark.parametrize("symbol", ["tʃ", "dʒ", "ts", "pf"])
def test_affricate_moves_from_closure_to_friction(symbol):
    assert [pose.manner for pose in PHONEMES[symbol].poses] == [Manner.PLOSIVE, Manner.FRICATIVE]


def test_diphthong_moves_between_its_two_vowels():
    assert PHONEMES["ɔɪ"].poses == PHONEMES["ɔ"].poses + PHONEMES["ɪ"].poses


def test_every_diphthong_moves_the_lips():
    diphthongs = [PHONEMES[symbol] for symbol in VOWELS if len(PHONEMES[symbol].poses) == 2]
    assert all(vowel.poses[0].viseme != vowel.poses[1].viseme for vowel in diphthongs)


def test_voiceless_phonemes_match_the_ipa_chart():
    voiceless = {symbol for symbol, phoneme in PHONEMES.items() if not phoneme.poses[0].is_voiced}
    assert voiceless == {*"ptkʔfθsʃçxh", "tʃ", "ts", "pf"}


def test_app_fixture_matches_the_inventory():
    assert json.loads(FIXTURE_PATH.read_text(encoding="utf-8")) == export_inventory()
