from dataclasses import replace

from earshot.ingest.items import RecordingItem
from earshot.ingest.selectors import list_id_owning_jobs
from earshot.ingest.sources.batch import ItemBatch
from earshot.ingest.storage import compute_file_digest

DIGEST_SUFFIX_LENGTH = 8


def resolve_id_conflicts(
    batch: ItemBatch[RecordingItem], kind_name: str
) -> ItemBatch[RecordingItem]:
    """Extend each id, derived from a file name, that a different recording already has.

    Otherwise `march/talk.mp4` would replace the `talk.mp4` imported from another directory. The
    same path, content or source URL counts as the same recording.
    """
    items = dict(batch.items)
    for job in list_id_owning_jobs().filter(kind=kind_name, source_id__in=list(items)):
        item = items[job.source_id]
        is_same_url = item.source_url and item.source_url == job.item["source_url"]
        if is_same_url or str(item.media) in job.file_digests:
            continue
        digest = compute_file_digest(item.media)
        if digest not in job.file_digests.values():
            unique_id = f"{item.id}-{digest[:DIGEST_SUFFIX_LENGTH]}"
            items[unique_id] = items.pop(item.id).model_copy(update={"id": unique_id})
    return replace(batch, items=items)
