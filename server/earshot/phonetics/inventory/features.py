"""Articulatory features. Every numeric feature is a fraction from 0 to 1."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Final, NamedTuple


class Place(StrEnum):
    """Place of articulation: a column of the IPA consonant chart or of the vowel chart."""

    BILABIAL = "bilabial"
    LABIODENTAL = "labiodental"
    DENTAL = "dental"
    ALVEOLAR = "alveolar"
    POSTALVEOLAR = "postalveolar"
    PALATAL = "palatal"
    VELAR = "velar"
    UVULAR = "uvular"
    GLOTTAL = "glottal"
    FRONT = "front"
    CENTRAL = "central"
    BACK = "back"


class Manner(StrEnum):
    PLOSIVE = "plosive"
    NASAL = "nasal"
    FRICATIVE = "fricative"
    APPROXIMANT = "approximant"
    LATERAL = "lateral"
    TAP = "tap"
    TRILL = "trill"
    VOWEL = "vowel"


class Viseme(StrEnum):
    """A group of phonemes that look alike from the front, named after a typical member."""

    P = "p"
    BETA = "beta"
    F = "f"
    TH = "th"
    T = "t"
    L = "l"
    S = "s"
    SH = "sh"
    R = "r"
    K = "k"
    W = "w"
    EE = "ee"
    IH = "ih"
    EH = "eh"
    AE = "ae"
    AH = "ah"
    UH = "uh"
    AW = "aw"
    OH = "oh"
    OO = "oo"


class MouthShape(NamedTuple):
    jaw_opening: float
    lip_opening: float
    lip_rounding: float
    lip_spreading: float


MOUTH_SHAPES: Final = {
    Viseme.P: MouthShape(0.10, 0.00, 0.00, 0.00),
    Viseme.BETA: MouthShape(0.14, 0.10, 0.10, 0.00),
    Viseme.F: MouthShape(0.12, 0.12, 0.00, 0.20),
    Viseme.TH: MouthShape(0.42, 0.48, 0.00, 0.20),
    Viseme.T: MouthShape(0.16, 0.36, 0.00, 0.25),
    Viseme.L: MouthShape(0.45, 0.55, 0.00, 0.15),
    Viseme.S: MouthShape(0.00, 0.30, 0.00, 0.60),
    Viseme.SH: MouthShape(0.04, 0.42, 0.55, 0.00),
    Viseme.R: MouthShape(0.20, 0.28, 0.50, 0.00),
    Viseme.K: MouthShape(0.32, 0.42, 0.00, 0.10),
    Viseme.W: MouthShape(0.15, 0.16, 1.00, 0.00),
    Viseme.EE: MouthShape(0.14, 0.32, 0.00, 1.00),
    Viseme.IH: MouthShape(0.28, 0.42, 0.00, 0.60),
    Viseme.EH: MouthShape(0.52, 0.60, 0.00, 0.50),
    Viseme.AE: MouthShape(0.85, 0.86, 0.00, 0.50),
    Viseme.AH: MouthShape(1.00, 1.00, 0.00, 0.00),
    Viseme.UH: MouthShape(0.48, 0.52, 0.00, 0.00),
    Viseme.AW: MouthShape(0.72, 0.72, 0.62, 0.00),
    Viseme.OH: MouthShape(0.44, 0.44, 0.82, 0.00),
    Viseme.OO: MouthShape(0.20, 0.24, 1.00, 0.00),
}


@dataclass(frozen=True, slots=True)
class Pose:
    """One position of the articulators.

    `tongue_x` (0 front, 1 back) and `tongue_y` (0 low, 1 high) locate the tongue body.
    The position of the tongue tip follows from `place` and `manner`.
    """

    viseme: Viseme
    place: Place
    manner: Manner
    tongue_x: float
    tongue_y: float
    is_voiced: bool = True
    is_nasal: bool = False

    @property
    def jaw_opening(self) -> float:
        return MOUTH_SHAPES[self.viseme].jaw_opening

    @property
    def lip_opening(self) -> float:
        return MOUTH_SHAPES[self.viseme].lip_opening

    @property
    def lip_rounding(self) -> float:
        return MOUTH_SHAPES[self.viseme].lip_rounding

    @property
    def lip_spreading(self) -> float:
        return MOUTH_SHAPES[self.viseme].lip_spreading


@dataclass(frozen=True, slots=True)
class Phoneme:
    """A phoneme with its typical duration. Diphthongs and affricates have two poses."""

    symbol: str
    duration_ms: int
    poses: tuple[Pose, ...]


def serialize_pose(pose: Pose) -> dict[str, object]:
    """Return the JSON form in which the app draws `pose`."""
    return {
        "place": pose.place,
        "manner": pose.manner,
        "isVoiced": pose.is_voiced,
        "isNasal": pose.is_nasal,
        "tongueX": pose.tongue_x,
        "tongueY": pose.tongue_y,
        "jawOpening": pose.jaw_opening,
        "lipOpening": pose.lip_opening,
        "lipRounding": pose.lip_rounding,
        "lipSpreading": pose.lip_spreading,
    }
