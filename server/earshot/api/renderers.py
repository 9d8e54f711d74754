from typing import Any

import orjson
from rest_framework.renderers import BaseRenderer


class OrjsonRenderer(BaseRenderer):
    """Renders JSON, and embeds the already rendered value of a StoredJsonField as it is."""

    media_type = "application/json"
    format = "json"
    charset = None

    def render(self, data: Any, *args: Any, **kwargs: Any) -> bytes:
        # Errors of a list parameter are keyed by the item's index.
        return orjson.dumps(data, option=orjson.OPT_NON_STR_KEYS)
