"""Split what a user typed or tapped into the words to look up."""

from typing import NamedTuple

from earshot.lexicon.word_lists import get_function_words
from earshot.text import Language, normalize_spelling, tokenize_text


class Term(NamedTuple):
    """`text` has no outer punctuation. `elided_word` is `homme` for `l'homme`, else None."""

    text: str
    words: list[str]
    elided_word: str | None = None


def parse_term(raw_text: str, language: Language) -> Term:
    tokens = tokenize_text(raw_text)
    if not tokens:
        return Term(raw_text, [])
    start_index, end_index = tokens[0].start_index, tokens[-1].end_index
    # A transcript has the French `l'` as a word, but alone it tokenizes as the letter.
    with_next_character = raw_text[start_index : end_index + 1]
    if normalize_spelling(with_next_character) in get_function_words(language):
        return Term(with_next_character, [with_next_character])
    words = [token.text for token in tokens]
    is_elision = len(tokens) == 2 and tokens[0].end_index == tokens[1].start_index
    text = " ".join(raw_text[start_index:end_index].split())
    return Term(text, words, words[1] if is_elision else None)
