"""Keeps the Word and NormCount tables in step with the clips."""

from collections import Counter, defaultdict
from collections.abc import Iterable
from dataclasses import dataclass

import orjson
from django.db import connection

from earshot.api.fields import MAX_TERM_LENGTH
from earshot.clips.alphabet import build_sort_key, get_initial_letter
from earshot.clips.models import Clip, Recording
from earshot.text import Language, normalize_spelling

# Both statements lock rows in key order, so that concurrent imports cannot deadlock.
UPSERT_WORDS = """
    INSERT INTO clips_word AS word
    SELECT * FROM json_populate_recordset(NULL::clips_word, %s) ORDER BY language, spelling
    ON CONFLICT (language, spelling) DO UPDATE SET
        clip_count = word.clip_count + excluded.clip_count,
        verified_clip_count = word.verified_clip_count + excluded.verified_clip_count,
        capitalization_balance = word.capitalization_balance + excluded.capitalization_balance,
        capitalized_text = greatest(word.capitalized_text, excluded.capitalized_text COLLATE "C")
"""
UPSERT_NORM_COUNTS = """
    INSERT INTO clips_normcount AS counts
    SELECT * FROM json_populate_recordset(NULL::clips_normcount, %s) ORDER BY language, norm, accent
    ON CONFLICT (language, norm, accent) DO UPDATE SET
        clip_count = counts.clip_count + excluded.clip_count
"""
DELETE_UNUSED_WORDS = """
    DELETE FROM clips_word WHERE clip_count = 0 AND (language, spelling) IN (
        SELECT language, spelling FROM json_populate_recordset(NULL::clips_word, %s)
    )
"""
DELETE_UNUSED_NORM_COUNTS = """
    DELETE FROM clips_normcount WHERE clip_count = 0 AND (language, norm, accent) IN (
        SELECT language, norm, accent FROM json_populate_recordset(NULL::clips_normcount, %s)
    )
"""


@dataclass(slots=True)
class WordChange:
    norm: str = ""
    clip_count: int = 0
    verified_clip_count: int = 0
    capitalization_balance: int = 0
    capitalized_text: str = ""


class VocabularyChange:
    """The net effect of added and removed clips on the counts."""

    def __init__(self) -> None:
        self._words: defaultdict[tuple[str, str], WordChange] = defaultdict(WordChange)
        self._norm_counts: Counter[tuple[str, str, str]] = Counter()
        self._has_removals = False

    def add_clips(self, recording: Recording, clips: Iterable[Clip]) -> None:
        for clip in clips:
            self._count_clip(recording, clip, 1)

    def remove_clips(self, recording: Recording, clips: Iterable[Clip]) -> None:
        for clip in clips:
            self._count_clip(recording, clip, -1)
            self._has_removals = True

    def apply(self) -> None:
        """Write the counts. Call it last: rows of common words stay locked until the commit."""
        words, norm_counts = self._render_words(), self._render_norm_counts()
        with connection.cursor() as cursor:
            cursor.execute(UPSERT_WORDS, [words])
            cursor.execute(UPSERT_NORM_COUNTS, [norm_counts])
            if self._has_removals:
                cursor.execute(DELETE_UNUSED_WORDS, [words])
                cursor.execute(DELETE_UNUSED_NORM_COUNTS, [norm_counts])

    def _count_clip(self, recording: Recording, clip: Clip, sign: int) -> None:
        norms_by_spelling = {}
        for segment in orjson.loads(clip.transcript_json):
            for token_index, token in enumerate(segment["tokens"]):
                text = token["text"]
                if len(text) > MAX_TERM_LENGTH:
                    continue
                spelling = normalize_spelling(text)
                norms_by_spelling[spelling] = token["norm"]
                # A capital at the start of a sentence says nothing about the word.
                if token_index > 0:
                    self._count_capitalization(
                        self._words[recording.language, spelling], text, sign
                    )

        for spelling, norm in norms_by_spelling.items():
            word = self._words[recording.language, spelling]
            word.norm = norm
            word.clip_count += sign
            word.verified_clip_count += sign * clip.is_verified
        for norm in set(norms_by_spelling.values()):
            self._norm_counts[recording.language, norm, recording.accent] += sign

    @staticmethod
    def _count_capitalization(word: WordChange, text: str, sign: int) -> None:
        if text == text.lower():
            word.capitalization_balance -= sign
        else:
            word.capitalization_balance += sign
            # In code point order, the greatest form has the fewest capitals: `Haus`, not `HAUS`.
            word.capitalized_text = max(word.capitalized_text, text)

    def _render_words(self) -> str:
        rows = []
        for (language, spelling), word in self._words.items():
            sort_key = build_sort_key(spelling, Language(language))
            rows.append(
                {
                    "language": language,
                    "spelling": spelling,
                    "norm": word.norm,
                    "letter": get_initial_letter(sort_key),
                    "sort_key": sort_key,
                    "clip_count": word.clip_count,
                    "verified_clip_count": word.verified_clip_count,
                    "capitalized_text": word.capitalized_text,
                    "capitalization_balance": word.capitalization_balance,
                }
            )
        return orjson.dumps(rows).decode()

    def _render_norm_counts(self) -> str:
        rows = [
            {"language": language, "norm": norm, "accent": accent, "clip_count": clip_count}
            for (language, norm, accent), clip_count in self._norm_counts.items()
        ]
        return orjson.dumps(rows).decode()
