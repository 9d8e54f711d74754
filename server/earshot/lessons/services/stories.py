from collections.abc import Sequence
from dataclasses import asdict, dataclass

from earshot.clips.models import Recording
from earshot.clips.transcripts import render_transcript
from earshot.lessons.exercises import KeyWord, Question
from earshot.lessons.levels import Level
from earshot.lessons.models import Story
from earshot.lessons.story_statistics import StoryStatistics
from earshot.text import Segment


@dataclass(frozen=True)
class StoryDraft:
    level: Level
    has_video: bool
    segments: Sequence[Segment]
    statistics: StoryStatistics
    questions: Sequence[Question]
    key_words: Sequence[KeyWord]


def store_story(
    recording: Recording, draft: StoryDraft, *, media_name: str, thumbnail_name: str
) -> None:
    """Create or replace the story of `recording`."""
    Story(
        recording=recording,
        title=recording.title,
        level=draft.level,
        media_name=media_name,
        thumbnail_name=thumbnail_name,
        has_video=draft.has_video,
        transcript_json=render_transcript(draft.segments),
        questions=[asdict(question) for question in draft.questions],
        key_words=[asdict(key_word) for key_word in draft.key_words],
        **asdict(draft.statistics),
    ).save()
