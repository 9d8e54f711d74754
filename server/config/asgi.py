import os

from django.conf import settings
from django.core.asgi import get_asgi_application
from starlette.applications import Starlette
from starlette.routing import Mount

from earshot.api.media import create_media_application

os.environ["DJANGO_SETTINGS_MODULE"] = "config.api_settings"

django_application = get_asgi_application()

application = Starlette(
    routes=[
        Mount(settings.MEDIA_URL, create_media_application()),
        Mount("", django_application),
    ]
)
