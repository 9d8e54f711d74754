"""Fields that several endpoints share."""

from typing import Any

import orjson
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from earshot.text import Accent, Language

MAX_TERM_LENGTH = 80
MAX_PAGE_NUMBER = 100_000

LANGUAGE_CHOICES = [(language.value, language.value) for language in Language]
ACCENT_CHOICES = [(accent.value, accent.value) for accent in Accent]


class LanguageField(serializers.ChoiceField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(LANGUAGE_CHOICES, **kwargs)

    def to_internal_value(self, data: Any) -> Language:
        return Language(super().to_internal_value(data))


class AccentField(serializers.ChoiceField):
    """An accent in a response, where `none` is a value."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(ACCENT_CHOICES, **kwargs)


class AccentFilterField(serializers.ChoiceField):
    """An accent in a query, where absence means every accent."""

    def __init__(self, **kwargs: Any) -> None:
        choices = [accent.value for accent in Accent if accent is not Accent.NONE]
        super().__init__(choices, required=False, **kwargs)

    def to_internal_value(self, data: Any) -> Accent:
        return Accent(super().to_internal_value(data))


class PageNumberField(serializers.IntegerField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=1, max_value=MAX_PAGE_NUMBER, default=1, **kwargs)


@extend_schema_field({"type": "string", "format": "uri"})
class MediaUrlField(serializers.CharField):
    """A storage name or a FieldFile, which a CamelCaseSerializer turns into an absolute URL.

    The serializer needs `request` in its context.
    """


class StoredJsonField(serializers.Field[str, Any, Any, Any]):
    """JSON text that goes into the response unparsed. A subclass declares its schema."""

    def to_representation(self, value: str) -> orjson.Fragment:
        return orjson.Fragment(value)
