"""Drafts the email with which a student introduces themselves."""

from datetime import date

from sqlalchemy.orm import Session

from marquee.catalog.disciplines import get_discipline
from marquee.core.clock import get_today
from marquee.models.media import MediaKind
from marquee.models.outreach import Application
from marquee.models.profiles import StudentProfile, Track
from marquee.outreach.formatting import join_details, templates
from marquee.outreach.schemas import Introduction
from marquee.outreach.share_links import build_share_url, find_working_link
from marquee.profiles.view import ProfileView, build_profile_view

# The month and day when most NCAA Division I coaches may first answer, two years before graduation.
DEFAULT_FIRST_REPLY_DAY = (6, 15)
FIRST_REPLY_DAYS = {"baseball": (8, 1), "softball": (9, 1), "lacrosse": (9, 1)}
CREATIVE_WORK_NAMES = {
    MediaKind.VIDEO: "videos",
    MediaKind.AUDIO: "recordings",
    MediaKind.IMAGE: "portfolio",
    MediaKind.DOCUMENT: "writing samples",
}


def describe_first_reply(view: ProfileView) -> str:
    if view.grad_year is None:
        return "Most Division I coaches can't answer until after sophomore year."
    month, day = FIRST_REPLY_DAYS.get(view.discipline, DEFAULT_FIRST_REPLY_DAY)
    reply_date = date(view.grad_year - 2, month, day)
    date_text = f"{reply_date:%B} {reply_date.day}, {reply_date.year}"
    if reply_date <= get_today():
        return f"Most Division I coaches have been free to answer since {date_text}."
    return f"Most Division I coaches may answer from {date_text}, so silence until then isn't a no."


def build_advice(view: ProfileView) -> str:
    if view.track == Track.CREATIVE:
        return (
            "You can write at any time. Check the school's own audition or portfolio dates first:"
            " many prescreens close around December 1 of senior year."
        )
    varies_for = "football and Division II" if view.discipline == "football" else "Division II"
    return (
        f"You can write at any time. {describe_first_reply(view)} Dates can differ for"
        f" {varies_for}: check the NCAA's calendar."
    )


def draft_introduction(
    session: Session, profile: StudentProfile, application: Application
) -> Introduction:
    view = build_profile_view(session, profile, None)
    link = find_working_link(session, application)
    is_athlete = view.track == Track.ATHLETE
    media_kind = get_discipline(view.discipline).primary_media_kind
    body = templates.get_template("introduction.txt").render(
        view=view,
        application=application,
        is_athlete=is_athlete,
        work_name="film" if is_athlete else CREATIVE_WORK_NAMES[media_kind],
        field_name=None if view.discipline.startswith("other_") else view.discipline_label.lower(),
        share_url=build_share_url(link) if link else None,
    )
    focus = view.position_or_focus[0] if view.position_or_focus else view.discipline_label
    return Introduction(
        recipient=application.contact_email,
        subject=" ".join(
            join_details(view.display_name, view.grad_year, focus, view.location).split()
        ),
        body=body,
        advice=build_advice(view),
        has_share_link=link is not None,
    )
