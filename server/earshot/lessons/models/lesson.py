from django.db import models

from earshot.clips.models import Recording


class Lesson(models.Model):
    """A whole recording with exercises. The recording owns its files, credits and duration."""

    recording = models.OneToOneField(Recording, on_delete=models.CASCADE, primary_key=True)
    title = models.TextField()
    media_name = models.TextField()
    transcript_json = models.TextField(help_text="The transcript exactly as the API returns it.")
    questions = models.JSONField(help_text="A list of `exercises.Question`.")
    key_words = models.JSONField(help_text="A list of `exercises.KeyWord`.")

    class Meta:
        abstract = True

    def __str__(self) -> str:
        return self.title
