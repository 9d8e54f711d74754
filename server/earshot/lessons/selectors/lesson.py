from typing import TypeVar

from earshot.lessons.models import Chapter, Story

LessonT = TypeVar("LessonT", Story, Chapter)


def get_lesson(model: type[LessonT], lesson_id: str) -> LessonT | None:
    # PostgreSQL raises an error for NUL in a parameter.
    if "\0" in lesson_id:
        return None
    return model.objects.select_related("recording").filter(pk=lesson_id).first()
