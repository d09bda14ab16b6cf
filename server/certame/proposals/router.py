from typing import Annotated

from fastapi import APIRouter, Query, Request, Response
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import StreamingResponse

from certame.accounts.expensive_requests import EXPENSIVE
from certame.board.dependencies import OpportunityId
from certame.core.dependencies import AppServices, DatabaseSession, run_without_connection
from certame.core.downloads import StreamDownload, build_download_headers
from certame.core.edits import EDIT_RESPONSES
from certame.organizations.access import Editor, Reader
from certame.pdf.document import PDF_MEDIA_TYPE
from certame.proposals import bundles, declarations, service, terms
from certame.proposals.models import DeclarationKind
from certame.proposals.proposal_pdf import write_proposal_pdf
from certame.proposals.proposal_xlsx import write_proposal_xlsx
from certame.proposals.schemas import (
    BundleResponse,
    ConfirmationRequest,
    DeclarationsResponse,
    PriceRound,
    ProposalFormat,
    ProposalOverview,
    TermsEdit,
    TermsResponse,
)
from certame.proposals.zip_stream import ZIP_MEDIA_TYPE
from certame.spreadsheets.workbook import XLSX_MEDIA_TYPE

WRITERS = {
    ProposalFormat.PDF: (write_proposal_pdf, PDF_MEDIA_TYPE),
    ProposalFormat.XLSX: (write_proposal_xlsx, XLSX_MEDIA_TYPE),
}

router = APIRouter(prefix="/opportunities/{opportunity_id}", tags=["proposals"])


@router.get("/proposal", response_class=Response, dependencies=EXPENSIVE)
async def download_proposal(
    opportunity_id: OpportunityId,
    request: Request,
    member: Reader,
    session: DatabaseSession,
    file_format: Annotated[ProposalFormat, Query(alias="format")] = ProposalFormat.PDF,
    prices: PriceRound | None = None,
    is_anonymous: Annotated[bool, Query(alias="anonymous")] = False,
) -> Response:
    """Return the unsigned proposal. Without `prices`, it is the adjusted one after a final bid."""
    proposal = await run_in_threadpool(
        service.load_proposal,
        session,
        member.org_id,
        opportunity_id,
        prices,
        is_anonymous=is_anonymous,
    )
    write_file, media_type = WRITERS[file_format]
    content = await run_without_connection(request, session, lambda: write_file(proposal))
    headers = build_download_headers(f"{proposal.file_stem}.{file_format}")
    return Response(content, media_type=media_type, headers=headers)


@router.get("/proposal/overview")
def get_proposal_overview(
    opportunity_id: OpportunityId, member: Reader, session: DatabaseSession
) -> ProposalOverview:
    return service.get_overview(session, member.org_id, opportunity_id)


@router.patch("/proposal/terms", responses=EDIT_RESPONSES)
def edit_proposal_terms(
    opportunity_id: OpportunityId, body: TermsEdit, member: Editor, session: DatabaseSession
) -> TermsResponse:
    return terms.edit_terms(session, member.org_id, opportunity_id, body)


@router.get("/declarations")
def list_declarations(
    opportunity_id: OpportunityId, member: Reader, session: DatabaseSession
) -> DeclarationsResponse:
    return declarations.list_declarations(session, member.org_id, opportunity_id)


@router.get("/declarations/file", response_class=Response, dependencies=EXPENSIVE)
def download_declarations(
    opportunity_id: OpportunityId, member: Reader, session: DatabaseSession
) -> Response:
    """Return the confirmed declarations as an unsigned PDF."""
    file_stem, content = declarations.write_declarations(session, member.org_id, opportunity_id)
    headers = build_download_headers(f"{file_stem}.pdf")
    return Response(content, media_type=PDF_MEDIA_TYPE, headers=headers)


@router.put("/declarations/{kind}")
def confirm_declaration(
    opportunity_id: OpportunityId,
    kind: DeclarationKind,
    body: ConfirmationRequest,
    member: Editor,
    session: DatabaseSession,
) -> DeclarationsResponse:
    return declarations.confirm_declaration(session, member, opportunity_id, kind, body.text)


@router.delete("/declarations/{kind}")
def withdraw_declaration(
    opportunity_id: OpportunityId, kind: DeclarationKind, member: Editor, session: DatabaseSession
) -> DeclarationsResponse:
    return declarations.withdraw_declaration(session, member.org_id, opportunity_id, kind)


@router.get("/bundle")
def get_bundle(
    opportunity_id: OpportunityId, member: Reader, session: DatabaseSession
) -> BundleResponse:
    """Return what the ZIP would hold and lack, and who has downloaded it."""
    return bundles.describe_bundle(session, member.org_id, opportunity_id)


@router.get("/bundle/file", response_class=StreamingResponse)
def download_bundle(
    opportunity_id: OpportunityId, member: Editor, session: DatabaseSession, services: AppServices
) -> StreamingResponse:
    """Stream the checklist's files as a ZIP, and log the download."""
    file_stem, chunks = bundles.open_bundle(session, services.settings, member, opportunity_id)
    return StreamDownload(chunks, ZIP_MEDIA_TYPE, f"{file_stem}.zip")
