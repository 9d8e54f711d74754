"""OpenAPI generation."""

from typing import Any

from drf_spectacular.openapi import AutoSchema

DETAIL_SCHEMA = {
    "type": "object",
    "properties": {"detail": {"type": "string"}},
    "required": ["detail"],
}
PARAMETER_ERRORS_SCHEMA = {
    "type": "object",
    "additionalProperties": {"type": "array", "items": {"type": "string"}},
}


def describe_response(description: str, schema: dict[str, Any]) -> dict[str, Any]:
    return {"description": description, "content": {"application/json": {"schema": schema}}}


class ErrorAwareAutoSchema(AutoSchema):
    """Adds the error responses that all endpoints share, so that views declare only their 200."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is None:
            return None
        responses = operation["responses"]
        if "requestBody" in operation:
            responses["400"] = describe_response("Invalid body.", {"type": "object"})
            responses["415"] = describe_response("The body is not JSON.", DETAIL_SCHEMA)
        elif "parameters" in operation:
            responses["400"] = describe_response("Invalid parameters.", PARAMETER_ERRORS_SCHEMA)
            responses["404"] = describe_response("Not found.", DETAIL_SCHEMA)
        responses["503"] = describe_response("The database is unavailable.", DETAIL_SCHEMA)
        return operation
