import pytest

from earshot.lexicon.selectors import describe_terms
from earshot.lexicon.services import OverrideDraft, replace_overrides
from earshot.lexicon.tests.factories import build_record, create_lexicon
from earshot.text import Accent, Language

pytestmark = pytest.mark.django_db


def describe_term(term, language=Language.ENGLISH, context=""):
    return describe_terms([term], language, context=context)[term]


def get_first_definition(term, language=Language.ENGLISH, context=""):
    return describe_term(term, language, context).definitions[0]


@pytest.mark.usefixtures("english_lexicon")
class TestEnglish:
    def test_function_word_precedes_its_homographs(self):
        assert get_first_definition("it").part_of_speech == "pronoun"

    def test_function_word_has_no_synonyms_of_its_homographs(self):
        assert describe_term("can").synonyms == []

    @pytest.mark.parametrize(
        ("form", "expected"),
        [("went", "go"), ("children", "child"), ("saw", "see"), ("cat's", "cat")],
    )
    def test_inflected_form_finds_its_lemma(self, form, expected):
        assert describe_term(form).lemma == expected

    @pytest.mark.parametrize(
        ("word", "context", "expected"),
        [
            ("book", "I want to book a room.", "verb"),
            ("book", "She lost the book.", "noun"),
            ("book", "Book the room today.", "verb"),
            ("can", "He opened a can.", "noun"),
            ("saw", "He cut it with a saw.", "noun"),
        ],
    )
    def test_context_selects_the_part_of_speech(self, word, context, expected):
        assert get_first_definition(word, context=context).part_of_speech == expected

    def test_shared_word_promotes_a_frequent_sense(self):
        definition = get_first_definition("bank", context="She took money to the bank.")
        assert "financial institution" in definition.text

    def test_name_follows_the_everyday_word(self):
        assert get_first_definition("Nice").part_of_speech == "adjective"

    def test_word_has_synonyms_rank_and_level(self):
        description = describe_term("happy")
        assert "glad" in description.synonyms
        assert description.frequency_rank < 1000
        assert description.cefr_level == "A1"


class TestSpanish:
    @pytest.fixture(autouse=True)
    def _create_lexicon(self):
        create_lexicon(
            Language.SPANISH,
            build_record("año", "year", frequency_rank=1),
            build_record("ano", "anus", frequency_rank=2),
            build_record("canción", "song", frequency_rank=3),
            build_record("decir", "say", part_of_speech="verb"),
        )

    def test_spellings_that_differ_in_a_diacritic_stay_apart(self):
        ipas = [describe_term(word, Language.SPANISH).ipa for word in ("año", "ano")]
        assert ipas == ["ˈaɲo", "ˈano"]

    def test_missing_diacritic_finds_the_real_spelling(self):
        assert describe_term("cancion", Language.SPANISH).ipa == "kanˈθjon"

    def test_latin_american_form_is_the_second_variant(self):
        variant = describe_term("canción", Language.SPANISH).variants[1]
        assert (variant.ipa, variant.usage) == ("kanˈsjon", "latinAmerica")

    def test_guide_entry_keeps_the_latin_american_variant(self):
        replace_overrides([OverrideDraft("calle", Language.SPANISH, Accent.NONE, "ˈkaʎe")])
        variants = describe_term("calle", Language.SPANISH).variants
        assert [variant.ipa for variant in variants] == ["ˈkaʎe", "ˈkaʝe"]

    def test_guide_entry_does_not_apply_to_a_word_with_other_diacritics(self):
        replace_overrides([OverrideDraft("año", Language.SPANISH, Accent.NONE, "ˈaɲo")])
        variants = describe_term("ano", Language.SPANISH).variants
        assert [variant.ipa for variant in variants] == ["ˈano"]

    def test_verb_with_clitics_finds_its_lemma(self):
        assert describe_term("decirle", Language.SPANISH).lemma == "decir"


class TestFrench:
    @pytest.fixture(autouse=True)
    def _create_lexicon(self):
        create_lexicon(
            Language.FRENCH,
            build_record("est", "Point cardinal.", part_of_speech=None, lemmas=["être"]),
            build_record("homme", "Être humain.", part_of_speech=None, pronunciations=["ɔm"]),
            build_record("porte", "Ouverture.", part_of_speech=None),
            build_record("porter", "Soutenir.", part_of_speech=None),
            build_record(
                "copine", "Amie.", part_of_speech=None, lemmas=["copiner"], frequency_rank=2
            ),
            build_record("copiner", "Être ami.", part_of_speech=None),
            build_record("pari", "Gageure.", part_of_speech=None),
            build_record("paris", lemmas=["pari"], frequency_rank=1),
            build_record("Paris", "Capitale.", part_of_speech="name"),
        )

    @pytest.mark.parametrize(
        ("word", "context", "expected"),
        [
            ("est", "Il est là.", "Présent du verbe"),
            ("est", "Il va vers l'est.", "Point cardinal"),
            ("porte", "Ferme la porte.", "Ouverture"),
            ("porte", "Il porte un sac.", "Soutenir"),
            ("Paris", "Il vit à Paris.", "Capitale"),
        ],
    )
    def test_context_selects_the_homograph(self, word, context, expected):
        assert get_first_definition(word, Language.FRENCH, context).text.startswith(expected)

    def test_rare_lemma_follows_the_common_word(self):
        assert describe_term("copine", Language.FRENCH).lemma == "copine"

    def test_elided_word_is_not_read_as_a_letter(self):
        description = describe_term("l’", Language.FRENCH)
        assert (description.ipa, description.definitions[0].part_of_speech) == ("l", "determiner")

    def test_word_after_an_elision_is_defined(self):
        description = describe_term("l'homme", Language.FRENCH)
        assert (description.ipa, description.lemma) == ("lɔm", "homme")


class TestGerman:
    @pytest.fixture(autouse=True)
    def _create_lexicon(self):
        create_lexicon(
            Language.GERMAN,
            build_record("Weg", "Pfad", pronunciations=["veːk"]),
            build_record("weg", "fort", pronunciations=["vɛk"], frequency_rank=1),
            build_record("Wald", "Forst"),
            build_record("Bank", "Sitzmöbel", "Institut, das über Geld verfügt"),
        )

    @pytest.mark.parametrize(
        ("word", "context", "expected"),
        [("Weg", "", "veːk"), ("weg", "", "vɛk"), ("Weg", "Weg ist er!", "vɛk")],
    )
    def test_case_selects_the_word_except_at_a_sentence_start(self, word, context, expected):
        assert describe_term(word, Language.GERMAN, context).ipa == expected

    def test_shared_function_word_with_a_diacritic_promotes_no_sense(self):
        definition = get_first_definition("Bank", Language.GERMAN, "Er springt über die Bank.")
        assert definition.text == "Sitzmöbel"

    def test_compound_is_defined_by_its_head(self):
        assert describe_term("Waldweg", Language.GERMAN).lemma == "Weg"


def test_empty_lexicon_still_gives_a_pronunciation():
    description = describe_term("banana")
    assert (description.syllable_count, description.definitions) == (3, [])
