"""Advisory locks on jobs, and recovery from a lost database connection."""

import functools
import logging
import time
from collections.abc import Callable
from typing import ParamSpec, TypeVar

from django.db import InterfaceError, OperationalError, connection
from django.db.models.expressions import RawSQL

RECONNECT_TIMEOUT_SECONDS = 300
RECONNECT_INTERVAL_SECONDS = 1
# SQLSTATE classes: connection exception, transaction rollback (deadlock), server shutdown.
TRANSIENT_SQLSTATE_PREFIXES = ("08", "40", "57P")

# The first half of every job lock's key. A session's locks end with it, however its process ends.
JOB_LOCK_CLASS = 0x4A4F42
LOCKED_JOB_IDS_SQL = f"""
    SELECT objid::integer FROM pg_locks
    WHERE locktype = 'advisory' AND classid = {JOB_LOCK_CLASS} AND objsubid = 2 AND granted
        AND database = (SELECT oid FROM pg_database WHERE datname = current_database())
"""
LOCKED_JOB_IDS = RawSQL(LOCKED_JOB_IDS_SQL, [])

logger = logging.getLogger(__name__)
Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")


def acquire_job_lock(job_id: int) -> bool:
    """Return whether this session holds the job's lock, taking it if it is free."""
    with connection.cursor() as cursor:
        # Advisory locks stack, so a lock that is already held is not taken again.
        cursor.execute(
            f"SELECT CASE WHEN %s IN ({LOCKED_JOB_IDS_SQL} AND pid = pg_backend_pid()) THEN true "
            "ELSE pg_try_advisory_lock(%s, %s) END",
            [job_id, JOB_LOCK_CLASS, job_id],
        )
        return bool(cursor.fetchone()[0])


def release_job_lock(job_id: int) -> None:
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_unlock(%s, %s)", [JOB_LOCK_CLASS, job_id])


def is_transient_database_error(error: BaseException) -> bool:
    if not isinstance(error, OperationalError | InterfaceError):
        return False
    # An error without a SQLSTATE comes from the client: the server is unreachable.
    sqlstate = getattr(error.__cause__, "sqlstate", None)
    return sqlstate is None or sqlstate.startswith(TRANSIENT_SQLSTATE_PREFIXES)


def retry_on_disconnect(function: Callable[Parameters, ResultT]) -> Callable[Parameters, ResultT]:
    """Call an idempotent function again on a new connection until the database answers."""

    @functools.wraps(function)
    def call_with_retries(*args: Parameters.args, **kwargs: Parameters.kwargs) -> ResultT:
        deadline = None
        while True:
            try:
                return function(*args, **kwargs)
            except (OperationalError, InterfaceError) as error:
                if not is_transient_database_error(error):
                    raise
                if deadline is None:
                    deadline = time.monotonic() + RECONNECT_TIMEOUT_SECONDS
                    logger.warning("The database connection was lost; reconnecting")
                elif time.monotonic() > deadline:
                    raise
                connection.close()
                time.sleep(RECONNECT_INTERVAL_SECONDS)

    return call_with_retries
