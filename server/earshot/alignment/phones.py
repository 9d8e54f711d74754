"""The nearest phones of the US English acoustic model for each IPA symbol."""

from collections.abc import Sequence

from earshot.phonetics.symbols import Variety

PhoneGroup = tuple[str, ...]


def _parse_table(table: str) -> dict[str, list[PhoneGroup]]:
    """Parse `symbol>PHONE+PHONE,PHONE` items: a symbol and its alternatives, the best first."""
    pairs = (item.split(">") for item in table.split())
    return {
        symbol: [tuple(group.split("+")) for group in groups.split(",")] for symbol, groups in pairs
    }


_COMMON = (
    "p>P b>B t>T d>D k>K ɡ>G tʃ>CH dʒ>JH f>F v>V θ>TH ð>DH s>S z>Z ʃ>SH ʒ>ZH h>HH m>M n>N ŋ>NG "
    "l>L ɹ>R w>W j>Y x>HH ɲ>N+Y i>IY iː>IY ɪ>IH ɛ>EH æ>AE ɑ>AA ɔ>AO ʊ>UH u>UW uː>UW ʌ>AH ə>AH "
    "eɪ>EY aɪ>AY ɔɪ>OY aʊ>AW "
)

# Alternatives are ordered by how often the decoder chooses them on native speakers' sentences.
_PHONE_GROUPS = {
    Variety.ENGLISH_US: _parse_table(_COMMON + "ɚ>ER ɝ>ER oʊ>OW"),
    Variety.ENGLISH_UK: _parse_table(
        _COMMON + "ɑː>AA ɒ>AO,AA ɔː>AO,OW ɜː>ER,AH əʊ>OW ɪə>IY+AH,IH ɛə>EH ʊə>UH+AH,AO"
    ),
    Variety.SPANISH: _parse_table(
        _COMMON + "a>AA,AE,AH e>EY,IH,EH o>OW,OW,UH u>UW,UW,OW j>Y,IY p>P,B t>T,D,TH k>K,G b>B,B,V "
        "d>DH,DH,D β>V,B,W ð>DH,D,L ɣ>G,W,W ʝ>Y,JH ʎ>Y,JH,L+Y ɾ>R,D,T r>D+R,DH,D"
    ),
    Variety.FRENCH: _parse_table(
        _COMMON + "a>AA,AE,AH e>EY,IH,IY ɛ>EH,IH ə>UH,IH,AH y>UW,IY,IH u>UW,UW,OW o>OW,OW,UH "
        "ɔ>AO,UH,AH ø>UW,UH,AH œ>EH,AH,ER ɛ̃>AA,AE,AH ɑ̃>AO,AO+N,OW ɔ̃>OW,OW+N,AO+N "
        "œ̃>AH,AH+N,AA ɥ>Y,UW p>P,B t>T,D k>K,G l>L,D,N ʁ>HH,L,R"
    ),
    Variety.GERMAN: _parse_table(
        _COMMON + "a>AA,AH aː>AA eː>IH,IY,EY ɛː>EH oː>OW,UW uː>UW,OW ɔ>AO,OW ʊ>UH,OW ə>AH,IH "
        "yː>UW,IH y>UW ʏ>UH,IH e>EY,IH o>OW øː>UW,UH ø>UH œ>ER,AH ɐ>AH,AA,ER ɔʏ>OY ɛ̃>EH+N "
        "ɑ̃>AA+N ã>AA+N ɔ̃>AO+N pf>P+F,F ts>T+S ç>SH,HH x>HH,K,F v>V,V,W z>Z,Z,S ʁ>HH,AH,R"
    ),
}
_MAX_ALTERNATIVE_COUNT = 3


def has_phones(symbol: str, variety: Variety) -> bool:
    """Return False for a symbol that the acoustic model cannot time: the glottal stop."""
    return symbol in _PHONE_GROUPS[variety]


def map_to_phones(symbols: Sequence[str], variety: Variety) -> list[tuple[PhoneGroup, ...]]:
    """Return renderings of `symbols`. The n-th uses the n-th alternative of each symbol."""
    alternatives = [_PHONE_GROUPS[variety][symbol] for symbol in symbols]
    return [
        tuple(groups[rank % len(groups)] for groups in alternatives)
        for rank in range(_MAX_ALTERNATIVE_COUNT)
    ]
