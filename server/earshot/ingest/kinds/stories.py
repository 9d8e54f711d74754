from dataclasses import dataclass
from pathlib import Path
from typing import Annotated

from django.db import transaction
from pydantic import BeforeValidator, Field

from earshot.ingest.clip_import import PreparedClips, prepare_clips, store_clips
from earshot.ingest.errors import IngestError
from earshot.ingest.exercise_entries import (
    QuizEntries,
    VocabularyEntries,
    locate_key_words,
    locate_questions,
)
from earshot.ingest.items import RecordingItem
from earshot.ingest.jobs.kind import JobKind
from earshot.ingest.pipeline import DeliveryFiles, align_recording, transcode_recording
from earshot.ingest.storage import replace_stored_files
from earshot.lessons.levels import Level
from earshot.lessons.services.stories import StoryDraft, store_story
from earshot.lessons.story_statistics import compute_story_statistics


def _parse_level(name: object) -> object:
    return name.strip().upper() if isinstance(name, str) else name


class StoryItem(RecordingItem):
    level: Annotated[Level, BeforeValidator(_parse_level)]
    # A story is complete once its quiz is submitted, so it must have one.
    quiz: Annotated[QuizEntries, Field(min_length=1)]
    vocab: VocabularyEntries = []


@dataclass(frozen=True)
class PreparedStory:
    draft: StoryDraft
    files: DeliveryFiles
    clips: PreparedClips


def prepare_story(item: StoryItem, work_directory: Path) -> PreparedStory:
    recording = align_recording(item, work_directory)
    # These refuse a quiz or a word that does not match the transcript, so they precede encoding.
    try:
        questions = locate_questions(item.quiz, recording.segments)
        key_words = locate_key_words(item.vocab, recording.segments)
    except IngestError as error:
        raise IngestError(f"{(item.transcript or item.media).name}: {error}") from error
    files = transcode_recording(recording, work_directory)
    draft = StoryDraft(
        level=item.level,
        has_video=files.has_video,
        segments=recording.segments,
        statistics=compute_story_statistics(recording.segments, item.lang, item.accent),
        questions=questions,
        key_words=key_words,
    )
    clips = prepare_clips(recording, work_directory, allow_stream_copy=True)
    return PreparedStory(draft, files, clips)


def store_prepared_story(item: StoryItem, prepared: PreparedStory) -> dict[str, int]:
    with replace_stored_files(item.id) as save_file, transaction.atomic():
        media_name = save_file(prepared.files.media_path)
        thumbnail_name = save_file(prepared.files.thumbnail_path)
        recording = store_clips(item, prepared.clips, save_file, [media_name, thumbnail_name])
        store_story(recording, prepared.draft, media_name=media_name, thumbnail_name=thumbnail_name)
    return {"stories": 1, **prepared.clips.count_contents()}


JOB_KIND = JobKind("stories", StoryItem, prepare_story, store_prepared_story)
