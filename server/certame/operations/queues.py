"""The worker's queues: the rows that wait in each, and since when."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import SQLColumnExpression, exists, func, select
from sqlalchemy.orm import Session

from certame.accounts.models import LinkKind, QueuedEmail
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
IS_EMAIL_DUE = QueuedEmail.next_attempt_at <= NOW
IS_DIGEST = QueuedEmail.kind == LinkKind.DIGEST


@dataclass(frozen=True)
class Queue:
    is_waiting: SQLColumnExpression[bool]


@dataclass(frozen=True)
class TimedQueue(Queue):
    """A queue whose rows record when they began to wait."""

    waiting_since: SQLColumnExpression[datetime | None] | SQLColumnExpression[datetime]


# A user waits for these. The portals' request limits keep others long in normal operation.
URGENT_QUEUES = {
    "matching": TimedQueue(Notice.is_match_pending, Notice.fetched_at),
    "pushes": TimedQueue(PushDelivery.next_attempt_at <= NOW, PushDelivery.next_attempt_at),
    "emails": TimedQueue(IS_EMAIL_DUE & ~IS_DIGEST, QueuedEmail.next_attempt_at),
}
QUEUES = {
    **URGENT_QUEUES,
    "classification": Queue(Notice.classification_version.is_(None) & Notice.is_listed),
    "reindexing": Queue(Notice.is_reindex_pending),
    "rescoring": Queue(Organization.is_rescore_pending),
    "notice_events": Queue(~NoticeEvent.is_processed),
    "details": TimedQueue(DetailFetch.due_at <= NOW, DetailFetch.due_at),
    "results": TimedQueue(ResultFetch.due_at <= NOW, ResultFetch.due_at),
    "award_indexing": Queue(Award.is_index_pending),
    "summaries": TimedQueue(TenderSummary.run_at <= NOW, TenderSummary.run_at),
    "digests": TimedQueue(IS_EMAIL_DUE & IS_DIGEST, QueuedEmail.next_attempt_at),
    "file_removals": TimedQueue(FileRemoval.due_at <= NOW, FileRemoval.due_at),
}


def measure_queue(session: Session, queue: Queue) -> tuple[int, timedelta | None]:
    """Return the number of waiting rows, and the age of the oldest if the queue records it."""
    statement = select(func.count()).where(queue.is_waiting)
    if not isinstance(queue, TimedQueue):
        return session.scalars(statement).one(), None
    row_count, start = session.execute(statement.add_columns(func.min(queue.waiting_since))).one()
    return row_count, get_now() - start if start else timedelta()


def list_delayed_queues(session: Session) -> list[str]:
    cutoff = get_now() - MAX_NORMAL_WAIT
    conditions = (
        exists().where(queue.is_waiting, queue.waiting_since < cutoff)
        for queue in URGENT_QUEUES.values()
    )
    results = session.execute(select(*conditions)).one()
    return [name for name, is_delayed in zip(URGENT_QUEUES, results, strict=True) if is_delayed]
