from earshot.lessons.models.books import Book, Chapter
from earshot.lessons.models.stories import Story

__all__ = ["Book", "Chapter", "Story"]
