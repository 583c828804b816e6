"""Family emails. They name the student by first name only, in case an address is mistyped."""

from marquee.access.age import is_under_13
from marquee.core.names import extract_first_name
from marquee.models.families import FamilyInvitation, InvitationKind
from marquee.models.profiles import StudentProfile
from marquee.notifications.emails import EmailContent, build_app_action

ABOUT_MARQUEE = (
    "Marquee is where student athletes and creatives keep one profile of their work "
    "and follow a plan for recruiting and auditions."
)


def describe_parent_role(invitation: FamilyInvitation, profile: StudentProfile) -> str:
    student_name = extract_first_name(profile.display_name)
    if not invitation.can_edit:
        return f"You'll be able to follow {student_name}'s profile and tasks, but not change them."
    if is_under_13(profile.birth_date):
        return (
            f"{student_name} is under 13, so a parent or guardian decides who sees the profile "
            "and handles every message. Nothing is shown to anyone without a parent's consent."
        )
    return f"You'll be able to help with {student_name}'s profile and tasks."


def build_invitation_email(
    invitation: FamilyInvitation, profile: StudentProfile, inviter_name: str, code: str
) -> EmailContent:
    student_name = extract_first_name(profile.display_name)
    if invitation.kind == InvitationKind.STUDENT_CLAIM:
        subject = f"{inviter_name} started a Marquee profile for you"
        heading = f"Your profile is waiting, {student_name}"
        details = "Accept to sign in on your own phone. Your parent stays linked and can help."
    else:
        subject = f"{inviter_name} invited you to Marquee"
        heading = f"Are you {student_name}'s parent or guardian?"
        details = describe_parent_role(invitation, profile)
    return EmailContent(
        subject=subject,
        heading=heading,
        paragraphs=[
            ABOUT_MARQUEE,
            details,
            "Sign in to the app with this email address, then open the link or type this code.",
        ],
        code=code,
        action=build_app_action("Open the invitation", f"invitations/{code}"),
        footer=(
            f"This invitation works once, until {invitation.expires_at:%B %-d}. "
            f"If you don't know {inviter_name}, ignore this email."
        ),
    )


def build_parent_linked_email(profile: StudentProfile, parent_name: str) -> EmailContent:
    student_name = extract_first_name(profile.display_name)
    return EmailContent(
        subject=f"{parent_name} is now linked to {student_name}'s profile",
        heading="A parent joined",
        paragraphs=[
            f"{parent_name} accepted an invitation and confirmed that they are "
            f"{student_name}'s parent or guardian.",
            "If that isn't right, open Settings, then Linked parents, and report the link. "
            "Our team will review it.",
        ],
    )
