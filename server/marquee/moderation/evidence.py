"""Checks that a reporter can see a target, and copies its text as evidence."""

from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from marquee.access import policy
from marquee.access.caller import Caller
from marquee.access.profiles import load_profile
from marquee.core.clock import get_now
from marquee.core.errors import NotFoundError
from marquee.models.families import ParentLink
from marquee.models.messaging import ContactRequest, Message
from marquee.models.moderation import ReportTargetType, RetainedText
from marquee.models.organizations import Membership, Organization
from marquee.models.profiles import StudentProfile
from marquee.models.programs import Comment
from marquee.models.users import User, UserStatus
from marquee.profiles.view import build_profile_view

MAX_QUOTED_MESSAGE_COUNT = 50


@dataclass(frozen=True)
class Evidence:
    subject_user_id: UUID | None
    subject_name: str
    text: str


def select_profile_ids(condition: policy.Condition) -> Select[UUID]:
    return select(StudentProfile.id).where(condition)


def build_participant_condition(caller: Caller) -> policy.Condition:
    family_profile_ids = select_profile_ids(policy.build_thread_condition(caller))
    is_family = ContactRequest.profile_id.in_(family_profile_ids)
    return is_family | (ContactRequest.recruiter_id == caller.id)


def collect_text(
    session: Session, source_id: UUID, statement: Select[UUID | None, str | None]
) -> Evidence | None:
    """`statement` selects the author's id and the text, limited to what the reporter sees."""
    row = session.execute(statement).one_or_none()
    if row is None:
        return None
    retained = session.get(RetainedText, source_id)
    if retained is not None and retained.expires_at > get_now():
        return Evidence(None, retained.author_name, retained.body)
    author_id, text = row
    if author_id is None or not text:
        return None
    return Evidence(author_id, session.get_one(User, author_id).display_name, text)


def collect_request(session: Session, caller: Caller, request_id: UUID) -> Evidence | None:
    statement = select(ContactRequest.recruiter_id, ContactRequest.message).where(
        ContactRequest.id == request_id, build_participant_condition(caller)
    )
    return collect_text(session, request_id, statement)


def collect_message(session: Session, caller: Caller, message_id: UUID) -> Evidence | None:
    statement = (
        select(Message.sender_id, Message.body)
        .join(ContactRequest, ContactRequest.id == Message.request_id)
        .where(Message.id == message_id, build_participant_condition(caller))
    )
    return collect_text(session, message_id, statement)


def collect_comment(session: Session, caller: Caller, comment_id: UUID) -> Evidence | None:
    is_family = Comment.profile_id.in_(select_profile_ids(policy.build_family_condition(caller)))
    statement = select(Comment.leader_id, Comment.body).where(
        Comment.id == comment_id, is_family | (Comment.organization_id == caller.organization_id)
    )
    return collect_text(session, comment_id, statement)


def collect_profile(session: Session, caller: Caller, profile_id: UUID) -> Evidence | None:
    condition = policy.build_view_condition(caller) | policy.build_linked_condition(caller)
    profile = load_profile(session, profile_id, condition)
    view = build_profile_view(session, profile, None)
    lines = [
        view.display_name,
        view.school_name,
        view.location,
        view.bio,
        *(f"Stat: {line.label} {line.value}" for line in view.stat_lines),
        *(f"Credit: {credit.role}, {credit.production}" for credit in view.credits),
        *(f"Award: {award.title}" for award in view.awards),
        *(f"Event: {event.title}" for event in view.upcoming_events),
        *(f"Media: {item.title}" for item in view.media),
        *(f"Link: {link.title} {link.url}" for link in view.film_links),
    ]
    return Evidence(profile.user_id, profile.display_name, "\n".join(filter(None, lines)))


def collect_recruiter(session: Session, caller: Caller, user_id: UUID) -> Evidence | None:
    row = session.execute(
        select(User.display_name, Membership.title, Organization.name)
        .join(Membership, Membership.user_id == User.id)
        .join(Organization, Organization.id == Membership.organization_id)
        .where(User.id == user_id, User.status != UserStatus.DELETED)
    ).one_or_none()
    if row is None:
        return None
    sent_to_caller = build_participant_condition(caller) & (ContactRequest.recruiter_id == user_id)
    requests = session.scalars(select(ContactRequest.message).where(sent_to_caller)).all()
    recent_messages = session.scalars(
        select(Message.body)
        .join(ContactRequest, ContactRequest.id == Message.request_id)
        .where(sent_to_caller, Message.sender_id == user_id)
        .order_by(Message.sent_at.desc())
        .limit(MAX_QUOTED_MESSAGE_COUNT)
    ).all()
    lines = [
        f"{row.title}, {row.name}",
        *(f"Request: {text}" for text in requests if text),
        *(f"Message: {text}" for text in reversed(recent_messages) if text),
    ]
    return Evidence(user_id, row.display_name, "\n".join(lines))


def collect_parent_link(session: Session, caller: Caller, link_id: UUID) -> Evidence | None:
    row = session.execute(
        select(User.id, User.display_name, StudentProfile.display_name.label("student_name"))
        .join(ParentLink, ParentLink.parent_user_id == User.id)
        .join(StudentProfile, StudentProfile.id == ParentLink.profile_id)
        .where(ParentLink.id == link_id, policy.build_linked_condition(caller))
    ).one_or_none()
    if row is None:
        return None
    text = f"{row.display_name} is linked as a parent of {row.student_name}."
    return Evidence(row.id, row.display_name, text)


COLLECTORS: dict[ReportTargetType, Callable[[Session, Caller, UUID], Evidence | None]] = {
    ReportTargetType.PROFILE: collect_profile,
    ReportTargetType.REQUEST: collect_request,
    ReportTargetType.MESSAGE: collect_message,
    ReportTargetType.COMMENT: collect_comment,
    ReportTargetType.RECRUITER: collect_recruiter,
    ReportTargetType.PARENT_LINK: collect_parent_link,
}


def collect_evidence(
    session: Session, caller: Caller, target_type: ReportTargetType, target_id: UUID
) -> Evidence:
    evidence = COLLECTORS[target_type](session, caller, target_id)
    if evidence is None:
        raise NotFoundError(f"The {target_type} {target_id} was not found")
    return evidence
