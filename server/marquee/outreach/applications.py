"""Changes to applications and recommendations. The caller has locked the profile."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from marquee.core.errors import ConflictError, InvalidInputError, NotFoundError
from marquee.models.outreach import (
    Application,
    ApplicationStatus,
    Recommendation,
    RecommendationApplication,
)
from marquee.models.profiles import StudentProfile
from marquee.outreach.errors import ApplicationLimitError, RecommendationLimitError
from marquee.outreach.schemas import (
    MAX_APPLICATION_COUNT,
    MAX_RECOMMENDATION_COUNT,
    ApplicationDetails,
    RecommendationDetails,
)
from marquee.tracker.deadlines import set_open_deadlines_archived

OutreachRow = TypeVar("OutreachRow", Application, Recommendation)


def load_row(
    session: Session, model: type[OutreachRow], profile: StudentProfile, row_id: UUID
) -> OutreachRow:
    row = session.get(model, row_id)
    if row is None or row.profile_id != profile.id:
        raise NotFoundError(f"{model.__name__} {row_id} was not found")
    return row


def load_or_add_row(
    session: Session,
    model: type[OutreachRow],
    profile: StudentProfile,
    row_id: UUID,
    max_count: int,
    limit_error_class: type[ConflictError],
) -> OutreachRow:
    if session.get(model, row_id) is not None:
        return load_row(session, model, profile, row_id)
    row_count = session.execute(select(func.count()).where(model.profile_id == profile.id))
    if row_count.scalar_one() >= max_count:
        raise limit_error_class(f"A profile holds at most {max_count} {model.__tablename__}")
    row = model(id=row_id, profile_id=profile.id)
    session.add(row)
    return row


def save_application(
    session: Session, profile: StudentProfile, application_id: UUID, details: ApplicationDetails
) -> None:
    application = load_or_add_row(
        session, Application, profile, application_id, MAX_APPLICATION_COUNT, ApplicationLimitError
    )
    for name, value in details:
        setattr(application, name, value)
    is_closed = details.status == ApplicationStatus.CLOSED
    set_open_deadlines_archived(session, application_id, archived=is_closed)


def save_recommendation(
    session: Session,
    profile: StudentProfile,
    recommendation_id: UUID,
    details: RecommendationDetails,
) -> None:
    application_ids = set(details.application_ids)
    own_ids = session.scalars(select(Application.id).where(Application.profile_id == profile.id))
    if not application_ids <= set(own_ids):
        raise InvalidInputError(
            "applicationIds names an unknown application", field="applicationIds"
        )
    recommendation = load_or_add_row(
        session,
        Recommendation,
        profile,
        recommendation_id,
        MAX_RECOMMENDATION_COUNT,
        RecommendationLimitError,
    )
    recommendation.recommender_name = details.recommender_name
    recommendation.recommender_role = details.recommender_role
    recommendation.due_date = details.due_date
    recommendation.status = details.status
    session.flush()
    session.execute(
        delete(RecommendationApplication).where(
            RecommendationApplication.recommendation_id == recommendation_id
        )
    )
    session.add_all(
        RecommendationApplication(recommendation_id=recommendation_id, application_id=linked_id)
        for linked_id in application_ids
    )


def delete_row(
    session: Session, model: type[OutreachRow], profile: StudentProfile, row_id: UUID
) -> None:
    session.execute(delete(model).where(model.id == row_id, model.profile_id == profile.id))
