"""Synthesizes a text sentence by sentence, and times its words and phonemes."""

import re
from dataclasses import dataclass

import numpy as np

from earshot.alignment import SAMPLE_RATE_HZ
from earshot.text import Cue, Language, Segment, shift_segment, split_sentences, tokenize_text
from sample_generator.characters import Character
from sample_generator.sentence_alignment import align_sentence
from sample_generator.voices import BYTES_PER_MS, Voice

MS_PER_MINUTE = 60_000
LEAD_IN_MS = 400
SILENCE_LEVEL_RATIO = 0.012
TRIM_FRAME_SAMPLES = SAMPLE_RATE_HZ // 50
TRIM_MARGIN_FRAMES = 3
# Flite reads a typographic quotation mark as part of the adjacent word.
QUOTATION_MARKS = re.compile("[“”„«»]")


@dataclass(frozen=True)
class Pace:
    """`words_per_minute` excludes the pauses between sentences; None keeps the voice's rate."""

    words_per_minute: int | None = None
    sentence_pause_ms: int = 450
    paragraph_pause_ms: int = 900


@dataclass(frozen=True)
class Narration:
    pcm: bytes
    segments: list[Segment]

    @property
    def duration_ms(self) -> int:
        return len(self.pcm) // BYTES_PER_MS


def split_into_cues(text: str, language: Language) -> list[Cue]:
    """Return one untimed cue a sentence. Blank lines in `text` separate paragraphs."""
    return [
        Cue(sentence, starts_paragraph=index == 0)
        for paragraph in text.strip().split("\n\n")
        for index, sentence in enumerate(split_sentences(" ".join(paragraph.split()), language))
    ]


def narrate_text(text: str, character: Character, pace: Pace) -> Narration:
    cues = split_into_cues(text, character.language)
    speed = _calibrate_speed(cues, character.voice, pace)
    pcm = bytearray()
    segments: list[Segment] = []
    for cue in cues:
        pause_ms = pace.paragraph_pause_ms if cue.starts_paragraph else pace.sentence_pause_ms
        pcm += bytes((pause_ms if segments else LEAD_IN_MS) * BYTES_PER_MS)
        speech = synthesize_sentence(cue.text, character.voice, speed)
        segment = align_sentence(cue, speech, character, speed)
        segments.append(shift_segment(segment, len(pcm) // BYTES_PER_MS))
        pcm += speech
    pcm += bytes(pace.sentence_pause_ms * BYTES_PER_MS)
    return Narration(bytes(pcm), segments)


def _calibrate_speed(cues: list[Cue], voice: Voice, pace: Pace) -> float:
    if pace.words_per_minute is None:
        return 1.0
    word_count = sum(len(tokenize_text(cue.text)) for cue in cues)
    byte_count = sum(len(synthesize_sentence(cue.text, voice, 1.0)) for cue in cues)
    minutes = byte_count / BYTES_PER_MS / MS_PER_MINUTE
    return pace.words_per_minute * minutes / word_count


def synthesize_sentence(sentence: str, voice: Voice, speed: float) -> bytes:
    """Return the speech without the silence that the voice puts before and after it."""
    pcm = voice.synthesize_speech(QUOTATION_MARKS.sub("", sentence), speed)
    samples = np.frombuffer(pcm, dtype=np.int16)
    frames = samples[: len(samples) - len(samples) % TRIM_FRAME_SAMPLES].reshape(
        -1, TRIM_FRAME_SAMPLES
    )
    levels = frames.std(axis=1)
    audible_indexes = np.flatnonzero(levels > levels.max() * SILENCE_LEVEL_RATIO)
    start_index = max(0, int(audible_indexes[0]) - TRIM_MARGIN_FRAMES)
    return frames[start_index : audible_indexes[-1] + 1 + TRIM_MARGIN_FRAMES].tobytes()
