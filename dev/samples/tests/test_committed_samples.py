"""Checks the committed output against the scripts. None of it needs a synthesizer."""

import json
from itertools import pairwise
from statistics import mean

import pytest

from earshot.phonetics.inventory import PHONEMES
from earshot.text import Language, normalize_phrase
from sample_generator.catalogs import CATALOG_PLANNERS, LEVELS
from sample_generator.recordings import is_recording_current
from sample_generator.scripts import ClipFile, load_scripts

MAX_TOTAL_BYTES = 25_000_000
MIN_CLIPS_PER_TERM = 3

CATALOGS = {name: plan_catalog() for name, plan_catalog in CATALOG_PLANNERS.items()}
STORIES = CATALOGS["stories"]

for_each_catalog = pytest.mark.parametrize("catalog", CATALOGS.values(), ids=CATALOGS)


def load_segments(catalog, transcript_name):
    return json.loads((catalog.output_directory / transcript_name).read_bytes())["segments"]


def load_tokens(catalog, transcript_name):
    segments = load_segments(catalog, transcript_name)
    return [token for segment in segments for token in segment["tokens"]]


def contains_term(text, term):
    return f" {' '.join(normalize_phrase(term))} " in f" {' '.join(normalize_phrase(text))} "


def compute_words_per_minute(segments):
    speaking_ms = sum(segment["endMs"] - segment["startMs"] for segment in segments)
    return sum(len(segment["tokens"]) for segment in segments) * 60_000 / speaking_ms


def compute_words_per_sentence(segments):
    return mean(len(segment["tokens"]) for segment in segments)


@for_each_catalog
def test_every_recording_matches_its_script(catalog):
    stale_names = [
        recording.name
        for recording in catalog.recordings
        if not is_recording_current(recording, catalog.output_directory)
    ]
    assert stale_names == []


@for_each_catalog
def test_manifest_matches_the_scripts(catalog):
    assert json.loads((catalog.output_directory / "manifest.json").read_bytes()) == catalog.manifest


@for_each_catalog
def test_every_item_is_marked_synthetic(catalog):
    assert all(item["synthetic"] is True for item in catalog.manifest)


@for_each_catalog
def test_phonemes_are_inventory_symbols_in_time_order(catalog):
    for recording in catalog.recordings:
        tokens = load_tokens(catalog, recording.transcript_name)
        phonemes = [phoneme for token in tokens for phoneme in token["phonemes"]]
        times_ms = [phoneme[key] for phoneme in phonemes for key in ("startMs", "endMs")]
        assert times_ms == sorted(times_ms), recording.name
        assert {phoneme["symbol"] for phoneme in phonemes} <= PHONEMES.keys(), recording.name


def test_output_stays_within_the_size_limit():
    paths = [path for catalog in CATALOGS.values() for path in catalog.output_directory.rglob("*")]
    assert sum(path.stat().st_size for path in paths) <= MAX_TOTAL_BYTES


def test_each_listed_term_is_in_enough_clips_of_its_accent():
    rare_terms = [
        term
        for clip_file in load_scripts("clips", ClipFile)
        for term in clip_file.terms
        if sum(contains_term(clip.text, term) for clip in clip_file.clips) < MIN_CLIPS_PER_TERM
    ]
    assert rare_terms == []


@pytest.mark.parametrize(("accent", "expected_symbol"), [("UK", "ʃ"), ("US", "s")])
def test_schedule_starts_with_the_sound_of_its_accent(accent, expected_symbol):
    first_symbols = {
        token["phonemes"][0]["symbol"]
        for item in CATALOGS["clips"].manifest
        if item["accent"] == accent
        for token in load_tokens(CATALOGS["clips"], item["transcript"])
        if token["text"] == "schedule"
    }
    assert first_symbols == {expected_symbol}


def test_quiz_evidence_is_a_sentence_of_its_story():
    for story in STORIES.manifest:
        sentences = {segment["text"] for segment in load_segments(STORIES, story["transcript"])}
        assert {question["evidence"] for question in story["quiz"]} <= sentences, story["id"]


def test_vocabulary_is_spoken_in_its_story():
    for story in STORIES.manifest:
        words = {token["text"] for token in load_tokens(STORIES, story["transcript"])}
        assert {entry["word"] for entry in story["vocab"]} <= words, story["id"]


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize("compute_metric", [compute_words_per_minute, compute_words_per_sentence])
def test_story_metric_rises_with_the_level(language, compute_metric):
    values_by_level = [
        [
            compute_metric(load_segments(STORIES, story["transcript"]))
            for story in STORIES.manifest
            if (story["lang"], story["level"]) == (language, level)
        ]
        for level in LEVELS
    ]
    assert all(max(lower) < min(higher) for lower, higher in pairwise(values_by_level))
