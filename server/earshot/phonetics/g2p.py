"""Rule-based grapheme-to-phoneme conversion with the system's espeak-ng library."""

import re
import threading
import unicodedata
from collections.abc import Iterable
from functools import cache

from phonemizer.backend.espeak.wrapper import EspeakWrapper

from earshot.phonetics.corrections import CORRECTIONS, apply_rules
from earshot.phonetics.ipa import Phonemes, decode_phonemes, encode_phonemes, parse_variety_ipa
from earshot.phonetics.symbols import Variety, get_variety
from earshot.text import Accent, Language

MAX_WORD_LENGTH = 80

ESPEAK_VOICES = {
    Variety.ENGLISH_US: "en-us",
    Variety.ENGLISH_UK: "en-gb-x-rp",
    Variety.SPANISH: "es",
    Variety.FRENCH: "fr-fr",
    Variety.GERMAN: "de",
}

# espeak-ng spells out other scripts and names emoji, which is not a pronunciation.
_UNSPOKEN_CHARACTERS = re.compile(r"[^0-9A-Za-zÀ-ÖØ-öø-ɏ'.,:/+#&%@$€£°ºª-]+")
_LANGUAGE_SWITCH = re.compile(r"\([a-z-]+\)")

# espeak-ng keeps its state in C globals, and ctypes releases the GIL during a call.
_espeak_lock = threading.Lock()


@cache
def _load_espeak(variety: Variety) -> EspeakWrapper:
    espeak = EspeakWrapper()
    espeak.set_voice(ESPEAK_VOICES[variety])
    return espeak


def transcribe_text(text: str, variety: Variety) -> str:
    """Return espeak-ng's own IPA for `text`, without its language markers."""
    with _espeak_lock:
        return _LANGUAGE_SWITCH.sub("", _load_espeak(variety).text_to_phonemes(text))


def _clean_word(word: str) -> str:
    composed = unicodedata.normalize("NFC", word[:MAX_WORD_LENGTH]).replace("’", "'")
    return _UNSPOKEN_CHARACTERS.sub(" ", composed).strip()


def _parse_espeak_ipa(espeak_ipa: str, word: str, variety: Variety) -> Phonemes:
    encoded = encode_phonemes(parse_variety_ipa(espeak_ipa, variety, is_strict=False))
    return decode_phonemes(apply_rules(CORRECTIONS[variety], encoded, word))


def phonemize_word(word: str, variety: Variety) -> Phonemes:
    """Return the phonemes of `word`, or an empty tuple if it has nothing to pronounce."""
    cleaned = _clean_word(word)
    return _parse_espeak_ipa(transcribe_text(cleaned, variety), cleaned, variety)


def phonemize_in_phrase(previous_word: str, word: str, variety: Variety) -> Phonemes:
    """Return the phonemes of `word` after `previous_word`, which selects a heteronym's reading."""
    cleaned = _clean_word(word)
    espeak_ipa = transcribe_text(f"{previous_word} {cleaned}", variety)
    return _parse_espeak_ipa(espeak_ipa.partition(" ")[2], cleaned, variety)


def phonemize_words(
    words: Iterable[str], language: Language, accent: Accent = Accent.NONE
) -> list[Phonemes]:
    """Return the phonemes of each of `words`, in order. Safe to call from several threads.

    Each word is converted in isolation; digits and symbols are expanded to their spoken form.
    """
    variety = get_variety(language, accent)
    word_list = list(words)
    phonemes_by_word = {word: phonemize_word(word, variety) for word in set(word_list)}
    return [phonemes_by_word[word] for word in word_list]
