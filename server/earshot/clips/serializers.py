from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from earshot.api.fields import (
    MAX_TERM_LENGTH,
    AccentField,
    AccentFilterField,
    LanguageField,
    MediaUrlField,
    PageNumberField,
    StoredJsonField,
)
from earshot.api.pagination import PageSerializer
from earshot.api.serializers import CamelCaseSerializer
from earshot.clips.alphabet import ALL_LETTERS
from earshot.text import Language

MAX_BATCH_SIZE = 50


class TokenSerializer(CamelCaseSerializer):
    text = serializers.CharField()
    norm = serializers.CharField()
    start_ms = serializers.IntegerField()
    end_ms = serializers.IntegerField()


class SegmentSerializer(CamelCaseSerializer):
    start_ms = serializers.IntegerField()
    end_ms = serializers.IntegerField()
    text = serializers.CharField()
    starts_paragraph = serializers.BooleanField()
    tokens = TokenSerializer(many=True)


@extend_schema_field(SegmentSerializer(many=True))
class TranscriptField(StoredJsonField):
    """The output of `transcripts.render_transcript`."""


class TimedPhonemeSerializer(CamelCaseSerializer):
    symbol = serializers.CharField()
    start_ms = serializers.IntegerField()
    end_ms = serializers.IntegerField()


class ClipSourceSerializer(CamelCaseSerializer):
    id = serializers.CharField()
    offset_ms = serializers.IntegerField(help_text="Where the clip starts in the recording.")
    title = serializers.CharField()
    speaker = serializers.CharField(help_text="Empty if unknown.")
    license = serializers.CharField()
    attribution = serializers.CharField(help_text="Empty if unknown.")
    url = serializers.CharField(help_text="Empty if unknown.")


class ClipSerializer(CamelCaseSerializer):
    id = serializers.CharField()
    lang = LanguageField(source="language")
    accent = AccentField()
    video_url = MediaUrlField(source="media_name", help_text="Audio only if hasVideo is false.")
    thumbnail_url = MediaUrlField(source="thumbnail_name")
    duration_ms = serializers.IntegerField()
    has_video = serializers.BooleanField()
    verified = serializers.BooleanField(source="is_verified")
    is_synthetic = serializers.BooleanField()
    transcript = TranscriptField(source="transcript_json")
    source = ClipSourceSerializer()  # type: ignore[assignment]  # Shadows Field.source.


class HitSerializer(CamelCaseSerializer):
    clip_id = serializers.CharField(source="clip.id")
    term = serializers.CharField()
    start_ms = serializers.IntegerField()
    end_ms = serializers.IntegerField()
    token_index = serializers.IntegerField(help_text="The first token, counted across segments.")
    token_count = serializers.IntegerField()
    is_verified = serializers.BooleanField()
    phonemes = TimedPhonemeSerializer(many=True)
    clip = ClipSerializer()


class TermQuerySerializer(CamelCaseSerializer):
    q = serializers.CharField(max_length=MAX_TERM_LENGTH, help_text="A word, name or phrase.")
    lang = LanguageField(default=Language.ENGLISH)
    accent = AccentFilterField(help_text="Applies to English only.")


class SearchQuerySerializer(TermQuerySerializer):
    page = PageNumberField()


class AccentCountSerializer(CamelCaseSerializer):
    accent = AccentField()
    count = serializers.IntegerField()


class SearchPageSerializer(PageSerializer):
    is_count_capped = serializers.BooleanField(help_text="More than `count` clips match.")
    other_accents = AccentCountSerializer(
        many=True, help_text="Accents that have hits, when the requested accent has none."
    )
    results = HitSerializer(many=True)


class ClipBatchQuerySerializer(CamelCaseSerializer):
    ids = serializers.CharField(help_text=f"Up to {MAX_BATCH_SIZE} clip ids, comma-separated.")

    def validate_ids(self, value: str) -> list[str]:
        clip_ids = value.split(",")
        if len(clip_ids) > MAX_BATCH_SIZE:
            raise serializers.ValidationError(
                f"Expected at most {MAX_BATCH_SIZE} ids, got {len(clip_ids)}."
            )
        return clip_ids


class ClipBatchSerializer(CamelCaseSerializer):
    results = ClipSerializer(many=True)


class WordCountSerializer(CamelCaseSerializer):
    word = serializers.CharField()
    clip_count = serializers.IntegerField()


class CompletionsSerializer(CamelCaseSerializer):
    results = WordCountSerializer(many=True)


@extend_schema_field({"type": "string"})
class LetterField(serializers.ChoiceField):
    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(str(data).upper())


class DictionaryQuerySerializer(CamelCaseSerializer):
    lang = LanguageField(default=Language.ENGLISH)
    letter = LetterField(ALL_LETTERS, required=False, help_text="A to Z, Ñ, or # for all others.")
    page = PageNumberField()


class LetterCountSerializer(CamelCaseSerializer):
    letter = serializers.CharField()
    word_count = serializers.IntegerField()


class DictionaryPageSerializer(PageSerializer):
    letters = LetterCountSerializer(many=True, help_text="The language's alphabet, in order.")
    results = WordCountSerializer(many=True)
