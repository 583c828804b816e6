"""Riverside United's roster in the middle of a season."""

from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from dev.demo.accounts import add_profile, add_user, get_demo_profile, get_demo_user
from dev.demo.students import DemoStudent
from marquee.core.clock import get_now, get_today
from marquee.models.notifications import EmailStatus, OutboxEmail
from marquee.models.organizations import Membership, Organization
from marquee.models.profiles import StudentProfile, Visibility
from marquee.models.programs import Comment, RosterEntry, RosterInvitation
from marquee.models.users import Role, User
from marquee.notifications.jobs import finish_delivery
from marquee.profiles.derived import refresh_profile
from marquee.programs.invitations import create_invitations
from marquee.programs.roster_file.records import RosterRecord
from marquee.programs.roster_file.validation import ValidationContext, validate_records
from marquee.tracker.seeding import sync_tasks


class DemoMember(NamedTuple):
    name: str
    team: str
    inactive_day_count: int


# Students who joined and then stalled, so that the dashboard has someone to help.
STALLED_STUDENTS = [
    (DemoStudent("Brianna Holt", "soccer", 2, "", "TX", True), Visibility.PROGRAM),
    (DemoStudent("Jonah Petrakis", "soccer", 1, "Austin", "TX", False), Visibility.PROGRAM),
    (DemoStudent("Lucía Benavides", "soccer", 3, "Kyle", "TX", True), Visibility.PROGRAM),
    (DemoStudent("Noah Kimura", "soccer", 2, "Austin", "TX", False), Visibility.PRIVATE),
]
MEMBERS = [
    DemoMember("Maya Torres", "U17 Girls", 0),
    DemoMember("Amara Diallo", "U17 Girls", 0),
    DemoMember("Chloe Nguyen", "U17 Girls", 22),
    DemoMember("Riley Novak", "U17 Girls", 3),
    DemoMember("Zoe Park", "U17 Girls", 1),
    DemoMember("Camila Reyes", "U19 Girls", 2),
    DemoMember("Harper Quinn", "U15 Girls", 5),
    DemoMember("Mateo Álvarez", "U17 Boys", 0),
    DemoMember("Kwame Asante", "U17 Boys", 9),
    DemoMember("Eli Rosenberg", "U19 Boys", 1),
    DemoMember("Diego Fuentes", "U17 Boys", 4),
    DemoMember("Brianna Holt", "U17 Girls", 37),
    DemoMember("Jonah Petrakis", "U17 Boys", 16),
    DemoMember("Lucía Benavides", "U15 Girls", 6),
    DemoMember("Noah Kimura", "U17 Boys", 12),
]
# (name, email, parent email, years to graduation, team)
UNACCEPTED_INVITATIONS = [
    ("Leo Torres", "", "parent@example.com", 6, "U13 Boys"),
    ("Ava Sandoval", "ava.sandoval@example.com", "", 1, "U17 Girls"),
    ("Isaac Mbeki", "isaac.mbeki@example.com", "", 2, "U17 Boys"),
    ("Paige Donnelly", "", "k.donnelly@example.com", 3, "U15 Girls"),
    ("Tomás Herrera", "tomas.herrera@example.com", "", 0, "U19 Boys"),
    ("Grace Okonkwo", "grace.okonkwo@exmple.example.com", "", 1, "U17 Girls"),
]
BOUNCED_NAME = "Grace Okonkwo"
# (student, age in days, body)
COMMENTS = [
    ("Maya Torres", 19, "Great start, Maya. Put your assist against Lonestar first in the reel."),
    (
        "Maya Torres",
        2,
        "Two coaches asked about you at the showcase. Email them this week while it's fresh.",
    ),
    ("Chloe Nguyen", 6, "Stop by after practice on Thursday and we'll pick your clips together."),
    (
        "Amara Diallo",
        11,
        "Your profile is in great shape. Add the spring fixtures once they're out.",
    ),
    ("Brianna Holt", 8, "A bio and your GPA take ten minutes. Start there!"),
]


def seed_programs(session: Session) -> None:
    leader = get_demo_user(session, "leader")
    organization = session.scalars(
        select(Organization).join(Membership).where(Membership.user_id == leader.id)
    ).one()
    add_stalled_students(session)
    add_members(session, organization)
    add_unaccepted_invitations(session, organization)
    finish_email_delivery(session, organization.id)
    session.add_all(
        Comment(
            profile_id=get_demo_profile(session, name).id,
            organization_id=organization.id,
            leader_id=leader.id,
            body=body,
            created_at=get_now() - timedelta(days=age_days),
        )
        for name, age_days, body in COMMENTS
    )


def add_stalled_students(session: Session) -> None:
    for number, (student, visibility) in enumerate(STALLED_STUDENTS, start=1):
        user = add_user(session, f"player{number}", student.name, Role.STUDENT)
        profile = add_profile(session, student, user)
        profile.visibility = visibility
        sync_tasks(session, profile)
        refresh_profile(session, profile.id)


def add_members(session: Session, organization: Organization) -> None:
    profiles = [get_demo_profile(session, member.name) for member in MEMBERS]
    records = []
    for member, profile in zip(MEMBERS, profiles, strict=True):
        user = session.get_one(User, profile.user_id)
        user.last_active_at = get_now() - timedelta(days=member.inactive_day_count)
        session.add(
            RosterEntry(
                organization_id=organization.id,
                profile_id=profile.id,
                team_name=member.team,
                joined_at=get_now() - timedelta(days=120),
            )
        )
        records.append(build_member_record(profile, user.email, member.team))
    create_invitations(session, organization, validate_records(records, ValidationContext()))
    for profile in profiles:
        session.execute(
            update(RosterInvitation)
            .where(RosterInvitation.name == profile.display_name)
            .values(profile_id=profile.id, code_hash=None, birth_date=None)
        )


def build_member_record(profile: StudentProfile, email: str, team: str) -> RosterRecord:
    return RosterRecord(
        row_number=0,
        name=profile.display_name,
        email=email,
        grad_year=str(profile.grad_year),
        birth_date=str(profile.birth_date),
        discipline=profile.discipline,
        team=team,
    )


def add_unaccepted_invitations(session: Session, organization: Organization) -> None:
    current_year = get_today().year
    records = [
        RosterRecord(
            row_number=0,
            name=name,
            email=email,
            parent_email=parent_email,
            grad_year=str(current_year + years_to_graduation),
            birth_date=f"{current_year + years_to_graduation - 18}-05-14",
            discipline="soccer",
            team=team,
        )
        for name, email, parent_email, years_to_graduation, team in UNACCEPTED_INVITATIONS
    ]
    create_invitations(session, organization, validate_records(records, ValidationContext()))


def finish_email_delivery(session: Session, organization_id: UUID) -> None:
    """The invitations went out days ago, so none of them may reach the development inbox."""
    invitations = session.execute(
        select(RosterInvitation, OutboxEmail)
        .join_from(RosterInvitation, OutboxEmail)
        .where(RosterInvitation.organization_id == organization_id)
    )
    for invitation, email in invitations:
        invitation.sent_at = get_now() - timedelta(days=123 if invitation.profile_id else 5)
        finish_delivery(
            email, EmailStatus.BOUNCED if invitation.name == BOUNCED_NAME else EmailStatus.SENT
        )
