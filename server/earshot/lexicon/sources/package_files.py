"""Locate and read the data files of installed packages."""

import gzip
from collections.abc import Iterator
from importlib.metadata import distribution
from pathlib import Path


def locate_package_file(distribution_name: str, relative_path: str) -> Path:
    """Return the path of a file of the installed `distribution_name`, without importing it."""
    return Path(str(distribution(distribution_name).locate_file(relative_path)))


def read_gzip_table(path: Path) -> Iterator[list[str]]:
    """Yield the tab-separated columns of each line of `path`."""
    with gzip.open(path, "rt", encoding="utf-8", newline="\n") as lines:
        for line in lines:
            yield line.rstrip("\n").split("\t")
