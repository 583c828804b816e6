"""The demo recruiter's saved profiles, saved searches and visits."""

from datetime import timedelta

from sqlalchemy.orm import Session

from dev.demo.accounts import get_demo_profile, get_demo_user
from marquee.core.clock import get_now, get_today
from marquee.models.discovery import ProfileVisit, ProspectStatus, SavedProfile, SavedSearch

# Name, status, note, followed, and whether the profile changed after the last visit.
SAVED_STUDENTS = [
    ("Maya Torres", ProspectStatus.CONTACTED, "Switches play under pressure. ID camp?", True, True),
    (
        "Imani Brooks",
        ProspectStatus.EVALUATING,
        "Commands her box. Ask for a full half.",
        True,
        True,
    ),
    ("Sofia Lindqvist", ProspectStatus.WATCHING, "", True, False),
    (
        "Camila Reyes",
        ProspectStatus.OFFERED,
        "Visited in November. Decides by March.",
        False,
        False,
    ),
    ("Zoe Park", ProspectStatus.WATCHING, "Look again after the spring season.", False, False),
    ("Riley Novak", ProspectStatus.ARCHIVED, "Wants to stay in Texas.", False, False),
]
# Recruiter account, student, and days since each visit.
OTHER_VISITS = [
    ("coach", "Maya Torres", [1, 6]),
    ("scout", "Maya Torres", [3]),
    ("director", "Jordan Ellis", [0, 4, 9]),
]


def seed_saved_profiles(session: Session) -> None:
    recruiter = get_demo_user(session, "recruiter")
    for index, (name, status, note, followed, has_changed) in enumerate(SAVED_STUDENTS):
        profile = get_demo_profile(session, name)
        key = {"recruiter_id": recruiter.id, "profile_id": profile.id}
        viewed_at = profile.updated_at - timedelta(days=2) if has_changed else get_now()
        saved_profile = SavedProfile(
            **key,
            status=status,
            note=note,
            followed=followed,
            created_at=get_now() - timedelta(days=60 + index),
            last_viewed_at=viewed_at,
        )
        session.add_all([saved_profile, ProfileVisit(**key, visited_on=viewed_at.date())])


def seed_saved_searches(session: Session) -> None:
    recruiter = get_demo_user(session, "recruiter")
    year = get_today().year + 1
    searches = {
        f"Class of {year} soccer": {
            "discipline": "soccer",
            "teamCategory": "womens",
            "minGradYear": year,
            "maxGradYear": year,
        },
        "Texas scholars": {"state": ["TX"], "minGpa": 3.5},
    }
    saved_at = get_now() - timedelta(days=14)
    for title, filters in searches.items():
        session.add(
            SavedSearch(
                recruiter_id=recruiter.id,
                title=title,
                filters=filters,
                created_at=saved_at,
                last_viewed_at=saved_at,
            )
        )


def seed_other_visits(session: Session) -> None:
    for account, name, day_counts in OTHER_VISITS:
        key = {
            "recruiter_id": get_demo_user(session, account).id,
            "profile_id": get_demo_profile(session, name).id,
        }
        for day_count in day_counts:
            session.add(ProfileVisit(**key, visited_on=get_today() - timedelta(days=day_count)))


def seed_discovery(session: Session) -> None:
    seed_saved_profiles(session)
    seed_saved_searches(session)
    seed_other_visits(session)
