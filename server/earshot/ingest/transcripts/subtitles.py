"""Reads subtitle files into cues without markup. Annotations such as `[music]` remain."""

import html
import re
from dataclasses import replace
from itertools import pairwise

import pysubs2

from earshot.text import Cue

TIMESTAMP = r"(?:\d+:)?\d+:\d+(?:[.,]\d+)?"
TIMING_LINE_PATTERN = re.compile(rf"\s*({TIMESTAMP})\s*-->\s*({TIMESTAMP})(?:\s.*)?")
WEBVTT_BLOCK_PATTERN = re.compile(r"\n\s*\n(?:NOTE|STYLE|REGION|WEBVTT)\b.*", re.DOTALL)
MARKUP_PATTERN = re.compile(r"</?(?:[a-zA-Z]|\d+:)[^<>]*>|\{\s*\\[^{}]*\}")
LINE_BREAK_PATTERN = re.compile(r"<br\s*/?>|\\N")
ASS_EVENT_FIELDS = "layer start end style name marginl marginr marginv effect text".split()  # noqa: SIM905


def parse_srt_or_webvtt(text: str) -> list[Cue]:
    """Parse SRT or WebVTT, which share their cue syntax. Raises ValueError on a bad timing line.

    pysubs2 is not used here: it appends a cue with an irregular timestamp, NOTE blocks and cue
    identifiers to the previous cue's text without an error.
    """
    timings: list[tuple[int, int]] = []
    bodies: list[list[str]] = []
    for line_number, line in enumerate(text.split("\n"), start=1):
        if match := TIMING_LINE_PATTERN.fullmatch(line):
            if bodies and _ends_with_cue_identifier(bodies[-1]):
                bodies[-1].pop()
            timings.append((_parse_timestamp(match[1]), _parse_timestamp(match[2])))
            bodies.append([])
        elif re.match(r"\s*-?\d+:\S*\s*[-–—]+ ?>", line):
            raise ValueError(f"line {line_number} is not a valid timing line: {line.strip()!r:.80}")
        elif bodies:
            bodies[-1].append(line)
    return _build_cues(
        [
            Cue(WEBVTT_BLOCK_PATTERN.sub("", "\n".join(["", *body])), start_ms, end_ms)
            for (start_ms, end_ms), body in zip(timings, bodies, strict=True)
        ]
    )


def parse_ass(text: str) -> list[Cue]:
    """Parse the dialogue events of ASS or SSA. Raises ValueError on a malformed event."""
    events = pysubs2.SSAFile.from_string(_standardize_ass_events(text), format_="ass")
    return _build_cues([Cue(e.plaintext, e.start, e.end) for e in events if e.is_text])


def remove_rolling_repeats(cues: list[Cue]) -> list[Cue]:
    """Keep each line once if the cues are rolling captions, which repeat the previous line."""
    pairs = list(pairwise(cues))
    repeat_counts = [_count_repeated_lines(previous, cue) for previous, cue in pairs]
    # Identical cues alone are a speaker who repeats a line, not a rolling display.
    has_scrolled = any(
        count > 0 and previous.text != cue.text
        for count, (previous, cue) in zip(repeat_counts, pairs, strict=True)
    )
    if not has_scrolled or repeat_counts.count(0) > len(pairs) * 2 / 3:
        return cues
    trimmed_cues = [
        replace(cue, text="\n".join(cue.text.split("\n")[count:]))
        for cue, count in zip(cues, [0, *repeat_counts], strict=True)
    ]
    return [cue for cue in trimmed_cues if cue.text]


def _count_repeated_lines(previous: Cue, cue: Cue) -> int:
    previous_lines, lines = previous.text.split("\n"), cue.text.split("\n")
    counts = range(min(len(previous_lines), len(lines)), 0, -1)
    return next((count for count in counts if previous_lines[-count:] == lines[:count]), 0)


def _ends_with_cue_identifier(body: list[str]) -> bool:
    if not body:
        return False
    return body[-1].strip().isdigit() or (len(body) > 1 and not body[-2].strip())


def _parse_timestamp(timestamp: str) -> int:
    seconds = 0.0
    for part in timestamp.replace(",", ".").split(":"):
        seconds = seconds * 60 + float(part)
    return round(seconds * 1000)


def _standardize_ass_events(text: str) -> str:
    """Rewrite dialogue lines in the standard field order: pysubs2 ignores the `Format:` line."""
    field_names = ASS_EVENT_FIELDS
    lines = ["[Events]"]
    for line_number, line in enumerate(text.split("\n"), start=1):
        line_type, _, content = line.strip().partition(":")
        if line_type == "Format" and "text" in content.lower():
            field_names = [name.strip().lower() for name in content.split(",")]
        elif line_type == "Dialogue":
            values = content.strip().split(",", len(field_names) - 1)
            if len(values) != len(field_names):
                raise ValueError(
                    f"line {line_number} has {len(values)} fields; expected {len(field_names)}"
                )
            fields = dict(zip(field_names, values, strict=True))
            lines.append("Dialogue: " + ",".join(fields.get(n, "0") for n in ASS_EVENT_FIELDS))
    return "\n".join(lines)


def _build_cues(raw_cues: list[Cue]) -> list[Cue]:
    """Remove markup, empty cues and exact duplicates (ASS layers), and sort by start time."""
    cues = dict.fromkeys(replace(cue, text=_remove_markup(cue.text)) for cue in raw_cues)
    return sorted((cue for cue in cues if cue.text), key=lambda cue: cue.start_ms or 0)


def _remove_markup(text: str) -> str:
    text = html.unescape(MARKUP_PATTERN.sub("", LINE_BREAK_PATTERN.sub("\n", text)))
    lines = (" ".join(line.split()) for line in text.split("\n"))
    return "\n".join(line for line in lines if line)
