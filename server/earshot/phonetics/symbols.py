"""The canonical phoneme symbols that every pronunciation source is converted to."""

from enum import StrEnum

from earshot.text import Accent, Language


class Variety(StrEnum):
    """A language, or an accent of one, that has its own phoneme set and lexicon."""

    ENGLISH_US = "en-US"
    ENGLISH_UK = "en-GB"
    SPANISH = "es"
    FRENCH = "fr"
    GERMAN = "de"


def get_variety(language: Language, accent: Accent = Accent.NONE) -> Variety:
    """Return the variety for `language` and `accent`. English defaults to US; AU maps to UK."""
    if language != Language.ENGLISH:
        return Variety(language)
    return Variety.ENGLISH_UK if accent in (Accent.UK, Accent.AU) else Variety.ENGLISH_US


def _split_symbols(symbols: str) -> frozenset[str]:
    return frozenset(symbols.split())


_ENGLISH_CONSONANTS = _split_symbols("p b t d k ɡ tʃ dʒ f v θ ð s z ʃ ʒ h m n ŋ l ɹ w j x")

VARIETY_CONSONANTS = {
    Variety.ENGLISH_US: _ENGLISH_CONSONANTS,
    Variety.ENGLISH_UK: _ENGLISH_CONSONANTS,
    Variety.SPANISH: _split_symbols("j w p b t d k ɡ β ð ɣ f θ s x tʃ ʝ ʎ m n ɲ ŋ l ɾ r ʃ"),
    Variety.FRENCH: _split_symbols("j w ɥ p b t d k ɡ f v s z ʃ ʒ m n ɲ ŋ l ʁ"),
    Variety.GERMAN: _split_symbols("p b t d k ɡ ʔ pf ts tʃ dʒ f v s z ʃ ʒ ç x h m n ŋ l ʁ j w θ"),
}

VARIETY_VOWELS = {
    Variety.ENGLISH_US: _split_symbols("i ɪ ɛ æ ɑ ɔ ʊ u ʌ ə ɚ ɝ eɪ aɪ ɔɪ aʊ oʊ"),
    Variety.ENGLISH_UK: _split_symbols("iː i ɪ ɛ æ ɑː ɒ ɔː ʊ uː u ʌ ə ɜː eɪ aɪ ɔɪ aʊ əʊ ɪə ɛə ʊə"),
    Variety.SPANISH: _split_symbols("a e i o u"),
    Variety.FRENCH: _split_symbols("i e ɛ a ɑ ɔ o u y ø œ ə ɛ̃ ɑ̃ ɔ̃ œ̃"),
    Variety.GERMAN: _split_symbols(
        "iː i ɪ yː y ʏ eː e ɛ ɛː øː ø œ aː a oː o ɔ uː u ʊ ə ɐ aɪ aʊ ɔʏ ɛ̃ ã ɔ̃"
    ),
}

VARIETY_SYMBOLS = {
    variety: VARIETY_CONSONANTS[variety] | VARIETY_VOWELS[variety] for variety in Variety
}

VOWELS: frozenset[str] = frozenset().union(*VARIETY_VOWELS.values())
