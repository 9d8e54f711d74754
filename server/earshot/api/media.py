"""Media files by URL."""

from django.conf import settings
from django.core.files.storage import default_storage
from django.utils.encoding import filepath_to_uri
from rest_framework.request import Request
from starlette.middleware.cors import CORSMiddleware
from starlette.middleware.exceptions import ExceptionMiddleware
from starlette.responses import Response
from starlette.staticfiles import StaticFiles
from starlette.types import ASGIApp, Scope


def build_media_base_url(request: Request) -> str:
    """Return the absolute URL of the default storage's root, on disk or on S3."""
    return request.build_absolute_uri(default_storage.url(""))


def join_media_url(media_base_url: str, storage_name: str) -> str:
    return media_base_url + filepath_to_uri(storage_name)


def build_media_url(request: Request, storage_name: str) -> str:
    return join_media_url(build_media_base_url(request), storage_name)


class ImmutableFiles(StaticFiles):
    """Files whose names change with their content, so that clients may cache them forever."""

    async def get_response(self, path: str, scope: Scope) -> Response:
        response = await super().get_response(path, scope)
        response.headers["Cache-Control"] = settings.MEDIA_CACHE_CONTROL
        return response


def create_media_application() -> ASGIApp:
    """Serve MEDIA_ROOT with Range support, which iOS requires and Django's static view lacks."""
    settings.MEDIA_ROOT.mkdir(parents=True, exist_ok=True)
    return CORSMiddleware(
        ExceptionMiddleware(ImmutableFiles(directory=settings.MEDIA_ROOT)),
        allow_origins=["*"],
        allow_headers=["Range"],
        expose_headers=["Content-Length", "Content-Range"],
    )
