"""Routes for a verified leader, all scoped to the leader's own program."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response, status

from marquee.access.caller import CurrentUser
from marquee.access.roles import LeaderOrganizationId
from marquee.core.database import DatabaseSession
from marquee.core.pagination import Page
from marquee.programs import dashboard, entries, invitations, leaders, spreadsheets
from marquee.programs.dashboard_schemas import (
    RosterPageQuery,
    RosterQuery,
    RosterStudent,
    RosterStudentDetail,
    RosterStudentUpdate,
    RosterSummary,
)
from marquee.programs.import_schemas import RosterRowInput
from marquee.programs.invitation_schemas import (
    NewLeaderInvitation,
    ProgramLeaders,
    RosterInvitationQuery,
    RosterInvitationResponse,
)

router = APIRouter(prefix="/roster")


class CsvResponse(Response):
    media_type = "text/csv"


def build_download(content: bytes, file_name: str) -> CsvResponse:
    return CsvResponse(
        content, headers={"Content-Disposition": f'attachment; filename="{file_name}"'}
    )


@router.get("")
def list_roster_students(
    session: DatabaseSession,
    organization_id: LeaderOrganizationId,
    query: Annotated[RosterPageQuery, Query()],
) -> Page[RosterStudent]:
    return dashboard.list_students(session, organization_id, query)


@router.get("/summary")
def get_roster_summary(
    session: DatabaseSession, organization_id: LeaderOrganizationId
) -> RosterSummary:
    return dashboard.get_summary(session, organization_id)


@router.get("/export", response_class=CsvResponse)
def export_roster(
    session: DatabaseSession,
    organization_id: LeaderOrganizationId,
    query: Annotated[RosterQuery, Query()],
) -> CsvResponse:
    students = dashboard.list_all_students(session, organization_id, query)
    return build_download(spreadsheets.write_export(students), "roster.csv")


@router.get("/template", response_class=CsvResponse)
def get_roster_template() -> CsvResponse:
    return build_download(spreadsheets.write_template(), "roster-template.csv")


@router.get("/students/{profile_id}")
def get_roster_student(
    session: DatabaseSession,
    caller: CurrentUser,
    organization_id: LeaderOrganizationId,
    profile_id: UUID,
) -> RosterStudentDetail:
    return dashboard.get_student_detail(session, caller, organization_id, profile_id)


@router.patch("/students/{profile_id}", status_code=status.HTTP_204_NO_CONTENT)
def update_roster_student(
    session: DatabaseSession,
    organization_id: LeaderOrganizationId,
    profile_id: UUID,
    changes: RosterStudentUpdate,
) -> None:
    entries.set_team(session, organization_id, profile_id, changes.team)


@router.delete("/students/{profile_id}", status_code=status.HTTP_204_NO_CONTENT)
def remove_roster_student(
    session: DatabaseSession, organization_id: LeaderOrganizationId, profile_id: UUID
) -> None:
    entries.remove_entry(session, organization_id, profile_id)


@router.get("/invitations")
def list_roster_invitations(
    session: DatabaseSession,
    organization_id: LeaderOrganizationId,
    query: Annotated[RosterInvitationQuery, Query()],
) -> Page[RosterInvitationResponse]:
    return invitations.list_invitations(session, organization_id, query)


@router.put("/invitations/{invitation_id}", status_code=status.HTTP_204_NO_CONTENT)
def resend_roster_invitation(
    session: DatabaseSession,
    organization_id: LeaderOrganizationId,
    invitation_id: UUID,
    details: RosterRowInput,
) -> None:
    invitations.resend_invitation(session, organization_id, invitation_id, details)


@router.delete("/invitations/{invitation_id}", status_code=status.HTTP_204_NO_CONTENT)
def withdraw_roster_invitation(
    session: DatabaseSession, organization_id: LeaderOrganizationId, invitation_id: UUID
) -> None:
    invitations.withdraw_invitation(session, organization_id, invitation_id)


@router.get("/leaders")
def list_program_leaders(
    session: DatabaseSession, organization_id: LeaderOrganizationId
) -> ProgramLeaders:
    return leaders.list_leaders(session, organization_id)


@router.post("/leader-invitations", status_code=status.HTTP_204_NO_CONTENT)
def invite_leader(
    session: DatabaseSession,
    caller: CurrentUser,
    organization_id: LeaderOrganizationId,
    invitation: NewLeaderInvitation,
) -> None:
    leaders.invite_leader(session, caller, organization_id, invitation.email)


@router.delete("/leader-invitations/{invitation_id}", status_code=status.HTTP_204_NO_CONTENT)
def withdraw_leader_invitation(
    session: DatabaseSession, organization_id: LeaderOrganizationId, invitation_id: UUID
) -> None:
    leaders.withdraw_invitation(session, organization_id, invitation_id)
