"""Queues e-mails and sends them until the mail server accepts.

The API makes the first attempt, so that an e-mail does not wait for the worker, which makes the
retries. No transaction is open while the mail server answers.
"""

from collections.abc import Callable, Collection
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import anyio
import structlog
from fastapi import Request
from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.orm import Session

from certame.accounts.models import LinkKind, QueuedEmail
from certame.core.clock import get_now
from certame.core.leases import Lease
from certame.core.ports.mail import Email, MailDeliveryError
from certame.core.services import Services
from certame.core.settings import Settings

RETRY_DELAYS = tuple(
    timedelta(seconds=seconds) for seconds in (5, 15, 30, 60, 120, 300, 600, 1800, 3600, 7200)
)
# The worker makes the first attempt if the API has not started it by then.
FIRST_ATTEMPT_TIMEOUT = timedelta(seconds=10)
LEASE = Lease(QueuedEmail.next_attempt_at, [timedelta(minutes=2)], QueuedEmail.attempt_count)

logger = structlog.get_logger()


@dataclass(frozen=True)
class EmailHandler:
    """How a feature turns its queued e-mails into messages."""

    kinds: Collection[LinkKind]
    # Stores the hash of a new token. Returns None when the e-mail is no longer to be sent.
    build_email: Callable[[Session, Settings, QueuedEmail], Email | None]
    record_delivery: Callable[[Session, QueuedEmail], None] | None = None
    record_failure: Callable[[Session, QueuedEmail], None] | None = None


def queue_email(session: Session, email: QueuedEmail) -> QueuedEmail:
    email.next_attempt_at = get_now() + FIRST_ATTEMPT_TIMEOUT
    session.add(email)
    session.flush()
    return email


async def send_new_email(request: Request, handler: EmailHandler, email_id: UUID) -> None:
    """Make the first attempt of a committed e-mail, in a thread that only e-mail uses."""
    state = request.app.state
    condition = (QueuedEmail.id == email_id) & (QueuedEmail.attempt_count == 0)
    await anyio.to_thread.run_sync(
        _send_next_email, state.services, handler, condition, limiter=state.mail_limiter
    )


def send_due_emails(services: Services, handler: EmailHandler) -> None:
    condition = QueuedEmail.kind.in_(handler.kinds) & (QueuedEmail.next_attempt_at <= get_now())
    while _send_next_email(services, handler, condition):
        pass


def _send_next_email(
    services: Services, handler: EmailHandler, condition: ColumnElement[bool]
) -> bool:
    """Make one attempt of an e-mail that meets `condition`, and return whether there was one."""
    with services.session_factory.begin() as session:
        queued_email = _claim_email(session, condition)
    if queued_email is None:
        return False
    with services.session_factory.begin() as session:
        email = handler.build_email(session, services.settings, queued_email)
    try:
        if email:
            services.mailer.send(email)
    except MailDeliveryError as error:
        with services.session_factory.begin() as session:
            if handler.record_failure:
                handler.record_failure(session, queued_email)
            _record_failure(session, queued_email, error)
    else:
        with services.session_factory.begin() as session:
            if email and handler.record_delivery:
                handler.record_delivery(session, queued_email)
            session.execute(delete(QueuedEmail).filter_by(id=queued_email.id))
    return True


def _claim_email(session: Session, condition: ColumnElement[bool]) -> QueuedEmail | None:
    oldest = select(QueuedEmail).where(condition).order_by(QueuedEmail.next_attempt_at).limit(1)
    return next((email for (email,) in LEASE.acquire(session, oldest)), None)


def _record_failure(session: Session, email: QueuedEmail, error: MailDeliveryError) -> None:
    is_final = email.attempt_count > len(RETRY_DELAYS)
    # The mail server's reply can quote the recipient.
    logger.error("email_failed", error_type=type(error.__cause__).__name__, is_final=is_final)
    if is_final:
        session.execute(delete(QueuedEmail).filter_by(id=email.id))
    else:
        retry_time = get_now() + RETRY_DELAYS[email.attempt_count - 1]
        session.execute(
            update(QueuedEmail).filter_by(id=email.id).values(next_attempt_at=retry_time)
        )
