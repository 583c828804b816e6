from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import FileResponse

from marquee.access.caller import CurrentUser, decode_token, load_caller
from marquee.access.signed_urls import DownloadUser
from marquee.accounts import deletion, exports, service
from marquee.accounts.queries import build_me
from marquee.accounts.schemas import (
    AccountUpdate,
    ExportSummary,
    Me,
    MembershipApplication,
    NewExport,
    ParentOnboarding,
    SignInResult,
    StaffOnboarding,
)
from marquee.auth import codes, sessions
from marquee.auth.router import IpAddress
from marquee.auth.schemas import EmailAddress, EmailCode
from marquee.auth.users import assign_role
from marquee.core.database import DatabaseSession
from marquee.core.pagination import Page
from marquee.models.users import Role
from marquee.profiles.schemas import NewProfile

router = APIRouter(tags=["accounts"])
public_router = APIRouter(tags=["accounts"])


@public_router.post("/auth/verify")
def verify_sign_in(body: EmailCode, session: DatabaseSession) -> SignInResult:
    token = sessions.sign_in(session, body.email, body.code)
    caller = load_caller(session, decode_token(token))
    return SignInResult(token=token, user=build_me(session, caller))


@router.get("/me")
def get_me(caller: CurrentUser, session: DatabaseSession) -> Me:
    return build_me(session, caller)


@router.patch("/me")
def update_me(body: AccountUpdate, caller: CurrentUser, session: DatabaseSession) -> Me:
    service.update_account(session, caller, body)
    return build_me(session, caller)


@router.delete("/me", status_code=204)
def delete_me(caller: CurrentUser, session: DatabaseSession) -> None:
    deletion.delete_account(session, caller.id)


@router.post("/me/onboarding/student")
def onboard_student(body: NewProfile, caller: CurrentUser, session: DatabaseSession) -> Me:
    service.onboard_student(session, caller, body)
    return build_me(session, caller)


@router.post("/me/onboarding/parent")
def onboard_parent(body: ParentOnboarding, caller: CurrentUser, session: DatabaseSession) -> Me:
    assign_role(session, caller.id, Role.PARENT, body.display_name)
    return build_me(session, caller)


@router.post("/me/onboarding/staff")
def onboard_staff(body: StaffOnboarding, caller: CurrentUser, session: DatabaseSession) -> Me:
    service.onboard_staff(session, caller, body)
    return build_me(session, caller)


@router.put("/me/membership")
def resubmit_membership(
    body: MembershipApplication, caller: CurrentUser, session: DatabaseSession
) -> Me:
    service.resubmit_membership(session, caller, body)
    return build_me(session, caller)


@router.post("/me/email/start", status_code=204)
def start_email_change(body: EmailAddress, ip_address: IpAddress, session: DatabaseSession) -> None:
    codes.send_code(session, body.email, ip_address)


@router.post("/me/email/verify")
def verify_email_change(body: EmailCode, caller: CurrentUser, session: DatabaseSession) -> Me:
    service.change_email(session, caller, body)
    return build_me(session, caller)


@router.delete("/profiles/{profile_id}", status_code=204)
def delete_profile(profile_id: UUID, caller: CurrentUser, session: DatabaseSession) -> None:
    deletion.delete_managed_profile(session, caller, profile_id)


@router.post("/exports", status_code=201)
def create_export(body: NewExport, caller: CurrentUser, session: DatabaseSession) -> ExportSummary:
    return exports.summarize_export(exports.request_export(session, caller, body), caller)


@router.get("/exports")
def list_exports(caller: CurrentUser, session: DatabaseSession) -> Page[ExportSummary]:
    items = [exports.summarize_export(row, caller) for row in exports.list_exports(session, caller)]
    return Page(items=items, next_cursor=None)


@router.get("/exports/{export_id}")
def get_export(export_id: UUID, caller: CurrentUser, session: DatabaseSession) -> ExportSummary:
    return exports.summarize_export(exports.load_export(session, caller, export_id), caller)


@public_router.get("/exports/{export_id}/download", response_class=FileResponse)
def download_export(
    export_id: UUID, caller: DownloadUser, session: DatabaseSession
) -> FileResponse:
    return FileResponse(
        exports.get_download_path(exports.load_export(session, caller, export_id)),
        filename="marquee-export.zip",
        headers={"Cache-Control": "private, no-store"},
    )
