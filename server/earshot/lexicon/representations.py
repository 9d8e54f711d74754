"""Response bodies as plain dictionaries.

A pronunciation has about 300 nested fields, and serializers take several milliseconds for those.
The classes in `serializers` document these bodies, and the API tests validate against them.
"""

from functools import cache
from typing import Any

from rest_framework.request import Request

from earshot.api.media import build_media_url
from earshot.clips.results import Hit
from earshot.clips.serializers import HitSerializer
from earshot.lexicon.records import Definition, Variant
from earshot.lexicon.selectors import TermDescription
from earshot.lexicon.similar_words import get_common_words
from earshot.phonetics.inventory import PHONEMES, get_example, serialize_pose
from earshot.phonetics.ipa import format_phoneme
from earshot.phonetics.symbols import Variety, get_variety
from earshot.text import Accent, Language

JsonObject = dict[str, Any]

_SHOWN_ACCENTS = {Variety.ENGLISH_US: Accent.US, Variety.ENGLISH_UK: Accent.UK}
_SOUND_FIELD_NAMES = ("ipa", "syllables", "phonemes", "isEstimated", "audioUrl")


def represent_pronunciation(
    description: TermDescription, language: Language, accent: Accent, request: Request
) -> JsonObject:
    """Return every field of `PronunciationSerializer` but those about clips."""
    variety = get_variety(language, accent)
    variants = [_represent_variant(item, language, request) for item in description.variants]
    common_words = get_common_words(variety)
    phonemes = description.variants[0].phonemes
    return {
        "word": description.term,
        "lang": language,
        "accent": _SHOWN_ACCENTS.get(variety, Accent.NONE),
        **{name: variants[0][name] for name in _SOUND_FIELD_NAMES},
        "variants": variants,
        "definitions": [represent_definition(item) for item in description.definitions],
        "synonyms": description.synonyms,
        "rhymes": common_words.find_rhymes(description.spelling, phonemes),
        "soundAlikes": common_words.find_sound_alikes(description.spelling, phonemes),
    }


def represent_summaries(
    descriptions: dict[str, TermDescription], hits: dict[str, Hit], request: Request
) -> list[JsonObject]:
    summaries = []
    for term, description in descriptions.items():
        variant = description.variants[0] if description.variants else None
        definitions = description.definitions
        summaries.append(
            {
                "term": term,
                "ipa": description.ipa,
                "isEstimated": variant.is_estimated if variant else True,
                "audioUrl": _build_audio_url(variant, request) if variant else None,
                "definition": represent_definition(definitions[0]) if definitions else None,
                "bestHit": represent_hit(hits.get(term), request),
            }
        )
    return summaries


def represent_definition(definition: Definition) -> JsonObject:
    return {
        "text": definition.text,
        "partOfSpeech": definition.part_of_speech,
        "example": definition.example,
        "lemma": definition.lemma,
    }


def represent_hit(hit: Hit | None, request: Request) -> JsonObject | None:
    return HitSerializer(context={"request": request}).to_representation(hit) if hit else None


def _build_audio_url(variant: Variant, request: Request) -> str | None:
    return build_media_url(request, variant.audio_name) if variant.audio_name else None


def _represent_variant(variant: Variant, language: Language, request: Request) -> JsonObject:
    syllables = [
        (word_index, syllable) for word_index, word in enumerate(variant.words) for syllable in word
    ]
    return {
        "ipa": variant.ipa,
        "syllables": [
            {
                "text": syllable.text,
                "ipa": syllable.ipa,
                "stress": syllable.stress.name.lower(),
                "wordIndex": word_index,
            }
            for word_index, syllable in syllables
        ],
        "phonemes": [
            {
                **_represent_phoneme(format_phoneme(phoneme), language),
                "syllableIndex": syllable_index,
            }
            for syllable_index, (_, syllable) in enumerate(syllables)
            for phoneme in syllable.phonemes
        ],
        "isEstimated": variant.is_estimated,
        "audioUrl": _build_audio_url(variant, request),
        "partOfSpeech": variant.part_of_speech,
        "usage": variant.usage,
    }


@cache
def _represent_phoneme(symbol: str, language: Language) -> JsonObject:
    phoneme = PHONEMES[symbol]
    example = get_example(symbol, language)
    return {
        "symbol": symbol,
        "visemeId": phoneme.poses[0].viseme,
        "tongueX": phoneme.poses[0].tongue_x,
        "tongueY": phoneme.poses[0].tongue_y,
        "durMs": phoneme.duration_ms,
        "example": example and {"word": example.word, "start": example.start, "end": example.end},
        "poses": [{"visemeId": pose.viseme, **serialize_pose(pose)} for pose in phoneme.poses],
    }
