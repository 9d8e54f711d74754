"""Serializer building blocks for every endpoint."""

from collections.abc import Mapping
from functools import cache
from typing import Any

from rest_framework import serializers
from rest_framework.request import Request

from earshot.api.media import build_media_base_url
from earshot.api.representation import compile_serializer


def to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class CamelCaseSerializer(serializers.Serializer[Any]):
    """Declares fields in snake_case and exposes them in camelCase."""

    def get_fields(self) -> dict[str, Any]:
        fields = {}
        for name, field in super().get_fields().items():
            public_name = to_camel_case(name)
            if public_name != name and field.source is None:
                field.source = name
            fields[public_name] = field
        return fields

    def to_representation(self, instance: Any) -> Any:
        request = self.context.get("request")
        media_base_url = build_media_base_url(request) if request else ""
        return compile_serializer(type(self))(instance, media_base_url)


def parse_query(serializer_class: type[serializers.Serializer[Any]], request: Request) -> Any:
    """Return the validated query parameters, or raise the ValidationError that becomes a 400."""
    return parse_parameters(serializer_class, request.query_params)


def parse_parameters(
    serializer_class: type[serializers.Serializer[Any]], parameters: Mapping[str, Any]
) -> Any:
    return _get_shared_serializer(serializer_class).run_validation(parameters)


@cache
def _get_shared_serializer(
    serializer_class: type[serializers.Serializer[Any]],
) -> serializers.Serializer[Any]:
    """Building the fields costs more than validating, and `run_validation` changes no state."""
    return serializer_class()
