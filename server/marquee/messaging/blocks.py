"""A family's blocks. The access policy hides the profile from each blocked recruiter."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from marquee.access import policy
from marquee.access.caller import Caller
from marquee.access.profiles import load_decidable_profile, load_profile
from marquee.core.errors import NotFoundError
from marquee.core.events import EventKind, publish_event
from marquee.core.pagination import Page, fetch_page
from marquee.messaging.requests import build_pair_condition
from marquee.messaging.schemas import BlockedRecruiter
from marquee.messaging.service import close_requests
from marquee.models.messaging import Block, ContactRequest, RequestStatus
from marquee.models.organizations import Membership, Organization
from marquee.models.users import User


def list_blocks(
    session: Session, caller: Caller, profile_id: UUID, cursor: str | None
) -> Page[BlockedRecruiter]:
    load_profile(session, profile_id, policy.build_thread_condition(caller))
    statement = (
        select(
            User.id,
            User.display_name,
            Membership.title,
            Organization.name.label("organization_name"),
            Block.created_at.label("blocked_at"),
        )
        .select_from(Block)
        .join(User)
        .join(Membership)
        .join(Organization)
        .where(Block.profile_id == profile_id)
    )
    rows, next_cursor = fetch_page(session, statement, [Block.created_at, User.id], cursor)
    return Page(
        items=[BlockedRecruiter.model_validate(row) for row in rows], next_cursor=next_cursor
    )


def lock_profile_blocks(session: Session, caller: Caller, profile_id: UUID) -> None:
    load_profile(session, profile_id, policy.build_thread_condition(caller))
    load_decidable_profile(session, caller, profile_id)


def block_recruiter(session: Session, caller: Caller, profile_id: UUID, recruiter_id: UUID) -> None:
    """Also declines the recruiter's pending request and closes their thread."""
    lock_profile_blocks(session, caller, profile_id)
    is_same_pair = build_pair_condition(recruiter_id, profile_id)
    if session.scalar(select(ContactRequest.id).where(is_same_pair).limit(1)) is None:
        raise NotFoundError(f"Recruiter {recruiter_id} has not contacted profile {profile_id}")
    session.execute(
        insert(Block)
        .values(profile_id=profile_id, recruiter_id=recruiter_id)
        .on_conflict_do_nothing()
    )
    close_requests(session, is_same_pair, pending_status=RequestStatus.DECLINED)
    publish_event(session, [recruiter_id], EventKind.PROFILE_HIDDEN, profile_id)


def unblock_recruiter(
    session: Session, caller: Caller, profile_id: UUID, recruiter_id: UUID
) -> None:
    """A thread that the block closed stays closed."""
    lock_profile_blocks(session, caller, profile_id)
    session.execute(
        delete(Block).where(Block.profile_id == profile_id, Block.recruiter_id == recruiter_id)
    )
