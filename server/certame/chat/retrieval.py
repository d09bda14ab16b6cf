"""The reads that the model's context and the built-in answers share."""

from dataclasses import dataclass
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, selectinload

from certame.board.models import OPEN_STAGES, Opportunity
from certame.board.queries import fetch_card_page
from certame.board.schemas import OpportunityResponse
from certame.catalog.models import CatalogItem
from certame.chat.schemas import Citation, QuestionRequest
from certame.core.clock import get_now
from certame.core.errors import NotFoundError
from certame.core.pagination import Page
from certame.matching.feed import build_feed_conditions
from certame.matching.feed_orders import SCORE_SORT_COLUMNS
from certame.matching.models import Match
from certame.notices.models import Notice, NoticeItem, NoticeStatus
from certame.notices.private import check_notice_access
from certame.notices.schemas import NoticeSummary
from certame.notices.service import get_notice
from certame.notices.tenders import get_listed_notice
from certame.search.query import MAX_QUERY_LENGTH
from certame.search.schemas import NoticeSearchRequest
from certame.search.service import find_notices
from certame.summaries.schemas import PageReference
from certame.vault.models import Document
from certame.vault.schemas import DocumentResponse

NOTICE_COUNT = 5

RowT = TypeVar("RowT", CatalogItem, Document)


@dataclass(frozen=True)
class References:
    """What the user attached to a question."""

    notice: Notice | None
    catalog_items: list[CatalogItem]
    documents: list[Document]

    def list_citations(self) -> list[Citation]:
        notice_citations = [cite_notice(self.notice)] if self.notice else []
        return [*notice_citations, *map(cite_document, self.documents)]

    def build_catalog_query(self) -> str:
        return " ou ".join(item.name for item in self.catalog_items)


def cite_notice(notice: Notice | NoticeSummary, page: PageReference | None = None) -> Citation:
    return Citation(title=notice.title, notice_id=notice.id, page=page)


def cite_document(document: Document | DocumentResponse) -> Citation:
    return Citation(title=document.title, document_id=document.id)


def load_references(session: Session, org_id: UUID, question: QuestionRequest) -> References:
    if question.notice_id:
        check_notice_access(session, org_id, question.notice_id)
    return References(
        notice=get_listed_notice(session, question.notice_id) if question.notice_id else None,
        catalog_items=_get_rows(session, CatalogItem, org_id, question.catalog_item_ids),
        documents=_get_rows(session, Document, org_id, question.document_ids),
    )


def find_open_notices(session: Session, query: str, **filters: Any) -> list[Notice]:
    if not query and not any(filters.values()):
        return []
    request = NoticeSearchRequest(
        q=query[:MAX_QUERY_LENGTH],
        status=[NoticeStatus.OPEN, NoticeStatus.CHALLENGED],
        limit=NOTICE_COUNT,
        **filters,
    )
    return [get_notice(session, row.id) for row in find_notices(session, request).items]


def fetch_upcoming_cards(session: Session, org_id: UUID) -> Page[OpportunityResponse]:
    is_upcoming = Opportunity.stage.in_(OPEN_STAGES) & (Notice.proposal_deadline > get_now())
    return fetch_card_page(
        session, org_id, is_upcoming, is_by_deadline=True, cursor=None, limit=NOTICE_COUNT
    )


def list_best_matches(session: Session, org_id: UUID) -> list[Match]:
    return list(
        session.scalars(
            select(Match)
            .where(*build_feed_conditions([org_id]))
            .options(selectinload(Match.notice))
            .order_by(*(column.desc() for column in SCORE_SORT_COLUMNS))
            .limit(NOTICE_COUNT)
        )
    )


def list_notice_items(session: Session, notice: Notice) -> list[NoticeItem]:
    statement = select(NoticeItem).filter_by(notice_id=notice.id).order_by(NoticeItem.number)
    return list(session.scalars(statement))


def _get_rows(session: Session, model: type[RowT], org_id: UUID, row_ids: list[UUID]) -> list[RowT]:
    rows = list(session.scalars(select(model).where(model.org_id == org_id, model.id.in_(row_ids))))
    if missing_ids := set(row_ids) - {row.id for row in rows}:
        raise NotFoundError("reference", missing_ids.pop())
    return rows
