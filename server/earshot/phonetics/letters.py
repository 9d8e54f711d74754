"""Align a word's letters with its phonemes, to cut the spelling where the sound divides."""

import unicodedata
from collections.abc import Sequence
from itertools import pairwise

from earshot.phonetics.ipa import Phoneme, Phonemes
from earshot.phonetics.symbols import VOWELS, Variety

_VOWEL_LETTERS = "aeiouyœæ"

# The letters that can begin the spelling of a phoneme, by the first character of its symbol.
# The first letter is the usual one.
_INITIAL_LETTER_TABLE = """
p:pb b:bv β:bv t:tdc d:dgj ð:dt k:kcqxg ɡ:gx ɣ:g f:fpvg v:vwfu θ:tcz s:scxztß z:szx ʃ:sctx
ʒ:jgsz ç:cg x:cjgx h:hwj m:mn n:n ɲ:gn ŋ:n l:l ʎ:l ʝ:ylhij ɹ:r ɾ:r r:r ʁ:r w:wuo j:yijlue ɥ:uh
ʔ:aeiouy ɚ:eoauir ɝ:eiuoay ɐ:er i:ieyu ɪ:iyeau e:eaœ ɛ:eaiuy æ:a ã:ae a:aioeyu ɑ:aoe ɒ:oa ɔ:oae
o:oae ʊ:uo u:uoew ʌ:uo ə:eaoiuy ɜ:eiuoa y:uy ʏ:uy ø:eoœ œ:eoœu
"""
_INITIAL_LETTERS = dict(item.split(":") for item in _INITIAL_LETTER_TABLE.split())
_WHOLE_SYMBOL_LETTERS = {"tʃ": "ct", "dʒ": "gjd", "ts": "ztc", "ɔʏ": "eao"}
_USUAL_LETTER_SCORE = 4
_OTHER_LETTER_SCORE = 3
# Two phonemes may share a letter (`x`, the `u` of `music`), but distinct letters are likelier.
_SHARED_LETTER_PENALTY = 2


def split_spelling(
    spelling: str, phonemes: Phonemes, boundaries: Sequence[int], variety: Variety
) -> list[str] | None:
    """Cut `spelling` before each phoneme index in `boundaries`.

    Returns None if a syllable would have no letter, as in a number or an abbreviation.
    """
    if not boundaries:
        return [spelling]
    if spelling.isupper() and len(spelling) == len(boundaries) + 1:
        return list(spelling)
    letters = [unicodedata.normalize("NFD", letter.lower())[0] for letter in spelling]
    if any(map(str.isdigit, letters)) or not any(letter in _VOWEL_LETTERS for letter in letters):
        return None
    starts = _align_letters(letters, phonemes)
    cuts = [
        _adjust_cut(letters, starts[boundary], phonemes[boundary], variety)
        for boundary in boundaries
    ]
    texts = [spelling[start:end] for start, end in pairwise((0, *cuts, len(spelling)))]
    return texts if all(texts) and "".join(texts) == spelling else None


def _align_letters(letters: Sequence[str], phonemes: Phonemes) -> list[int]:
    """Return the index of each phoneme's first letter, on the best monotonic alignment."""
    scores = _score_letters(letters, phonemes[0])
    backpointers: list[list[int]] = []
    for phoneme in phonemes[1:]:
        letter_scores = _score_letters(letters, phoneme)
        pointers = []
        best_index = 0
        for index in range(len(letters)):
            if index > 0 and scores[index - 1] > scores[best_index]:
                best_index = index - 1
            shared_score = scores[index] - _SHARED_LETTER_PENALTY
            is_shared = index == 0 or shared_score > scores[best_index]
            pointers.append(index if is_shared else best_index)
            letter_scores[index] += shared_score if is_shared else scores[best_index]
        backpointers.append(pointers)
        scores = letter_scores
    starts = [scores.index(max(scores))]
    for pointers in reversed(backpointers):
        starts.append(pointers[starts[-1]])
    return starts[::-1]


def _score_letters(letters: Sequence[str], phoneme: Phoneme) -> list[int]:
    initials = _WHOLE_SYMBOL_LETTERS.get(phoneme.symbol) or _INITIAL_LETTERS[phoneme.symbol[0]]
    if phoneme.symbol == "ə":
        return [_OTHER_LETTER_SCORE * (letter in initials) for letter in letters]
    return [
        _USUAL_LETTER_SCORE if letter == initials[0] else _OTHER_LETTER_SCORE * (letter in initials)
        for letter in letters
    ]


def _adjust_cut(letters: Sequence[str], cut: int, phoneme: Phoneme, variety: Variety) -> int:
    """Apply the conventions of print to a cut before `phoneme`."""
    if cut == 0:
        return cut
    before, after = "".join(letters[:cut]), "".join(letters[cut:])
    is_english = variety in (Variety.ENGLISH_US, Variety.ENGLISH_UK)
    starts_with_vowel = phoneme.symbol in VOWELS or phoneme.symbol in "jwɥ"
    if starts_with_vowel and before.endswith("h") and not is_english:
        # A silent h opens its syllable: `ge-hen`, `a-ho-ra`.
        return cut - (before[-2:-1] not in ("c", "p", "t", "s"))
    if after[1:2] == "-":
        return cut + 2  # `peut-être`
    if after.startswith("x") and (is_english or after[1:2] not in _VOWEL_LETTERS):
        return cut + 1  # `ex-pand`
    if variety == Variety.SPANISH:
        return cut
    if is_english and before[-1] in "cst" and after.startswith(("io", "ia", "ie")):
        return cut - 1  # `spe-cial`
    if variety == Variety.GERMAN:
        if before.endswith("c") and after.startswith("k"):
            return cut - 1  # `Zu-cker`
        if after.startswith("tz"):
            return cut + 1  # `Kat-ze`
    if is_english and before.endswith("r") and after in ("e", "es", "ed"):
        return cut - 1  # `fi-re`
    if is_english and before[-1] in "cpst" and after.startswith("h") and phoneme.symbol != "h":
        return cut + 1  # `rhyth-m`
    # A double consonant and `ng` divide in the middle: `hap-py`, `fin-ger`.
    if starts_with_vowel:
        is_german_ng = variety == Variety.GERMAN and before.endswith("ng")
        return cut - (_is_double_consonant(before[-2:]) or is_german_ng)
    if is_english and after.startswith("ck"):
        return cut + 2
    return cut + _is_double_consonant(after[:2])


def _is_double_consonant(pair: str) -> bool:
    return len(pair) == 2 and pair[0] == pair[1] and pair[0] not in _VOWEL_LETTERS
