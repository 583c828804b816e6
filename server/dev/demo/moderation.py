"""Open reports for the demo admin."""

from uuid import uuid4

from sqlalchemy.orm import Session

from dev.demo.accounts import get_demo_profile, get_demo_user
from marquee.access.caller import decode_token, load_caller
from marquee.auth.sessions import start_session
from marquee.models.moderation import ReportTargetType
from marquee.moderation.reports import create_report
from marquee.moderation.schemas import NewReport


def seed_moderation(session: Session) -> None:
    reports = [
        (
            "parent",
            ReportTargetType.RECRUITER,
            get_demo_user(session, "scout").id,
            "I can't find this person on the college's staff page any more.",
        ),
        (
            "recruiter",
            ReportTargetType.PROFILE,
            get_demo_profile(session, "Tyler Kowalski").id,
            "The featured clip seems to show a different player than the one in this profile.",
        ),
    ]
    for reporter_name, target_type, target_id, reason in reports:
        token = start_session(session, get_demo_user(session, reporter_name).id)
        details = NewReport(id=uuid4(), target_type=target_type, target_id=target_id, reason=reason)
        create_report(session, load_caller(session, decode_token(token)), details)
