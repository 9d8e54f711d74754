"""Rules that correct classes of error in espeak-ng's output.

Each rule is a regular expression over the storage form of `ipa.encode_phonemes`.
"""

import re
from typing import NamedTuple

from earshot.phonetics.symbols import VARIETY_VOWELS, Variety


class Correction(NamedTuple):
    pattern: re.Pattern[str]
    replacement: str
    spelling_pattern: re.Pattern[str] | None


def _compile_rule(pattern: str, replacement: str, spelling: str | None = None) -> Correction:
    return Correction(re.compile(pattern), replacement, re.compile(spelling) if spelling else None)


def _build_vowel_pattern(variety: Variety) -> str:
    return f"[ˈˌ]?(?:{'|'.join(sorted(VARIETY_VOWELS[variety]))})(?= |$)"


_FRENCH_VOWEL = _build_vowel_pattern(Variety.FRENCH)
_GERMAN_VOWEL = _build_vowel_pattern(Variety.GERMAN)

_CORRECTIONS: dict[Variety, tuple[Correction, ...]] = {
    Variety.ENGLISH_US: (_compile_rule(r"([ɚɝɹ]) ɹ", r"\1"),),
    Variety.ENGLISH_UK: (_compile_rule(r"(?<= )ɪ(?=$| [ˈˌ]?[əɪeaæɒɔɑɛ])", "i"),),
    Variety.SPANISH: (_compile_rule(r"^j", "ʝ"),),
    Variety.FRENCH: (_compile_rule(rf"(?<![ˈˌ])y(?= {_FRENCH_VOWEL})", "ɥ"),),
    Variety.GERMAN: (_compile_rule(rf"(?<=ː )ʁ(?! {_GERMAN_VOWEL})", "ɐ̯"),),
}


def correct_phonemes(encoded: str, word: str, variety: Variety) -> str:
    """Apply the rules of `variety` to `encoded`, espeak-ng's phonemes for the spelling `word`."""
    spelling = word.lower()
    for pattern, replacement, spelling_pattern in _CORRECTIONS[variety]:
        if spelling_pattern is None or spelling_pattern.search(spelling):
            encoded = pattern.sub(replacement, encoded)
    return encoded
