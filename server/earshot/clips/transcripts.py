"""The stored forms of a transcript."""

from collections.abc import Iterable

import orjson

from earshot.text import Segment, TimedPhoneme, Token


def render_transcript(segments: Iterable[Segment]) -> str:
    """Return the JSON that the API sends for `segments`, to be stored and passed through."""
    return orjson.dumps(
        [
            {
                "startMs": segment.start_ms,
                "endMs": segment.end_ms,
                "text": segment.text,
                "startsParagraph": segment.starts_paragraph,
                "tokens": [
                    {
                        "text": token.text,
                        "norm": token.norm,
                        "startMs": token.start_ms,
                        "endMs": token.end_ms,
                    }
                    for token in segment.tokens
                ],
            }
            for segment in segments
        ]
    ).decode()


def encode_token(token: Token) -> str:
    """Return a compact form of `token`. A hit reads only its own tokens, not the whole clip's."""
    phonemes = [[phoneme.symbol, phoneme.start_ms, phoneme.end_ms] for phoneme in token.phonemes]
    return orjson.dumps(
        [token.text, token.norm, token.start_ms, token.end_ms, token.is_verified, phonemes]
    ).decode()


def decode_token(encoded_token: str) -> Token:
    text, norm, start_ms, end_ms, is_verified, phonemes = orjson.loads(encoded_token)
    timed_phonemes = tuple(TimedPhoneme(*phoneme) for phoneme in phonemes)
    return Token(text, norm, start_ms, end_ms, timed_phonemes, is_verified)


def join_words(words: Iterable[str]) -> str:
    """Put each word between spaces, so that a substring test matches whole words only."""
    return f" {' '.join(words)} "
