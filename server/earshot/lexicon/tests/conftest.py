import gc

import pytest

from earshot.lexicon.building import build_records
from earshot.lexicon.tests.factories import create_lexicon
from earshot.text import Language, normalize_word

# The tests look up these words and their neighbours in the real English dictionaries.
ENGLISH_WORDS = """
a away bank bit book building can cat cats child children cream daughter duck either fuck givenchy
go happy hat herb ice icecream it knight library light live luck necessary nice night paris read
reading receive record resume right saw schedule see tomato water went word
"""


@pytest.fixture(scope="session")
def english_records():
    # As in `load_lexicon`: the records have no cycles, so collecting them only costs time.
    gc.disable()
    try:
        return build_records(Language.ENGLISH, thesaurus_path=None)
    finally:
        gc.freeze()
        gc.enable()


@pytest.fixture(scope="session")
def selected_english_records(english_records):
    norms = set(ENGLISH_WORDS.split())
    return [
        record for record in english_records.values() if normalize_word(record.spelling) in norms
    ]


@pytest.fixture
def english_lexicon(db, selected_english_records):
    create_lexicon(Language.ENGLISH, *selected_english_records)
