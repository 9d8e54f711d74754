from earshot.lessons.levels import Level
from earshot.lessons.models import Story
from earshot.text import Language


def list_stories(language: Language | None, level: Level | None) -> list[Story]:
    """Return the stories by level; within a level, real voices and slow speech come first."""
    stories = (
        Story.objects.select_related("recording")
        .defer("transcript_json", "questions", "key_words", "word_counts")
        .order_by("level", "recording__is_synthetic", "words_per_minute", "pk")
    )
    if language:
        stories = stories.filter(recording__language=language)
    if level:
        stories = stories.filter(level=level)
    return list(stories)
