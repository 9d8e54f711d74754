"""Derive one region's pronunciation from another's."""

from earshot.phonetics.corrections import apply_rules, compile_rule
from earshot.phonetics.ipa import Phonemes, decode_phonemes, encode_phonemes

_LATIN_AMERICAN_RULES = (
    compile_rule(r"(?:s )?θ", "s"),
    compile_rule(r"ʎ", "ʝ"),
)

_NO_VOWEL_FOLLOWS = r"(?! [ˈˌ]?[iɪɛæɑɒɔʊuʌəɚɝɜeao])"
_US_TO_UK_RULES = (
    compile_rule(r"oʊ", "əʊ"),
    compile_rule(r"ɑ(?! ɹ)", "ɒ", spelling=r"^[^a]*o"),
    compile_rule(r"(ɑ|ɔ|u|[ˈˌ]i)(?= |$)", r"\1ː"),
    compile_rule(rf"(?<![aeɔə])([ɪɛʊ]) ɹ{_NO_VOWEL_FOLLOWS}", r"\1ə"),
    compile_rule(r"ɝ", "ɜː ɹ"),
    compile_rule(r"ɚ", "ə ɹ"),
    compile_rule(rf" ɹ{_NO_VOWEL_FOLLOWS}", ""),
)


def convert_to_latin_american(phonemes: Phonemes) -> Phonemes:
    """Apply seseo and yeísmo to Castilian `phonemes`."""
    return decode_phonemes(apply_rules(_LATIN_AMERICAN_RULES, encode_phonemes(phonemes)))


def convert_us_to_uk(phonemes: Phonemes, word: str) -> Phonemes:
    """Map the US `phonemes` of `word` to UK vowels, and drop each r that no vowel follows."""
    return decode_phonemes(apply_rules(_US_TO_UK_RULES, encode_phonemes(phonemes), word))
