import pytest

from earshot.clips.tests.factories import create_recording
from earshot.ingest.models import ImportJob, JobStatus
from earshot.ingest.tests.builders import run_command
from earshot.lexicon.models import Entry
from earshot.text import Accent

pytestmark = pytest.mark.django_db


def test_counts_are_grouped_by_language_and_accent():
    create_recording("the cat", "the dog", speaker="Ann")
    create_recording("a cat", speaker="Ann")
    create_recording("tea", accent=Accent.UK)

    rows = [line.split() for line in run_command("print_catalog_stats")[1].splitlines()]

    assert rows[1:3] == [
        ["en", "UK", "0.00", "1", "1", "1", "1", "1"],
        ["en", "US", "0.00", "2", "1", "3", "6", "4"],
    ]


def test_words_without_clips_are_listed_by_frequency():
    create_recording("the cat")
    arrays = {name: [] for name in ("pronunciations", "uk_pronunciations", "lemmas", "synonyms")}
    for word, rank in {"water": 3, "the": 1, "and": 2}.items():
        Entry.objects.create(language="en", spelling=word, norm=word, frequency_rank=rank, **arrays)

    assert "en: and, water\n" in run_command("print_catalog_stats")[1]


def test_failed_jobs_are_listed_with_their_errors():
    ImportJob.objects.create(
        kind="clips",
        source_id="talk",
        item={},
        file_digests={},
        size_bytes=1,
        status=JobStatus.FAILED,
        error="no audio track",
    )

    assert "Failed jobs: 1\n  clips talk: no audio track" in run_command("print_catalog_stats")[1]
