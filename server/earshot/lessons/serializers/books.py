from rest_framework import serializers

from earshot.api.fields import AccentField, LanguageField, MediaUrlField
from earshot.api.serializers import CamelCaseSerializer
from earshot.lessons.serializers.lesson import (
    LessonDetailSerializer,
    LessonSourceSerializer,
    LessonSummarySerializer,
)


class ChapterSummarySerializer(LessonSummarySerializer):
    index = serializers.IntegerField(help_text="The chapter's number in its book.")
    audio_url = MediaUrlField(source="media_name")
    audio_bytes = serializers.IntegerField()


class ChapterSerializer(ChapterSummarySerializer, LessonDetailSerializer):
    book_id = serializers.CharField()


class AudiobookSerializer(CamelCaseSerializer):
    id = serializers.CharField(source="book.id")
    title = serializers.CharField(source="book.title")
    author = serializers.CharField(source="book.author", help_text="Empty if unknown.")
    lang = LanguageField(source="recording.language")
    voice = AccentField(source="recording.accent")
    cover_url = MediaUrlField(source="cover_name")
    color = serializers.RegexField(
        "^#[0-9a-f]{6}$", source="book.color", help_text="A dark background for white text."
    )
    is_retold = serializers.BooleanField(source="book.is_retold")
    is_synthetic = serializers.BooleanField(source="recording.is_synthetic")
    source = LessonSourceSerializer(source="recording")  # type: ignore[assignment]  # Shadows Field.source.
    chapters = ChapterSummarySerializer(many=True, help_text="At least one, in order.")
