"""What an export holds. Columns are listed one by one, so a new column is never leaked."""

from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from marquee.models.base import Base
from marquee.models.discovery import ProfileVisit, SavedProfile, SavedSearch
from marquee.models.families import ParentLink
from marquee.models.media import MediaItem
from marquee.models.messaging import Block, ContactRequest, Message
from marquee.models.moderation import Report
from marquee.models.organizations import Membership, Organization
from marquee.models.outreach import (
    Application,
    Recommendation,
    RecommendationApplication,
    ShareLink,
    ShareLinkOpenCount,
)
from marquee.models.profiles import (
    Award,
    Credit,
    ScheduleEvent,
    StatLine,
    StudentProfile,
    VisibilityConsent,
)
from marquee.models.programs import Comment, RosterEntry
from marquee.models.tracker import Task
from marquee.models.users import User

Records = list[dict[str, Any]]
# A key in the JSON document, a table, the column that names the owner, and the exported columns.
ExportedTable = tuple[str, type[Base], str, str]

ACCOUNT_TABLES: list[ExportedTable] = [
    (
        "account",
        User,
        "id",
        "email role display_name time_zone reminders_enabled message_emails_enabled"
        " request_emails_enabled created_at last_active_at",
    ),
    ("memberships", Membership, "user_id", "role title staff_url status rejection_reason"),
    (
        "parentLinks",
        ParentLink,
        "parent_user_id",
        "profile_id can_edit guardian_statement created_at",
    ),
    ("savedProfiles", SavedProfile, "recruiter_id", "profile_id followed status note created_at"),
    ("savedSearches", SavedSearch, "recruiter_id", "title filters created_at"),
    ("viewedProfiles", ProfileVisit, "recruiter_id", "profile_id visited_on"),
    # Without `status`, which would tell a block from a profile that became private.
    ("sentRequests", ContactRequest, "recruiter_id", "id message created_at"),
    ("sentMessages", Message, "sender_id", "request_id body sent_at"),
    ("writtenComments", Comment, "leader_id", "profile_id body created_at"),
    ("reports", Report, "reporter_id", "target_type reason status created_at"),
]
PROFILE_TABLES: list[ExportedTable] = [
    (
        "profile",
        StudentProfile,
        "id",
        "display_name birth_date track discipline position_or_focus team_category grad_year"
        " school_name city state bio gpa gpa_scale test_scores film_links visibility created_at",
    ),
    ("statLines", StatLine, "profile_id", "season label value featured"),
    ("credits", Credit, "profile_id", "role production year"),
    ("awards", Award, "profile_id", "title year"),
    ("schedule", ScheduleEvent, "profile_id", "title starts_at location"),
    ("media", MediaItem, "profile_id", "id kind title featured status created_at"),
    ("tasks", Task, "profile_id", "application_id stage title due_date status done_at notes"),
    (
        "applications",
        Application,
        "profile_id",
        "id school_name status contact_name notes",
    ),
    (
        "recommendations",
        Recommendation,
        "profile_id",
        "id recommender_name recommender_role due_date status",
    ),
    ("shareLinks", ShareLink, "profile_id", "application_id created_at expires_at"),
    ("shareLinkOpens", ShareLinkOpenCount, "profile_id", "opened_on open_count"),
    ("consents", VisibilityConsent, "profile_id", "visibility consent_text created_at"),
    ("requests", ContactRequest, "profile_id", "id message status created_at"),
    ("blocks", Block, "profile_id", "recruiter_id created_at"),
    ("rosterEntries", RosterEntry, "profile_id", "organization_id team_name joined_at"),
    ("leaderComments", Comment, "profile_id", "body created_at"),
]


def read_records(
    session: Session, model: type[Base], column_names: str, condition: ColumnElement[bool]
) -> Records:
    columns = [model.__table__.c[name].label(to_camel(name)) for name in column_names.split()]
    return [dict(row) for row in session.execute(select(*columns).where(condition)).mappings()]


def read_tables(
    session: Session, tables: list[ExportedTable], owner_id: UUID
) -> dict[str, Records]:
    return {
        key: read_records(session, model, column_names, model.__table__.c[owner_column] == owner_id)
        for key, model, owner_column, column_names in tables
    }


def collect_account_data(session: Session, user_id: UUID) -> dict[str, Records]:
    organization_ids = select(Membership.organization_id).where(Membership.user_id == user_id)
    return read_tables(session, ACCOUNT_TABLES, user_id) | {
        "organizations": read_records(
            session, Organization, "name type", Organization.id.in_(organization_ids)
        )
    }


def collect_profile_data(session: Session, profile_id: UUID) -> dict[str, Records]:
    program_ids = select(RosterEntry.organization_id).where(RosterEntry.profile_id == profile_id)
    request_ids = select(ContactRequest.id).where(ContactRequest.profile_id == profile_id)
    application_ids = select(Application.id).where(Application.profile_id == profile_id)
    return read_tables(session, PROFILE_TABLES, profile_id) | {
        "recommendationApplications": read_records(
            session,
            RecommendationApplication,
            "recommendation_id application_id",
            RecommendationApplication.application_id.in_(application_ids),
        ),
        "programs": read_records(
            session, Organization, "id name type", Organization.id.in_(program_ids)
        ),
        "messages": read_records(
            session,
            Message,
            "request_id sender_role body sent_at",
            Message.request_id.in_(request_ids),
        ),
    }
