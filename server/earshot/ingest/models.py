import uuid

from django.db import models


class JobStatus(models.TextChoices):
    PENDING = "pending"
    RUNNING = "running"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


UNFINISHED_STATUSES = (JobStatus.PENDING, JobStatus.RUNNING)


class ImportJob(models.Model):
    """The state of one item's import. This row, not a broker message, says what is left to do."""

    # 32 bits, because the id is half of an advisory lock's key.
    id = models.AutoField(primary_key=True)
    kind = models.CharField(max_length=40)
    source_id = models.TextField()
    # The item's fields, with the absolute paths of the machine that submitted it.
    item = models.JSONField()
    # A digest of the item's fields and its files' content, without their paths.
    fingerprint = models.CharField(max_length=64)
    # The SHA-256 digest of each of those paths.
    file_digests = models.JSONField()
    size_bytes = models.BigIntegerField()
    status = models.CharField(max_length=10, choices=JobStatus, default=JobStatus.PENDING)
    # Whether the source files are staged in media storage, so that any worker can run the job.
    is_queued = models.BooleanField(default=False)
    # An unguessable name for the job's staged files and work directory.
    token = models.UUIDField(default=uuid.uuid4)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    error = models.TextField(blank=True)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["source_id", "kind"], name="import_job_source"),
        ]
        indexes = [
            models.Index(
                fields=["-size_bytes"],
                condition=models.Q(is_queued=True),
                name="import_job_queue",
            ),
        ]

    def __str__(self) -> str:
        return f"{self.kind} {self.source_id}"
