"""Plans each set of samples: the recordings to generate and the manifest that lists them."""

import re
from collections.abc import Callable
from dataclasses import dataclass, field
from pathlib import Path
from typing import get_args

from earshot.guides.content import DEFAULT_CONTENT_DIRECTORY, read_guides
from earshot.phonetics.symbols import get_variety
from earshot.text import Accent, Language
from sample_generator.characters import CHARACTERS, Character
from sample_generator.guide_audio import create_guide_character
from sample_generator.narration import Pace
from sample_generator.recordings import Recording
from sample_generator.scripts import (
    SAMPLES_DIRECTORY,
    AudiobookScript,
    ClipFile,
    ClipScript,
    GuideClipFile,
    Level,
    StoryScript,
    load_scripts,
)

LICENSE = "CC0 1.0"
CLIP_PACE = Pace(sentence_pause_ms=400)
AUDIOBOOK_PACE = Pace(words_per_minute=165, sentence_pause_ms=500)

# One value a level, from A1 to B2. Words differ in length between languages, so rates do too.
LEVELS: tuple[Level, ...] = get_args(Level)
STORY_SENTENCE_PAUSES_MS = (900, 800, 700, 600)
STORY_WORDS_PER_MINUTE = {
    Language.ENGLISH: (138, 151, 164, 177),
    Language.SPANISH: (115, 126, 137, 148),
    Language.FRENCH: (160, 177, 194, 210),
    Language.GERMAN: (122, 133, 144, 155),
}

ManifestItem = dict[str, object]


@dataclass(frozen=True)
class Catalog:
    output_directory: Path
    recordings: list[Recording] = field(default_factory=list)
    manifest: list[ManifestItem] = field(default_factory=list)

    def add_video(
        self, script: ClipScript, character: Character, pace: Pace, **keys: object
    ) -> None:
        """Plan the recording of `script`. `keys` are added to its manifest item."""
        recording = Recording(script.id, script.text, character, pace, script.scene)
        self.recordings.append(recording)
        self.manifest.append(
            {
                "id": script.id,
                "media": recording.media_name,
                "transcript": recording.transcript_name,
                "lang": character.language,
                "accent": character.accent,
                "title": script.title,
                "speaker": _format_speaker(character),
                "license": LICENSE,
                "attribution": f"Written and drawn for Earshot; voiced by {character.voice.credit}",
                "synthetic": True,
                **keys,
            }
        )


def _format_speaker(character: Character) -> str:
    return f"{character.name} (synthetic voice)"


def plan_clips() -> Catalog:
    catalog = Catalog(SAMPLES_DIRECTORY / "clips")
    for clip_file in load_scripts("clips", ClipFile):
        for script in clip_file.clips:
            catalog.add_video(script, CHARACTERS[script.character], CLIP_PACE)
    return catalog


def plan_stories() -> Catalog:
    catalog = Catalog(SAMPLES_DIRECTORY.parents[1] / "content" / "stories")
    for script in load_scripts("stories", StoryScript):
        character = CHARACTERS[script.character]
        level_index = LEVELS.index(script.level)
        pace = Pace(
            words_per_minute=STORY_WORDS_PER_MINUTE[character.language][level_index],
            sentence_pause_ms=STORY_SENTENCE_PAUSES_MS[level_index],
        )
        lesson = script.model_dump(include={"level", "quiz", "vocab"}, by_alias=True)
        catalog.add_video(script, character, pace, **lesson)
    return catalog


def plan_audiobooks() -> Catalog:
    catalog = Catalog(SAMPLES_DIRECTORY / "audiobooks")
    for script in load_scripts("audiobooks", AudiobookScript):
        character = CHARACTERS[script.character]
        chapters: list[ManifestItem] = []
        for index, chapter in enumerate(script.chapters, start=1):
            recording = Recording(
                f"{script.id}/{index:02}", chapter.text, character, AUDIOBOOK_PACE
            )
            catalog.recordings.append(recording)
            chapters.append(
                {
                    "index": index,
                    "title": chapter.title,
                    "media": recording.media_name,
                    "transcript": recording.transcript_name,
                }
            )
        catalog.manifest.append(
            {
                "id": script.id,
                "title": script.title,
                "author": script.author,
                "voice": character.accent,
                "narrator": _format_speaker(character),
                "license": LICENSE,
                "attribution": f"Retold for Earshot after {script.author}; "
                f"voiced by {character.voice.credit}",
                "synthetic": True,
                "retold": True,
                "chapters": chapters,
            }
        )
    return catalog


def plan_guide_clips() -> Catalog:
    """Plan one clip for each guide, and for an English guide one in each accent."""
    catalog = Catalog(SAMPLES_DIRECTORY / "guide-clips")
    guides = read_guides(DEFAULT_CONTENT_DIRECTORY)
    for clip_file in load_scripts("guide-clips", GuideClipFile):
        for script in clip_file.clips:
            guide = guides[script.guide]
            accents = [Accent.US, Accent.UK] if guide.lang == Language.ENGLISH else [Accent.NONE]
            for accent in accents:
                ipa_by_term = {
                    entry.term: entry.uk.ipa if entry.uk and accent == Accent.UK else entry.ipa
                    for entry in guide.entries
                    if re.search(rf"\b{re.escape(entry.term)}\b", script.text)
                }
                character = create_guide_character(get_variety(guide.lang, accent), ipa_by_term)
                clip_script = ClipScript(
                    id=f"sample-guide-{script.guide}-{character.name.lower()}",
                    character=character.name,
                    **script.model_dump(exclude={"guide"}),
                )
                catalog.add_video(clip_script, character, CLIP_PACE)
    return catalog


CATALOG_PLANNERS: dict[str, Callable[[], Catalog]] = {
    "clips": plan_clips,
    "stories": plan_stories,
    "audiobooks": plan_audiobooks,
    "guide-clips": plan_guide_clips,
}
