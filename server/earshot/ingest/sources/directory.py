"""Finds media files with transcripts beside them, including the layout that yt-dlp writes."""

import re
from collections import defaultdict
from dataclasses import dataclass
from pathlib import Path
from typing import Any

from earshot.ingest.errors import IngestError
from earshot.ingest.items import RecordingItem, parse_language_tag
from earshot.ingest.sources.batch import ItemBatch, fill_defaults, merge_fields
from earshot.ingest.sources.manifest import read_json_file
from earshot.ingest.transcripts.reader import TRANSCRIPT_SUFFIXES
from earshot.text import Language

VIDEO_SUFFIXES = ".mp4 .m4v .mov .mkv .webm .avi .mpg .mpeg .ts .mts .m2ts .ogv .flv .wmv .3gp .mxf"
AUDIO_SUFFIXES = ".wav .flac .aif .aiff .caf .m4a .m4b .mka .opus .ogg .oga .mp3 .aac .wma .amr .au"
# In order of preference, when one recording is there in several formats.
MEDIA_SUFFIXES = (*VIDEO_SUFFIXES.split(), *AUDIO_SUFFIXES.split())
# Fields that the command's options must supply, unless a file name or an `.info.json` does.
REQUIRED_DEFAULTS = ("lang", "license")
LANGUAGE_TAG_PATTERN = re.compile(r"[a-z]{2}(?:[-_][\w-]+)?", re.IGNORECASE)


@dataclass(frozen=True)
class Sidecar:
    path: Path
    # From a name such as `talk.en-GB.vtt`; None for `talk.vtt`.
    language: object


def load_media_directory(directory: Path, defaults: dict[str, Any]) -> ItemBatch[RecordingItem]:
    """Load the media in `directory` and its subdirectories. An id is the path without suffix."""
    paths = [
        path
        for path in sorted(directory.rglob("*"))
        if not any(part.startswith(".") for part in path.relative_to(directory).parts)
    ]
    media_paths: dict[Path, Path] = {}
    candidates = [path for path in paths if path.suffix.lower() in MEDIA_SUFFIXES]
    for path in sorted(candidates, key=lambda path: MEDIA_SUFFIXES.index(path.suffix.lower())):
        media_paths.setdefault(path.with_suffix(""), path)
    if not media_paths:
        raise IngestError(f"{directory}: no manifest.json, validated.tsv or media files found")
    return _load_media_files(list(media_paths.values()), paths, directory, defaults)


def load_media_file(path: Path, defaults: dict[str, Any]) -> ItemBatch[RecordingItem]:
    return _load_media_files([path], sorted(path.parent.iterdir()), path.parent, defaults)


def _load_media_files(
    media_paths: list[Path], all_paths: list[Path], root: Path, defaults: dict[str, Any]
) -> ItemBatch[RecordingItem]:
    sidecars_by_stem = _index_sidecars(all_paths)
    batch = ItemBatch(RecordingItem)
    for path in media_paths:
        relative_path = path.relative_to(root)
        sidecars = sidecars_by_stem[path.with_suffix("")] or sidecars_by_stem[path]
        try:
            info = _read_info_json(path.with_suffix(".info.json"))
            sidecar = _choose_sidecar(sidecars, info.get("lang") or defaults.get("lang"))
        except IngestError as error:
            batch.errors.append(f"{relative_path}: {error}")
            continue
        fields = merge_fields(
            {"id": relative_path.with_suffix("").as_posix(), "title": path.stem},
            {"media": path, "transcript": sidecar.path, "lang": sidecar.language},
            info,
        )
        fields = fill_defaults(fields, defaults)
        if options := [f"--{name}" for name in REQUIRED_DEFAULTS if name not in fields]:
            batch.errors.append(f"{relative_path}: {' and '.join(options)} must be given")
        else:
            batch.add_item(fields, Path(), str(relative_path))
    return batch


def _index_sidecars(paths: list[Path]) -> defaultdict[Path, list[Sidecar]]:
    sidecars_by_stem = defaultdict(list)
    for path in paths:
        if path.suffix.lower() in TRANSCRIPT_SUFFIXES:
            stem = path.with_suffix("")
            sidecars_by_stem[stem].append(Sidecar(path, None))
            if LANGUAGE_TAG_PATTERN.fullmatch(tag := stem.suffix[1:]):
                sidecars_by_stem[stem.with_suffix("")].append(
                    Sidecar(path, parse_language_tag(tag))
                )
    return sidecars_by_stem


def _choose_sidecar(sidecars: list[Sidecar], language_tag: str | None) -> Sidecar:
    if not sidecars:
        raise IngestError(f"no transcript with the same name ({', '.join(TRANSCRIPT_SUFFIXES)})")
    languages = {parse_language_tag(language_tag)} if language_tag else set(Language)
    matches = [sidecar for sidecar in sidecars if sidecar.language in {*languages, None}]
    names = ", ".join(sidecar.path.name for sidecar in sidecars)
    if not matches:
        expected = ", ".join(sorted(map(str, languages)))
        raise IngestError(f"no transcript in the language {expected}; found {names}")
    if len({sidecar.language for sidecar in matches} - {None}) > 1:
        raise IngestError(f"transcripts in several languages ({names}); choose one with --lang")
    # The shortest name prefers a person's subtitles (`en`) to automatic ones (`en-orig`).
    return min(
        matches,
        key=lambda s: (TRANSCRIPT_SUFFIXES.index(s.path.suffix.lower()), len(s.path.name)),
    )


def _read_info_json(path: Path) -> dict[str, Any]:
    """Return the item fields in a yt-dlp `.info.json` file, if there is one."""
    if not path.exists():
        return {}
    info = read_json_file(path)
    if not isinstance(info, dict):
        raise IngestError(f"{path.name}: expected a JSON object")
    uploader = info.get("uploader") or info.get("channel") or info.get("creator")
    site = info.get("extractor_key") or info.get("extractor")
    return merge_fields(
        {
            "id": f"{site}-{info['id']}" if site and info.get("id") else None,
            "title": info.get("title"),
            "speaker": uploader,
            "attribution": uploader,
            "license": info.get("license"),
            "source_url": info.get("webpage_url"),
            "lang": info.get("language"),
        }
    )
