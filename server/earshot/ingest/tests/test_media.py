import re
import subprocess

import pytest
from PIL import Image

from earshot.ingest.errors import IngestError
from earshot.ingest.media import probe
from earshot.ingest.media.decoding import decode_media
from earshot.ingest.media.delivery_format import has_fast_start
from earshot.ingest.media.encoding import encode_range
from earshot.ingest.media.loudness import TARGET_LOUDNESS_LUFS
from earshot.ingest.media.probe import probe_media
from earshot.ingest.tests.builders import (
    FRAME_RATE,
    create_media,
    find_tone_start_ms,
    find_white_frame_ms,
    run_ffmpeg,
)


def encode_file(path, start_ms=0, end_ms=None):
    media = decode_media(probe_media(path), path.parent)
    return encode_range(media, start_ms, end_ms or media.duration_ms, path.parent / "output")


@pytest.fixture(scope="module")
def encoded_video(tmp_path_factory):
    path = tmp_path_factory.mktemp("video") / "source.avi"
    return encode_file(create_media(path, options=["-vf", "scale=1001:751", "-c:v", "mjpeg"]))


def test_video_is_delivered_as_h264_and_aac_with_fast_start(encoded_video):
    info = probe_media(encoded_video.path)

    assert (info.video.codec, info.video.pixel_format) == ("h264", "yuv420p")
    assert info.audio_codec == "aac"
    assert has_fast_start(encoded_video.path)


def test_large_video_is_reduced(encoded_video):
    with Image.open(encoded_video.frame_path) as frame:
        assert frame.size == (960, 720)


def test_quiet_audio_is_raised_to_the_target_loudness(encoded_video):
    command = ["ffmpeg", "-i", encoded_video.path, "-vn", "-af", "ebur128", "-f", "null", "-"]
    log = subprocess.run(command, capture_output=True, text=True, check=True).stderr

    loudness_lufs = float(re.findall(r"I: +(\S+) LUFS", log)[-1])
    assert loudness_lufs == pytest.approx(TARGET_LOUDNESS_LUFS, abs=1)


def test_a_file_in_the_delivery_format_is_not_encoded_again(encoded_video, tmp_path):
    source = tmp_path / "source.mp4"
    source.write_bytes(encoded_video.path.read_bytes())

    assert encode_file(source).path.read_bytes() == source.read_bytes()


@pytest.mark.parametrize("name", ["sparse_keyframes.mp4", "late_start.ts"])
def test_sound_and_picture_keep_their_times_in_a_cut(tmp_path, name):
    source = create_media(tmp_path / name, 4, marker_seconds=2.5, options=["-c:v", "libx264"])
    # MPEG-TS starts with the audio encoder's delay, which is part of the recording's time.
    expected_ms = find_tone_start_ms(source) - 1_730

    output = encode_file(source, start_ms=1_730)

    assert find_tone_start_ms(output.path) == pytest.approx(expected_ms, abs=2)
    assert find_white_frame_ms(output.path) == pytest.approx(expected_ms, abs=1000 / FRAME_RATE)


def test_an_audio_track_that_starts_late_stays_in_sync(tmp_path):
    options = ["-af", "atrim=start=0.4", "-c:a", "flac"]
    source = create_media(tmp_path / "source.mkv", marker_seconds=1, options=options)

    assert find_tone_start_ms(encode_file(source).path) == pytest.approx(1000, abs=2)


@pytest.fixture(scope="module")
def encoded_chapter(tmp_path_factory):
    path = tmp_path_factory.mktemp("chapter") / "source.wav"
    return encode_file(create_media(path, 60, has_video=False, marker_seconds=59))


def test_a_minute_of_a_chapter_has_under_7_kb_before_its_audio(encoded_chapter):
    assert encoded_chapter.path.read_bytes().index(b"mdat") < 7000


def test_a_chapter_keeps_its_times(encoded_chapter):
    assert find_tone_start_ms(encoded_chapter.path) == pytest.approx(59_000, abs=2)


def test_cover_art_is_not_video(tmp_path):
    Image.new("RGB", (16, 16)).save(tmp_path / "cover.png")
    inputs = ["-f", "lavfi", "-i", "sine=d=1", "-i", tmp_path / "cover.png"]
    run_ffmpeg(*inputs, "-map", "0", "-map", "1", tmp_path / "song.mp3")

    assert probe_media(tmp_path / "song.mp3").video is None


def test_media_without_audio_is_refused(tmp_path):
    with pytest.raises(IngestError, match=r"mute\.mp4: the file has no audio track"):
        probe_media(create_media(tmp_path / "mute.mp4", options=["-an"]))


def test_a_truncated_file_is_refused(tmp_path):
    path = create_media(
        tmp_path / "cut.m4a", 9, has_video=False, options=["-movflags", "faststart"]
    )
    path.write_bytes(path.read_bytes()[: path.stat().st_size // 2])

    with pytest.raises(IngestError, match=r"cut\.m4a: damaged media"):
        decode_media(probe_media(path), tmp_path)


def test_media_past_the_duration_limit_is_refused_before_decoding(create_audio, monkeypatch):
    monkeypatch.setattr(probe, "MAX_DURATION_MS", 1000)

    with pytest.raises(IngestError, match="longer than the limit"):
        probe_media(create_audio("long.wav"))


@pytest.mark.parametrize(
    "playlist",
    [
        "ffconcat version 1.0\nfile other.wav\n",
        "#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXTINF:2,\nother.wav\n#EXT-X-ENDLIST\n",
    ],
)
def test_a_playlist_cannot_make_ffmpeg_read_another_file(tmp_path, create_audio, playlist):
    create_audio("other.wav")
    (tmp_path / "talk.m3u8").write_text(playlist)

    with pytest.raises(IngestError, match="a playlist or image, not a media file"):
        probe_media(tmp_path / "talk.m3u8")
