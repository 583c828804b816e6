"""Builds GET /me."""

from dataclasses import replace

from sqlalchemy import select
from sqlalchemy.orm import Session

from marquee.access import policy
from marquee.access.age import ADULT_AGE, CONSENT_AGE
from marquee.access.caller import Caller
from marquee.accounts.schemas import (
    ManagedStudent,
    Me,
    MembershipSummary,
    NotificationSettings,
    SetupStep,
)
from marquee.models.organizations import Membership, Organization
from marquee.models.profiles import StudentProfile
from marquee.models.users import Role, User


def list_managed_students(session: Session, caller: Caller) -> list[ManagedStudent]:
    rows = session.execute(
        select(
            StudentProfile.id.label("profile_id"),
            StudentProfile.display_name,
            StudentProfile.track,
            StudentProfile.discipline,
            StudentProfile.grad_year,
            StudentProfile.visibility,
            (~policy.build_age_condition(CONSENT_AGE)).label("is_under_13"),
            (~policy.build_age_condition(ADULT_AGE)).label("is_minor"),
            StudentProfile.user_id.is_not(None).label("has_account"),
            policy.HAS_PARENT.label("has_parent"),
            policy.build_edit_condition(caller).label("can_edit"),
            policy.build_decide_condition(caller).label("can_decide"),
            policy.build_data_rights_condition(caller).label("can_export_or_delete"),
            policy.build_sole_manager_condition(caller.id).label("is_deleted_with_account"),
        )
        .where(policy.build_linked_condition(caller))
        .order_by(StudentProfile.birth_date, StudentProfile.id)
    )
    return [ManagedStudent.model_validate(row) for row in rows]


def find_membership(session: Session, caller: Caller) -> MembershipSummary | None:
    row = session.execute(
        select(
            Membership.status,
            Membership.title,
            Membership.staff_url,
            Membership.rejection_reason,
            Organization.name.label("organization_name"),
            Organization.type.label("organization_type"),
        )
        .join(Organization)
        .where(Membership.user_id == caller.id)
    ).one_or_none()
    return MembershipSummary.model_validate(row) if row else None


def choose_setup_step(role: Role | None, students: list[ManagedStudent]) -> SetupStep | None:
    if role is None:
        return SetupStep.ROLE
    if role == Role.PARENT and not students:
        return SetupStep.ADD_STUDENT
    if any(student.is_under_13 and not student.has_parent for student in students):
        return SetupStep.PARENT_INVITE
    return None


def build_me(session: Session, caller: Caller) -> Me:
    user = session.get_one(User, caller.id)
    # Onboarding assigns the role after the caller was loaded.
    caller = replace(caller, role=user.role)
    is_family = user.role in (Role.STUDENT, Role.PARENT)
    students = list_managed_students(session, caller) if is_family else []
    is_student = user.role == Role.STUDENT and bool(students)
    return Me(
        id=user.id,
        email=user.email,
        display_name=students[0].display_name if is_student else user.display_name,
        role=user.role,
        status=user.status,
        time_zone=user.time_zone,
        setup_step=choose_setup_step(user.role, students),
        membership=None if is_family else find_membership(session, caller),
        students=students,
        notification_settings=NotificationSettings.model_validate(user),
    )
