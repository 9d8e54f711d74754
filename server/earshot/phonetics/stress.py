"""Give every word exactly one primary stress, whatever its source marked."""

from earshot.phonetics.ipa import Phoneme, Phonemes, Stress
from earshot.phonetics.symbols import Variety

_REDUCED_VOWELS = frozenset({"ə", "ɚ", "ɐ"})
_VARIETIES_WITHOUT_SECONDARY_STRESS = (Variety.SPANISH, Variety.FRENCH)


def assign_stress(phonemes: Phonemes, variety: Variety) -> Phonemes:
    """Return the `phonemes` of one word with one primary stress, if they have a vowel."""
    nucleus_indexes = [index for index, phoneme in enumerate(phonemes) if phoneme.is_syllabic]
    if not nucleus_indexes:
        return phonemes
    primary_index = _find_primary_index(phonemes, nucleus_indexes, variety)
    has_secondary_stress = variety not in _VARIETIES_WITHOUT_SECONDARY_STRESS
    stressed = list(phonemes)
    for index in nucleus_indexes:
        if index == primary_index:
            stress = Stress.PRIMARY
        elif phonemes[index].stress and has_secondary_stress:
            stress = Stress.SECONDARY
        else:
            stress = Stress.NONE
        stressed[index] = Phoneme(phonemes[index].symbol, stress, is_syllabic=True)
    return tuple(stressed)


def _find_primary_index(phonemes: Phonemes, nucleus_indexes: list[int], variety: Variety) -> int:
    full_vowel_indexes = [
        index for index in nucleus_indexes if phonemes[index].symbol not in _REDUCED_VOWELS
    ] or nucleus_indexes
    if variety == Variety.FRENCH:
        return full_vowel_indexes[-1]
    for stress in (Stress.PRIMARY, Stress.SECONDARY):
        marked_indexes = [index for index in nucleus_indexes if phonemes[index].stress == stress]
        if marked_indexes:
            # Of several marks (`engineer`, `BBC`), the last is the strongest.
            return marked_indexes[-1]
    return full_vowel_indexes[0]
