"""Request validation, and the response schemas that `representations` builds."""

from enum import StrEnum

from rest_framework import serializers

from earshot.api.fields import MAX_TERM_LENGTH, AccentField, AccentFilterField, LanguageField
from earshot.api.serializers import CamelCaseSerializer
from earshot.clips.serializers import HitSerializer
from earshot.lexicon.records import PartOfSpeech, SuggestionKind, VariantUsage
from earshot.phonetics.inventory import Manner, Place, Viseme
from earshot.phonetics.ipa import Stress
from earshot.text import Language, tokenize_text

MAX_CONTEXT_LENGTH = 1000
MAX_BATCH_TERM_COUNT = 200
MAX_BATCH_WORD_COUNT = 1000


def _list_values(enum: type[StrEnum]) -> list[str]:
    return [member.value for member in enum]


class PronunciationQuerySerializer(CamelCaseSerializer):
    accent = AccentFilterField(help_text="Applies to English only. The default is US.")
    context = serializers.CharField(  # type: ignore[assignment]  # Shadows Field.context.
        max_length=MAX_CONTEXT_LENGTH,
        allow_blank=True,
        default="",
        help_text="The sentence that holds the word. It orders definitions and variants.",
    )
    prefer_guide = serializers.BooleanField(
        default=False,
        help_text="Use a guide's name even if it is spelled like an everyday word (Nice).",
    )


class PronunciationPathSerializer(CamelCaseSerializer):
    lang = LanguageField()
    word = serializers.CharField(max_length=MAX_TERM_LENGTH)


class SyllableSerializer(CamelCaseSerializer):
    text = serializers.CharField(help_text="Its letters, or its IPA if it has none (1984).")
    ipa = serializers.CharField()
    stress = serializers.ChoiceField([stress.name.lower() for stress in Stress])
    word_index = serializers.IntegerField(help_text="The word of a phrase that it belongs to.")


class PoseSerializer(CamelCaseSerializer):
    viseme_id = serializers.ChoiceField(_list_values(Viseme))
    place = serializers.ChoiceField(_list_values(Place))
    manner = serializers.ChoiceField(_list_values(Manner))
    is_voiced = serializers.BooleanField()
    is_nasal = serializers.BooleanField()
    tongue_x = serializers.FloatField(help_text="0 is front, 1 is back.")
    tongue_y = serializers.FloatField(help_text="0 is low, 1 is high.")
    jaw_opening = serializers.FloatField()
    lip_opening = serializers.FloatField()
    lip_rounding = serializers.FloatField()
    lip_spreading = serializers.FloatField()


class PhonemeExampleSerializer(CamelCaseSerializer):
    word = serializers.CharField()
    start = serializers.IntegerField(help_text="word[start:end] spells the phoneme.")
    end = serializers.IntegerField()


class PhonemeSerializer(CamelCaseSerializer):
    symbol = serializers.CharField()
    viseme_id = serializers.ChoiceField(_list_values(Viseme))
    tongue_x = serializers.FloatField()
    tongue_y = serializers.FloatField()
    dur_ms = serializers.IntegerField()
    syllable_index = serializers.IntegerField()
    example = PhonemeExampleSerializer(allow_null=True)
    poses = PoseSerializer(many=True, help_text="Two for a diphthong or an affricate, else one.")


class SoundSerializer(CamelCaseSerializer):
    ipa = serializers.CharField(help_text="Without slashes.")
    syllables = SyllableSerializer(many=True)
    phonemes = PhonemeSerializer(many=True)
    is_estimated = serializers.BooleanField(help_text="From rules, not a guide or dictionary.")
    audio_url = serializers.URLField(allow_null=True, help_text="A guide's synthetic audio.")


class VariantSerializer(SoundSerializer):
    part_of_speech = serializers.ChoiceField(_list_values(PartOfSpeech), allow_null=True)
    usage = serializers.ChoiceField(_list_values(VariantUsage), allow_null=True)


class DefinitionSerializer(CamelCaseSerializer):
    text = serializers.CharField()
    part_of_speech = serializers.ChoiceField(_list_values(PartOfSpeech), allow_null=True)
    example = serializers.CharField(allow_null=True)
    lemma = serializers.CharField(help_text="The headword that is defined: go for went.")


class PronunciationSerializer(SoundSerializer):
    word = serializers.CharField()
    lang = LanguageField()
    accent = AccentField(help_text="The accent that is shown: UK when AU was requested.")
    variants = VariantSerializer(many=True, help_text="One to three. The first is the main form.")
    definitions = DefinitionSerializer(many=True, help_text="The best for the context first.")
    synonyms = serializers.ListField(child=serializers.CharField())
    rhymes = serializers.ListField(child=serializers.CharField())
    sound_alikes = serializers.ListField(child=serializers.CharField())
    clip_count = serializers.IntegerField(help_text="In all accents.")
    best_hit = HitSerializer(
        allow_null=True, help_text="In the requested accent if it has a clip, else in another."
    )


class TermBatchSerializer(CamelCaseSerializer):
    lang = LanguageField()
    accent = AccentFilterField()
    terms = serializers.ListField(
        child=serializers.CharField(max_length=MAX_TERM_LENGTH, trim_whitespace=False),
        max_length=MAX_BATCH_TERM_COUNT,
    )

    def validate_terms(self, terms: list[str]) -> list[str]:
        word_count = sum(len(tokenize_text(term)) for term in terms)
        if word_count > MAX_BATCH_WORD_COUNT:
            raise serializers.ValidationError(
                f"Expected at most {MAX_BATCH_WORD_COUNT} words in all, got {word_count}."
            )
        return terms


class TermSummarySerializer(CamelCaseSerializer):
    term = serializers.CharField(help_text="Exactly as requested.")
    ipa = serializers.CharField(allow_null=True, help_text="Null if it has nothing to pronounce.")
    is_estimated = serializers.BooleanField()
    audio_url = serializers.URLField(allow_null=True)
    definition = DefinitionSerializer(allow_null=True)
    best_hit = HitSerializer(allow_null=True)


class TermSummariesSerializer(CamelCaseSerializer):
    results = TermSummarySerializer(many=True, help_text="One per distinct term, in order.")


class SuggestionSerializer(CamelCaseSerializer):
    word = serializers.CharField()
    clip_count = serializers.IntegerField()
    suggestion_kind = serializers.ChoiceField(_list_values(SuggestionKind))


class SuggestionsSerializer(CamelCaseSerializer):
    results = SuggestionSerializer(many=True)


class LanguageQuerySerializer(CamelCaseSerializer):
    lang = LanguageField(default=Language.ENGLISH)


class WordOfTheDayQuerySerializer(LanguageQuerySerializer):
    date = serializers.DateField(help_text="The phone's local date.")
    accent = AccentFilterField(help_text="Selects the IPA, not the word.")


class FeaturedWordSerializer(CamelCaseSerializer):
    word = serializers.CharField()
    ipa = serializers.CharField()
    definition = DefinitionSerializer(allow_null=True)
    clip_count = serializers.IntegerField()
    best_hit = HitSerializer()


class WordOfTheDaySerializer(CamelCaseSerializer):
    result = FeaturedWordSerializer(allow_null=True, help_text="Null if no word has a clip.")


class CommonWordsSerializer(CamelCaseSerializer):
    words = serializers.ListField(
        child=serializers.CharField(), help_text="Everyday words, most frequent first."
    )
    guide_terms = serializers.ListField(child=serializers.CharField())
