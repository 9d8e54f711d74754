"""Index keys. A key names an n-gram in one language and accent; see postings.py."""

from collections.abc import Sequence
from dataclasses import dataclass
from hashlib import blake2b

from earshot.text import Accent, Language, normalize_spelling, tokenize_text

MAX_NGRAM_LENGTH = 3


def hash_text(text: str, byte_count: int) -> int:
    return int.from_bytes(blake2b(text.encode(), digest_size=byte_count).digest(), signed=True)


def build_spelling_key(language: Language, accent: Accent, spellings: Sequence[str]) -> int:
    """Key of the occurrences that are spelled exactly like `spellings`."""
    return hash_text(f"{language} {accent} spelling {' '.join(spellings)}", 8)


def build_folded_key(language: Language, accent: Accent, norms: Sequence[str]) -> int:
    """Key of the occurrences that match `norms` only once their diacritics are removed."""
    return hash_text(f"{language} {accent} folded {' '.join(norms)}", 8)


@dataclass(frozen=True, slots=True)
class Query:
    language: Language
    accents: tuple[Accent, ...]
    spellings: tuple[str, ...]
    norms: tuple[str, ...]

    @property
    def word_count(self) -> int:
        return len(self.norms)

    def build_key_groups(self, start_index: int = 0) -> list[list[int]]:
        """Return the keys of the n-gram at `start_index`: a list per spelling, as typed first."""
        ngram = slice(start_index, start_index + MAX_NGRAM_LENGTH)
        spellings, norms = self.spellings[ngram], self.norms[ngram]
        variants = [(build_spelling_key, spellings), (build_folded_key, norms)]
        if spellings != norms:
            variants.insert(1, (build_spelling_key, norms))
        return [
            [build_key(self.language, accent, words) for accent in self.accents]
            for build_key, words in variants
        ]


def select_accents(language: Language, accent: Accent | None) -> tuple[Accent, ...]:
    """Return the accents to search. Only English has accents, so elsewhere `accent` is ignored."""
    if language != Language.ENGLISH:
        return (Accent.NONE,)
    return (accent,) if accent else tuple(Accent)


def parse_term(term: str, language: Language, accent: Accent | None) -> Query:
    words = tokenize_text(term)
    return Query(
        language=language,
        accents=select_accents(language, accent),
        spellings=tuple(normalize_spelling(word.text) for word in words),
        norms=tuple(word.norm for word in words),
    )
