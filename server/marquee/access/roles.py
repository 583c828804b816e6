"""Role checks for routes that belong to one kind of account."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends

from marquee.access.caller import Caller, CurrentUser
from marquee.access.errors import VerificationPendingError
from marquee.core.errors import ForbiddenError
from marquee.models.users import Role


def require_role(caller: Caller, *roles: Role) -> None:
    if caller.role not in roles:
        raise ForbiddenError(f"Requires role {' or '.join(roles)}, got {caller.role}")


def require_verified(caller: Caller, role: Role) -> UUID:
    """Returns the id of the caller's organization."""
    require_role(caller, role)
    if caller.organization_id is None:
        raise VerificationPendingError(f"The {role} membership is not verified")
    return caller.organization_id


async def get_verified_recruiter(caller: CurrentUser) -> Caller:
    require_verified(caller, Role.RECRUITER)
    return caller


async def get_leader_organization_id(caller: CurrentUser) -> UUID:
    return require_verified(caller, Role.LEADER)


async def get_admin(caller: CurrentUser) -> Caller:
    require_role(caller, Role.ADMIN)
    return caller


VerifiedRecruiter = Annotated[Caller, Depends(get_verified_recruiter)]
LeaderOrganizationId = Annotated[UUID, Depends(get_leader_organization_id)]
Admin = Annotated[Caller, Depends(get_admin)]
