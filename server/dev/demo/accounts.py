"""Demo accounts, organizations and bare student profiles."""

from datetime import date, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.demo.students import CREATIVE, OTHER_STUDENTS, STUDENT, YOUNGER_SIBLING, DemoStudent
from marquee.catalog.disciplines import get_discipline
from marquee.core.clock import get_now, get_today
from marquee.families.schemas import GUARDIAN_STATEMENT
from marquee.models.families import ParentLink
from marquee.models.organizations import (
    Membership,
    MembershipStatus,
    Organization,
    OrganizationType,
)
from marquee.models.profiles import StudentProfile, TeamCategory, Track, Visibility
from marquee.models.users import Role, User, UserStatus

DEMO_EMAILS = [
    f"{name}@example.com"
    for name in [
        "student",
        "creative",
        "parent",
        "recruiter",
        "pending-recruiter",
        "leader",
        "admin",
    ]
]
COLLEGE, CLUB, SCHOOL = OrganizationType.COLLEGE, OrganizationType.CLUB, OrganizationType.SCHOOL
# Account name, display name, role, title, organization name and organization type.
DemoStaffMember = tuple[str, str, Role, str, str, OrganizationType]
VERIFIED_STAFF = [
    ("recruiter", "Dana Okafor", Role.RECRUITER, "Head coach", "Lakeview College", COLLEGE),
    ("coach", "Ben Halvorsen", Role.RECRUITER, "Assistant coach", "North Ridge State", COLLEGE),
    ("scout", "Renee Alston", Role.RECRUITER, "Recruiting director", "Coastal Tech", COLLEGE),
    ("director", "Miriam Vance", Role.RECRUITER, "Program chair", "Alder Conservatory", COLLEGE),
    ("leader", "Sam Whitfield", Role.LEADER, "Club director", "Riverside United", CLUB),
]
PENDING_STAFF = [
    ("pending-recruiter", "Chris Yoon", Role.RECRUITER, "Coach", "Summit University", COLLEGE),
    ("pending-leader", "Tess Moreau", Role.LEADER, "Drama teacher", "Eastgate High", SCHOOL),
]


def get_demo_user(session: Session, name: str) -> User:
    """`name` is the part of the email address before @example.com."""
    return session.scalars(select(User).where(User.email == f"{name}@example.com")).one()


def get_demo_profile(session: Session, display_name: str) -> StudentProfile:
    statement = select(StudentProfile).where(StudentProfile.display_name == display_name)
    return session.scalars(statement).one()


def add_user(session: Session, name: str, display_name: str, role: Role) -> User:
    user = User(email=f"{name}@example.com", display_name=display_name, role=role)
    session.add(user)
    session.flush()
    return user


def add_profile(session: Session, student: DemoStudent, user: User | None) -> StudentProfile:
    grad_year = get_today().year + student.years_to_graduation
    track = get_discipline(student.discipline).track
    team_category = TeamCategory.WOMENS if student.is_girl else TeamCategory.MENS
    profile = StudentProfile(
        user_id=user.id if user else None,
        display_name=student.name,
        birth_date=date(grad_year - 18, 3, 1) + timedelta(days=len(student.name) * 9),
        track=track,
        discipline=student.discipline,
        team_category=team_category if track == Track.ATHLETE else None,
        grad_year=grad_year,
        city=student.city,
        state=student.state,
        visibility=Visibility.RECRUITERS if user else Visibility.PRIVATE,
        created_at=get_now() - timedelta(days=200),
    )
    session.add(profile)
    session.flush()
    return profile


def add_staff_member(session: Session, member: DemoStaffMember, *, verified: bool) -> None:
    name, display_name, role, title, organization_name, organization_type = member
    user = add_user(session, name, display_name, role)
    user.status = UserStatus.ACTIVE if verified else UserStatus.PENDING
    organization = Organization(name=organization_name, type=organization_type, verified=verified)
    session.add(organization)
    session.flush()
    domain = "example.com" if role == Role.RECRUITER else "example.org"
    membership = Membership(
        user_id=user.id,
        organization_id=organization.id,
        role=role,
        title=title,
        staff_url=f"https://www.{domain}/staff/{name}",
        status=MembershipStatus.ACTIVE if verified else MembershipStatus.PENDING,
    )
    session.add(membership)


def seed_accounts(session: Session) -> None:
    add_user(session, "admin", "Morgan Lee", Role.ADMIN)
    for member in VERIFIED_STAFF:
        add_staff_member(session, member, verified=True)
    for member in PENDING_STAFF:
        add_staff_member(session, member, verified=False)
    add_profile(session, CREATIVE, add_user(session, "creative", CREATIVE.name, Role.STUDENT))
    parent = add_user(session, "parent", "Ana Torres", Role.PARENT)
    for profile in (
        add_profile(session, STUDENT, add_user(session, "student", STUDENT.name, Role.STUDENT)),
        add_profile(session, YOUNGER_SIBLING, None),
    ):
        session.add(
            ParentLink(
                parent_user_id=parent.id,
                profile_id=profile.id,
                guardian_statement=GUARDIAN_STATEMENT,
            )
        )
    for number, student in enumerate(OTHER_STUDENTS, start=1):
        user = add_user(session, f"student{number}", student.name, Role.STUDENT)
        add_profile(session, student, user)
