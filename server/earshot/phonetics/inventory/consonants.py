"""Consonants, by manner of articulation."""

from dataclasses import replace
from typing import Final

from earshot.phonetics.inventory.features import Manner, Phoneme, Place, Pose, Viseme

DURATIONS_MS: Final = {
    Manner.PLOSIVE: 80,
    Manner.NASAL: 70,
    Manner.FRICATIVE: 100,
    Manner.APPROXIMANT: 65,
    Manner.LATERAL: 70,
    Manner.TAP: 30,
    Manner.TRILL: 90,
}
AFFRICATE_DURATION_MS: Final = 125

# Voiceless symbol, voiced symbol, viseme, place, manner, tongue_x, tongue_y.
_ROWS: Final = (
    ("p", "b", Viseme.P, Place.BILABIAL, Manner.PLOSIVE, 0.50, 0.45),
    ("t", "d", Viseme.T, Place.ALVEOLAR, Manner.PLOSIVE, 0.35, 0.55),
    ("k", "ɡ", Viseme.K, Place.VELAR, Manner.PLOSIVE, 0.85, 1.00),
    ("ʔ", None, Viseme.UH, Place.GLOTTAL, Manner.PLOSIVE, 0.50, 0.45),
    (None, "m", Viseme.P, Place.BILABIAL, Manner.NASAL, 0.50, 0.45),
    (None, "n", Viseme.T, Place.ALVEOLAR, Manner.NASAL, 0.35, 0.55),
    (None, "ɲ", Viseme.IH, Place.PALATAL, Manner.NASAL, 0.15, 1.00),
    (None, "ŋ", Viseme.K, Place.VELAR, Manner.NASAL, 0.85, 1.00),
    ("f", "v", Viseme.F, Place.LABIODENTAL, Manner.FRICATIVE, 0.50, 0.45),
    ("θ", "ð", Viseme.TH, Place.DENTAL, Manner.FRICATIVE, 0.30, 0.40),
    ("s", "z", Viseme.S, Place.ALVEOLAR, Manner.FRICATIVE, 0.35, 0.55),
    ("ʃ", "ʒ", Viseme.SH, Place.POSTALVEOLAR, Manner.FRICATIVE, 0.25, 0.80),
    ("ç", "ʝ", Viseme.EE, Place.PALATAL, Manner.FRICATIVE, 0.10, 1.00),
    ("x", None, Viseme.K, Place.VELAR, Manner.FRICATIVE, 0.85, 0.95),
    (None, "ʁ", Viseme.K, Place.UVULAR, Manner.FRICATIVE, 1.00, 0.70),
    ("h", None, Viseme.UH, Place.GLOTTAL, Manner.FRICATIVE, 0.50, 0.45),
    # Spanish [β] and [ɣ] have no friction, although their symbols are those of fricatives.
    (None, "β", Viseme.BETA, Place.BILABIAL, Manner.APPROXIMANT, 0.50, 0.45),
    (None, "ɣ", Viseme.K, Place.VELAR, Manner.APPROXIMANT, 0.85, 0.90),
    (None, "ɹ", Viseme.R, Place.POSTALVEOLAR, Manner.APPROXIMANT, 0.65, 0.45),
    (None, "j", Viseme.EE, Place.PALATAL, Manner.APPROXIMANT, 0.00, 1.00),
    (None, "ɥ", Viseme.W, Place.PALATAL, Manner.APPROXIMANT, 0.05, 1.00),
    (None, "w", Viseme.W, Place.VELAR, Manner.APPROXIMANT, 1.00, 1.00),
    (None, "l", Viseme.L, Place.ALVEOLAR, Manner.LATERAL, 0.55, 0.40),
    (None, "ʎ", Viseme.IH, Place.PALATAL, Manner.LATERAL, 0.15, 1.00),
    (None, "ɾ", Viseme.T, Place.ALVEOLAR, Manner.TAP, 0.50, 0.45),
    (None, "r", Viseme.T, Place.ALVEOLAR, Manner.TRILL, 0.60, 0.45),
)

_POSES: Final = {
    symbol: Pose(viseme, place, manner, tongue_x, tongue_y, is_voiced, manner is Manner.NASAL)
    for voiceless, voiced, viseme, place, manner, tongue_x, tongue_y in _ROWS
    for symbol, is_voiced in ((voiceless, False), (voiced, True))
    if symbol is not None
}


def _build_affricate(plosive: str, fricative: str) -> Phoneme:
    """Build an affricate: a closure at the fricative's place, released into the fricative."""
    release = _POSES[fricative]
    # German /pf/ is the exception: it closes with both lips.
    closure = _POSES["p"] if plosive == "p" else replace(release, manner=Manner.PLOSIVE)
    return Phoneme(plosive + fricative, AFFRICATE_DURATION_MS, (closure, release))


CONSONANTS: Final = (
    *(Phoneme(symbol, DURATIONS_MS[pose.manner], (pose,)) for symbol, pose in _POSES.items()),
    _build_affricate("t", "ʃ"),
    _build_affricate("d", "ʒ"),
    _build_affricate("t", "s"),
    _build_affricate("p", "f"),
)
