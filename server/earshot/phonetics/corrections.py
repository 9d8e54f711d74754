"""Rules that correct classes of error in espeak-ng's output.

Each rule is a regular expression over the storage form of `ipa.encode_phonemes`.
"""

import re
from collections.abc import Iterable
from typing import NamedTuple

from earshot.phonetics.symbols import VARIETY_VOWELS, Variety


class Correction(NamedTuple):
    pattern: re.Pattern[str]
    replacement: str
    spelling_pattern: re.Pattern[str] | None


def compile_rule(pattern: str, replacement: str, spelling: str | None = None) -> Correction:
    return Correction(re.compile(pattern), replacement, re.compile(spelling) if spelling else None)


def _build_vowel_pattern(variety: Variety) -> str:
    return f"[ˈˌ]?(?:{'|'.join(sorted(VARIETY_VOWELS[variety]))})(?= |$)"


_FRENCH_VOWEL = _build_vowel_pattern(Variety.FRENCH)
_GERMAN_VOWEL = _build_vowel_pattern(Variety.GERMAN)

CORRECTIONS: dict[Variety, tuple[Correction, ...]] = {
    Variety.ENGLISH_US: (compile_rule(r"([ɚɝɹ]) ɹ", r"\1"),),
    Variety.ENGLISH_UK: (compile_rule(r"(?<= )ɪ(?=$| [ˈˌ]?[əɪeaæɒɔɑɛ])", "i"),),
    Variety.SPANISH: (compile_rule(r"^j", "ʝ"),),
    Variety.FRENCH: (
        compile_rule(rf"(?<![ˈˌ])y(?= {_FRENCH_VOWEL})", "ɥ"),
        # espeak-ng reads an elided word that stands alone as the name of its letter.
        compile_rule(r"^(?:ˈɛ )?(\S+)(?: ˈ[ei])?$", r"\1", spelling=r"^[cdjlmnst]'$"),
    ),
    Variety.GERMAN: (compile_rule(rf"(?<=ː )ʁ(?! {_GERMAN_VOWEL})", "ɐ̯"),),
}


def apply_rules(rules: Iterable[Correction], encoded: str, word: str = "") -> str:
    """Rewrite `encoded`, the phonemes of the spelling `word`, with each of `rules` in turn."""
    spelling = word.lower()
    for pattern, replacement, spelling_pattern in rules:
        if spelling_pattern is None or spelling_pattern.search(spelling):
            encoded = pattern.sub(replacement, encoded)
    return encoded
