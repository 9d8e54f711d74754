"""Times one synthesized sentence. Aligned alone, none of its words can land in another one."""

import tempfile
from dataclasses import replace
from pathlib import Path
from typing import TypeVar

from earshot.alignment import AlignmentError, align_transcript
from earshot.text import Cue, Segment, TimedPhoneme, Token, tokenize_text
from sample_generator.characters import Character
from sample_generator.encoding import encode_pcm_at_tempo
from sample_generator.ipa_voice import IpaVoice
from sample_generator.voices import BYTES_PER_MS

PADDING_MS = 100
# The aligner's model expects a natural rate, so it gets a copy of the speech at that rate.
# It can judge a short word unspoken, and often finds the word at a slightly different rate.
ALIGNMENT_SPEEDS = (1.0, 0.9, 1.1, 0.8)

TimedT = TypeVar("TimedT", Segment, Token, TimedPhoneme)


def align_sentence(cue: Cue, speech: bytes, character: Character, speed: float) -> Segment:
    """Time every word and phoneme of `cue` in `speech`, which was synthesized at `speed`."""
    padding = bytes(PADDING_MS * BYTES_PER_MS)
    word_count = len(tokenize_text(cue.text))
    voice = character.voice
    known_symbols = voice.known_symbols if isinstance(voice, IpaVoice) else None
    for alignment_speed in ALIGNMENT_SPEEDS:
        tempo = alignment_speed / speed
        with tempfile.TemporaryDirectory() as temporary_directory:
            pcm_path = Path(temporary_directory, "sentence.pcm")
            encode_pcm_at_tempo(padding + speech + padding, tempo, pcm_path)
            [segment] = align_transcript(
                pcm_path, [cue], character.language, character.accent, known_symbols
            )
        timed_words = [token.text for token in segment.tokens if token.phonemes]
        if len(timed_words) == word_count:
            return replace(_restore_segment(segment, tempo), starts_paragraph=cue.starts_paragraph)
    raise AlignmentError(f"Only {timed_words} have timed phonemes in {cue.text!r}. Reword it.")


def _restore_segment(segment: Segment, tempo: float) -> Segment:
    """Convert times in the padded copy at `tempo` to times in the original speech."""
    tokens = tuple(
        replace(
            _restore_times(token, tempo),
            phonemes=tuple(_restore_times(phoneme, tempo) for phoneme in token.phonemes),
        )
        for token in segment.tokens
    )
    return replace(_restore_times(segment, tempo), tokens=tokens)


def _restore_times(timed: TimedT, tempo: float) -> TimedT:
    return replace(
        timed,
        start_ms=round(timed.start_ms * tempo) - PADDING_MS,
        end_ms=round(timed.end_ms * tempo) - PADDING_MS,
    )
