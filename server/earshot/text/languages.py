from enum import StrEnum


class Language(StrEnum):
    ENGLISH = "en"
    SPANISH = "es"
    FRENCH = "fr"
    GERMAN = "de"


class Accent(StrEnum):
    """An accent of English. Other languages, and unknown accents, use `NONE`."""

    US = "US"
    UK = "UK"
    AU = "AU"
    NONE = "none"
