"""A recruiter's saved profiles, saved searches and profile visits, and the search indexes."""

from datetime import date
from enum import StrEnum, auto
from typing import Any

from sqlalchemy import ColumnElement, Index, SQLColumnExpression, Text, func, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from marquee.models.base import Base, CreationTime, PrimaryKey, ProfileId, UserId
from marquee.models.profiles import StudentProfile


class ProspectStatus(StrEnum):
    WATCHING = auto()
    EVALUATING = auto()
    CONTACTED = auto()
    OFFERED = auto()
    ARCHIVED = auto()


class SavedProfile(Base):
    __tablename__ = "saved_profiles"
    __table_args__ = (Index(None, "recruiter_id", "created_at", "profile_id"),)

    recruiter_id: Mapped[UserId] = mapped_column(primary_key=True)
    profile_id: Mapped[ProfileId] = mapped_column(primary_key=True, index=True)
    followed: Mapped[bool] = mapped_column(default=False)
    note: Mapped[str] = mapped_column(default="")
    status: Mapped[ProspectStatus] = mapped_column(default=ProspectStatus.WATCHING)
    created_at: Mapped[CreationTime]
    last_viewed_at: Mapped[CreationTime]


class SavedSearch(Base):
    __tablename__ = "saved_searches"

    # First in the primary key, whose index then finds a recruiter's searches.
    recruiter_id: Mapped[UserId] = mapped_column(primary_key=True, sort_order=-2)
    # The client generates id, so it is unique only for one recruiter.
    id: Mapped[PrimaryKey]
    title: Mapped[str]
    # A serialized marquee.discovery.schemas.SearchFilters.
    filters: Mapped[dict[str, Any]] = mapped_column(JSONB)
    created_at: Mapped[CreationTime]
    last_viewed_at: Mapped[CreationTime]


class ProfileVisit(Base):
    """A recruiter opened a profile; at most one row a day."""

    __tablename__ = "profile_visits"

    recruiter_id: Mapped[UserId] = mapped_column(primary_key=True)
    profile_id: Mapped[ProfileId] = mapped_column(primary_key=True, index=True)
    visited_on: Mapped[date] = mapped_column(primary_key=True)


def fold_accents(name: SQLColumnExpression[str]) -> ColumnElement[str]:
    """Lets "Jose" match "José". PostgreSQL's unaccent() is not immutable, so it has no index."""
    return func.translate(
        func.lower(name),
        text("'áàâäãåçéèêëíìîïñóòôöõøúùûüýÿ’'::text"),
        text("'aaaaaaceeeeiiiinoooooouuuuyy'''::text"),
        type_=Text,
    )


# A query uses an expression index only if it repeats the expression with the same literals.
FOLDED_NAME = fold_accents(StudentProfile.display_name)
# Sorts a missing GPA last, and is never null, as a keyset comparison requires.
GPA_SORT_KEY = func.coalesce(StudentProfile.normalized_gpa, text("'-1'::numeric"))

# The same condition as marquee.access.policy.IS_LISTED.
LISTED_PREDICATE = text("status = 'active' AND visibility = 'recruiters'")

# What the filters, the sort and the access policy read, so that a page's ids need no table access.
SEARCH_COLUMNS = [
    "id",
    "updated_at",
    "display_name",
    "track",
    "discipline",
    "position_or_focus",
    "team_category",
    "grad_year",
    "normalized_gpa",
    "state",
    "has_video",
    "birth_date",
]


def build_covering_index(name: str, *keys: str | ColumnElement[Any]) -> Index:
    """A string in `keys` names a column of student_profiles."""
    columns = StudentProfile.__table__.columns
    return Index(
        f"ix_student_profiles_search_{name}",
        *(columns[key] if isinstance(key, str) else key for key in keys),
        postgresql_where=LISTED_PREDICATE,
        postgresql_include=[column for column in SEARCH_COLUMNS if column not in set(keys)],
    )


SEARCH_INDEXES = (
    # In sort order, so that a search with many matches stops after one page.
    build_covering_index("updated", "updated_at", "id"),
    build_covering_index("gpa", GPA_SORT_KEY, "id"),
    build_covering_index("discipline_updated", "discipline", "updated_at", "id"),
    build_covering_index("discipline_gpa", "discipline", GPA_SORT_KEY, "id"),
    # For rare filter values, whose few matches are cheaper to find first and then sort.
    build_covering_index("state", "state", "discipline", "grad_year"),
    build_covering_index("grad_year", "grad_year", "discipline", "normalized_gpa"),
    Index("ix_student_profiles_search_min_gpa", StudentProfile.normalized_gpa),
    # Not partial: the planner would read the whole index just to apply its predicate.
    Index(
        "ix_student_profiles_search_position",
        StudentProfile.position_or_focus,
        postgresql_using="gin",
    ),
    # Not partial: the planner ignores the statistics of a partial index's expression.
    Index(
        "ix_student_profiles_search_name",
        FOLDED_NAME.label("folded_name"),
        postgresql_using="gin",
        postgresql_ops={"folded_name": "gin_trgm_ops"},
    ),
)
