"""Generates the sample recordings whose script, character or pace changed."""

import argparse
import json
import sys
from concurrent.futures import Executor, Future, ProcessPoolExecutor

from earshot.alignment import AlignmentError
from earshot.guides.content import DEFAULT_CONTENT_DIRECTORY
from sample_generator.catalogs import CATALOG_PLANNERS, Catalog
from sample_generator.guide_audio import generate_guide_audio, list_guide_pronunciations
from sample_generator.recordings import generate_recording, is_recording_current

GUIDE_AUDIO_NAME = "guide-audio"


def wait_for_results(output_name: str, futures: dict[str, Future[None]], total_count: int) -> int:
    """Print each failure and a summary, and return the number of failures."""
    failure_count = 0
    for name, future in futures.items():
        try:
            future.result()
        except AlignmentError as error:
            failure_count += 1
            print(f"{name}: {error}", file=sys.stderr)
    print(
        f"{output_name}: {len(futures) - failure_count} generated, "
        f"{total_count - len(futures)} unchanged, {failure_count} failed"
    )
    return failure_count


def generate_catalog(catalog: Catalog, executor: Executor, is_forced: bool) -> int:
    """Return the number of recordings that failed. The manifest is written only if none did."""
    futures = {
        recording.name: executor.submit(generate_recording, recording, catalog.output_directory)
        for recording in catalog.recordings
        if is_forced or not is_recording_current(recording, catalog.output_directory)
    }
    output_name = catalog.output_directory.name
    failure_count = wait_for_results(output_name, futures, len(catalog.recordings))
    if failure_count == 0:
        manifest_json = json.dumps(catalog.manifest, ensure_ascii=False, indent=2) + "\n"
        (catalog.output_directory / "manifest.json").write_text(manifest_json, encoding="utf-8")
    return failure_count


def generate_guide_audio_files(executor: Executor, is_forced: bool) -> int:
    """Return the number of files that failed. Files that no entry uses are deleted."""
    pronunciations = {
        DEFAULT_CONTENT_DIRECTORY / pronunciation.audio_path: pronunciation
        for pronunciation in list_guide_pronunciations()
    }
    for path in set(DEFAULT_CONTENT_DIRECTORY.rglob("*.m4a")) - pronunciations.keys():
        path.unlink()
    futures = {
        str(pronunciation.audio_path): executor.submit(generate_guide_audio, pronunciation)
        for path, pronunciation in pronunciations.items()
        if is_forced or not path.exists()
    }
    return wait_for_results(GUIDE_AUDIO_NAME, futures, len(pronunciations))


def main() -> int:
    parser = argparse.ArgumentParser(prog="python -m sample_generator", description=__doc__)
    output_names = [*CATALOG_PLANNERS, GUIDE_AUDIO_NAME]
    parser.add_argument("--only", choices=output_names, help="generate one kind of output")
    parser.add_argument("--force", action="store_true", help="also generate unchanged recordings")
    parser.add_argument("--workers", type=int, help="process count (default: one a core)")
    arguments = parser.parse_args()

    names = [arguments.only] if arguments.only else output_names
    with ProcessPoolExecutor(arguments.workers) as executor:
        failure_count = sum(
            generate_guide_audio_files(executor, arguments.force)
            if name == GUIDE_AUDIO_NAME
            else generate_catalog(CATALOG_PLANNERS[name](), executor, arguments.force)
            for name in names
        )
    return 1 if failure_count else 0


if __name__ == "__main__":
    sys.exit(main())
