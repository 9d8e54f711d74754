from pydantic import ValidationError


class IngestError(Exception):
    """An input cannot be imported. The message names the file and the cause."""


def describe_validation_error(error: ValidationError) -> str:
    """Format the first few problems as `field.path: message (got value)`."""
    descriptions = []
    for problem in error.errors()[:3]:
        location = ".".join(str(part) for part in problem["loc"])
        description = problem["msg"].removeprefix("Value error, ")
        if problem["type"] != "json_invalid" and isinstance(problem["input"], str | int | float):
            description += f" (got {problem['input']!r:.80})"
        descriptions.append(f"{location}: {description}" if location else description)
    return "; ".join(descriptions)
