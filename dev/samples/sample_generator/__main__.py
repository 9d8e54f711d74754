"""Generates the sample recordings whose script, character or pace changed."""

import argparse
import json
import sys
from concurrent.futures import Executor, ProcessPoolExecutor

from earshot.alignment import AlignmentError
from sample_generator.catalogs import CATALOG_PLANNERS, Catalog
from sample_generator.recordings import generate_recording, is_recording_current


def generate_catalog(catalog: Catalog, executor: Executor, is_forced: bool) -> int:
    """Return the number of recordings that failed. The manifest is written only if none did."""
    futures = {
        recording.name: executor.submit(generate_recording, recording, catalog.output_directory)
        for recording in catalog.recordings
        if is_forced or not is_recording_current(recording, catalog.output_directory)
    }
    failure_count = 0
    for name, future in futures.items():
        try:
            future.result()
        except AlignmentError as error:
            failure_count += 1
            print(f"{name}: {error}", file=sys.stderr)
    if failure_count == 0:
        manifest_json = json.dumps(catalog.manifest, ensure_ascii=False, indent=2) + "\n"
        (catalog.output_directory / "manifest.json").write_text(manifest_json, encoding="utf-8")
    print(
        f"{catalog.output_directory.name}: {len(futures) - failure_count} generated, "
        f"{len(catalog.recordings) - len(futures)} unchanged, {failure_count} failed"
    )
    return failure_count


def main() -> int:
    parser = argparse.ArgumentParser(prog="python -m sample_generator", description=__doc__)
    parser.add_argument("--only", choices=CATALOG_PLANNERS, help="generate one catalog")
    parser.add_argument("--force", action="store_true", help="also generate unchanged recordings")
    parser.add_argument("--workers", type=int, help="process count (default: one a core)")
    arguments = parser.parse_args()

    names = [arguments.only] if arguments.only else list(CATALOG_PLANNERS)
    with ProcessPoolExecutor(arguments.workers) as executor:
        failure_count = sum(
            generate_catalog(CATALOG_PLANNERS[name](), executor, arguments.force) for name in names
        )
    return 1 if failure_count else 0


if __name__ == "__main__":
    sys.exit(main())
