from earshot.alignment.audio import Interval
from earshot.alignment.document import build_document
from earshot.alignment.elisions import attach_elisions
from earshot.alignment.forced_alignment import AlignedWord
from earshot.text import Cue, Language, TimedPhoneme


def build_word(start_ms, end_ms):
    return AlignedWord(Interval(start_ms, end_ms), (TimedPhoneme("d", start_ms, end_ms),), 0)


def attach_first_word(text, aligned_words):
    return attach_elisions(aligned_words, build_document([Cue(text)], Language.FRENCH).words)[0]


def test_elision_before_a_pause_moves_to_its_word():
    aligned_words = {0: build_word(100, 180), 1: build_word(900, 1200)}

    assert attach_first_word("D\u2019abord", aligned_words) == build_word(820, 900)


def test_whole_word_stays_before_a_pause():
    aligned_words = {0: build_word(100, 180), 1: build_word(900, 1200)}

    assert attach_first_word("de Paris", aligned_words) == build_word(100, 180)


def test_elision_of_an_unspoken_word_keeps_its_time():
    assert attach_first_word("d'abord", {0: build_word(100, 180)}) == build_word(100, 180)
