"""Thumbnails: a frame for video, and a poster of the clip's own waveform for audio."""

from pathlib import Path

import numpy as np
from PIL import Image, ImageDraw, ImageOps

from earshot.alignment import SAMPLE_RATE_HZ
from earshot.text import Language

THUMBNAIL_SIZE = (640, 360)
# Half the bytes of JPEG, which matters in a list of thumbnails on a slow network.
THUMBNAIL_SUFFIX = ".webp"
WEBP_QUALITY = 78

# Top and bottom of the gradient, around the app's colour for each language.
POSTER_COLORS = {
    Language.ENGLISH: ("#4453C9", "#1E2566"),
    Language.SPANISH: ("#C2491D", "#5E2009"),
    Language.FRENCH: ("#0B7285", "#053943"),
    Language.GERMAN: ("#2B7A3D", "#123A1C"),
}
BAR_COUNT = 41
BAR_WIDTH_PIXELS = 6
BAR_PITCH_PIXELS = 12
MAX_BAR_HEIGHT_PIXELS = 170
BAR_OPACITY = 225
# Pillow draws without antialiasing, so the bars are drawn larger and then reduced.
SUPERSAMPLING_FACTOR = 3


def save_frame_thumbnail(frame_path: Path, output_path: Path) -> None:
    with Image.open(frame_path) as frame:
        frame.thumbnail(THUMBNAIL_SIZE, Image.Resampling.LANCZOS)
        frame.save(output_path, quality=WEBP_QUALITY)


def save_waveform_poster(
    pcm_path: Path, start_ms: int, end_ms: int, language: Language, output_path: Path
) -> None:
    top_color, bottom_color = POSTER_COLORS[language]
    gradient = Image.linear_gradient("L").resize(THUMBNAIL_SIZE)
    poster = ImageOps.colorize(gradient, top_color, bottom_color)
    poster.paste("white", mask=_draw_bars(_measure_levels(pcm_path, start_ms, end_ms)))
    poster.save(output_path, quality=WEBP_QUALITY)


def _measure_levels(pcm_path: Path, start_ms: int, end_ms: int) -> list[float]:
    """Return each bar's RMS level, from 0 to 1."""
    samples_per_ms = SAMPLE_RATE_HZ // 1000
    samples = np.memmap(pcm_path, dtype="<i2", mode="r")
    window = samples[start_ms * samples_per_ms : end_ms * samples_per_ms]
    levels = [
        float(np.linalg.norm(part.astype(np.float32))) for part in np.array_split(window, BAR_COUNT)
    ]
    peak = max(levels) or 1.0
    return [level / peak for level in levels]


def _draw_bars(levels: list[float]) -> Image.Image:
    scale = SUPERSAMPLING_FACTOR
    mask = Image.new("L", (THUMBNAIL_SIZE[0] * scale, THUMBNAIL_SIZE[1] * scale))
    draw = ImageDraw.Draw(mask)
    radius = BAR_WIDTH_PIXELS * scale / 2
    for index, level in enumerate(levels):
        x = mask.width / 2 + (index - BAR_COUNT // 2) * BAR_PITCH_PIXELS * scale
        y = mask.height / 2
        half_height = radius + level * MAX_BAR_HEIGHT_PIXELS * scale / 2
        bounds = (x - radius, y - half_height, x + radius, y + half_height)
        draw.rounded_rectangle(bounds, radius - 1, fill=BAR_OPACITY)
    return mask.reduce(scale)
