from django.db import models

from earshot.clips.models import MAX_RECORDING_ID_LENGTH
from earshot.lessons.models.lesson import Lesson


class Book(models.Model):
    """Listed only while it has a chapter."""

    id = models.CharField(primary_key=True, max_length=MAX_RECORDING_ID_LENGTH)
    title = models.TextField()
    author = models.TextField(blank=True)
    color = models.CharField(max_length=7, help_text="The cover's background, as #rrggbb.")
    is_retold = models.BooleanField()

    def __str__(self) -> str:
        return self.id


class Chapter(Lesson):
    book = models.ForeignKey(Book, on_delete=models.CASCADE, related_name="chapters")
    index = models.PositiveIntegerField()
    audio_bytes = models.PositiveBigIntegerField()
    cover_name = models.TextField(
        help_text="Each chapter owns a copy, so removing any chapter leaves the book a cover."
    )

    class Meta:
        constraints = [models.UniqueConstraint(fields=["book", "index"], name="unique_chapter")]
