"""Applications, recommendations and share-link opens for the two demo students."""

import secrets
from datetime import timedelta
from typing import NamedTuple
from uuid import uuid4

from sqlalchemy.orm import Session

from dev.demo.accounts import get_demo_profile
from dev.demo.students import CREATIVE, STUDENT
from marquee.core.clock import get_now, get_today
from marquee.models.outreach import (
    Application,
    ApplicationStatus,
    Recommendation,
    RecommendationApplication,
    RecommendationStatus,
    ShareLink,
    ShareLinkOpenCount,
)
from marquee.models.profiles import StudentProfile
from marquee.outreach.share_links import LINK_LIFETIME, TOKEN_BYTES
from marquee.tracker.deadlines import create_deadline


class DemoApplication(NamedTuple):
    school_name: str
    status: ApplicationStatus
    contact_name: str = ""
    notes: str = ""
    days_by_deadline: dict[str, int] = {}


APPLICATIONS = {
    STUDENT.name: [
        DemoApplication(
            "Lakeview College",
            ApplicationStatus.AUDITION_OR_VISIT,
            "Coach Okafor",
            "Plays a possession style. Ask about the sports science major on the visit.",
            {"ID camp sign-up": 12, "Campus visit": 62},
        ),
        DemoApplication(
            "North Ridge State",
            ApplicationStatus.CONTACTED,
            "Coach Halvorsen",
            "",
            {"Questionnaire": 20},
        ),
        DemoApplication("Coastal Tech", ApplicationStatus.INTERESTED),
    ],
    CREATIVE.name: [
        DemoApplication(
            "Alder Conservatory",
            ApplicationStatus.AUDITION_OR_VISIT,
            "Professor Vance",
            "Passed the prescreen. Bring tap shoes to the dance call.",
            {"Live audition": 18},
        ),
        DemoApplication(
            "Harbor School of the Arts", ApplicationStatus.APPLIED, "", "", {"Aid forms": 30}
        ),
        DemoApplication("Prairie University", ApplicationStatus.OFFER),
    ],
}
RECOMMENDERS = [
    ("Ms. Alvarez", "English teacher", RecommendationStatus.REQUESTED),
    ("Mr. Brandt", "School counselor", RecommendationStatus.THANKED),
]
OPEN_COUNTS_BY_DAYS_AGO = {0: 2, 8: 3, 15: 1, 23: 2, 37: 1}


def add_application(
    session: Session, profile: StudentProfile, demo: DemoApplication
) -> Application:
    application = Application(
        profile_id=profile.id,
        school_name=demo.school_name,
        status=demo.status,
        contact_name=demo.contact_name,
        contact_email="recruiting@example.org" if demo.contact_name else None,
        notes=demo.notes,
    )
    session.add(application)
    session.flush()
    for title, day_count in demo.days_by_deadline.items():
        create_deadline(
            session,
            application,
            task_id=uuid4(),
            title=f"{demo.school_name}: {title}",
            due_date=get_today() + timedelta(days=day_count),
        )
    return application


def add_recommendations(session: Session, application: Application) -> None:
    for name, role, status in RECOMMENDERS:
        recommendation = Recommendation(
            profile_id=application.profile_id,
            recommender_name=name,
            recommender_role=role,
            due_date=get_today() + timedelta(days=25),
            status=status,
        )
        session.add(recommendation)
        session.flush()
        session.add(
            RecommendationApplication(
                recommendation_id=recommendation.id, application_id=application.id
            )
        )


def add_share_link(session: Session, application: Application) -> None:
    session.add(
        ShareLink(
            token=secrets.token_urlsafe(TOKEN_BYTES),
            application_id=application.id,
            profile_id=application.profile_id,
            visibility_version=0,
            expires_at=get_now() + LINK_LIFETIME,
        )
    )
    session.add_all(
        ShareLinkOpenCount(
            profile_id=application.profile_id,
            opened_on=get_today() - timedelta(days=days_ago),
            open_count=open_count,
        )
        for days_ago, open_count in OPEN_COUNTS_BY_DAYS_AGO.items()
    )


def seed_outreach(session: Session) -> None:
    for student_name, demo_applications in APPLICATIONS.items():
        profile = get_demo_profile(session, student_name)
        applications = [add_application(session, profile, demo) for demo in demo_applications]
        add_recommendations(session, applications[0])
        if student_name == STUDENT.name:
            add_share_link(session, applications[0])
