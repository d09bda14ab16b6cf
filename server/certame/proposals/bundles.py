"""The ZIP of a checklist's files, and the log of its downloads."""

import mimetypes
from collections.abc import Iterator
from uuid import UUID

import structlog
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from certame.accounts.models import User
from certame.board.checklist_lines import Line, LineBuilder
from certame.board.models import Opportunity
from certame.board.service import get_opportunity
from certame.core.errors import ConflictError
from certame.core.formatting import join_present
from certame.core.settings import Settings
from certame.core.text import fold_words
from certame.organizations.access import Membership
from certame.proposals.formatting import create_slug
from certame.proposals.models import BundleDownload
from certame.proposals.parties import build_file_stem
from certame.proposals.schemas import BundleDownloadResponse, BundleLine, BundleResponse
from certame.proposals.zip_stream import stream_zip
from certame.vault.models import Document
from certame.vault.service import open_file

FILE_KIND = "habilitacao"
MAX_TITLE_LENGTH = 60
MAX_LISTED_DOWNLOAD_COUNT = 100

logger = structlog.get_logger()


def describe_bundle(session: Session, org_id: UUID, opportunity_id: UUID) -> BundleResponse:
    card = get_opportunity(session, org_id, opportunity_id)
    lines = _build_lines(session, card)
    file_names = _build_file_names(lines)
    downloads = session.execute(
        select(
            *BundleDownload.__table__.columns,
            User.name.label("user_name"),
            func.count().over().label("download_count"),
        )
        .outerjoin(User, User.id == BundleDownload.user_id)
        .where(BundleDownload.opportunity_id == card.id)
        .order_by(BundleDownload.id.desc())
        .limit(MAX_LISTED_DOWNLOAD_COUNT)
    ).all()
    return BundleResponse(
        lines=[
            BundleLine(
                **vars(line),
                is_pending=line.state.is_pending,
                file_name=file_names.get(line.document) if line.document else None,
            )
            for line in lines
        ],
        file_count=len(file_names),
        size_bytes=sum(document.size_bytes for document in file_names),
        file_stem=build_file_stem(FILE_KIND, card.notice),
        download_count=downloads[0].download_count if downloads else 0,
        downloads=[BundleDownloadResponse.model_validate(row) for row in downloads],
    )


def open_bundle(
    session: Session, settings: Settings, member: Membership, opportunity_id: UUID
) -> tuple[str, Iterator[bytes]]:
    """Log a download, and return the ZIP's file stem and its chunks."""
    card = get_opportunity(session, member.org_id, opportunity_id, for_update=True)
    file_names = _build_file_names(_build_lines(session, card))
    if not file_names:
        raise ConflictError("bundle_empty", f"The checklist of {card.id} has no file.")
    # An open file outlasts its deletion, and an unreadable one fails before the response starts.
    chunks_by_name = {name: open_file(settings, document) for document, name in file_names.items()}
    session.add(
        BundleDownload(
            opportunity_id=card.id, user_id=member.user_id, file_names=list(chunks_by_name)
        )
    )
    logger.info(
        "bundle_downloaded",
        opportunity_id=str(card.id),
        version_ids=[str(document.version_id) for document in file_names],
        user_id=str(member.user_id),
    )
    return build_file_stem(FILE_KIND, card.notice), stream_zip(chunks_by_name)


def _build_lines(session: Session, card: Opportunity) -> list[Line]:
    builder = LineBuilder(session, card.org_id, [card])
    return builder.build_lines(card, card.notice.proposal_deadline)


def _build_file_names(lines: list[Line]) -> dict[Document, str]:
    """Number each document once. A positive certificate, or another company's, is left out."""
    documents = [line.document for line in lines if line.document and not line.document.is_flagged]
    return {
        document: _build_file_name(number, document)
        for number, document in enumerate(dict.fromkeys(documents), start=1)
    }


def _build_file_name(number: int, document: Document) -> str:
    # Portals refuse accents and punctuation in the name of an upload.
    title = create_slug(fold_words(document.title)[:MAX_TITLE_LENGTH])
    return f"{join_present('-', f'{number:02}', title)}{mimetypes.guess_extension(document.mime)}"
