"""Checks the guides' committed audio and clips. None of it needs a synthesizer."""

import json

import pytest

from earshot.guides.content import DEFAULT_CONTENT_DIRECTORY, read_guides
from earshot.phonetics.ipa import parse_variety_ipa
from earshot.phonetics.symbols import Variety
from sample_generator.catalogs import plan_guide_clips
from sample_generator.guide_audio import list_guide_pronunciations
from sample_generator.ipa_voice import convert_to_x_sampa

MIN_TERMS_PER_GUIDE = 5

CATALOG = plan_guide_clips()


@pytest.mark.parametrize(
    ("word", "ipa", "variety", "expected"),
    [
        ("Hermès", "ɛɹˈmɛz", Variety.ENGLISH_US, r'Er\\."mEz'),
        ("huevo", "ˈweβo", Variety.SPANISH, '"u_^e.Bo'),
        ("Öl", "øːl", Variety.GERMAN, '"?2:l'),
        ("Tür", "tyːɐ̯", Variety.GERMAN, '"ty:6_^'),
    ],
)
def test_ipa_is_converted_to_x_sampa(word, ipa, variety, expected):
    assert convert_to_x_sampa(word, parse_variety_ipa(ipa, variety), variety) == expected


def test_sound_that_the_voice_lacks_is_refused():
    phonemes = parse_variety_ipa("lɒx", Variety.ENGLISH_UK)

    with pytest.raises(ValueError, match="no sound for 'x'"):
        convert_to_x_sampa("loch", phonemes, Variety.ENGLISH_UK)


def test_audio_files_are_those_of_the_current_ipa():
    expected_paths = {
        DEFAULT_CONTENT_DIRECTORY / item.audio_path for item in list_guide_pronunciations()
    }

    assert set(DEFAULT_CONTENT_DIRECTORY.rglob("*.m4a")) == expected_paths


@pytest.mark.parametrize("guide_id", read_guides(DEFAULT_CONTENT_DIRECTORY))
def test_clips_cover_enough_entries_of_each_guide(guide_id):
    voiced_terms = {
        term
        for recording in CATALOG.recordings
        if guide_id in recording.name
        for term in recording.character.voice.ipa_by_term
    }

    assert len(voiced_terms) >= MIN_TERMS_PER_GUIDE


@pytest.mark.parametrize("recording", CATALOG.recordings, ids=lambda recording: recording.name)
def test_terms_in_a_clip_have_the_phonemes_of_their_entries(recording):
    transcript = json.loads((CATALOG.output_directory / recording.transcript_name).read_bytes())
    symbols_by_word = {
        token["text"].lower(): tuple(phoneme["symbol"] for phoneme in token["phonemes"])
        for segment in transcript["segments"]
        for token in segment["tokens"]
    }

    assert recording.character.voice.known_symbols.items() <= symbols_by_word.items()
