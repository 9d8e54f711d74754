"""Word and phoneme times within one block."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from earshot.alignment.anchors import Anchors
from earshot.alignment.audio import FRAME_MS, Interval, PcmFile
from earshot.alignment.blocks import Block
from earshot.alignment.decoding import (
    add_dictionary_word,
    create_decoder,
    decode_utterance,
    format_entry_name,
    parse_entry_name,
)
from earshot.alignment.document import DocumentWord
from earshot.alignment.grammar import BlockGrammar
from earshot.alignment.pronunciations import Pronunciation, Variants
from earshot.text import Language, TimedPhoneme

_DECODER_SETTINGS = {
    "lw": 1,
    "beam": 1e-120,
    "pbeam": 1e-120,
    "wbeam": 1e-100,
    "maxhmmpf": -1,
    "silprob": 1e-6,
    "fillprob": 1e-30,
}
_SEARCH_NAME = "block"


@dataclass(frozen=True, slots=True)
class AlignedWord:
    interval: Interval
    phonemes: tuple[TimedPhoneme, ...]
    # Log-likelihood relative to the best acoustic state of each frame: 0 is a perfect match.
    acoustic_score: int


class ForcedAligner:
    def __init__(
        self,
        audio: PcmFile,
        words: Sequence[DocumentWord],
        pronunciations: Sequence[Variants],
        language: Language,
    ) -> None:
        self._language = language
        self._audio = audio
        self._words = words
        self._pronunciations = pronunciations
        self._decoder = create_decoder(**_DECODER_SETTINGS)

    def align_words(self, block: Block, anchors: Anchors) -> dict[int, Interval]:
        """Return the interval of each word of `block` that is spoken, by word index."""
        for index in block.word_indexes:
            if self._decoder.lookup_word(format_entry_name(index)) is None:
                add_dictionary_word(self._decoder, index, self._pronunciations[index])
        grammar = BlockGrammar(self._words, block.word_indexes, anchors, self._language)
        transitions = grammar.build_transitions()
        self._decoder.add_fsg(
            _SEARCH_NAME,
            self._decoder.create_fsg(_SEARCH_NAME, 0, grammar.final_state, transitions),
        )
        self._decoder.activate_search(_SEARCH_NAME)
        decode_utterance(self._decoder, self._audio.read_decoder_input(block.window))
        return {
            entry.word_id: _get_interval(block, segment.start_frame, segment.end_frame + 1)
            for segment in self._decoder.seg() or ()
            if (entry := parse_entry_name(segment.word))
        }

    def align_phonemes(self, block: Block, anchors: Anchors) -> dict[int, AlignedWord]:
        """Like `align_words`, with phonemes. Memory is quadratic in the duration of `block`."""
        if not self.align_words(block, anchors):
            return {}
        try:
            self._decoder.set_alignment()
            decode_utterance(self._decoder, self._audio.read_decoder_input(block.window))
        except RuntimeError:
            return {}

        aligned_words = {}
        # An entry is only valid during iteration: listing the entries first crashes the process.
        for word in self._decoder.get_alignment():
            if entry := parse_entry_name(word.name):
                phones = [
                    _get_interval(block, phone.start, phone.start + phone.duration)
                    for phone in word
                ]
                pronunciation = self._pronunciations[entry.word_id][entry.variant_index]
                aligned_words[entry.word_id] = AlignedWord(
                    interval=Interval(phones[0].start_ms, phones[-1].end_ms),
                    phonemes=tuple(_merge_phones(pronunciation, phones)),
                    acoustic_score=word.score,
                )
        return aligned_words


def _get_interval(block: Block, start_frame: int, end_frame: int) -> Interval:
    start_ms, end_ms = block.window
    return Interval(start_ms + start_frame * FRAME_MS, min(end_ms, start_ms + end_frame * FRAME_MS))


def _merge_phones(
    pronunciation: Pronunciation, phones: Sequence[Interval]
) -> Iterator[TimedPhoneme]:
    phone_index = 0
    for symbol, group in zip(pronunciation.symbols, pronunciation.phone_groups, strict=True):
        start_ms = phones[phone_index].start_ms
        phone_index += len(group)
        yield TimedPhoneme(symbol, start_ms, phones[phone_index - 1].end_ms)
