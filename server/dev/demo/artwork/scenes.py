"""Each scene is a still backdrop and a foreground that moves with `phase`."""

import math
from collections.abc import Callable
from dataclasses import dataclass
from random import Random

from PIL import Image

from dev.demo.artwork import figures
from dev.demo.artwork.canvas import (
    INK,
    WHITE,
    Canvas,
    Palette,
    Point,
    create_gradient,
    mix_colors,
    trace_circle,
)

HORIZON = 0.5


@dataclass(frozen=True)
class Scene:
    draw_backdrop: Callable[[Canvas, Palette], None]
    draw_foreground: Callable[[Canvas, Palette, float], None]


def draw_stands(canvas: Canvas, palette: Palette) -> None:
    random = Random(1)
    canvas.draw_polygon([(0, 0.24), (1, 0.3), (1, 1), (0, 1)], palette.dark, 0.6)
    for _ in range(260):
        color = random.choice([WHITE, palette.light, palette.highlight])
        center = (random.random(), random.uniform(0.31, HORIZON))
        canvas.draw_disc(center, random.uniform(0.006, 0.016), color, random.uniform(0.1, 0.45))
    for center in ((0.1, 0.1), (0.33, 0.12), (0.69, 0.14), (0.92, 0.15)):
        for radius in (0.16, 0.11, 0.07, 0.045):
            canvas.draw_disc(center, radius, WHITE, 0.1)
        canvas.draw_disc(center, 0.022, WHITE)
    canvas.blur(0.008)
    ground = mix_colors(palette.light, palette.dark, 0.45)
    canvas.draw_polygon([(0, HORIZON), (1, HORIZON), (1, 1), (0, 1)], ground)


def draw_field(canvas: Canvas, palette: Palette) -> None:
    draw_stands(canvas, palette)
    for index in range(-8, 8, 2):
        far, near = 0.5 + index * 0.07, 0.5 + index * 0.2
        stripe = [(far, HORIZON), (far + 0.07, HORIZON), (near + 0.2, 1), (near, 1)]
        canvas.draw_polygon(stripe, palette.dark, 0.22)
    line_color = mix_colors(palette.light, WHITE, 0.3)
    canvas.draw_line([(0, 0.53), (1, 0.53)], 0.005, line_color)
    canvas.draw_line(trace_circle((0.5, 0.76), 0.34, 0.14), 0.007, line_color)


def draw_lanes(canvas: Canvas, palette: Palette) -> None:
    draw_stands(canvas, palette)
    for y in (0.53, 0.59, 0.7, 0.9):
        line_color = mix_colors(palette.light, WHITE, 0.3)
        canvas.draw_line([(0, y), (1, y + (y - HORIZON) * 0.2)], y * 0.011, line_color)


def draw_stage(canvas: Canvas, palette: Palette) -> None:
    canvas.draw_polygon([(0, 0), (1, 0), (1, 1), (0, 1)], palette.dark, 0.65)
    for index in range(0, 24, 2):
        canvas.draw_polygon(trace_rectangle(index / 24, (index + 1) / 24, 0, 0.72), INK, 0.16)
    canvas.draw_polygon(trace_rectangle(0, 1, 0.72, 1), INK, 0.55)
    for x, color in ((0.08, palette.light), (0.92, palette.highlight), (0.5, WHITE)):
        canvas.draw_polygon([(x - 0.02, 0), (x + 0.02, 0), (0.7, 0.8), (0.3, 0.8)], color, 0.17)
    canvas.draw_polygon(trace_circle((0.5, 0.81), 0.22, 0.07), palette.light, 0.75)
    canvas.blur(0.008)


def trace_rectangle(left: float, right: float, top: float, bottom: float) -> list[Point]:
    return [(left, top), (right, top), (right, bottom), (left, bottom)]


def draw_runner(canvas: Canvas, palette: Palette, phase: float) -> None:
    canvas.draw_polygon(trace_circle((0.49, 0.82), 0.11, 0.02), INK, 0.3)
    hip = (0.48, 0.54 - 0.015 * math.cos(2 * phase))
    figures.draw_figure(
        canvas, hip, figures.get_running_pose(phase), palette.highlight, palette.dark
    )


def draw_dribbler(canvas: Canvas, palette: Palette, phase: float) -> None:
    draw_runner(canvas, palette, phase)
    center = (0.66 - 0.03 * math.cos(phase), 0.77 - 0.02 * abs(math.sin(phase)))
    canvas.draw_disc(center, 0.045, WHITE)
    for index in range(3):
        patch = figures.move_point(center, index * 120 - math.degrees(phase), 0.026)
        canvas.draw_disc(patch, 0.012, palette.dark)


def draw_ball_handler(canvas: Canvas, palette: Palette, phase: float) -> None:
    draw_runner(canvas, palette, phase)
    canvas.draw_disc((0.64, 0.77 - 0.32 * abs(math.cos(phase / 2))), 0.05, palette.highlight)


def draw_swimmer(canvas: Canvas, palette: Palette, phase: float) -> None:
    pose = figures.get_swimming_pose(phase)
    figures.draw_figure(canvas, (0.49, 0.63), pose, palette.highlight, palette.dark)
    for depth in (0.64, 0.72, 0.84):
        wave = [(x / 60, depth + 0.014 * math.sin(x * 0.7 + phase + depth * 40)) for x in range(61)]
        canvas.draw_polygon([*wave, (1, 1), (0, 1)], palette.light, 0.35)


def draw_dancer(canvas: Canvas, palette: Palette, phase: float) -> None:
    pose = figures.get_dancing_pose(phase)
    figures.draw_figure(canvas, (0.5, 0.52), pose, palette.highlight, palette.dark)


def draw_singer(canvas: Canvas, palette: Palette, phase: float) -> None:
    pose = figures.get_singing_pose(phase)
    figures.draw_figure(canvas, (0.49, 0.53), pose, palette.highlight, palette.dark)
    canvas.draw_line([(0.575, 0.82), (0.575, 0.36), (0.55, 0.3)], 0.011, INK)
    canvas.draw_disc((0.545, 0.29), 0.02, INK)


def draw_equalizer(canvas: Canvas, palette: Palette, phase: float) -> None:
    for index in range(-9, 10):
        level = abs(math.cos(index * 1.1 + phase / 2)) * 0.6 + 0.4
        half_height = 0.26 * level * math.cos(index / 6.5)
        x = 0.5 + index * 0.032
        color = mix_colors(WHITE, palette.highlight, abs(index) / 7 if abs(index) < 7 else 1)
        canvas.draw_line([(x, 0.45 - half_height), (x, 0.45 + half_height)], 0.03, color)


def draw_sky(canvas: Canvas, palette: Palette) -> None:
    canvas.image.paste(create_gradient(canvas.image.size, palette.light, palette.highlight))
    for radius, opacity in ((0.3, 0.1), (0.21, 0.15), (0.13, 0.95)):
        canvas.draw_disc((0.56, 0.36), radius, WHITE, opacity)


def draw_hills(canvas: Canvas, palette: Palette, phase: float) -> None:
    for layer in range(1, 6):
        offset = math.sin(phase / 2) * layer / 40 + layer * 2 + palette.light[0]
        ridge = [(x / 80, 0.4 + layer * 0.1 + calculate_ridge(x / 11 + offset)) for x in range(81)]
        color = mix_colors(palette.light, palette.dark, layer / 5)
        canvas.draw_polygon([*ridge, (1, 1), (0, 1)], color)


def calculate_ridge(x: float) -> float:
    return 0.055 * math.sin(x) + 0.022 * math.sin(2.7 * x)


SCENES = {
    "field": Scene(draw_field, draw_dribbler),
    "court": Scene(draw_field, draw_ball_handler),
    "track": Scene(draw_lanes, draw_runner),
    "pool": Scene(draw_lanes, draw_swimmer),
    "dance": Scene(draw_stage, draw_dancer),
    "stage": Scene(draw_stage, draw_singer),
    "music": Scene(draw_stage, draw_equalizer),
    "landscape": Scene(draw_sky, draw_hills),
}


def render_backdrop(scene: Scene, palette: Palette, size: tuple[int, int]) -> Image.Image:
    canvas = Canvas(create_gradient(size, palette.light, palette.dark))
    scene.draw_backdrop(canvas, palette)
    return canvas.image


def render_frame(
    scene: Scene, palette: Palette, backdrop: Image.Image, phase: float
) -> Image.Image:
    canvas = Canvas(backdrop.copy())
    scene.draw_foreground(canvas, palette, phase)
    return canvas.image
