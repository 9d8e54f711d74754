import pytest

from earshot.clips.tests.factories import build_clip_draft, create_recording
from earshot.text import Language

pytestmark = pytest.mark.django_db


def get_words(client, **parameters):
    return [entry["word"] for entry in client.get("/dictionary", parameters).json()["results"]]


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [
        (Language.ENGLISH, "apple café cafeteria don't door"),
        (Language.SPANISH, "ano anzuelo año árbol azul nube ñu oso"),
        (Language.FRENCH, "cote côte eau école elle odeur œuf offre"),
        (Language.GERMAN, "ab ähnlich alt groß grün schon schön über zu"),
    ],
)
def test_words_follow_the_alphabet_of_their_language(client, language, expected_text):
    create_recording(" ".join(reversed(expected_text.split())), language=language)

    assert get_words(client, lang=language) == expected_text.split()


@pytest.mark.parametrize(
    ("letter", "expected_words"), [("n", ["nube"]), ("ñ", ["ñu"]), ("A", ["árbol"]), ("#", ["42"])]
)
def test_letter_selects_its_words(client, letter, expected_words):
    create_recording("nube ñu árbol 42", language=Language.SPANISH)

    assert get_words(client, lang="es", letter=letter) == expected_words


def test_words_without_a_verified_clip_are_left_out(client):
    create_recording("sure", build_clip_draft("doubtful", is_verified=False))

    assert get_words(client) == ["sure"]


def test_clip_count_counts_a_clip_once(client):
    create_recording("go go go", "Go")

    assert client.get("/dictionary").json()["results"] == [{"word": "go", "clipCount": 2}]


def test_capitals_come_from_the_middle_of_sentences(client):
    create_recording("Visit London", "Then visit LONDON")

    assert get_words(client) == ["London", "then", "visit"]


def test_letter_index_counts_the_whole_language(client):
    create_recording("apple ant zoo")

    letters = client.get("/dictionary", {"letter": "Z"}).json()["letters"]

    assert [entry["wordCount"] for entry in letters] == [2, *[0] * 24, 1]


def test_next_link_continues_the_list(client):
    words = [f"w{number:03}" for number in range(101)]
    create_recording(" ".join(words))

    next_url = client.get("/dictionary", {"letter": "W"}).json()["next"]

    assert client.get(next_url).json()["results"] == [{"word": "w100", "clipCount": 1}]


def test_unknown_letter_gets_400(client):
    response = client.get("/dictionary", {"letter": "ab"})

    assert (response.status_code, list(response.json())) == (400, ["letter"])
