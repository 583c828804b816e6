"""Clips, pictures, recordings and scripts for the demo students."""

import os
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from dev.demo.accounts import get_demo_profile
from dev.demo.artwork import files
from dev.demo.artwork.canvas import PALETTES
from dev.demo.artwork.scenes import SCENES
from dev.demo.students import CREATIVE, OTHER_STUDENTS, STUDENT, DemoStudent
from marquee.core.settings import get_settings
from marquee.media.files import MediaVariant, get_variant_path
from marquee.media.processing.results import OutputPaths
from marquee.models.media import MediaItem, MediaKind, MediaStatus
from marquee.profiles.derived import refresh_profile

VIDEO, AUDIO = MediaKind.VIDEO, MediaKind.AUDIO
IMAGE, DOCUMENT = MediaKind.IMAGE, MediaKind.DOCUMENT
CLIP_DURATIONS_SECONDS = (48, 36, 28, 42)
# Some rosters should show students who still need help.
STUDENTS_WITHOUT_MEDIA = {"Chloe Nguyen", "Harper Quinn", "Diego Fuentes", "Wyatt Dunn"}

# The kind, title and scene of each item. The first item is featured.
Portfolio = list[tuple[MediaKind, str, str]]


def build_athlete_portfolio(scene_name: str, *video_titles: str) -> Portfolio:
    return [
        *((VIDEO, title, scene_name) for title in video_titles),
        (IMAGE, "Game day", scene_name),
    ]


DEFAULT_PORTFOLIO = build_athlete_portfolio("track", "Season highlights", "Regional final")
MUSIC_PORTFOLIO: Portfolio = [(VIDEO, "Spring recital", "music"), (AUDIO, "Étude in C", "")]
GALLERY_PORTFOLIO: Portfolio = [
    (IMAGE, title, "landscape") for title in ("First light", "High desert", "After the rain")
]
PORTFOLIOS: dict[str, Portfolio] = {
    "soccer": build_athlete_portfolio("field", "Fall season highlights", "State semifinal"),
    "basketball": build_athlete_portfolio("court", "Junior year highlights"),
    "swimming": build_athlete_portfolio("pool", "200 free final"),
    "musical_theatre": [
        (VIDEO, "Ballad, 32 bars", "stage"),
        (VIDEO, "Dance call", "dance"),
        (VIDEO, "Monologue", "stage"),
        (AUDIO, "Up-tempo", ""),
        (DOCUMENT, "Original scene", ""),
    ],
    "acting": [(VIDEO, "Contemporary monologue", "stage"), (DOCUMENT, "Original scene", "")],
    "voice": [(VIDEO, "Caro mio ben", "stage"), (AUDIO, "Warm-up with piano", "")],
    "dance": [(VIDEO, "Contemporary solo", "dance"), (IMAGE, "Winter showcase", "dance")],
    "instrumental_music": MUSIC_PORTFOLIO,
    "composition": MUSIC_PORTFOLIO,
    "visual_art": GALLERY_PORTFOLIO,
    "photography": GALLERY_PORTFOLIO,
    "film": [(VIDEO, "Short film: Ridgeline", "landscape"), (DOCUMENT, "Screenplay", "")],
    "animation": [(VIDEO, "Run cycle", "track"), (IMAGE, "Background study", "landscape")],
    "writing": [(DOCUMENT, "The Last Bus", "")],
}


@dataclass(frozen=True)
class Asset:
    """Generated files, which every item that uses them shares through hard links."""

    kind: MediaKind
    scene_name: str
    palette_index: int

    @property
    def duration_sec(self) -> int | None:
        if self.kind == VIDEO:
            return CLIP_DURATIONS_SECONDS[self.palette_index]
        return files.RECORDING_DURATION_SECONDS if self.kind == AUDIO else None

    def get_paths(self, directory: Path) -> OutputPaths:
        name = f"{self.kind}-{self.scene_name}-{self.palette_index}"
        return OutputPaths(file=directory / name, poster=directory / f"{name}-poster")


def write_asset(asset: Asset, directory: Path) -> None:
    paths = asset.get_paths(directory)
    if asset.kind == AUDIO:
        files.write_recording(paths.file)
    elif asset.kind == DOCUMENT:
        files.write_script(paths.file)
    else:
        scene, palette = SCENES[asset.scene_name], PALETTES[asset.palette_index]
        files.write_picture(scene, palette, paths)
        if asset.duration_sec:
            files.write_clip(scene, palette, asset.duration_sec, paths.file)


def plan_items(student: DemoStudent, student_index: int) -> list[tuple[str, Asset]]:
    """Neighbors in a list get different palettes."""
    portfolio = PORTFOLIOS.get(student.discipline, DEFAULT_PORTFOLIO)
    return [
        (
            title,
            Asset(kind, scene_name, (student_index + index) % len(PALETTES) if scene_name else 0),
        )
        for index, (kind, title, scene_name) in enumerate(portfolio)
    ]


def add_item(
    session: Session, profile_id: UUID, title: str, asset: Asset, sort_index: int, directory: Path
) -> None:
    paths = asset.get_paths(directory)
    item = MediaItem(
        profile_id=profile_id,
        kind=asset.kind,
        title=title,
        storage_key=uuid4().hex,
        duration_sec=asset.duration_sec,
        size_bytes=paths.file.stat().st_size,
        featured=sort_index == 0,
        sort_index=sort_index,
        status=MediaStatus.READY,
    )
    session.add(item)
    file_path = get_variant_path(item, MediaVariant.FILE)
    file_path.parent.mkdir(parents=True)
    os.link(paths.file, file_path)
    if paths.poster.exists():
        os.link(paths.poster, get_variant_path(item, MediaVariant.POSTER))


def seed_media(session: Session) -> None:
    plans = {
        student.name: plan_items(student, index)
        for index, student in enumerate([CREATIVE, STUDENT, *OTHER_STUDENTS], start=-1)
        if student.name not in STUDENTS_WITHOUT_MEDIA
    }
    assets = {asset for plan in plans.values() for _, asset in plan}
    with TemporaryDirectory(dir=get_settings().media_directory) as directory_name:
        directory = Path(directory_name)
        with ThreadPoolExecutor() as executor:
            list(executor.map(lambda asset: write_asset(asset, directory), assets))
        for student_name, plan in plans.items():
            profile_id = get_demo_profile(session, student_name).id
            for sort_index, (title, asset) in enumerate(plan):
                add_item(session, profile_id, title, asset, sort_index, directory)
            refresh_profile(session, profile_id, is_visible_change=False)
