"""Pictogram figures. `phase` is in radians and one cycle of the movement is 2π."""

import math
from dataclasses import dataclass

from dev.demo.artwork.canvas import WHITE, Canvas, Color, Point, mix_colors

ASPECT_RATIO = 16 / 9
LIMB_WIDTH = 0.05

# The directions of a limb's upper and lower halves in degrees: 0 is down and 90 is right.
Limb = tuple[float, float]


@dataclass(frozen=True)
class Pose:
    torso: float
    arms: tuple[Limb, Limb]
    legs: tuple[Limb, Limb]


def get_running_pose(phase: float) -> Pose:
    swing = math.cos(phase)
    return Pose(
        torso=163,
        arms=((62 * swing, 62 * swing + 85), (-62 * swing, -62 * swing + 65)),
        legs=((15 - 48 * swing, -45 - 48 * swing), (15 + 52 * swing, -35 + 42 * swing)),
    )


def get_swimming_pose(phase: float) -> Pose:
    stroke = -math.degrees(phase)
    kick = 12 * math.cos(2 * phase)
    return Pose(
        torso=100,
        arms=((stroke + 55, stroke + 70), (stroke + 215, stroke + 130)),
        legs=((-82 + kick, -85 + kick), (-82 - kick, -95 - kick)),
    )


def get_dancing_pose(phase: float) -> Pose:
    lift = math.cos(phase / 2)
    return Pose(
        torso=172 - 10 * lift,
        arms=((-85 - 25 * lift, -100 - 25 * lift), (105 + 25 * lift, 120 + 35 * lift)),
        legs=((-55 - 35 * lift, -65 - 40 * lift), (2, 0)),
    )


def get_singing_pose(phase: float) -> Pose:
    sway = math.cos(phase / 2)
    return Pose(
        torso=180 + 3 * sway,
        arms=((-65 - 20 * sway, -95 - 30 * sway), (40, 150)),
        legs=((-14, -8), (14, 6)),
    )


def move_point(origin: Point, degrees: float, length: float) -> Point:
    angle = math.radians(degrees)
    return origin[0] + length * math.sin(angle) / ASPECT_RATIO, origin[1] + length * math.cos(angle)


def draw_limb(canvas: Canvas, origin: Point, limb: Limb, length: float, color: Color) -> None:
    joint = move_point(origin, limb[0], length)
    canvas.draw_line([origin, joint, move_point(joint, limb[1], length)], LIMB_WIDTH, color)


def draw_figure(canvas: Canvas, hip: Point, pose: Pose, shirt: Color, shade: Color) -> None:
    shoulder = move_point(hip, pose.torso, 0.18)
    far_color = mix_colors(WHITE, shade, 0.3)
    draw_limb(canvas, shoulder, pose.arms[0], 0.105, far_color)
    draw_limb(canvas, hip, pose.legs[0], 0.135, far_color)
    draw_limb(canvas, hip, pose.legs[1], 0.135, WHITE)
    canvas.draw_line([hip, shoulder], LIMB_WIDTH * 1.75, shirt)
    draw_limb(canvas, shoulder, pose.arms[1], 0.105, WHITE)
    canvas.draw_disc(move_point(shoulder, pose.torso, 0.105), 0.05, WHITE)
