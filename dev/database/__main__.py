"""Creates and migrates the database at DATABASE_URL, and loads the content that has changed."""

import argparse
import signal
import sys
import uuid
from pathlib import Path

import django
import psycopg
from django.conf import settings
from django.core.management import CommandError, call_command

from database.creation import create_missing_database, recreate_database
from database.fingerprints import compute_fingerprint, read_fingerprints, write_fingerprint
from database.steps import LOAD_STEPS, LoadStep

REPOSITORY_ROOT = Path(__file__).resolve().parents[2]


def get_media_root_id() -> str:
    """Returns an id that changes when MEDIA_ROOT is moved to a new directory or deleted."""
    id_path = Path(settings.MEDIA_ROOT) / ".dev-id"
    if not id_path.exists():
        id_path.parent.mkdir(parents=True, exist_ok=True)
        id_path.write_text(uuid.uuid4().hex)
    return id_path.read_text()


def recreate_stale_database(database_url: str) -> None:
    """Recreates the database if its media is gone or an applied migration has changed."""
    current = {"schema:media": get_media_root_id()} | {
        f"schema:{path.relative_to(REPOSITORY_ROOT)}": compute_fingerprint([path])
        for path in REPOSITORY_ROOT.glob("server/earshot/*/migrations/0*.py")
    }
    stored = read_fingerprints(database_url)
    if any(current.get(name) != stored[name] for name in stored if name.startswith("schema:")):
        recreate_database(database_url)
    for name in current.keys() - read_fingerprints(database_url).keys():
        write_fingerprint(database_url, name, current[name])


def run_load_step(database_url: str, step: LoadStep) -> None:
    input_directory = REPOSITORY_ROOT / step.input_directory
    fingerprint = compute_fingerprint(input_directory.rglob("*"), salt=get_media_root_id())
    if read_fingerprints(database_url).get(step.name) == fingerprint:
        return
    print(f"Loading {step.name}...", flush=True)
    call_command(step.command, *map(str, input_directory.glob("manifest.json")))
    write_fingerprint(database_url, step.name, fingerprint)
    print(f"Loaded {step.name}.", flush=True)


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--steps", choices=["foreground", "background", "all"], default="all")
    parser.add_argument(
        "--disposable", action="store_true", help="drop the database when it is stale"
    )
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    # Forked loader processes would catch KeyboardInterrupt and go on to their next task.
    signal.signal(signal.SIGINT, signal.SIG_DFL)
    django.setup()
    database_url = settings.DATABASE_URL
    try:
        create_missing_database(database_url)
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        sys.exit(
            f"Cannot use PostgreSQL ({reason}). Start it, or set"
            " DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/earshot for a user with CREATEDB."
        )
    if arguments.disposable:
        recreate_stale_database(database_url)
    call_command("migrate", verbosity=0)

    for step in LOAD_STEPS:
        if arguments.steps in ("all", "background" if step.is_background else "foreground"):
            try:
                run_load_step(database_url, step)
            except CommandError as error:
                sys.exit(f"Loading {step.name} failed: {error}")


if __name__ == "__main__":
    main()
