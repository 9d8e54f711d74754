"""Every phoneme of US and UK English, Spanish, French and German, with its articulation."""

from collections.abc import Mapping
from typing import Final

from .consonants import CONSONANTS
from .examples import Example, get_example
from .features import Manner, Phoneme, Place, Pose, Viseme
from .vowels import VOWELS

PHONEMES: Final[Mapping[str, Phoneme]] = {
    phoneme.symbol: phoneme for phoneme in (*CONSONANTS, *VOWELS)
}

__all__ = ["PHONEMES", "Example", "Manner", "Phoneme", "Place", "Pose", "Viseme", "get_example"]
