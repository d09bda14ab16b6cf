from uuid import UUID, uuid5

from sqlalchemy import delete, select
from sqlalchemy.orm import Session, joinedload

from certame.alerts.drafts import build_share_draft
from certame.alerts.models import Alert
from certame.alerts.service import create_alerts
from certame.core.bulk_insert import build_bulk_insert
from certame.core.clock import get_now
from certame.core.errors import NotFoundError
from certame.core.pagination import Page, fetch_page
from certame.notices.tenders import get_listed_notice, lock_tender
from certame.organizations.models import Member, MemberStatus
from certame.shares.models import Share
from certame.shares.schemas import ShareRequest, ShareResponse


def share_notice(
    session: Session, org_id: UUID, sender_id: UUID, notice_id: str, request: ShareRequest
) -> None:
    """Give each recipient a share and an alert, once per `request.request_id`.

    A resend with another message replaces both.
    """
    tender_id = lock_tender(session, notice_id)
    notice = get_listed_notice(session, notice_id)
    _check_recipients(session, org_id, request.to_users)
    rows = [
        {
            "id": uuid5(request.request_id, f"{org_id}:{notice_id}:{user_id}"),
            "tender_id": tender_id,
            "org_id": org_id,
            "from_user": sender_id,
            "to_user": user_id,
            "message": request.message,
            "created_at": get_now(),
        }
        for user_id in sorted(set(request.to_users))
    ]
    statement = (
        build_bulk_insert(Share, rows)
        .on_conflict_do_update(
            index_elements=[Share.id],
            set_={"message": request.message},
            where=(Share.message != request.message) & (Share.from_user == sender_id),
        )
        .returning(Share.id, Share.to_user)
    )
    drafts = [
        build_share_draft(
            org_id=org_id,
            share_id=share_id,
            to_user_id=user_id,
            sender_id=sender_id,
            notice_id=notice.id,
            notice_title=notice.title,
            message=request.message,
        )
        for share_id, user_id in session.execute(statement)
    ]
    session.execute(
        delete(Alert).where(
            Alert.user_id.in_(request.to_users),
            Alert.org_id == org_id,
            Alert.deduplication_key.in_([draft.deduplication_key for draft in drafts]),
        )
    )
    create_alerts(session, drafts)


def list_received_shares(
    session: Session, org_id: UUID, user_id: UUID, cursor: str | None
) -> Page[ShareResponse]:
    return fetch_page(
        session,
        select(Share)
        .where(Share.org_id == org_id, Share.to_user == user_id)
        .options(joinedload(Share.notice, innerjoin=True), joinedload(Share.sender)),
        sort_columns=[Share.created_at, Share.id],
        cursor=cursor,
        create_item=ShareResponse.model_validate,
    )


def _check_recipients(session: Session, org_id: UUID, user_ids: list[UUID]) -> None:
    member_user_ids = session.scalars(
        select(Member.user_id).where(
            Member.org_id == org_id,
            Member.status == MemberStatus.ACTIVE,
            Member.user_id.in_(user_ids),
        )
    )
    if unknown_user_ids := set(user_ids).difference(member_user_ids):
        raise NotFoundError("member", min(unknown_user_ids))
