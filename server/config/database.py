import os
from urllib.parse import urlsplit

DEFAULT_DATABASE_URL = "postgres://127.0.0.1:5432/earshot"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def replace_database_name(database_url: str, name: str) -> str:
    # Not `geturl()`, which drops the empty host of a socket URL such as `postgres:///earshot`.
    url = urlsplit(database_url)
    return f"{url.scheme}://{url.netloc}/{name}?{url.query}".removesuffix("?")
