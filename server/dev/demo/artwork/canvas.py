"""Drawing primitives in unit coordinates: (0, 0) is the top left and (1, 1) the bottom right."""

import math
from collections.abc import Sequence
from dataclasses import dataclass

from PIL import Image, ImageDraw, ImageFilter

Point = tuple[float, float]
Color = tuple[int, int, int]

WHITE: Color = (255, 255, 255)
INK: Color = (24, 23, 39)


@dataclass(frozen=True)
class Palette:
    light: Color
    dark: Color
    highlight: Color


PALETTES = (
    Palette(light=(46, 196, 182), dark=(16, 52, 92), highlight=(243, 196, 75)),
    Palette(light=(79, 157, 222), dark=(38, 32, 120), highlight=(255, 150, 150)),
    Palette(light=(244, 109, 117), dark=(84, 24, 96), highlight=(255, 214, 120)),
    Palette(light=(160, 112, 244), dark=(40, 24, 108), highlight=(110, 236, 220)),
)


def mix_colors(start: Color, end: Color, fraction: float) -> Color:
    red, green, blue = (round(a + (b - a) * fraction) for a, b in zip(start, end, strict=True))
    return red, green, blue


def create_gradient(size: tuple[int, int], top: Color, bottom: Color) -> Image.Image:
    mask = Image.linear_gradient("L").resize(size)
    return Image.composite(Image.new("RGB", size, bottom), Image.new("RGB", size, top), mask)


def trace_circle(center: Point, radius_x: float, radius_y: float) -> list[Point]:
    angles = (math.tau * step / 48 for step in range(49))
    return [
        (center[0] + radius_x * math.cos(a), center[1] + radius_y * math.sin(a)) for a in angles
    ]


class Canvas:
    """Widths and radii are fractions of the image's height."""

    def __init__(self, image: Image.Image) -> None:
        self.image = image
        self._draw = ImageDraw.Draw(image, "RGBA")

    def draw_disc(self, center: Point, radius: float, color: Color, opacity: float = 1) -> None:
        fill = (*color, round(opacity * 255))
        self._draw.circle(self._to_pixels(center), radius * self.image.height, fill)

    def draw_polygon(self, points: Sequence[Point], color: Color, opacity: float = 1) -> None:
        self._draw.polygon([self._to_pixels(p) for p in points], (*color, round(opacity * 255)))

    def draw_line(self, points: Sequence[Point], width: float, color: Color) -> None:
        pixels = [self._to_pixels(point) for point in points]
        self._draw.line(pixels, color, round(width * self.image.height), joint="curve")
        for end in (points[0], points[-1]):
            self.draw_disc(end, width / 2, color)

    def blur(self, radius: float) -> None:
        self.image.paste(self.image.filter(ImageFilter.BoxBlur(radius * self.image.height)))

    def _to_pixels(self, point: Point) -> Point:
        return point[0] * self.image.width, point[1] * self.image.height
