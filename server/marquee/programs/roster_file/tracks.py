import re

from marquee.catalog.data_files import normalize_name
from marquee.models.profiles import Track

_TRACK_PATTERNS = {
    Track.ATHLETE: re.compile("(?:student ?)?athlet(?:es?|ics?)|sports?"),
    Track.CREATIVE: re.compile("creatives?|(?:(?:fine|performing|visual) )?arts?|artist|performer"),
}


def find_track(value: str) -> Track | None:
    for track, pattern in _TRACK_PATTERNS.items():
        if pattern.fullmatch(normalize_name(value)):
            return track
    return None
