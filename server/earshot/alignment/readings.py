"""The ways in which numbers, abbreviations and acronyms are read aloud."""

import re

from earshot.text import Language

_ABBREVIATIONS = {
    Language.ENGLISH: "dr=doctor,drive;st=saint,street;mr=mister;mrs=missus;ms=miz;prof=professor;"
    "mt=mount;vs=versus;etc=et cetera;e.g=for example;i.e=that is;jr=junior;sr=senior;ft=feet;"
    "km=kilometers;kg=kilograms;cm=centimeters;mph=miles per hour;lb=pounds;lbs=pounds;"
    "capt=captain;gen=general;rev=reverend;ave=avenue;approx=approximately",
    Language.SPANISH: "sr=señor;sra=señora;srta=señorita;dr=doctor;dra=doctora;ud=usted;"
    "uds=ustedes;etc=etcétera;km=kilómetros;kg=kilos;pág=página;núm=número;ee.uu=estados unidos",
    Language.FRENCH: "m=monsieur,mètres;mme=madame;mlle=mademoiselle;dr=docteur;st=saint;"
    "ste=sainte;etc=et cetera;km=kilomètres;kg=kilos;h=heures;1er=premier;1re=première",
    Language.GERMAN: "dr=doktor;prof=professor;nr=nummer;st=sankt;z.b=zum beispiel;d.h=das heißt;"
    "bzw=beziehungsweise;ca=zirka;usw=und so weiter;mio=millionen;mrd=milliarden;"
    "km=kilometer;kg=kilogramm;z=zum;b=beispiel",
}
_EXPANSIONS = {
    language: {
        abbreviation: expansions.split(",")
        for abbreviation, expansions in (item.split("=") for item in table.split(";"))
    }
    for language, table in _ABBREVIATIONS.items()
}

# Each rule is a pattern for the whole word, and a template of words that espeak-ng can read.
_NUMBER_RULES = {
    Language.ENGLISH: (
        (r"(1\d|20)([1-9]\d)(s?)", r"\1 \2\3"),
        (r"(1\d|20)0([1-9])", r"\1 oh \2"),
        (r"([1-9]\d)00(s?)", r"\1 hundred\2"),
        (r"([1-9])([1-9]\d)", r"\1 \2"),
        (r"0?(\d+):([1-5]\d)", r"\1 \2"),
        (r"0?(\d+):0([1-9])", r"\1 oh \2"),
        (r"0?(\d+):00", r"\1"),
        (r"0?(\d+):00", r"\1 o'clock"),
        (r"[$€£]([\d,.]+)", r"\1"),
        (r"\$([\d,.]+)", r"\1 dollars"),
        (r"€([\d,.]+)", r"\1 euros"),
        (r"£([\d,.]+)", r"\1 pounds"),
    ),
    Language.SPANISH: (
        (r"0?(\d+):0?(\d+)", r"\1 y \2"),
        (r"0?(\d+):00", r"\1"),
        (r"1", "un"),
        (r"1", "una"),
    ),
    Language.FRENCH: (
        (r"0?(\d+)[:h]0?(\d+)", r"\1 heures \2"),
        (r"0?(\d+)(?::00|h)", r"\1 heures"),
        (r"(1[1-9])([1-9]\d)", r"\1 cent \2"),
        (r"1", "une"),
    ),
    Language.GERMAN: (
        (r"(1[1-9])0?([1-9]\d?)", r"\1 hundert \2"),
        (r"0?(\d+):0?(\d+)", r"\1 Uhr \2"),
        (r"0?(\d+):00", r"\1"),
        (r"(1?\d)", r"\1 ten"),
        (r"([23]\d)", r"\1 sten"),
        (r"1", "ein"),
    ),
}

_MAX_ACRONYM_LENGTH = 5
_ROMAN_NUMERAL = re.compile(r"(?=..|[VX])(X{0,3})(IX|IV|V?I{0,3})")
_ROMAN_UNITS = ("", "I", "II", "III", "IV", "V", "VI", "VII", "VIII", "IX")


def expand_word(word: str, language: Language) -> list[str]:
    """Return other readings of `word`, each as space-separated words: `1984` gives `19 84`."""
    readings = list(_EXPANSIONS[language].get(word.lower(), ()))
    for pattern, template in _NUMBER_RULES[language]:
        if match := re.fullmatch(pattern, word):
            readings.append(match.expand(template))
    if numeral := _ROMAN_NUMERAL.fullmatch(word):
        readings.append(str(10 * len(numeral[1]) + _ROMAN_UNITS.index(numeral[2])))
    if (word.isupper() or word.isdecimal()) and 1 < len(word) <= _MAX_ACRONYM_LENGTH:
        readings.append(" ".join(filter(str.isalnum, word)))
    return readings
