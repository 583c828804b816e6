"""Reads the catalog's YAML files and normalizes the text that is matched against them."""

import re
import unicodedata
from pathlib import Path
from typing import Any

import yaml

DATA_DIRECTORY = Path(__file__).parent / "data"


def read_data_file(file_name: str) -> Any:
    return yaml.safe_load((DATA_DIRECTORY / file_name).read_text(encoding="utf-8"))


def normalize_name(text: str) -> str:
    """Returns lower-case ASCII words: "Épée" gives "epee", "Track & Field" "track and field"."""
    ascii_text = unicodedata.normalize("NFKD", text).encode("ascii", "ignore").decode()
    expanded_text = ascii_text.lower().replace("&", " and ").replace("'", "")
    return " ".join(re.findall(r"[a-z0-9]+", expanded_text))
