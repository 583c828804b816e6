"""Changes to a student's roster entry."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from marquee.core.errors import NotFoundError
from marquee.models.organizations import Organization
from marquee.models.programs import RosterEntry, RosterInvitation
from marquee.programs.invitation_schemas import LinkedProgram


def load_entry(session: Session, organization_id: UUID, profile_id: UUID) -> RosterEntry:
    entry = session.get(RosterEntry, (organization_id, profile_id), with_for_update=True)
    if entry is None:
        raise NotFoundError(f"Profile {profile_id} is not on roster {organization_id}")
    return entry


def set_team(session: Session, organization_id: UUID, profile_id: UUID, team: str | None) -> None:
    load_entry(session, organization_id, profile_id).team_name = team or None


def remove_entry(session: Session, organization_id: UUID, profile_id: UUID) -> None:
    """Leaves the profile intact. The invitation goes too, so the student can be invited again."""
    session.delete(load_entry(session, organization_id, profile_id))
    session.execute(
        delete(RosterInvitation).where(
            RosterInvitation.organization_id == organization_id,
            RosterInvitation.profile_id == profile_id,
        )
    )


def list_programs(session: Session, profile_id: UUID) -> list[LinkedProgram]:
    rows = session.execute(
        select(
            RosterEntry.organization_id,
            Organization.name,
            RosterEntry.team_name.label("team"),
            RosterEntry.joined_at,
        )
        .join_from(RosterEntry, Organization)
        .where(RosterEntry.profile_id == profile_id)
        .order_by(RosterEntry.joined_at, Organization.name)
    )
    return [LinkedProgram.model_validate(row) for row in rows]
