from typing import Annotated

from fastapi import APIRouter, Depends, Request

from marquee.access.caller import CurrentUser
from marquee.auth import codes, sessions
from marquee.auth.schemas import EmailAddress
from marquee.core.database import DatabaseSession

router = APIRouter(tags=["auth"])
public_router = APIRouter(tags=["auth"])


async def get_ip_address(request: Request) -> str:
    return request.client.host if request.client else ""


IpAddress = Annotated[str, Depends(get_ip_address)]


@public_router.post("/auth/start", status_code=204)
def start_sign_in(body: EmailAddress, ip_address: IpAddress, session: DatabaseSession) -> None:
    codes.send_code(session, body.email, ip_address)


@router.post("/auth/signout", status_code=204)
def sign_out(caller: CurrentUser, session: DatabaseSession) -> None:
    sessions.end_session(session, caller.session_id)
