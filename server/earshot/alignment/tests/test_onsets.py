import numpy as np
import pytest

from earshot.alignment.audio import SAMPLE_RATE_HZ, Interval, PcmFile
from earshot.alignment.forced_alignment import AlignedWord
from earshot.alignment.onsets import correct_onsets
from earshot.text import TimedPhoneme

WORD = Interval(500, 800)
WORD_AMPLITUDE = 10_000


def build_word(interval):
    return AlignedWord(interval, (TimedPhoneme("s", *interval),), acoustic_score=0)


@pytest.fixture
def create_audio(tmp_path):
    """Return a function that writes silence, a weak tone from `onset_ms`, and WORD's loud tone."""

    def create(onset_ms, onset_amplitude=2000):
        times_ms = np.arange(SAMPLE_RATE_HZ) * 1000 / SAMPLE_RATE_HZ
        amplitudes = np.select(
            [times_ms >= WORD.start_ms, times_ms >= onset_ms], [WORD_AMPLITUDE, onset_amplitude]
        )
        pcm_path = tmp_path / "audio.pcm"
        (amplitudes * np.sin(np.pi * times_ms)).astype("<i2").tofile(pcm_path)
        return PcmFile(pcm_path)

    return create


def test_word_and_its_first_phoneme_start_where_the_sound_begins(create_audio):
    words = correct_onsets(create_audio(400), {0: build_word(WORD)})

    assert words[0] == build_word(Interval(400, WORD.end_ms))


def test_faint_breath_is_not_part_of_the_word(create_audio):
    audio = create_audio(400, onset_amplitude=200)

    assert correct_onsets(audio, {0: build_word(WORD)})[0].interval == WORD


def test_continuous_background_sound_is_not_part_of_the_word(create_audio):
    assert correct_onsets(create_audio(0), {0: build_word(WORD)})[0].interval == WORD


def test_end_of_the_previous_word_is_not_part_of_the_word(create_audio):
    words = {0: build_word(Interval(400, 460)), 1: build_word(WORD)}

    assert correct_onsets(create_audio(400), words)[1].interval == WORD


def test_silence_is_not_part_of_a_stop_after_a_pause(create_audio):
    phonemes = (TimedPhoneme("p", 200, 620), TimedPhoneme("i", 620, WORD.end_ms))
    word = AlignedWord(Interval(200, WORD.end_ms), phonemes, acoustic_score=0)

    assert correct_onsets(create_audio(WORD.start_ms), {0: word})[0].interval == WORD


def test_stop_that_absorbed_a_pause_starts_at_its_release(create_audio):
    phonemes = (TimedPhoneme("p", 200, 620), TimedPhoneme("i", 620, WORD.end_ms))
    word = AlignedWord(Interval(200, WORD.end_ms), phonemes, acoustic_score=0)
    words = {0: build_word(Interval(0, 200)), 1: word}

    assert correct_onsets(create_audio(WORD.start_ms), words)[1].interval == WORD
