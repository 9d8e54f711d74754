from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from earshot.api.serializers import parse_query
from earshot.guides import selectors
from earshot.guides.serializers import GuideQuerySerializer, GuideSerializer, GuideSummarySerializer
from earshot.lexicon.serializers import LanguageQuerySerializer


class GuideListView(APIView):
    @extend_schema(
        operation_id="listGuides",
        parameters=[LanguageQuerySerializer],
        responses=GuideSummarySerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """The topics of a language, without their entries."""
        guides = selectors.list_guides(parse_query(LanguageQuerySerializer, request)["lang"])
        return Response(GuideSummarySerializer(guides, many=True).data)


class GuideView(APIView):
    @extend_schema(
        operation_id="getGuide", parameters=[GuideQuerySerializer], responses=GuideSerializer
    )
    def get(self, request: Request, id: str) -> Response:
        """A topic's entries, each with the catalog's best clips of its term."""
        guide = selectors.get_guide(id, parse_query(GuideQuerySerializer, request).get("accent"))
        if guide is None:
            raise NotFound(f"No guide has the id {id}.")
        return Response(GuideSerializer(guide, context={"request": request}).data)
