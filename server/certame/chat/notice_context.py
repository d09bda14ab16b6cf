"""Retrieves the sources about the notice that a question references."""

from uuid import UUID

from sqlalchemy.orm import Session

from certame.board.challenge_deadlines import load_challenge_fields
from certame.chat import sources
from certame.chat.passages import find_passages
from certame.chat.ranking import rank_texts
from certame.chat.retrieval import list_notice_items
from certame.chat.sources import Source, SourceKind
from certame.checklists.service import list_tender_lines
from certame.core.formatting import shorten_text
from certame.notices.models import Notice
from certame.summaries.service import get_summary

MAX_OBJECT_LENGTH = 700
ITEM_COUNT = 5
PASSAGE_COUNT = 4


def retrieve_notice_sources(
    session: Session, org_id: UUID, notice: Notice, question: str
) -> list[Source]:
    summary = get_summary(session, notice.id)
    challenge = load_challenge_fields(session, org_id, notice)
    prefix = "estimated_" if challenge["is_challenge_deadline_estimated"] else ""
    notice_source = sources.build_notice_source(
        SourceKind.NOTICE,
        notice,
        object=shorten_text(notice.object, MAX_OBJECT_LENGTH),
        modality=notice.modality,
        small_business_benefit=notice.small_business_benefit,
        item_count=notice.item_count,
        are_documents_read=summary.is_edital_read and not summary.is_partial,
        **{f"{prefix}challenge_deadline": sources.format_instant(challenge["challenge_deadline"])},
    )
    passages = find_passages(session, notice, summary, question, PASSAGE_COUNT)
    return [
        notice_source,
        _build_requirements_source(session, org_id, notice),
        *(sources.build_fact_source(notice, fact) for fact in summary.facts),
        *(sources.build_amendment_source(notice, amendment) for amendment in summary.amendments),
        *(sources.build_passage_source(notice, passage) for passage in passages),
        *_retrieve_items(session, notice, question),
    ]


def _retrieve_items(session: Session, notice: Notice, question: str) -> list[Source]:
    items = list_notice_items(session, notice)
    indexes = rank_texts(question, [item.description for item in items], ITEM_COUNT)
    best_items = [items[index] for index in indexes] or items[:ITEM_COUNT]
    return [sources.build_item_source(notice, item) for item in best_items]


def _build_requirements_source(session: Session, org_id: UUID, notice: Notice) -> Source:
    lines = list_tender_lines(session, org_id, notice)
    states = {line.name or line.requirement: line.state for line in lines}
    return Source(SourceKind.REQUIRED_DOCUMENTS, {"state_in_vault": states})
