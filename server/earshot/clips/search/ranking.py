"""The order of hits. A rank is an integer, and lower is better."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from functools import lru_cache
from itertools import chain, groupby
from typing import NamedTuple

# A tier is a sum of these penalties, so each outweighs all those below it.
SYNTHETIC_BIT = 8
UNVERIFIED_CLIP_BIT = 4
UNVERIFIED_WORDS_BIT = 2
AUDIO_ONLY_BIT = 1

QUALITY_LEVELS = 1000
MAX_REPEAT_INDEX = 999
TIER_SIZE = (MAX_REPEAT_INDEX + 1) * QUALITY_LEVELS
# The hundred postings of a clip share a few ranks.
RANK_CACHE_SIZE = 256


class Candidate(NamedTuple):
    rank: int
    clip_id: int
    speaker_hash: int
    token_index: int


def compute_tier(
    *, is_synthetic: bool, is_clip_verified: bool, are_words_verified: bool, has_video: bool
) -> int:
    return (
        SYNTHETIC_BIT * is_synthetic
        + UNVERIFIED_CLIP_BIT * (not is_clip_verified)
        + UNVERIFIED_WORDS_BIT * (not (is_clip_verified and are_words_verified))
        + AUDIO_ONLY_BIT * (not has_video)
    )


def mark_words_unverified(rank: int) -> int:
    tier, rank_in_tier = divmod(rank, TIER_SIZE)
    return (tier | UNVERIFIED_WORDS_BIT) * TIER_SIZE + rank_in_tier


@lru_cache(maxsize=RANK_CACHE_SIZE)
def compute_rank(tier: int, repeat_index: int, quality: float) -> int:
    """Combine the criteria. `repeat_index` counts the better clips of the same recording.

    Ranking repeats later keeps one long recording from filling a search's capped candidates.
    """
    quality_penalty = round((1 - min(max(quality, 0), 1)) * (QUALITY_LEVELS - 1))
    return tier * TIER_SIZE + min(repeat_index, MAX_REPEAT_INDEX) * QUALITY_LEVELS + quality_penalty


def interleave_speakers(candidates: Iterable[Candidate]) -> Iterator[Candidate]:
    """Reorder rank-ordered `candidates`: in each tier, every speaker once before any twice.

    Lazy, because the first page rarely needs more than a few dozen of the thousand.
    """
    for _, tier_candidates in groupby(candidates, lambda candidate: candidate.rank // TIER_SIZE):
        round_indexes: defaultdict[int, int] = defaultdict(int)
        later_rounds: defaultdict[int, list[Candidate]] = defaultdict(list)
        for candidate in tier_candidates:
            round_index = round_indexes[candidate.speaker_hash]
            round_indexes[candidate.speaker_hash] += 1
            if round_index == 0:
                yield candidate
            else:
                later_rounds[round_index].append(candidate)
        yield from chain.from_iterable(later_rounds.values())
