import pytest

from earshot.clips.selectors import search_clips
from earshot.clips.tests.factories import build_clip_draft, create_recording
from earshot.text import Accent, Language

pytestmark = pytest.mark.django_db


def get_source_ids(term, language=Language.ENGLISH):
    return [hit.clip.source.id for hit in search_clips(term, language).hits]


@pytest.mark.parametrize("text", ["water", "a glass of cold water"])
def test_order_is_real_then_verified_then_video_then_quality(text):
    last_index = len(text.split()) - 1
    create_recording(build_clip_draft(text, quality=1), id="synthetic", is_synthetic=True)
    create_recording(build_clip_draft(text, quality=1, is_verified=False), id="unverified clip")
    create_recording(build_clip_draft(text, [last_index], quality=1), id="unverified word")
    create_recording(build_clip_draft(text, quality=1, has_video=False), id="audio")
    create_recording(build_clip_draft(text, quality=0.2), id="poor video")
    create_recording(build_clip_draft(text, quality=0.8), id="good video", accent=Accent.AU)

    assert get_source_ids(text) == [
        "good video",
        "poor video",
        "audio",
        "unverified word",
        "unverified clip",
        "synthetic",
    ]


@pytest.mark.parametrize("template", ["{}", "un {} nuevo", "este es un buen {}"])
@pytest.mark.parametrize(("typed", "other"), [("año", "ano"), ("ano", "año")])
def test_spelling_as_typed_ranks_first(template, typed, other):
    for word, quality in (other, 1), (typed, 0):
        clip = build_clip_draft(template.format(word), quality=quality)
        create_recording(clip, id=word, language=Language.SPANISH)

    assert get_source_ids(template.format(typed), Language.SPANISH) == [typed, other]


def test_clip_with_both_spellings_is_one_hit_at_the_typed_one():
    create_recording("schon schön", language=Language.GERMAN)

    assert [hit.token_index for hit in search_clips("schön", Language.GERMAN).hits] == [1]


def test_speakers_take_turns():
    for speaker, quality in ("Ada", 0.9), ("Ada", 0.8), ("Ada", 0.7), ("Ben", 0.2), ("Ben", 0.1):
        create_recording(build_clip_draft("water", quality=quality), speaker=speaker)

    hits = search_clips("water", Language.ENGLISH).hits

    assert [hit.clip.source.speaker for hit in hits] == ["Ada", "Ben", "Ada", "Ben", "Ada"]


def test_recording_with_more_hits_than_the_cap_does_not_hide_other_speakers():
    create_recording(*[build_clip_draft("a", quality=1)] * 1100, id="long")
    create_recording(build_clip_draft("a", quality=0), id="short")

    assert get_source_ids("a")[:3] == ["long", "short", "long"]
