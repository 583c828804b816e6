from uuid import UUID

from fastapi import APIRouter

from marquee.access.caller import CurrentUser
from marquee.core.database import DatabaseSession
from marquee.families import acceptance, invitations, queries, service
from marquee.families.schemas import (
    Family,
    FamilyInvitationCode,
    LinkedStudent,
    NewFamilyInvitation,
    NewParentInvitation,
    NewStudent,
    ParentAcceptance,
    ReceivedFamilyInvitation,
    ReceivedFamilyInvitations,
    SentFamilyInvitation,
)

router = APIRouter(tags=["families"])


@router.post("/profiles", status_code=201)
def create_student(
    body: NewStudent, caller: CurrentUser, session: DatabaseSession
) -> LinkedStudent:
    return LinkedStudent(profile_id=service.create_student(session, caller, body))


@router.get("/profiles/{profile_id}/family")
def get_family(profile_id: UUID, caller: CurrentUser, session: DatabaseSession) -> Family:
    return queries.build_family(session, caller, profile_id)


@router.post("/profiles/{profile_id}/parent-invitations", status_code=201)
def invite_parent(
    profile_id: UUID, body: NewParentInvitation, caller: CurrentUser, session: DatabaseSession
) -> SentFamilyInvitation:
    invitation = invitations.invite_parent(session, caller, profile_id, body)
    return SentFamilyInvitation.model_validate(invitation)


@router.post("/profiles/{profile_id}/claim-invitations", status_code=201)
def invite_student_to_claim(
    profile_id: UUID, body: NewFamilyInvitation, caller: CurrentUser, session: DatabaseSession
) -> SentFamilyInvitation:
    invitation = invitations.invite_student(session, caller, profile_id, body)
    return SentFamilyInvitation.model_validate(invitation)


@router.delete("/profiles/{profile_id}/family-invitations/{invitation_id}", status_code=204)
def withdraw_family_invitation(
    profile_id: UUID, invitation_id: UUID, caller: CurrentUser, session: DatabaseSession
) -> None:
    invitations.withdraw_invitation(session, caller, profile_id, invitation_id)


@router.delete("/profiles/{profile_id}/parents/{link_id}", status_code=204)
def unlink_parent(
    profile_id: UUID, link_id: UUID, caller: CurrentUser, session: DatabaseSession
) -> None:
    service.unlink_parent(session, caller, profile_id, link_id)


@router.get("/family-invitations")
def list_family_invitations(
    caller: CurrentUser, session: DatabaseSession
) -> ReceivedFamilyInvitations:
    return ReceivedFamilyInvitations(items=queries.list_received_invitations(session, caller))


# A POST keeps the code out of proxy logs.
@router.post("/family-invitations/lookup")
def find_family_invitation(
    body: FamilyInvitationCode, caller: CurrentUser, session: DatabaseSession
) -> ReceivedFamilyInvitation:
    return acceptance.load_invitation_by_code(session, caller, body.code)


@router.post("/family-invitations/{invitation_id}/accept")
def accept_parent_invitation(
    invitation_id: UUID, body: ParentAcceptance, caller: CurrentUser, session: DatabaseSession
) -> LinkedStudent:
    profile_id = acceptance.accept_parent_invitation(session, caller, invitation_id, body)
    return LinkedStudent(profile_id=profile_id)


@router.post("/family-invitations/{invitation_id}/claim")
def accept_claim_invitation(
    invitation_id: UUID, caller: CurrentUser, session: DatabaseSession
) -> LinkedStudent:
    profile_id = acceptance.accept_claim_invitation(session, caller, invitation_id)
    return LinkedStudent(profile_id=profile_id)


@router.delete("/family-invitations/{invitation_id}", status_code=204)
def decline_family_invitation(
    invitation_id: UUID, caller: CurrentUser, session: DatabaseSession
) -> None:
    acceptance.decline_invitation(session, caller, invitation_id)
