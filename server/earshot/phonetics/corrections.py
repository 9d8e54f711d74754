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


_UK_VOWEL = _build_vowel_pattern(Variety.ENGLISH_UK)
_FRENCH_VOWEL = _build_vowel_pattern(Variety.FRENCH)
_GERMAN_VOWEL = _build_vowel_pattern(Variety.GERMAN)
_ENGLISH_CONSONANTS = r"(?:[^ˈˌiɪɛæɑɒɔʊuʌəɚɝɜeao ]+ )+"

_ENGLISH_RULES = (
    # The prefixes en-, em- and ex- are weak before the stressed syllable, and full elsewhere.
    compile_rule(rf"^ɛ(?= {_ENGLISH_CONSONANTS}ˈ)", "ɪ", spelling=r"^e[nmx]"),
    compile_rule(rf"^ɪ(?= {_ENGLISH_CONSONANTS}[əɪ])", "ˌɛ", spelling=r"^e[nmx]"),
    compile_rule(r"^ˈɪ", "ˈɛ", spelling=r"^e(?!ngl)[nmx]"),
    # An ending takes the voicing of the consonant before it.
    compile_rule(r"(?<=[pkfθsʃ] )d$", "t"),
    compile_rule(r"(?<=[ptkfθ] )z$", "s"),
    compile_rule(r" h$", ""),
)

_UK_RULES = (
    # espeak-ng has the older /ɪ/ for the last vowel of `happy`, also inside longer words.
    compile_rule(rf"(?<= )ɪ(?=$| {_UK_VOWEL})", "i"),
    compile_rule(r"(?<= )ɪ(?= [zd]$)", "i", spelling=r"(?:ie[sd]|eys|y's)$"),
    compile_rule(r"(?<= )ɪ(?= n ə s$)", "i", spelling=r"iness$"),
    compile_rule(
        rf"^((?:\S+ )?[ˈˌ]\S+ {_ENGLISH_CONSONANTS})ɪ",
        r"\1i",
        spelling=r"^(?:any|every|honey|money|body|baby|lady).",
    ),
    compile_rule(r"w ([ˈˌ]?)ɒ n", r"w \1ʌ n", spelling=r"(?:^|some|any|every)one"),
    # Unstressed vowels are reduced: `welcome`, `obtain`, `document`, `million`.
    compile_rule(r"(?<= )ʌ(?= [msl])", "ə"),
    compile_rule(r"^ɒ(?= b)", "ə"),
    compile_rule(r"(?<= )ɪ(?= b (?:ə l|l i))", "ə", spelling=r"ibl[ey]"),
    compile_rule(rf"(?<= [jʒʃ] )uː(?= {_ENGLISH_CONSONANTS}{_UK_VOWEL})", "ʊ"),
    compile_rule(r"(ˈ\S+ [ln]) ɪə(?= n|$)", r"\1 j ə", spelling=r"[ln](?:i[oa]n|ure)"),
    compile_rule(r"(?<=[jʒʃ] )([ˈˌ]?)(?:ɔː|uː(?= ɹ))", r"\1ʊə", spelling=r"(?<![os])ur"),
    # No intrusive r inside a word: `drawing`.
    compile_rule(r"(?<=ɔː) ɹ(?= ɪ ŋ)", "", spelling=r"awing"),
    compile_rule(r"æ(?= n s)", "ɑː", spelling=r"[vh]anc(?:e|ing)"),
)

CORRECTIONS: dict[Variety, tuple[Correction, ...]] = {
    Variety.ENGLISH_US: (
        *_ENGLISH_RULES,
        compile_rule(r"([ɚɝɹ]) ɹ", r"\1"),
        # American English merges /ʌɹ/ into /ɝ/: `thorough`, `worry`.
        compile_rule(r"ʌ ɹ", "ɝ"),
    ),
    Variety.ENGLISH_UK: (*_ENGLISH_RULES, *_UK_RULES),
    Variety.SPANISH: (
        compile_rule(r"^j", "ʝ"),
        compile_rule(r"ɲ", "n ʝ", spelling=r"^[^ñ]*ny[aeiou][^ñ]*$"),
        compile_rule(r"n(?= m)", "m"),
        # Next to another vowel, an unstressed i or u is a glide; espeak-ng splits some such pairs.
        compile_rule(r"(?<![ˈˌ])i(?= [ˈˌ]?[aeou])|(?<=[aeo] )i(?= |$)", "j"),
        compile_rule(r"(?<![ˈˌ])u(?= [ˈˌ]?[aeio])|(?<=[aeo] )u(?= |$)", "w"),
    ),
    Variety.FRENCH: (
        compile_rule(rf"(?<![ˈˌ])y(?= {_FRENCH_VOWEL})", "ɥ"),
        # espeak-ng reads an elided word that stands alone as the name of its letter.
        compile_rule(r"^(?:ˈɛ )?(\S+)(?: ˈ[ei])?$", r"\1", spelling=r"^[cdjlmnst]'$"),
    ),
    Variety.GERMAN: (
        compile_rule(rf"(?<=ː )ʁ(?! {_GERMAN_VOWEL})", "ɐ̯"),
        compile_rule(r"^(f |ts )?ɛ ʁ(?= .*ˈ)", r"\1ɛ ɐ̯", spelling=r"^(?:v|z|)er"),
        # A tense vowel is long only when it is stressed.
        compile_rule(r"(?<![ˈˌ])([aeiouy])ː(?=.*ˈ)", r"\1"),
        compile_rule(r"ˌ([aeiouy])ː(?=.*ˈ)", r"\1"),
        compile_rule(r"(?<=[ˈˌ])y(?= |$)", "ʏ"),
    ),
}


def apply_rules(rules: Iterable[Correction], encoded: str, word: str = "") -> str:
    """Rewrite `encoded`, the phonemes of the spelling `word`, with each of `rules` in turn."""
    spelling = word.lower()
    for pattern, replacement, spelling_pattern in rules:
        if spelling_pattern is None or spelling_pattern.search(spelling):
            encoded = pattern.sub(replacement, encoded)
    return encoded
