"""The leader's side of roster invitations."""

from collections.abc import Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    Text,
    any_,
    case,
    exists,
    func,
    insert,
    literal,
    select,
    update,
)
from sqlalchemy.orm import Session

from marquee.access.rate_limits import RateLimit, consume_rate_limit
from marquee.core.clock import get_now
from marquee.core.errors import InvalidInputError, NotFoundError
from marquee.core.pagination import Page, SortKey, fetch_page
from marquee.core.secrets import generate_invitation_code, hash_invitation_code
from marquee.models.discovery import fold_accents
from marquee.models.notifications import EmailStatus, OutboxEmail
from marquee.models.organizations import Organization
from marquee.models.programs import Recipient, RosterInvitation
from marquee.notifications.outbox import cancel_queued_emails, queue_emails
from marquee.programs.emails import build_roster_email
from marquee.programs.errors import AlreadyInvitedError, RosterInvitationLimitError
from marquee.programs.import_schemas import RosterRowInput
from marquee.programs.invitation_schemas import (
    InviteStatus,
    RosterInvitationQuery,
    RosterInvitationResponse,
)
from marquee.programs.roster_file.validation import RosterRow, ValidationContext, validate_record
from marquee.programs.search import build_search_condition

INVITATION_LIFETIME = timedelta(days=90)
INVITATION_LIMIT = RateLimit(
    "roster_invitations", 10_000, timedelta(days=1), RosterInvitationLimitError
)

IS_UNACCEPTED = RosterInvitation.profile_id.is_(None)
IS_BOUNCED = exists().where(
    OutboxEmail.id == RosterInvitation.outbox_email_id, OutboxEmail.status == EmailStatus.BOUNCED
)
INVITE_STATUS = case(
    (~IS_UNACCEPTED, InviteStatus.JOINED.value),
    (IS_BOUNCED, InviteStatus.BOUNCED.value),
    else_=InviteStatus.SENT.value,
)


def lock_organization(session: Session, organization_id: UUID) -> Organization:
    """Serializes duplicate checks, so two simultaneous imports invite each student once."""
    return session.get_one(Organization, organization_id, with_for_update={"key_share": True})


def find_invited_keys(
    session: Session,
    organization_id: UUID,
    rows: Sequence[RosterRow],
    *,
    excluded_invitation_id: UUID | None = None,
) -> set[str]:
    keys = any_(literal([row.duplicate_key for row in rows], ARRAY(Text)))
    key_pairs = session.execute(
        select(RosterInvitation.duplicate_key, RosterInvitation.imported_key).where(
            RosterInvitation.organization_id == organization_id,
            RosterInvitation.id != excluded_invitation_id,
            (RosterInvitation.duplicate_key == keys) | (RosterInvitation.imported_key == keys),
        )
    )
    return {key for key_pair in key_pairs for key in key_pair}


def create_invitations(
    session: Session, organization: Organization, rows: Sequence[RosterRow]
) -> None:
    if not rows:
        return
    values = [
        {**columns, "organization_id": organization.id, "imported_key": columns["duplicate_key"]}
        for columns in send_invitations(session, organization, rows)
    ]
    # Without render_nulls, each change in a row's set of null columns starts a new statement.
    session.execute(insert(RosterInvitation).execution_options(render_nulls=True), values)


def send_invitations(
    session: Session, organization: Organization, rows: Sequence[RosterRow]
) -> list[dict[str, Any]]:
    """Queues an email with a new code for each valid row, and returns the columns to store."""
    consume_rate_limit(session, INVITATION_LIMIT, organization.id, len(rows))
    codes = [generate_invitation_code() for _ in rows]
    emails = [
        (get_recipient_email(row), build_roster_email(organization.name, row, code))
        for row, code in zip(rows, codes, strict=True)
    ]
    return [
        {
            "name": row.name,
            "email": row.email,
            "parent_email": row.parent_email,
            "recipient": row.recipient,
            "grad_year": row.grad_year,
            "birth_date": row.birth_date,
            "discipline": row.discipline,
            "team_name": row.team,
            "duplicate_key": row.duplicate_key,
            "code_hash": hash_invitation_code(code),
            "outbox_email_id": email_id,
            "is_dismissed": False,
            "sent_at": get_now(),
        }
        for row, code, email_id in zip(rows, codes, queue_emails(session, emails), strict=True)
    ]


def get_recipient_email(row: RosterRow) -> str:
    email = row.email if row.recipient is Recipient.STUDENT else row.parent_email
    if row.recipient is None or email is None:
        raise ValueError(f"Row {row.row_number} has errors, so it has no recipient")
    return email


def list_invitations(
    session: Session, organization_id: UUID, query: RosterInvitationQuery
) -> Page[RosterInvitationResponse]:
    statement = select(
        RosterInvitation.__table__,
        RosterInvitation.team_name.label("team"),
        INVITE_STATUS.label("invite_status"),
    ).where(RosterInvitation.organization_id == organization_id)
    if query.status:
        statement = statement.where(INVITE_STATUS.in_([query.status.value]))
    if query.search:
        text = func.concat_ws(
            " ", RosterInvitation.name, RosterInvitation.email, RosterInvitation.parent_email
        )
        statement = statement.where(build_search_condition(text, query.search))
    sort_keys: list[SortKey] = [fold_accents(RosterInvitation.name), RosterInvitation.id]
    rows, next_cursor = fetch_page(session, statement, sort_keys, query.cursor, descending=False)
    items = [RosterInvitationResponse.model_validate(row) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


def load_unaccepted_invitation(
    session: Session, organization_id: UUID, invitation_id: UUID
) -> RosterInvitation:
    invitation = session.scalar(
        select(RosterInvitation)
        .where(
            RosterInvitation.id == invitation_id,
            RosterInvitation.organization_id == organization_id,
            IS_UNACCEPTED,
        )
        .with_for_update()
    )
    if invitation is None:
        raise NotFoundError(f"Unaccepted invitation {invitation_id} was not found")
    return invitation


def resend_invitation(
    session: Session, organization_id: UUID, invitation_id: UUID, details: RosterRowInput
) -> None:
    """Replaces the invitation's details and code. The earlier code stops working."""
    organization = lock_organization(session, organization_id)
    invitation = load_unaccepted_invitation(session, organization_id, invitation_id)
    row = validate_record(details.build_record(), ValidationContext())
    if row.errors:
        error = InvalidInputError("; ".join(f"{item.field}: {item.code}" for item in row.errors))
        error.fields = {item.field: item.code for item in row.errors}
        raise error
    if find_invited_keys(session, organization_id, [row], excluded_invitation_id=invitation.id):
        field = "email" if row.email else "name"
        raise AlreadyInvitedError(f"Another invitation has the same {field}", field=field)
    cancel_invitation_email(session, invitation)
    [columns] = send_invitations(session, organization, [row])
    session.execute(
        update(RosterInvitation).where(RosterInvitation.id == invitation.id).values(columns)
    )


def withdraw_invitation(session: Session, organization_id: UUID, invitation_id: UUID) -> None:
    invitation = load_unaccepted_invitation(session, organization_id, invitation_id)
    cancel_invitation_email(session, invitation)
    session.delete(invitation)


def cancel_invitation_email(session: Session, invitation: RosterInvitation) -> None:
    """After a large import, an email can wait in the outbox for minutes."""
    if invitation.outbox_email_id is not None:
        cancel_queued_emails(session, [invitation.outbox_email_id])
