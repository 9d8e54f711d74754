"""Writes that other apps make to the lexicon."""

from collections.abc import Iterable

from django.db import transaction

from earshot.lexicon.models import PronunciationOverride
from earshot.lexicon.records import OverrideDraft
from earshot.phonetics.ipa import parse_ipa
from earshot.text import normalize_word

__all__ = ["OverrideDraft", "replace_overrides"]


def replace_overrides(drafts: Iterable[OverrideDraft]) -> None:
    """Atomically replace every pronunciation override. The caller owns the audio files.

    Raises:
        InvalidIpaError: If the `ipa` of a draft is empty or has an unknown symbol.
    """
    overrides = []
    for draft in drafts:
        parse_ipa(draft.ipa, draft.language, draft.accent)
        overrides.append(
            PronunciationOverride(
                language=draft.language,
                accent=draft.accent,
                term=draft.term,
                norm=normalize_word(draft.term),
                ipa=draft.ipa,
                audio_name=draft.audio_name,
            )
        )
    with transaction.atomic():
        PronunciationOverride.objects.all().delete()
        PronunciationOverride.objects.bulk_create(overrides)
