"""Liveness and readiness routes."""

import os

from fastapi import APIRouter
from sqlalchemy import select

from marquee.core.database import DatabaseSession
from marquee.core.errors import ServiceUnavailableError
from marquee.core.schemas import ApiModel
from marquee.core.settings import get_settings

public_router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: str


@public_router.get("/health")
async def get_health() -> Health:
    return Health(status="ok")


@public_router.get("/ready")
def get_readiness(session: DatabaseSession) -> Health:
    session.execute(select(1))
    if not os.access(get_settings().media_directory, os.W_OK):
        raise ServiceUnavailableError("MEDIA_DIRECTORY is not writable")
    return Health(status="ok")
