from rest_framework import serializers

from earshot.api.fields import AccentField, AccentFilterField, LanguageField, MediaUrlField
from earshot.api.serializers import CamelCaseSerializer
from earshot.clips.serializers import HitSerializer

AUDIO_HELP_TEXT = "Always a synthetic voice, made from the IPA. Null if none was generated."


class GuideQuerySerializer(CamelCaseSerializer):
    accent = AccentFilterField(help_text="Orders pronunciations and hits. English only.")


class GuideHeaderSerializer(CamelCaseSerializer):
    id = serializers.CharField()
    lang = LanguageField(source="language")
    topic = serializers.CharField(help_text="The title as authored.")
    topic_key = serializers.CharField(help_text="Names a title that the app translates, or empty.")


class GuideSummarySerializer(GuideHeaderSerializer):
    entry_count = serializers.IntegerField()


class GuidePronunciationSerializer(CamelCaseSerializer):
    accent = AccentField(help_text="`none` applies to every accent.")
    ipa = serializers.CharField()
    respelling = serializers.CharField()
    audio_url = MediaUrlField(source="audio_name", allow_null=True, help_text=AUDIO_HELP_TEXT)


class GuideEntrySerializer(CamelCaseSerializer):
    term = serializers.CharField(source="entry.term")
    ipa = serializers.CharField(source="main_pronunciation.ipa")
    respelling = serializers.CharField(source="main_pronunciation.respelling")
    audio_url = MediaUrlField(
        source="main_pronunciation.audio_name", allow_null=True, help_text=AUDIO_HELP_TEXT
    )
    pronunciations = GuidePronunciationSerializer(
        many=True, help_text="The first is the requested accent's, which the fields above repeat."
    )
    tips = serializers.CharField(source="entry.tips")
    mistakes = serializers.ListField(source="entry.mistakes", child=serializers.CharField())
    clip_ids = serializers.ListField(child=serializers.CharField())
    hits = HitSerializer(many=True, help_text="The hit in each of `clipIds`, real voices first.")


class GuideSerializer(GuideHeaderSerializer):
    entries = GuideEntrySerializer(many=True)
