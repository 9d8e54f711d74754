from earshot.text import Segment, TimedPhoneme, Token, shift_segment


def build_segment(start_ms):
    end_ms = start_ms + 200
    token = Token("Oh", "oh", start_ms, end_ms, (TimedPhoneme("oʊ", start_ms, end_ms),), True)
    return Segment("Oh!", start_ms, end_ms, (token,), is_verified=True, starts_paragraph=True)


def test_shifting_moves_tokens_and_phonemes_with_the_segment():
    assert shift_segment(build_segment(1000), -400) == build_segment(600)
