from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from earshot.lessons.models import Chapter
from earshot.lessons.selectors.books import list_books
from earshot.lessons.selectors.lesson import get_lesson
from earshot.lessons.serializers.books import AudiobookSerializer, ChapterSerializer


class AudiobookListView(APIView):
    @extend_schema(operation_id="listAudiobooks", responses=AudiobookSerializer(many=True))
    def get(self, request: Request) -> Response:
        """Every book with its chapters. Real voices come first."""
        serializer = AudiobookSerializer(list_books(), many=True, context={"request": request})
        return Response(serializer.data)


class ChapterView(APIView):
    @extend_schema(operation_id="getChapter", responses=ChapterSerializer)
    def get(self, request: Request, id: str) -> Response:
        """All that a chapter needs offline, except the audio file."""
        chapter = get_lesson(Chapter, id)
        if chapter is None:
            raise NotFound(f"No chapter has the id {id}.")
        return Response(ChapterSerializer(chapter, context={"request": request}).data)
