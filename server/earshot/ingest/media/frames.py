"""ffmpeg arguments that scale frames and extract a still.

A still is an extra input and output of another ffmpeg call, because starting the process costs
more than decoding the frames.
"""

from pathlib import Path

from earshot.ingest.media.ffmpeg import build_input_arguments
from earshot.ingest.media.probe import VideoStream

MAX_LONG_SIDE_PIXELS = 960
CANDIDATE_FRAME_COUNT = 15

# Square pixels, even dimensions, no upscaling. ffmpeg applies a rotation before this filter.
SCALE_FACTOR = f"min(1,{MAX_LONG_SIDE_PIXELS}/max(iw*sar,ih))"
SCALE_FILTER = (
    f"scale=w='2*round(iw*sar*{SCALE_FACTOR}/2)':h='2*round(ih*{SCALE_FACTOR}/2)':out_range=tv,"
    "setsar=1,format=yuv420p"
)


def build_frame_input(source: Path, start_ms: int, end_ms: int) -> list[str]:
    """Read from the last keyframe before the first third of the range ends."""
    time_ms = start_ms + (end_ms - start_ms) // 3
    return ["-noaccurate_seek", "-ss", f"{time_ms}ms", *build_input_arguments(source)]


def build_frame_output(input_index: int, video: VideoStream, frame_path: Path) -> list[str]:
    """Write the most typical of the input's first frames, so not a blink."""
    # Without the trim, ffmpeg decodes this input to its end while it writes the other outputs.
    frame_filter = (
        f"trim=end_frame={CANDIDATE_FRAME_COUNT},setpts=0,"
        f"thumbnail={CANDIDATE_FRAME_COUNT},{SCALE_FILTER}"
    )
    return [
        *("-map", f"{input_index}:{video.index}", "-vf", frame_filter, "-frames:v", "1"),
        frame_path.name,
    ]
