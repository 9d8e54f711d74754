"""What the API process adds to the common settings. Imports and workers use none of it."""

from config.settings import *  # noqa: F403
from config.settings import DATABASES, env

POOL_TIMEOUT_SECONDS = 3

SECRET_KEY = env.str("DJANGO_SECRET_KEY")

STATEMENT_TIMEOUT_MS = env.int("DATABASE_STATEMENT_TIMEOUT_MS", default=5000)

DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"]["OPTIONS"] |= {
    "options": f"-c statement_timeout={STATEMENT_TIMEOUT_MS} -c jit=off",
    "pool": {
        "min_size": 1,
        "max_size": env.int("DATABASE_POOL_SIZE", default=4),
        "timeout": POOL_TIMEOUT_SECONDS,
    },
}
