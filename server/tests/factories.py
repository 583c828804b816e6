"""Writes rows directly, with no side effects such as task seeding or derived fields."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from marquee.access.age import get_latest_birth_date
from marquee.access.caller import encode_token
from marquee.core.clock import get_now, get_today
from marquee.media.files import ItemFiles, MediaVariant, get_variant_path
from marquee.models.families import ParentLink
from marquee.models.media import MediaItem, MediaKind, MediaStatus
from marquee.models.messaging import Block, ContactRequest, RequestStatus
from marquee.models.organizations import (
    Membership,
    MembershipStatus,
    Organization,
    OrganizationType,
)
from marquee.models.profiles import StudentProfile, Track
from marquee.models.programs import RosterEntry
from marquee.models.users import AuthSession, Role, User, UserStatus


@dataclass
class Actor:
    user: User
    token: str
    profile: StudentProfile | None = None
    organization: Organization | None = None

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}


class Factory:
    def __init__(self, session):
        self.session = session

    def add_row(self, row):
        self.session.add(row)
        self.session.flush()
        return row

    def update_row(self, row, **columns):
        for name, value in columns.items():
            setattr(row, name, value)
        self.session.flush()

    def create_token(self, user):
        expires_at = get_now() + timedelta(days=3650)
        auth_session = self.add_row(AuthSession(user_id=user.id, expires_at=expires_at))
        return encode_token(auth_session.id, expires_at)

    def create_user(self, role=None, **columns):
        defaults = {"email": f"{uuid4().hex[:12]}@example.com", "display_name": "Alex Rivera"}
        user = self.add_row(User(role=role, **defaults | columns))
        return Actor(user, self.create_token(user))

    def create_profile(self, age=16, **columns):
        defaults = {
            "display_name": "Maya Torres",
            "birth_date": get_latest_birth_date(age) - timedelta(days=30),
            "track": Track.ATHLETE,
            "discipline": "soccer",
            "grad_year": get_today().year + 1,
        }
        return self.add_row(StudentProfile(**defaults | columns))

    def create_student(self, age=16, **profile_columns):
        name = profile_columns.get("display_name", "Maya Torres")
        student = self.create_user(Role.STUDENT, display_name=name)
        student.profile = self.create_profile(age, user_id=student.user.id, **profile_columns)
        return student

    def create_parent(self, *profiles, can_edit=True, **columns):
        parent = self.create_user(Role.PARENT, **{"display_name": "Ana Torres"} | columns)
        for profile in profiles:
            link = ParentLink(
                parent_user_id=parent.user.id,
                profile_id=profile.id,
                can_edit=can_edit,
                guardian_statement="I am this student's guardian.",
            )
            self.add_row(link)
        return parent

    def create_staff(self, role, organization, *, verified, **columns):
        status = UserStatus.ACTIVE if verified else UserStatus.PENDING
        staff = self.create_user(role, **{"status": status} | columns)
        staff.organization = organization
        membership = Membership(
            user_id=staff.user.id,
            organization_id=organization.id,
            role=role,
            title="Head coach",
            staff_url="https://www.example.com/staff",
            status=MembershipStatus.ACTIVE if verified else MembershipStatus.PENDING,
        )
        self.add_row(membership)
        return staff

    def create_recruiter(self, *, verified=True, **columns):
        college = self.add_row(
            Organization(name="Lakeview College", type=OrganizationType.COLLEGE, verified=verified)
        )
        columns = {"display_name": "Dana Okafor"} | columns
        return self.create_staff(Role.RECRUITER, college, verified=verified, **columns)

    def create_leader(self, *roster_profiles, verified=True, **columns):
        club = self.add_row(
            Organization(name="Riverside United", type=OrganizationType.CLUB, verified=verified)
        )
        for profile in roster_profiles:
            self.add_row(RosterEntry(organization_id=club.id, profile_id=profile.id))
        columns = {"display_name": "Sam Whitfield"} | columns
        return self.create_staff(Role.LEADER, club, verified=verified, **columns)

    def create_admin(self):
        return self.create_user(Role.ADMIN)

    def create_ready_image(self, profile):
        item = MediaItem(
            profile_id=profile.id,
            kind=MediaKind.IMAGE,
            title="Team photo",
            storage_key=uuid4().hex,
            size_bytes=1,
            status=MediaStatus.READY,
        )
        ItemFiles.from_item(item).directory.mkdir(parents=True)
        for variant in MediaVariant:
            get_variant_path(item, variant).write_bytes(b"image")
        return self.add_row(item)

    def create_block(self, recruiter, profile):
        return self.add_row(Block(recruiter_id=recruiter.user.id, profile_id=profile.id))

    def create_request(self, recruiter, profile, status=RequestStatus.PENDING, **columns):
        columns = {"message": "Could we talk about our camp?"} | columns
        return self.add_row(
            ContactRequest(
                recruiter_id=recruiter.user.id, profile_id=profile.id, status=status, **columns
            )
        )
