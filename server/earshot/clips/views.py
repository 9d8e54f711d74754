from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from earshot.api.pagination import build_page_links
from earshot.api.serializers import parse_query
from earshot.clips import selectors
from earshot.clips.serializers import (
    ClipBatchQuerySerializer,
    ClipBatchSerializer,
    ClipSerializer,
    CompletionsSerializer,
    DictionaryPageSerializer,
    DictionaryQuerySerializer,
    SearchPageSerializer,
    SearchQuerySerializer,
    TermQuerySerializer,
)


class SearchView(APIView):
    @extend_schema(
        operation_id="searchClips",
        parameters=[SearchQuerySerializer],
        responses=SearchPageSerializer,
    )
    def get(self, request: Request) -> Response:
        """The clips in which a term is spoken, best first, with one hit per clip."""
        query = parse_query(SearchQuerySerializer, request)
        page = selectors.search_clips(query["q"], query["lang"], query.get("accent"), query["page"])
        links = build_page_links(
            request,
            page_number=query["page"],
            page_size=selectors.SEARCH_PAGE_SIZE,
            count=page.count,
        )
        body = {
            **links,
            "count": page.count,
            "is_count_capped": page.is_count_capped,
            "other_accents": [
                {"accent": accent, "count": count} for accent, count in page.other_accents.items()
            ],
            "results": page.hits,
        }
        return Response(SearchPageSerializer(body, context={"request": request}).data)


class CompletionsView(APIView):
    @extend_schema(
        operation_id="getCompletions",
        parameters=[TermQuerySerializer],
        responses=CompletionsSerializer,
    )
    def get(self, request: Request) -> Response:
        """Type-ahead: completions of the last word that have clips."""
        query = parse_query(TermQuerySerializer, request)
        completions = selectors.complete_term(query["q"], query["lang"], query.get("accent"))
        return Response(CompletionsSerializer({"results": completions}).data)


class ClipView(APIView):
    @extend_schema(operation_id="getClip", responses=ClipSerializer)
    def get(self, request: Request, id: str) -> Response:
        clips = selectors.get_clips([id])
        if not clips:
            raise NotFound(f"No clip has the id {id}.")
        return Response(ClipSerializer(clips[0], context={"request": request}).data)


class ClipBatchView(APIView):
    @extend_schema(
        operation_id="getClips",
        parameters=[ClipBatchQuerySerializer],
        responses=ClipBatchSerializer,
    )
    def get(self, request: Request) -> Response:
        """Several clips in the requested order. Ids that no longer exist are left out."""
        clips = selectors.get_clips(parse_query(ClipBatchQuerySerializer, request)["ids"])
        return Response(ClipBatchSerializer({"results": clips}, context={"request": request}).data)


class DictionaryView(APIView):
    @extend_schema(
        operation_id="getDictionary",
        parameters=[DictionaryQuerySerializer],
        responses=DictionaryPageSerializer,
    )
    def get(self, request: Request) -> Response:
        """The words that have a verified clip, in the language's alphabetical order."""
        query = parse_query(DictionaryQuerySerializer, request)
        page = selectors.get_dictionary_page(query["lang"], query.get("letter"), query["page"])
        links = build_page_links(
            request,
            page_number=query["page"],
            page_size=selectors.DICTIONARY_PAGE_SIZE,
            count=page.count,
        )
        body = {
            **links,
            "count": page.count,
            "letters": [
                {"letter": letter, "word_count": word_count}
                for letter, word_count in page.word_counts_by_letter.items()
            ],
            "results": page.words,
        }
        return Response(DictionaryPageSerializer(body).data)
