from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints

from certame.attachments.schemas import AttachmentId, EntryName
from certame.core.edits import create_edit_model
from certame.core.pagination import Page
from certame.core.queued_requests import QueuedRequest
from certame.core.schemas import RequestModel, ResponseModel

AnnotationBody = Annotated[str, StringConstraints(min_length=1, max_length=4000)]


class AnnotationRequest(QueuedRequest):
    # Made by the client, so that a resend creates nothing.
    id: UUID = Field(default_factory=uuid4)
    body: AnnotationBody
    parent_id: UUID | None = None
    attachment_id: AttachmentId | None = None
    entry_name: EntryName | None = None
    page: int | None = Field(default=None, ge=1, le=99_999)


class AnnotationUpdateRequest(RequestModel):
    body: AnnotationBody


class AnnotationEdit(create_edit_model(AnnotationUpdateRequest)):  # type: ignore[misc]
    pass


class AnnotationResponse(ResponseModel):
    id: UUID
    notice_id: str
    org_id: UUID
    # Both are null once the author's account is deleted.
    author_id: UUID | None
    author_name: str | None
    parent_id: UUID | None
    body: str
    attachment_id: str | None
    attachment_title: str | None
    entry_name: str | None
    page: int | None
    is_deleted: bool
    created_at: datetime
    edited_at: datetime | None


class AnnotationThread(AnnotationResponse):
    # Oldest first.
    replies: list[AnnotationResponse]


class AnnotationThreadPage(Page[AnnotationThread]):
    # Of the whole notice, replies included.
    annotation_count: int
