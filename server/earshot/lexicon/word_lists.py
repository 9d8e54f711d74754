"""The project's own word lists: function words and words that are never suggested."""

import re
import tomllib
from collections import defaultdict
from functools import cache
from pathlib import Path

from earshot.lexicon.records import PartOfSpeech, Sense
from earshot.text import Language, normalize_word

DATA_DIRECTORY = Path(__file__).with_name("data")


@cache
def get_function_words(language: Language) -> dict[str, list[Sense]]:
    """Return the senses of each function word, in the order of its data file."""
    senses_by_spelling = defaultdict(list)
    for line in _read_data_file(f"function_words/{language}.txt").splitlines():
        if line.startswith("#"):
            continue
        spellings, part_of_speech, text = line.split(" | ")
        for spelling in spellings.split(", "):
            senses_by_spelling[spelling].append(Sense(text, PartOfSpeech(part_of_speech)))
    return dict(senses_by_spelling)


@cache
def get_function_word_norms(language: Language) -> frozenset[str]:
    return frozenset(map(normalize_word, get_function_words(language)))


def is_offensive(term: str, language: Language) -> bool:
    """Return whether any word of `term` is a slur or an obscenity in `language`."""
    return _compile_offensive_pattern(language).search(term.lower()) is not None


@cache
def _compile_offensive_pattern(language: Language) -> re.Pattern[str]:
    lists = tomllib.loads(_read_data_file("offensive_words.toml"))[language]
    words, stems = ("|".join(lists[key].split()) for key in ("words", "stems"))
    return re.compile(rf"\b(?:{words})(?:{lists['endings']})?\b|{stems}")


def _read_data_file(name: str) -> str:
    return (DATA_DIRECTORY / name).read_text(encoding="utf-8")
