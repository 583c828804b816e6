"""Erases text and authorship. Rows keep their ids, so that they stay reportable."""

from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from marquee.access.policy import Condition
from marquee.core.events import EventKind
from marquee.messaging.participants import publish_to_participants
from marquee.messaging.service import close_requests, close_threads
from marquee.models.messaging import Block, ContactRequest, Message, RequestStatus
from marquee.models.users import Role


def anonymize_messages(session: Session, condition: Condition) -> None:
    request_ids = session.scalars(
        update(Message)
        .where(condition)
        .values(sender_id=None, body=None)
        .returning(Message.request_id)
    )
    publish_to_participants(session, set(request_ids), EventKind.MESSAGE)


def anonymize_user_messages(session: Session, user_id: UUID) -> None:
    """For a recruiter, also closes and anonymizes their requests. Idempotent."""
    is_users_request = ContactRequest.recruiter_id == user_id
    close_requests(session, is_users_request, pending_status=RequestStatus.EXPIRED)
    request_ids = session.scalars(
        update(ContactRequest)
        .where(is_users_request)
        .values(recruiter_id=None, message=None)
        .returning(ContactRequest.id)
    ).all()
    publish_to_participants(session, request_ids, EventKind.REQUEST)
    anonymize_messages(session, Message.sender_id == user_id)
    session.execute(delete(Block).where(Block.recruiter_id == user_id))


def anonymize_profile_messages(session: Session, profile_id: UUID) -> None:
    """Closes a deleted profile's threads and anonymizes what its family wrote. Idempotent."""
    close_threads(session, profile_id)
    request_ids = select(ContactRequest.id).where(ContactRequest.profile_id == profile_id)
    is_from_family = Message.sender_role != Role.RECRUITER
    anonymize_messages(session, Message.request_id.in_(request_ids) & is_from_family)


def remove_message_text(session: Session, message_id: UUID) -> None:
    """An admin's removal. The sender stays."""
    request_ids = session.scalars(
        update(Message)
        .where(Message.id == message_id)
        .values(body=None)
        .returning(Message.request_id)
    ).all()
    publish_to_participants(session, request_ids, EventKind.MESSAGE)


def remove_request_text(session: Session, request_id: UUID) -> None:
    """An admin's removal of a request's introduction."""
    session.execute(
        update(ContactRequest).where(ContactRequest.id == request_id).values(message=None)
    )
    publish_to_participants(session, [request_id], EventKind.REQUEST)
