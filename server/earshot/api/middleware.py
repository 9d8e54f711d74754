from django.http import HttpRequest
from django.http.response import HttpResponseBase
from django.middleware.http import ConditionalGetMiddleware
from django.utils.cache import set_response_etag
from django.utils.deprecation import MiddlewareMixin


class AllowedHostMiddleware(MiddlewareMixin):
    """Enforces ALLOWED_HOSTS on every request, not only on those whose response has a URL.

    Not CommonMiddleware: GZipMiddleware would send its Content-Length beside the compressed one.
    """

    def process_request(self, request: HttpRequest) -> None:
        request.get_host()


class RevalidationMiddleware(ConditionalGetMiddleware):
    """Lets clients cache a response if they revalidate it, since any import can change it."""

    def process_response(
        self, request: HttpRequest, response: HttpResponseBase
    ) -> HttpResponseBase:
        response.headers.setdefault("Cache-Control", "no-cache")
        if self.needs_etag(response) and set_response_etag(response).has_header("ETag"):
            # Weak, because the same tag also stands for the compressed body.
            response["ETag"] = f"W/{response['ETag']}"
        return super().process_response(request, response)
