"""The committed guides in content/guides/."""

from collections import Counter

import pytest

from earshot.guides.content import DEFAULT_CONTENT_DIRECTORY, list_pronunciations, read_guides
from earshot.guides.services import load_guides
from earshot.lexicon.selectors import describe_terms

GUIDES = read_guides(DEFAULT_CONTENT_DIRECTORY)


def test_each_language_has_its_topics():
    topic_counts = Counter(guide.lang for guide in GUIDES.values())

    assert topic_counts >= Counter(en=6, es=3, fr=3, de=3)


@pytest.mark.parametrize("guide", GUIDES.values(), ids=GUIDES)
def test_guide_has_enough_entries(guide):
    assert len(guide.entries) >= (20 if guide.lang == "en" else 15)


@pytest.mark.django_db
def test_every_entry_loads_with_audio():
    assert load_guides(DEFAULT_CONTENT_DIRECTORY).pronunciations_without_audio == []


@pytest.mark.django_db
def test_lexicon_shows_the_ipa_of_every_entry_as_it_is_written():
    load_guides(DEFAULT_CONTENT_DIRECTORY)

    for guide in GUIDES.values():
        for entry in guide.entries:
            for item in list_pronunciations(entry, guide.lang):
                descriptions = describe_terms(
                    [item.term], guide.lang, item.accent, prefer_guide=True
                )
                assert descriptions[item.term].ipa == item.ipa.replace(".", ""), item.term
