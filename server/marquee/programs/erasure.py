"""Removes a deleted account's or profile's data from programs."""

from uuid import UUID

from sqlalchemy import delete, literal, select, update
from sqlalchemy.orm import Session

from marquee.models.discovery import fold_accents
from marquee.models.families import ParentLink
from marquee.models.profiles import StudentProfile
from marquee.models.programs import (
    Comment,
    LeaderInvitation,
    Recipient,
    RosterEntry,
    RosterInvitation,
)
from marquee.models.users import User
from marquee.profiles.visibility import announce_hidden_to_leaders
from marquee.programs.invitations import IS_UNACCEPTED


def erase_user_data(session: Session, user: User) -> None:
    names_parent = RosterInvitation.parent_email == user.email
    awaits_parent = names_parent & (RosterInvitation.recipient == Recipient.PARENT) & IS_UNACCEPTED
    session.execute(
        delete(RosterInvitation).where((RosterInvitation.email == user.email) | awaits_parent)
    )
    session.execute(update(RosterInvitation).where(names_parent).values(parent_email=None))
    session.execute(delete(LeaderInvitation).where(LeaderInvitation.email == user.email))
    session.execute(
        update(Comment).where(Comment.leader_id == user.id).values(leader_id=None, body=None)
    )


def forget_parent_email(session: Session, email: str) -> None:
    """Clears `email` from accepted invitations, which have no expiry."""
    session.execute(
        update(RosterInvitation)
        .where(RosterInvitation.parent_email == email, ~IS_UNACCEPTED)
        .values(parent_email=None)
    )


def erase_profile_data(session: Session, profile: StudentProfile) -> None:
    parent_emails = select(User.email).join(ParentLink).where(ParentLink.profile_id == profile.id)
    # Siblings share a parent email, so only the name ties an unaccepted invitation to a child.
    names_child = RosterInvitation.parent_email.in_(parent_emails) & (
        fold_accents(RosterInvitation.name) == fold_accents(literal(profile.display_name))
    )
    announce_hidden_to_leaders(session, profile.id)
    session.execute(delete(RosterEntry).where(RosterEntry.profile_id == profile.id))
    session.execute(delete(RosterInvitation).where(RosterInvitation.profile_id == profile.id))
    session.execute(delete(RosterInvitation).where(IS_UNACCEPTED, names_child))
    session.execute(delete(Comment).where(Comment.profile_id == profile.id))


def remove_comment_text(session: Session, comment_id: UUID) -> None:
    session.execute(update(Comment).where(Comment.id == comment_id).values(body=None))
