"""Retrieves the model's sources for a question: public notices and the asker's organization."""

from itertools import zip_longest
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from certame.chat import retrieval
from certame.chat.notice_context import retrieve_notice_sources
from certame.chat.price_questions import (
    is_price_question,
    retrieve_item_prices,
    retrieve_product_prices,
)
from certame.chat.ranking import extract_subject_words
from certame.chat.sources import (
    Source,
    SourceKind,
    build_catalog_source,
    build_document_source,
    build_item_price_source,
    build_notice_source,
    build_product_price_source,
)
from certame.core.clock import get_today
from certame.vault.models import Document
from certame.vault.queries import build_superseded_condition

DOCUMENT_COUNT = 12


def retrieve_sources(
    session: Session, org_id: UUID, question: str, references: retrieval.References
) -> list[Source]:
    """Return the most important sources first, because the prompt keeps only those that fit."""
    sources = [
        *map(build_catalog_source, references.catalog_items),
        *map(build_document_source, references.documents),
    ]
    if is_price_question(question, references):
        sources += _retrieve_prices(session, org_id, question, references)
    if references.notice:
        sources += retrieve_notice_sources(session, org_id, references.notice, question)

    query = references.build_catalog_query() or " ".join(extract_subject_words(question))
    source_lists = (
        [
            build_notice_source(SourceKind.SEARCH_RESULT, notice)
            for notice in retrieval.find_open_notices(session, query)
        ],
        [
            build_notice_source(SourceKind.BOARD_CARD, card.notice, stage=card.stage)
            for card in retrieval.fetch_upcoming_cards(session, org_id).items
        ],
        [
            build_notice_source(SourceKind.FEED_MATCH, match.notice, score=match.score)
            for match in retrieval.list_best_matches(session, org_id)
        ],
        _retrieve_documents(session, org_id, [document.id for document in references.documents]),
    )
    # Interleaved, so that a short prompt still has the best source of each kind.
    return sources + [source for row in zip_longest(*source_lists) for source in row if source]


def _retrieve_prices(
    session: Session, org_id: UUID, question: str, references: retrieval.References
) -> list[Source]:
    if references.notice:
        item_prices = retrieve_item_prices(session, org_id, references.notice, question)
        return list(map(build_item_price_source, item_prices))
    product_prices = retrieve_product_prices(session, question, references)
    return list(map(build_product_price_source, product_prices))


def _retrieve_documents(session: Session, org_id: UUID, excluded_ids: list[UUID]) -> list[Source]:
    documents = session.scalars(
        select(Document)
        .where(Document.org_id == org_id, Document.id.not_in(excluded_ids))
        .where(~build_superseded_condition())
        # The documents that expire or expired nearest to today.
        .order_by(func.abs(Document.expires_at - get_today()), Document.id)
        .limit(DOCUMENT_COUNT)
    )
    return [build_document_source(document) for document in documents]
