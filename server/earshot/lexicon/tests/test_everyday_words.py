import pytest

from earshot.lexicon.everyday_words import list_everyday_words
from earshot.lexicon.tests.factories import build_record, create_lexicon
from earshot.text import Language

pytestmark = pytest.mark.django_db


@pytest.mark.usefixtures("english_lexicon")
@pytest.mark.parametrize("word", ["water", "the", "go", "Monday"])
def test_ranked_short_and_supplementary_words_are_everyday_words(word):
    assert word in list_everyday_words(Language.ENGLISH)


def test_an_unranked_form_of_a_frequent_word_is_an_everyday_word():
    create_lexicon(
        Language.SPANISH,
        build_record("decir", "to say", frequency_rank=1, pronunciations=["deˈθiɾ"]),
        build_record("dijo", lemmas=["decir"]),
        build_record("rielaba", lemmas=["rielar"]),
    )
    assert {"dijo", "rielaba"} & set(list_everyday_words(Language.SPANISH)) == {"dijo"}


def test_a_german_noun_with_many_senses_is_an_everyday_word():
    create_lexicon(
        Language.GERMAN,
        build_record("gut", "good", frequency_rank=1, pronunciations=["ɡuːt"]),
        build_record("Karte", "card", "map", "ticket"),
        build_record("Gondel", "gondola"),
    )
    assert {"Karte", "Gondel"} & set(list_everyday_words(Language.GERMAN)) == {"Karte"}


def test_the_list_is_empty_until_the_lexicon_is_loaded():
    assert list_everyday_words(Language.FRENCH) == []
