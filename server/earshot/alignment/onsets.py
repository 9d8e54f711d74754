"""Move the start of a word after a pause to where its sound begins.

The acoustic model gives the start of a long `s` or `l`, or the voicing before a French `d`, to the
pause, so playback would cut the first sound. It gives part of the pause to a `p`, `t` or `k`.
"""

from dataclasses import replace

import numpy as np

from earshot.alignment.audio import FRAME_MS, Interval, PcmFile
from earshot.alignment.forced_alignment import AlignedWord

_VOICELESS_STOPS = {"p", "t", "k"}
# The burst and the aspiration. The closure before them is silent.
_MAX_STOP_RELEASE_MS = 120
# A longer stop has absorbed a pause.
_MAX_STOP_MS = 250
_MAX_EXTENSION_MS = 150
# A frame is part of the word if it is within 25 dB of the word's loudest frame.
_MIN_ENERGY_RATIO = 10**-2.5


def correct_onsets(audio: PcmFile, words: dict[int, AlignedWord]) -> dict[int, AlignedWord]:
    """Return `words` with corrected starts. No word reaches into the previous one."""
    corrected_words = {}
    previous_end_ms = 0
    for index, word in sorted(words.items()):
        interval = _trim_stop_closure(word, previous_end_ms)
        start_ms = _find_onset_ms(audio, interval, previous_end_ms)
        corrected_words[index] = replace(
            word,
            interval=Interval(start_ms, word.interval.end_ms),
            phonemes=(replace(word.phonemes[0], start_ms=start_ms), *word.phonemes[1:]),
        )
        previous_end_ms = word.interval.end_ms
    return corrected_words


def _trim_stop_closure(word: AlignedWord, previous_end_ms: int) -> Interval:
    first = word.phonemes[0]
    follows_pause = first.start_ms > previous_end_ms or first.end_ms - first.start_ms > _MAX_STOP_MS
    if first.symbol not in _VOICELESS_STOPS or not follows_pause:
        return word.interval
    return word.interval._replace(start_ms=max(first.start_ms, first.end_ms - _MAX_STOP_RELEASE_MS))


def _find_onset_ms(audio: PcmFile, word: Interval, previous_end_ms: int) -> int:
    frame_count = min(word.start_ms - previous_end_ms, _MAX_EXTENSION_MS) // FRAME_MS
    if frame_count <= 0:
        return word.start_ms
    window = Interval(word.start_ms - frame_count * FRAME_MS, word.end_ms)
    energies = audio.measure_frame_energies(window)
    min_energy = energies[frame_count:].max(initial=0) * _MIN_ENERGY_RATIO
    quiet_frames = np.flatnonzero(energies[:frame_count] < min_energy)
    # Sound with no quiet frame before it is noise, music or other speech.
    if quiet_frames.size == 0:
        return word.start_ms
    return window.start_ms + (int(quiet_frames[-1]) + 1) * FRAME_MS
