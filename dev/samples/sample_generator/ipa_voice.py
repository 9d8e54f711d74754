"""A Pico voice that says given words from their IPA, because it misreads their spelling."""

import re
from collections.abc import Mapping
from dataclasses import dataclass

from earshot.phonetics.ipa import Phoneme, Phonemes, Stress, parse_variety_ipa
from earshot.phonetics.syllables import split_syllables
from earshot.phonetics.symbols import VOWELS, Variety
from earshot.text import normalize_spelling
from sample_generator.pico_engine import synthesize_markup
from sample_generator.voices import PICO_VOLUME

PICO_LOCALES = {
    Variety.ENGLISH_US: "en-US",
    Variety.ENGLISH_UK: "en-GB",
    Variety.SPANISH: "es-ES",
    Variety.FRENCH: "fr-FR",
    Variety.GERMAN: "de-DE",
}
WORD_PATTERN = re.compile(r"\w+(?:'\w+)*")
STRESS_MARKS = {Stress.NONE: "", Stress.PRIMARY: '"', Stress.SECONDARY: "%"}


def _parse_table(table: str) -> dict[str, str]:
    """Parse `ipa>sampa` items. An item without `>` is the same in both alphabets."""
    return {item.split(">")[0]: item.split(">")[-1] for item in table.split()}


_COMMON = "p b t d k ɡ>g f s m n ŋ>N l tʃ>t_S "
_ENGLISH = (
    _COMMON + r"dʒ>d_Z v θ>T ð>D z ʃ>S ʒ>Z h ɹ>r\\ w j i>i: u>u: ɪ>I ɛ>E æ>{ ʊ>U ʌ>V ə>@ "
    "eɪ>e_I aɪ>a_I ɔɪ>O_I aʊ>a_U "
)
# Pico skips a symbol that its voice lacks without an error, so these list only those it has.
X_SAMPA_SYMBOLS = {
    Variety.ENGLISH_US: _parse_table(_ENGLISH + "ɑ>A: ɔ>O: ɚ>@` ɝ>3`: oʊ>o_U"),
    Variety.ENGLISH_UK: _parse_table(
        _ENGLISH + "iː>i: uː>u: ɑː>A: ɒ>Q ɔː>O: ɜː>3: əʊ>@_U ɪə>I_@ ɛə>e_@ ʊə>U_@"
    ),
    Variety.SPANISH: _parse_table(
        _COMMON + r"β>B ð>D ɣ>G θ>T x ʝ>j\\ ʎ>L ɲ>J ɾ>4 r j>i_^ w>u_^ a e i o u"
    ),
    Variety.FRENCH: _parse_table(
        _COMMON + "v z ʃ>S ʒ>Z ɲ>J ʁ>R j w ɥ>H i e ɛ>E a ɑ>a ɔ>O o u y ø>2 œ>9 ə>@ "
        "ɛ̃>E~ ɑ̃>A~ ɔ̃>O~ œ̃>9~"
    ),
    Variety.GERMAN: _parse_table(
        _COMMON + "ʔ>? pf>p_f ts>t_s dʒ>d_Z v z ʃ>S ʒ>Z ç>C x h ʁ>R j iː>i: i ɪ>I yː>y: y ʏ>Y "
        "eː>e: e ɛ>E ɛː>E: øː>2: ø>2 œ>9 aː>a: a oː>o: o ɔ>O uː>u: u ʊ>U ə>@ ɐ>6 "
        "aɪ>a_I aʊ>a_U ɔʏ>O_Y"
    ),
}


def _convert_phoneme(phoneme: Phoneme, variety: Variety) -> str:
    if phoneme.symbol not in X_SAMPA_SYMBOLS[variety]:
        raise ValueError(f"Pico's {variety} voice has no sound for {phoneme.symbol!r}")
    is_glide = phoneme.symbol in VOWELS and not phoneme.is_syllabic
    return X_SAMPA_SYMBOLS[variety][phoneme.symbol] + ("_^" if is_glide else "")


def convert_to_x_sampa(word: str, phonemes: Phonemes, variety: Variety) -> str:
    """Return Pico's notation of `word`. Pico mumbles a word without stress, so each has one."""
    syllables = split_syllables(word, phonemes, variety)
    stresses = [syllable.stress for syllable in syllables]
    if Stress.PRIMARY not in stresses:
        stresses[-1] = Stress.PRIMARY
    sounds = [
        "".join(_convert_phoneme(phoneme, variety) for phoneme in syllable.phonemes)
        for syllable in syllables
    ]
    # Dictionaries leave out the glottal stop that starts a German word before a vowel.
    if variety == Variety.GERMAN and phonemes[0].is_syllabic:
        sounds[0] = X_SAMPA_SYMBOLS[variety]["ʔ"] + sounds[0]
    return ".".join(
        STRESS_MARKS[stress] + sound for stress, sound in zip(stresses, sounds, strict=True)
    )


@dataclass(frozen=True)
class IpaVoice:
    """`ipa_by_term` has one space-separated IPA word for each word of a term."""

    variety: Variety
    ipa_by_term: Mapping[str, str]

    @property
    def credit(self) -> str:
        return f"SVOX Pico ({PICO_LOCALES[self.variety]})"

    @property
    def known_phonemes(self) -> Mapping[str, Phonemes]:
        return {
            normalize_spelling(word): parse_variety_ipa(word_ipa, self.variety)
            for term, ipa in self.ipa_by_term.items()
            for word, word_ipa in zip(term.split(), ipa.split(), strict=True)
        }

    @property
    def known_symbols(self) -> Mapping[str, tuple[str, ...]]:
        return {
            spelling: tuple(phoneme.symbol for phoneme in phonemes)
            for spelling, phonemes in self.known_phonemes.items()
        }

    def synthesize_speech(self, sentence: str, speed: float) -> bytes:
        text = WORD_PATTERN.sub(lambda word: self._mark_up_word(word[0]), sentence)
        return synthesize_markup(
            f'<volume level="{round(PICO_VOLUME * 100)}"><speed level="{round(speed * 100)}">'
            f"{text}</speed></volume>",
            PICO_LOCALES[self.variety],
        )

    def _mark_up_word(self, word: str) -> str:
        phonemes = self.known_phonemes.get(normalize_spelling(word))
        if phonemes is None:
            return word
        return f"<phoneme ph='{convert_to_x_sampa(word, phonemes, self.variety)}'/>"
