"""Imports every model module, so that Base.metadata is complete."""

from marquee.models import (
    discovery,
    families,
    media,
    messaging,
    moderation,
    notifications,
    organizations,
    outreach,
    profiles,
    programs,
    tracker,
    users,
)

__all__ = [
    "discovery",
    "families",
    "media",
    "messaging",
    "moderation",
    "notifications",
    "organizations",
    "outreach",
    "profiles",
    "programs",
    "tracker",
    "users",
]
