"""Puts a student's name in "Given Family" order."""

_GENERATIONAL_SUFFIXES = {"jr", "sr", "ii", "iii", "iv"}


def normalize_full_name(value: str) -> str:
    """Turn "Peña, José" into "José Peña", and keep a suffix such as "Jr." last."""
    parts = [part.strip() for part in value.split(",") if part.strip()]
    suffixes = [part for part in parts[1:] if part.lower().rstrip(".") in _GENERATIONAL_SUFFIXES]
    names = [part for part in parts if part not in suffixes]
    return " ".join([*names[1:], *names[:1], *suffixes])
