"""Sentence boundaries in English, Spanish, French and German."""

import re
from itertools import pairwise

from earshot.text.languages import Language

# Abbreviations that a capitalized word or a number usually follows.
_ABBREVIATIONS = {
    Language.ENGLISH: "mr mrs ms messrs dr prof st mt rev hon gen col capt lt sgt sen gov vs fig "
    "vol ch pp approx e.g i.e cf u.s u.k jan feb aug sept oct nov dec",
    Language.SPANISH: "sr sra srta sres dr dra prof dña ud uds vd lic ing gral av avda sta sto "
    "pág núm cap art aprox ej ee ee.uu",
    Language.FRENCH: "mm mme mmes mlle mgr dr pr st ste av bd chap env ex cf",
    Language.GERMAN: "hr hrn fr frl dr prof st nr str bzw ca vgl ggf evtl inkl sog bd abs kap "
    "mio mrd z.b d.h u.a",
}
_ABBREVIATION_SETS = {language: set(words.split()) for language, words in _ABBREVIATIONS.items()}
_MAX_ABBREVIATION_LENGTH = 12

# A French closing guillemet follows a space; a German opening one is followed by none.
# Possessive quantifiers are avoided: Python 3.11.2 matches them wrongly around a lookahead.
_TERMINATOR = re.compile(r"(?<![.!?…])([.!?…]+)(?:[\"'\u2019”“»«)\]]|\s»(?!\w))*\s+(?!»\W)")
_NEXT_CHARACTER = re.compile(r"\W{0,8}(\w)")
_LAST_WORD = re.compile(r"[\w.]*$")


def find_sentence_starts(text: str, language: Language) -> list[int]:
    """Return the index in `text` at which each sentence starts. The first is 0."""
    return [0] + [
        match.end() for match in _TERMINATOR.finditer(text) if _is_boundary(match, language)
    ]


def split_sentences(text: str, language: Language) -> list[str]:
    """Split one paragraph into sentences, each with its own punctuation and quotation marks."""
    indexes = [*find_sentence_starts(text, language), len(text)]
    return [sentence for start, end in pairwise(indexes) if (sentence := text[start:end].strip())]


def _is_boundary(terminator: re.Match[str], language: Language) -> bool:
    text = terminator.string
    next_character = _NEXT_CHARACTER.match(text, terminator.end())
    if next_character is None or next_character.group(1).islower():
        return False
    if terminator.group(1) != ".":
        return True
    window_start = max(0, terminator.start() - _MAX_ABBREVIATION_LENGTH)
    last_word = _LAST_WORD.findall(text[window_start : terminator.start()])[0]
    return not _is_abbreviation(last_word, language)


def _is_abbreviation(word: str, language: Language) -> bool:
    is_initial = len(word) == 1 and word.isupper() and word != "I"
    is_german_ordinal = language is Language.GERMAN and word.isdecimal() and len(word) <= 2
    is_german_letter = language is Language.GERMAN and len(word) == 1
    return (
        is_initial
        or is_german_ordinal
        or is_german_letter
        or word.lower() in _ABBREVIATION_SETS[language]
    )
