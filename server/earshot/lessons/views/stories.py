from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from earshot.api.serializers import parse_query
from earshot.lessons.models import Story
from earshot.lessons.selectors.lesson import get_lesson
from earshot.lessons.selectors.stories import list_stories
from earshot.lessons.serializers.stories import (
    StoryQuerySerializer,
    StorySerializer,
    StorySummarySerializer,
)


class StoryListView(APIView):
    @extend_schema(
        operation_id="listStories",
        parameters=[StoryQuerySerializer],
        responses=StorySummarySerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """Story summaries, from A1 to B2."""
        query = parse_query(StoryQuerySerializer, request)
        stories = list_stories(query.get("lang"), query.get("level"))
        serializer = StorySummarySerializer(stories, many=True, context={"request": request})
        return Response(serializer.data)


class StoryView(APIView):
    @extend_schema(operation_id="getStory", responses=StorySerializer)
    def get(self, request: Request, id: str) -> Response:
        """A story with its transcript, quiz, vocabulary and level insights."""
        story = get_lesson(Story, id)
        if story is None:
            raise NotFound(f"No story has the id {id}.")
        return Response(StorySerializer(story, context={"request": request}).data)
