"""One-time codes that prove ownership of an email address."""

import secrets
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from marquee.access.rate_limits import RateLimit, consume_rate_limit
from marquee.auth.errors import EmailLockedError, InvalidCodeError, SignInLimitError
from marquee.core.clock import get_now
from marquee.core.secrets import hash_secret, is_hash_of
from marquee.models.users import SignInCode
from marquee.notifications.emails import EmailContent
from marquee.notifications.outbox import queue_email

CODE_LIFETIME_MINUTES = 10
MAX_FAILURE_COUNT = 5
LOCK_DURATION = timedelta(minutes=15)
EMAIL_LIMIT = RateLimit("sign_in_email", 10, timedelta(hours=1), SignInLimitError)
# A whole school can share one IP address.
IP_ADDRESS_LIMIT = RateLimit("sign_in_ip_address", 600, timedelta(hours=1), SignInLimitError)


def lock_code_row(session: Session, email: str) -> SignInCode:
    """Locks the email's row, so that parallel guesses are counted one by one."""
    now = get_now()
    session.execute(insert(SignInCode).values(email=email, expires_at=now).on_conflict_do_nothing())
    row = session.scalars(
        select(SignInCode).where(SignInCode.email == email).with_for_update()
    ).one()
    if row.locked_until is not None and row.locked_until > now:
        raise EmailLockedError(
            f"Email is locked after {MAX_FAILURE_COUNT} wrong codes",
            retry_after=row.locked_until - now,
        )
    return row


def send_code(session: Session, email: str, ip_address: str) -> None:
    consume_rate_limit(session, IP_ADDRESS_LIMIT, ip_address)
    consume_rate_limit(session, EMAIL_LIMIT, email)
    row = lock_code_row(session, email)
    code = f"{secrets.randbelow(1_000_000):06d}"
    row.code_hash = hash_secret("sign_in", f"{email}:{code}")
    row.expires_at = get_now() + timedelta(minutes=CODE_LIFETIME_MINUTES)
    content = EmailContent(
        subject=f"{code} is your Marquee code",
        heading="Here is your code",
        paragraphs=[f"Enter it in Marquee within {CODE_LIFETIME_MINUTES} minutes."],
        code=code,
        footer="Didn't ask for a code? You can ignore this email. Never share it with anyone.",
    )
    queue_email(session, email, content)


def redeem_code(session: Session, email: str, code: str) -> None:
    row = lock_code_row(session, email)
    is_current = row.expires_at > get_now()
    if is_current and row.code_hash and is_hash_of(row.code_hash, "sign_in", f"{email}:{code}"):
        session.delete(row)
        return
    row.failure_count += 1
    if row.failure_count >= MAX_FAILURE_COUNT:
        row.failure_count = 0
        row.code_hash = None
        row.locked_until = row.expires_at = get_now() + LOCK_DURATION
    raise InvalidCodeError("code is wrong or expired", field="code")
