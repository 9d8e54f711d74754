from pathlib import Path

from earshot.ingest.clip_import import PreparedClips, prepare_clips, store_clips
from earshot.ingest.items import RecordingItem
from earshot.ingest.jobs.kind import JobKind
from earshot.ingest.pipeline import align_recording
from earshot.ingest.storage import replace_stored_files


def prepare_recording(item: RecordingItem, work_directory: Path) -> PreparedClips:
    return prepare_clips(align_recording(item, work_directory), work_directory)


def store_prepared_recording(item: RecordingItem, prepared: PreparedClips) -> dict[str, int]:
    with replace_stored_files(item.id) as save_file:
        store_clips(item, prepared, save_file)
    return prepared.count_contents()


JOB_KIND = JobKind("clips", RecordingItem, prepare_recording, store_prepared_recording)
