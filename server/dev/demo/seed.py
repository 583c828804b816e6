"""Adds the demo data to an empty database."""

from sqlalchemy import select

from dev.demo.accounts import seed_accounts
from dev.demo.discovery import seed_discovery
from dev.demo.media import seed_media
from dev.demo.messaging import seed_messaging
from dev.demo.moderation import seed_moderation
from dev.demo.outreach import seed_outreach
from dev.demo.profiles import seed_profiles
from dev.demo.programs import seed_programs
from dev.demo.tracker import seed_tracker
from marquee.core.database import open_transaction
from marquee.models.users import User

SEED_STEPS = [
    seed_accounts,
    seed_profiles,
    seed_media,
    seed_tracker,
    seed_programs,
    seed_messaging,
    seed_discovery,
    seed_outreach,
    seed_moderation,
]


def seed_demo_data() -> None:
    with open_transaction() as session:
        if session.scalar(select(User.id).limit(1)) is not None:
            return
        for seed_step in SEED_STEPS:
            seed_step(session)
            session.flush()
