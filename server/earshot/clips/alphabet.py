"""Alphabetical order. Diacritics only break ties, except that Spanish Ñ is a letter after N."""

from string import ascii_uppercase

from earshot.text import Language, normalize_word

OTHER_LETTER = "#"
ALL_LETTERS = [*ascii_uppercase.replace("N", "NÑ"), OTHER_LETTER]

# `~` follows every letter in code point order, so `n~` sorts between `nz` and `o`.
_ENYE_SORT_KEY = "n~"


def get_letters(language: Language) -> list[str]:
    return [letter for letter in ALL_LETTERS if letter != "Ñ" or language == Language.SPANISH]


def build_sort_key(spelling: str, language: Language) -> str:
    """Return a key whose code point order is the dictionary order of `language`."""
    if language == Language.SPANISH:
        return _ENYE_SORT_KEY.join(normalize_word(part) for part in spelling.split("ñ"))
    return normalize_word(spelling)


def get_initial_letter(sort_key: str) -> str:
    if sort_key.startswith(_ENYE_SORT_KEY):
        return "Ñ"
    initial = sort_key[:1]
    return initial.upper() if initial.isascii() and initial.isalpha() else OTHER_LETTER
