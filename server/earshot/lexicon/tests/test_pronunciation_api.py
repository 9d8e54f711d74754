from urllib.parse import quote

import pytest

from earshot.clips.tests.factories import create_recording
from earshot.lexicon.serializers import PronunciationSerializer
from earshot.lexicon.services import OverrideDraft, replace_overrides
from earshot.lexicon.tests.schema import assert_matches_serializer
from earshot.phonetics.ipa import InvalidIpaError
from earshot.text import Accent, Language

pytestmark = pytest.mark.usefixtures("english_lexicon")

UNUSUAL_TERMS = [
    "😀" * 80,
    "9" * 80,
    "1,2.3:4" * 11,
    "привет" * 13,
    "مرحبا" * 16,
    "漢字" * 40,
    "$(echo hi); `echo hi` | cat && echo '\"",
    "'; SELECT 1; -- %s %(x)s",
    "[[h@l'oU]] <speak>x</speak>",
    "a\x00b",
    "a\u0301" * 40,
    "ﷺ" * 80,
    "ǅİŉ" * 26,
    "w" * 80,
    "a." * 40,
    "a " * 40,
    "-" * 80,
]


@pytest.fixture
def look_up(client):
    def get_body(term, lang="en", **query):
        response = client.get(f"/pronunciation/{lang}/{quote(term, safe='')}", query)
        assert response.status_code == 200
        return response.json()

    return get_body


def test_body_matches_its_serializer(look_up):
    assert_matches_serializer(look_up("record"), PronunciationSerializer())


@pytest.mark.parametrize(
    ("word", "expected_us", "expected_uk"),
    [
        ("schedule", "ˈskɛdʒul", "ˈʃɛdjuːl"),
        ("tomato", "təˈmeɪtoʊ", "təˈmɑːtəʊ"),
        ("water", "ˈwɔtɚ", "ˈwɔːtə"),
        ("herb", "ɝb", "hɜːb"),
    ],
)
def test_us_and_uk_differ(look_up, word, expected_us, expected_uk):
    assert look_up(word, accent="US")["ipa"] == expected_us
    assert look_up(word, accent="UK")["ipa"] == expected_uk


def test_australian_request_reports_that_the_uk_form_is_shown(look_up):
    body = look_up("water", accent="AU")
    assert (body["accent"], body["ipa"]) == ("UK", "ˈwɔːtə")


def test_syllables_have_spelling_sound_and_stress(look_up):
    syllables = look_up("necessary")["syllables"]
    assert [(item["text"], item["ipa"], item["stress"]) for item in syllables] == [
        ("nec", "nɛs", "primary"),
        ("es", "ə", "none"),
        ("sar", "sɛɹ", "secondary"),
        ("y", "i", "none"),
    ]


def test_diphthong_has_two_poses(look_up):
    phonemes = look_up("night")["phonemes"]
    assert [(item["symbol"], len(item["poses"])) for item in phonemes] == [
        ("n", 1),
        ("aɪ", 2),
        ("t", 1),
    ]


@pytest.mark.parametrize("accent", ["US", "UK"])
def test_heteronym_has_a_variant_for_each_part_of_speech(look_up, accent):
    variants = look_up("record", accent=accent)["variants"]
    assert [variant["partOfSpeech"] for variant in variants[:2]] == ["noun", "verb"]


@pytest.mark.parametrize("accent", ["US", "UK"])
def test_free_variants_are_all_shown(look_up, accent):
    variants = look_up("either", accent=accent)["variants"]
    assert {variant["phonemes"][0]["symbol"][0] for variant in variants} == {"i", "a"}


@pytest.mark.parametrize(
    ("word", "context", "expected"),
    [
        ("record", "We will record it.", "ɹɪˈkɔɹd"),
        ("record", "It is a record.", "ˈɹɛkɚd"),
        ("read", "She has read it.", "ɹɛd"),
        ("read", "I like to read.", "ɹid"),
        ("live", "It was a live show.", "laɪv"),
    ],
)
def test_context_selects_the_variant(look_up, word, context, expected):
    assert look_up(word, context=context)["ipa"] == expected


def test_known_word_is_not_estimated(look_up):
    assert not look_up("water")["isEstimated"]


def test_unknown_word_is_estimated(look_up):
    body = look_up("blorptastic")
    assert (body["isEstimated"], body["definitions"], len(body["syllables"])) == (True, [], 3)


def test_phrase_has_each_word_and_its_own_definition(look_up):
    body = look_up("ice cream")
    assert body["ipa"] == "aɪs kɹim"
    assert [syllable["wordIndex"] for syllable in body["syllables"]] == [0, 1]
    assert "frozen dessert" in body["definitions"][0]["text"]


def test_each_occurrence_of_a_heteronym_in_a_phrase_has_its_own_reading(look_up):
    assert look_up("record a record")["ipa"] == "ɹɪˈkɔɹd ə ˈɹɛkɚd"


def test_punctuation_around_a_word_is_dropped(look_up):
    assert look_up('"Water,"')["word"] == "Water"


@pytest.mark.parametrize("term", ["AC/DC", "C++", "Node.js", "don’t", "100%"])
def test_term_survives_the_url(look_up, term):
    assert look_up(term)["word"] == term


def test_rhymes_are_ordered_by_frequency_and_exclude_homophones(look_up):
    assert look_up("night")["rhymes"] == ["right", "light"]


def test_homophone_is_the_first_sound_alike(look_up):
    assert look_up("night")["soundAlikes"][0] == "knight"


def test_obscenity_is_neither_a_rhyme_nor_a_sound_alike(look_up):
    body = look_up("duck")
    assert (body["rhymes"], body["soundAlikes"]) == (["luck"], ["luck"])


def test_best_hit_is_in_the_requested_accent(look_up):
    create_recording("cold water", "more water", accent=Accent.US)
    create_recording("hot water", accent=Accent.UK)
    body = look_up("water", accent="UK")
    assert (body["clipCount"], body["bestHit"]["clip"]["accent"]) == (3, "UK")


def test_best_hit_falls_back_to_another_accent(look_up):
    create_recording("cold water", accent=Accent.US)
    assert look_up("water", accent="UK")["bestHit"]["clip"]["accent"] == "US"


def build_override(term, ipa, accent=Accent.NONE, audio_name=""):
    return OverrideDraft(term, Language.ENGLISH, accent, ipa, audio_name)


def test_guide_takes_precedence_over_the_dictionary(look_up):
    replace_overrides([build_override("Givenchy", "ʒiˈvɑnʃi", audio_name="guides/a.m4a")])
    body = look_up("givenchy")
    assert (body["ipa"], body["isEstimated"]) == ("ʒiˈvɑnʃi", False)
    assert body["audioUrl"] == "http://testserver/media/guides/a.m4a"


def test_guide_form_of_the_accent_is_chosen(look_up):
    replace_overrides(
        [build_override("Hermès", "ɛɹˈmɛz"), build_override("Hermès", "ɛəˈmɛz", Accent.UK)]
    )
    ipas = [look_up("hermes", accent=accent)["ipa"] for accent in ("US", "UK", "AU")]
    assert ipas == ["ɛɹˈmɛz", "ɛəˈmɛz", "ɛəˈmɛz"]


def test_name_does_not_replace_an_everyday_word(look_up):
    replace_overrides([build_override("Nice", "nis")])
    variants = look_up("Nice")["variants"]
    assert [(item["ipa"], item["partOfSpeech"]) for item in variants] == [
        ("naɪs", None),
        ("nis", "name"),
    ]


def test_prefer_guide_selects_the_name(look_up):
    replace_overrides([build_override("Nice", "nis")])
    assert look_up("Nice", preferGuide="true")["ipa"] == "nis"


def test_preferred_name_does_not_take_the_clips_of_the_everyday_word(look_up):
    replace_overrides([build_override("Nice", "nis")])
    create_recording("a nice day")
    assert look_up("Nice")["bestHit"] is not None
    assert look_up("Nice", preferGuide="true")["bestHit"] is None


def test_invalid_override_leaves_the_old_ones(look_up):
    replace_overrides([build_override("Zork", "zɔɹk")])
    with pytest.raises(InvalidIpaError):
        replace_overrides([build_override("Zork", "z0rk")])
    assert not look_up("Zork")["isEstimated"]


def test_unusual_terms_get_an_answer_or_a_400(client):
    status_codes = {
        client.get(f"/pronunciation/{lang}/{quote(term, safe='')}", {"context": term}).status_code
        for lang in Language
        for term in UNUSUAL_TERMS
    }
    assert status_codes == {200, 400}


@pytest.mark.parametrize(
    ("path", "expected_parameter"),
    [
        ("it/ciao", "lang"),
        (f"en/{'a' * 81}", "word"),
        ("en/%F0%9F%98%80", "word"),
        ("en/water?accent=NZ", "accent"),
        (f"en/water?context={'a' * 1001}", "context"),
    ],
    ids=["language", "length", "emoji", "accent", "context"],
)
def test_bad_parameter_is_named(client, path, expected_parameter):
    response = client.get(f"/pronunciation/{path}")
    assert (response.status_code, list(response.json())) == (400, [expected_parameter])
