"""Sliding-window rate limits, counted in PostgreSQL so that all API processes share them."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from marquee.core.clock import get_now
from marquee.core.errors import RateLimitError
from marquee.core.secrets import hash_secret
from marquee.models.users import RateLimitEvent


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta
    error_class: type[RateLimitError]


def consume_rate_limit(
    session: Session, limit: RateLimit, subject: object, action_count: int = 1
) -> None:
    """Counts actions by `subject`, or raises limit.error_class if they overfill the window."""
    now = get_now()
    key = hash_secret(limit.name, str(subject))
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))
    used_count, first_expiry = session.execute(
        select(
            func.coalesce(func.sum(RateLimitEvent.action_count), 0),
            func.min(RateLimitEvent.expires_at),
        ).where(RateLimitEvent.key == key, RateLimitEvent.expires_at > now)
    ).one()
    if used_count + action_count > limit.max_count:
        raise limit.error_class(
            f"Limit {limit.name} allows {limit.max_count} per {limit.window}",
            retry_after=first_expiry - now if first_expiry else limit.window,
        )
    session.add(RateLimitEvent(key=key, action_count=action_count, expires_at=now + limit.window))
