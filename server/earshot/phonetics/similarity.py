"""Keys for comparing how words sound."""

from earshot.phonetics.ipa import Phonemes, Stress
from earshot.phonetics.symbols import VARIETY_SYMBOLS, Variety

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


def build_rhyme_key(phonemes: Phonemes, variety: Variety) -> str:
    """Return the sound key from the last stressed vowel to the end."""
    stressed_indexes = [
        index for index, phoneme in enumerate(phonemes) if phoneme.stress != Stress.NONE
    ]
    start_index = max(stressed_indexes, default=0)
    if variety == Variety.FRENCH and 0 < start_index == len(phonemes) - 1:
        # A lone final vowel is too poor a rhyme in French, so the consonant before it counts.
        start_index -= 1
    return build_sound_key(phonemes[start_index:])
