"""Synonyms from the MyThes thesauri that LibreOffice and Debian distribute."""

import re
from collections.abc import Iterator
from itertools import islice
from pathlib import Path

from earshot.text import Language

THESAURUS_FILE_NAMES = {
    Language.SPANISH: "th_es_ES_v2.dat",
    Language.FRENCH: "th_fr_FR_v2.dat",
    Language.GERMAN: "th_de_DE_v2.dat",
}
# Taking a few from each meaning keeps one large group from hiding the others.
MAX_SYNONYMS_PER_MEANING = 12

_ACCEPTED_LABEL = re.compile(r" \((?:Hauptform|geh\.|ugs\.|fachspr\.)\)")
# Any other label marks an antonym, a broader term, or vulgar or regional usage.
_REJECTED_TEXT = re.compile(r"[(!?]|\.\.\.")


def read_thesaurus(path: Path) -> Iterator[tuple[str, list[str]]]:
    """Yield each lower-case headword of the thesaurus `path` with its synonyms."""
    encoding, _, body = path.read_bytes().partition(b"\n")
    lines = iter(body.decode(encoding.decode().strip()).split("\n"))
    for line in lines:
        headword, _, meaning_count = line.strip().rpartition("|")
        if not meaning_count.isdigit():
            continue
        meanings = islice(lines, int(meaning_count))
        yield headword, [synonym for meaning in meanings for synonym in _parse_meaning(meaning)]


def _parse_meaning(line: str) -> Iterator[str]:
    items = (item.strip() for item in _ACCEPTED_LABEL.sub("", line).split("|")[1:])
    synonyms = (item for item in items if item and not _REJECTED_TEXT.search(item))
    return islice(synonyms, MAX_SYNONYMS_PER_MEANING)
