from collections import defaultdict
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, aliased

from certame.annotations.models import Annotation
from certame.annotations.schemas import (
    AnnotationEdit,
    AnnotationRequest,
    AnnotationResponse,
    AnnotationThread,
    AnnotationThreadPage,
)
from certame.attachments.service import get_attachment
from certame.core.clock import get_now
from certame.core.edits import resolve_changes
from certame.core.errors import ConflictError, ForbiddenError, NotFoundError
from certame.core.pagination import fetch_page
from certame.notices.service import get_notice
from certame.notices.tenders import lock_tender

MAX_REPLY_COUNT = 100
REPLY = aliased(Annotation)
HAS_REPLIES = exists().where(REPLY.parent_id == Annotation.id, ~REPLY.is_deleted)


def list_threads(
    session: Session, org_id: UUID, notice_id: str, cursor: str | None
) -> AnnotationThreadPage:
    """Return the threads of the notice's tender, newest first."""
    is_visible = _build_visibility_condition(org_id, get_notice(session, notice_id).tender_id)
    page = fetch_page(
        session,
        select(Annotation).where(
            is_visible, Annotation.parent_id.is_(None), ~Annotation.is_deleted | HAS_REPLIES
        ),
        sort_columns=[Annotation.created_at, Annotation.sequence],
        cursor=cursor,
        create_item=AnnotationResponse.model_validate,
    )
    replies = _load_replies(session, [root.id for root in page.items])
    return AnnotationThreadPage(
        items=[AnnotationThread(**dict(root), replies=replies[root.id]) for root in page.items],
        next_cursor=page.next_cursor,
        annotation_count=_count_annotations(session, is_visible),
    )


def create_annotation(
    session: Session, org_id: UUID, author_id: UUID, notice_id: str, request: AnnotationRequest
) -> Annotation:
    """Store the annotation, or return the one that an earlier request with its id stored."""
    tender_id = lock_tender(session, notice_id)
    if session.get(Annotation, request.id) is None:
        values = request.model_dump(exclude={"acted_at", "sent_at"})
        values["created_at"] = request.get_action_time()
        if request.parent_id:
            values["parent_id"] = _get_open_thread_id(session, org_id, tender_id, request.parent_id)
        if request.attachment_id:
            attachment = get_attachment(session, notice_id, request.attachment_id)
            values["attachment_title"] = attachment.title
        session.execute(
            insert(Annotation)
            .values(
                **values,
                tender_id=tender_id,
                notice_id=notice_id,
                org_id=org_id,
                author_id=author_id,
            )
            .on_conflict_do_nothing()
        )
    return _lock_own_annotation(session, org_id, author_id, request.id)


def update_annotation(
    session: Session, org_id: UUID, author_id: UUID, annotation_id: UUID, edit: AnnotationEdit
) -> Annotation:
    annotation = _lock_own_annotation(session, org_id, author_id, annotation_id)
    if annotation.is_deleted:
        raise NotFoundError("annotation", annotation_id)
    changes = resolve_changes(edit, AnnotationResponse.model_validate(annotation))
    body = changes.get("body", annotation.body)
    if body != annotation.body:
        annotation.body = body
        annotation.edited_at = get_now()
    return annotation


def delete_annotation(session: Session, org_id: UUID, author_id: UUID, annotation_id: UUID) -> None:
    annotation = _lock_own_annotation(session, org_id, author_id, annotation_id)
    annotation.is_deleted = True
    annotation.body = ""
    annotation.attachment_id = annotation.attachment_title = annotation.entry_name = None
    annotation.page = None


def _build_visibility_condition(org_id: UUID, tender_id: str) -> ColumnElement[bool]:
    return and_(Annotation.org_id == org_id, Annotation.tender_id == tender_id)


def _count_annotations(session: Session, condition: ColumnElement[bool]) -> int:
    return session.scalars(select(func.count()).where(condition, ~Annotation.is_deleted)).one()


def _load_replies(
    session: Session, thread_ids: list[UUID]
) -> dict[UUID | None, list[AnnotationResponse]]:
    replies_by_thread_id = defaultdict(list)
    for reply in session.scalars(
        select(Annotation)
        .where(Annotation.parent_id.in_(thread_ids), ~Annotation.is_deleted)
        .order_by(Annotation.created_at, Annotation.sequence)
    ):
        replies_by_thread_id[reply.parent_id].append(AnnotationResponse.model_validate(reply))
    return replies_by_thread_id


def _get_open_thread_id(session: Session, org_id: UUID, tender_id: str, parent_id: UUID) -> UUID:
    """Return the id of the thread that contains `parent_id`, if it can take another reply."""
    thread_id: UUID | None = session.scalar(
        select(func.coalesce(Annotation.parent_id, Annotation.id)).where(
            Annotation.id == parent_id, _build_visibility_condition(org_id, tender_id)
        )
    )
    if thread_id is None:
        raise NotFoundError("annotation", parent_id)
    if _count_annotations(session, Annotation.parent_id == thread_id) >= MAX_REPLY_COUNT:
        detail = f"Thread {thread_id} has reached the limit of {MAX_REPLY_COUNT} replies."
        raise ConflictError("reply_limit_reached", detail)
    return thread_id


def _lock_own_annotation(
    session: Session, org_id: UUID, author_id: UUID, annotation_id: UUID
) -> Annotation:
    annotation = session.scalar(
        select(Annotation)
        .where(Annotation.id == annotation_id, Annotation.org_id == org_id)
        .with_for_update(of=Annotation, key_share=True)
    )
    if annotation is None:
        raise NotFoundError("annotation", annotation_id)
    if annotation.author_id != author_id:
        detail = f"Annotation {annotation_id} has another author."
        raise ForbiddenError("not_annotation_author", detail)
    return annotation
