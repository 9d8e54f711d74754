"""The content that `npm run dev` and the end-to-end tests load, in order."""

from dataclasses import dataclass


@dataclass(frozen=True)
class LoadStep:
    """A management command that runs again when a file under `input_directory` changes."""

    name: str
    command: str
    input_directory: str
    """Relative to the repository root. Its manifest.json, if any, is the command's argument."""
    is_background: bool = False


LOAD_STEPS = [
    LoadStep("sample clips", "import_clips", "dev/samples/clips"),
    LoadStep("guides", "load_guides", "content/guides"),
    # Search works without the rest, and the app reloads its lists when an import finishes.
    LoadStep("stories", "import_stories", "content/stories", is_background=True),
    LoadStep("guide clips", "import_clips", "dev/samples/guide-clips", is_background=True),
    LoadStep("lexicon", "load_lexicon", "server/earshot/lexicon/sources", is_background=True),
    # Their key words and quizzes are generated from the lexicon.
    LoadStep("sample books", "import_audiobooks", "dev/samples/audiobooks", is_background=True),
]
