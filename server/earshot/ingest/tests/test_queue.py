import os
import re
import shutil
import signal
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from dataclasses import replace
from types import SimpleNamespace

import psycopg
import pytest
from celery import Celery
from django.conf import settings
from django.core.files.storage import default_storage
from django.db import connection
from sqlalchemy import make_url

from benchmarks.support.worker import run_celery_worker, wait_until
from config.database import replace_database_name
from earshot.clips.models import Clip, Recording
from earshot.ingest import tasks
from earshot.ingest.jobs import database, runner
from earshot.ingest.jobs.database import JOB_LOCK_CLASS
from earshot.ingest.jobs.queue import MAX_ATTEMPT_COUNT
from earshot.ingest.kinds import clips
from earshot.ingest.models import ImportJob, JobStatus
from earshot.ingest.tests.builders import (
    build_entry,
    create_manifest,
    list_stored_files,
    run_command,
)

WAIT_TIMEOUT_SECONDS = 90


def get_test_database_url():
    return replace_database_name(settings.DATABASE_URL, connection.settings_dict["NAME"])


def prepare_or_crash(item, work_directory):
    if item.id == "crash":
        os.kill(os.getpid(), signal.SIGKILL)
    return clips.prepare_recording(item, work_directory)


@pytest.fixture
def manifest(tmp_path, create_audio):
    return create_manifest(tmp_path, build_entry(create_audio("talk.wav")))


@pytest.fixture
def other_session():
    with psycopg.connect(get_test_database_url(), autocommit=True) as session:
        yield session


@pytest.fixture
def worker_environment(media_root):
    return {"DATABASE_URL": get_test_database_url(), "MEDIA_ROOT": str(media_root), "S3_BUCKET": ""}


def test_a_worker_needs_only_the_database_and_media_storage(db, manifest, media_root):
    assert "Queued 1" in run_command("import_clips", manifest, "--queue")[1]
    shutil.rmtree(manifest.parent)

    assert tasks.run_queued_jobs() == 1
    assert Recording.objects.get().id == "talk"
    assert list_stored_files(media_root / "staging") == []


def test_a_queued_import_and_its_removal_work_on_s3(db, manifest, s3_storage):
    def list_object_names():
        return {stored_object.key for stored_object in default_storage.bucket.objects.all()}

    run_command("import_clips", manifest, "--queue")
    tasks.run_queued_jobs()

    assert list_object_names() == set(Clip.objects.values_list("media_name", "thumbnail_name")[0])
    run_command("remove_recording", "talk")
    assert list_object_names() == set()


def test_a_failed_queued_job_keeps_its_error_and_no_files(db, manifest, media_root):
    (manifest.parent / "talk.json").write_text('{"segments": []}')
    run_command("import_clips", manifest, "--queue")

    tasks.run_queued_jobs()

    is_success, output = run_command("print_import_progress", "--wait")
    assert not is_success
    assert "talk.json: the transcript has no spoken words" in output
    assert list_stored_files(media_root) == []


def test_a_job_that_another_worker_holds_is_skipped(db, manifest, other_session):
    run_command("import_clips", manifest, "--queue")
    job_id = ImportJob.objects.get().id
    other_session.execute("SELECT pg_advisory_lock(%s, %s)", [JOB_LOCK_CLASS, job_id])

    assert tasks.run_queued_jobs() == 0


def test_a_job_that_keeps_killing_workers_fails(db, manifest):
    run_command("import_clips", manifest, "--queue")
    ImportJob.objects.update(status=JobStatus.RUNNING, attempt_count=MAX_ATTEMPT_COUNT)

    tasks.run_queued_jobs()

    assert "crashed or was killed" in ImportJob.objects.get(status=JobStatus.FAILED).error


def test_a_crashed_process_fails_only_its_item(db, tmp_path, create_audio, monkeypatch):
    monkeypatch.setattr(clips, "JOB_KIND", replace(clips.JOB_KIND, prepare=prepare_or_crash))
    entries = [build_entry(create_audio(name)) for name in ("crash.wav", "talk.wav")]

    _, output = run_command("import_clips", create_manifest(tmp_path, *entries), "--workers", 1)

    assert "crash: the import process crashed" in output
    assert Recording.objects.get().id == "talk"


@pytest.mark.django_db(transaction=True)
def test_an_import_continues_after_its_connection_is_dropped(
    run_jobs_inline, manifest, other_session, monkeypatch
):
    def drop_connection_and_prepare(item, work_directory):
        other_session.execute("SELECT pg_terminate_backend(%s, 5000)", [backend_pid])
        return clips.prepare_recording(item, work_directory)

    connection.ensure_connection()
    backend_pid = connection.connection.info.backend_pid
    kind = replace(clips.JOB_KIND, prepare=drop_connection_and_prepare)
    monkeypatch.setattr(clips, "JOB_KIND", kind)
    monkeypatch.setattr(database, "RECONNECT_INTERVAL_SECONDS", 0)

    assert "Imported 1" in run_command("import_clips", manifest)[1]
    assert Clip.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_imports_of_one_manifest_import_each_item_once(
    run_jobs_inline, tmp_path, create_audio, monkeypatch
):
    def import_manifest(_):
        with closing(connection):
            return run_command("import_clips", manifest, "--workers", 1)

    monkeypatch.setattr(runner, "POLL_INTERVAL_SECONDS", 0.02)
    manifest = create_manifest(tmp_path, *(build_entry(create_audio(f"{i}.wav")) for i in "ab"))

    with ThreadPoolExecutor(2) as executor:
        results = list(executor.map(import_manifest, range(2)))

    assert all(is_success for is_success, _ in results)
    assert sum(int(re.search(r"Imported (\d)", output)[1]) for _, output in results) == 2
    assert Clip.objects.count() == 2


@pytest.mark.django_db(transaction=True)
def test_the_job_of_a_killed_celery_worker_is_finished_by_the_next(
    manifest, media_root, other_session, worker_environment
):
    run_command("import_clips", manifest, "--queue")
    # The table lock holds the first worker after it has saved its files and before it commits.
    with other_session.transaction():
        other_session.execute(f"LOCK TABLE {Clip._meta.db_table}")
        with run_celery_worker(worker_environment):
            wait_until(
                lambda: len(list_stored_files(media_root / "recordings")) == 2, WAIT_TIMEOUT_SECONDS
            )
    with run_celery_worker(worker_environment):
        wait_until(lambda: not list_stored_files(media_root / "staging"), WAIT_TIMEOUT_SECONDS)

    assert ImportJob.objects.get().status == JobStatus.SUCCEEDED
    assert Clip.objects.count() == 1
    assert len(list_stored_files(media_root)) == 2


@pytest.mark.django_db(transaction=True)
@pytest.mark.filterwarnings("ignore:The ``noload`` loader strategy")  # Raised by kombu's models.
def test_broker_setup_leaves_no_connection_for_a_forked_process_to_inherit(other_session):
    def count_broker_connections():
        statement = "SELECT FROM pg_stat_activity WHERE application_name = %s"
        return other_session.execute(statement, [application_name]).rowcount

    application_name = f"broker-setup-{os.getpid()}"
    url = make_url(get_test_database_url()).set(drivername="postgresql+psycopg")
    url = url.update_query_dict({"application_name": application_name})
    app = Celery(set_as_current=False, fixups=[])
    app.conf.broker_url = f"sqla+{url.render_as_string(hide_password=False)}"

    tasks.create_broker_tables(SimpleNamespace(app=app))

    wait_until(lambda: count_broker_connections() == 0, WAIT_TIMEOUT_SECONDS)


@pytest.mark.django_db(transaction=True)
def test_a_worker_starts_while_another_creates_the_broker_tables(
    manifest, other_session, worker_environment
):
    def is_worker_blocked():
        statement = "SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
        return other_session.execute(statement).rowcount > 0

    run_command("import_clips", manifest, "--queue")
    other_session.execute("DROP SEQUENCE IF EXISTS queue_id_sequence CASCADE")
    other_session.execute("BEGIN")
    other_session.execute("SELECT pg_advisory_xact_lock(%s)", [tasks.BROKER_SETUP_LOCK_KEY])
    other_session.execute("CREATE SEQUENCE queue_id_sequence")

    with run_celery_worker(worker_environment):
        wait_until(is_worker_blocked, WAIT_TIMEOUT_SECONDS)
        other_session.execute("COMMIT")
        wait_until(Recording.objects.exists, WAIT_TIMEOUT_SECONDS)

    assert Recording.objects.get().id == "talk"
