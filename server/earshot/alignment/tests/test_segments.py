from itertools import pairwise

from hypothesis import given
from hypothesis import strategies as st

from earshot.alignment.audio import Interval
from earshot.alignment.document import build_document
from earshot.alignment.forced_alignment import AlignedWord
from earshot.alignment.segments import MAX_SEGMENT_MS, SegmentBuilder
from earshot.alignment.verification import Verifier
from earshot.text import Cue, Language, TimedPhoneme

WORD_MS = 400


class AcceptingVerifier(Verifier):
    def __init__(self):
        pass

    def is_sentence_verified(self, word_indexes):
        return True

    def select_verified_words(self, word_indexes):
        return set(word_indexes)


def build_segments(cues, pauses_ms=None, unspoken_indexes=()):
    """Give every word WORD_MS. `pauses_ms` maps a word's index to the pause before it."""
    document = build_document(cues, Language.ENGLISH)
    aligned_words = {}
    end_ms = 0
    for index in range(len(document.words)):
        if index not in unspoken_indexes:
            start_ms = end_ms + (pauses_ms or {}).get(index, 0)
            end_ms = start_ms + WORD_MS
            phonemes = (TimedPhoneme("ə", start_ms, end_ms),)
            aligned_words[index] = AlignedWord(Interval(start_ms, end_ms), phonemes, 0)
    return SegmentBuilder(document, aligned_words, AcceptingVerifier()).build_segments()


def list_texts(segments):
    return [segment.text for segment in segments]


def test_sentences_run_across_cues():
    segments = build_segments([Cue("It was\nlate"), Cue("at night. We"), Cue("left.")])

    assert list_texts(segments) == ["It was late at night.", "We left."]


def test_paragraph_ends_a_heading_without_punctuation():
    cues = [Cue("Chapter one", starts_paragraph=True), Cue("Go. Now.", starts_paragraph=True)]

    assert [(segment.text, segment.starts_paragraph) for segment in build_segments(cues)] == [
        ("Chapter one", True),
        ("Go.", True),
        ("Now.", False),
    ]


def test_paragraph_start_moves_past_an_unspoken_sentence():
    cues = [Cue("One.", starts_paragraph=True), Cue("Two. Three.", starts_paragraph=True)]

    segment = build_segments(cues, unspoken_indexes={1})[-1]

    assert (segment.text, segment.starts_paragraph) == ("Three.", True)


def test_unpunctuated_captions_split_at_the_longest_pause():
    segments = build_segments([Cue("word " * 50)], pauses_ms={10: 100, 20: 600})

    assert [len(segment.tokens) for segment in segments] == [20, 30]


def test_long_sentence_splits_after_its_punctuation_and_before_an_opening_quote():
    segments = build_segments([Cue("word " * 19 + "said; “so " + "word " * 24)])

    assert segments[0].text.endswith("said;")
    assert segments[1].text.startswith("“so")


def test_short_sentence_splits_at_a_long_silence():
    segments = build_segments([Cue("Wait for it.")], pauses_ms={2: 10_000})

    assert list_texts(segments) == ["Wait for", "it."]


@given(
    st.lists(
        st.sampled_from(["Go", "on", "l'eau", "a-b", "end.", "so,", "« Oui ! »"]), max_size=80
    ),
    st.dictionaries(st.integers(0, 80), st.integers(0, 5000)),
)
def test_segments_are_short_and_ordered_and_keep_all_text(words, pauses_ms):
    segments = build_segments([Cue(" ".join(words))], pauses_ms)

    assert all(segment.end_ms - segment.start_ms <= MAX_SEGMENT_MS for segment in segments)
    assert all(first.end_ms <= second.start_ms for first, second in pairwise(segments))
    assert all(token.text in segment.text for segment in segments for token in segment.tokens)
    assert "".join(list_texts(segments)).replace(" ", "") == "".join(words).replace(" ", "")
