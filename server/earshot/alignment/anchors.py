"""Find the transcript in the audio by recognition, independently of cue times."""

from collections.abc import Callable, Iterator, Sequence
from tempfile import NamedTemporaryFile

from pocketsphinx import Decoder
from pocketsphinx.lm import ArpaBoLM
from rapidfuzz.distance import Levenshtein

from earshot.alignment.audio import FRAME_MS, Interval, PcmFile
from earshot.alignment.decoding import (
    add_dictionary_word,
    create_decoder,
    decode_utterance,
    format_entry_name,
    parse_entry_name,
)
from earshot.alignment.document import DocumentWord
from earshot.alignment.pronunciations import Variants
from earshot.text import normalize_spelling

Anchors = dict[int, Interval]
"""The interval in which a word was recognized, by the word's index in the document."""

_MIN_ANCHOR_RUN_LENGTH = 3
_DISCOUNT_MASS = 0.1
_LINE_WORD_COUNT = 50
_DECODER_SETTINGS = {
    "lw": 10,
    "beam": 1e-80,
    "pbeam": 1e-80,
    "wbeam": 1e-60,
    "pl_window": 0,
    "fillprob": 1e-30,
    # Halves the Gaussian evaluations; anchors need no frame accuracy.
    "ds": 2,
    # Bounds the work per frame, which would otherwise grow with the transcript's vocabulary.
    "maxhmmpf": 500,
    "maxwpf": 10,
}


def find_anchors(
    audio: PcmFile,
    words: Sequence[DocumentWord],
    pronunciations: Sequence[Variants],
    on_progress: Callable[[float], object],
) -> Anchors:
    """Return the words that a language model of the transcript recognizes in runs.

    `on_progress` receives the fraction of `audio` that has been recognized.
    """
    decoder = create_decoder(**_DECODER_SETTINGS)
    ids_by_spelling: dict[str, int] = {}
    word_ids = []
    for index, word in enumerate(words):
        word_id = ids_by_spelling.setdefault(normalize_spelling(word.text), index)
        if word_id == index:
            add_dictionary_word(decoder, word_id, pronunciations[index])
        word_ids.append(word_id)
    _load_language_model(decoder, word_ids)

    recognized: list[tuple[int, Interval]] = []
    for chunk in audio.split_at_pauses():
        recognized += _recognize_words(decoder, audio, chunk)
        on_progress(chunk.end_ms / audio.duration_ms)
    recognized_ids = [word_id for word_id, _ in recognized]
    runs = Levenshtein.editops(word_ids, recognized_ids).as_matching_blocks()
    return {
        run.a + offset: recognized[run.b + offset][1]
        for run in runs
        if run.size >= min(_MIN_ANCHOR_RUN_LENGTH, len(words))
        for offset in range(run.size)
    }


def _load_language_model(decoder: Decoder, word_ids: Sequence[int]) -> None:
    # ArpaBoLM's time is quadratic in a line's length. Lines overlap, so no trigram is lost.
    text = "\n".join(
        " ".join(map(format_entry_name, word_ids[index : index + _LINE_WORD_COUNT + 2]))
        for index in range(0, len(word_ids), _LINE_WORD_COUNT)
    )
    model = ArpaBoLM(text=text, add_start=True, discount_mass=_DISCOUNT_MASS)
    model.compute()
    with NamedTemporaryFile("w", suffix=".arpa") as model_file:
        model.write(model_file.file)
        model_file.flush()
        decoder.add_lm_file("transcript", model_file.name)
    decoder.activate_search("transcript")


def _recognize_words(
    decoder: Decoder, audio: PcmFile, chunk: Interval
) -> Iterator[tuple[int, Interval]]:
    decode_utterance(decoder, audio.read_decoder_input(chunk))
    for segment in decoder.seg() or ():
        if entry := parse_entry_name(segment.word):
            start_ms = chunk.start_ms + segment.start_frame * FRAME_MS
            end_ms = chunk.start_ms + (segment.end_frame + 1) * FRAME_MS
            yield entry.word_id, Interval(start_ms, end_ms)
