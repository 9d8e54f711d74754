"""Removes text that nobody speaks: sound descriptions, lyrics and speaker labels."""

import re
from collections import Counter
from dataclasses import replace

from earshot.text import Cue, Language

BRACKETED_PATTERN = re.compile(r"\[[^\[\]]{0,300}\]|[♪♫][^♪♫\n]*[♪♫]?")
# Parentheses and asterisks enclose spoken asides and emphasis as well as sound descriptions.
ENCLOSED_PATTERN = re.compile(r"\(([^()]{1,300})\)|\*+([^*\n]{1,300})\*+")
SOUND_PATTERN = re.compile(
    r"\b(?:musi[ck]|música|musique|applau\w+|aplausos?|beifall|laugh\w*|chuckl\w+|risas?|rires?"
    r"|lach(?:t|en)|gelächter|sighs?|suspir\w+|soupirs?|seufzt|cough\w*|hustet|cheer(?:s|ing)"
    r"|gasps?|inaudible|unintelligible|indistinct|unverständlich|crosstalk|silence|pause|noise)\b",
    re.IGNORECASE,
)
MAX_SOUND_DESCRIPTION_WORDS = 4
# A subtitle line such as `<i>Laughs</i>` or `MUSIC PLAYING`. A spoken word that is alone on its
# line either continues a sentence, in lower case, or is one, with punctuation.
BARE_SOUND_LINE_PATTERN = re.compile(
    rf"^(?=[A-ZÀ-Þ])(?i:{SOUND_PATTERN.pattern}(?: play(?:s|ing))?)$", re.MULTILINE
)

SPEAKER_CHANGE_PATTERN = re.compile(r">{2,}|^\s*[-–]+(?!\d)", re.MULTILINE)
CAPITALIZED_WORD = r"[A-ZÀ-Þ][\w'’-]*"
LABEL_PATTERN = re.compile(
    r"(?:^|(?<=[.!?…”\"] ))[^\S\n]*"
    rf"(?P<label>(?:(?:Dr|Mrs?|Ms|DR|MRS?|MS)\. )?{CAPITALIZED_WORD}(?: {CAPITALIZED_WORD}){{0,2}}"
    r"(?: #?\d{1,2})?)(?: \([^()]*\))? ?:(?=\s|$)",
    re.MULTILINE,
)
ROLE_PATTERN = re.compile(
    r"(?:narrat(?:or|eur|rice)|narradora?|speaker|host|interviewer|reporter|announcer|man|woman"
    r"|voice-?over|(?:sprecher|erzähler|moderator)(?:in)?|locut(?:eur|ora?))(?: #?\d+)?",
    re.IGNORECASE,
)
# Words that speakers say before a colon.
SPOKEN_LEAD_PATTERN = re.compile(
    r"(?:chapter|part|book|step|note|tip|remember|warning|first|second|third|example|question"
    r"|the|der|die|das|eine?|zum|im|also|aber|denn|und|doch|kapitel|chapitre|capítulo)\b",
    re.IGNORECASE,
)


def remove_annotations(cues: list[Cue], language: Language) -> list[Cue]:
    """Return the cues with only their spoken text, each on one line."""
    texts = [_remove_sound_descriptions(cue) for cue in cues]
    label_counts = Counter(m["label"] for text in texts for m in LABEL_PATTERN.finditer(text))
    # In prose, a capitalized phrase before a colon is usually a title; in German, any noun.
    is_name_enough = language != Language.GERMAN and any(cue.end_ms is not None for cue in cues)

    def replace_label(match: re.Match[str]) -> str:
        label = match["label"]
        starts_sentence = match.string[match.end() :].lstrip()[:1].isupper()
        is_speaker = (
            label.isupper()
            or label_counts[label] > 1
            or ROLE_PATTERN.fullmatch(label)
            or (is_name_enough and (starts_sentence or " " in label))
        )
        return " " if is_speaker and not SPOKEN_LEAD_PATTERN.match(label) else match[0]

    spoken_cues = []
    for cue, text in zip(cues, texts, strict=True):
        text = LABEL_PATTERN.sub(replace_label, text)
        if any(character.isalnum() for character in text):
            spoken_cues.append(replace(cue, text=" ".join(text.split())))
    return spoken_cues


def _remove_sound_descriptions(cue: Cue) -> str:
    text = SPEAKER_CHANGE_PATTERN.sub("", BRACKETED_PATTERN.sub("", cue.text))
    subtitle_lines = set()
    if cue.end_ms is not None:
        text = BARE_SOUND_LINE_PATTERN.sub("", text)
        subtitle_lines = {line.strip() for line in text.split("\n")}

    def replace_enclosed_text(match: re.Match[str]) -> str:
        content = match[1] or match[2]
        is_short = len(content.split()) <= MAX_SOUND_DESCRIPTION_WORDS
        if match[0] in subtitle_lines or (is_short and SOUND_PATTERN.search(content)):
            return ""
        return match[0] if match[1] else content

    return ENCLOSED_PATTERN.sub(replace_enclosed_text, text)
