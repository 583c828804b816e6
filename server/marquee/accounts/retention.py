"""Keeps what a deleted adult wrote to a minor, so that deleting an account hides no abuse."""

from datetime import timedelta

from sqlalchemy import insert, literal, select, union_all
from sqlalchemy.orm import Session

from marquee.access.age import ADULT_AGE
from marquee.access.policy import build_age_condition
from marquee.core.clock import get_now
from marquee.models.messaging import ContactRequest, Message
from marquee.models.moderation import RetainedText
from marquee.models.profiles import StudentProfile
from marquee.models.programs import Comment
from marquee.models.users import User

RETENTION_PERIOD = timedelta(days=90)


def retain_texts_sent_to_minors(session: Session, author: User) -> None:
    texts = union_all(
        select(Comment.id, Comment.profile_id, Comment.body).where(Comment.leader_id == author.id),
        select(ContactRequest.id, ContactRequest.profile_id, ContactRequest.message).where(
            ContactRequest.recruiter_id == author.id
        ),
        select(Message.id, ContactRequest.profile_id, Message.body)
        .join(ContactRequest, ContactRequest.id == Message.request_id)
        .where(Message.sender_id == author.id),
    ).subquery()
    author_name = literal(f"{author.display_name} ({author.email})")
    expires_at = literal(get_now() + RETENTION_PERIOD, RetainedText.expires_at.type)
    session.execute(
        insert(RetainedText).from_select(
            ["source_id", "profile_id", "body", "author_name", "expires_at"],
            select(texts, author_name, expires_at)
            .join(StudentProfile, StudentProfile.id == texts.c.profile_id)
            .where(~build_age_condition(ADULT_AGE), texts.c.body.is_not(None)),
        )
    )
