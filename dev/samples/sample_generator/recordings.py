"""Generates one recording: its media file and its word-timed transcript."""

import hashlib
import json
import shutil
import tempfile
from dataclasses import dataclass
from pathlib import Path

from earshot.text import Segment
from sample_generator.animation import compute_poses
from sample_generator.characters import Character
from sample_generator.encoding import encode_audio, encode_video
from sample_generator.narration import Pace, narrate_text
from sample_generator.rendering import FrameRenderer
from sample_generator.scripts import Scene


@dataclass(frozen=True)
class Recording:
    """`name` is the path without a suffix, relative to the manifest. No `scene`, no video."""

    name: str
    text: str
    character: Character
    pace: Pace
    scene: Scene | None = None

    @property
    def media_name(self) -> str:
        return f"{self.name}.{'mp4' if self.scene else 'm4a'}"

    @property
    def transcript_name(self) -> str:
        return f"{self.name}.json"

    @property
    def fingerprint(self) -> str:
        return hashlib.sha256(repr(self).encode()).hexdigest()[:16]


def is_recording_current(recording: Recording, output_directory: Path) -> bool:
    transcript_path = output_directory / recording.transcript_name
    if not (transcript_path.exists() and (output_directory / recording.media_name).exists()):
        return False
    return bool(json.loads(transcript_path.read_bytes())["fingerprint"] == recording.fingerprint)


def generate_recording(recording: Recording, output_directory: Path) -> None:
    """Write the transcript last: its fingerprint marks the recording as complete."""
    narration = narrate_text(recording.text, recording.character, recording.pace)
    with tempfile.TemporaryDirectory() as temporary_directory:
        pcm_path = Path(temporary_directory, "speech.pcm")
        pcm_path.write_bytes(narration.pcm)
        encoded_path = pcm_path.with_name(Path(recording.media_name).name)
        if recording.scene is None:
            encode_audio(pcm_path, encoded_path)
        else:
            renderer = FrameRenderer(recording.character.look, recording.scene)
            poses = compute_poses(narration.segments, narration.duration_ms, seed=recording.name)
            encode_video(map(renderer.render_frame, poses), pcm_path, encoded_path)
        media_path = output_directory / recording.media_name
        media_path.parent.mkdir(parents=True, exist_ok=True)
        shutil.move(encoded_path, media_path)

    transcript = {
        "fingerprint": recording.fingerprint,
        "segments": [_serialize_timed_segment(segment) for segment in narration.segments],
    }
    (output_directory / recording.transcript_name).write_text(
        json.dumps(transcript, ensure_ascii=False, separators=(",", ":")) + "\n", encoding="utf-8"
    )


def _serialize_timed_segment(segment: Segment) -> dict[str, object]:
    """Leave out the norms and verification flags, which the importer derives."""
    return {
        "text": segment.text,
        "startMs": segment.start_ms,
        "endMs": segment.end_ms,
        "startsParagraph": segment.starts_paragraph,
        "tokens": [
            {
                "text": token.text,
                "startMs": token.start_ms,
                "endMs": token.end_ms,
                "phonemes": [
                    {"symbol": phoneme.symbol, "startMs": phoneme.start_ms, "endMs": phoneme.end_ms}
                    for phoneme in token.phonemes
                ],
            }
            for token in segment.tokens
        ],
    }
