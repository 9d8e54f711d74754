"""Carries PostgreSQL notifications to this process's WebSocket clients.

The in-process channel layer does not reach other processes, so each API process listens itself.
"""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import psycopg
from channels.layers import get_channel_layer
from django.conf import settings

from earshot.api.database import discard_pooled_connections
from earshot.websocket.consumers import CATALOG_CHANGED_EVENT, CATALOG_GROUP
from earshot.websocket.notifications import NOTIFICATION_CHANNEL

RECONNECT_DELAY_SECONDS = 0.5
# An import commits many times a second, and every event makes every client fetch again.
MIN_EVENT_INTERVAL_SECONDS = 2

logger = logging.getLogger(__name__)


async def listen_for_changes(has_changed: asyncio.Event) -> None:
    was_disconnected = False
    while True:
        try:
            async with await psycopg.AsyncConnection.connect(
                settings.DATABASE_URL, autocommit=True, **settings.DATABASE_CONNECTION_OPTIONS
            ) as connection:
                await connection.execute(f"LISTEN {NOTIFICATION_CHANNEL}")
                if was_disconnected:
                    discard_pooled_connections()
                    # Notifications are not queued for a disconnected listener.
                    has_changed.set()
                    was_disconnected = False
                async for _ in connection.notifies():
                    has_changed.set()
        except psycopg.Error as error:
            if not was_disconnected:
                logger.warning("Catalog listener is disconnected and will retry: %s", error)
                discard_pooled_connections()
            was_disconnected = True
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def broadcast_changes(has_changed: asyncio.Event) -> None:
    while True:
        await has_changed.wait()
        has_changed.clear()
        await get_channel_layer().group_send(CATALOG_GROUP, CATALOG_CHANGED_EVENT)
        await asyncio.sleep(MIN_EVENT_INTERVAL_SECONDS)


@asynccontextmanager
async def run_relay(application: object) -> AsyncIterator[None]:
    """An ASGI lifespan: relays for as long as the process serves."""
    has_changed = asyncio.Event()
    async with asyncio.TaskGroup() as task_group:
        tasks = [
            task_group.create_task(listen_for_changes(has_changed)),
            task_group.create_task(broadcast_changes(has_changed)),
        ]
        yield
        for task in tasks:
            task.cancel()
