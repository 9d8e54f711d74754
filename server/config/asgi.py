import os
from typing import cast

from channels.routing import ProtocolTypeRouter, URLRouter
from channels.security.websocket import WebsocketDenier
from django.conf import settings
from django.core.asgi import get_asgi_application
from django.urls import path, re_path
from starlette.middleware.gzip import GZipMiddleware
from starlette.routing import Mount, Router
from starlette.types import ASGIApp

from earshot.api.media import create_media_application
from earshot.websocket.consumers import CatalogConsumer
from earshot.websocket.relay import run_relay

# Level 1 sends 13% more bytes; level 6 saves under 5% more at twice the time.
GZIP_LEVEL = 4

os.environ["DJANGO_SETTINGS_MODULE"] = "config.api_settings"

api_application = GZipMiddleware(cast(ASGIApp, get_asgi_application()), compresslevel=GZIP_LEVEL)

application = ProtocolTypeRouter(
    {
        "http": Router(
            [Mount(settings.MEDIA_URL, create_media_application())],
            default=api_application,
            redirect_slashes=False,
        ),
        "websocket": URLRouter(
            [
                path("ws/catalog", CatalogConsumer.as_asgi()),
                re_path("", WebsocketDenier.as_asgi()),
            ]
        ),
        "lifespan": Router(lifespan=run_relay),
    }
)
