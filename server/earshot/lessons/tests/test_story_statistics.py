import pytest

from earshot.clips.tests.factories import build_segments
from earshot.lessons.story_statistics import compute_story_statistics
from earshot.text import Accent, Language


# Each text has two sentences, and each word lasts 300 ms, which is 200 words a minute.
@pytest.mark.parametrize(
    ("language", "text", "expected_score"),
    [
        # 11 words, 16 syllables: 206.835 - 1.015 * 5.5 - 84.6 * 16 / 11
        (Language.ENGLISH, "The cat sat on the table.\nIt wanted a yellow banana.", 78.2),
        # 9 words, 19 syllables: 206.835 - 4.5 - 62.3 * 19 / 9
        (Language.SPANISH, "El perro come en casa.\nMaría tiene una bicicleta.", 70.8),
        # 9 words, 13 syllables: 207 - 1.015 * 4.5 - 73.6 * 13 / 9
        (Language.FRENCH, "Le chat mange du chocolat.\nIls parlent avec maman.", 96.1),
        # 9 words, 15 syllables: 180 - 4.5 - 58.5 * 15 / 9
        (Language.GERMAN, "Der Hund spielt im Garten.\nWir kaufen heute Schokolade.", 78.0),
    ],
)
def test_figures_agree_with_a_worked_example(language, text, expected_score):
    statistics = compute_story_statistics(build_segments(text), language, Accent.NONE)

    assert (statistics.reading_ease, statistics.words_per_minute) == (expected_score, 200)


def test_a_word_keeps_its_capital_only_if_it_never_occurs_in_lower_case():
    segments = build_segments("The dog saw Nora.\nNora saw the dog.")

    statistics = compute_story_statistics(segments, Language.ENGLISH, Accent.US)

    assert statistics.word_counts == {"the": 2, "dog": 2, "saw": 2, "Nora": 2}
