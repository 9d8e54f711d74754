"""Generates the audio of each guide entry from its IPA."""

import shutil
import tempfile
from dataclasses import replace
from pathlib import Path

from earshot.guides.content import (
    DEFAULT_CONTENT_DIRECTORY,
    Pronunciation,
    list_pronunciations,
    read_guides,
)
from earshot.phonetics.symbols import Variety, get_variety
from earshot.text import Cue
from sample_generator.characters import CHARACTERS, Character
from sample_generator.encoding import encode_audio
from sample_generator.ipa_voice import IpaVoice
from sample_generator.narration import synthesize_sentence
from sample_generator.sentence_alignment import align_sentence
from sample_generator.voices import BYTES_PER_MS

# A word that is taught is said a little slower than running speech.
WORD_SPEED = 0.85
PADDING_MS = 80

# Each of Pico's voices is a woman's.
GUIDE_CHARACTER_NAMES = {
    Variety.ENGLISH_US: "Juniper",
    Variety.ENGLISH_UK: "Hazel",
    Variety.SPANISH: "Oliva",
    Variety.FRENCH: "Capucine",
    Variety.GERMAN: "Linde",
}


def list_guide_pronunciations() -> list[Pronunciation]:
    return [
        pronunciation
        for guide in read_guides(DEFAULT_CONTENT_DIRECTORY).values()
        for entry in guide.entries
        for pronunciation in list_pronunciations(entry, guide.lang)
    ]


def create_guide_character(variety: Variety, ipa_by_term: dict[str, str]) -> Character:
    return replace(CHARACTERS[GUIDE_CHARACTER_NAMES[variety]], voice=IpaVoice(variety, ipa_by_term))


def generate_guide_audio(pronunciation: Pronunciation) -> None:
    """Write the audio, or raise `AlignmentError` if its phonemes are not found in the speech."""
    variety = get_variety(pronunciation.language, pronunciation.accent)
    character = create_guide_character(variety, {pronunciation.term: pronunciation.ipa})
    sentence = f"{pronunciation.term}."
    speech = synthesize_sentence(sentence, character.voice, WORD_SPEED)
    align_sentence(Cue(sentence), speech, character, WORD_SPEED)

    output_path = DEFAULT_CONTENT_DIRECTORY / pronunciation.audio_path
    padding = bytes(PADDING_MS * BYTES_PER_MS)
    with tempfile.TemporaryDirectory() as temporary_directory:
        pcm_path = Path(temporary_directory, "speech.pcm")
        pcm_path.write_bytes(padding + speech + padding)
        encoded_path = pcm_path.with_name(output_path.name)
        encode_audio(pcm_path, encoded_path)
        output_path.parent.mkdir(parents=True, exist_ok=True)
        shutil.move(encoded_path, output_path)
