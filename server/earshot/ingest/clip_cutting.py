"""Chooses where to cut a recording into clips. Cuts fall between sentences."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise

from earshot.text import Segment, shift_segment

MIN_CLIP_MS = 8_000
TARGET_CLIP_MS = 15_000
MAX_CLIP_MS = 25_000
# Padding takes the pause around the speech, within these bounds. The minimum exceeds the 150 ms
# by which the player starts before a word, so that a clip's first sound is whole.
MIN_PADDING_MS = 250
MAX_PADDING_MS = 500

# Costs are relative to a clip of twice, or none of, the target duration, which costs 1.
SHORT_CLIP_COST = 2.0
MIXED_VERIFICATION_COST = 0.5
# Search cannot find a phrase that a cut divides, so this outweighs two short clips.
UNFINISHED_SENTENCE_COST = 5.0
# Where the text has no sentence ends, as in automatic captions, a pause is the best sign of one.
CUT_WITHOUT_PAUSE_COST = 1.0
SENTENCE_PAUSE_MS = 600
INNER_SILENCE_COST_PER_MS = 1 / 2_000
FREE_INNER_SILENCE_MS = 2_000
SENTENCE_END_MARKS = (".", "!", "?", "…")
CLOSING_MARKS = "\"'”’“»«) \u00a0"


@dataclass(frozen=True)
class ClipRange:
    start_ms: int
    end_ms: int
    # Times are relative to start_ms.
    segments: tuple[Segment, ...]


def cut_clips(segments: Sequence[Segment], duration_ms: int) -> list[ClipRange]:
    """Put each segment in exactly one clip. Only a single long sentence exceeds MAX_CLIP_MS."""
    if not segments:
        return []
    if duration_ms <= MAX_CLIP_MS:
        return [ClipRange(0, duration_ms, tuple(segments))]

    previous_ends = [-MAX_PADDING_MS, *(segment.end_ms for segment in segments[:-1])]
    next_starts = [*(segment.start_ms for segment in segments[1:]), duration_ms + MAX_PADDING_MS]
    start_times = [
        max(segment.start_ms - _get_padding_ms(segment.start_ms - previous_end_ms), 0)
        for segment, previous_end_ms in zip(segments, previous_ends, strict=True)
    ]
    end_times = [
        min(segment.end_ms + _get_padding_ms(next_start_ms - segment.end_ms), duration_ms)
        for segment, next_start_ms in zip(segments, next_starts, strict=True)
    ]
    return [
        ClipRange(
            start_times[first],
            end_times[stop - 1],
            tuple(shift_segment(segment, -start_times[first]) for segment in segments[first:stop]),
        )
        for first, stop in _find_cheapest_partition(segments, start_times, end_times)
    ]


def _get_padding_ms(pause_ms: int) -> int:
    return min(max(pause_ms, MIN_PADDING_MS), MAX_PADDING_MS)


def _find_cheapest_partition(
    segments: Sequence[Segment], start_times: list[int], end_times: list[int]
) -> list[tuple[int, int]]:
    """Return (first, stop) index pairs. `best[n]` is the cost and last cut of the first n."""
    best = [(0.0, 0)]
    for stop in range(1, len(segments) + 1):
        cut_cost = _compute_cut_cost(*segments[stop - 1 : stop + 1]) if stop < len(segments) else 0
        candidates: list[tuple[float, int]] = []
        for first in reversed(range(stop)):
            clip_ms = end_times[stop - 1] - start_times[first]
            if clip_ms > MAX_CLIP_MS and candidates:
                break
            cost = best[first][0] + _compute_clip_cost(segments[first:stop], clip_ms)
            candidates.append((cost + cut_cost, first))
        best.append(min(candidates))

    index_ranges = []
    stop = len(segments)
    while stop > 0:
        first = best[stop][1]
        index_ranges.append((first, stop))
        stop = first
    return index_ranges[::-1]


def _compute_clip_cost(segments: Sequence[Segment], clip_ms: int) -> float:
    cost = (clip_ms / TARGET_CLIP_MS - 1) ** 2
    if clip_ms < MIN_CLIP_MS:
        cost += SHORT_CLIP_COST
    # One unverified sentence makes its whole clip unverified.
    if len({segment.is_verified for segment in segments}) > 1:
        cost += MIXED_VERIFICATION_COST
    for previous, segment in pairwise(segments):
        silence_ms = segment.start_ms - previous.end_ms
        cost += max(silence_ms - FREE_INNER_SILENCE_MS, 0) * INNER_SILENCE_COST_PER_MS
    return cost


def _compute_cut_cost(previous: Segment, following: Segment) -> float:
    """A cut can fall inside a sentence, since the aligner splits a long one into segments."""
    ends_sentence = previous.text.rstrip(CLOSING_MARKS).endswith(SENTENCE_END_MARKS)
    if ends_sentence or following.starts_paragraph:
        return 0
    pause_share = min((following.start_ms - previous.end_ms) / SENTENCE_PAUSE_MS, 1)
    return UNFINISHED_SENTENCE_COST + CUT_WITHOUT_PAUSE_COST * (1 - pause_share)
