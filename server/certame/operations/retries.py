from sqlalchemy import Update, update
from sqlalchemy.orm import Session

from certame.accounts.models import QueuedEmail
from certame.alerts.models import Alert, PushDelivery
from certame.core.clock import get_now
from certame.ingestion.models import DetailFetch, ResultFetch
from certame.summaries.models import SummaryStatus, TenderSummary


def retry_failed_work(session: Session) -> dict[str, int]:
    """Make the work that has failed, or waits for another attempt, due now. Count it by queue."""
    now = get_now()
    is_relevant = (PushDelivery.alert_id == Alert.id) & ~Alert.read & (Alert.push_expires_at > now)
    has_summary_failed = TenderSummary.status == SummaryStatus.FAILED
    awaits_portal = (TenderSummary.outage_count > 0) & TenderSummary.progress.is_(None)
    statements: dict[str, Update] = {
        "details": update(DetailFetch)
        .where(DetailFetch.attempt_count > 0, DetailFetch.due_at > now)
        .values(due_at=now, attempt_count=0),
        "results": update(ResultFetch)
        .where(ResultFetch.attempt_count > 0, ResultFetch.due_at > now)
        .values(due_at=now, attempt_count=0),
        "summaries": update(TenderSummary)
        .where(has_summary_failed | awaits_portal)
        .values(run_at=now, attempt_count=0, outage_count=0),
        # A push or an e-mail on its first attempt may be in progress, and would be sent twice.
        "pushes": update(PushDelivery)
        .where(PushDelivery.attempt_count > 1, is_relevant)
        .values(next_attempt_at=now, attempt_count=0),
        "emails": update(QueuedEmail)
        .where(QueuedEmail.attempt_count > 1)
        .values(next_attempt_at=now, attempt_count=1),
    }
    connection = session.connection()
    return {name: connection.execute(statement).rowcount for name, statement in statements.items()}
