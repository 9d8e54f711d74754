import pytest

from earshot.clips.tests.factories import create_recording
from earshot.lexicon import entries, overrides
from earshot.lexicon.serializers import MAX_BATCH_TERM_COUNT, TermSummariesSerializer
from earshot.lexicon.tests.schema import assert_matches_serializer

pytestmark = pytest.mark.usefixtures("english_lexicon")


def post_terms(client, terms):
    body = {"lang": "en", "terms": terms}
    return client.post("/pronunciations", body, content_type="application/json")


def test_batch_has_a_summary_for_each_distinct_term_in_order(client):
    create_recording("cold water")
    body = post_terms(client, ["water", "😀", "went", "water"]).json()
    assert_matches_serializer(body, TermSummariesSerializer())
    assert [(item["term"], item["ipa"], bool(item["bestHit"])) for item in body["results"]] == [
        ("water", "ˈwɔtɚ", True),
        ("😀", None, False),
        ("went", "wɛnt", False),
    ]


def test_batch_query_count_does_not_grow_with_the_terms(client, monkeypatch):
    statements = []
    fetch_rows = entries.fetch_rows

    def record_statement(statement, parameters):
        statements.append(statement)
        return fetch_rows(statement, parameters)

    for module in (entries, overrides):
        monkeypatch.setattr(module, "fetch_rows", record_statement)
    post_terms(client, ["went", "children", *(f"word{number}" for number in range(100))])
    assert len(statements) == 3


@pytest.mark.parametrize(
    "terms",
    [["a"] * (MAX_BATCH_TERM_COUNT + 1), ["a " * 40] * 26, [1] * 100_000],
    ids=["terms", "words", "bytes"],
)
def test_batch_over_a_limit_is_refused(client, terms):
    response = post_terms(client, terms)
    assert (response.status_code, list(response.json())) == (400, ["terms"])
