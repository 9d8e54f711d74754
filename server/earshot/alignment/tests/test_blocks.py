from itertools import pairwise

from hypothesis import given
from hypothesis import strategies as st

from earshot.alignment.audio import Interval
from earshot.alignment.blocks import estimate_word_windows, select_cue_windows, split_into_blocks
from earshot.alignment.document import build_document
from earshot.text import Cue, Language

LIMITS = Interval(0, 600_000)
CUES = [Cue("One two three.", 1000, 3000), Cue("Oh!", 90_000, 91_000)]
WORDS = build_document(CUES, Language.ENGLISH).words


def build_anchors(start_ms):
    return {
        index: Interval(start_ms + 500 * index, start_ms + 500 * (index + 1)) for index in range(3)
    }


def test_unanchored_interjection_is_searched_near_its_cue():
    anchors = build_anchors(1000)
    cue_windows = select_cue_windows(WORDS, anchors)

    windows = estimate_word_windows(WORDS, range(4), anchors, cue_windows, LIMITS)

    assert windows[3] == Interval(87_500, 93_500)


def test_unanchored_word_without_a_cue_is_searched_near_the_last_anchor():
    windows = estimate_word_windows(WORDS, range(4), build_anchors(1000), {}, LIMITS)

    assert windows[3] == Interval(2500, 92_500)


def test_cue_times_that_contradict_the_anchors_are_ignored():
    assert select_cue_windows(WORDS, build_anchors(30_000)) == {}


@given(st.lists(st.tuples(st.booleans(), st.integers(0, 6000)), min_size=1, max_size=60))
def test_blocks_hold_every_word_and_anchor_without_overlapping(layout):
    words = build_document([Cue("Go on now. " * 20)], Language.ENGLISH).words
    anchors = {}
    end_ms = 0
    for index, (is_anchored, pause_ms) in enumerate(layout):
        end_ms += pause_ms + 300
        if is_anchored:
            anchors[index] = Interval(end_ms - 300, end_ms)
    word_indexes = list(range(len(layout)))

    windows = estimate_word_windows(words, word_indexes, anchors, {}, LIMITS)
    blocks = split_into_blocks(windows, anchors, LIMITS)

    assert [index for block in blocks for index in block.word_indexes] == word_indexes
    assert all(first.window.end_ms <= second.window.start_ms for first, second in pairwise(blocks))
    for block in blocks:
        for index in anchors.keys() & block.word_indexes:
            assert block.window.start_ms <= anchors[index].start_ms < block.window.end_ms
