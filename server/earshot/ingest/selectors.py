"""Reads of import jobs, and the figures of the operator's reports."""

from dataclasses import dataclass

from django.db.models import Count, Exists, F, Func, IntegerField, OuterRef, Q, QuerySet, Sum

from earshot.clips.models import Clip, NormCount, Recording
from earshot.ingest.jobs.database import LOCKED_JOB_IDS
from earshot.ingest.models import UNFINISHED_STATUSES, ImportJob, JobStatus
from earshot.lexicon.models import Entry
from earshot.text import Language

MS_PER_HOUR = 3_600_000


@dataclass(frozen=True)
class AccentStatistics:
    language: str
    accent: str
    hours: float
    recording_count: int
    speaker_count: int
    clip_count: int
    word_count: int
    distinct_word_count: int


def compute_accent_statistics() -> list[AccentStatistics]:
    norm_rows = NormCount.objects.values_list("language", "accent").annotate(Count("norm"))
    distinct_word_counts = {(language, accent): count for language, accent, count in norm_rows}
    token_count = Func("verified_flags", function="cardinality", output_field=IntegerField())
    rows = (
        Clip.objects.values(language=F("recording__language"), accent=F("recording__accent"))
        .annotate(
            total_ms=Sum("duration_ms"),
            recording_count=Count("recording", distinct=True),
            speaker_count=Count(
                "recording__speaker", distinct=True, filter=~Q(recording__speaker="")
            ),
            clip_count=Count("id"),
            word_count=Sum(token_count),
        )
        .order_by("language", "accent")
    )
    return [
        AccentStatistics(
            language=row["language"],
            accent=row["accent"],
            hours=row["total_ms"] / MS_PER_HOUR,
            recording_count=row["recording_count"],
            speaker_count=row["speaker_count"],
            clip_count=row["clip_count"],
            word_count=row["word_count"],
            distinct_word_count=distinct_word_counts.get((row["language"], row["accent"]), 0),
        )
        for row in rows
    ]


def list_frequent_words_without_clips(language: Language, limit: int) -> list[str]:
    entries = Entry.objects.filter(language=language, frequency_rank__isnull=False)
    # Search splits a spelling with a hyphen or a space, so its norm is never in the index.
    entries = entries.exclude(spelling__regex=r"[- /]")
    has_clip = Exists(NormCount.objects.filter(language=language, norm=OuterRef("norm")))
    entries = entries.filter(~has_clip).order_by("frequency_rank")
    return list(entries.values_list("spelling", flat=True)[:limit])


def list_failed_jobs() -> QuerySet[ImportJob]:
    return ImportJob.objects.filter(status=JobStatus.FAILED).order_by("kind", "source_id")


def list_id_owning_jobs() -> QuerySet[ImportJob]:
    """Jobs whose `source_id` is taken. A failed job keeps it if an earlier version is stored."""
    has_recording = Exists(Recording.objects.filter(id=OuterRef("source_id")))
    return ImportJob.objects.filter(~Q(status=JobStatus.FAILED) | has_recording)


def list_retryable_jobs() -> QuerySet[ImportJob]:
    """Failed jobs, and unfinished ones that neither a process nor the queue has."""
    is_abandoned = Q(status__in=UNFINISHED_STATUSES, is_queued=False) & ~Q(id__in=LOCKED_JOB_IDS)
    return ImportJob.objects.filter(Q(status=JobStatus.FAILED) | is_abandoned)


def count_jobs_by_state() -> dict[str, int]:
    is_unfinished = Q(status__in=UNFINISHED_STATUSES)
    is_locked = Q(id__in=LOCKED_JOB_IDS)
    return ImportJob.objects.aggregate(
        succeeded=Count("id", filter=Q(status=JobStatus.SUCCEEDED)),
        failed=Count("id", filter=Q(status=JobStatus.FAILED)),
        running=Count("id", filter=is_unfinished & is_locked),
        queued=Count("id", filter=is_unfinished & ~is_locked & Q(is_queued=True)),
        pending=Count("id", filter=is_unfinished & ~is_locked & Q(is_queued=False)),
    )
