"""Encodes a range of a recording in the delivery format: H.264 and AAC in MP4, with fast start."""

import shutil
from dataclasses import dataclass
from pathlib import Path

from earshot.ingest.media.decoding import (
    DELIVERY_PCM_BYTES_PER_MS,
    DELIVERY_SAMPLE_RATE_HZ,
    DecodedMedia,
)
from earshot.ingest.media.delivery_format import is_delivery_format
from earshot.ingest.media.ffmpeg import build_input_arguments, run_ffmpeg
from earshot.ingest.media.frames import SCALE_FILTER, build_frame_input, build_frame_output
from earshot.ingest.media.probe import VideoStream

MIN_FRAME_RATE = 10
MAX_FRAME_RATE = 30
# A seek downloads from the previous keyframe, which these two limit to about 0.5 s at 4 Mbit/s.
KEYFRAME_INTERVAL_SECONDS = 2
MAX_VIDEO_BIT_RATE = "900k"
VIDEO_QUALITY_CRF = 26
AUDIO_BIT_RATE = "64k"
# A player downloads the whole MP4 index before it starts, and the index grows with the sample
# rate. Speech has next to no sound above 12 kHz.
LONG_AUDIO_MIN_DURATION_MS = 60_000
LONG_AUDIO_SAMPLE_RATE_HZ = 24_000
PEAK_LIMIT = 0.84  # -1.5 dBFS
LIMITER_LOOKAHEAD_MS = 5
# These containers have no index, so a seek lands between keyframes: decoding starts earlier.
UNINDEXED_CONTAINERS = frozenset({"mpeg", "mpegts"})
UNINDEXED_PREROLL_MS = 10_000


@dataclass(frozen=True)
class EncodedMedia:
    path: Path
    # A still for the thumbnail; None for audio.
    frame_path: Path | None


def encode_range(
    media: DecodedMedia,
    start_ms: int,
    end_ms: int,
    output_stem: Path,
    *,
    keep_video: bool = True,
    allow_stream_copy: bool = False,
) -> EncodedMedia:
    """Write `output_stem` plus `.mp4` or `.m4a`, whose time 0 is `start_ms` of the recording.

    A whole recording that is already in the delivery format is copied. With `allow_stream_copy`,
    so is the video track of a part of it.
    """
    video = media.info.video if keep_video else None
    output = EncodedMedia(
        path=output_stem.with_suffix(".mp4" if video else ".m4a"),
        frame_path=output_stem.with_suffix(".ppm") if video else None,
    )
    is_whole = (start_ms, end_ms) == (0, media.duration_ms) and video == media.info.video
    if is_whole and is_delivery_format(media):
        shutil.copyfile(media.info.path, output.path)
        if output.frame_path and media.frame_path.exists():
            shutil.copyfile(media.frame_path, output.frame_path)
        return output

    arguments = _build_audio_input(media, start_ms)
    filter_graph = _build_audio_filter(media, start_ms, end_ms)
    output_arguments = ["-map", "[audio]", "-c:a", "aac", "-aac_coder", "fast"]
    output_arguments += ["-b:a", AUDIO_BIT_RATE, "-map_metadata", "-1", "-map_chapters", "-1"]
    if not video and end_ms - start_ms >= LONG_AUDIO_MIN_DURATION_MS:
        output_arguments += ["-ar", str(LONG_AUDIO_SAMPLE_RATE_HZ)]
    is_video_copied = allow_stream_copy and is_delivery_format(media)
    if video and is_video_copied:
        # The packets start at the previous keyframe; an edit list hides those before start_ms.
        arguments += ["-ss", f"{start_ms}ms", *build_input_arguments(media.info.path)]
        output_arguments += ["-map", f"1:{video.index}", "-c:v", "copy"]
        output_arguments += ["-t", f"{end_ms - start_ms}ms"]
        arguments += build_frame_input(media.info.path, start_ms, end_ms)
    elif video:
        arguments += _build_video_input(media, start_ms)
        filter_graph += (
            f";[1:{video.index}]{_build_video_filter(video, end_ms - start_ms)},split[video][copy];"
            f"[copy]select='gte(t,{(end_ms - start_ms) / 3000})'[frame]"
        )
        output_arguments += ["-map", "[video]", *_build_video_codec_arguments(video)]
    output_arguments += ["-movflags", "+faststart", "-fflags", "+bitexact", output.path.name]
    if video and is_video_copied:
        output_arguments += build_frame_output(2, video, output_stem.with_suffix(".ppm"))
    elif output.frame_path:
        output_arguments += ["-map", "[frame]", "-frames:v", "1", output.frame_path.name]
    run_ffmpeg(
        [*arguments, "-filter_complex", filter_graph, *output_arguments],
        media.info.path,
        output_stem.parent,
    )
    return output


def _build_audio_input(media: DecodedMedia, start_ms: int) -> list[str]:
    return [
        *("-f", "s16le", "-ar", str(DELIVERY_SAMPLE_RATE_HZ), "-ac", "1"),
        *("-skip_initial_bytes", str(start_ms * DELIVERY_PCM_BYTES_PER_MS)),
        *("-i", f"file:{media.delivery_pcm_path}"),
    ]


def _build_audio_filter(media: DecodedMedia, start_ms: int, end_ms: int) -> str:
    gain_db = media.loudness.compute_gain_db(start_ms, end_ms)
    # The limiter delays the signal by its lookahead, which the trim removes.
    return (
        f"[0:a]apad=pad_dur={LIMITER_LOOKAHEAD_MS}ms,volume={gain_db:.2f}dB,"
        f"alimiter=limit={PEAK_LIMIT}:attack={LIMITER_LOOKAHEAD_MS}:level=false,"
        f"atrim=start={LIMITER_LOOKAHEAD_MS}ms:duration={end_ms - start_ms}ms,"
        "asetpts=PTS-STARTPTS[audio]"
    )


def _build_video_input(media: DecodedMedia, start_ms: int) -> list[str]:
    preroll_ms = UNINDEXED_PREROLL_MS if media.info.container in UNINDEXED_CONTAINERS else 0
    seek_ms = max(start_ms - preroll_ms, 0)
    # Frames before start_ms reach the filter with negative times, so that the frame on screen
    # at start_ms is known even when the source's frames are seconds apart.
    return [
        *(("-noaccurate_seek", "-ss", f"{seek_ms}ms") if seek_ms else ()),
        *("-itsoffset", f"{seek_ms - start_ms}ms", "-threads", "1"),
        *build_input_arguments(media.info.path),
    ]


def _build_video_filter(video: VideoStream, duration_ms: int) -> str:
    # tpad holds the last frame when the video track ends before the audio track.
    return (
        f"fps={_get_output_frame_rate(video)}:start_time=0,tpad=stop=-1:stop_mode=clone,"
        f"trim=end={duration_ms}ms,{SCALE_FILTER}"
    )


def _get_output_frame_rate(video: VideoStream) -> float:
    frame_rate = float(video.frame_rate)
    # Halving keeps the motion of 50 and 60 fps sources even.
    while frame_rate > MAX_FRAME_RATE + 1:
        frame_rate /= 2
    return max(frame_rate, MIN_FRAME_RATE)


def _build_video_codec_arguments(video: VideoStream) -> list[str]:
    keyframe_interval = round(_get_output_frame_rate(video) * KEYFRAME_INTERVAL_SECONDS)
    return [
        *("-c:v", "libx264", "-preset", "veryfast", "-crf", str(VIDEO_QUALITY_CRF)),
        *("-maxrate", MAX_VIDEO_BIT_RATE, "-bufsize", MAX_VIDEO_BIT_RATE),
        *("-g", str(keyframe_interval), "-threads", "1"),
    ]
