"""The made-up students of the demo data."""

from typing import NamedTuple


class DemoStudent(NamedTuple):
    name: str
    discipline: str
    years_to_graduation: int
    city: str
    state: str
    is_girl: bool


STUDENT = DemoStudent("Maya Torres", "soccer", 1, "Austin", "TX", True)
CREATIVE = DemoStudent("Jordan Ellis", "musical_theatre", 0, "Dayton", "OH", False)
YOUNGER_SIBLING = DemoStudent("Leo Torres", "swimming", 6, "Austin", "TX", False)

OTHER_STUDENTS = [
    DemoStudent("Imani Brooks", "soccer", 1, "Macon", "GA", True),
    DemoStudent("Sofia Lindqvist", "soccer", 1, "Duluth", "MN", True),
    DemoStudent("Priya Raman", "soccer", 1, "Fresno", "CA", True),
    DemoStudent("Amara Diallo", "soccer", 1, "Austin", "TX", True),
    DemoStudent("Chloe Nguyen", "soccer", 2, "Round Rock", "TX", True),
    DemoStudent("Riley Novak", "soccer", 1, "Austin", "TX", True),
    DemoStudent("Zoe Park", "soccer", 2, "Cedar Park", "TX", True),
    DemoStudent("Camila Reyes", "soccer", 0, "San Marcos", "TX", True),
    DemoStudent("Harper Quinn", "soccer", 3, "Austin", "TX", True),
    DemoStudent("Mateo Álvarez", "soccer", 1, "Pflugerville", "TX", False),
    DemoStudent("Kwame Asante", "soccer", 2, "Austin", "TX", False),
    DemoStudent("Eli Rosenberg", "soccer", 0, "Georgetown", "TX", False),
    DemoStudent("Diego Fuentes", "soccer", 2, "Buda", "TX", False),
    DemoStudent("Marcus Bell", "basketball", 1, "Memphis", "TN", False),
    DemoStudent("Tasha Greene", "basketball", 0, "Baltimore", "MD", True),
    DemoStudent("Caleb Whitehorse", "cross_country", 2, "Flagstaff", "AZ", False),
    DemoStudent("Nia Campbell", "track_and_field", 1, "Tampa", "FL", True),
    DemoStudent("Tyler Kowalski", "football", 1, "Erie", "PA", False),
    DemoStudent("Sione Tuala", "football", 0, "Provo", "UT", False),
    DemoStudent("Hannah Weiss", "volleyball", 2, "Lincoln", "NE", True),
    DemoStudent("Leilani Kahale", "swimming", 1, "Hilo", "HI", True),
    DemoStudent("Owen Fitzgerald", "baseball", 1, "Worcester", "MA", False),
    DemoStudent("Gabriela Souza", "softball", 2, "Tulsa", "OK", True),
    DemoStudent("Arjun Mehta", "tennis", 0, "Cary", "NC", False),
    DemoStudent("Freya Olsen", "rowing", 1, "Tacoma", "WA", True),
    DemoStudent("Wyatt Dunn", "wrestling", 1, "Ames", "IA", False),
    DemoStudent("Zoë Laurent", "dance", 1, "Lafayette", "LA", True),
    DemoStudent("Malik Thompson", "dance", 0, "Newark", "NJ", False),
    DemoStudent("Elena Petrova", "instrumental_music", 1, "Evanston", "IL", True),
    DemoStudent("Theo Nakamura", "film", 1, "Portland", "OR", False),
    DemoStudent("Aaliyah Carter", "voice", 0, "Detroit", "MI", True),
    DemoStudent("Inés Navarro", "visual_art", 1, "Santa Fe", "NM", True),
    DemoStudent("Samir Haddad", "acting", 1, "Dearborn", "MI", False),
    DemoStudent("Wren Gallagher", "writing", 2, "Burlington", "VT", True),
    DemoStudent("Daniel Cho", "composition", 0, "Irvine", "CA", False),
    DemoStudent("Ruby Castellanos", "musical_theatre", 1, "Orlando", "FL", True),
    DemoStudent("Felix Adeyemi", "photography", 1, "Denver", "CO", False),
    DemoStudent("Mina Farouk", "animation", 2, "Richmond", "VA", True),
]
