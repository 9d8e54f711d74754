"""Applies a serializer's declared fields to an object, without building the fields each time.

DRF copies and binds every nested field for each response, which takes half of a search's time.
Here a serializer class is compiled once into plain functions that give the same output.
"""

from collections.abc import Callable
from dataclasses import is_dataclass
from functools import cache
from operator import attrgetter
from typing import Any

from django.db.models.manager import BaseManager
from rest_framework import serializers

from earshot.api.fields import MediaUrlField
from earshot.api.media import join_media_url

# Takes a value other than None, and the URL that storage names are relative to.
Converter = Callable[[Any, str], Any]


@cache
def compile_serializer(serializer_class: type[serializers.Serializer[Any]]) -> Converter:
    fields = serializer_class().fields
    converters = {name: _compile_field(field) for name, field in fields.items()}
    generic_getters = {name: field.get_attribute for name, field in fields.items()}
    # `get_attribute` also handles mappings, methods and missing relations, but is slower.
    dataclass_getters = generic_getters | {
        name: attrgetter(".".join(field.source_attrs))
        for name, field in fields.items()
        if field.source_attrs
    }

    def convert_object(instance: Any, media_base_url: str) -> dict[str, Any]:
        getters = dataclass_getters if is_dataclass(instance) else generic_getters
        body = {}
        for name, get_value in getters.items():
            value = get_value(instance)
            body[name] = None if value is None else converters[name](value, media_base_url)
        return body

    return convert_object


def _compile_field(field: serializers.Field[Any, Any, Any, Any]) -> Converter:
    if isinstance(field, serializers.ListSerializer) and field.child:
        return _compile_list(_compile_field(field.child))
    if isinstance(field, serializers.Serializer):
        return compile_serializer(type(field))
    if isinstance(field, MediaUrlField):
        return lambda name, base_url: join_media_url(base_url, str(name)) if name else None
    to_representation = field.to_representation
    return lambda value, _: to_representation(value)


def _compile_list(convert_item: Converter) -> Converter:
    def convert_list(items: Any, media_base_url: str) -> list[Any]:
        iterable = items.all() if isinstance(items, BaseManager) else items
        return [convert_item(item, media_base_url) for item in iterable]

    return convert_list
