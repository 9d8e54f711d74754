"""Divide a word's phonemes into syllables by the maximal onset principle."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise

from earshot.phonetics.ipa import STRESS_MARKS, Phonemes, Stress, format_phoneme
from earshot.phonetics.letters import split_spelling
from earshot.phonetics.symbols import VOWELS, Variety


@dataclass(frozen=True, slots=True)
class Syllable:
    """`text` is the syllable's part of the spelling, or its IPA if it has no letters (`1984`)."""

    text: str
    phonemes: Phonemes

    @property
    def ipa(self) -> str:
        return "".join(map(format_phoneme, self.phonemes))

    @property
    def stress(self) -> Stress:
        return next((phoneme.stress for phoneme in self.phonemes if phoneme.stress), Stress.NONE)


def _combine(*slots: str) -> set[tuple[str, ...]]:
    """Return every cluster that takes one of the space-separated symbols from each slot."""
    clusters: set[tuple[str, ...]] = {()}
    for slot in slots:
        clusters = {(*cluster, symbol) for cluster in clusters for symbol in slot.split()}
    return clusters


_ENGLISH_CLUSTERS = (
    _combine("p b t d k ɡ f θ ʃ", "ɹ")
    | _combine("p b k ɡ f", "l")
    | _combine("t k ɡ", "w")
    | _combine("p b t d k ɡ f v θ m n h", "j")
    | _combine("s", "p t k")
    | _combine("s", "p t k", "ɹ j")
    | _combine("s", "p", "l")
    | _combine("s", "k", "w")
)
_SPANISH_CLUSTERS = _combine("p b β t d ð k ɡ ɣ f", "ɾ") | _combine("p b β k ɡ ɣ f", "l")
_FRENCH_CLUSTERS = _combine("p b t d k ɡ f v", "ʁ") | _combine("p b k ɡ f", "l")
_GERMAN_CLUSTERS = (
    _combine("p b t d k ɡ f pf ʃ", "ʁ")
    | _combine("p b k ɡ f pf ʃ", "l")
    | _combine("k ts ʃ", "v")
    | _combine("ʃ", "p t m n")
    | _combine("ʃ", "p t", "ʁ")
    | _combine("ts z d n l ʁ ɡ b v", "j")
)
_ONSET_CLUSTERS = {
    Variety.ENGLISH_US: _ENGLISH_CLUSTERS,
    Variety.ENGLISH_UK: _ENGLISH_CLUSTERS,
    Variety.SPANISH: _SPANISH_CLUSTERS,
    Variety.FRENCH: _FRENCH_CLUSTERS,
    Variety.GERMAN: _GERMAN_CLUSTERS,
}
_GLIDES = frozenset("jwɥ")
# A stressed English syllable cannot end in one of these vowels: `sched-ule`, not `sche-dule`.
_CHECKED_VOWELS = {
    Variety.ENGLISH_US: frozenset("ɪɛæʌʊ"),
    Variety.ENGLISH_UK: frozenset("ɪɛæʌʊɒ"),
}


def _is_onset(symbols: tuple[str, ...], variety: Variety) -> bool:
    if len(symbols) == 1:
        return symbols[0] != "ŋ" and symbols[0] not in VOWELS
    if variety in (Variety.SPANISH, Variety.FRENCH) and symbols[-1] in _GLIDES:
        return symbols[-2] not in _GLIDES and _is_onset(symbols[:-1], variety)
    return symbols in _ONSET_CLUSTERS[variety]


def _find_syllable_start(
    phonemes: Phonemes, previous_index: int, nucleus_index: int, variety: Variety
) -> int:
    previous = phonemes[previous_index]
    is_checked = (
        previous.stress != Stress.NONE
        and phonemes[nucleus_index].stress != Stress.PRIMARY
        and previous.symbol in _CHECKED_VOWELS.get(variety, ())
    )
    for start_index in range(previous_index + 1 + is_checked, nucleus_index):
        onset = tuple(phoneme.symbol for phoneme in phonemes[start_index:nucleus_index])
        if _is_onset(onset, variety):
            return start_index
    return nucleus_index


def split_syllables(spelling: str, phonemes: Phonemes, variety: Variety) -> tuple[Syllable, ...]:
    """Divide the `phonemes` of one word, and its `spelling` at the same boundaries."""
    if not phonemes:
        return ()
    nucleus_indexes = [index for index, phoneme in enumerate(phonemes) if phoneme.is_syllabic]
    boundaries = [
        _find_syllable_start(phonemes, previous_index, nucleus_index, variety)
        for previous_index, nucleus_index in pairwise(nucleus_indexes)
    ]
    groups = [phonemes[start:end] for start, end in pairwise((0, *boundaries, len(phonemes)))]
    texts = split_spelling(spelling, phonemes, boundaries, variety) or [
        "".join(map(format_phoneme, group)) for group in groups
    ]
    return tuple(map(Syllable, texts, groups))


def format_ipa(words: Sequence[Sequence[Syllable]]) -> str:
    """Return dictionary-style IPA: a stress mark precedes its syllable; monosyllables have none."""
    return " ".join(
        "".join(
            (STRESS_MARKS[syllable.stress] if len(syllables) > 1 else "") + syllable.ipa
            for syllable in syllables
        )
        for syllables in words
    )
