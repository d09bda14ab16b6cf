from typing import Annotated
from urllib.parse import quote

from fastapi import APIRouter, Depends, Request, Response

from certame.attachments import service
from certame.attachments.schemas import AttachmentContents, AttachmentId, EntryName
from certame.core.dependencies import AppServices, DatabaseSession, run_without_connection
from certame.core.schemas import NoticeId
from certame.notices.paths import NOTICE_PATH
from certame.notices.schemas import Attachment
from certame.organizations.access import Reader

router = APIRouter(prefix=f"{NOTICE_PATH}/attachments/{{attachment_id}}", tags=["attachments"])


def get_requested_attachment(
    notice_id: NoticeId, attachment_id: AttachmentId, _member: Reader, session: DatabaseSession
) -> Attachment:
    return service.get_attachment(session, notice_id, attachment_id)


RequestedAttachment = Annotated[Attachment, Depends(get_requested_attachment)]


@router.get("")
async def inspect_attachment(
    attachment: RequestedAttachment,
    request: Request,
    session: DatabaseSession,
    services: AppServices,
) -> AttachmentContents:
    downloader = services.attachment_downloader
    return await run_without_connection(
        request, session, lambda: service.inspect_attachment(downloader, attachment)
    )


@router.get("/file", response_class=Response)
async def download_attachment(
    attachment: RequestedAttachment,
    request: Request,
    session: DatabaseSession,
    services: AppServices,
    entry_name: EntryName | None = None,
    as_pdf: bool = False,
) -> Response:
    downloader = services.attachment_downloader
    file, content = await run_without_connection(
        request, session, lambda: service.read_file(downloader, attachment, entry_name, as_pdf)
    )
    headers = {
        "Content-Disposition": f"attachment; filename*=UTF-8''{quote(file.file_name)}",
        "X-Content-Type-Options": "nosniff",
    }
    return Response(content, media_type=file.media_type, headers=headers)
