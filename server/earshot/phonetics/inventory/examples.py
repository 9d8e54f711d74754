"""Example words for each language's phonemes."""

import re
import tomllib
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import Final

EXAMPLES_PATH: Final = Path(__file__).with_name("examples.toml")


@dataclass(frozen=True, slots=True)
class Example:
    """An example word, in which `word[start:end]` spells the phoneme."""

    word: str
    start: int
    end: int


def get_example(symbol: str, language: str) -> Example | None:
    """Return the example of `symbol`, or None if `language` has it only in rare loanwords."""
    return _load_examples()[language].get(symbol)


@cache
def _load_examples() -> dict[str, dict[str, Example]]:
    tables = tomllib.loads(EXAMPLES_PATH.read_text(encoding="utf-8"))
    return {
        language: {symbol: _parse_example(text) for symbol, text in table.items()}
        for language, table in tables.items()
    }


def _parse_example(text: str) -> Example:
    prefix, letters, suffix = re.split(r"[\[\]]", text)
    return Example(prefix + letters + suffix, len(prefix), len(prefix) + len(letters))
