"""Retrieves the sources about the notice that a question references."""

import textwrap
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from certame.chat import sources
from certame.chat.ranking import rank_texts
from certame.chat.sources import Source, SourceKind
from certame.checklists.service import list_tender_lines
from certame.core.formatting import shorten_text
from certame.notices.models import Notice, NoticeItem
from certame.summaries.clauses import split_page
from certame.summaries.models import SummaryStatus, TenderPage
from certame.summaries.schemas import PageReference
from certame.summaries.service import get_summary

MAX_OBJECT_LENGTH = 700
ITEM_COUNT = 5
PASSAGE_COUNT = 4
PASSAGE_LENGTH = 600


def retrieve_notice_sources(
    session: Session, org_id: UUID, notice: Notice, question: str
) -> list[Source]:
    summary = get_summary(session, notice.id)
    notice_source = sources.build_notice_source(
        SourceKind.NOTICE,
        notice,
        object=shorten_text(notice.object, MAX_OBJECT_LENGTH),
        modality=notice.modality,
        challenge_deadline=sources.format_instant(notice.challenge_deadline),
        small_business_benefit=notice.small_business_benefit,
        item_count=notice.item_count,
        tender_text=summary.status,
    )
    # While a summary is pending, the stored pages can be those of a file that was removed.
    is_pending = summary.status is SummaryStatus.PENDING
    passage_sources = [] if is_pending else _retrieve_passages(session, notice, question)
    return [
        notice_source,
        _build_requirements_source(session, org_id, notice),
        *(sources.build_fact_source(notice, fact) for fact in summary.facts),
        *passage_sources,
        *_retrieve_items(session, notice, question),
    ]


def _retrieve_passages(session: Session, notice: Notice, question: str) -> list[Source]:
    pages = session.scalars(
        select(TenderPage)
        .where(TenderPage.tender_id == notice.tender_id)
        .order_by(TenderPage.index)
    )
    passages = [(page, text) for page in pages for text in _split_passages(page.text)]
    indexes = rank_texts(question, [text for _, text in passages], PASSAGE_COUNT)
    return [
        sources.build_passage_source(notice, PageReference.model_validate(page), text)
        for page, text in (passages[index] for index in indexes)
    ]


def _split_passages(page_text: str) -> list[str]:
    """Join consecutive clauses into passages of at most PASSAGE_LENGTH characters."""
    passages: list[str] = []
    for clause_text in split_page(page_text):
        if passages and len(passages[-1]) + len(clause_text) < PASSAGE_LENGTH:
            passages[-1] += f"\n{clause_text}"
        else:
            passages += textwrap.wrap(clause_text, PASSAGE_LENGTH)
    return passages


def _retrieve_items(session: Session, notice: Notice, question: str) -> list[Source]:
    items = session.scalars(
        select(NoticeItem).where(NoticeItem.notice_id == notice.id).order_by(NoticeItem.number)
    ).all()
    indexes = rank_texts(question, [item.description for item in items], ITEM_COUNT)
    best_items = [items[index] for index in indexes] or items[:ITEM_COUNT]
    return [sources.build_item_source(notice, item) for item in best_items]


def _build_requirements_source(session: Session, org_id: UUID, notice: Notice) -> Source:
    lines = list_tender_lines(session, org_id, notice)
    states = {line.name or line.requirement: line.state for line in lines}
    return Source(SourceKind.REQUIRED_DOCUMENTS, {"state_in_vault": states})
