"""Celery's part of the queue.

The PostgreSQL transport delivers about one message a second to a process, and loses the message
of a worker that is killed. So a message names no job: it tells one process to take jobs from the
job table, and every worker sends more messages while it has room for them and jobs are left.
"""

import logging
import threading
import time
from contextlib import closing
from typing import Any

from celery import shared_task
from celery.signals import worker_init, worker_ready
from celery.worker import state as worker_state
from django.db import connection, transaction

from earshot.ingest.jobs.queue import claim_next_job, list_available_jobs, run_queued_job

# A task returns after this long, so that a worker can shut down between jobs.
TASK_TIME_SLICE_SECONDS = 30
QUEUE_POLL_INTERVAL_SECONDS = 2
# One running and one prefetched, so that a process does not wait between time slices.
TASKS_PER_PROCESS = 2
BROKER_SETUP_LOCK_KEY = 0x42524F4B4552

logger = logging.getLogger(__name__)


@shared_task  # type: ignore[untyped-decorator]
def run_queued_jobs() -> int:
    """Run jobs until none is left or the time slice ends, and return how many ran."""
    deadline = time.monotonic() + TASK_TIME_SLICE_SECONDS
    job_count = 0
    while time.monotonic() < deadline and (job := claim_next_job()):
        run_queued_job(job)
        job_count += 1
    return job_count


def send_task_messages(max_count: int) -> None:
    for _ in range(list_available_jobs()[:max_count].count()):
        run_queued_jobs.delay()


def purge_consumed_messages() -> None:
    """The transport marks a message as consumed, but never deletes it."""
    with connection.cursor() as cursor:
        cursor.execute("DELETE FROM kombu_message WHERE NOT visible")


@worker_init.connect  # type: ignore[untyped-decorator]
def create_broker_tables(sender: Any, **_: Any) -> None:
    """The transport creates its tables on first use. Two workers doing so at once crash one."""
    # Closed, so that the worker's forked processes do not share this connection.
    with closing(connection), transaction.atomic(), connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(%s)", [BROKER_SETUP_LOCK_KEY])
        with sender.app.connection_for_write() as broker:
            channel = broker.default_channel
            channel.queue_declare(sender.app.conf.task_default_queue)
            # The transport leaves this session in a transaction. A forked process that garbage-
            # collects it sends ROLLBACK on the shared socket and can consume the parent's reply.
            channel.session.close()
            channel.session.get_bind().dispose()


@worker_ready.connect  # type: ignore[untyped-decorator]
def start_queue_monitor(sender: Any, **_: Any) -> None:
    process_count = sender.controller.concurrency
    threading.Thread(target=_monitor_queue, args=[process_count], daemon=True).start()


def _monitor_queue(process_count: int) -> None:
    while True:
        try:
            missing_count = process_count * TASKS_PER_PROCESS - len(worker_state.reserved_requests)
            send_task_messages(max(missing_count, 0))
            purge_consumed_messages()
        except Exception as error:
            # The thread must outlive a database restart.
            logger.warning("Cannot check the import queue: %s", error)
            connection.close()
        time.sleep(QUEUE_POLL_INTERVAL_SECONDS)
