"""Vowels, located on the IPA vowel chart."""

from dataclasses import replace
from typing import Final

from earshot.phonetics.inventory.features import Manner, Phoneme, Place, Pose, Viseme

NON_SYLLABIC_DURATION_MS: Final = 60
SHORT_DURATION_MS: Final = 100
NASAL_DURATION_MS: Final = 130
LONG_DURATION_MS: Final = 160
DIPHTHONG_DURATION_MS: Final = 180

LENGTH_MARK: Final = "ː"
NASALIZATION_MARK: Final = "\N{COMBINING TILDE}"

# Symbol, viseme, backness, tongue_x, tongue_y.
_ROWS: Final = (
    ("i", Viseme.EE, Place.FRONT, 0.00, 1.00),
    ("y", Viseme.OO, Place.FRONT, 0.05, 0.97),
    ("ɪ", Viseme.IH, Place.FRONT, 0.20, 0.80),
    ("ʏ", Viseme.OH, Place.FRONT, 0.22, 0.80),
    ("e", Viseme.IH, Place.FRONT, 0.05, 0.67),
    ("ø", Viseme.OH, Place.FRONT, 0.12, 0.65),
    ("ɛ", Viseme.EH, Place.FRONT, 0.10, 0.36),
    ("œ", Viseme.AW, Place.FRONT, 0.18, 0.35),
    ("æ", Viseme.AE, Place.FRONT, 0.10, 0.14),
    ("a", Viseme.AH, Place.CENTRAL, 0.40, 0.00),
    ("ɐ", Viseme.UH, Place.CENTRAL, 0.55, 0.20),
    ("ə", Viseme.UH, Place.CENTRAL, 0.50, 0.50),
    ("ɜ", Viseme.UH, Place.CENTRAL, 0.50, 0.38),
    ("ʌ", Viseme.UH, Place.BACK, 0.75, 0.30),
    ("ɑ", Viseme.AH, Place.BACK, 1.00, 0.00),
    ("ɒ", Viseme.AW, Place.BACK, 0.97, 0.08),
    ("ɔ", Viseme.AW, Place.BACK, 1.00, 0.35),
    ("o", Viseme.OH, Place.BACK, 1.00, 0.66),
    ("ʊ", Viseme.OH, Place.BACK, 0.80, 0.80),
    ("u", Viseme.OO, Place.BACK, 1.00, 1.00),
)
_POSES: Final = {
    symbol: Pose(viseme, place, Manner.VOWEL, tongue_x, tongue_y)
    for symbol, viseme, place, tongue_x, tongue_y in _ROWS
}
# An r-coloured vowel raises the tongue tip as /ɹ/ does.
_RHOTIC_POSE: Final = Pose(Viseme.R, Place.POSTALVEOLAR, Manner.VOWEL, 0.55, 0.45)

# In a diphthong, /e/ starts more open and /ʊ/ has tighter lips than either vowel on its own.
_DIPHTHONG_POSES: Final = _POSES | {
    "e": replace(_POSES["e"], viseme=Viseme.EH),
    "ʊ": replace(_POSES["ʊ"], viseme=Viseme.OO),
}

_SHORT_SYMBOLS: Final = [symbol for symbol in _POSES if symbol != "ɜ"]
_LONG_SYMBOLS: Final = "iyeøɛaɜɑɔou"
_NASAL_SYMBOLS: Final = "ɑɛɔœ"
_DIPHTHONG_SYMBOLS: Final = ("eɪ", "aɪ", "ɔɪ", "aʊ", "oʊ", "əʊ", "ɪə", "ɛə", "ʊə", "ɔʏ")


def _build_vowel(symbol: str, duration_ms: int, *poses: Pose) -> Phoneme:
    return Phoneme(symbol, duration_ms, poses)


VOWELS: Final = (
    *(_build_vowel(symbol, SHORT_DURATION_MS, _POSES[symbol]) for symbol in _SHORT_SYMBOLS),
    *(
        _build_vowel(symbol + LENGTH_MARK, LONG_DURATION_MS, _POSES[symbol])
        for symbol in _LONG_SYMBOLS
    ),
    *(
        _build_vowel(
            symbol + NASALIZATION_MARK, NASAL_DURATION_MS, replace(_POSES[symbol], is_nasal=True)
        )
        for symbol in _NASAL_SYMBOLS
    ),
    *(
        _build_vowel(
            symbol, DIPHTHONG_DURATION_MS, _DIPHTHONG_POSES[symbol[0]], _DIPHTHONG_POSES[symbol[1]]
        )
        for symbol in _DIPHTHONG_SYMBOLS
    ),
    # The nasal vowel of German loanwords, as in "Restaurant".
    _build_vowel("ã", NASAL_DURATION_MS, replace(_POSES["a"], is_nasal=True)),
    _build_vowel("ɚ", SHORT_DURATION_MS, _RHOTIC_POSE),
    _build_vowel("ɝ", LONG_DURATION_MS, _RHOTIC_POSE),
    # German vocalized r, as in "Uhr": a vowel sound that forms no syllable.
    Phoneme("ɐ̯", NON_SYLLABIC_DURATION_MS, (_POSES["ɐ"],)),
)
