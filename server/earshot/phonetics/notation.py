"""Tables that convert other IPA notations and foreign sounds to the canonical symbols."""

from earshot.phonetics.symbols import VARIETY_SYMBOLS, Variety

NON_SYLLABIC_MARK = "\u032f"


def _parse_table(table: str) -> dict[str, tuple[str, ...]]:
    """Parse `source>target+target` items. An empty target deletes the source."""
    pairs = (item.split(">") for item in table.split())
    return {source: tuple(filter(None, target.split("+"))) for source, target in pairs}


# The nearest sound for a symbol that a variety lacks. Applied until the result is canonical.
_APPROXIMATIONS = _parse_table(
    "g>ɡ ʧ>tʃ ʤ>dʒ ʦ>ts tʃ>t+ʃ dʒ>d+ʒ ts>t+s ɫ>l ɬ>l ɭ>l ɱ>m ɳ>n ɲ>n+j ʎ>l+j ʍ>w ɥ>w ʋ>v β>b ɸ>f "
    "ð>d ɣ>ɡ θ>s χ>x ç>x x>k ħ>h ɦ>h h> ʔ> ʕ> q>k c>k ɟ>ɡ ʈ>t ɖ>d ɕ>ʃ ʂ>ʃ ʑ>ʒ ʐ>ʒ ʝ>j "
    "ɻ>ɹ ʀ>ʁ ɽ>ɾ ɾ>r r>ʁ ʁ>ɹ ɹ>r "
    "ɨ>ɪ ᵻ>ɪ ʉ>u ᵿ>ʊ ɯ>u ɤ>o ɵ>o ɘ>ə ᵊ>ə ɜ>ə ɐ>ə ə>e ɪ>i ʊ>u ʏ>y y>u ø>œ œ>ə æ>a ʌ>a ɑ>a ɒ>ɔ ɔ>o "
    "ɛ>e ɚ>ə+ɹ ɝ>ə+ɹ ɛ̃>ɛ+n ɑ̃>ɑ+n ɔ̃>ɔ+n œ̃>ɛ̃ ã>ɑ̃ õ>ɔ̃ ẽ>ɛ̃ æ̃>ɛ̃ "
    "n̩>ə+n m̩>ə+m l̩>ə+l ŋ̩>ə+n ŋ̍>ə+n ɫ̩>ə+l i̯>j ɪ̯>j u̯>w ʊ̯>w o̯>w y̯>j"
)

_ENGLISH = "e>ɛ a>æ ʌɪ>aɪ aɪ̯>aɪ eɪ̯>eɪ ɔɪ̯>ɔɪ aʊ̯>aʊ oɪ>ɔɪ ɾ>t ʔ>t "

_SPELLINGS = {
    Variety.ENGLISH_US: _parse_table(
        _ENGLISH + "ɜː>ɝ ɜ>ɝ ɜɹ>ɝ ɜːɹ>ɝ ɜ˞>ɝ ə˞>ɚ ɹ̩>ɚ oː>ɔ o>oʊ oɹ>ɔ+ɹ əʊ>oʊ oʊ̯>oʊ ɒ>ɑ"
    ),
    Variety.ENGLISH_UK: _parse_table(
        _ENGLISH + "iə>ɪə eə>ɛə ɛː>ɛə ɪː>ɪə əː>ɜː ɜ>ɜː ɝ>ɜː ɚ>ə aː>ɑː ɑ>ɑː ɔ>ɒ oː>ɔː o>əʊ oʊ>əʊ "
        "əʊ̯>əʊ ɪə̯>ɪə ɛə̯>ɛə ʊə̯>ʊə ɑ̃>ɒ+n"
    ),
    Variety.SPANISH: _parse_table(
        "aɪ>a+j eɪ>e+j oɪ>o+j ɔɪ>o+j aʊ>a+w eʊ>e+w oʊ>o+w əʊ>o+w "
        "dʒ>ʝ ɟʝ>ʝ jj>ʝ ʒ>ʝ z>s v>b h>x ɹ>ɾ ʁ>r"
    ),
    Variety.FRENCH: _parse_table("aɪ>a+j eɪ>ɛ ɔɪ>ɔ+j aʊ>a+w əʊ>o oʊ>o ʌ>œ ɜ>œ ð>z y̯>ɥ"),
    Variety.GERMAN: _parse_table(
        "aɪ̯>aɪ ai̯>aɪ aʊ̯>aʊ au̯>aʊ ɔɪ̯>ɔʏ ɔʏ̯>ɔʏ ɔɪ>ɔʏ ɔø>ɔʏ ɐ̯>ɐ̯ ɑː>aː ɜ>ɐ ɜː>øː+ɐ̯ ɔː>oː æ>ɛ "
        "ɑ̃>ã eɪ>eː ɛɪ̯>eː əʊ>oː oʊ>oː ɔʊ̯>oː "
        # espeak-ng 1.51 has no IPA for its phoneme "UR" and prints question marks.
        "??>ʊ+ʁ"
    ),
}


def _resolve_symbol(symbol: str, variety: Variety) -> tuple[str, ...]:
    if symbol in VARIETY_SYMBOLS[variety]:
        return (symbol,)
    if symbol in _SPELLINGS[variety]:
        return _SPELLINGS[variety][symbol]
    return tuple(
        resolved
        for approximation in _APPROXIMATIONS[symbol]
        for resolved in _resolve_symbol(approximation, variety)
    )


NOTATIONS: dict[Variety, dict[str, tuple[str, ...]]] = {
    variety: {
        symbol: _resolve_symbol(symbol, variety)
        for symbol in (*_APPROXIMATIONS, *_SPELLINGS[variety], *VARIETY_SYMBOLS[variety])
    }
    for variety in Variety
}
"""For each variety, every readable IPA symbol and the canonical symbols that it stands for."""
