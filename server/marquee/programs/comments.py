"""Leader comments. The family reads those of every program; a leader, those of their own."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from marquee.access.caller import Caller
from marquee.access.profiles import list_family_users, load_family_profile, load_viewable_profile
from marquee.access.rate_limits import RateLimit, consume_rate_limit
from marquee.access.roles import require_verified
from marquee.auth.users import lock_account
from marquee.core.errors import ConflictError, RateLimitError
from marquee.core.events import EventKind, publish_event
from marquee.core.pagination import Page, fetch_page
from marquee.models.organizations import Membership, MembershipStatus, Organization
from marquee.models.programs import Comment
from marquee.models.users import Role, User
from marquee.programs.comment_schemas import CommentResponse, NewComment

COMMENT_LIMIT = RateLimit("comments", 60, timedelta(minutes=1), RateLimitError)


def select_comments(profile_id: UUID) -> Select[*tuple[Any, ...]]:
    return (
        select(
            Comment.__table__,
            Organization.name.label("organization_name"),
            User.display_name.label("leader_name"),
        )
        .join(Organization, Organization.id == Comment.organization_id)
        .outerjoin(User, User.id == Comment.leader_id)
        .where(Comment.profile_id == profile_id)
    )


def list_comments(
    session: Session, caller: Caller, profile_id: UUID, cursor: str | None
) -> Page[CommentResponse]:
    statement = select_comments(profile_id)
    if caller.role == Role.LEADER:
        organization_id = require_verified(caller, Role.LEADER)
        load_viewable_profile(session, caller, profile_id)
        statement = statement.where(Comment.organization_id == organization_id)
    else:
        load_family_profile(session, caller, profile_id)
    rows, next_cursor = fetch_page(session, statement, [Comment.created_at, Comment.id], cursor)
    return Page(
        items=[CommentResponse.model_validate(row) for row in rows], next_cursor=next_cursor
    )


def create_comment(
    session: Session, caller: Caller, profile_id: UUID, comment: NewComment
) -> CommentResponse:
    organization_id = require_verified(caller, Role.LEADER)
    lock_account(session, caller.id)
    load_viewable_profile(session, caller, profile_id)
    inserted_id = session.scalar(
        insert(Comment)
        .values(
            id=comment.id,
            profile_id=profile_id,
            organization_id=organization_id,
            leader_id=caller.id,
            body=comment.body,
        )
        .on_conflict_do_nothing()
        .returning(Comment.id)
    )
    if inserted_id is not None:
        consume_rate_limit(session, COMMENT_LIMIT, caller.id)
        reader_ids = list_reader_ids(session, organization_id, profile_id)
        publish_event(session, reader_ids, EventKind.COMMENT, profile_id)
    row = session.execute(
        select_comments(profile_id).where(Comment.id == comment.id, Comment.leader_id == caller.id)
    ).one_or_none()
    if row is None:
        raise ConflictError(f"id {comment.id} belongs to another comment", field="id")
    return CommentResponse.model_validate(row)


def list_reader_ids(session: Session, organization_id: UUID, profile_id: UUID) -> list[UUID]:
    leader_ids = session.scalars(
        select(Membership.user_id).where(
            Membership.organization_id == organization_id,
            Membership.role == Role.LEADER,
            Membership.status == MembershipStatus.ACTIVE,
        )
    )
    return [*leader_ids, *(user.id for user in list_family_users(session, profile_id))]
