def extract_first_name(display_name: str) -> str:
    return display_name.partition(" ")[0]
