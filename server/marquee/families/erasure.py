from sqlalchemy import delete
from sqlalchemy.orm import Session

from marquee.models.families import FamilyInvitation
from marquee.models.users import User


def delete_user_invitations(session: Session, user: User) -> None:
    """Deletes invitations from or to `user`. Call it while user.email is still set."""
    session.execute(
        delete(FamilyInvitation).where(
            (FamilyInvitation.email == user.email) | (FamilyInvitation.inviter_user_id == user.id)
        )
    )
