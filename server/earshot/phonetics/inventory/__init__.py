"""Every phoneme of US and UK English, Spanish, French and German, with its articulation."""

from collections.abc import Mapping
from typing import Final

from earshot.phonetics.inventory.consonants import CONSONANTS
from earshot.phonetics.inventory.examples import Example, get_example
from earshot.phonetics.inventory.features import (
    Manner,
    Phoneme,
    Place,
    Pose,
    Viseme,
    serialize_pose,
)
from earshot.phonetics.inventory.vowels import VOWELS

PHONEMES: Final[Mapping[str, Phoneme]] = {
    phoneme.symbol: phoneme for phoneme in (*CONSONANTS, *VOWELS)
}

__all__ = [
    "PHONEMES",
    "Example",
    "Manner",
    "Phoneme",
    "Place",
    "Pose",
    "Viseme",
    "get_example",
    "serialize_pose",
]
