import pytest

from earshot.lexicon.services import OverrideDraft, replace_overrides
from earshot.text import Accent, Language

pytestmark = pytest.mark.usefixtures("english_lexicon")


def test_common_words_omit_names(client):
    words = client.get("/common-words", {"lang": "en"}).json()["words"]
    assert {"water", "paris"} & {word.lower() for word in words} == {"water"}


def test_guide_terms_are_listed(client):
    replace_overrides([OverrideDraft("Nice", Language.ENGLISH, Accent.NONE, "nis")])
    assert client.get("/common-words", {"lang": "en"}).json()["guideTerms"] == ["Nice"]


@pytest.mark.parametrize(("lang", "expected"), [("en", "max-age=86400"), ("fr", "max-age=0")])
def test_common_words_are_cacheable_once_loaded(client, lang, expected):
    assert expected in client.get("/common-words", {"lang": lang})["Cache-Control"]
