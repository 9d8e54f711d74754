from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path
from typing import Any, Generic, TypeVar

from django.utils.module_loading import import_string

from earshot.ingest.items import ItemT

PreparedT = TypeVar("PreparedT")


@dataclass(frozen=True)
class JobKind(Generic[ItemT, PreparedT]):
    """One kind of import, defined as `JOB_KIND` in the module `earshot.ingest.kinds.<name>`."""

    name: str
    item_type: type[ItemT]
    # Does the CPU work in a child process, without the database. It writes only to the given work
    # directory, returns a picklable value, and raises IngestError for bad input.
    prepare: Callable[[ItemT, Path], PreparedT]
    # Saves files and rows, replacing those of an earlier import, and returns counts for the
    # report. It is called again if the database connection is lost.
    store: Callable[[ItemT, PreparedT], dict[str, int]]


AnyJobKind = JobKind[Any, Any]


def get_job_kind(name: str) -> AnyJobKind:
    kind: AnyJobKind = import_string(f"earshot.ingest.kinds.{name}.JOB_KIND")
    return kind
