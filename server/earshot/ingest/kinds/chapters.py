"""One job for each chapter of a book, so that a book uses every core."""

from dataclasses import dataclass
from pathlib import Path

from django.db import transaction
from pydantic import Field

from earshot.ingest.clip_import import PreparedClips, prepare_clips, store_clips
from earshot.ingest.exercise_entries import (
    QuizEntries,
    VocabularyEntries,
    locate_key_words,
    locate_questions,
)
from earshot.ingest.items import RecordingItem, RequiredText, Text
from earshot.ingest.jobs.kind import JobKind
from earshot.ingest.media.covers import save_cover, select_cover_color
from earshot.ingest.pipeline import align_recording, transcode_audio
from earshot.ingest.storage import replace_stored_files
from earshot.lessons.exercises import KeyWord, Question
from earshot.lessons.generation.content_words import collect_content_words
from earshot.lessons.generation.key_words import select_key_words
from earshot.lessons.generation.quiz import generate_quiz
from earshot.lessons.services.books import BookDraft, ChapterDraft, store_chapter
from earshot.text import Segment

MAX_CHAPTER_INDEX = 9999


class ChapterItem(RecordingItem):
    """`title` names the book and the chapter, because clips show it as their source."""

    index: int = Field(ge=0, le=MAX_CHAPTER_INDEX)
    chapter_title: RequiredText
    book_id: RequiredText
    book_title: RequiredText
    author: Text = ""
    retold: bool = False
    quiz: QuizEntries = Field(default_factory=list)
    vocab: VocabularyEntries = Field(default_factory=list)


@dataclass(frozen=True)
class PreparedChapter:
    segments: list[Segment]
    authored_questions: list[Question]
    authored_key_words: list[KeyWord]
    audio_path: Path
    cover_path: Path
    clips: PreparedClips


def prepare_chapter(item: ChapterItem, work_directory: Path) -> PreparedChapter:
    recording = align_recording(item, work_directory)
    cover_path = work_directory / "cover.webp"
    save_cover(item.book_id, item.book_title, item.author, cover_path)
    return PreparedChapter(
        segments=recording.segments,
        authored_questions=locate_questions(item.quiz, recording.segments),
        authored_key_words=locate_key_words(item.vocab, recording.segments),
        audio_path=transcode_audio(recording, work_directory),
        cover_path=cover_path,
        clips=prepare_clips(recording, work_directory),
    )


def store_prepared_chapter(item: ChapterItem, prepared: PreparedChapter) -> dict[str, int]:
    # Generation reads the lexicon, so it cannot be part of `prepare_chapter`.
    words = collect_content_words(prepared.segments, item.lang, item.accent)
    questions = prepared.authored_questions or generate_quiz(words, item.lang, item.accent, item.id)
    key_words = prepared.authored_key_words or select_key_words(words, item.lang)
    color = select_cover_color(item.book_id)
    book = BookDraft(item.book_id, item.book_title, item.author, color, item.retold)

    with replace_stored_files(item.id) as save_file, transaction.atomic():
        chapter = ChapterDraft(
            index=item.index,
            title=item.chapter_title,
            media_name=save_file(prepared.audio_path),
            audio_bytes=prepared.audio_path.stat().st_size,
            cover_name=save_file(prepared.cover_path),
            segments=prepared.segments,
            questions=questions,
            key_words=key_words,
        )
        file_names = [chapter.media_name, chapter.cover_name]
        store_chapter(store_clips(item, prepared.clips, save_file, file_names), book, chapter)
    return {"chapters": 1, **prepared.clips.count_contents()}


JOB_KIND = JobKind("chapters", ChapterItem, prepare_chapter, store_prepared_chapter)
