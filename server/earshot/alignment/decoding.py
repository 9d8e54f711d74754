"""What the recognition and the forced-alignment passes share of pocketsphinx."""

import re
from functools import cache
from pathlib import Path
from typing import NamedTuple

from pocketsphinx import Decoder

from earshot.alignment.pronunciations import Variants

SILENCE_WORD = "<sil>"

# Besides silence and noise, single phones are fillers. They absorb speech that the text lacks.
_FILLER_DICTIONARY_PATH = Path(__file__).with_name("fillers.dict")
_ENTRY_NAME = re.compile(r"w(\d+)(?:\((\d+)\))?")


class DictionaryEntry(NamedTuple):
    word_id: int
    variant_index: int


@cache
def list_filler_words() -> list[str]:
    entries = _FILLER_DICTIONARY_PATH.read_text(encoding="ascii").splitlines()
    return [entry.split()[0] for entry in entries if entry.startswith("[")]


def create_decoder(**settings: float) -> Decoder:
    """Return a decoder with an empty dictionary and no search."""
    return Decoder(
        dict=None,
        lm=None,
        fdict=str(_FILLER_DICTIONARY_PATH),
        loglevel="FATAL",
        bestpath=False,
        fwdflat=False,
        **settings,
    )


def format_entry_name(word_id: int, variant_index: int = 0) -> str:
    return f"w{word_id}({variant_index + 1})" if variant_index else f"w{word_id}"


def parse_entry_name(name: str) -> DictionaryEntry | None:
    """Invert `format_entry_name`. Return None for a filler."""
    match = _ENTRY_NAME.fullmatch(name)
    return DictionaryEntry(int(match[1]), int(match[2] or 1) - 1) if match else None


def add_dictionary_word(decoder: Decoder, word_id: int, variants: Variants) -> None:
    for variant_index, variant in enumerate(variants):
        decoder.add_word(format_entry_name(word_id, variant_index), variant.phones, update=False)


def decode_utterance(decoder: Decoder, audio: bytes) -> None:
    # Resets the noise estimate, so that every pass over `audio` computes the same features.
    decoder.reinit_feat()
    decoder.start_utt()
    decoder.process_raw(audio, full_utt=True)
    decoder.end_utt()
