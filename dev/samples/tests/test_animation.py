from PIL import ImageChops

from earshot.text import Segment, TimedPhoneme, Token
from sample_generator.animation import FRAME_MS, RESTING_MOUTH, compute_poses
from sample_generator.characters import CHARACTERS
from sample_generator.rendering import MOUTH_REGION, FrameRenderer, convert_to_pixels


def compute_word_poses(*phonemes):
    token = Token("word", "word", phonemes[0].start_ms, phonemes[-1].end_ms, phonemes)
    segment = Segment("word", token.start_ms, token.end_ms, (token,))
    return compute_poses([segment], duration_ms=6000, seed="test")


def test_mouth_rests_during_silence():
    poses = compute_word_poses(TimedPhoneme("ɑ", 400, 800))
    assert poses[0].mouth == poses[-1].mouth == RESTING_MOUTH


def test_mouth_opens_for_an_open_vowel():
    poses = compute_word_poses(TimedPhoneme("ɑ", 400, 800))
    assert poses[600 // FRAME_MS].mouth.openness == 1


def test_lips_close_for_a_bilabial_shorter_than_a_frame():
    poses = compute_word_poses(
        TimedPhoneme("ɑ", 400, 600), TimedPhoneme("m", 600, 630), TimedPhoneme("ɑ", 630, 800)
    )
    assert min(pose.mouth.openness for pose in poses[500 // FRAME_MS : 700 // FRAME_MS]) == 0


def test_speaker_blinks():
    poses = compute_word_poses(TimedPhoneme("ɑ", 400, 800))
    assert {0, 1} <= {pose.eyes.openness for pose in poses}


def test_opening_the_mouth_changes_only_pixels_inside_its_region():
    pose = compute_word_poses(TimedPhoneme("ɑ", 400, 800))[600 // FRAME_MS]
    renderer = FrameRenderer(CHARACTERS["Hazel"].look, "cafe")
    open_frame = renderer.render_frame(pose)
    closed_frame = renderer.render_frame(pose._replace(mouth=RESTING_MOUTH))

    left, top, right, bottom = ImageChops.difference(open_frame, closed_frame).getbbox()

    x, y, width, height = convert_to_pixels(*MOUTH_REGION)
    assert x < left < right < x + width
    assert y < top < bottom < y + height
