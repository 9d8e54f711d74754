"""The nearest phones of the US English acoustic model for each IPA symbol."""

from earshot.phonetics.symbols import Variety


def _parse_table(table: str) -> dict[str, tuple[str, ...]]:
    """Parse `symbol>PHONE+PHONE` items. An empty target has no phone of its own."""
    pairs = (item.split(">") for item in table.split())
    return {symbol: tuple(filter(None, phones.split("+"))) for symbol, phones in pairs}


_COMMON = (
    "p>P b>B t>T d>D k>K ɡ>G tʃ>CH dʒ>JH f>F v>V θ>TH ð>DH s>S z>Z ʃ>SH ʒ>ZH h>HH m>M n>N ŋ>NG "
    "l>L ɹ>R w>W j>Y x>HH ɲ>N+Y i>IY iː>IY ɪ>IH e>EY ɛ>EH æ>AE a>AA ɑ>AA ɔ>AO o>OW ʊ>UH u>UW "
    "uː>UW ʌ>AH ə>AH ø>UH œ>AH eɪ>EY aɪ>AY ɔɪ>OY aʊ>AW "
)

PHONES_BY_SYMBOL = {
    Variety.ENGLISH_US: _parse_table(_COMMON + "ɚ>ER ɝ>ER oʊ>OW"),
    Variety.ENGLISH_UK: _parse_table(
        _COMMON + "ɑː>AA ɒ>AA ɔː>AO ɜː>ER əʊ>OW ɪə>IH+AH ɛə>EH ʊə>UH+AH"
    ),
    Variety.SPANISH: _parse_table(_COMMON + "β>V ɣ>G ʝ>Y ʎ>Y ɾ>D r>R"),
    Variety.FRENCH: _parse_table(_COMMON + "ɥ>W y>UW ʁ>HH ɛ̃>AE ɑ̃>AA ɔ̃>OW œ̃>AH"),
    Variety.GERMAN: _parse_table(
        _COMMON + "ʔ> pf>P+F ts>T+S ç>SH ʁ>R yː>UW y>UW ʏ>UH eː>EY ɛː>EH øː>UH aː>AA oː>OW "
        "ɐ>AH ɔʏ>OY ɛ̃>EH+N ɑ̃>AA+N ɔ̃>AO+N"
    ),
}
