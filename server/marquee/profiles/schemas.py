"""Requests and responses for a profile as a whole."""

from datetime import date
from typing import Annotated
from uuid import UUID

from marquee.catalog.disciplines import DisciplineCode
from marquee.catalog.prompts import GuidedPrompt
from marquee.core.contact_details import PUBLIC
from marquee.core.schemas import ApiModel, PersonName, RequestModel
from marquee.models.profiles import Track, Visibility
from marquee.profiles.completeness import Completeness
from marquee.profiles.media_items import MediaResponse
from marquee.profiles.section_schemas import ProfileSections


class NewProfile(RequestModel):
    display_name: Annotated[PersonName, PUBLIC]
    track: Track
    discipline: DisciplineCode
    grad_year: int | None
    birth_date: date


class VisibilityUpdate(RequestModel):
    visibility: Visibility
    # Under 13: the text from consentTexts that the parent agreed to.
    consent_text: str | None = None


class BirthDateUpdate(RequestModel):
    birth_date: date


class ConsentText(ApiModel):
    visibility: Visibility
    text: str


class ProfileDetail(ApiModel):
    """Everything that the family's editor shows."""

    id: UUID
    birth_date: date
    is_under_13: bool
    visibility: Visibility
    # What a parent must agree to for each visibility. Empty from age 13.
    consent_texts: list[ConsentText]
    can_edit: bool
    can_change_visibility: bool
    can_change_birth_date: bool
    discipline_label: str
    discipline_icon: str
    location: str
    photo: MediaResponse | None
    featured_media: MediaResponse | None
    ready_media_count: int
    completeness: Completeness
    sections: ProfileSections
    prompts: list[GuidedPrompt]
