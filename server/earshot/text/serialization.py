"""The lossless JSON form of segments, for storage. Parsing assumes valid input."""

from typing import TypedDict

from earshot.text.transcript import Segment, TimedPhoneme, Token


class PhonemeJson(TypedDict):
    symbol: str
    startMs: int
    endMs: int


class TokenJson(TypedDict):
    text: str
    norm: str
    startMs: int
    endMs: int
    phonemes: list[PhonemeJson]
    isVerified: bool


class SegmentJson(TypedDict):
    text: str
    startMs: int
    endMs: int
    tokens: list[TokenJson]
    isVerified: bool
    startsParagraph: bool


def serialize_phoneme(phoneme: TimedPhoneme) -> PhonemeJson:
    return {
        "symbol": phoneme.symbol,
        "startMs": phoneme.start_ms,
        "endMs": phoneme.end_ms,
    }


def serialize_token(token: Token) -> TokenJson:
    return {
        "text": token.text,
        "norm": token.norm,
        "startMs": token.start_ms,
        "endMs": token.end_ms,
        "phonemes": [serialize_phoneme(phoneme) for phoneme in token.phonemes],
        "isVerified": token.is_verified,
    }


def serialize_segment(segment: Segment) -> SegmentJson:
    return {
        "text": segment.text,
        "startMs": segment.start_ms,
        "endMs": segment.end_ms,
        "tokens": [serialize_token(token) for token in segment.tokens],
        "isVerified": segment.is_verified,
        "startsParagraph": segment.starts_paragraph,
    }


def parse_phoneme(data: PhonemeJson) -> TimedPhoneme:
    return TimedPhoneme(data["symbol"], data["startMs"], data["endMs"])


def parse_token(data: TokenJson) -> Token:
    return Token(
        text=data["text"],
        norm=data["norm"],
        start_ms=data["startMs"],
        end_ms=data["endMs"],
        phonemes=tuple(parse_phoneme(phoneme) for phoneme in data["phonemes"]),
        is_verified=data["isVerified"],
    )


def parse_segment(data: SegmentJson) -> Segment:
    return Segment(
        text=data["text"],
        start_ms=data["startMs"],
        end_ms=data["endMs"],
        tokens=tuple(parse_token(token) for token in data["tokens"]),
        is_verified=data["isVerified"],
        starts_paragraph=data["startsParagraph"],
    )
