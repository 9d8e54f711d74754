from dataclasses import replace

from earshot.text.transcript import Segment, TimedPhoneme, Token


def shift_segment(segment: Segment, offset_ms: int) -> Segment:
    """Return `segment` with `offset_ms` added to its own, its tokens' and its phonemes' times."""
    return replace(
        segment,
        start_ms=segment.start_ms + offset_ms,
        end_ms=segment.end_ms + offset_ms,
        tokens=tuple(_shift_token(token, offset_ms) for token in segment.tokens),
    )


def _shift_token(token: Token, offset_ms: int) -> Token:
    return replace(
        token,
        start_ms=token.start_ms + offset_ms,
        end_ms=token.end_ms + offset_ms,
        phonemes=tuple(
            TimedPhoneme(phoneme.symbol, phoneme.start_ms + offset_ms, phoneme.end_ms + offset_ms)
            for phoneme in token.phonemes
        ),
    )
