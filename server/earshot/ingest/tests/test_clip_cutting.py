from dataclasses import replace

from hypothesis import given, settings
from hypothesis import strategies as st

from earshot.ingest.clip_cutting import MAX_CLIP_MS, MIN_CLIP_MS, MIN_PADDING_MS, cut_clips
from earshot.text import Segment, Token, shift_segment


def build_segments(pauses_and_durations_ms, unverified_indexes=()):
    segments = []
    end_ms = 0
    for index, (pause_ms, duration_ms) in enumerate(pauses_and_durations_ms):
        start_ms = end_ms + pause_ms
        end_ms = start_ms + duration_ms
        tokens = (Token("Word", "word", start_ms, end_ms),)
        segments.append(Segment("Word.", start_ms, end_ms, tokens, index not in unverified_indexes))
    return segments


def cut_segments(segments):
    return cut_clips(segments, segments[-1].end_ms + 100)


any_segments = st.lists(
    st.tuples(st.integers(0, 30_000), st.integers(100, 30_000)), min_size=1, max_size=20
).map(build_segments)
continuous_speech = st.lists(
    st.tuples(st.integers(0, 1_000), st.integers(2_000, 6_000)), min_size=5, max_size=20
).map(build_segments)
few_examples = settings(max_examples=40)


@few_examples
@given(any_segments)
def test_each_sentence_is_in_one_clip_at_its_original_time(segments):
    clips = cut_segments(segments)

    assert [shift_segment(s, clip.start_ms) for clip in clips for s in clip.segments] == segments


@few_examples
@given(any_segments)
def test_only_a_single_sentence_exceeds_the_maximum_duration(segments):
    for clip in cut_segments(segments):
        assert clip.end_ms - clip.start_ms <= MAX_CLIP_MS or len(clip.segments) == 1


@few_examples
@given(any_segments)
def test_a_clip_has_a_lead_in_and_stays_inside_the_recording(segments):
    for clip in cut_segments(segments):
        assert clip.start_ms == 0 or clip.segments[0].start_ms >= MIN_PADDING_MS
        assert 0 <= clip.start_ms + clip.segments[-1].end_ms <= clip.end_ms
        assert clip.end_ms <= segments[-1].end_ms + 100


@few_examples
@given(continuous_speech)
def test_continuous_speech_gives_no_short_clip(segments):
    assert all(clip.end_ms - clip.start_ms >= MIN_CLIP_MS for clip in cut_segments(segments))


def test_a_long_silence_separates_clips():
    segments = build_segments([(0, 3_000), (15_000, 3_000), (200, 12_000)])

    assert [len(clip.segments) for clip in cut_segments(segments)] == [1, 2]


def test_unverified_sentences_are_kept_apart_from_verified_ones():
    segments = build_segments([(0, 5_000)] * 6, unverified_indexes={0, 1})

    assert [len(clip.segments) for clip in cut_segments(segments)] == [2, 4]


def test_a_sentence_of_several_segments_stays_in_one_clip():
    segments = build_segments([(0, 4_000), (200, 11_000), (200, 11_000), (200, 4_000)])
    segments[1] = replace(segments[1], text="Word,")

    assert [len(clip.segments) for clip in cut_segments(segments)] == [1, 2, 1]


def test_unpunctuated_speech_is_cut_at_its_longest_pause():
    segments = build_segments([(0, 10_000), (500, 5_000), (0, 5_000), (0, 8_000)])

    clips = cut_segments([replace(segment, text="word") for segment in segments])

    assert [len(clip.segments) for clip in clips] == [1, 3]
