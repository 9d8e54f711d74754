"""A process pool in which a crashed process fails only the call that it was running."""

import multiprocessing
import os
import signal
import threading
from collections.abc import Callable
from concurrent.futures import FIRST_COMPLETED, Future, ProcessPoolExecutor, wait
from concurrent.futures.process import BrokenProcessPool
from typing import Any

import django


class IsolatedProcessPool:
    """Holds one executor for each process, since a crash breaks every call of its executor."""

    def __init__(self, size: int) -> None:
        self._size = size
        self._idle_executors: list[ProcessPoolExecutor] = []
        self._busy_executors: dict[Future[Any], ProcessPoolExecutor] = {}

    @property
    def has_capacity(self) -> bool:
        return len(self._busy_executors) < self._size

    def submit(self, function: Callable[..., Any], *arguments: Any) -> Future[Any]:
        executor = self._idle_executors.pop() if self._idle_executors else _start_executor()
        try:
            future = executor.submit(function, *arguments)
        except BrokenProcessPool:
            executor.shutdown()
            return self.submit(function, *arguments)
        self._busy_executors[future] = executor
        return future

    def collect_finished(self, timeout_seconds: float) -> set[Future[Any]]:
        """Wait for at least one call to finish, and free the processes of those that have."""
        finished, _ = wait(self._busy_executors, timeout_seconds, FIRST_COMPLETED)
        self._idle_executors += [self._busy_executors.pop(future) for future in finished]
        return finished

    def close(self) -> None:
        executors = [*self._idle_executors, *self._busy_executors.values()]
        for executor in executors:
            executor.shutdown(cancel_futures=True)


def _start_executor() -> ProcessPoolExecutor:
    # A forked child would keep the parent's database session, and with it the job locks.
    context = multiprocessing.get_context("spawn")
    return ProcessPoolExecutor(1, mp_context=context, initializer=_initialize_process)


def _initialize_process() -> None:
    # Ctrl-C reaches the whole process group: stop at once, even inside native code.
    signal.signal(signal.SIGINT, signal.SIG_DFL)
    threading.Thread(target=_exit_with_parent, daemon=True).start()
    django.setup()


def _exit_with_parent() -> None:
    if parent := multiprocessing.parent_process():
        parent.join()
        os._exit(1)
