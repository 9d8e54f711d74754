"""Page-number pagination over selectors that return one page and a count."""

from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.utils.urls import replace_query_param

from earshot.api.serializers import CamelCaseSerializer


class PageSerializer(CamelCaseSerializer):
    count = serializers.IntegerField()
    next = serializers.URLField(allow_null=True)
    previous = serializers.URLField(allow_null=True)


def build_page_links(
    request: Request, *, page_number: int, page_size: int, count: int
) -> dict[str, str | None]:
    """Return the `next` and `previous` URLs. A page past the end is empty, not an error."""

    def build_page_url(number: int) -> str:
        return replace_query_param(request.build_absolute_uri(), "page", number)

    return {
        "next": build_page_url(page_number + 1) if page_number * page_size < count else None,
        "previous": build_page_url(page_number - 1) if page_number > 1 else None,
    }
