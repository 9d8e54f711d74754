"""Search keys. The app applies the same rules; test-fixtures/normalization.json binds both."""

import re
import unicodedata

# Straight, curly and modifier apostrophes, and the accents that people type for them.
APOSTROPHES = "'\u2019\u2018\u02bc\u00b4`"
# Soft hyphen, zero-width characters and word joiners.
INVISIBLE_CHARACTERS = "\u00ad\u200b\u200c\u200d\u2060\ufeff"

_SPELLING_TABLE = str.maketrans(APOSTROPHES, "'" * len(APOSTROPHES), INVISIBLE_CHARACTERS)
# Letters that Unicode does not decompose.
_LETTER_TABLE = str.maketrans({"œ": "oe", "æ": "ae", "ø": "o", "ł": "l", "đ": "d"})
_LANGUAGE_NAME_SUFFIX = re.compile(r"(?<=[a-z])(?:\+\+|#)$")


def normalize_spelling(word: str) -> str:
    """Return `word` in lower case with its diacritics kept: `Año` gives `año`."""
    return unicodedata.normalize("NFKC", word.translate(_SPELLING_TABLE)).lower()


def normalize_word(word: str) -> str:
    """Return the search key of one word: case-folded, without diacritics or punctuation."""
    folded = unicodedata.normalize("NFKD", normalize_spelling(word).casefold())
    norm = "".join(filter(str.isalnum, folded.translate(_LETTER_TABLE)))
    # Without their suffixes, `C++` and `C#` would be the letter `c`.
    suffix = _LANGUAGE_NAME_SUFFIX.search(folded)
    return norm + suffix.group() if suffix else norm
