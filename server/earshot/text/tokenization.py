"""Word boundaries. The rules are the same in every language, so a query needs no language."""

import re
from dataclasses import dataclass

from earshot.text.normalization import APOSTROPHES, INVISIBLE_CHARACTERS, normalize_word

# A letter or digit, then its combining marks. U+02BC is a letter to Unicode, but an apostrophe.
_CHARACTER = rf"[^\W_\u02bc][\u0300-\u036f{INVISIBLE_CHARACTERS}]*"
_ELISION = (
    rf"(?i:(?:[cdjlmnst]|(?:jus|lors|puis|quoi)?qu)[{APOSTROPHES}]"
    r"(?=[aeiouyhàâäæéèêëîïôöœùûü]))"
)
# Joins `don't`, `R&D`, `11:59`, `1,000`, `U.S` and `Node.js`, but not `end.Next`.
_JOINER = rf"[{APOSTROPHES}&]|(?<=\d)[:,](?=\d)|(?<![a-zß-ÿ])\.|\.(?![A-ZÀ-Þ])"
_SUFFIX = r"(?<=[A-Za-z])(?:\+\+|#)(?!\w)|(?<=\d)[%€£$]"
_WORD = re.compile(
    rf"{_ELISION}|(?:[$€£](?=\d))?(?:{_CHARACTER})+(?:(?:{_JOINER})(?:{_CHARACTER})+)*(?:{_SUFFIX})?"
)


@dataclass(frozen=True, slots=True)
class Word:
    """A word of a text: `text` equals `source[start_index:end_index]`."""

    text: str
    norm: str
    start_index: int
    end_index: int


def tokenize_text(text: str) -> list[Word]:
    """Split `text` at spaces, hyphens and slashes, and after a French elision (`l'`, `homme`)."""
    return [
        Word(match.group(), norm, match.start(), match.end())
        for match in _WORD.finditer(text)
        if (norm := normalize_word(match.group()))
    ]


def normalize_phrase(text: str) -> list[str]:
    """Return the search key of each word in `text`."""
    return [word.norm for word in tokenize_text(text)]
