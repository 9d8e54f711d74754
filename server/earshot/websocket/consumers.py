from typing import Any

from channels.generic.websocket import AsyncJsonWebsocketConsumer

CATALOG_GROUP = "catalog"
CATALOG_CHANGED_EVENT = {"type": "catalog.changed"}


class CatalogConsumer(AsyncJsonWebsocketConsumer):  # type: ignore[misc]
    """Announces that the catalog changed, and nothing else."""

    groups = [CATALOG_GROUP]

    async def receive(self, *args: Any, **kwargs: Any) -> None:
        """Ignore what clients send."""

    async def catalog_changed(self, event: dict[str, str]) -> None:
        """Channels calls the method that the event's `type` names."""
        await self.send_json(event)
