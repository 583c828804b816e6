from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from marquee.access.caller import CurrentUser
from marquee.access.profiles import load_family_profile, resolve_profile_id
from marquee.core.database import DatabaseSession
from marquee.tracker import digests, queries, service
from marquee.tracker.schemas import (
    DeviceRegistration,
    DigestClaim,
    NewTask,
    TaskList,
    TaskResponse,
    TaskUpdate,
)

router = APIRouter(tags=["tracker"])


@router.get("/tasks")
def list_tasks(
    session: DatabaseSession,
    caller: CurrentUser,
    profile_id: Annotated[UUID | None, Query(alias="profileId")] = None,
) -> TaskList:
    profile = load_family_profile(session, caller, resolve_profile_id(session, caller, profile_id))
    return TaskList(items=queries.list_tasks(session, profile.id), next_cursor=None)


@router.post("/tasks", status_code=201)
def create_task(session: DatabaseSession, caller: CurrentUser, body: NewTask) -> TaskResponse:
    task = service.create_custom_task(session, caller, body)
    return queries.get_task_response(session, task.id)


@router.patch("/tasks/{task_id}")
def update_task(
    session: DatabaseSession, caller: CurrentUser, task_id: UUID, body: TaskUpdate
) -> TaskResponse:
    service.update_task(session, caller, task_id, body)
    return queries.get_task_response(session, task_id)


@router.delete("/tasks/{task_id}", status_code=204)
def delete_task(session: DatabaseSession, caller: CurrentUser, task_id: UUID) -> None:
    service.delete_custom_task(session, caller, task_id)


@router.put("/me/device", status_code=204)
def register_device(
    session: DatabaseSession, caller: CurrentUser, body: DeviceRegistration
) -> None:
    digests.register_device(session, caller, body.token)


@router.post("/me/digest/claim")
def claim_digest(session: DatabaseSession, caller: CurrentUser) -> DigestClaim:
    """Return the caller's pending digest once. The device then shows it."""
    return DigestClaim(digest=digests.claim_digest(session, caller.id))
