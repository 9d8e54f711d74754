import pytest
from django.db import transaction
from hypothesis import given, settings
from hypothesis import strategies as st

from earshot.clips.selectors import count_clips, find_best_hits, search_clips
from earshot.clips.tests.factories import build_clip_draft, create_recording
from earshot.text import Accent, Language, normalize_phrase

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    ("language", "text", "term"),
    [
        (Language.ENGLISH, "Hello, world!", "HELLO world"),
        (Language.ENGLISH, "I don’t know", "don't"),
        (Language.ENGLISH, "I don't know", "dont"),
        (Language.ENGLISH, "a well-known fact", "well known"),
        (Language.ENGLISH, "a well known fact", "well-known"),
        (Language.ENGLISH, "They play AC/DC", "ac/dc"),
        (Language.ENGLISH, "We write C++ daily", "c++"),
        (Language.ENGLISH, "It runs on Node.js now", "Node.js"),
        (Language.ENGLISH, "It is over.\nNow we rest.", "over now"),
        (Language.ENGLISH, "It is over.\nNow we rest.", "is over now we rest"),
        (Language.SPANISH, "Estoy aquí", "aqui"),
        (Language.SPANISH, "Estoy aqui", "aquí"),
        (Language.FRENCH, "Voici l'homme", "homme"),
        (Language.FRENCH, "Ma sœur", "soeur"),
        (Language.FRENCH, "Il a été très tôt", "il a ete très tot"),
        (Language.GERMAN, "Die Straße", "STRASSE"),
    ],
)
def test_term_matches(language, text, term):
    create_recording(text, language=language)

    assert search_clips(term, language).count == 1


@pytest.mark.parametrize(
    ("text", "term"),
    [
        ("a category", "cat"),
        ("We write C daily", "C++"),
        ("the cat sat", "cat the"),
        ("one two three fourteen", "one two three four"),
        ("one two three and two three four", "one two three four"),
    ],
)
def test_term_does_not_match(text, term):
    create_recording(text)

    assert search_clips(term, Language.ENGLISH).count == 0


def test_other_languages_do_not_match():
    create_recording("die Katze", language=Language.GERMAN)

    assert search_clips("die", Language.ENGLISH).count == 0


def test_accent_filter_keeps_only_that_accent():
    for accent in Accent:
        create_recording("schedule", accent=accent)

    hits = search_clips("schedule", Language.ENGLISH, Accent.UK).hits

    assert [hit.clip.accent for hit in hits] == ["UK"]


def test_accent_filter_is_ignored_outside_english():
    create_recording("hola", language=Language.SPANISH)

    assert search_clips("hola", Language.SPANISH, Accent.UK).count == 1


def test_phrase_spans_from_its_first_to_its_last_word():
    create_recording("one two three four five six")

    [hit] = search_clips("two three four five", Language.ENGLISH).hits

    assert (hit.start_ms, hit.end_ms) == (300, 1500)


@pytest.mark.parametrize("term", ["a", "a b c d"])
def test_repeated_term_gives_one_hit_at_its_first_verified_occurrence(term):
    create_recording(build_clip_draft("a b c d " * 3, unverified_token_indexes=[0]))

    assert [hit.token_index for hit in search_clips(term, Language.ENGLISH).hits] == [4]


def test_best_hits_leave_out_terms_without_clips():
    create_recording("one two", "three")

    hits = find_best_hits(["one", "one two", "three", "four", "?"], Language.ENGLISH)

    assert list(hits) == ["one", "one two", "three"]


WORDS = st.sampled_from(["a", "à", "â", "b", "B"])


def generate_texts(max_word_count):
    return st.lists(WORDS, min_size=1, max_size=max_word_count).map(" ".join)


@settings(max_examples=25)
@given(
    texts=st.lists(generate_texts(12), min_size=1, max_size=6),
    terms=st.lists(generate_texts(5), min_size=4, max_size=4),
)
def test_search_counts_and_best_hits_agree_with_a_scan(texts, terms):
    with transaction.atomic():
        create_recording(*texts, language=Language.FRENCH)
        pages = {term: search_clips(term, Language.FRENCH) for term in terms}
        counts = count_clips(terms, Language.FRENCH)
        best_hits = find_best_hits(terms, Language.FRENCH)
        transaction.set_rollback(True)

    for term, page in pages.items():
        phrase = "".join(normalize_phrase(term))
        expected_count = sum(phrase in "".join(normalize_phrase(text)) for text in texts)
        assert page.count == counts[term] == len({hit.clip.id for hit in page.hits})
        assert page.count == expected_count
        assert best_hits.get(term) == next(iter(page.hits), None)
