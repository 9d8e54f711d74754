"""Plain values that the lexicon's sources, rules and selectors exchange."""

from dataclasses import dataclass, field
from enum import StrEnum
from typing import NamedTuple

from earshot.phonetics.ipa import Phonemes
from earshot.phonetics.syllables import Syllable, format_ipa
from earshot.text import Accent, Language


class PartOfSpeech(StrEnum):
    NOUN = "noun"
    VERB = "verb"
    ADJECTIVE = "adjective"
    ADVERB = "adverb"
    PRONOUN = "pronoun"
    DETERMINER = "determiner"
    PREPOSITION = "preposition"
    CONJUNCTION = "conjunction"
    INTERJECTION = "interjection"
    NAME = "name"


class EntrySource(StrEnum):
    FUNCTION_WORDS = "function_words"
    PACKAGES = "packages"
    WIKTEXTRACT = "wiktextract"


class PronunciationSource(StrEnum):
    """In order of precedence."""

    GUIDE = "guide"
    DICTIONARY = "dictionary"
    RULES = "rules"


class VariantUsage(StrEnum):
    LATIN_AMERICA = "latinAmerica"
    PAST_TENSE = "pastTense"


class SuggestionKind(StrEnum):
    SPELLING = "spelling"
    SOUND_ALIKE = "soundAlike"
    PHRASE_WORD = "phraseWord"


class Sense(NamedTuple):
    """`weight` is the sense's count in a tagged corpus, or 0 if the source has none."""

    text: str
    part_of_speech: str | None = None
    example: str | None = None
    weight: int = 0


@dataclass(slots=True)
class EntryRecord:
    """What one source knows about one spelling. The fields mirror `models.Entry`."""

    spelling: str
    source: str = EntrySource.PACKAGES
    frequency_rank: int | None = None
    cefr_level: str = ""
    pronunciations: list[str] = field(default_factory=list)
    uk_pronunciations: list[str] = field(default_factory=list)
    lemmas: list[str] = field(default_factory=list)
    synonyms: list[str] = field(default_factory=list)
    senses: list[Sense] = field(default_factory=list)

    @property
    def is_capitalized(self) -> bool:
        return not self.spelling.islower()

    @property
    def has_meaning(self) -> bool:
        return bool(self.senses or self.lemmas)


@dataclass(frozen=True, slots=True)
class Definition:
    """`lemma` is the headword that is defined: `go` for `went`."""

    text: str
    part_of_speech: str | None
    example: str | None
    lemma: str


@dataclass(frozen=True, slots=True)
class Variant:
    """One pronunciation of a term, as the syllables of each of its words."""

    words: tuple[tuple[Syllable, ...], ...]
    source: PronunciationSource
    part_of_speech: str | None = None
    usage: VariantUsage | None = None
    audio_name: str = ""

    @property
    def ipa(self) -> str:
        return format_ipa(self.words)

    @property
    def phonemes(self) -> Phonemes:
        return tuple(
            phoneme for word in self.words for syllable in word for phoneme in syllable.phonemes
        )

    @property
    def is_estimated(self) -> bool:
        return self.source == PronunciationSource.RULES


@dataclass(frozen=True, slots=True)
class OverrideDraft:
    """`audio_name` is a file in the default storage. `Accent.NONE` stands for every accent."""

    term: str
    language: Language
    accent: Accent
    ipa: str
    audio_name: str = ""
