"""The readers, and the whole of each pronunciation source."""

from itertools import islice

import pytest

from earshot.lexicon.sources.french import read_french_pronunciations
from earshot.lexicon.sources.german import estimate_noun_ranks, read_german_pronunciations
from earshot.lexicon.sources.glosses import split_glosses
from earshot.lexicon.sources.record_table import RecordTable
from earshot.lexicon.sources.thesaurus import read_thesaurus
from earshot.lexicon.sources.word_forms import read_words_by_frequency
from earshot.lexicon.tests.factories import build_record
from earshot.lexicon.word_lists import get_function_words, is_offensive
from earshot.phonetics.g2p import transcribe_text
from earshot.phonetics.ipa import find_unknown_symbols
from earshot.phonetics.symbols import Variety, get_variety
from earshot.text import Accent, Language

# test_ipa.py proves that every known symbol maps to phonemes of the inventory.
ESPEAK_WORD_COUNT = 10_000


def test_cmudict_has_no_unmapped_symbol(english_records):
    ipas = [ipa for record in english_records.values() for ipa in record.pronunciations]
    assert len(ipas) > 130_000
    assert find_unknown_symbols(" ".join(ipas), Variety.ENGLISH_US) == set()


@pytest.mark.parametrize(
    ("variety", "read_pronunciations", "min_count"),
    [
        (Variety.FRENCH, read_french_pronunciations, 200_000),
        (Variety.GERMAN, read_german_pronunciations, 850_000),
    ],
)
def test_dictionary_has_no_unmapped_symbol(variety, read_pronunciations, min_count):
    ipas = [ipa for _, ipa in read_pronunciations()]
    assert len(ipas) > min_count
    assert find_unknown_symbols(" ".join(ipas), variety) == set()


@pytest.mark.parametrize(
    ("language", "accent"), [(Language.ENGLISH, Accent.UK), (Language.SPANISH, Accent.NONE)]
)
def test_espeak_has_no_unmapped_symbol(language, accent):
    variety = get_variety(language, accent)
    words = islice(read_words_by_frequency(language), ESPEAK_WORD_COUNT)
    ipas = [transcribe_text(word, variety) for word in words]
    assert find_unknown_symbols(" ".join(ipas), variety) == set()


@pytest.mark.parametrize(
    ("column", "expected"),
    [
        ("Un logis. | Une famille.", ["Un logis.", "Une famille."]),
        ("thumb|Une image. Créer, produire.", ["Créer, produire."]),
        ("ou Avoir envie. ()", ["Avoir envie."]),
        ("ein Teil von [2] Gebäuden | .", ["ein Teil von Gebäuden"]),
    ],
)
def test_damaged_glosses_are_repaired(column, expected):
    assert split_glosses(column) == expected


def test_german_nouns_are_ranked_by_their_count_in_glosses():
    house, roof = (
        build_record("Haus", "Bau mit Dach"),
        build_record("Dach", "auf dem Haus, am Haus"),
    )
    estimate_noun_ranks(RecordTable(Haus=house, Dach=roof))
    assert house.frequency_rank < roof.frequency_rank


def test_thesaurus_is_decoded_and_keeps_only_neutral_synonyms(tmp_path):
    path = tmp_path / "thesaurus.dat"
    text = "ISO8859-1\nhaus|1\n-|Gebäude (Hauptform)|Loch (derb)|Bau (Oberbegriff)|Heim\n"
    path.write_bytes(text.encode("latin-1"))
    assert list(read_thesaurus(path)) == [("haus", ["Gebäude", "Heim"])]


@pytest.mark.parametrize(
    ("language", "word"), [("en", "the"), ("es", "que"), ("fr", "de"), ("de", "vor")]
)
def test_function_words_are_listed(language, word):
    assert word in get_function_words(Language(language))


@pytest.mark.parametrize(
    ("language", "word", "expected"),
    [
        ("en", "Bullshit", True),
        ("en", "bastards", True),
        ("en", "class", False),
        ("en", "spices", False),
        ("en", "cocktail", False),
        ("es", "putas", True),
        ("es", "disputa", False),
        ("fr", "connards", True),
        ("fr", "cône", False),
        ("de", "Arschloch", True),
        ("de", "Marsch", False),
    ],
)
def test_offensive_words_are_told_from_look_alikes(language, word, expected):
    assert is_offensive(word, Language(language)) is expected
