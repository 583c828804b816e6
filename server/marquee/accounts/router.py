from fastapi import APIRouter

from marquee.access.caller import CurrentUser, decode_token, load_caller
from marquee.accounts.queries import build_me
from marquee.accounts.schemas import Me, SignInResult
from marquee.auth import sessions
from marquee.auth.schemas import EmailCode
from marquee.core.database import DatabaseSession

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
