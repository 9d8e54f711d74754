from collections.abc import Collection

from django.utils.cache import patch_cache_control
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.exceptions import ValidationError
from rest_framework.parsers import JSONParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from earshot.api.serializers import parse_parameters, parse_query
from earshot.clips.results import Hit
from earshot.clips.selectors import count_clips, find_best_hits
from earshot.clips.serializers import TermQuerySerializer
from earshot.lexicon import selectors, serializers
from earshot.lexicon.everyday_words import list_everyday_words
from earshot.lexicon.representations import (
    represent_hit,
    represent_pronunciation,
    represent_summaries,
)
from earshot.lexicon.suggestions import suggest_terms
from earshot.lexicon.word_of_the_day import choose_word_of_the_day
from earshot.text import Accent, Language

MAX_BATCH_BODY_BYTES = 256 * 1024
COMMON_WORDS_MAX_AGE_SECONDS = 24 * 60 * 60


def _find_hits_preferring_accent(
    terms: Collection[str], language: Language, accent: Accent | None
) -> dict[str, Hit]:
    hits = find_best_hits(terms, language, accent)
    missing_terms = [term for term in terms if term not in hits]
    return hits | find_best_hits(missing_terms, language) if accent and missing_terms else hits


class PronunciationView(APIView):
    @extend_schema(
        operation_id="getPronunciation",
        parameters=[
            OpenApiParameter("lang", str, "path", enum=[language.value for language in Language]),
            serializers.PronunciationQuerySerializer,
        ],
        responses=serializers.PronunciationSerializer,
    )
    def get(self, request: Request, lang: str, word: str) -> Response:
        """Any word, name or phrase. One that no dictionary has gets an estimate."""
        path = parse_parameters(
            serializers.PronunciationPathSerializer, {"lang": lang, "word": word}
        )
        query = parse_query(serializers.PronunciationQuerySerializer, request)
        language, term = path["lang"], path["word"]
        accent = query.get("accent", Accent.NONE)
        description = selectors.describe_terms(
            [term], language, accent, context=query["context"], prefer_guide=query["prefer_guide"]
        )[term]
        if not description.variants:
            raise ValidationError({"word": ["Expected at least one Latin letter or digit."]})
        body = represent_pronunciation(description, language, accent, request)
        clip_count = 0 if description.is_homograph else count_clips([term], language)[term]
        spoken_terms = [description.term] if clip_count else []
        hits = _find_hits_preferring_accent(spoken_terms, language, query.get("accent"))
        best_hit = represent_hit(hits.get(description.term), request)
        return Response({**body, "clipCount": clip_count, "bestHit": best_hit})


class PronunciationBatchView(APIView):
    parser_classes = [JSONParser]

    @extend_schema(
        operation_id="lookUpTerms",
        request=serializers.TermBatchSerializer,
        responses=serializers.TermSummariesSerializer,
    )
    def post(self, request: Request) -> Response:
        """The IPA, first definition and best hit of many terms. It changes nothing."""
        # A list is measured only after each of its items is validated, so check the size first.
        if len(request.body) > MAX_BATCH_BODY_BYTES:
            raise ValidationError({"terms": [f"The body exceeds {MAX_BATCH_BODY_BYTES} bytes."]})
        batch = serializers.TermBatchSerializer(data=request.data)
        batch.is_valid(raise_exception=True)
        language, accent = batch.validated_data["lang"], batch.validated_data.get("accent")
        descriptions = selectors.describe_terms(
            batch.validated_data["terms"], language, accent or Accent.NONE
        )
        hits = _find_hits_preferring_accent(descriptions.keys(), language, accent)
        return Response({"results": represent_summaries(descriptions, hits, request)})


class SuggestionsView(APIView):
    @extend_schema(
        operation_id="getSuggestions",
        parameters=[TermQuerySerializer],
        responses=serializers.SuggestionsSerializer,
    )
    def get(self, request: Request) -> Response:
        """For a search with no results: nearby terms that have clips in the accent."""
        query = parse_query(TermQuerySerializer, request)
        suggestions = suggest_terms(query["q"], query["lang"], query.get("accent"))
        return Response(serializers.SuggestionsSerializer({"results": suggestions}).data)


class WordOfTheDayView(APIView):
    @extend_schema(
        operation_id="getWordOfTheDay",
        parameters=[serializers.WordOfTheDayQuerySerializer],
        responses=serializers.WordOfTheDaySerializer,
    )
    def get(self, request: Request) -> Response:
        query = parse_query(serializers.WordOfTheDayQuerySerializer, request)
        word = choose_word_of_the_day(
            query["lang"], query["date"], query.get("accent", Accent.NONE)
        )
        body = serializers.WordOfTheDaySerializer({"result": word}, context={"request": request})
        return Response(body.data)


class CommonWordsView(APIView):
    @extend_schema(
        operation_id="getCommonWords",
        parameters=[serializers.LanguageQuerySerializer],
        responses=serializers.CommonWordsSerializer,
    )
    def get(self, request: Request) -> Response:
        """The everyday words and the guide terms, so that a phone can spot hard words itself."""
        language = parse_query(serializers.LanguageQuerySerializer, request)["lang"]
        words = list_everyday_words(language)
        response = Response({"words": words, "guideTerms": selectors.list_override_terms(language)})
        # The list is empty until the lexicon has loaded, and that answer must not be kept.
        max_age = COMMON_WORDS_MAX_AGE_SECONDS if words else 0
        patch_cache_control(response, public=True, max_age=max_age)
        return response
