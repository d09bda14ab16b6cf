"""Returns summaries, and schedules the ones that are missing or out of date."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Text, cast, exists, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from certame.board.models import OPEN_STAGES, Opportunity
from certame.core.clock import get_now
from certame.core.rate_limits import RateLimit, count_attempt
from certame.notices.models import Notice
from certame.notices.tenders import get_listed_notice, lock_tender
from certame.summaries import coverage
from certame.summaries.models import SummaryStatus, TenderSummary
from certame.summaries.qualification import apply_facts
from certame.summaries.schemas import TenderSummaryResponse

REQUEST_LIMIT = RateLimit("summary_request", 300, timedelta(days=1))
SCHEDULE_BATCH_SIZE = 500
ATTACHMENTS_DIGEST = func.md5(cast(Notice.attachments, Text))
BOARDED_TENDER_IDS = select(Opportunity.tender_id).where(Opportunity.stage.in_(OPEN_STAGES))


def get_summary(session: Session, notice_id: str) -> TenderSummaryResponse:
    """Return the summary. One whose attachments have changed is scheduled again, not returned."""
    notice = get_listed_notice(session, notice_id)
    tender_id = notice.tender_id
    _schedule_outdated_summaries(session, TenderSummary.tender_id == tender_id)
    summary = session.get(TenderSummary, tender_id, populate_existing=True)
    if summary is None:
        return TenderSummaryResponse(status=SummaryStatus.NOT_REQUESTED)
    response = TenderSummaryResponse.model_validate(summary)
    response.notice_id = notice.id
    response.is_edital_read = coverage.is_edital_read(response.files or [])
    response.can_retry = coverage.can_retry(response.status, response.files or [])
    documents = apply_facts([], response.facts)
    response.required_doc_types = [document.requirement for document in documents]
    return response


def request_summary(session: Session, org_id: UUID, notice_id: str) -> TenderSummaryResponse:
    summary = get_summary(session, notice_id)
    if summary.status is not SummaryStatus.NOT_REQUESTED and not summary.can_retry:
        return summary
    count_attempt(session, REQUEST_LIMIT, org_id)
    _schedule_summaries(session, [lock_tender(session, notice_id)])
    return TenderSummaryResponse(status=SummaryStatus.PENDING)


def schedule_boarded_summaries(session: Session) -> int:
    """Schedule one batch of the boarded tenders that have no summary, and return its size."""
    has_summary = exists().where(TenderSummary.tender_id == Opportunity.tender_id)
    return _schedule_batch(session, BOARDED_TENDER_IDS.where(~has_summary))


def schedule_amended_summaries(session: Session) -> int:
    """Schedule one batch of the boarded tenders whose attachments changed, and return its size."""
    return _schedule_outdated_summaries(session, TenderSummary.tender_id.in_(BOARDED_TENDER_IDS))


def _schedule_outdated_summaries(session: Session, condition: ColumnElement[bool]) -> int:
    # A summary that does not list its files may have missed some. It stays visible meanwhile.
    is_unverified = condition & TenderSummary.files.is_(None) & TenderSummary.run_at.is_(None)
    session.execute(
        update(TenderSummary).where(is_unverified).values(run_at=get_now(), attempt_count=0)
    )
    return _schedule_batch(
        session,
        select(TenderSummary.tender_id)
        .join(TenderSummary.notice)
        .where(
            condition,
            TenderSummary.status != SummaryStatus.PENDING,
            TenderSummary.attachments_digest.is_distinct_from(ATTACHMENTS_DIGEST),
        ),
    )


def _schedule_batch(session: Session, statement: Select[str]) -> int:
    tender_ids = set(session.scalars(statement.limit(SCHEDULE_BATCH_SIZE)))
    if tender_ids:
        _schedule_summaries(session, sorted(tender_ids))
    return len(tender_ids)


def _schedule_summaries(session: Session, tender_ids: list[str]) -> None:
    values: dict[str, object] = {
        "status": SummaryStatus.PENDING,
        "facts": [],
        "amendments": [],
        "files": None,
        "run_at": get_now(),
        "attempt_count": 0,
        "outage_count": 0,
    }
    session.execute(
        insert(TenderSummary).on_conflict_do_update(
            index_elements=[TenderSummary.tender_id],
            set_=values,
            where=TenderSummary.status != SummaryStatus.PENDING,
        ),
        [{"tender_id": tender_id, **values} for tender_id in tender_ids],
    )
