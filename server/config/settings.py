"""Settings for every process, read from the environment. See docs/operations.md."""

import mimetypes
import os
from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

import environ
from django.core.management.utils import get_random_secret_key
from sqlalchemy import make_url

from config.database import get_database_url

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parent.parent
MEDIA_CACHE_CONTROL = "public, max-age=31536000, immutable"
# A larger S3 object is buffered on disk. By default, an opened object is held wholly in memory.
S3_MAX_MEMORY_BYTES = 32 * 2**20

DEBUG = env.bool("DJANGO_DEBUG", default=False)
# Commands and workers sign nothing. The API process requires a key: see api_settings.py.
# Not `env.str`, which takes a value that starts with `$` for the name of another variable.
SECRET_KEY = os.environ.get("DJANGO_SECRET_KEY") or get_random_secret_key()
ALLOWED_HOSTS = env.list("DJANGO_ALLOWED_HOSTS", default=["127.0.0.1", "localhost"])

INSTALLED_APPS = [
    "django.contrib.postgres",
    "corsheaders",
    "rest_framework",
    "drf_spectacular",
    "django_celery_results",
    "channels",
    "earshot.clips",
    "earshot.lexicon",
    "earshot.lessons",
    "earshot.guides",
    "earshot.ingest",
    "earshot.websocket",
]

MIDDLEWARE = [
    "corsheaders.middleware.CorsMiddleware",
    "django.middleware.security.SecurityMiddleware",
    "earshot.api.middleware.AllowedHostMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "earshot.api.middleware.RevalidationMiddleware",
]

ROOT_URLCONF = "config.urls"
USE_I18N = False
TIME_ZONE = "UTC"

# Database

DATABASE_URL = get_database_url()
# In seconds. Keepalives detect a server that vanished without closing its connections.
DATABASE_CONNECTION_OPTIONS: dict[str, Any] = {
    "connect_timeout": 5,
    "keepalives_idle": 30,
    "keepalives_interval": 5,
}
DATABASES: dict[str, dict[str, Any]] = {"default": env.db_url_config(DATABASE_URL)}
DATABASES["default"]["OPTIONS"] = {
    **DATABASE_CONNECTION_OPTIONS,
    # Affects only earshot.api.database, because the ORM binds parameters on the client.
    "prepare_threshold": 0,
    **DATABASES["default"].get("OPTIONS", {}),
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

# Media

MEDIA_ROOT = Path(env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))).resolve()
MEDIA_URL = "/media/"
# The Content-Type of images, on disk and on S3. Python knows it only from 3.13.
mimetypes.add_type("image/webp", ".webp")
S3_BUCKET = env.str("S3_BUCKET", default="")

STORAGES: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "django.core.files.storage.FileSystemStorage",
        "OPTIONS": {"allow_overwrite": True},
    }
}
if S3_BUCKET:
    S3_ENDPOINT_URL = env.str("S3_ENDPOINT_URL").rstrip("/")
    S3_PUBLIC_URL = urlsplit(
        env.str("S3_PUBLIC_URL", default="") or f"{S3_ENDPOINT_URL}/{S3_BUCKET}"
    )
    STORAGES["default"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": S3_BUCKET,
            "endpoint_url": S3_ENDPOINT_URL,
            "region_name": env.str("S3_REGION", default=None),
            "access_key": env.str("S3_ACCESS_KEY_ID"),
            "secret_key": env.str("S3_SECRET_ACCESS_KEY"),
            # Without a custom domain, building a URL creates a boto3 client in each request.
            "custom_domain": S3_PUBLIC_URL.netloc + S3_PUBLIC_URL.path.rstrip("/"),
            "url_protocol": f"{S3_PUBLIC_URL.scheme}:",
            # Signed URLs expire and differ per response, which defeats every cache.
            "querystring_auth": False,
            "max_memory_size": S3_MAX_MEMORY_BYTES,
            "object_parameters": {"CacheControl": MEDIA_CACHE_CONTROL},
        },
    }

# Lexicon

THESAURUS_DIRECTORY = Path(env.str("THESAURUS_DIRECTORY", default="/usr/share/mythes"))

# API

CORS_ALLOW_ALL_ORIGINS = True
CORS_ALLOW_METHODS = ["GET", "HEAD", "OPTIONS", "POST"]
# The API has no cookies and changes nothing, so there is no request to forge.
SILENCED_SYSTEM_CHECKS = ["security.W003"]

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": [],
    "DEFAULT_PERMISSION_CLASSES": [],
    "DEFAULT_PARSER_CLASSES": [],
    "DEFAULT_RENDERER_CLASSES": ["earshot.api.renderers.OrjsonRenderer"],
    "DEFAULT_SCHEMA_CLASS": "earshot.api.schema.ErrorAwareAutoSchema",
    "EXCEPTION_HANDLER": "earshot.api.errors.handle_exception",
    "UNAUTHENTICATED_USER": None,
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Earshot API",
    "DESCRIPTION": "Read-only content: clips, pronunciations, stories, audiobooks and guides.",
    "VERSION": "1.0.0",
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_SUFFIX": "",
    "ENUM_NAME_OVERRIDES": {
        "Language": "earshot.api.fields.LANGUAGE_CHOICES",
        "Accent": "earshot.api.fields.ACCENT_CHOICES",
    },
}

CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}

# Workers

CELERY_BROKER_URL = "sqla+" + (
    make_url(DATABASE_URL)
    .set(drivername="postgresql+psycopg")
    .render_as_string(hide_password=False)
)
CELERY_BROKER_TRANSPORT_OPTIONS = {"pool_pre_ping": True}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_RESULT_BACKEND = "django-db"
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
# The SQLAlchemy transport has no broadcast, which remote control needs.
CELERY_WORKER_ENABLE_REMOTE_CONTROL = False

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
}
