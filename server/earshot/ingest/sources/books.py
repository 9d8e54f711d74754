"""Reads a manifest of books as one item for each chapter."""

from pathlib import Path
from typing import Any

from pydantic import Field

from earshot.ingest.items import AccentName, Item, LanguageTag, RequiredText, SourceUrl, Text
from earshot.ingest.kinds.chapters import ChapterItem
from earshot.ingest.sources.batch import ItemBatch, merge_fields
from earshot.ingest.sources.manifest import load_manifest
from earshot.text import Accent, Language


class BookItem(Item):
    """Chapters are validated one by one, so that a bad chapter fails alone."""

    title: RequiredText
    author: Text = ""
    lang: LanguageTag = Language.ENGLISH
    voice: AccentName = Accent.NONE
    narrator: Text = ""
    license: RequiredText
    attribution: Text = ""
    source_url: SourceUrl = ""
    synthetic: bool = False
    retold: bool = False
    chapters: list[dict[str, Any]] = Field(min_length=1)


def load_chapters(path: Path) -> ItemBatch[ChapterItem]:
    books = load_manifest(path, BookItem)
    base_directory = path if path.is_dir() else path.parent
    batch = ItemBatch(ChapterItem, errors=books.errors)
    for book in books.items.values():
        for position, entry in enumerate(book.chapters, start=1):
            fields = _build_chapter_fields(book, merge_fields({"index": position}, entry))
            batch.add_item(fields, base_directory, f"{book.id}, chapter {fields['index']}")
    return batch


def _build_chapter_fields(book: BookItem, entry: dict[str, Any]) -> dict[str, Any]:
    chapter_title = entry.get("title", f"Chapter {entry['index']}")
    # A chapter may replace these, as in a reading by several people.
    credit_fields = book.model_dump(include={"license", "attribution", "source_url", "synthetic"})
    return {
        **credit_fields,
        **entry,
        "id": f"{book.id}-chapter-{entry['index']}",
        "title": f"{book.title}: {chapter_title}",
        "chapter_title": chapter_title,
        "lang": book.lang,
        "accent": entry.get("voice", book.voice),
        "speaker": entry.get("narrator", book.narrator),
        "book_id": book.id,
        "book_title": book.title,
        "author": book.author,
        "retold": book.retold,
    }
