from dataclasses import dataclass, field
from pathlib import Path
from typing import Any, Generic

from earshot.ingest.errors import IngestError
from earshot.ingest.items import ItemT, parse_item, parse_language_tag
from earshot.text import Language


@dataclass
class ItemBatch(Generic[ItemT]):
    """The valid items of a source by id, and a message for each invalid one."""

    item_type: type[ItemT]
    items: dict[str, ItemT] = field(default_factory=dict)
    errors: list[str] = field(default_factory=list)

    def add_item(self, fields: dict[str, Any], base_directory: Path, location: str) -> None:
        """Validate `fields`. `location` tells the operator where they came from."""
        try:
            item = parse_item(self.item_type, fields, base_directory.joinpath)
            if item.id in self.items:
                raise IngestError(f"the id {item.id!r} is already used by an earlier item")
        except IngestError as error:
            self.errors.append(f"{location}: {error}")
        else:
            self.items[item.id] = item


def merge_fields(*sources: dict[str, Any]) -> dict[str, Any]:
    """Merge dictionaries, later ones first in precedence; null and empty values count as absent."""
    return {
        name: value
        for fields in sources
        for name, value in fields.items()
        if value is not None and value != ""
    }


def fill_defaults(fields: dict[str, Any], defaults: dict[str, Any]) -> dict[str, Any]:
    """Fill absent fields from the command's options. A default accent applies to English only."""
    language = parse_language_tag(fields.get("lang") or defaults.get("lang"))
    if language != Language.ENGLISH:
        defaults = defaults | {"accent": None}
    return merge_fields(defaults, fields)
