"""Fetch the entries that a batch of terms needs, and choose among their spellings."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from operator import itemgetter

from earshot.api.database import fetch_rows
from earshot.lexicon.records import EntryRecord, EntrySource, Sense
from earshot.text import Language, normalize_spelling, normalize_word

_SOURCE_PRECEDENCE: tuple[str, ...] = (
    EntrySource.FUNCTION_WORDS,
    EntrySource.WIKTEXTRACT,
    EntrySource.PACKAGES,
)
# Only WordNet orders its senses by frequency, so in English it stays ahead of Wiktionary.
_ENGLISH_SOURCE_PRECEDENCE = (
    EntrySource.FUNCTION_WORDS,
    EntrySource.PACKAGES,
    EntrySource.WIKTEXTRACT,
)
_UNRANKED = float("inf")

# The columns after `senses` are in the order of the fields of EntryRecord.
_SELECT_ENTRIES = """
    SELECT
        id, norm, senses,
        spelling, source, frequency_rank, cefr_level, pronunciations, uk_pronunciations, lemmas,
        synonyms
    FROM lexicon_entry
    WHERE language = %(language)s AND norm = ANY(%(norms)s::text[])
"""


class EntrySet:
    """Entries of one language by norm. Every method but `fetch` works in memory."""

    def __init__(self, language: Language) -> None:
        self.language = language
        self._records_by_norm: defaultdict[str, list[EntryRecord]] = defaultdict(list)

    def fetch(self, spellings: Collection[str]) -> None:
        """Load the entries of `spellings` and of their lemmas, in at most two queries."""
        records = self._fetch_missing(spellings)
        self._fetch_missing([lemma for record in records for lemma in record.lemmas])

    def get_exact(self, spelling: str) -> list[EntryRecord]:
        """Return the entries with exactly this `spelling`, in order of source precedence."""
        return [record for record in self._get_by_norm(spelling) if record.spelling == spelling]

    def find(self, spelling: str, *, is_case_reliable: bool = False) -> list[EntryRecord]:
        """Return the entries of `spelling` in any case, the likeliest first.

        A spelling that has none (`ecole`) resolves to the commonest with its norm (`école`).
        With `is_case_reliable`, the entries in the same case as `spelling` come first.
        """
        candidates = self._get_by_norm(spelling)
        lower_spelling = normalize_spelling(spelling)
        if not any(_is_entry_for(record, spelling) for record in candidates):
            lower_spelling = self._resolve_spelling(lower_spelling, candidates)
        matches = [record for record in candidates if record.spelling.lower() == lower_spelling]
        usual_spellings = {record.spelling for record in matches if record.frequency_rank}
        is_capitalized = not spelling.islower()
        return sorted(
            matches,
            key=lambda record: (
                is_case_reliable and record.is_capitalized != is_capitalized,
                record.spelling not in usual_spellings,
                record.is_capitalized,
            ),
        )

    @staticmethod
    def _resolve_spelling(lower_spelling: str, candidates: list[EntryRecord]) -> str:
        # Norms omit spaces, but `a part` is not `apart`.
        word_count = len(lower_spelling.replace("-", " ").split())
        usual_record = min(
            (
                record
                for record in candidates
                if len(record.spelling.replace("-", " ").split()) == word_count
            ),
            key=lambda record: record.frequency_rank or _UNRANKED,
            default=None,
        )
        return usual_record.spelling.lower() if usual_record else lower_spelling

    def _get_by_norm(self, spelling: str) -> list[EntryRecord]:
        return self._records_by_norm.get(normalize_word(spelling), [])

    def _fetch_missing(self, spellings: Collection[str]) -> list[EntryRecord]:
        norms = {normalize_word(spelling) for spelling in spellings} - self._records_by_norm.keys()
        if not norms:
            return []
        self._records_by_norm.update({norm: [] for norm in norms})
        is_english = self.language == Language.ENGLISH
        precedence = _ENGLISH_SOURCE_PRECEDENCE if is_english else _SOURCE_PRECEDENCE
        rows = fetch_rows(_SELECT_ENTRIES, {"language": str(self.language), "norms": list(norms)})
        records = []
        for _, norm, senses, *columns in sorted(rows, key=itemgetter(0)):
            record = EntryRecord(*columns)
            record.senses = [Sense(*sense) for sense in senses or ()]
            self._records_by_norm[norm].append(record)
            records.append(record)
        for norm in norms:
            self._records_by_norm[norm].sort(key=lambda record: precedence.index(record.source))
        return records


def _is_entry_for(record: EntryRecord, spelling: str) -> bool:
    """An acronym counts only if it is typed as one: `ete` is `été`, not `ETE`."""
    if record.spelling.isupper() and not spelling.isupper():
        return False
    has_content = record.has_meaning or bool(record.pronunciations)
    return has_content and record.spelling.lower() == normalize_spelling(spelling)


def get_frequency_rank(records: Iterable[EntryRecord]) -> int | None:
    return next((record.frequency_rank for record in records if record.frequency_rank), None)
