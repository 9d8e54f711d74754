from django.contrib.postgres.fields import ArrayField
from django.db import models


class Guide(models.Model):
    id = models.TextField(primary_key=True)
    language = models.CharField(max_length=2)
    topic = models.TextField()
    # Selects a translated title and an icon in the app. Empty for an operator's own topic.
    topic_key = models.TextField(blank=True)
    position = models.IntegerField()

    class Meta:
        ordering = ["position", "id"]

    def __str__(self) -> str:
        return self.id


class GuideEntry(models.Model):
    """Rows are created in the order of the guide's file."""

    guide = models.ForeignKey(Guide, models.CASCADE, related_name="entries")
    term = models.TextField()
    tips = models.TextField()
    mistakes = ArrayField(models.TextField())
    # The catalog's clips of this spelling are of another word, such as `reading` for `Reading`.
    is_homograph = models.BooleanField()

    class Meta:
        ordering = ["id"]

    def __str__(self) -> str:
        return self.term


class GuidePronunciation(models.Model):
    """An entry has one row for every accent (`none`), or a US row and then a UK row."""

    entry = models.ForeignKey(GuideEntry, models.CASCADE, related_name="pronunciations")
    accent = models.CharField(max_length=4)
    ipa = models.TextField()
    respelling = models.TextField()
    audio_name = models.TextField(blank=True)

    class Meta:
        ordering = ["id"]

    def __str__(self) -> str:
        return f"/{self.ipa}/"
