"""Join French words as they are spoken in a phrase."""

import re
from collections.abc import Sequence

from earshot.phonetics.ipa import Phoneme, Phonemes
from earshot.text import normalize_spelling

# The words after which liaison is obligatory, by the consonant that it adds.
_LIAISON_WORDS = {
    "z": "les des ces mes tes ses nos vos leurs aux quels quelles nous vous ils elles deux trois "
    "dans chez sans sous très plus petits grands bons états",
    "n": "un aucun mon ton son on en bien rien",
    "t": "est sont tout petit grand quand dont vingt cent",
}
_LIAISON_CONSONANTS = {
    word: consonant for consonant, words in _LIAISON_WORDS.items() for word in words.split()
}
# A vowel or a mute h. An aspirated h, and `onze` and `oui`, block liaison.
_ALLOWS_LIAISON = re.compile(
    r"(?!onz|oui\b)(?:[aeiouàâéèêîôœ]|yeux|y$|h(?:abi|eur[e]|erb|ier|isto|iver|omm|onn|[oô]t"
    r"|ôp|or[air]|uil|um[aei]|y))"
)


def link_french_words(words: Sequence[tuple[str, Phonemes]]) -> list[tuple[str, Phonemes]]:
    """Merge each elided word with the next (`l'homme`) and add liaison consonants (`les amis`)."""
    linked: list[tuple[str, Phonemes]] = []
    for spelling, phonemes in words:
        previous = normalize_spelling(linked[-1][0]) if linked else ""
        consonant = _LIAISON_CONSONANTS.get(previous.rpartition("'")[2])
        if previous.endswith("'"):
            elided_spelling, elided_phonemes = linked.pop()
            linked.append((elided_spelling + spelling, elided_phonemes + phonemes))
        elif consonant and _ALLOWS_LIAISON.match(spelling.lower()):
            linked.append((spelling, (Phoneme(consonant), *phonemes)))
        else:
            linked.append((spelling, phonemes))
    return linked
