"""ARPAbet, the notation of CMUdict."""

_ARPABET_TABLE = """
AA:ɑ AE:æ AH:ʌ AH0:ə AO:ɔ AW:aʊ AY:aɪ EH:ɛ ER:ɝ ER0:ɚ EY:eɪ IH:ɪ IY:i OW:oʊ OY:ɔɪ UH:ʊ UW:u
B:b CH:tʃ D:d DH:ð F:f G:ɡ HH:h JH:dʒ K:k L:l M:m N:n NG:ŋ P:p R:ɹ S:s SH:ʃ T:t TH:θ V:v W:w
Y:j Z:z ZH:ʒ
"""
_IPA_BY_ARPABET = dict(item.split(":") for item in _ARPABET_TABLE.split())


def convert_arpabet(phone: str) -> str:
    """Return the IPA symbol of `phone`. Its stress digit only selects a reduced vowel."""
    return _IPA_BY_ARPABET.get(phone) or _IPA_BY_ARPABET[phone[:-1]]
