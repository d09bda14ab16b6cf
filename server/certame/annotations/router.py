from uuid import UUID

from fastapi import APIRouter

from certame.annotations import service
from certame.annotations.schemas import (
    AnnotationEdit,
    AnnotationRequest,
    AnnotationResponse,
    AnnotationThreadPage,
)
from certame.core.dependencies import DatabaseSession
from certame.core.edits import EDIT_RESPONSES
from certame.core.pagination import Cursor
from certame.core.schemas import NoticeId
from certame.notices.paths import NOTICE_PATH
from certame.organizations.access import Editor, Reader

router = APIRouter(tags=["annotations"])


@router.get(f"{NOTICE_PATH}/annotations")
def list_annotation_threads(
    notice_id: NoticeId, member: Reader, session: DatabaseSession, cursor: Cursor = None
) -> AnnotationThreadPage:
    return service.list_threads(session, member.org_id, notice_id, cursor)


@router.post(f"{NOTICE_PATH}/annotations", status_code=201)
def create_annotation(
    notice_id: NoticeId, body: AnnotationRequest, member: Editor, session: DatabaseSession
) -> AnnotationResponse:
    annotation = service.create_annotation(session, member.org_id, member.user_id, notice_id, body)
    return AnnotationResponse.model_validate(annotation)


@router.patch("/annotations/{annotation_id}", responses=EDIT_RESPONSES)
def update_annotation(
    annotation_id: UUID, body: AnnotationEdit, member: Editor, session: DatabaseSession
) -> AnnotationResponse:
    annotation = service.update_annotation(
        session, member.org_id, member.user_id, annotation_id, body
    )
    return AnnotationResponse.model_validate(annotation)


@router.delete("/annotations/{annotation_id}", status_code=204)
def delete_annotation(annotation_id: UUID, member: Editor, session: DatabaseSession) -> None:
    service.delete_annotation(session, member.org_id, member.user_id, annotation_id)
