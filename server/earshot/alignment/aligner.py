"""The alignment pipeline: recognize, divide into blocks, force-align, verify."""

from collections.abc import Callable, Mapping, Sequence
from itertools import groupby
from pathlib import Path

from earshot.alignment.anchors import Anchors, find_anchors
from earshot.alignment.audio import Interval, PcmFile
from earshot.alignment.blocks import (
    Block,
    estimate_word_windows,
    select_anchors_in_cues,
    select_cue_windows,
    split_into_blocks,
)
from earshot.alignment.connected_speech import Symbols
from earshot.alignment.document import DocumentWord, build_document
from earshot.alignment.elisions import attach_elisions
from earshot.alignment.errors import AlignmentError
from earshot.alignment.forced_alignment import AlignedWord, ForcedAligner
from earshot.alignment.onsets import correct_onsets
from earshot.alignment.pronunciations import build_pronunciations
from earshot.alignment.segments import SegmentBuilder
from earshot.alignment.verification import Verifier, compute_frame_score
from earshot.text import Accent, Cue, Language, Segment

_MIN_AUDIO_MS = 100
_MIN_ANCHORED_SHARE = 0.3
# A shorter transcript can be right and have no anchor.
_MIN_WORD_COUNT_FOR_ANCHORED_SHARE = 30
_MIN_ALIGNED_SHARE = 0.5
_MIN_RECORDING_SCORE = -62
_MAX_UNANCHORED_WORD_COUNT = 120
_MAX_PHONE_PASS_MS = 30_000
# Recognition's share of the running time. Forced alignment takes the rest.
_RECOGNITION_SHARE = 0.3


def align_transcript(
    pcm_path: Path,
    cues: Sequence[Cue],
    language: Language,
    accent: Accent,
    known_symbols: Mapping[str, Symbols] | None = None,
    *,
    on_progress: Callable[[float], object] = lambda fraction: None,
) -> list[Segment]:
    """Time the words of `cues` in `pcm_path`, which is headerless 16 kHz mono s16le audio.

    The segments are in order and do not overlap. A word that is not spoken has no token.
    `known_symbols` maps normalized spellings to phonemes, which replace those of the dictionary.
    `on_progress` receives the completed fraction of the work, from 0 to 1.

    Raises:
        AlignmentError: If the transcript has no words, or they are not found in the audio.
    """
    audio = PcmFile(pcm_path)
    document = build_document(cues, language)
    words = document.words
    pronunciations = build_pronunciations(words, language, accent, known_symbols) if words else []
    if not any(pronunciations):
        raise AlignmentError("The transcript has no words that can be pronounced.")
    if audio.duration_ms < _MIN_AUDIO_MS:
        raise AlignmentError(f"The audio lasts {audio.duration_ms} ms, too short for a word.")

    anchors = find_anchors(
        audio, words, pronunciations, lambda fraction: on_progress(_RECOGNITION_SHARE * fraction)
    )
    _check_anchored_share(len(anchors), len(words))
    cue_windows = select_cue_windows(words, anchors)
    anchors = select_anchors_in_cues(anchors, cue_windows)
    word_indexes = [index for index in _select_candidates(words, anchors) if pronunciations[index]]
    limits = Interval(0, audio.duration_ms)
    windows = estimate_word_windows(words, word_indexes, anchors, cue_windows, limits)

    aligner = ForcedAligner(audio, words, pronunciations, language)
    aligned_words: dict[int, AlignedWord] = {}
    blocks = split_into_blocks(windows, anchors, limits)
    for block_count, block in enumerate(blocks, start=1):
        aligned_words |= _align_block(aligner, block, anchors)
        on_progress(_RECOGNITION_SHARE + (1 - _RECOGNITION_SHARE) * block_count / len(blocks))
    verifier = Verifier(audio, aligned_words, anchors, language)
    timed_words = correct_onsets(audio, attach_elisions(aligned_words, words))
    segments = SegmentBuilder(document, timed_words, verifier).build_segments()
    if not any(segment.is_verified for segment in segments):
        _check_unverified_alignment(list(aligned_words.values()), len(words))
    return segments


def _check_anchored_share(anchor_count: int, word_count: int) -> None:
    share = anchor_count / word_count
    if word_count >= _MIN_WORD_COUNT_FOR_ANCHORED_SHARE and share < _MIN_ANCHORED_SHARE:
        raise AlignmentError(
            f"The transcript does not match the audio: {share:.0%} of its {word_count} words were "
            f"recognized, and at least {_MIN_ANCHORED_SHARE:.0%} are required."
        )


def _check_unverified_alignment(aligned_words: Sequence[AlignedWord], word_count: int) -> None:
    """Refuse a result that is too poor to import even as unverified."""
    if (
        len(aligned_words) <= _MIN_ALIGNED_SHARE * word_count
        or compute_frame_score(aligned_words) < _MIN_RECORDING_SCORE
    ):
        raise AlignmentError(
            "The transcript does not match the audio: its words are not spoken there."
        )


def _select_candidates(words: Sequence[DocumentWord], anchors: Anchors) -> list[int]:
    """Return the indexes of the words that may be spoken: all but long passages with no anchor."""
    candidates: list[int] = []
    for is_anchored, group in groupby(range(len(words)), anchors.__contains__):
        run = list(group)
        if not is_anchored and len(run) > _MAX_UNANCHORED_WORD_COUNT:
            edge_count = _MAX_UNANCHORED_WORD_COUNT // 2
            run = run[:edge_count] + run[-edge_count:]
        candidates += run
    return candidates


def _align_block(aligner: ForcedAligner, block: Block, anchors: Anchors) -> dict[int, AlignedWord]:
    is_short = block.window.duration_ms <= _MAX_PHONE_PASS_MS
    aligned_words = aligner.align_phonemes(block, anchors) if is_short else {}
    if aligned_words:
        return aligned_words
    # A long block is divided at its words' times. If no path fits it, its anchors still hold.
    intervals = aligner.align_words(block, anchors) or {
        index: anchors[index] for index in block.word_indexes if index in anchors
    }
    for part in split_into_blocks(intervals, intervals, block.window):
        aligned_words |= aligner.align_phonemes(part, intervals)
    return aligned_words
