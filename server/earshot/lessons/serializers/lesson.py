"""What stories and chapters share."""

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from earshot.api.fields import AccentField, LanguageField
from earshot.api.serializers import CamelCaseSerializer
from earshot.clips.serializers import TranscriptField
from earshot.lessons.exercises import QuestionKind
from earshot.lessons.models.lesson import Lesson
from earshot.lessons.selectors.vocabulary import describe_key_words


class QuestionSerializer(CamelCaseSerializer):
    prompt = serializers.CharField(help_text="Complete; in English if the question is generated.")
    options = serializers.ListField(child=serializers.CharField())
    correct_index = serializers.IntegerField()
    question_kind = serializers.ChoiceField([kind.value for kind in QuestionKind])
    excerpt = serializers.CharField(
        allow_null=True, help_text="The text to show under a translated instruction."
    )
    start_ms = serializers.IntegerField(allow_null=True, help_text="Where the answer is spoken.")
    end_ms = serializers.IntegerField(allow_null=True)


class VocabularyItemSerializer(CamelCaseSerializer):
    word = serializers.CharField()
    ipa = serializers.CharField(allow_null=True, help_text="Without slashes.")
    meaning = serializers.CharField(allow_null=True)
    sentence = serializers.CharField()
    start_ms = serializers.IntegerField(help_text="Where the word is spoken.")
    end_ms = serializers.IntegerField()


class LessonSourceSerializer(CamelCaseSerializer):
    """The credits of a Recording."""

    title = serializers.CharField()
    speaker = serializers.CharField(help_text="Empty if unknown.")
    license = serializers.CharField()
    attribution = serializers.CharField(help_text="Empty if unknown.")
    url = serializers.CharField(source="source_url", help_text="Empty if unknown.")


@extend_schema_field(VocabularyItemSerializer(many=True))
class VocabularyField(serializers.Field[Lesson, None, object, object]):
    def to_representation(self, value: Lesson) -> object:
        items = describe_key_words(value.key_words, value.recording)
        return VocabularyItemSerializer(items, many=True).data


@extend_schema_field({"type": "array", "items": {"type": "string"}})
class WordListField(serializers.Field[list[dict[str, str]], None, list[str], object]):
    def to_representation(self, value: list[dict[str, str]]) -> list[str]:
        return [key_word["word"] for key_word in value]


class LessonSummarySerializer(CamelCaseSerializer):
    id = serializers.CharField(source="pk")
    title = serializers.CharField()
    duration_ms = serializers.IntegerField(source="recording.duration_ms")


class LessonDetailSerializer(LessonSummarySerializer):
    lang = LanguageField(source="recording.language")
    accent = AccentField(source="recording.accent")
    is_synthetic = serializers.BooleanField(source="recording.is_synthetic")
    source = LessonSourceSerializer(source="recording")  # type: ignore[assignment]  # Shadows Field.source.
    transcript = TranscriptField(source="transcript_json")
    quiz = QuestionSerializer(source="questions", many=True)
    vocab = WordListField(source="key_words", help_text="The words of `vocabulary`.")
    vocabulary = VocabularyField(source="*")
