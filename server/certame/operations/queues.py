"""The worker's queues: the rows that wait in each, and since when."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, SQLColumnExpression, exists, func, null, select
from sqlalchemy.orm import Session

from certame.accounts.models import QueuedEmail
from certame.alerts.models import PushDelivery
from certame.awards.models import Award
from certame.core.clock import get_now
from certame.core.database import NOW
from certame.ingestion.models import DetailFetch, ResultFetch
from certame.notices.models import Notice, NoticeEvent
from certame.organizations.models import Organization
from certame.summaries.models import TenderSummary
from certame.vault.models import FileRemoval

MAX_NORMAL_WAIT = timedelta(minutes=5)


@dataclass(frozen=True)
class Queue:
    is_waiting: SQLColumnExpression[bool]
    # None if the rows do not record when they began to wait.
    waiting_since: SQLColumnExpression[datetime | None] | SQLColumnExpression[datetime] | None


QUEUES = {
    "classification": Queue(Notice.classification_version.is_(None) & Notice.is_listed, None),
    "reindexing": Queue(Notice.is_reindex_pending, None),
    "matching": Queue(Notice.is_match_pending, Notice.fetched_at),
    "rescoring": Queue(Organization.is_rescore_pending, None),
    "notice_events": Queue(~NoticeEvent.is_processed, None),
    "details": Queue(DetailFetch.due_at <= NOW, DetailFetch.due_at),
    "results": Queue(ResultFetch.due_at <= NOW, ResultFetch.due_at),
    "award_indexing": Queue(Award.is_index_pending, None),
    "summaries": Queue(TenderSummary.run_at <= NOW, TenderSummary.run_at),
    "pushes": Queue(PushDelivery.next_attempt_at <= NOW, PushDelivery.next_attempt_at),
    "emails": Queue(QueuedEmail.next_attempt_at <= NOW, QueuedEmail.next_attempt_at),
    "file_removals": Queue(FileRemoval.due_at <= NOW, FileRemoval.due_at),
}
# A user waits for these. The portals' request limits keep others long in normal operation.
URGENT_QUEUE_NAMES = ("matching", "pushes", "emails")


def measure_queue(session: Session, queue: Queue) -> tuple[int, timedelta | None]:
    """Return the number of waiting rows, and the age of the oldest if the queue records it."""
    oldest = null() if queue.waiting_since is None else func.min(queue.waiting_since)
    row_count, start = session.execute(select(func.count(), oldest).where(queue.is_waiting)).one()
    if queue.waiting_since is None:
        return row_count, None
    return row_count, get_now() - start if start else timedelta()


def list_delayed_queues(session: Session) -> list[str]:
    conditions = (_build_delay_condition(QUEUES[name]) for name in URGENT_QUEUE_NAMES)
    results = session.execute(select(*conditions)).one()
    return [
        name for name, is_delayed in zip(URGENT_QUEUE_NAMES, results, strict=True) if is_delayed
    ]


def _build_delay_condition(queue: Queue) -> ColumnElement[bool]:
    assert queue.waiting_since is not None
    return exists().where(queue.is_waiting, queue.waiting_since < get_now() - MAX_NORMAL_WAIT)
