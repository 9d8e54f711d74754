from earshot.lessons.models.books import Book, Chapter

__all__ = ["Book", "Chapter"]
