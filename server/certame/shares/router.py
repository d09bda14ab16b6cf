from fastapi import APIRouter

from certame.core.dependencies import DatabaseSession
from certame.core.pagination import Cursor, Page
from certame.core.schemas import NoticeId
from certame.notices.paths import NOTICE_PATH
from certame.organizations.access import Editor, Reader
from certame.shares import service
from certame.shares.schemas import ShareRequest, ShareResponse

router = APIRouter(tags=["shares"])


@router.post(f"{NOTICE_PATH}/shares", status_code=204)
def share_notice(
    notice_id: NoticeId, body: ShareRequest, member: Editor, session: DatabaseSession
) -> None:
    service.share_notice(session, member.org_id, member.user_id, notice_id, body)


@router.get("/shares")
def list_received_shares(
    member: Reader, session: DatabaseSession, cursor: Cursor = None
) -> Page[ShareResponse]:
    return service.list_received_shares(session, member.org_id, member.user_id, cursor)
