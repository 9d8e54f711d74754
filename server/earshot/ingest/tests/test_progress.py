from dataclasses import replace
from threading import Event

import pytest

from earshot.ingest.items import RecordingItem
from earshot.ingest.jobs import runner
from earshot.ingest.jobs.report import ImportReport
from earshot.ingest.jobs.submission import submit_jobs
from earshot.ingest.kinds import clips
from earshot.ingest.progress import Stage, read_progress
from earshot.ingest.sources.manifest import load_manifest
from earshot.ingest.tests.builders import build_entry, create_manifest

EVENT_TIMEOUT_SECONDS = 60


@pytest.fixture
def item(tmp_path, create_audio):
    manifest = create_manifest(tmp_path, build_entry(create_audio("talk.wav")))
    return load_manifest(manifest, RecordingItem).items["talk"]


def test_a_job_that_has_written_no_progress_is_at_zero(tmp_path):
    assert read_progress(tmp_path) == 0


def test_a_running_job_counts_in_part_and_a_finished_one_in_full(
    run_jobs_inline, item, monkeypatch
):
    has_progress = Event()
    byte_counts = set()

    def prepare_and_wait(item, work_directory):
        prepared = clips.prepare_recording(item, work_directory)
        has_progress.wait(EVENT_TIMEOUT_SECONDS)
        return prepared

    def record_progress(completed_bytes):
        if completed_bytes:
            byte_counts.add(completed_bytes)
            has_progress.set()

    monkeypatch.setattr(clips, "JOB_KIND", replace(clips.JOB_KIND, prepare=prepare_and_wait))
    [job] = submit_jobs(clips.JOB_KIND, [item], ImportReport())

    runner.JobRunner(1, lambda job, result: None).run([job], record_progress)

    encoding_start, _ = Stage.ENCODING.value
    assert byte_counts == {int(job.size_bytes * encoding_start), job.size_bytes}
