"""Drafts the email with which a student introduces themselves."""

from sqlalchemy.orm import Session

from marquee.catalog.disciplines import get_discipline
from marquee.models.media import MediaKind
from marquee.models.outreach import Application
from marquee.models.profiles import StudentProfile, Track
from marquee.outreach.formatting import join_details, templates
from marquee.outreach.schemas import Introduction
from marquee.outreach.share_links import build_share_url, find_working_link
from marquee.profiles.view import ProfileView, build_profile_view

# When most NCAA Division I coaches may first answer, two years before graduation.
DEFAULT_FIRST_REPLY_DATE = "June 15"
FIRST_REPLY_DATES = {"baseball": "August 1", "softball": "September 1", "lacrosse": "September 1"}
CREATIVE_WORK_NAMES = {
    MediaKind.VIDEO: "videos",
    MediaKind.AUDIO: "recordings",
    MediaKind.IMAGE: "portfolio",
    MediaKind.DOCUMENT: "writing samples",
}


def build_advice(view: ProfileView) -> str:
    if view.track == Track.CREATIVE:
        return (
            "You can write at any time. Check the school's own audition or portfolio dates first:"
            " many prescreens close around December 1 of senior year."
        )
    reply_date = FIRST_REPLY_DATES.get(view.discipline, DEFAULT_FIRST_REPLY_DATE)
    reply_year = f", {view.grad_year - 2}" if view.grad_year else " after sophomore year"
    varies_for = "football and Division II" if view.discipline == "football" else "Division II"
    return (
        f"You can write at any time. Most Division I coaches may answer from {reply_date}"
        f"{reply_year}, so silence before then isn't a no. Dates can differ for {varies_for}:"
        " check the NCAA's calendar."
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
