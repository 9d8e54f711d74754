"""The finite-state grammar of a block: its words in order, of which unanchored ones are optional."""

from collections.abc import Iterator, Sequence
from typing import NamedTuple

from earshot.alignment.anchors import Anchors
from earshot.alignment.decoding import format_entry_name
from earshot.alignment.document import DocumentWord

_WORD_SKIP_PROBABILITY = 1e-30
_PHRASE_SKIP_PROBABILITY = 1e-30
_MAX_SKIPPED_WORD_COUNT = 2


class Transition(NamedTuple):
    source_state: int
    target_state: int
    probability: float
    word: str


def build_transitions(
    words: Sequence[DocumentWord], word_indexes: Sequence[int], anchors: Anchors
) -> list[Transition]:
    """Return the transitions from state 0 to state `len(word_indexes)`.

    State `n` follows the block's first `n` words. A skip is merged into the transition of the
    word beside it, because the phone pass fails on a path that has an empty transition.
    """
    final_state = len(word_indexes)
    skips = [
        dict(_find_skips(words, word_indexes, anchors, state)) for state in range(final_state + 1)
    ]
    transitions = []
    for source_state in range(final_state):
        for state, probability in {source_state: 1.0, **skips[source_state]}.items():
            if state == final_state:
                continue
            word = format_entry_name(word_indexes[state])
            transitions.append(Transition(source_state, state + 1, probability, word))
            if final_probability := skips[state + 1].get(final_state):
                transitions.append(
                    Transition(source_state, final_state, probability * final_probability, word)
                )
    return transitions


def _find_skips(
    words: Sequence[DocumentWord], word_indexes: Sequence[int], anchors: Anchors, source_state: int
) -> Iterator[tuple[int, float]]:
    """Yield each state that `source_state` reaches by skipping words, with the probability."""

    def is_phrase_boundary(state: int) -> bool:
        if state in (0, len(word_indexes)):
            return True
        return (
            words[word_indexes[state - 1]].phrase_index != words[word_indexes[state]].phrase_index
        )

    for state in range(source_state + 1, len(word_indexes) + 1):
        if word_indexes[state - 1] in anchors:
            return
        skipped_count = state - source_state
        follows_anchor = source_state > 0 and word_indexes[source_state - 1] in anchors
        precedes_anchor = state < len(word_indexes) and word_indexes[state] in anchors
        if (is_phrase_boundary(source_state) or follows_anchor) and (
            is_phrase_boundary(state) or precedes_anchor
        ):
            yield state, _PHRASE_SKIP_PROBABILITY
        elif skipped_count <= _MAX_SKIPPED_WORD_COUNT:
            yield state, _WORD_SKIP_PROBABILITY**skipped_count
