from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from marquee.core.schemas import ApiModel, ClientId, RequestModel


class NewComment(RequestModel):
    id: ClientId
    body: Annotated[str, StringConstraints(min_length=1, max_length=2000)]


class CommentResponse(ApiModel):
    id: UUID
    organization_name: str
    # Both are null once the leader's account is deleted.
    leader_id: UUID | None
    leader_name: str | None
    # Null once the leader's account is deleted or an admin removes the comment.
    body: str | None
    created_at: datetime
