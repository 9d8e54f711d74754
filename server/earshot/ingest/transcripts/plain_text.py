"""Reads plain text, as typed or as Project Gutenberg publishes it, into one cue per paragraph."""

import re

from earshot.text import Cue

GUTENBERG_HEADER_PATTERN = re.compile(r"\A.*?^\*{3} ?START OF TH[^\n]*", re.DOTALL | re.MULTILINE)
GUTENBERG_FOOTER_PATTERN = re.compile(r"^\*{3} ?END OF TH.*", re.DOTALL | re.MULTILINE)
# A blank line, or a rule such as a row of asterisks.
PARAGRAPH_BREAK_PATTERN = re.compile(r"^(?:[*=_~#-]|[^\S\n])*\n", re.MULTILINE)
# Underscores at the edge of a word mark italics; `snake_case` keeps its own.
ITALICS_MARK_PATTERN = re.compile(r"(?<![^\W_])_+|_+(?![^\W_])")
WRAPPED_HYPHEN_PATTERN = re.compile(r"(?<=[^\W\d]-)[^\S\n]*\n\s*(?!(?:und|oder|and|or)\b)")


def parse_plain_text(text: str) -> list[Cue]:
    text = GUTENBERG_FOOTER_PATTERN.sub("", GUTENBERG_HEADER_PATTERN.sub("", text))
    paragraphs = (_clean_paragraph(part) for part in PARAGRAPH_BREAK_PATTERN.split(text + "\n"))
    return [Cue(paragraph, starts_paragraph=True) for paragraph in paragraphs if paragraph]


def _clean_paragraph(paragraph: str) -> str:
    paragraph = WRAPPED_HYPHEN_PATTERN.sub("", ITALICS_MARK_PATTERN.sub("", paragraph))
    # ASCII editions write a dash as `--` and an opening quote as a backtick.
    paragraph = re.sub(r"-{2,}", "—", paragraph).replace("`", "'")
    return " ".join(paragraph.split())
