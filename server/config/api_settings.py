"""What the API process adds to the common settings. Imports and workers use none of it."""

import os

from django.core.exceptions import ImproperlyConfigured

from config.settings import *  # noqa: F403
from config.settings import DATABASES, LOGGING, env

POOL_TIMEOUT_SECONDS = 3
# The pool doubles its delay between attempts until this timeout, then starts again on demand.
POOL_RECONNECT_TIMEOUT_SECONDS = 1

if not os.environ.get("DJANGO_SECRET_KEY"):
    raise ImproperlyConfigured("Set the DJANGO_SECRET_KEY environment variable")

STATEMENT_TIMEOUT_MS = env.int("DATABASE_STATEMENT_TIMEOUT_MS", default=5000)

DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"]["OPTIONS"] |= {
    "options": f"-c statement_timeout={STATEMENT_TIMEOUT_MS} -c jit=off",
    "pool": {
        "min_size": 1,
        "max_size": env.int("DATABASE_POOL_SIZE", default=4),
        "timeout": POOL_TIMEOUT_SECONDS,
        "reconnect_timeout": POOL_RECONNECT_TIMEOUT_SECONDS,
    },
}

LOGGING["formatters"]["plain"]["class"] = "earshot.api.logs.RedactingFormatter"
LOGGING["filters"] = {
    "request_path": {"()": "earshot.api.logs.RequestPathFilter"},
    "client_address": {"()": "earshot.api.logs.ClientAddressFilter"},
}
LOGGING["loggers"] = {
    "django.request": {"filters": ["request_path"], "level": "ERROR"},
    "uvicorn.error": {"filters": ["client_address"]},
}
