"""Keeps client addresses, search terms and looked-up words out of the API's logs."""

import logging
import traceback
from typing import Any


class RequestPathFilter(logging.Filter):
    """Replaces the path in Django's request log, which can hold a word, with its route."""

    def filter(self, record: logging.LogRecord) -> bool:
        resolver_match = getattr(getattr(record, "request", None), "resolver_match", None)
        route = f"/{resolver_match.route}" if resolver_match else "an unknown route"
        record.msg = "Status %s from %s"
        record.args = (getattr(record, "status_code", "unknown"), route)
        return True


class ClientAddressFilter(logging.Filter):
    """Drops uvicorn's INFO records, which name the address of each WebSocket client."""

    def filter(self, record: logging.LogRecord) -> bool:
        return record.levelno > logging.INFO


class RedactingFormatter(logging.Formatter):
    """Prints an exception's stack and class, but not its message, which can quote the input."""

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        error_class, _, stack = exc_info
        return "".join(["Traceback:\n", *traceback.format_tb(stack), error_class.__qualname__])
