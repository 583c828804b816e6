"""Routes for students and parents."""

from uuid import UUID

from fastapi import APIRouter, status

from marquee.access.caller import CurrentUser
from marquee.core.database import DatabaseSession
from marquee.programs import joining
from marquee.programs.invitation_schemas import (
    JoinRequest,
    LinkedPrograms,
    ProgramCode,
    ProgramInvitation,
)

router = APIRouter()


@router.get("/program-invitations")
def list_program_invitations(
    session: DatabaseSession, caller: CurrentUser
) -> list[ProgramInvitation]:
    return joining.list_received_invitations(session, caller)


# A POST keeps the code out of access logs.
@router.post("/program-invitations/lookup")
def find_program_invitation(
    session: DatabaseSession, caller: CurrentUser, lookup: ProgramCode
) -> ProgramInvitation:
    return joining.find_invitation(session, caller, lookup.code)


@router.post("/program-invitations/{invitation_id}/accept", status_code=status.HTTP_204_NO_CONTENT)
def accept_program_invitation(
    session: DatabaseSession, caller: CurrentUser, invitation_id: UUID, request: JoinRequest
) -> None:
    joining.accept_invitation(session, caller, invitation_id, request)


@router.post("/program-invitations/{invitation_id}/dismiss", status_code=status.HTTP_204_NO_CONTENT)
def dismiss_program_invitation(
    session: DatabaseSession, caller: CurrentUser, invitation_id: UUID
) -> None:
    joining.dismiss_invitation(session, caller, invitation_id)


@router.get("/profiles/{profile_id}/programs")
def get_linked_programs(
    session: DatabaseSession, caller: CurrentUser, profile_id: UUID
) -> LinkedPrograms:
    return joining.get_linked_programs(session, caller, profile_id)


@router.delete(
    "/profiles/{profile_id}/programs/{organization_id}", status_code=status.HTTP_204_NO_CONTENT
)
def leave_program(
    session: DatabaseSession, caller: CurrentUser, profile_id: UUID, organization_id: UUID
) -> None:
    joining.leave_program(session, caller, profile_id, organization_id)
