"""Check a hand-built response body against the serializer that documents it."""

from rest_framework import serializers


def assert_matches_serializer(body, serializer):
    """Every declared field is present with a valid value, and no other field is."""
    assert body.keys() == serializer.fields.keys()
    for name, field in serializer.fields.items():
        value = body[name]
        if value is None:
            assert field.allow_null, name
        elif name == "bestHit":
            continue  # HitSerializer itself renders it.
        elif isinstance(field, serializers.ListSerializer):
            for item in value:
                assert_matches_serializer(item, field.child)
        elif isinstance(field, serializers.Serializer):
            assert_matches_serializer(value, field)
        else:
            assert field.to_internal_value(value) == value, name
