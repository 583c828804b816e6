"""Who can find a profile, and the parental consent that makes one visible under 13."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import CompoundSelect, select, union
from sqlalchemy.orm import Session

from marquee.access.age import is_under_13
from marquee.access.caller import Caller
from marquee.core.clock import get_now, get_today
from marquee.core.events import EventKind, publish_event
from marquee.models.discovery import ProfileVisit, SavedProfile
from marquee.models.messaging import ContactRequest
from marquee.models.organizations import Membership, MembershipStatus
from marquee.models.profiles import StudentProfile, Visibility, VisibilityConsent
from marquee.models.programs import RosterEntry
from marquee.profiles.errors import ConsentRequiredError
from marquee.profiles.schemas import ConsentText, VisibilityUpdate

CONSENT_TEXTS = {
    Visibility.PROGRAM: (
        "I am this child's parent or legal guardian. I agree that verified leaders of the programs"
        " we join may see my child's profile and task progress, including name, photo, school,"
        " city, grades, media and schedule. I can withdraw this at any time by making the profile"
        " private."
    ),
    Visibility.RECRUITERS: (
        "I am this child's parent or legal guardian. I agree that verified recruiters may find and"
        " see my child's profile, including name, photo, school, city, grades, media and event"
        " dates, and may ask me for contact. Verified leaders of the programs we join may also see"
        " the profile and task progress. I can withdraw this at any time by making the profile"
        " private."
    ),
}


def list_consent_texts(profile: StudentProfile) -> list[ConsentText]:
    if not is_under_13(profile.birth_date):
        return []
    return [ConsentText(visibility=key, text=text) for key, text in CONSENT_TEXTS.items()]


def announce_hidden_to_recruiters(session: Session, profile_id: UUID) -> None:
    """Tells the recruiters whose app is likely to hold the profile to drop it."""
    yesterday = get_today() - timedelta(days=1)
    recruiter_ids: CompoundSelect[UUID] = union(
        select(SavedProfile.recruiter_id).where(SavedProfile.profile_id == profile_id),
        select(ProfileVisit.recruiter_id).where(
            ProfileVisit.profile_id == profile_id, ProfileVisit.visited_on >= yesterday
        ),
        select(ContactRequest.recruiter_id).where(
            ContactRequest.profile_id == profile_id, ContactRequest.recruiter_id.is_not(None)
        ),
    )
    publish_event(session, session.scalars(recruiter_ids), EventKind.PROFILE_HIDDEN, profile_id)


def announce_hidden_to_leaders(session: Session, profile_id: UUID) -> None:
    """Tells the leaders of the profile's rosters to reload. Call it before deleting an entry."""
    leader_ids = (
        select(Membership.user_id)
        .join(RosterEntry, RosterEntry.organization_id == Membership.organization_id)
        .where(RosterEntry.profile_id == profile_id, Membership.status == MembershipStatus.ACTIVE)
    )
    publish_event(session, session.scalars(leader_ids), EventKind.PROFILE_HIDDEN, profile_id)


def announce_profile_hidden(session: Session, profile_id: UUID) -> None:
    announce_hidden_to_recruiters(session, profile_id)
    announce_hidden_to_leaders(session, profile_id)


def apply_visibility(session: Session, profile: StudentProfile, visibility: Visibility) -> None:
    """Sets the visibility without checking permission or consent."""
    if visibility == profile.visibility:
        return
    if profile.visibility == Visibility.RECRUITERS:
        profile.visibility_version += 1
        announce_hidden_to_recruiters(session, profile.id)
    if visibility == Visibility.PRIVATE:
        announce_hidden_to_leaders(session, profile.id)
    if visibility == Visibility.RECRUITERS:
        # To a recruiter, a profile that appears has changed.
        profile.updated_at = get_now()
    profile.visibility = visibility
    session.flush()


def record_consent(
    session: Session, caller: Caller, profile: StudentProfile, visibility: Visibility
) -> None:
    session.add(
        VisibilityConsent(
            profile_id=profile.id,
            parent_user_id=caller.id,
            visibility=visibility,
            consent_text=CONSENT_TEXTS[visibility],
        )
    )


def change_visibility(
    session: Session, caller: Caller, profile: StudentProfile, update: VisibilityUpdate
) -> None:
    """profile must come from load_decidable_profile, so under 13 the caller is a parent."""
    if update.visibility == profile.visibility:
        return
    if is_under_13(profile.birth_date) and update.visibility != Visibility.PRIVATE:
        # Comparing the text guarantees that the record holds what the parent was shown.
        if update.consent_text != CONSENT_TEXTS[update.visibility]:
            raise ConsentRequiredError(
                f"consentText must equal the current text for visibility {update.visibility}",
                field="consentText",
            )
        record_consent(session, caller, profile, update.visibility)
    apply_visibility(session, profile, update.visibility)
