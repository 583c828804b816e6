from uuid import UUID

from sqlalchemy.orm import Session

from marquee.access.caller import Caller
from marquee.models.moderation import AdminAction


def log_admin_action(session: Session, admin: Caller, action: str, target_id: UUID) -> None:
    session.add(AdminAction(admin_id=admin.id, action=action, target_id=target_id))
