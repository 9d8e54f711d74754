"""A running job's progress, passed to the parent process through a file in its work directory."""

from enum import Enum
from pathlib import Path

PROGRESS_FILE_NAME = "progress"


class Stage(Enum):
    """The interval of a job's progress that each stage covers."""

    ALIGNMENT = (0.0, 0.6)
    ENCODING = (0.6, 1.0)


def write_progress(work_directory: Path, stage: Stage, stage_fraction: float) -> None:
    """Record that `stage_fraction`, from 0 to 1, of `stage` is complete."""
    start, end = stage.value
    # Renaming is atomic, so a reader never sees a partial file.
    temporary_path = work_directory / f"{PROGRESS_FILE_NAME}.tmp"
    temporary_path.write_text(str(start + (end - start) * stage_fraction))
    temporary_path.replace(work_directory / PROGRESS_FILE_NAME)


def read_progress(work_directory: Path) -> float:
    """Return the completed fraction of the job, from 0 to 1."""
    try:
        return float((work_directory / PROGRESS_FILE_NAME).read_text())
    except FileNotFoundError:
        return 0.0
