from typing import Annotated

from fastapi import APIRouter, Depends, Request, Response

from certame.accounts.expensive_requests import SEQUENTIAL
from certame.attachments import service
from certame.attachments.admission import acquire_attachment_permit
from certame.attachments.schemas import AttachmentContents, AttachmentId, EntryName
from certame.core.dependencies import AppServices, DatabaseSession, run_without_connection
from certame.core.downloads import FileDownload
from certame.core.schemas import NoticeId
from certame.notices.paths import NOTICE_PATH
from certame.notices.schemas import Attachment
from certame.organizations.access import Reader

router = APIRouter(
    prefix=f"{NOTICE_PATH}/attachments/{{attachment_id}}",
    tags=["attachments"],
    # The function scope releases the permit before the file is sent.
    dependencies=[*SEQUENTIAL, Depends(acquire_attachment_permit, scope="function")],
)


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
    description, file = await run_without_connection(
        request, session, lambda: service.open_file(downloader, attachment, entry_name, as_pdf)
    )
    return FileDownload(file, description.media_type, description.file_name)
