from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from earshot.api.fields import AccentField, LanguageField, MediaUrlField
from earshot.api.serializers import CamelCaseSerializer
from earshot.lessons.levels import LEVEL_CHOICES
from earshot.lessons.models import Story
from earshot.lessons.selectors.insights import compute_level_insights
from earshot.lessons.serializers.lesson import LessonDetailSerializer, LessonSummarySerializer


class StoryQuerySerializer(CamelCaseSerializer):
    lang = LanguageField(required=False, help_text="Absent means every language.")
    level = serializers.ChoiceField(LEVEL_CHOICES, required=False)


class LevelInsightsSerializer(CamelCaseSerializer):
    word_count = serializers.IntegerField()
    words_per_sentence = serializers.FloatField()
    everyday_word_share = serializers.FloatField(
        allow_null=True, help_text="From 0 to 1. Null until the lexicon is loaded."
    )
    hardest_words = serializers.ListField(child=serializers.CharField(), help_text="Rarest first.")


@extend_schema_field(LevelInsightsSerializer)
class LevelInsightsField(serializers.Field[Story, None, object, Any]):
    def to_representation(self, value: Story) -> object:
        return LevelInsightsSerializer(compute_level_insights(value)).data


class StorySummarySerializer(LessonSummarySerializer):
    lang = LanguageField(source="recording.language")
    accent = AccentField(source="recording.accent")
    is_synthetic = serializers.BooleanField(source="recording.is_synthetic")
    level = serializers.ChoiceField(LEVEL_CHOICES)
    thumbnail_url = MediaUrlField(source="thumbnail_name")
    wpm = serializers.IntegerField(source="words_per_minute", help_text="Per speaking minute.")
    reading_ease = serializers.FloatField(help_text="Higher is easier. It may exceed 100.")


class StorySerializer(StorySummarySerializer, LessonDetailSerializer):
    video_url = MediaUrlField(source="media_name", help_text="Audio only if hasVideo is false.")
    has_video = serializers.BooleanField()
    insights = LevelInsightsField(source="*")
