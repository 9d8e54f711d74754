"""Languages, the transcript format, and the rules for words and sentences. No Django."""

from earshot.text.languages import Accent, Language
from earshot.text.normalization import normalize_spelling, normalize_word
from earshot.text.sentences import find_sentence_starts, split_sentences
from earshot.text.timing import shift_segment
from earshot.text.tokenization import Word, normalize_phrase, tokenize_text
from earshot.text.transcript import Cue, Segment, TimedPhoneme, Token

__all__ = [
    "Accent",
    "Cue",
    "Language",
    "Segment",
    "TimedPhoneme",
    "Token",
    "Word",
    "find_sentence_starts",
    "normalize_phrase",
    "normalize_spelling",
    "normalize_word",
    "shift_segment",
    "split_sentences",
    "tokenize_text",
]
