"""Divide a recording into blocks that are short enough for forced alignment."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import groupby, pairwise

from earshot.alignment.anchors import Anchors
from earshot.alignment.audio import Interval
from earshot.alignment.document import DocumentWord

_CUE_TOLERANCE_MS = 2500
_MIN_SHARE_OF_ANCHORS_IN_CUE = 0.9
_PADDING_MS = 500
# How far an unanchored word can be from an anchor in its phrase.
_REACH_BASE_MS = 3000
_REACH_PER_WORD_MS = 1000
# Bounds the audio that is searched for an unanchored word, and with it the decoder's memory.
_MAX_WINDOW_MS = 90_000
_MIN_PAUSE_MS = 100
_MIN_BLOCK_MS = 5000
_TARGET_BLOCK_MS = 12_000


@dataclass(frozen=True, slots=True)
class Block:
    """Words, by their index in the document, and the audio that contains those that are spoken."""

    word_indexes: list[int]
    window: Interval


def select_cue_windows(words: Sequence[DocumentWord], anchors: Anchors) -> dict[int, Interval]:
    """Return each word's cue interval with a tolerance, or nothing if `anchors` contradict them."""
    windows = {
        index: Interval(cue.start_ms - _CUE_TOLERANCE_MS, cue.end_ms + _CUE_TOLERANCE_MS)
        for index, word in enumerate(words)
        if (cue := word.cue_interval)
    }
    consistent_count = len(select_anchors_in_cues(anchors, windows))
    is_consistent = anchors and consistent_count >= _MIN_SHARE_OF_ANCHORS_IN_CUE * len(anchors)
    return windows if is_consistent else {}


def select_anchors_in_cues(anchors: Anchors, cue_windows: dict[int, Interval]) -> Anchors:
    return {
        index: anchor
        for index, anchor in anchors.items()
        if _intersect(anchor, cue_windows.get(index, anchor)).duration_ms > 0
    }


def estimate_word_windows(
    words: Sequence[DocumentWord],
    word_indexes: Sequence[int],
    anchors: Anchors,
    cue_windows: dict[int, Interval],
    limits: Interval,
) -> dict[int, Interval]:
    """Return the interval within `limits` in which each of `word_indexes` can be spoken."""
    windows = {index: anchors[index] for index in word_indexes if index in anchors}
    for previous, gap, following in _find_gaps(word_indexes, anchors):
        gap_window = Interval(
            limits.start_ms if previous is None else anchors[previous].end_ms,
            limits.end_ms if following is None else anchors[following].start_ms,
        )
        for index in gap:
            window = gap_window
            for neighbor in (previous, following):
                if neighbor is not None and (
                    words[neighbor].phrase_index == words[index].phrase_index
                ):
                    reach_ms = _REACH_BASE_MS + _REACH_PER_WORD_MS * abs(neighbor - index)
                    window = _narrow(window, _expand(anchors[neighbor], reach_ms))
            window = _narrow(window, cue_windows.get(index, window))
            precedes_first_anchor = previous is None and following is not None
            edge_ms = window.end_ms if precedes_first_anchor else window.start_ms
            windows[index] = _intersect(window, _expand(Interval(edge_ms, edge_ms), _MAX_WINDOW_MS))
    return dict(sorted(windows.items()))


def split_into_blocks(
    windows: dict[int, Interval], anchors: Anchors, limits: Interval
) -> list[Block]:
    """Group the words of `windows` into blocks whose windows are in order and do not overlap."""
    groups: list[list[int]] = []
    spans: list[Interval] = []
    for index, window in windows.items():
        if not groups or _can_split(groups[-1][-1], index, spans[-1], window, anchors):
            groups.append([])
            spans.append(window)
        groups[-1].append(index)
        spans[-1] = Interval(spans[-1].start_ms, max(spans[-1].end_ms, window.end_ms))

    midpoints = [(first.end_ms + second.start_ms) // 2 for first, second in pairwise(spans)]
    slots = pairwise([limits.start_ms, *midpoints, limits.end_ms])
    return [
        Block(group, _intersect(_expand(span, _PADDING_MS), Interval(*slot)))
        for group, span, slot in zip(groups, spans, slots, strict=False)
    ]


def _can_split(
    previous: int, index: int, span: Interval, window: Interval, anchors: Anchors
) -> bool:
    pause_ms = window.start_ms - span.end_ms
    if pause_ms > _REACH_BASE_MS:
        return True
    # The first and last words of a run are the least certain, so a cut needs anchors around it.
    if pause_ms < 0 or previous not in anchors or index not in anchors:
        return False
    is_inside_run = previous - 1 in anchors and index + 1 in anchors
    is_at_pause = pause_ms >= _MIN_PAUSE_MS and span.duration_ms >= _MIN_BLOCK_MS
    return is_inside_run and (is_at_pause or span.duration_ms >= _TARGET_BLOCK_MS)


def _find_gaps(
    word_indexes: Sequence[int], anchors: Anchors
) -> Iterator[tuple[int | None, list[int], int | None]]:
    """Yield each run of unanchored words, between the anchors before and after it."""
    runs = [list(run) for _, run in groupby(word_indexes, anchors.__contains__)]
    for run_index, run in enumerate(runs):
        if run[0] not in anchors:
            previous = runs[run_index - 1][-1] if run_index > 0 else None
            following = runs[run_index + 1][0] if run_index + 1 < len(runs) else None
            yield previous, run, following


def _expand(interval: Interval, margin_ms: int) -> Interval:
    return Interval(interval.start_ms - margin_ms, interval.end_ms + margin_ms)


def _intersect(first: Interval, second: Interval) -> Interval:
    return Interval(max(first.start_ms, second.start_ms), min(first.end_ms, second.end_ms))


def _narrow(window: Interval, constraint: Interval) -> Interval:
    """Intersect `window` with `constraint`, unless that leaves nothing."""
    intersection = _intersect(window, constraint)
    return intersection if intersection.duration_ms > 0 else window
