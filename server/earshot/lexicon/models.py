from django.contrib.postgres.fields import ArrayField
from django.db import models


class Entry(models.Model):
    """What one source knows about one spelling. A lookup merges all rows of a `norm`."""

    language = models.CharField(max_length=2, db_collation="C")
    source = models.CharField(max_length=16)
    # Case and diacritics are kept: `Weg` and `weg`, `año` and `ano` are separate entries.
    spelling = models.TextField()
    norm = models.TextField(db_collation="C")
    # 1 is the most frequent word. Of spellings that differ in case, only the usual one has a rank.
    frequency_rank = models.IntegerField(null=True)
    cefr_level = models.CharField(max_length=2, blank=True)
    # IPA in the source's notation. For English, `pronunciations` are the US forms.
    pronunciations = ArrayField(models.TextField())
    uk_pronunciations = ArrayField(models.TextField())
    lemmas = ArrayField(models.TextField())
    # A list of `records.Sense` tuples, or null for a form that has only its lemmas' senses.
    senses = models.JSONField(null=True)
    synonyms = ArrayField(models.TextField())

    class Meta:
        indexes = [models.Index(fields=["norm", "language"], name="lexicon_entry_norm")]

    def __str__(self) -> str:
        return f"{self.spelling} ({self.language})"


class SoundIndex(models.Model):
    """A variety's common words as parallel arrays, most frequent first, read whole into memory."""

    variety = models.CharField(max_length=5, primary_key=True)
    words = ArrayField(models.TextField())
    sound_keys = ArrayField(models.TextField())
    rhyme_keys = ArrayField(models.TextField())

    def __str__(self) -> str:
        return self.variety


class LexiconLoad(models.Model):
    """The fingerprint of the input that a language was last loaded from."""

    language = models.CharField(max_length=2)
    source = models.CharField(max_length=16)
    fingerprint = models.CharField(max_length=64)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["language", "source"], name="lexicon_load_unique")
        ]

    def __str__(self) -> str:
        return f"{self.source} ({self.language})"


class PronunciationOverride(models.Model):
    """A guide's pronunciation of a term, which takes precedence over the dictionaries."""

    language = models.CharField(max_length=2)
    # `none` applies to every accent that has no row of its own.
    accent = models.CharField(max_length=4)
    term = models.TextField()
    norm = models.TextField(db_collation="C", db_index=True)
    ipa = models.TextField()
    audio_name = models.TextField(blank=True)

    def __str__(self) -> str:
        return f"{self.term} /{self.ipa}/"
