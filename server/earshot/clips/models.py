from django.contrib.postgres.fields import ArrayField
from django.db import models

from earshot.api.fields import ACCENT_CHOICES, LANGUAGE_CHOICES

MAX_RECORDING_ID_LENGTH = 200


class Recording(models.Model):
    """An imported source. Replacing its clips keeps this row, so other rows may reference it."""

    id = models.CharField(primary_key=True, max_length=MAX_RECORDING_ID_LENGTH)
    language = models.CharField(max_length=2, choices=LANGUAGE_CHOICES)
    accent = models.CharField(max_length=4, choices=ACCENT_CHOICES)
    title = models.TextField()
    speaker = models.TextField(blank=True)
    license = models.TextField()
    attribution = models.TextField(blank=True)
    source_url = models.TextField(blank=True)
    is_synthetic = models.BooleanField()
    duration_ms = models.PositiveIntegerField()
    extra_file_names = ArrayField(
        models.TextField(), default=list, help_text="Files it owns besides those of its clips."
    )

    def __str__(self) -> str:
        return self.id


class Clip(models.Model):
    """A few sentences of a recording. All times but `offset_ms` are relative to the clip."""

    # Four bytes, because every posting holds one. It changes on re-import; `public_id` does not.
    id = models.AutoField(primary_key=True)
    public_id = models.CharField(max_length=16, unique=True, db_collation="C")
    recording = models.ForeignKey(Recording, on_delete=models.CASCADE, related_name="clips")
    offset_ms = models.PositiveIntegerField()
    duration_ms = models.PositiveIntegerField()
    media_name = models.TextField()
    thumbnail_name = models.TextField()
    has_video = models.BooleanField()
    is_verified = models.BooleanField()
    quality = models.FloatField()
    transcript_json = models.TextField(help_text="The transcript exactly as the API returns it.")
    token_details = ArrayField(models.TextField(), help_text="One JSON array per token.")
    norm_text = models.TextField(help_text="The norms, each between spaces.")
    spelling_text = models.TextField(help_text="The spellings, each between spaces.")
    verified_flags = ArrayField(models.BooleanField(), help_text="One per token.")

    def __str__(self) -> str:
        return self.public_id


class Posting(models.Model):
    """The best occurrence of an n-gram in a clip. See search/postings.py."""

    # Every column is in the primary key, so that a search reads the index alone, in rank order.
    pk = models.CompositePrimaryKey("key", "rank", "clip_id", "speaker_hash", "token_index")
    key = models.BigIntegerField()
    rank = models.IntegerField()
    speaker_hash = models.IntegerField()
    token_index = models.IntegerField()
    # No constraint: checking one per row would double the time of COPY.
    clip = models.ForeignKey(Clip, on_delete=models.CASCADE, db_constraint=False)

    def __str__(self) -> str:
        return f"{self.key} in clip {self.clip_id}"


class Word(models.Model):
    """A spelling that is spoken in at least one clip."""

    pk = models.CompositePrimaryKey("language", "spelling")
    language = models.CharField(max_length=2, choices=LANGUAGE_CHOICES)
    spelling = models.TextField(db_collation="C")
    norm = models.TextField(db_collation="C")
    letter = models.CharField(max_length=1, db_collation="C")
    sort_key = models.TextField(db_collation="C")
    clip_count = models.IntegerField()
    verified_clip_count = models.IntegerField()
    capitalized_text = models.TextField(blank=True)
    capitalization_balance = models.IntegerField(
        help_text="Mid-sentence occurrences with capitals, minus those without."
    )

    class Meta:
        indexes = [
            models.Index(fields=["language", "norm"], name="word_prefix_index"),
            models.Index(
                fields=["language", "letter", "sort_key", "spelling"],
                condition=models.Q(verified_clip_count__gt=0),
                name="word_dictionary_index",
            ),
        ]

    def __str__(self) -> str:
        return self.text

    @property
    def text(self) -> str:
        """The word as it is usually written: `London`, `Haus`, `water`."""
        return self.capitalized_text if self.capitalization_balance > 0 else self.spelling


class NormCount(models.Model):
    """How many clips of one accent a one-word search finds, without the search's cap."""

    pk = models.CompositePrimaryKey("language", "norm", "accent")
    language = models.CharField(max_length=2, choices=LANGUAGE_CHOICES)
    norm = models.TextField(db_collation="C")
    accent = models.CharField(max_length=4, choices=ACCENT_CHOICES)
    clip_count = models.IntegerField()

    def __str__(self) -> str:
        return f"{self.norm} ({self.accent}): {self.clip_count}"
