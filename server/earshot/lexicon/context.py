"""What the sentence around a term implies about its part of speech."""

from dataclasses import dataclass

from earshot.lexicon.records import PartOfSpeech
from earshot.lexicon.word_lists import get_function_words
from earshot.text import Language, Word, normalize_phrase, normalize_spelling, tokenize_text

_SENTENCE_OPENERS = frozenset('.!?¿¡:"“„«»…')
NOMINAL = (PartOfSpeech.NOUN, PartOfSpeech.ADJECTIVE)
_VERBAL = (PartOfSpeech.VERB,)
_GRADABLE = (PartOfSpeech.ADJECTIVE, PartOfSpeech.ADVERB)

_ENGLISH_PERFECT_AUXILIARIES = "have has had having i've we've you've they've been was were"
# Words that stand between a cue and the term without changing it: `will not record`.
_SKIPPED_WORDS = "not never always often also just really already still please ne n' me te se"


def _index_cues(cues: dict[tuple[PartOfSpeech, ...], str]) -> dict[str, tuple[PartOfSpeech, ...]]:
    return {word: expected for expected, words in cues.items() for word in words.split()}


# The parts of speech that follow each word, the likeliest first.
_CUES = {
    Language.ENGLISH: _index_cues(
        {
            NOMINAL: "the a an my your his its our their this these those every each another "
            "some any no of in on at for with from by into new old good big little",
            _VERBAL: "to i you we they he she who will would can could shall should may might "
            "must do does did don't doesn't didn't won't can't cannot couldn't wouldn't shouldn't "
            "i'll we'll you'll they'll he'll she'll i'd let's i've we've you've they've",
            _GRADABLE: "very so too quite more most rather how",
            (PartOfSpeech.ADJECTIVE, PartOfSpeech.VERB): "is are am was were be been i'm it's "
            "he's she's we're you're they're",
        }
    ),
    Language.SPANISH: _index_cues(
        {
            NOMINAL: "el la los las un una unos unas del al mi mis tu tus su sus este esta estos "
            "estas ese esa nuestro nuestra cada de en con sin por",
            _VERBAL: "yo tú él ella usted nosotros ellos ellas no nos le les que quien he has ha "
            "hemos han había",
            _GRADABLE: "muy tan más menos bastante es son está están",
        }
    ),
    Language.FRENCH: _index_cues(
        {
            NOMINAL: "le la les l' un une des du au aux mon ma mes ton ta tes son sa ses notre "
            "votre leur ce cet cette ces chaque quel quelle",
            _VERBAL: "je j' tu il elle on nous vous ils elles qui s' m' t' y ai as a avons avez "
            "ont avait",
            _GRADABLE: "très si trop assez plus moins",
        }
    ),
    Language.GERMAN: _index_cues(
        {_VERBAL: "ich du er sie es wir man", _GRADABLE: "sehr so ganz ziemlich"}
    ),
}
# After an English term, these begin an object, so a term that opens a sentence is a verb.
_ENGLISH_OBJECT_OPENERS = "the a an my your his her our their this that me him us them it"


@dataclass(frozen=True, slots=True)
class TermContext:
    """`is_case_reliable` is false at the start of a sentence, where every word is capitalized."""

    expected_parts_of_speech: tuple[str, ...] = ()
    is_case_reliable: bool = False
    is_sentence_start: bool = False
    is_past_tense: bool = False
    other_norms: frozenset[str] = frozenset()


def analyze_context(
    term: str, sentence: str, language: Language, min_word_index: int = 0
) -> TermContext:
    """Return what `sentence` implies about its first `term` at or after `min_word_index`."""
    words = tokenize_text(sentence)
    term_norms = normalize_phrase(term)
    norms = [word.norm for word in words]
    indexes = range(min_word_index, len(words))
    start_index = next((i for i in indexes if norms[i : i + len(term_norms)] == term_norms), None)
    if start_index is None or not term_norms:
        # Phone keyboards capitalize a typed word, but German capitals are too informative to drop.
        is_german_noun = (
            language == Language.GERMAN
            and term[:1].isupper()
            and term.lower() not in get_function_words(language)
        )
        return TermContext(is_case_reliable=is_german_noun, other_norms=frozenset(norms))
    preceding_text = sentence[: words[start_index].start_index].rstrip()
    is_sentence_start = start_index == 0 or preceding_text[-1] in _SENTENCE_OPENERS
    cue = "" if is_sentence_start else _find_cue(words[:start_index])
    following_words = words[start_index + len(term_norms) :]
    return TermContext(
        expected_parts_of_speech=_predict_parts_of_speech(cue, following_words, language),
        is_case_reliable=not (is_sentence_start or sentence.isupper())
        and _is_case_informative(term, language),
        is_sentence_start=is_sentence_start,
        is_past_tense=language == Language.ENGLISH and cue in _ENGLISH_PERFECT_AUXILIARIES.split(),
        other_norms=frozenset(norms) - set(term_norms),
    )


def _is_case_informative(term: str, language: Language) -> bool:
    """Outside German, a capital marks a name, and a name never replaces an everyday word."""
    return language == Language.GERMAN or (term.isupper() and len(term) > 1)


def _find_cue(preceding_words: list[Word]) -> str:
    spellings = (normalize_spelling(word.text) for word in reversed(preceding_words))
    return next((spelling for spelling in spellings if spelling not in _SKIPPED_WORDS.split()), "")


def _predict_parts_of_speech(
    cue: str, following_words: list[Word], language: Language
) -> tuple[PartOfSpeech, ...]:
    expected = _CUES[language].get(cue, ())
    if language != Language.ENGLISH:
        return expected
    if cue in ("have", "has", "had"):
        return _VERBAL
    is_before_object = any(
        word.norm in _ENGLISH_OBJECT_OPENERS.split() for word in following_words[:1]
    )
    return _VERBAL if is_before_object and cue in ("", "and") else expected
