from django.db import transaction

from earshot.clips.services import remove_recording
from earshot.ingest.jobs.staging import delete_staged_files
from earshot.ingest.models import ImportJob
from earshot.ingest.storage import build_directory_name, delete_stored_files


def remove_source(source_id: str) -> bool:
    """Delete all that was imported under `source_id`. Return whether there was anything."""
    with transaction.atomic():
        # Without its job row, the same item is imported again instead of counting as unchanged.
        jobs = list(ImportJob.objects.filter(source_id=source_id))
        ImportJob.objects.filter(source_id=source_id).delete()
        had_recording = remove_recording(source_id)
    for job in jobs:
        delete_staged_files(job)
    delete_stored_files(build_directory_name(source_id))
    return had_recording or bool(jobs)
