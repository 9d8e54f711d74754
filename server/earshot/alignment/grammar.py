"""The finite-state grammar of a block: its words in order, with optional skips and extra speech.

State `n` follows the block's first `n` words. No transition is empty, because the phone pass
fails on a path that has one.
"""

from collections.abc import Iterator, Sequence
from typing import NamedTuple

from earshot.alignment.anchors import Anchors
from earshot.alignment.decoding import SILENCE_WORD, format_entry_name, list_filler_words
from earshot.alignment.document import DocumentWord
from earshot.text import Language

# Speakers skip whole phrases more often than parts, so a part also pays for each of its words.
_SKIP_PROBABILITY = 1e-28
_WORD_SKIP_PROBABILITY = 1e-10
# A less probable path would fall outside the decoder's beam.
_MIN_SKIP_PROBABILITY = 1e-75
_MAX_SKIPPED_WORD_COUNT = 2
# Extra speech is costly to start and cheap to continue, so it takes words but not a word's onset.
_EXTRA_SPEECH_START_PROBABILITY = 1e-20
# The worse a language fits the English acoustic model, the more its words need protection.
_EXTRA_SPEECH_PHONE_PROBABILITY = {
    Language.ENGLISH: 1e-11,
    Language.GERMAN: 1e-12,
    Language.FRENCH: 1e-14,
    Language.SPANISH: 1e-17,
}


class Transition(NamedTuple):
    source_state: int
    target_state: int
    probability: float
    word: str


class BlockGrammar:
    def __init__(
        self,
        words: Sequence[DocumentWord],
        word_indexes: Sequence[int],
        anchors: Anchors,
        language: Language,
    ) -> None:
        self._extra_phone_probability = _EXTRA_SPEECH_PHONE_PROBABILITY[language]
        self.final_state = len(word_indexes)
        self._entry_names = [format_entry_name(index) for index in word_indexes]
        self._anchored_flags = [index in anchors for index in word_indexes]
        self._phrase_boundaries = {0, self.final_state} | {
            state
            for state in range(1, self.final_state)
            if words[word_indexes[state - 1]].phrase_index
            != words[word_indexes[state]].phrase_index
        }

    def build_transitions(self) -> list[Transition]:
        return [*self._build_word_transitions(), *self._build_extra_speech_transitions()]

    def _build_word_transitions(self) -> Iterator[Transition]:
        skips = [dict(self._find_skips(state)) for state in range(self.final_state + 1)]
        for source_state in range(self.final_state):
            for state, probability in {source_state: 1.0, **skips[source_state]}.items():
                if state == self.final_state:
                    continue
                word = self._entry_names[state]
                yield Transition(source_state, state + 1, probability, word)
                if final_probability := skips[state + 1].get(self.final_state):
                    yield Transition(
                        source_state, self.final_state, probability * final_probability, word
                    )

    def _find_skips(self, source_state: int) -> Iterator[tuple[int, float]]:
        """Yield each state that skipping unanchored words reaches, with the probability."""
        starts_phrase = source_state in self._phrase_boundaries
        follows_anchor = source_state > 0 and self._anchored_flags[source_state - 1]
        for state in range(source_state + 1, self.final_state + 1):
            if self._anchored_flags[state - 1]:
                return
            skipped_count = state - source_state
            ends_phrase = state in self._phrase_boundaries
            if starts_phrase and ends_phrase:
                yield state, _SKIP_PROBABILITY
            elif skipped_count <= _MAX_SKIPPED_WORD_COUNT or (
                (starts_phrase or follows_anchor) and (ends_phrase or self._anchored_flags[state])
            ):
                probability = _SKIP_PROBABILITY * _WORD_SKIP_PROBABILITY**skipped_count
                yield state, max(probability, _MIN_SKIP_PROBABILITY)

    def _build_extra_speech_transitions(self) -> Iterator[Transition]:
        """Add a loop of fillers where the text may lack speech: between phrases, or off anchors."""
        states = [
            state
            for state in range(self.final_state + 1)
            if state in self._phrase_boundaries
            or not all(self._anchored_flags[state - 1 : state + 1])
        ]
        for loop_state, state in enumerate(states, self.final_state + 1):
            yield Transition(state, loop_state, _EXTRA_SPEECH_START_PROBABILITY, SILENCE_WORD)
            yield Transition(loop_state, state, 1.0, SILENCE_WORD)
            for word in list_filler_words():
                yield Transition(loop_state, loop_state, self._extra_phone_probability, word)
