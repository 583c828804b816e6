"""Keeps what a deleted adult wrote to a minor, so that deleting an account hides no abuse."""

from datetime import timedelta

from sqlalchemy import func, insert, literal, select, union_all
from sqlalchemy.orm import Session

from marquee.access.age import ADULT_AGE
from marquee.core.clock import get_now
from marquee.models.messaging import ContactRequest, Message
from marquee.models.moderation import RetainedText
from marquee.models.profiles import StudentProfile
from marquee.models.programs import Comment
from marquee.models.users import User

RETENTION_PERIOD = timedelta(days=90)


def retain_texts_sent_to_minors(session: Session, author: User) -> None:
    """The student's age when the text was written decides, not their age today."""
    comments = select(Comment.id, Comment.profile_id, Comment.body, Comment.created_at)
    requests = select(
        ContactRequest.id,
        ContactRequest.profile_id,
        ContactRequest.message,
        ContactRequest.created_at,
    )
    messages = select(Message.id, ContactRequest.profile_id, Message.body, Message.sent_at).join(
        ContactRequest, ContactRequest.id == Message.request_id
    )
    texts = union_all(
        comments.where(Comment.leader_id == author.id),
        requests.where(ContactRequest.recruiter_id == author.id),
        messages.where(Message.sender_id == author.id),
    ).subquery()
    was_minor = texts.c.created_at < StudentProfile.birth_date + func.make_interval(ADULT_AGE)
    author_name = literal(f"{author.display_name} ({author.email})")
    expires_at = literal(get_now() + RETENTION_PERIOD, RetainedText.expires_at.type)
    session.execute(
        insert(RetainedText).from_select(
            ["source_id", "profile_id", "body", "author_name", "expires_at"],
            select(texts.c.id, texts.c.profile_id, texts.c.body, author_name, expires_at)
            .join(StudentProfile, StudentProfile.id == texts.c.profile_id)
            .where(was_minor, texts.c.body.is_not(None)),
        )
    )
