"""One 16-year-old's profile, a row of every kind that it owns, and every kind of caller."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select

from marquee.core.clock import get_now
from marquee.models.families import FamilyInvitation, InvitationKind, ParentLink
from marquee.models.messaging import RequestStatus
from marquee.models.outreach import Application, ShareLink
from marquee.models.profiles import Visibility
from marquee.models.programs import Recipient, RosterInvitation
from marquee.models.tracker import Stage, Task
from marquee.models.users import UserStatus


@dataclass
class Scenario:
    headers_by_caller: dict[str, dict[str, str]]
    # Values for the placeholders in a route's path and body.
    ids: dict[str, str]


def create_callers(factory, owner):
    profile = owner.profile
    blocked_recruiter = factory.create_recruiter()
    factory.create_block(blocked_recruiter, profile)
    return {
        "owner": owner,
        "parent": factory.create_parent(profile),
        "view_only_parent": factory.create_parent(profile, can_edit=False),
        "stranger": factory.create_student(),
        "other_parent": factory.create_parent(factory.create_profile()),
        "no_role": factory.create_user(),
        "leader": factory.create_leader(profile),
        "other_leader": factory.create_leader(),
        "pending_leader": factory.create_leader(profile, verified=False),
        "thread_recruiter": factory.create_recruiter(),
        "verified_recruiter": factory.create_recruiter(),
        "pending_recruiter": factory.create_recruiter(verified=False),
        "blocked_recruiter": blocked_recruiter,
        "suspended_recruiter": factory.create_recruiter(status=UserStatus.SUSPENDED),
        "admin": factory.create_admin(),
    }


def create_scenario(factory, visibility=Visibility.RECRUITERS):
    owner = factory.create_student(visibility=visibility)
    profile = owner.profile
    callers = create_callers(factory, owner)
    recruiter = callers["thread_recruiter"]
    expires_at = get_now() + timedelta(days=1)
    application = factory.add_row(Application(profile_id=profile.id, school_name="Lakeview"))
    share_link = ShareLink(
        token=uuid4().hex,
        application_id=application.id,
        profile_id=profile.id,
        visibility_version=0,
        expires_at=expires_at,
    )
    family_invitation = FamilyInvitation(
        profile_id=profile.id,
        inviter_user_id=owner.user.id,
        kind=InvitationKind.PARENT,
        email="invited@example.com",
        code_hash=uuid4().hex,
        expires_at=expires_at,
    )
    roster_invitation = RosterInvitation(
        organization_id=callers["other_leader"].organization.id,
        name="Maya Torres",
        email=owner.user.email,
        recipient=Recipient.STUDENT,
        discipline="soccer",
        duplicate_key="key",
        imported_key="key",
        code_hash=uuid4().hex,
    )
    task = Task(profile_id=profile.id, stage=Stage.PREPARE, title="Stretch")
    link_id = select(ParentLink.id).where(
        ParentLink.parent_user_id == callers["view_only_parent"].user.id
    )
    ids = {
        "profile_id": profile.id,
        "media_id": factory.create_ready_image(profile).id,
        "task_id": factory.add_row(task).id,
        "request_id": factory.create_request(recruiter, profile, RequestStatus.ACCEPTED).id,
        "pending_request_id": factory.create_request(factory.create_recruiter(), profile).id,
        "recruiter_id": recruiter.user.id,
        "organization_id": callers["leader"].organization.id,
        "link_id": factory.session.scalar(link_id),
        "invitation_id": factory.add_row(family_invitation).id,
        "roster_invitation_id": factory.add_row(roster_invitation).id,
        "application_id": application.id,
        "token": factory.add_row(share_link).token,
        "recommendation_id": uuid4(),
        "new_id": uuid4(),
    }
    return Scenario(
        {"no_token": {}} | {name: caller.headers for name, caller in callers.items()},
        {name: str(value) for name, value in ids.items()},
    )
