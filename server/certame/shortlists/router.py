from fastapi import APIRouter, Response

from certame.accounts.expensive_requests import EXPENSIVE
from certame.core.dependencies import DatabaseSession
from certame.core.downloads import build_download_headers
from certame.organizations.access import Reader
from certame.pdf.document import PDF_MEDIA_TYPE
from certame.shortlists.schemas import ShortlistRequest
from certame.shortlists.service import load_shortlist
from certame.shortlists.shortlist_pdf import write_shortlist_pdf

router = APIRouter(tags=["shortlists"])


@router.post(
    "/shortlist",
    response_class=Response,
    responses={200: {"content": {PDF_MEDIA_TYPE: {}}}},
    dependencies=EXPENSIVE,
)
def download_shortlist(
    body: ShortlistRequest, reader: Reader, session: DatabaseSession
) -> Response:
    """Return the chosen tenders as a PDF for a client. Nothing is stored.

    It is a POST because proxies log a URL, which would hold the user's message.
    """
    content = write_shortlist_pdf(load_shortlist(session, reader, body), reader.language)
    headers = build_download_headers("certame-shortlist.pdf")
    return Response(content, media_type=PDF_MEDIA_TYPE, headers=headers)
