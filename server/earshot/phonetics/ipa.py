"""Parse IPA text to canonical phonemes, and encode phonemes for storage."""

import re
import unicodedata
from collections.abc import Iterable
from enum import IntEnum
from functools import cache
from typing import NamedTuple

from earshot.phonetics.notation import NON_SYLLABIC_MARK, NOTATIONS
from earshot.phonetics.symbols import VOWELS, Variety, get_variety
from earshot.text import Accent, Language


class Stress(IntEnum):
    NONE = 0
    PRIMARY = 1
    SECONDARY = 2


class Phoneme(NamedTuple):
    """One inventory symbol. Only a syllable nucleus has `is_syllabic` and can carry stress."""

    symbol: str
    stress: Stress = Stress.NONE
    is_syllabic: bool = False


Phonemes = tuple[Phoneme, ...]


class InvalidIpaError(ValueError):
    """An IPA string is empty or contains a character that is not a known symbol."""


STRESS_MARKS = {Stress.NONE: "", Stress.PRIMARY: "ˈ", Stress.SECONDARY: "ˌ"}

_STRESS_BY_MARK = {"ˈ": Stress.PRIMARY, "'": Stress.PRIMARY, "ˌ": Stress.SECONDARY}
_TIE_BARS = re.compile("[\u0361\u035c\u200d]")
# Delimiters, boundaries, length and secondary articulation carry no phoneme of their own.
_IGNORED_CHARACTER = re.compile(r"[\s/\[\]()._\-‿|·ːˑʰʲʷˠˀ˞\u0300-\u036f]")


@cache
def _compile_symbol_pattern(variety: Variety) -> re.Pattern[str]:
    longest_first = sorted(NOTATIONS[variety], key=len, reverse=True)
    return re.compile("|".join(map(re.escape, longest_first)) + "|.", re.DOTALL)


def _split_symbols(text: str, variety: Variety) -> list[str]:
    cleaned = _TIE_BARS.sub("", unicodedata.normalize("NFC", text)).replace(":", "ː")
    return _compile_symbol_pattern(variety).findall(cleaned)


def _is_unknown(symbol: str, variety: Variety) -> bool:
    is_known = symbol in NOTATIONS[variety] or symbol in _STRESS_BY_MARK
    return not is_known and not _IGNORED_CHARACTER.match(symbol)


def find_unknown_symbols(text: str, variety: Variety) -> set[str]:
    """Return the characters of the IPA `text` that `parse_variety_ipa` would reject."""
    return {symbol for symbol in set(_split_symbols(text, variety)) if _is_unknown(symbol, variety)}


def parse_variety_ipa(text: str, variety: Variety, *, is_strict: bool = True) -> Phonemes:
    """Convert the IPA `text` to the phonemes of `variety`. A stress mark applies to the next vowel.

    Raises:
        InvalidIpaError: If `is_strict` and `text` has an unknown character or no phoneme.
    """
    notation = NOTATIONS[variety]
    phonemes: list[Phoneme] = []
    stress = Stress.NONE
    for source in _split_symbols(text, variety):
        if source in notation:
            for symbol in notation[source]:
                if symbol in VOWELS:
                    phonemes.append(decode_phoneme(STRESS_MARKS[stress] + symbol))
                    stress = Stress.NONE
                else:
                    phonemes.append(decode_phoneme(symbol))
        elif source in _STRESS_BY_MARK:
            stress = _STRESS_BY_MARK[source]
        elif is_strict and _is_unknown(source, variety):
            raise InvalidIpaError(f"IPA {text!r} has the unknown symbol {source!r} for {variety}")
    if is_strict and not phonemes:
        raise InvalidIpaError(f"IPA {text!r} has no phoneme")
    return tuple(phonemes)


def parse_ipa(text: str, language: Language, accent: Accent = Accent.NONE) -> Phonemes:
    """Convert the IPA `text` to canonical phonemes, or raise `InvalidIpaError`."""
    return parse_variety_ipa(text, get_variety(language, accent))


def format_phoneme(phoneme: Phoneme) -> str:
    """Return the IPA of `phoneme` without its stress."""
    is_glide = phoneme.symbol in VOWELS and not phoneme.is_syllabic
    return phoneme.symbol + NON_SYLLABIC_MARK if is_glide else phoneme.symbol


def encode_phonemes(phonemes: Iterable[Phoneme]) -> str:
    """Return the storage form: space-separated symbols, a stress mark before its vowel."""
    return " ".join(map(_encode_phoneme, phonemes))


def decode_phonemes(encoded: str) -> Phonemes:
    """Invert `encode_phonemes`."""
    return tuple(map(decode_phoneme, encoded.split()))


@cache
def _encode_phoneme(phoneme: Phoneme) -> str:
    return STRESS_MARKS[phoneme.stress] + format_phoneme(phoneme)


@cache
def decode_phoneme(encoded: str) -> Phoneme:
    """Decode one item of the storage form."""
    marked_symbol = encoded.lstrip("ˈˌ")
    return Phoneme(
        symbol=marked_symbol.removesuffix(NON_SYLLABIC_MARK),
        stress=_STRESS_BY_MARK.get(encoded[0], Stress.NONE),
        is_syllabic=marked_symbol in VOWELS,
    )
