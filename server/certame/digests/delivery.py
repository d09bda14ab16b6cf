"""Queues each subscriber's digest once a morning, and builds it when the queue sends it."""

from datetime import datetime, time, timedelta

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.orm import Session

from certame.accounts.email_queue import EmailHandler
from certame.accounts.models import LinkKind, QueuedEmail, User
from certame.core.clock import BRASILIA_TIMEZONE, get_brasilia_date, get_now
from certame.core.ports.mail import Email
from certame.core.settings import Settings
from certame.digests.content import load_digest
from certame.digests.models import DigestSubscription
from certame.digests.rendering import render_digest_email

SEND_TIME = time(7)
BATCH_SIZE = 500
# A row that is newer than this can be uncommitted, so it is left for the next digest.
COMMIT_MARGIN = timedelta(minutes=5)


def queue_digests(session: Session) -> int:
    now = get_now()
    today, send_time = get_brasilia_date(now), _get_send_time(now)
    if now < send_time:
        return 0
    rows = session.execute(
        select(DigestSubscription, User)
        .join(User)
        .where(DigestSubscription.is_enabled, DigestSubscription.queued_on.is_distinct_from(today))
        .where(DigestSubscription.covered_until < send_time)
        .limit(BATCH_SIZE)
        .with_for_update(of=DigestSubscription, skip_locked=True)
    ).all()
    for subscription, user in rows:
        subscription.queued_on = today
        session.add(
            QueuedEmail(
                kind=LinkKind.DIGEST,
                recipient=user.email,
                language=user.language,
                next_attempt_at=now,
            )
        )
    return len(rows)


def _build_email(session: Session, settings: Settings, queued: QueuedEmail) -> Email | None:
    """Allow one attempt a day whose failure is not recorded, since it may have been delivered.

    If its worker was killed, `covered_until` stays, and the next day's digest includes its rows.
    """
    now = get_now()
    send_time = _get_send_time(now)
    row = session.execute(
        select(DigestSubscription, User)
        .where(_build_recipient_condition(queued), User.is_email_verified)
        .where(DigestSubscription.is_enabled)
        .with_for_update(of=DigestSubscription)
    ).first()
    if row is None or now < send_time:
        return None
    subscription, user = row
    if subscription.attempted_at and subscription.attempted_at >= send_time:
        return None
    subscription.attempted_at = now
    digests = load_digest(session, user, subscription.covered_until, now - COMMIT_MARGIN)
    if not digests:
        subscription.covered_until = now - COMMIT_MARGIN
        return None
    return render_digest_email(settings, user, digests, subscription.unsubscribe_token)


def _record_delivery(session: Session, queued: QueuedEmail) -> None:
    statement = update(DigestSubscription).where(_build_recipient_condition(queued))
    session.execute(statement.values(covered_until=DigestSubscription.attempted_at - COMMIT_MARGIN))


def _record_failure(session: Session, queued: QueuedEmail) -> None:
    statement = update(DigestSubscription).where(_build_recipient_condition(queued))
    session.execute(statement.values(attempted_at=None))


def _build_recipient_condition(queued: QueuedEmail) -> ColumnElement[bool]:
    return (DigestSubscription.user_id == User.id) & (User.email == queued.recipient)


def _get_send_time(now: datetime) -> datetime:
    return datetime.combine(get_brasilia_date(now), SEND_TIME, BRASILIA_TIMEZONE)


DIGEST_EMAIL_HANDLER = EmailHandler(
    [LinkKind.DIGEST], _build_email, _record_delivery, _record_failure
)
