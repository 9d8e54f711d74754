from collections.abc import Sequence
from dataclasses import asdict, dataclass

from django.db import transaction

from earshot.clips.models import Recording
from earshot.clips.transcripts import render_transcript
from earshot.lessons.exercises import KeyWord, Question
from earshot.lessons.models import Book, Chapter
from earshot.text import Segment


@dataclass(frozen=True)
class BookDraft:
    id: str
    title: str
    author: str
    color: str
    is_retold: bool


@dataclass(frozen=True)
class ChapterDraft:
    index: int
    title: str
    media_name: str
    audio_bytes: int
    cover_name: str
    segments: Sequence[Segment]
    questions: Sequence[Question]
    key_words: Sequence[KeyWord]


@transaction.atomic
def store_chapter(recording: Recording, book: BookDraft, chapter: ChapterDraft) -> None:
    """Create or replace the chapter of `recording`, and its book."""
    Book.objects.update_or_create(id=book.id, defaults=asdict(book))
    Chapter(
        recording=recording,
        book_id=book.id,
        index=chapter.index,
        title=chapter.title,
        media_name=chapter.media_name,
        audio_bytes=chapter.audio_bytes,
        cover_name=chapter.cover_name,
        transcript_json=render_transcript(chapter.segments),
        questions=[asdict(question) for question in chapter.questions],
        key_words=[asdict(key_word) for key_word in chapter.key_words],
    ).save()
