from pathlib import Path

import pytest

from marquee.media.processing.results import OutputPaths


@pytest.fixture
def output_paths(tmp_path: Path) -> OutputPaths:
    return OutputPaths(file=tmp_path / "output", poster=tmp_path / "poster.jpg")
