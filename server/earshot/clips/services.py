"""Writes to the catalog. Each function is atomic, and may be part of a larger transaction."""

from collections.abc import Iterable, Sequence
from dataclasses import asdict
from functools import partial
from hashlib import blake2b

from django.core.files.storage import default_storage
from django.db import connection, transaction

from earshot.clips.drafts import ClipDraft, RecordingDraft
from earshot.clips.models import Clip, Recording
from earshot.clips.search.keys import hash_text, select_accents
from earshot.clips.search.postings import insert_postings
from earshot.clips.transcripts import encode_token, join_words, render_transcript
from earshot.clips.vocabulary import VocabularyChange
from earshot.text import normalize_spelling
from earshot.websocket.notifications import notify_catalog_changed

__all__ = [
    "ClipDraft",
    "RecordingDraft",
    "build_clip",
    "build_clip_id",
    "remove_recording",
    "store_recording",
]

CLIP_BATCH_SIZE = 200


def build_clip_id(recording_id: str, clip_index: int) -> str:
    """Return a clip's public id, which is the same across re-imports and databases."""
    return blake2b(f"{recording_id} {clip_index}".encode(), digest_size=8).hexdigest()


@transaction.atomic
def store_recording(draft: RecordingDraft, clip_drafts: Sequence[ClipDraft]) -> Recording:
    """Create the recording, or replace its details and clips, and index it.

    The files that the drafts name must already be in the default storage, and belong to no other
    recording. Files that only the previous version used are deleted after the commit.
    """
    vocabulary = VocabularyChange()
    previous = _lock_recording(draft.id)
    previous_file_names = _delete_clips(previous, vocabulary) if previous else set()

    recording = Recording(**asdict(draft))
    recording.accent = select_accents(draft.language, draft.accent)[0]
    recording.extra_file_names = list(draft.extra_file_names)
    recording.save()
    clips = Clip.objects.bulk_create(
        (build_clip(recording, index, clip) for index, clip in enumerate(clip_drafts)),
        batch_size=CLIP_BATCH_SIZE,
    )
    insert_postings(recording, clips)
    vocabulary.add_clips(recording, clips)
    vocabulary.apply()

    _delete_files_on_commit(previous_file_names - _collect_file_names(recording, clips))
    notify_catalog_changed()
    return recording


@transaction.atomic
def remove_recording(recording_id: str) -> bool:
    """Delete the recording with its clips, index rows and files. Return whether it existed."""
    recording = _lock_recording(recording_id)
    if recording is None:
        return False
    vocabulary = VocabularyChange()
    _delete_files_on_commit(_delete_clips(recording, vocabulary))
    recording.delete()
    vocabulary.apply()
    notify_catalog_changed()
    return True


def _lock_recording(recording_id: str) -> Recording | None:
    # An advisory lock, because a row lock cannot cover a recording that does not exist yet.
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT pg_advisory_xact_lock(%s)", [hash_text(f"recording {recording_id}", 8)]
        )
    return Recording.objects.filter(id=recording_id).first()


def build_clip(recording: Recording, clip_index: int, draft: ClipDraft) -> Clip:
    tokens = draft.tokens
    # A token's position in these texts is its index, so each must be exactly one word.
    spellings = ["".join(normalize_spelling(token.text).split()) for token in tokens]
    for token in tokens:
        if len(token.norm.split()) != 1:
            raise ValueError(f"Token {token.text!r} has norm {token.norm!r}; expected one word")
    return Clip(
        public_id=build_clip_id(recording.id, clip_index),
        recording=recording,
        offset_ms=draft.offset_ms,
        duration_ms=draft.duration_ms,
        media_name=draft.media_name,
        thumbnail_name=draft.thumbnail_name,
        has_video=draft.has_video,
        is_verified=draft.is_verified,
        quality=draft.quality,
        transcript_json=render_transcript(draft.segments),
        token_details=[encode_token(token) for token in tokens],
        norm_text=join_words(token.norm for token in tokens),
        spelling_text=join_words(spellings),
        verified_flags=[token.is_verified for token in tokens],
    )


def _delete_clips(recording: Recording, vocabulary: VocabularyChange) -> set[str]:
    """Delete the clips and their postings. Return the names of the recording's files."""
    clips = list(recording.clips.defer("token_details"))
    vocabulary.remove_clips(recording, clips)
    recording.clips.only("id").delete()
    return _collect_file_names(recording, clips)


def _collect_file_names(recording: Recording, clips: Iterable[Clip]) -> set[str]:
    clip_file_names = {name for clip in clips for name in (clip.media_name, clip.thumbnail_name)}
    return {*recording.extra_file_names, *clip_file_names}


def _delete_files_on_commit(file_names: Iterable[str]) -> None:
    for file_name in file_names:
        transaction.on_commit(partial(default_storage.delete, file_name))
