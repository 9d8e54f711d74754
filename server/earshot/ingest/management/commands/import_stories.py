from earshot.ingest.kinds.stories import JOB_KIND
from earshot.ingest.management.import_command import ImportCommand


class Command(ImportCommand):
    help = "Import the graded stories in a manifest. Their sentences also become searchable clips."
    job_kind = JOB_KIND
