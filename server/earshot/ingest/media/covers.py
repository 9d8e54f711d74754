"""Book covers: a patterned cloth binding with a label. A book's id selects colour and pattern."""

from collections.abc import Callable
from hashlib import sha256
from importlib.resources import files
from pathlib import Path
from textwrap import wrap

from PIL import Image, ImageColor, ImageDraw, ImageFont

# The player shows white text at 75% opacity on these, which keeps a contrast above 4.5:1.
COVER_COLORS = ("#853812", "#0a5c6b", "#5b2c6f", "#7a2434", "#2b3a7e", "#1f5c3d", "#33485c")
LABEL_COLOR = "#f8f1e1"
PATTERN_COLOR = (240, 205, 130, 105)
SPINE_SHADOW_COLOR = (0, 0, 0, 70)
WEBP_QUALITY = 75

# Lengths are in pixels of the canvas. Pillow draws without antialiasing, so it is then reduced.
CANVAS_SIZE = (960, 1320)
SUPERSAMPLING_FACTOR = 2
SPINE_WIDTH = 52
PATTERN_PITCH = 152
STROKE_WIDTH = 7
LABEL_BOUNDS = (132, 300, 880, 960)
LABEL_FRAME_INSET = 22
TITLE_BOUNDS = (186, 350, 826, 770)
RULE_BOUNDS = (456, 790, 556, 795)
AUTHOR_BOUNDS = (186, 815, 826, 915)
MAX_TITLE_FONT_SIZE = 116
MAX_AUTHOR_FONT_SIZE = 56
MIN_FONT_SIZE = 32
FONT_SIZE_STEP = 4
MAX_LINE_LENGTH = 36

Bounds = tuple[int, int, int, int]


def _draw_ring(draw: ImageDraw.ImageDraw, x: float, y: float) -> None:
    draw.circle((x, y), PATTERN_PITCH * 0.3, outline=PATTERN_COLOR, width=STROKE_WIDTH)
    draw.circle((x, y), PATTERN_PITCH * 0.08, fill=PATTERN_COLOR)


def _draw_scale(draw: ImageDraw.ImageDraw, x: float, y: float) -> None:
    radius = PATTERN_PITCH / 2
    draw.arc((x - radius, y - radius, x + radius, y + radius), 0, 180, PATTERN_COLOR, STROKE_WIDTH)
    draw.circle((x, y + radius / 2), STROKE_WIDTH, fill=PATTERN_COLOR)


def _draw_star(draw: ImageDraw.ImageDraw, x: float, y: float) -> None:
    tip, waist = PATTERN_PITCH * 0.3, PATTERN_PITCH * 0.07
    half_outline = [(0, -tip), (waist, -waist), (tip, 0), (waist, waist)]
    points = [(x + sign * dx, y + sign * dy) for sign in (1, -1) for dx, dy in half_outline]
    draw.polygon(points, fill=PATTERN_COLOR)


MOTIF_DRAWERS: tuple[Callable[[ImageDraw.ImageDraw, float, float], None], ...] = (
    _draw_ring,
    _draw_scale,
    _draw_star,
)


def select_cover_color(book_id: str) -> str:
    return COVER_COLORS[sha256(book_id.encode()).digest()[0] % len(COVER_COLORS)]


def save_cover(book_id: str, title: str, author: str, output_path: Path) -> None:
    color = select_cover_color(book_id)
    canvas = Image.new("RGB", CANVAS_SIZE, ImageColor.getrgb(color))
    draw = ImageDraw.Draw(canvas, "RGBA")
    _draw_pattern(draw, book_id)
    draw.rectangle((0, 0, SPINE_WIDTH, canvas.height), fill=color)
    draw.rectangle((0, 0, SPINE_WIDTH, canvas.height), fill=SPINE_SHADOW_COLOR)
    _draw_label(draw, color)
    _draw_fitted_text(draw, title, TITLE_BOUNDS, "Bold", MAX_TITLE_FONT_SIZE, color)
    _draw_fitted_text(draw, author, AUTHOR_BOUNDS, "SemiboldIt", MAX_AUTHOR_FONT_SIZE, color)
    canvas.reduce(SUPERSAMPLING_FACTOR).save(output_path, quality=WEBP_QUALITY)


def _draw_pattern(draw: ImageDraw.ImageDraw, book_id: str) -> None:
    draw_motif = MOTIF_DRAWERS[sha256(book_id.encode()).digest()[-1] % len(MOTIF_DRAWERS)]
    width, height = CANVAS_SIZE
    half_pitch = PATTERN_PITCH // 2
    for row, y in enumerate(range(-half_pitch, height + PATTERN_PITCH, half_pitch)):
        for x in range(SPINE_WIDTH + row % 2 * half_pitch, width + half_pitch, PATTERN_PITCH):
            draw_motif(draw, x, y)


def _draw_label(draw: ImageDraw.ImageDraw, color: str) -> None:
    left, top, right, bottom = LABEL_BOUNDS
    inset = LABEL_FRAME_INSET
    draw.rounded_rectangle(LABEL_BOUNDS, inset, fill=LABEL_COLOR)
    frame_bounds = (left + inset, top + inset, right - inset, bottom - inset)
    draw.rectangle(frame_bounds, outline=color, width=STROKE_WIDTH // 2)
    draw.rectangle(RULE_BOUNDS, fill=color)


def _draw_fitted_text(
    draw: ImageDraw.ImageDraw, text: str, bounds: Bounds, style: str, max_size: int, color: str
) -> None:
    """Centre `text` in `bounds`, at the largest size and then the fewest lines that fit."""
    left, top, right, bottom = bounds
    font_path = files("font_source_serif_pro") / "files" / f"SourceSerifPro-{style}.ttf"
    for size in range(max_size, MIN_FONT_SIZE - 1, -FONT_SIZE_STEP):
        font = ImageFont.truetype(str(font_path), size)
        lines = _wrap_text(text, font, right - left)
        max_line_count = (bottom - top) // size
        if len(lines) <= max_line_count and all(font.getlength(x) <= right - left for x in lines):
            break
    if len(lines) > max_line_count:
        lines = [*lines[: max_line_count - 1], "…"]
    center = ((left + right) / 2, (top + bottom) / 2)
    draw.multiline_text(center, "\n".join(lines), color, font, anchor="mm", align="center")


def _wrap_text(text: str, font: ImageFont.FreeTypeFont, max_width: int) -> list[str]:
    """Break lines between words. Only a word above MAX_LINE_LENGTH is split."""
    longest_word_length = min(max(map(len, text.split()), default=1), MAX_LINE_LENGTH)
    for line_length in range(MAX_LINE_LENGTH, longest_word_length - 1, -1):
        lines = wrap(text, line_length)
        if all(font.getlength(line) <= max_width for line in lines):
            break
    return lines
