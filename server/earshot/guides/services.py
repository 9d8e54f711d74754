"""Loads a content directory into the database, media storage and the lexicon."""

import hashlib
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from pathlib import Path

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import connection, transaction

from earshot.guides.content import GuideContent, Pronunciation, list_pronunciations, read_guides
from earshot.guides.models import Guide, GuideEntry, GuidePronunciation
from earshot.lexicon.services import OverrideDraft, replace_overrides
from earshot.websocket.notifications import notify_catalog_changed


@dataclass(frozen=True)
class LoadReport:
    guide_count: int
    entry_count: int
    pronunciations_without_audio: list[Pronunciation]


def load_guides(directory: Path) -> LoadReport:
    """Replace all guides and lexicon overrides with those in `directory`, or change nothing.

    Raises:
        GuideContentError: If a file is invalid.
    """
    guides = read_guides(directory)
    pronunciations = [
        pronunciation
        for guide in guides.values()
        for entry in guide.entries
        for pronunciation in list_pronunciations(entry, guide.lang)
    ]
    audio_names: dict[Pronunciation, str] = {}
    previous_audio_names = _list_used_audio_names()
    try:
        with transaction.atomic():
            _lock_guides()
            for pronunciation in pronunciations:
                audio_names[pronunciation] = _store_audio(directory / pronunciation.audio_path)
            _replace_guides(guides, audio_names)
            replace_overrides(
                OverrideDraft(item.term, item.language, item.accent, item.ipa, audio_names[item])
                for item in pronunciations
            )
            notify_catalog_changed()
    finally:
        # After a commit these are the old files, and after a rollback the new ones.
        _delete_unused_audio([*previous_audio_names, *audio_names.values()])
    return LoadReport(
        guide_count=len(guides),
        entry_count=sum(len(guide.entries) for guide in guides.values()),
        pronunciations_without_audio=[item for item in pronunciations if not audio_names[item]],
    )


def _lock_guides() -> None:
    """Make a concurrent load wait for the current transaction. Reads go on."""
    with connection.cursor() as cursor:
        cursor.execute("LOCK TABLE guides_guide IN EXCLUSIVE MODE")


def _store_audio(path: Path) -> str:
    """Return the storage name, which is a hash of the content, or "" if `path` does not exist."""
    if not path.exists():
        return ""
    content = path.read_bytes()
    name = f"guides/{hashlib.sha256(content).hexdigest()[:24]}{path.suffix}"
    if default_storage.exists(name):
        return name
    return default_storage.save(name, ContentFile(content))


def _list_used_audio_names() -> set[str]:
    return set(GuidePronunciation.objects.values_list("audio_name", flat=True))


def _delete_unused_audio(names: Iterable[str]) -> None:
    for name in set(filter(None, names)) - _list_used_audio_names():
        default_storage.delete(name)


def _replace_guides(
    guides: Mapping[str, GuideContent], audio_names: Mapping[Pronunciation, str]
) -> None:
    Guide.objects.all().delete()
    for guide_id, content in guides.items():
        guide = Guide.objects.create(
            id=guide_id,
            language=content.lang,
            topic=content.topic,
            topic_key=content.topic_key,
            position=content.position,
        )
        entries = GuideEntry.objects.bulk_create(
            GuideEntry(
                guide=guide,
                term=entry.term,
                tips=entry.tips,
                mistakes=entry.mistakes,
                is_homograph=entry.is_homograph,
            )
            for entry in content.entries
        )
        GuidePronunciation.objects.bulk_create(
            GuidePronunciation(
                entry=entry,
                accent=pronunciation.accent,
                ipa=pronunciation.ipa,
                respelling=pronunciation.respelling,
                audio_name=audio_names[pronunciation],
            )
            for entry, entry_content in zip(entries, content.entries, strict=True)
            for pronunciation in list_pronunciations(entry_content, content.lang)
        )
