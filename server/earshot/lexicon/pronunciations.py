"""The pronunciation variants of a word or phrase, divided into syllables."""

from collections.abc import Sequence

from earshot.lexicon.context import NOMINAL, TermContext, analyze_context
from earshot.lexicon.entries import EntrySet
from earshot.lexicon.records import PartOfSpeech, PronunciationSource, Variant, VariantUsage
from earshot.lexicon.terms import Term
from earshot.lexicon.variants import list_word_sounds
from earshot.lexicon.word_sounds import WordSound
from earshot.phonetics.ipa import Phonemes
from earshot.phonetics.liaison import link_french_words
from earshot.phonetics.regional import convert_to_latin_american
from earshot.phonetics.syllables import Syllable, split_syllables
from earshot.phonetics.symbols import Variety


def list_variants(
    term: Term, entries: EntrySet, variety: Variety, context: TermContext
) -> list[Variant]:
    """Return the pronunciations of `term`, the one that fits `context` first."""
    if len(term.words) == 1:
        return _list_word_variants(term.words[0], entries, variety, context)
    # `peut-être` and `l'eau` have entries of their own, which join their parts correctly.
    if " " not in term.text and any(record.pronunciations for record in entries.find(term.text)):
        return _list_word_variants(term.text, entries, variety, context)
    return _list_phrase_variants(term.words, entries, variety)


def _list_word_variants(
    word: str, entries: EntrySet, variety: Variety, context: TermContext
) -> list[Variant]:
    records = entries.find(word, is_case_reliable=context.is_case_reliable)
    sounds = list_word_sounds(word, records, variety)
    sounds.sort(key=lambda sound: not _fits_context(sound, context))
    return [
        Variant(
            (split_syllables(word, sound.phonemes, variety),),
            sound.source,
            sound.part_of_speech,
            sound.usage,
        )
        for sound in sounds
    ]


def _fits_context(sound: WordSound, context: TermContext) -> bool:
    if sound.usage == VariantUsage.PAST_TENSE:
        return context.is_past_tense
    expected = context.expected_parts_of_speech
    if sound.part_of_speech == PartOfSpeech.VERB:
        return expected[:1] == (PartOfSpeech.VERB,) and not context.is_past_tense
    # espeak-ng gives a noun and an adjective the same form.
    return sound.part_of_speech is not None and any(item in NOMINAL for item in expected)


def _list_phrase_variants(words: list[str], entries: EntrySet, variety: Variety) -> list[Variant]:
    spoken_words = [
        (word, sound)
        for index, word in enumerate(words)
        if (sound := _choose_phrase_sound(words, index, entries, variety))
    ]
    if not spoken_words:
        return []
    is_estimated = any(sound.source == PronunciationSource.RULES for _, sound in spoken_words)
    source = PronunciationSource.RULES if is_estimated else PronunciationSource.DICTIONARY
    pairs = [(word, sound.phonemes) for word, sound in spoken_words]
    if variety == Variety.FRENCH:
        pairs = link_french_words(pairs)
    variants = [Variant(split_words(pairs, variety), source)]
    if variety == Variety.SPANISH:
        converted = [(word, convert_to_latin_american(phonemes)) for word, phonemes in pairs]
        if converted != pairs:
            usage = VariantUsage.LATIN_AMERICA
            variants.append(Variant(split_words(converted, variety), source, usage=usage))
    return variants


def _choose_phrase_sound(
    words: list[str], index: int, entries: EntrySet, variety: Variety
) -> WordSound | None:
    word = words[index]
    records = entries.find(word, is_case_reliable=index > 0 and variety == Variety.GERMAN)
    context = analyze_context(word, " ".join(words), entries.language, index)
    sounds = list_word_sounds(word, records, variety)
    return min(sounds, key=lambda sound: not _fits_context(sound, context), default=None)


def split_words(
    pairs: Sequence[tuple[str, Phonemes]], variety: Variety
) -> tuple[tuple[Syllable, ...], ...]:
    return tuple(split_syllables(word, phonemes, variety) for word, phonemes in pairs)
