"""Stream a Wiktextract JSON Lines file (kaikki.org) of any Wiktionary edition."""

import codecs
import re
import unicodedata
from collections.abc import Iterable, Iterator

from pydantic import BaseModel, ValidationError

from earshot.lexicon.records import EntryRecord, EntrySource, PartOfSpeech, Sense
from earshot.lexicon.word_lists import is_offensive
from earshot.text import Language

MAX_SENSE_COUNT = 8
MAX_SYNONYM_COUNT = 20
MAX_EXAMPLE_LENGTH = 160

_LANGUAGE_CODES = frozenset(Language)
_PARTS_OF_SPEECH = {
    "noun": PartOfSpeech.NOUN,
    "verb": PartOfSpeech.VERB,
    "adj": PartOfSpeech.ADJECTIVE,
    "adv": PartOfSpeech.ADVERB,
    "pron": PartOfSpeech.PRONOUN,
    "det": PartOfSpeech.DETERMINER,
    "article": PartOfSpeech.DETERMINER,
    "prep": PartOfSpeech.PREPOSITION,
    "postp": PartOfSpeech.PREPOSITION,
    "conj": PartOfSpeech.CONJUNCTION,
    "intj": PartOfSpeech.INTERJECTION,
    "name": PartOfSpeech.NAME,
}
_US_TAGS = frozenset({"US", "General-American"})
_UK_TAGS = frozenset({"UK", "Received-Pronunciation", "British"})
_STANDARD_TAGS = frozenset({"standard", "Spain", "France", "Germany"})
_DATED_TAGS = frozenset({"obsolete", "archaic"})
# Only US English has these sounds: an r without a following vowel, and its own vowels.
_RHOTIC_SOUND = re.compile(r"[ɚɝ]|oʊ|[ɹr](?![aeiouæɑɒɔəɛɜɪʊʌ)])")
_BRITISH_SOUND = re.compile(r"ɒ|əʊ|[ɑɜɔ]ː|ɪə|[ɛe]ə|\(ɹ\)")


class InvalidExtractError(ValueError):
    """A line of the file is not a Wiktextract entry."""


class _Link(BaseModel):
    word: str = ""


class _Example(BaseModel):
    text: str = ""


class _Sound(BaseModel):
    ipa: str = ""
    tags: list[str] = []


class _Sense(BaseModel):
    glosses: list[str] = []
    tags: list[str] = []
    examples: list[_Example] = []
    form_of: list[_Link] = []
    synonyms: list[_Link] = []


class _Entry(BaseModel):
    """Redirect lines have neither `word` nor `lang_code`."""

    word: str = ""
    lang_code: str = ""
    pos: str = ""
    senses: list[_Sense] = []
    sounds: list[_Sound] = []
    synonyms: list[_Link] = []


def read_wiktextract(lines: Iterable[bytes]) -> Iterator[tuple[Language, EntryRecord]]:
    """Yield a record for each line in a supported language, holding one line in memory.

    Raises:
        InvalidExtractError: At the first line that is not a JSON object of the expected shape.
    """
    for line_number, line in enumerate(lines, 1):
        if not line.strip():
            continue
        try:
            # PostgreSQL cannot store NUL.
            json_text = line.removeprefix(codecs.BOM_UTF8).replace(b"\\u0000", b"")
            entry = _Entry.model_validate_json(json_text)
        except ValidationError as error:
            reason = error.errors()[0]["msg"]
            message = f"line {line_number} is not a Wiktextract entry: {reason}"
            raise InvalidExtractError(message) from error
        if entry.word and entry.lang_code in _LANGUAGE_CODES:
            language = Language(entry.lang_code)
            yield language, _build_record(entry, language)


def _build_record(entry: _Entry, language: Language) -> EntryRecord:
    senses = sorted(entry.senses, key=lambda sense: not _DATED_TAGS.isdisjoint(sense.tags))
    synonym_links = [*entry.synonyms, *(link for sense in senses for link in sense.synonyms)]
    synonyms = [word for word in _list_words(synonym_links) if not is_offensive(word, language)]
    record = EntryRecord(
        spelling=unicodedata.normalize("NFC", entry.word).replace("’", "'"),
        source=EntrySource.WIKTEXTRACT,
        lemmas=_list_words(link for sense in senses for link in sense.form_of),
        senses=[
            # The last gloss is the sense itself; those before it are its parents.
            Sense(sense.glosses[-1], _PARTS_OF_SPEECH.get(entry.pos), _choose_example(sense))
            for sense in senses
            if sense.glosses and not sense.form_of
        ][:MAX_SENSE_COUNT],
        synonyms=synonyms[:MAX_SYNONYM_COUNT],
    )
    for sound in entry.sounds:
        _add_sound(record, sound, language)
    return record


def _list_words(links: Iterable[_Link]) -> list[str]:
    return list(dict.fromkeys(link.word for link in links if link.word))


def _choose_example(sense: _Sense) -> str | None:
    texts = (example.text for example in sense.examples)
    return next((text for text in texts if 0 < len(text) <= MAX_EXAMPLE_LENGTH), None)


def _add_sound(record: EntryRecord, sound: _Sound, language: Language) -> None:
    ipa = sound.ipa.strip("/\\[] ")
    is_fragment = ipa.startswith("-") or ipa.endswith("-") or "…" in ipa
    if not ipa or is_fragment:
        return
    if language != Language.ENGLISH:
        # Spanish has each form twice, and only the one in brackets shows [β ð ɣ].
        is_repeat = language == Language.SPANISH and not sound.ipa.startswith("[")
        if _STANDARD_TAGS.issuperset(sound.tags) and not is_repeat:
            record.pronunciations.append(ipa.removesuffix("(ə)"))
        return
    if not _US_TAGS.isdisjoint(sound.tags) or not (sound.tags or _BRITISH_SOUND.search(ipa)):
        record.pronunciations.append(ipa)
    if not _UK_TAGS.isdisjoint(sound.tags) or not (sound.tags or _RHOTIC_SOUND.search(ipa)):
        record.uk_pronunciations.append(ipa.replace("(ɹ)", ""))
