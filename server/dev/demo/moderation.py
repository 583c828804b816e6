"""Open and closed reports, and one suspended recruiter, for the demo admin."""

from datetime import timedelta
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.demo.accounts import COLLEGE, add_staff_member, get_demo_profile, get_demo_user
from marquee.access.caller import Caller, decode_token, load_caller
from marquee.auth.sessions import start_session
from marquee.core.clock import get_now
from marquee.models.messaging import ContactRequest, Message
from marquee.models.moderation import Report, ReportResolution, ReportTargetType
from marquee.models.profiles import StudentProfile
from marquee.models.users import Role
from marquee.moderation.actions import resolve_report
from marquee.moderation.reports import create_report
from marquee.moderation.schemas import NewReport

IMPOSTOR = ("impostor", "Rick Dalton", Role.RECRUITER, "Scout", "Elite Prospects Academy", COLLEGE)


class DemoReport(NamedTuple):
    reporter: str
    target_type: ReportTargetType
    target_id: UUID
    age_hours: float
    reason: str
    resolution: ReportResolution | None = None


def add_impostor_request(session: Session) -> ContactRequest:
    add_staff_member(session, IMPOSTOR, verified=True)
    reporter_id = get_demo_user(session, "student9").id
    request = ContactRequest(
        recruiter_id=get_demo_user(session, "impostor").id,
        profile_id=session.scalars(
            select(StudentProfile.id).where(StudentProfile.user_id == reporter_id)
        ).one(),
        message="I can guarantee you a full scholarship. It only takes a $400 evaluation fee.",
        created_at=get_now() - timedelta(days=5),
    )
    session.add(request)
    session.flush()
    return request


def build_reports(session: Session) -> list[DemoReport]:
    director_id = get_demo_user(session, "director").id
    message_ids = select(Message.id).where(Message.sender_id == director_id)
    return [
        DemoReport(
            "student9",
            ReportTargetType.REQUEST,
            add_impostor_request(session).id,
            110,
            "It asks for money or personal details\nMy coach said that real scouts never charge.",
            ReportResolution.SUSPENDED,
        ),
        DemoReport(
            "parent",
            ReportTargetType.RECRUITER,
            get_demo_user(session, "scout").id,
            30,
            "They aren't who they say they are\nI can't find her on the staff page any more.",
        ),
        DemoReport(
            "recruiter",
            ReportTargetType.PROFILE,
            get_demo_profile(session, "Tyler Kowalski").id,
            7,
            "It's fake or misleading\nThe featured clip seems to show a different player.",
        ),
        DemoReport(
            "creative",
            ReportTargetType.MESSAGE,
            session.scalars(message_ids.order_by(Message.sequence).limit(1)).one(),
            2,
            "Something else\nTheir website lists no dance call. Can you check that this is real?",
        ),
    ]


def load_demo_caller(session: Session, name: str) -> Caller:
    token = start_session(session, get_demo_user(session, name).id)
    return load_caller(session, decode_token(token))


def add_report(session: Session, demo: DemoReport) -> None:
    details = NewReport(
        id=uuid4(), target_type=demo.target_type, target_id=demo.target_id, reason=demo.reason
    )
    create_report(session, load_demo_caller(session, demo.reporter), details)
    session.flush()
    session.get_one(Report, details.id).created_at = get_now() - timedelta(hours=demo.age_hours)
    if demo.resolution:
        resolve_report(session, load_demo_caller(session, "admin"), details.id, demo.resolution)


def seed_moderation(session: Session) -> None:
    for demo in build_reports(session):
        add_report(session, demo)
