"""Reads a profile's applications, recommendations and view counts."""

from collections import Counter, defaultdict
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from marquee.core.clock import get_today
from marquee.models.discovery import ProfileVisit
from marquee.models.organizations import Membership, MembershipStatus, Organization
from marquee.models.outreach import (
    Application,
    Recommendation,
    RecommendationApplication,
    ShareLink,
    ShareLinkOpenCount,
)
from marquee.models.profiles import StudentProfile
from marquee.outreach import share_links
from marquee.outreach.schemas import (
    ApplicationResponse,
    Outreach,
    ProfileViews,
    RecommendationResponse,
    ShareLinkResponse,
    ViewingOrganization,
    WeeklyViews,
)

CHART_WEEK_COUNT = 8
MAX_ORGANIZATION_COUNT = 50


def list_applications(session: Session, profile_id: UUID) -> list[ApplicationResponse]:
    links = {
        link.application_id: ShareLinkResponse(
            url=share_links.build_share_url(link), expires_at=link.expires_at
        )
        for link in session.scalars(
            share_links.select_working_links().where(ShareLink.profile_id == profile_id)
        )
    }
    rows = session.execute(
        select(Application.__table__)
        .where(Application.profile_id == profile_id)
        .order_by(Application.created_at, Application.id)
    ).mappings()
    return [
        ApplicationResponse.model_validate({**row, "share_link": links.get(row["id"])})
        for row in rows
    ]


def list_recommendations(session: Session, profile_id: UUID) -> list[RecommendationResponse]:
    application_ids = defaultdict[UUID, list[UUID]](list)
    for link in session.scalars(
        select(RecommendationApplication)
        .join(Application)
        .where(Application.profile_id == profile_id)
        .order_by(Application.created_at, Application.id)
    ):
        application_ids[link.recommendation_id].append(link.application_id)
    rows = session.execute(
        select(Recommendation.__table__)
        .where(Recommendation.profile_id == profile_id)
        .order_by(Recommendation.created_at, Recommendation.id)
    ).mappings()
    return [
        RecommendationResponse.model_validate(
            {**row, "application_ids": application_ids[row["id"]]}
        )
        for row in rows
    ]


def build_outreach(session: Session, profile: StudentProfile) -> Outreach:
    session.flush()
    return Outreach(
        applications=list_applications(session, profile.id),
        recommendations=list_recommendations(session, profile.id),
        share_blocker=share_links.find_share_blocker(session, profile),
    )


def get_week_start(day: date) -> date:
    return day - timedelta(days=day.weekday())


def sum_by_week(session: Session, daily_counts: Select[date, int]) -> Counter[date]:
    totals = Counter[date]()
    for day, count in session.execute(daily_counts):
        totals[get_week_start(day)] += count
    return totals


def build_profile_views(session: Session, profile_id: UUID) -> ProfileViews:
    """Names organizations only, never the recruiter who looked."""
    this_week = get_week_start(get_today())
    week_starts = [this_week - timedelta(weeks=age) for age in reversed(range(CHART_WEEK_COUNT))]
    visits = (
        select(ProfileVisit.visited_on, func.count())
        .join(Membership, Membership.user_id == ProfileVisit.recruiter_id)
        .where(
            ProfileVisit.profile_id == profile_id,
            ProfileVisit.visited_on >= week_starts[0],
            Membership.status == MembershipStatus.ACTIVE,
        )
    )
    visit_counts = sum_by_week(session, visits.group_by(ProfileVisit.visited_on))
    open_counts = sum_by_week(
        session,
        select(ShareLinkOpenCount.opened_on, ShareLinkOpenCount.open_count).where(
            ShareLinkOpenCount.profile_id == profile_id,
            ShareLinkOpenCount.opened_on >= week_starts[0],
        ),
    )
    last_viewed_on = func.max(ProfileVisit.visited_on).label("last_viewed_on")
    organizations = session.execute(
        visits.join(Organization, Organization.id == Membership.organization_id)
        .with_only_columns(Organization.name, last_viewed_on)
        .group_by(Organization.name)
        .order_by(last_viewed_on.desc(), Organization.name)
        .limit(MAX_ORGANIZATION_COUNT)
    )
    return ProfileViews(
        weeks=[
            WeeklyViews(
                week_start=week_start,
                recruiter_view_count=visit_counts[week_start],
                share_link_open_count=open_counts[week_start],
            )
            for week_start in week_starts
        ],
        organizations=[ViewingOrganization.model_validate(row) for row in organizations],
    )
