"""Rhymes and sound-alikes among a variety's common words."""

import time
from collections import defaultdict
from collections.abc import Iterable
from itertools import islice

from rapidfuzz import process
from rapidfuzz.distance import Levenshtein

from earshot.lexicon.models import SoundIndex
from earshot.phonetics.ipa import Phonemes
from earshot.phonetics.similarity import build_rhyme_key, build_sound_key
from earshot.phonetics.symbols import Variety

MAX_SIMILAR_WORD_COUNT = 20
# After `load_lexicon` replaces the data, a running process picks it up within this time.
INDEX_TTL_SECONDS = 300


class CommonWords:
    """A variety's common words, most frequent first, searchable by sound."""

    def __init__(self, index_row: SoundIndex) -> None:
        self.variety = Variety(index_row.variety)
        self.words: list[str] = index_row.words
        self.sound_keys: list[str] = index_row.sound_keys
        self._indexes_by_rhyme: defaultdict[str, list[int]] = defaultdict(list)
        self._indexes_by_length: defaultdict[int, list[int]] = defaultdict(list)
        self._keys_by_length: defaultdict[int, list[str]] = defaultdict(list)
        key_pairs = zip(self.sound_keys, index_row.rhyme_keys, strict=True)
        for index, (sound_key, rhyme_key) in enumerate(key_pairs):
            self._indexes_by_rhyme[rhyme_key].append(index)
            self._indexes_by_length[len(sound_key)].append(index)
            self._keys_by_length[len(sound_key)].append(sound_key)

    def find_rhymes(self, term: str, phonemes: Phonemes) -> list[str]:
        """Return the words that match from the last stressed vowel on, homophones aside."""
        sound_key = build_sound_key(phonemes)
        indexes = self._indexes_by_rhyme.get(build_rhyme_key(phonemes, self.variety), [])
        return self._list_words(
            (index for index in indexes if self.sound_keys[index] != sound_key), term
        )

    def find_sound_alikes(
        self,
        term: str,
        phonemes: Phonemes,
        *,
        max_distance: int = 1,
        limit: int = MAX_SIMILAR_WORD_COUNT,
    ) -> list[str]:
        """Return the homophones of `phonemes`, then words up to `max_distance` phonemes away."""
        sound_key = build_sound_key(phonemes)
        matches = sorted(
            (distance, self._indexes_by_length[length][position])
            for length in range(len(sound_key) - max_distance, len(sound_key) + max_distance + 1)
            for _, distance, position in process.extract(
                sound_key,
                self._keys_by_length.get(length, []),
                scorer=Levenshtein.distance,
                score_cutoff=max_distance,
                limit=None,
            )
        )
        return self._list_words((index for _, index in matches), term, limit)

    def _list_words(
        self, indexes: Iterable[int], excluded_term: str, limit: int = MAX_SIMILAR_WORD_COUNT
    ) -> list[str]:
        words = (self.words[index] for index in indexes)
        return list(
            islice((word for word in words if word.lower() != excluded_term.lower()), limit)
        )


_cached_indexes: dict[Variety, tuple[float, CommonWords]] = {}


def get_common_words(variety: Variety) -> CommonWords:
    """Return the common words of `variety`: none, and uncached, until the lexicon is loaded."""
    expiry_time, common_words = _cached_indexes.get(variety, (0, None))
    if common_words is not None and time.monotonic() < expiry_time:
        return common_words
    row = SoundIndex.objects.filter(variety=variety).first()
    if row is None:
        return CommonWords(SoundIndex(variety=variety, words=[], sound_keys=[], rhyme_keys=[]))
    common_words = CommonWords(row)
    _cached_indexes[variety] = (time.monotonic() + INDEX_TTL_SECONDS, common_words)
    return common_words


def clear_common_words_cache() -> None:
    _cached_indexes.clear()
