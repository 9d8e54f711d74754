"""Serializer building blocks for every endpoint."""

from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers
from rest_framework.request import Request

from earshot.api.media import build_media_url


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
            if isinstance(field, serializers.SerializerMethodField) and not field.method_name:
                field.method_name = f"get_{name}"
            fields[public_name] = field
        return fields


@extend_schema_field({"type": "string", "format": "uri"})
class MediaUrlField(serializers.CharField):
    """A storage name or a FieldFile as an absolute URL. Needs `request` in the context."""

    def to_representation(self, value: Any) -> Any:
        return build_media_url(self.context["request"], str(value)) if value else None


def parse_query(serializer_class: type[serializers.Serializer[Any]], request: Request) -> Any:
    """Return the validated query parameters, or raise the ValidationError that becomes a 400."""
    serializer = serializer_class(data=request.query_params)
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data
