"""Guess the lemmas of a spelling from its affixes. A guess counts only if it has an entry."""

import re
from typing import NamedTuple

from earshot.lexicon.records import PartOfSpeech
from earshot.text import Language

MIN_STEM_LENGTH = 2
MIN_COMPOUND_PART_LENGTH = 3
MAX_COMPOUND_LENGTH = 40


class LemmaGuess(NamedTuple):
    """`part_of_speech` is the one that the affix implies, or None if it implies none."""

    lemma: str
    part_of_speech: PartOfSpeech | None


class _AffixRule(NamedTuple):
    pattern: re.Pattern[str]
    replacements: list[str]
    part_of_speech: PartOfSpeech | None


def _compile_rule(
    pattern: str, replacements: str, part_of_speech: PartOfSpeech | None = None
) -> _AffixRule:
    return _AffixRule(re.compile(pattern), replacements.split("|"), part_of_speech)


_VERB, _NOUN, _ADJECTIVE = PartOfSpeech.VERB, PartOfSpeech.NOUN, PartOfSpeech.ADJECTIVE
_SPANISH_CLITICS = "(?:me|te|se|nos|os|l[aeo]s?){1,2}"
_GERMAN_PARTICLES = "ab|an|auf|aus|bei|ein|fest|her|hin|mit|nach|vor|weg|zu|zurück|zusammen"

_AFFIX_RULES = {
    Language.ENGLISH: (
        _compile_rule(r"'(?:s|ll|d|ve|re)$", ""),
        _compile_rule(r"(?<!s)s$", ""),
        _compile_rule(r"(?<=[sxzho])es$", ""),
        _compile_rule(r"ies$", "y"),
        _compile_rule(r"ied$", "y", _VERB),
        _compile_rule(r"([^aeiouls])\1(?:ed|ing)$", r"\1", _VERB),
        _compile_rule(r"(?<=...)(?:ed|ing)$", "e|", _VERB),
        _compile_rule(r"in$", "ing", _VERB),
        _compile_rule(r"(?<=...)ly$", "", _ADJECTIVE),
    ),
    Language.SPANISH: (
        _compile_rule(r"(?:a|as|os)$", "o", _ADJECTIVE),
        _compile_rule(r"(?<=...)e?s$", ""),
        _compile_rule(r"(?:[aeo]|[ae]s|ad[ao]s?)$", "ar", _VERB),
        _compile_rule(r"(?:[eo]|es|id[ao]s?)$", "er|ir", _VERB),
        _compile_rule(r"ue([^aeiou]+)[aeo]s?$", r"o\1ar|o\1er", _VERB),
        _compile_rule(r"ie([^aeiou]+)[aeo]s?$", r"e\1ar|e\1er", _VERB),
        _compile_rule(rf"(?<=..r){_SPANISH_CLITICS}$", "", _VERB),
        _compile_rule(rf"ándo{_SPANISH_CLITICS}$", "ar", _VERB),
        _compile_rule(rf"iéndo{_SPANISH_CLITICS}$", "er|ir", _VERB),
        _compile_rule(rf"^(.*[áéíóú].*?){_SPANISH_CLITICS}$", r"\1", _VERB),
        _compile_rule(r"(?<=...)a?mente$", "o|", _ADJECTIVE),
        _compile_rule(r"(?<=..)(?:c?it|ísim)([ao])s?$", r"\1|o|"),
    ),
    Language.FRENCH: (
        _compile_rule(r"(?<=...)[sx]$", ""),
        _compile_rule(r"(?<=..)(?:es?|ée?s?|ant)$", "er", _VERB),
        _compile_rule(r"(?<=..)es?$", "", _ADJECTIVE),
    ),
    Language.GERMAN: (
        _compile_rule(rf"^({_GERMAN_PARTICLES})zu(?=.+n$)", r"\1", _VERB),
        _compile_rule(r"(?<=..[elr]n)d(?:e[mnrs]?)?$", "", _VERB),
        _compile_rule(rf"^({_GERMAN_PARTICLES})?ge(..+?)e?t(?:e[mnrs]?)?$", r"\1\2en|\1\2n", _VERB),
        _compile_rule(r"(?<=....)e?t$", "en|n", _VERB),
        _compile_rule(r"(?<=...)e?ste[mnrs]?$", "", _ADJECTIVE),
        _compile_rule(r"(?<=...)in(?:nen)?$", "", _NOUN),
        _compile_rule(r"(?<=....)(?:e[mnrs]?|n|'?s)$", ""),
    ),
}


def guess_lemmas(spelling: str, language: Language) -> list[LemmaGuess]:
    """Return the lemmas that the lower-case `spelling` may be a form of, the likeliest first."""
    guesses = (
        LemmaGuess(pattern.sub(replacement, spelling), part_of_speech)
        for pattern, replacements, part_of_speech in _AFFIX_RULES[language]
        if pattern.search(spelling)
        for replacement in replacements
    )
    return [guess for guess in guesses if len(guess.lemma) >= MIN_STEM_LENGTH]


def split_compound(spelling: str) -> list[tuple[str, str]]:
    """Return each (modifier, head) of a German compound `spelling`, the longest head first."""
    if len(spelling) > MAX_COMPOUND_LENGTH or not spelling.isalpha():
        return []
    last_index = len(spelling) - MIN_COMPOUND_PART_LENGTH
    return [
        (modifier, spelling[index:])
        for index in range(MIN_COMPOUND_PART_LENGTH, last_index + 1)
        for modifier in dict.fromkeys((spelling[:index], spelling[:index].removesuffix("s")))
    ]
