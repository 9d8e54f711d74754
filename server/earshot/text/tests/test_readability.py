import pytest

from earshot.text import Language, Segment, Token
from earshot.text.readability import compute_reading_ease, compute_words_per_minute


def build_segment(word_count, start_ms, end_ms):
    return Segment("", start_ms, end_ms, (Token("a", "a", start_ms, end_ms),) * word_count)


@pytest.mark.parametrize(
    ("language", "expected_score"),
    [
        (Language.ENGLISH, 69.785),  # 206.835 - 1.015 * 10 - 84.6 * 1.5
        (Language.SPANISH, 103.385),  # 206.835 - 10 - 62.3 * 1.5
        (Language.FRENCH, 86.45),  # 207 - 1.015 * 10 - 73.6 * 1.5
        (Language.GERMAN, 82.25),  # 180 - 10 - 58.5 * 1.5
    ],
)
def test_each_language_has_its_own_reading_ease_formula(language, expected_score):
    score = compute_reading_ease(language, sentence_count=10, word_count=100, syllable_count=150)

    assert score == pytest.approx(expected_score)


def test_tempo_excludes_the_silence_between_sentences():
    segments = [build_segment(5, 3_000, 5_000), build_segment(10, 60_000, 64_000)]

    assert compute_words_per_minute(segments) == 150


def test_tempo_without_speaking_time_is_zero():
    assert compute_words_per_minute([build_segment(1, 500, 500)]) == 0
