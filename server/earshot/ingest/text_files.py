import re
import unicodedata
from pathlib import Path

import charset_normalizer

from earshot.ingest.errors import IngestError
from earshot.ingest.limits import check_file

# Without this list, the detector reads many Windows-1252 files as another code page.
ENCODINGS = ["utf_8", "utf_16", "utf_16_le", "utf_16_be", "cp1252"]
LINE_ENDING_PATTERN = re.compile(r"\r*\n|[\r\u2028]")
# Byte order marks of concatenated files, soft hyphens, zero-width and direction marks, controls.
INVISIBLE_PATTERN = re.compile(r"[\ufeff\u00ad\u200b-\u200f\u202a-\u202e\x00-\x08\x0e-\x1f]")


def read_text_file(path: Path, max_bytes: int) -> str:
    """Decode a text file to NFC with `\\n` line endings and no invisible characters."""
    check_file(path, max_bytes)
    match = charset_normalizer.from_path(path, cp_isolation=ENCODINGS, threshold=0.5).best()
    if match is None:
        raise IngestError(f"{path.name}: not UTF-8, UTF-16 or Windows-1252 text")
    text = LINE_ENDING_PATTERN.sub("\n", str(match))
    return unicodedata.normalize("NFC", INVISIBLE_PATTERN.sub("", text))
