"""Retrieves the sources for a question: public notices and the asker's own organization."""

from dataclasses import dataclass
from itertools import zip_longest
from typing import TypeVar
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session, selectinload

from certame.board.models import OPEN_STAGES, Opportunity
from certame.board.queries import fetch_card_page
from certame.catalog.models import CatalogItem
from certame.chat.notice_context import retrieve_notice_sources
from certame.chat.ranking import extract_subject_words
from certame.chat.schemas import Citation, QuestionRequest
from certame.chat.sources import (
    Source,
    SourceKind,
    build_catalog_source,
    build_document_source,
    build_notice_source,
)
from certame.core.clock import get_now, get_today
from certame.core.errors import NotFoundError
from certame.matching.feed import build_feed_conditions
from certame.matching.feed_orders import SCORE_SORT_COLUMNS
from certame.matching.feed_schemas import FeedFilter
from certame.matching.models import Match
from certame.notices.models import Notice, NoticeStatus
from certame.notices.tenders import get_listed_notice
from certame.search.query import MAX_QUERY_LENGTH
from certame.search.schemas import NoticeSearchRequest
from certame.search.service import find_notices
from certame.vault.models import Document

NOTICE_COUNT = 5
DOCUMENT_COUNT = 12

RowT = TypeVar("RowT", CatalogItem, Document)


@dataclass(frozen=True)
class ChatContext:
    # Most important first, because the prompt keeps only the ones that fit.
    sources: list[Source]
    # What the question itself references.
    references: list[Citation]


def retrieve_context(session: Session, org_id: UUID, question: QuestionRequest) -> ChatContext:
    catalog_items = _get_referenced_rows(session, CatalogItem, org_id, question.catalog_item_ids)
    documents = _get_referenced_rows(session, Document, org_id, question.document_ids)
    sources = [*map(build_catalog_source, catalog_items), *map(build_document_source, documents)]
    references = [source.citation for source in sources if source.citation]
    if question.notice_id:
        notice = get_listed_notice(session, question.notice_id)
        references.insert(0, Citation(title=notice.title, notice_id=notice.id))
        sources += retrieve_notice_sources(session, org_id, notice, question.text)

    query = " ou ".join(item.name for item in catalog_items)
    source_lists = (
        _retrieve_search_results(session, query or " ".join(extract_subject_words(question.text))),
        _retrieve_board_cards(session, org_id),
        _retrieve_feed_matches(session, org_id),
        _retrieve_documents(session, org_id, excluded_ids=question.document_ids),
    )
    # Interleaved, so that a short prompt still has the best source of each kind.
    sources += [source for row in zip_longest(*source_lists) for source in row if source]
    return ChatContext(sources, references)


def _get_referenced_rows(
    session: Session, model: type[RowT], org_id: UUID, row_ids: list[UUID]
) -> list[RowT]:
    rows = list(session.scalars(select(model).where(model.org_id == org_id, model.id.in_(row_ids))))
    if missing_ids := set(row_ids) - {row.id for row in rows}:
        raise NotFoundError("reference", missing_ids.pop())
    return rows


def _retrieve_search_results(session: Session, query: str) -> list[Source]:
    if not query:
        return []
    request = NoticeSearchRequest(
        q=query[:MAX_QUERY_LENGTH],
        status=[NoticeStatus.OPEN, NoticeStatus.CHALLENGED],
        limit=NOTICE_COUNT,
    )
    notices = find_notices(session, request).items
    return [build_notice_source(SourceKind.SEARCH_RESULT, notice) for notice in notices]


def _retrieve_board_cards(session: Session, org_id: UUID) -> list[Source]:
    is_upcoming = Opportunity.stage.in_(OPEN_STAGES) & (Notice.proposal_deadline > get_now())
    page = fetch_card_page(
        session, org_id, is_upcoming, is_by_deadline=True, cursor=None, limit=NOTICE_COUNT
    )
    return [
        build_notice_source(SourceKind.BOARD_CARD, card.notice, stage=card.stage)
        for card in page.items
    ]


def _retrieve_feed_matches(session: Session, org_id: UUID) -> list[Source]:
    matches = session.scalars(
        select(Match)
        .where(*build_feed_conditions(org_id, FeedFilter.ALL))
        .options(selectinload(Match.notice))
        .order_by(*(column.desc() for column in SCORE_SORT_COLUMNS))
        .limit(NOTICE_COUNT)
    )
    return [
        build_notice_source(SourceKind.FEED_MATCH, match.notice, score=match.score)
        for match in matches
    ]


def _retrieve_documents(session: Session, org_id: UUID, excluded_ids: list[UUID]) -> list[Source]:
    documents = session.scalars(
        select(Document)
        .where(Document.org_id == org_id, Document.id.not_in(excluded_ids))
        # The documents that expire or expired nearest to today.
        .order_by(func.abs(Document.expires_at - get_today()), Document.id)
        .limit(DOCUMENT_COUNT)
    )
    return [build_document_source(document) for document in documents]
