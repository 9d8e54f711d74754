from django.db import models

from earshot.lessons.levels import LEVEL_CHOICES
from earshot.lessons.models.lesson import Lesson


class Story(Lesson):
    level = models.CharField(max_length=2, choices=LEVEL_CHOICES)
    thumbnail_name = models.TextField()
    has_video = models.BooleanField()
    words_per_minute = models.PositiveIntegerField()
    reading_ease = models.FloatField()
    words_per_sentence = models.FloatField()
    word_counts = models.JSONField(help_text="The number of occurrences of each spelling.")
