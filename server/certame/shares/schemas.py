from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from certame.core.schemas import RequestModel, ResponseModel
from certame.notices.schemas import NoticeSummary


class ShareRequest(RequestModel):
    # Made by the client, so that a resend reaches nobody twice.
    request_id: UUID = Field(default_factory=uuid4)
    to_users: list[UUID] = Field(min_length=1, max_length=100)
    message: str = Field(default="", max_length=500)


class ShareResponse(ResponseModel):
    id: UUID
    notice_id: str
    org_id: UUID
    # Both are null once the sender's account is deleted.
    from_user: UUID | None
    sender_name: str | None
    to_user: UUID
    message: str
    created_at: datetime
    notice: NoticeSummary
