"""Keys for comparing how words sound."""

from earshot.phonetics.ipa import Phonemes, Stress
from earshot.phonetics.symbols import VARIETY_SYMBOLS

_FIRST_KEY_CODE_POINT = 0x21
# Sounds that speakers hear as one: Spanish allophones, and vowels that differ in stress alone.
_EQUIVALENT_SYMBOLS = {"β": "b", "ɣ": "ɡ", "ʎ": "ʝ", "ɝ": "ɚ"}
_KEY_CHARACTERS = {
    symbol: chr(code_point)
    for code_point, symbol in enumerate(
        sorted(frozenset().union(*VARIETY_SYMBOLS.values())), _FIRST_KEY_CODE_POINT
    )
}


def build_sound_key(phonemes: Phonemes) -> str:
    """Return one character per phoneme, so that string edit distance counts phonemes."""
    return "".join(
        _KEY_CHARACTERS[_EQUIVALENT_SYMBOLS.get(phoneme.symbol, phoneme.symbol)]
        for phoneme in phonemes
        if phoneme.symbol != "ʔ"
    )


def build_rhyme_key(phonemes: Phonemes) -> str:
    """Return the sound key from the last stressed vowel to the end."""
    stressed_indexes = [
        index for index, phoneme in enumerate(phonemes) if phoneme.stress != Stress.NONE
    ]
    return build_sound_key(phonemes[max(stressed_indexes, default=0) :])
