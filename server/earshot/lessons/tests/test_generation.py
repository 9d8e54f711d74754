import pytest

from earshot.clips.tests.factories import build_segments
from earshot.lessons.exercises import QuestionKind
from earshot.lessons.generation.content_words import collect_content_words
from earshot.lessons.generation.distractors import select_distractors
from earshot.lessons.generation.key_words import select_key_words
from earshot.lessons.generation.quiz import BLANK, generate_quiz
from earshot.lexicon.tests.factories import build_record, create_lexicon
from earshot.text import Accent, Language, shift_segment

pytestmark = pytest.mark.django_db

SENTENCES = [
    "The old sailor carried his lantern down to the harbour.",
    "Ishmael watched the whale from the narrow deck.",
    "Heavy clouds gathered, and the captain shouted for the anchor.",
    "They mended the sails with thick needles before supper.",
    "By morning the storm had drifted toward the distant island.",
]
SENTENCE_PITCH_MS = 20_000


def collect_words(sentences=SENTENCES):
    segments = [
        shift_segment(build_segments(text)[0], index * SENTENCE_PITCH_MS)
        for index, text in enumerate(sentences)
    ]
    return collect_content_words(segments, Language.ENGLISH, Accent.UK)


def generate_questions(sentences=SENTENCES):
    return generate_quiz(collect_words(sentences), Language.ENGLISH, Accent.UK, "seed")


def select_words(sentences):
    return [item.word for item in select_key_words(collect_words(sentences), Language.ENGLISH)]


def create_ranked_lexicon(**ranks_by_word):
    records = [
        build_record(word, "a meaning", frequency_rank=rank) for word, rank in ranks_by_word.items()
    ]
    create_lexicon(Language.ENGLISH, *records)


def test_names_and_function_words_are_not_content_words():
    texts = {word.text for word in collect_words()}
    assert "whale" in texts
    assert texts.isdisjoint({"Ishmael", "from", "with"})


def test_eight_key_words_are_selected():
    assert len(set(select_words(SENTENCES))) == 8


def test_rare_word_beats_an_everyday_word_that_recurs(monkeypatch):
    monkeypatch.setattr("earshot.lessons.generation.key_words.KEY_WORD_COUNT", 1)
    create_ranked_lexicon(water=300, keel=9000)
    assert select_words(["The water, the water, the water and the keel."]) == ["keel"]


def test_recurrence_decides_between_rare_words_and_counts_inflections(monkeypatch):
    monkeypatch.setattr("earshot.lessons.generation.key_words.KEY_WORD_COUNT", 1)
    create_ranked_lexicon(harpoon=9000, keel=8000)
    assert select_words(["The harpoon and the keel.", "Two keels."]) == ["keel"]


def test_five_questions_run_from_the_first_sentence_to_the_last():
    sentence_indexes = [question.start_ms // SENTENCE_PITCH_MS for question in generate_questions()]
    assert len(sentence_indexes) == 5
    assert sentence_indexes == sorted(sentence_indexes)
    assert sentence_indexes[0] == 0
    assert sentence_indexes[-1] >= 3


def test_only_the_correct_option_is_spoken_in_the_range_of_its_question():
    for question in generate_questions():
        sentence = SENTENCES[question.start_ms // SENTENCE_PITCH_MS]
        phrases = [(question.excerpt or BLANK).replace(BLANK, text) for text in question.options]
        spoken_flags = [phrase.strip("…") in sentence for phrase in phrases]
        assert spoken_flags == [index == question.correct_index for index in range(4)]


def test_both_kinds_of_question_occur():
    kinds = {question.question_kind for question in generate_questions()}
    assert kinds == {QuestionKind.MISSING_WORD, QuestionKind.HEARD_PHRASE}


def test_same_seed_gives_the_same_quiz():
    assert generate_questions() == generate_questions()


def test_chapter_without_content_words_has_no_quiz():
    assert generate_questions(["Oh no, it is I."]) == []


def test_distractors_sound_like_the_answer_but_are_no_homophones():
    words = collect_words(["The night, knight, light, right, might, sight and umbrella."])
    answer = next(word for word in words if word.text == "night")
    distractors = select_distractors(answer, words, Language.ENGLISH, Accent.UK)
    assert set(distractors) == {"light", "right", "sight"}
