from uuid import UUID

from fastapi import APIRouter, status

from marquee.access.caller import CurrentUser
from marquee.core.database import DatabaseSession
from marquee.core.pagination import Page
from marquee.programs import comments, family_router, import_router, leaders, roster_router
from marquee.programs.comment_schemas import CommentResponse, NewComment
from marquee.programs.invitation_schemas import ReceivedLeaderInvitation

router = APIRouter(tags=["programs"])
router.include_router(roster_router.router)
router.include_router(family_router.router)

public_router = APIRouter(tags=["programs"])
public_router.include_router(import_router.router)


@router.get("/profiles/{profile_id}/comments")
def list_comments(
    session: DatabaseSession, caller: CurrentUser, profile_id: UUID, cursor: str | None = None
) -> Page[CommentResponse]:
    return comments.list_comments(session, caller, profile_id, cursor)


@router.post("/profiles/{profile_id}/comments", status_code=status.HTTP_201_CREATED)
def create_comment(
    session: DatabaseSession, caller: CurrentUser, profile_id: UUID, comment: NewComment
) -> CommentResponse:
    return comments.create_comment(session, caller, profile_id, comment)


@router.get("/leader-invitations")
def list_leader_invitations(
    session: DatabaseSession, caller: CurrentUser
) -> list[ReceivedLeaderInvitation]:
    return leaders.list_received_invitations(session, caller)


@router.post("/leader-invitations/{invitation_id}/accept", status_code=status.HTTP_204_NO_CONTENT)
def accept_leader_invitation(
    session: DatabaseSession, caller: CurrentUser, invitation_id: UUID
) -> None:
    leaders.accept_invitation(session, caller, invitation_id)
