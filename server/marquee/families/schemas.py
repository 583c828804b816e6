from datetime import datetime
from typing import Annotated, Literal, get_args
from uuid import UUID

from pydantic import StringConstraints

from marquee.core.schemas import ApiModel, ClientId, Email, PersonName, RequestModel
from marquee.models.families import InvitationKind
from marquee.profiles.schemas import NewProfile

# The client sends back the sentence that it displayed, so the stored text is what the parent read.
GuardianStatement = Literal[
    "I am 18 or older, and I am the parent or legal guardian of this student."
]
GUARDIAN_STATEMENT: str = get_args(GuardianStatement)[0]


class NewStudent(NewProfile):
    link_id: ClientId
    guardian_statement: GuardianStatement


class LinkedStudent(ApiModel):
    profile_id: UUID


class NewFamilyInvitation(RequestModel):
    id: ClientId
    email: Email


class NewParentInvitation(NewFamilyInvitation):
    can_edit: bool = True


class SentFamilyInvitation(ApiModel):
    id: UUID
    kind: InvitationKind
    email: str
    can_edit: bool
    expires_at: datetime


class LinkedParent(ApiModel):
    link_id: UUID
    display_name: str
    can_edit: bool
    linked_at: datetime
    is_caller: bool
    can_remove: bool


class Family(ApiModel):
    parents: list[LinkedParent]
    # Empty unless the caller may invite, since it holds other people's email addresses.
    invitations: list[SentFamilyInvitation]
    can_invite_parent: bool
    can_invite_student: bool
    # When the profile is erased unless a parent links to it.
    purge_at: datetime | None


class FamilyInvitationCode(RequestModel):
    code: Annotated[str, StringConstraints(min_length=1, max_length=40)]


class ReceivedFamilyInvitation(ApiModel):
    id: UUID
    kind: InvitationKind
    # A mistyped address reaches a stranger, so the full name appears only after acceptance.
    student_first_name: str
    # Null when the student sent the invitation.
    inviting_parent_name: str | None
    is_under_13: bool
    can_edit: bool
    expires_at: datetime


class ReceivedFamilyInvitations(ApiModel):
    items: list[ReceivedFamilyInvitation]


class ParentAcceptance(RequestModel):
    guardian_statement: GuardianStatement
    # Required of an account that has no role yet.
    display_name: PersonName | None = None
