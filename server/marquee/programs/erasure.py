"""Removes a deleted account's or profile's data from programs."""

from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.orm import Session

from marquee.models.programs import (
    Comment,
    LeaderInvitation,
    Recipient,
    RosterEntry,
    RosterInvitation,
)
from marquee.models.users import User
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


def erase_profile_data(session: Session, profile_id: UUID) -> None:
    session.execute(delete(RosterEntry).where(RosterEntry.profile_id == profile_id))
    session.execute(delete(RosterInvitation).where(RosterInvitation.profile_id == profile_id))
    session.execute(delete(Comment).where(Comment.profile_id == profile_id))


def remove_comment_text(session: Session, comment_id: UUID) -> None:
    session.execute(update(Comment).where(Comment.id == comment_id).values(body=None))
