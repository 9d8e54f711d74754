from dataclasses import dataclass
from itertools import groupby

from earshot.clips.models import Recording
from earshot.lessons.models import Book, Chapter


@dataclass(frozen=True, slots=True)
class BookListing:
    """`recording` and `cover_name` are those of the first chapter."""

    book: Book
    recording: Recording
    cover_name: str
    chapters: list[Chapter]


def list_books() -> list[BookListing]:
    """Return the books that have chapters: real voices first, then by title."""
    chapters = (
        Chapter.objects.select_related("book", "recording")
        .defer("transcript_json", "questions", "key_words")
        .order_by("book__title", "book_id", "index")
    )
    listings = []
    for book, group in groupby(chapters, key=lambda chapter: chapter.book):
        book_chapters = list(group)
        first_chapter = book_chapters[0]
        listings.append(
            BookListing(book, first_chapter.recording, first_chapter.cover_name, book_chapters)
        )
    return sorted(listings, key=lambda listing: listing.recording.is_synthetic)
