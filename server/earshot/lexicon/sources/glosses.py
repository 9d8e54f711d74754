"""Repair the French and German Wiktionary glosses, whose templates were stripped."""

import re

MAX_GLOSS_COUNT = 8
MAX_GLOSS_LENGTH = 300
MIN_GLOSS_LENGTH = 3

_REMOVED_TEXT = re.compile(
    # An image caption, up to the capital that begins the definition.
    r"^(?:thumb|vignette|mini)\|.*?\. (?=[A-ZÀ-Ý])"
    # Empty brackets and references to other senses.
    r"| ?\(\s*\)| ?\[[\d, –-]+\]"
    # The remainder of a sentence whose first words were a template.
    r"|^(?:ou|et) (?=[A-ZÀ-Ý(])|^[^\w(«„\[]+|^de\. "
)
_REMAINING_MARKUP = re.compile(r"\||\{\{|\[\[")


def split_glosses(column: str) -> list[str]:
    """Return the readable glosses in the ` | `-separated `column`."""
    glosses = (
        _REMOVED_TEXT.sub("", gloss).strip() for gloss in column.split(" | ")[:MAX_GLOSS_COUNT]
    )
    return [
        _shorten(gloss)
        for gloss in glosses
        if len(gloss) >= MIN_GLOSS_LENGTH and not _REMAINING_MARKUP.search(gloss)
    ]


def _shorten(gloss: str) -> str:
    if len(gloss) <= MAX_GLOSS_LENGTH:
        return gloss
    return gloss[:MAX_GLOSS_LENGTH].rpartition(" ")[0].rstrip(",;:") + "…"
