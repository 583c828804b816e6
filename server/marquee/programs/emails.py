from marquee.models.programs import Recipient
from marquee.notifications.emails import EmailContent, build_app_action
from marquee.programs.roster_file.validation import RosterRow

UNKNOWN_SENDER_FOOTER = "Don't know this program? Ignore this email, and nothing is shared."


def build_roster_email(organization_name: str, row: RosterRow, code: str) -> EmailContent:
    is_for_parent = row.recipient is Recipient.PARENT
    invitee = row.name if is_for_parent else "you"
    return EmailContent(
        subject=f"{organization_name} invited {invitee} to Marquee",
        heading=f"Join {organization_name}",
        paragraphs=[
            f"{organization_name} invited {invitee} to its roster on Marquee, where students build"
            " a recruiting or audition profile and follow a plan for their class year.",
            "Open the invitation on your phone, or enter this code in Marquee under Settings,"
            " Linked programs. You'll see what the program can view before you join.",
        ],
        code=code,
        action=build_app_action("Open the invitation", f"join/{code}"),
        footer=UNKNOWN_SENDER_FOOTER,
    )


def build_leader_email(organization_name: str, inviter_name: str) -> EmailContent:
    return EmailContent(
        subject=f"{inviter_name} invited you to lead {organization_name} on Marquee",
        heading=f"Help lead {organization_name}",
        paragraphs=[
            "Sign in to Marquee with this email address and choose Program leader. The invitation"
            " will be waiting on your Roster tab.",
            "We verify every leader before they see a student.",
        ],
        action=build_app_action("Open Marquee", "roster"),
        footer=UNKNOWN_SENDER_FOOTER,
    )
