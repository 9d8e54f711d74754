import json

import pytest

from earshot.ingest.errors import IngestError
from earshot.ingest.limits import MAX_TRANSCRIPT_BYTES, MAX_TRANSCRIPT_WORDS
from earshot.ingest.tests.builders import build_segment_json
from earshot.ingest.text_files import read_text_file
from earshot.ingest.transcripts.reader import parse_transcript, read_transcript
from earshot.ingest.transcripts.subtitles import parse_ass, parse_srt_or_webvtt
from earshot.text import Cue, Language


def parse_texts(text, name="talk.txt", language=Language.ENGLISH):
    return [cue.text for cue in parse_transcript(text, name, language).cues]


def build_webvtt(*texts):
    cues = (f"00:0{i}.000 --> 00:0{i + 1}.000\n{text}" for i, text in enumerate(texts))
    return "\n\n".join(["WEBVTT", *cues])


def parse_segments(*segments):
    text = json.dumps({"segments": segments})
    return parse_transcript(text, "talk.json", Language.ENGLISH).timed_segments


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "utf-16-le", "cp1252"])
@pytest.mark.parametrize("line_ending", ["\n", "\r\n", "\r"])
def test_encoding_and_line_endings_do_not_change_the_cues(tmp_path, encoding, line_ending):
    path = tmp_path / "talk.srt"
    lines = ["1", "00:00:01,500 --> 00:00:03,000", "¿Vives aquí,", "señor?"]
    path.write_bytes(line_ending.join(lines).encode(encoding))

    assert read_transcript(path, Language.SPANISH).cues == [Cue("¿Vives aquí, señor?", 1500, 3000)]


def test_webvtt_notes_identifiers_and_markup_are_not_text():
    text = (
        "WEBVTT\n\nintro\n00:01.000 --> 00:02.000 align:end\n"
        "<v Ann>Salt <00:01.500>&amp; pepper\n\n"
        "NOTE checked\nby ear\n\nsecond cue\n00:02.000 --> 00:03.000\n<i>to taste</i>\n"
    )

    assert parse_texts(text, "talk.vtt") == ["Salt & pepper", "to taste"]


def test_a_number_on_a_cues_last_line_is_text():
    assert parse_texts(build_webvtt("It was\n1984", "then")) == ["It was 1984", "then"]


def test_ass_fields_follow_the_format_line():
    text = "[Events]\nFormat: Start, End, Text\nDialogue: 0:00:01.50,0:00:02.00,{\\i1}Yes,\\Nsir"

    assert parse_transcript(text, "talk.ass", Language.ENGLISH).cues == [
        Cue("Yes, sir", 1500, 2000)
    ]


def test_an_invalid_timing_line_is_named():
    text = "1\n00:00:01,000 --> 00:00:02,000\nOne\n\n2\n00:00:03,000 -> 00:00:04,000\nTwo"

    with pytest.raises(IngestError, match=r"talk\.srt: line 6 is not a valid timing line"):
        parse_texts(text, "talk.srt")


def test_rolling_captions_keep_each_spoken_line_once():
    text = build_webvtt("no<c> way</c>", "no way", "no way\nno way", "no way", "no way\nreally")

    assert parse_texts(text) == ["no way", "no way", "really"]


def test_a_repeated_cue_is_kept_when_captions_do_not_roll():
    assert parse_texts(build_webvtt("Run!", "Run!")) == ["Run!", "Run!"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("[music] Good morning", "Good morning"),
        ("Good (laughs) morning", "Good morning"),
        ("(door slams)\nGood morning", "Good morning"),
        ("<i>Laughs</i>\nGood morning", "Good morning"),
        ("MUSIC PLAYING\nGood morning", "Good morning"),
        ("She always\nlaughs", "She always laughs"),
        ("Silence!", "Silence!"),
        ("♪ la la la ♪\nGood morning", "Good morning"),
        (">> ANN: Good morning", "Good morning"),
        ("Ann Lee: Good morning. Narrator: She left.", "Good morning. She left."),
        ("Ann: Good morning", "Good morning"),
        ("Result: nothing moved.", "Result: nothing moved."),
        ("- Good morning.\n- Hello.", "Good morning. Hello."),
        ("Wear glasses (not sunglasses).", "Wear glasses (not sunglasses)."),
        ("Remember: it is *very* hot at 11:59.", "Remember: it is very hot at 11:59."),
    ],
)
def test_only_spoken_text_remains(text, expected):
    assert parse_texts(build_webvtt(text)) == [expected]


def test_german_nouns_before_a_colon_are_spoken():
    text = "Großes Problem: Es regnet."

    assert parse_texts(build_webvtt(text), language=Language.GERMAN) == [text]


def test_a_title_with_a_colon_is_spoken_in_plain_text():
    text = "Blue Planet: Oceans was filmed here."

    assert parse_texts(text) == [text]


def test_book_text_becomes_clean_paragraphs():
    text = "It was _very_ well-\nknown--to\nall.\n\n  *    *    *\n\n[Illustration]\n\nThe end.\n"

    assert parse_transcript(text, "01.txt", Language.ENGLISH).cues == [
        Cue("It was very well-known—to all.", starts_paragraph=True),
        Cue("The end.", starts_paragraph=True),
    ]


def test_project_gutenberg_header_and_licence_are_dropped():
    text = "Title\n*** START OF THE EBOOK ***\nA story.\n*** END OF THE EBOOK ***\nLicence"

    assert parse_texts(text) == ["A story."]


@pytest.mark.parametrize("text", [build_webvtt("[music]", "♪"), " \n", "* * *"])
def test_a_transcript_without_words_is_refused(text):
    with pytest.raises(IngestError, match=r"talk\.txt: the transcript has no spoken words"):
        parse_texts(text)


def test_a_transcript_past_the_word_limit_is_refused():
    with pytest.raises(IngestError, match="the limit is 60,000"):
        parse_texts("word " * (MAX_TRANSCRIPT_WORDS + 1))


def test_a_compound_word_timed_token_is_split_as_search_splits_it():
    token = {"text": "left-hand", "startMs": 0, "endMs": 800}
    [segment] = parse_segments(token | {"tokens": [token]})

    assert [(t.norm, t.start_ms, t.end_ms) for t in segment.tokens] == [
        ("left", 0, 400),
        ("hand", 400, 800),
    ]


def test_a_word_timed_elision_keeps_its_apostrophe():
    [segment] = parse_segments(build_segment_json("L'homme dort.", 0))

    assert [token.text for token in segment.tokens] == ["L'", "homme", "dort"]


@pytest.mark.parametrize(
    ("overrides", "message"),
    [
        ({"text": "Goodbye"}, "not in the segment's text"),
        ({"endMs": 100}, "outside the segment's time range"),
        ({"startMs": 900}, "endMs 200 is before startMs 900"),
        ({"tokens": None}, r"segments\.0\.tokens"),
    ],
)
def test_invalid_word_timed_json_names_the_cause(overrides, message):
    with pytest.raises(IngestError, match=message):
        parse_segments(build_segment_json("Hello", 0) | overrides)


def test_every_corpus_subtitle_file_gives_its_expected_cues(corpus_directory):
    directory = corpus_directory / "subtitles"
    actual, expected = {}, {}
    for entry in json.loads((directory / "manifest.json").read_text()):
        parse = parse_ass if entry["format"] == "ass" else parse_srt_or_webvtt
        cues = parse(read_text_file(directory / entry["file"], MAX_TRANSCRIPT_BYTES))
        actual[entry["file"]] = (len(cues), " ".join(cues[0].text.split()))
        expected[entry["file"]] = (entry["expected_cue_count"], entry["expected_first_text"])

    assert actual == expected
