"""Resumable downloads that are verified against their checksums."""

from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from http import HTTPStatus
from pathlib import Path
from threading import Event

import httpx

from earshot.ingest.errors import IngestError
from earshot.ingest.starter_catalog.catalog import RemoteFile
from earshot.ingest.storage import compute_file_digest

CONNECTION_COUNT = 4
REQUEST_TIMEOUT_SECONDS = 30
MAX_ATTEMPT_COUNT = 3


def count_missing_bytes(files: list[RemoteFile], directory: Path) -> int:
    return sum(
        max(file.bytes - _get_partial_size(file, directory), 0)
        for file in files
        if not (directory / file.file_name).exists()
    )


class Downloader:
    """Downloads into `directory`. A file has its final name only once it is verified."""

    def __init__(self, directory: Path, on_bytes_received: Callable[[int], object]) -> None:
        self._directory = directory
        self._on_bytes_received = on_bytes_received
        self._unreachable_hosts: set[tuple[str | None, int | None]] = set()
        self._is_cancelled = Event()

    def download_files(self, files: list[RemoteFile]) -> dict[str, str]:
        """Return the error of each file that could not be downloaded, by file name."""
        self._directory.mkdir(parents=True, exist_ok=True)
        missing_files = [file for file in files if not (self._directory / file.file_name).exists()]
        # A byte range refers to the encoded content, so responses must not be compressed.
        headers = {"Accept-Encoding": "identity"}
        errors = {}
        with (
            httpx.Client(
                headers=headers, timeout=REQUEST_TIMEOUT_SECONDS, follow_redirects=True
            ) as client,
            ThreadPoolExecutor(CONNECTION_COUNT) as executor,
        ):
            futures = [executor.submit(self._download_file, client, file) for file in missing_files]
            try:
                for file, future in zip(missing_files, futures, strict=True):
                    if error := future.exception():
                        errors[file.file_name] = f"{file.url}: {error}"
            finally:
                # On Ctrl-C the threads must stop, because leaving the executor waits for them.
                self._is_cancelled.set()
        return errors

    def _download_file(self, client: httpx.Client, file: RemoteFile) -> None:
        host = (file.url.host, file.url.port)
        for attempt_number in range(1, MAX_ATTEMPT_COUNT + 1):
            if host in self._unreachable_hosts or self._is_cancelled.is_set():
                raise IngestError("the host cannot be reached")
            try:
                self._receive_remaining_bytes(client, file)
                break
            except httpx.TransportError as error:
                if attempt_number < MAX_ATTEMPT_COUNT:
                    continue
                # Without a network, hundreds of files would each wait for their own timeouts.
                if isinstance(error, httpx.ConnectError | httpx.ConnectTimeout):
                    self._unreachable_hosts.add(host)
                raise

        partial_path = _get_partial_path(file, self._directory)
        if (digest := compute_file_digest(partial_path)) != file.sha256:
            partial_path.unlink()
            raise IngestError(f"checksum mismatch: expected SHA-256 {file.sha256}, got {digest}")
        partial_path.rename(self._directory / file.file_name)

    def _receive_remaining_bytes(self, client: httpx.Client, file: RemoteFile) -> None:
        offset = _get_partial_size(file, self._directory)
        if offset >= file.bytes:
            return
        headers = {"Range": f"bytes={offset}-"} if offset else {}
        partial_path = _get_partial_path(file, self._directory)
        with client.stream("GET", str(file.url), headers=headers) as response:
            if response.status_code == HTTPStatus.REQUESTED_RANGE_NOT_SATISFIABLE:
                partial_path.unlink()
            if not response.is_success:
                raise IngestError(f"HTTP {response.status_code} {response.reason_phrase}")
            # A server that ignores Range sends the whole file.
            is_resumed = response.status_code == HTTPStatus.PARTIAL_CONTENT
            with partial_path.open("ab" if is_resumed else "wb") as output:
                for chunk in response.iter_bytes():
                    output.write(chunk)
                    self._on_bytes_received(len(chunk))
                    if self._is_cancelled.is_set():
                        raise IngestError("the download was cancelled")
                    if output.tell() > file.bytes:
                        # Longer than the catalog states: the checksum will not match.
                        return


def _get_partial_path(file: RemoteFile, directory: Path) -> Path:
    return directory / f"{file.file_name}.part"


def _get_partial_size(file: RemoteFile, directory: Path) -> int:
    path = _get_partial_path(file, directory)
    return path.stat().st_size if path.exists() else 0
