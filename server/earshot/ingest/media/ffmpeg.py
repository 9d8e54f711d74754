"""Runs ffmpeg and ffprobe so that an input can only be read as one local media file."""

import re
import subprocess
from functools import cache
from pathlib import Path

from earshot.ingest.errors import IngestError

PROCESS_TIMEOUT_SECONDS = 6 * 60 * 60
# These demuxers open other files or addresses that the input names.
INDIRECT_DEMUXERS = frozenset(
    {"avisynth", "concat", "dash", "hls", "image2", "imf", "lavfi", "rtp", "rtsp", "sap", "sdp"}
    | {"vapoursynth", "vobsub", "webm_dash_manifest"}
)
LOG_PREFIX_PATTERN = re.compile(r"^\[[^\]]*\] |^file:.*: ")


def build_input_arguments(path: Path) -> list[str]:
    return [
        *("-protocol_whitelist", "file"),
        *("-format_whitelist", _list_allowed_demuxers()),
        *("-i", f"file:{path.absolute()}"),
    ]


def run_ffmpeg(arguments: list[str], source: Path, directory: Path) -> str:
    """Run ffmpeg in `directory` and return its error log. `source` is named in errors."""
    # One thread for each process: the importer runs one process for each core.
    command = ["ffmpeg", "-nostdin", "-y", "-filter_complex_threads", "1", "-threads", "1"]
    return _run_program([*command, *arguments], source, directory).stderr


def run_ffprobe(arguments: list[str], source: Path) -> str:
    return _run_program(["ffprobe", *arguments, *build_input_arguments(source)], source).stdout


def _run_program(
    command: list[str], source: Path, directory: Path | None = None
) -> subprocess.CompletedProcess[str]:
    try:
        process = subprocess.run(
            [command[0], "-v", "error", *command[1:]],
            cwd=directory,
            stdin=subprocess.DEVNULL,
            capture_output=True,
            encoding="utf-8",
            errors="replace",
            timeout=PROCESS_TIMEOUT_SECONDS,
        )
    except subprocess.TimeoutExpired as error:
        raise IngestError(f"{source.name}: {command[0]} timed out") from error
    if process.returncode == 0:
        return process
    if "not on whitelist" in process.stderr:
        raise IngestError(f"{source.name}: a playlist or image, not a media file")
    reason = get_last_log_message(process.stderr) or f"exit status {process.returncode}"
    raise IngestError(f"{source.name}: damaged or unsupported media ({command[0]}: {reason})")


def get_last_log_message(log: str) -> str:
    return LOG_PREFIX_PATTERN.sub("", log.strip().rpartition("\n")[2])


@cache
def _list_allowed_demuxers() -> str:
    try:
        listing = subprocess.check_output(["ffprobe", "-v", "error", "-demuxers"], text=True)
    except FileNotFoundError as error:
        raise IngestError("ffprobe is not on PATH; install ffmpeg") from error
    names = re.findall(r"^ D[ d]+ (\S+)", listing, re.MULTILINE)
    return ",".join(name for name in names if INDIRECT_DEMUXERS.isdisjoint(name.split(",")))
