"""Draws frames from the SVG templates in `art/`, rasterizing each distinct layer once."""

import io
from functools import cache
from pathlib import Path
from typing import NamedTuple

import resvg_py
from jinja2 import Environment, FileSystemLoader, StrictUndefined
from PIL import Image, ImageColor

from sample_generator.animation import FramePose
from sample_generator.characters import Look

ART_DIRECTORY = Path(__file__).parent / "art"
PIXELS_PER_UNIT = 1.2
SHADOW_RGB = (62, 18, 34)
HIGHLIGHT_RGB = (255, 238, 220)


class Region(NamedTuple):
    """A rectangle in the templates' units. Multiples of 5 fall on whole pixels."""

    x: int
    y: int
    width: int
    height: int


FRAME_REGION = Region(0, 0, 640, 360)
HEAD_REGION = Region(185, 0, 270, 320)
EYES_REGION = Region(240, 110, 160, 70)
MOUTH_REGION = Region(280, 185, 80, 60)


def convert_to_pixels(*lengths: int) -> tuple[int, ...]:
    return tuple(round(length * PIXELS_PER_UNIT) for length in lengths)


FRAME_WIDTH_PX, FRAME_HEIGHT_PX = convert_to_pixels(FRAME_REGION.width, FRAME_REGION.height)


def _mix_colors(color: str, target_rgb: tuple[int, int, int], fraction: float) -> str:
    channels = zip(ImageColor.getrgb(color), target_rgb, strict=True)
    return "#" + "".join(f"{round(a + (b - a) * fraction):02x}" for a, b in channels)


_environment = Environment(
    loader=FileSystemLoader(ART_DIRECTORY), undefined=StrictUndefined, auto_reload=False
)
_environment.filters["shade"] = lambda color, fraction: _mix_colors(color, SHADOW_RGB, fraction)
_environment.filters["tint"] = lambda color, fraction: _mix_colors(color, HIGHLIGHT_RGB, fraction)


class FrameRenderer:
    """Renders one character in one scene. Its caches last as long as the instance."""

    def __init__(self, look: Look, scene: str) -> None:
        self._look = look
        self._scene = scene
        self._get_layer = cache(self._rasterize_layer)
        self._get_backdrop = cache(self._compose_backdrop)

    def render_frame(self, pose: FramePose) -> Image.Image:
        tilt = pose.tilt_degrees
        frame = self._get_backdrop(tilt).copy()
        self._draw_layer(frame, "eyes", EYES_REGION, tilt_degrees=tilt, eyes=pose.eyes)
        self._draw_layer(frame, "mouth", MOUTH_REGION, tilt_degrees=tilt, mouth=pose.mouth)
        return frame

    def _compose_backdrop(self, tilt_degrees: float) -> Image.Image:
        """Return all but the eyes and the mouth."""
        backdrop = self._get_layer(f"scenes/{self._scene}", FRAME_REGION).convert("RGB")
        self._draw_layer(backdrop, "back_hair", HEAD_REGION, tilt_degrees=tilt_degrees)
        self._draw_layer(backdrop, "body", FRAME_REGION)
        self._draw_layer(backdrop, "head", HEAD_REGION, tilt_degrees=tilt_degrees)
        return backdrop

    def _draw_layer(self, frame: Image.Image, name: str, region: Region, **pose: object) -> None:
        layer = self._get_layer(name, region, **pose)
        x_px, y_px = convert_to_pixels(region.x, region.y)
        frame.paste(layer, (x_px, y_px), mask=layer)

    def _rasterize_layer(self, name: str, region: Region, **pose: object) -> Image.Image:
        svg = _environment.get_template("document.svg.j2").render(
            layer=f"{name}.svg.j2", view_box=" ".join(map(str, region)), look=self._look, **pose
        )
        width_px, height_px = convert_to_pixels(region.width, region.height)
        png = resvg_py.svg_to_bytes(svg, width=width_px, height=height_px, skip_system_fonts=True)
        return Image.open(io.BytesIO(png)).convert("RGBA")
