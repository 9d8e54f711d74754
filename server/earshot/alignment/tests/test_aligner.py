from itertools import pairwise

import pytest

from earshot.alignment import AlignmentError
from earshot.alignment.tests.conftest import PCM_BYTES_PER_MS, decode_recording
from earshot.text import Accent, Cue, Language, normalize_phrase

HARBOR = "The harbor was quiet before the storm arrived."
# The synthesizer's own word boundaries.
HARBOR_STARTS_MS = [176, 379, 803, 1018, 1530, 1974, 2079, 2630]
KITCHEN = "Nobody in the kitchen remembered to buy fresh bread."
MUSEUM = "Our children walked through the museum all afternoon."
UNSPOKEN = "Seven purple giraffes juggled flaming chainsaws."


def list_tokens(segments):
    return [token for segment in segments for token in segment.tokens]


def assert_harbor_starts(segments, offset_ms):
    (segment,) = (segment for segment in segments if segment.text == HARBOR)
    starts_ms = [token.start_ms - offset_ms for token in segment.tokens]
    assert starts_ms == pytest.approx(HARBOR_STARTS_MS, abs=80)


def get_duration_ms(name):
    return len(decode_recording(name)) // PCM_BYTES_PER_MS


def test_word_starts_match_the_reference(align):
    assert_harbor_starts(align(["harbor"], HARBOR), 0)


def test_phonemes_tile_their_word(align):
    for token in list_tokens(align(["harbor"], HARBOR)):
        assert token.phonemes[0].start_ms == token.start_ms
        assert token.phonemes[-1].end_ms == token.end_ms
        assert all(first.end_ms == second.start_ms for first, second in pairwise(token.phonemes))


@pytest.mark.parametrize(
    ("name", "text", "language", "accent", "word", "expected_ipa"),
    [
        ("harbor", HARBOR, "en", "US", "harbor", "h ɑ ɹ b ɚ"),
        ("british", "The schedule is in the car.", "en", "UK", "car", "k ɑː"),
        ("spanish", "Mañana compramos fruta en el mercado.", "es", "none", "Mañana", "m a ɲ a n a"),
        ("french", "L'homme et les amis disent : « Oui ! »", "fr", "none", "les", "l e z"),
        ("german", "Ich finde die Straße sehr schön.", "de", "none", "schön", "ʃ øː n"),
    ],
)
def test_sentence_is_verified_with_ipa_in_the_speakers_accent(
    align, name, text, language, accent, word, expected_ipa
):
    (segment,) = align([name], text, Language(language), Accent(accent))

    tokens = {token.text: token for token in segment.tokens}
    assert (segment.text, segment.is_verified) == (text, True)
    assert [token.norm for token in segment.tokens] == normalize_phrase(text)
    assert " ".join(phoneme.symbol for phoneme in tokens[word].phonemes) == expected_ipa


def test_one_word_recording_is_verified(align):
    (token,) = list_tokens(align(["one-word"], "Water"))

    assert (token.norm, token.is_verified) == ("water", True)


def test_numbers_and_abbreviations_take_the_time_of_their_spoken_form(align):
    written = align(["numbers"], "Dr. Lee opened a 24-hour clinic at 11:59 in 1984.")
    spoken = align(
        ["numbers"],
        "Doctor Lee opened a twenty four hour clinic at eleven fifty nine in nineteen eighty four.",
    )

    first_word_indexes = [0, 1, 2, 3, 4, 6, 7, 8, 9, 12, 13]
    expected_starts_ms = [list_tokens(spoken)[index].start_ms for index in first_word_indexes]
    starts_ms = [token.start_ms for token in list_tokens(written)]
    assert starts_ms == pytest.approx(expected_starts_ms, abs=40)


@pytest.mark.parametrize("cue_offset_ms", [-2000, 2000, 60_000])
def test_cue_offset_does_not_move_words(align, cue_offset_ms):
    start_ms = 2000 + cue_offset_ms
    cues = [
        Cue("The harbor was quiet", start_ms, start_ms + 1500),
        Cue("before the storm arrived.", start_ms + 1500, start_ms + 3100),
    ]

    assert_harbor_starts(align([2000, "harbor"], cues), 2000)


def test_speech_that_the_text_lacks_is_passed_over(align):
    segments = align(["kitchen", "harbor", "museum"], HARBOR)

    assert_harbor_starts(segments, get_duration_ms("kitchen"))


def test_sentence_that_the_speaker_skips_has_no_tokens(align):
    segments = align(["harbor", "museum"], f"{HARBOR} {UNSPOKEN} {MUSEUM}")

    assert [segment.text for segment in segments] == [HARBOR, MUSEUM]


def test_sentence_in_place_of_other_speech_has_no_tokens(align):
    segments = align(["harbor", "kitchen", "museum"], f"{HARBOR} {UNSPOKEN} {MUSEUM}")

    assert [segment.text for segment in segments] == [HARBOR, MUSEUM]


def test_unspoken_word_stays_in_the_text_without_a_token(align):
    text = "The harbor was 静か exceptionally quiet before the storm arrived."

    (segment,) = align(["harbor"], text)

    assert segment.text == text
    assert [token.norm for token in segment.tokens] == normalize_phrase(HARBOR)


@pytest.mark.parametrize(("spoken_word", "written_word"), [("quiet", "crowded"), ("storm", "snow")])
def test_word_in_place_of_another_is_the_only_unverified_one(align, spoken_word, written_word):
    tokens = list_tokens(align(["harbor"], HARBOR.replace(spoken_word, written_word)))

    assert [token.text for token in tokens if not token.is_verified] == [written_word]


def test_words_after_the_first_chunk_keep_their_times(align):
    segments = align(["museum", 30_000, "harbor"], f"{MUSEUM} {HARBOR}")

    assert_harbor_starts(segments, get_duration_ms("museum") + 30_000)


def test_progress_rises_to_completion(align):
    fractions = []

    align(["harbor", 4000, "museum"], f"{HARBOR} {MUSEUM}", on_progress=fractions.append)

    assert all(first < second for first, second in pairwise([0, *fractions]))
    assert fractions[1] < fractions[-1] == pytest.approx(1)


def test_another_sentences_text_is_refused(align):
    with pytest.raises(AlignmentError, match="does not match the audio"):
        align(["harbor"], UNSPOKEN)


def test_long_wrong_transcript_is_refused_with_the_recognized_share(align):
    with pytest.raises(AlignmentError, match=r"\d+% of its 36 words were recognized"):
        align(["harbor", "kitchen"], f"{UNSPOKEN} " * 6)


def test_silence_is_refused(align):
    with pytest.raises(AlignmentError, match="does not match the audio"):
        align([2000], HARBOR)


def test_empty_audio_is_refused(align):
    with pytest.raises(AlignmentError, match="lasts 0 ms"):
        align([], HARBOR)


@pytest.mark.parametrize("transcript", ["", "?!", "静かな港", []])
def test_transcript_without_pronounceable_words_is_refused(align, transcript):
    with pytest.raises(AlignmentError, match="no words"):
        align(["harbor"], transcript)
