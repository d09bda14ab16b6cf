from functools import partial

from sqlalchemy import delete

from certame.accounts.email_queue import send_due_emails
from certame.accounts.email_tokens import ACCOUNT_EMAIL_HANDLER
from certame.accounts.models import AuthSession, EmailToken
from certame.core.clock import get_now
from certame.core.jobs import Job
from certame.core.rate_limits import RateLimitCounter
from certame.core.services import Services


def delete_expired_tokens(services: Services) -> None:
    now = get_now()
    with services.session_factory.begin() as session:
        session.execute(delete(AuthSession).where(AuthSession.expires_at <= now))
        session.execute(delete(EmailToken).where(EmailToken.expires_at <= now))
        session.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now))


def create_jobs(services: Services) -> list[Job]:
    return [
        Job("send_account_emails", 2, partial(send_due_emails, services, ACCOUNT_EMAIL_HANDLER)),
        Job("delete_expired_tokens", 3600, partial(delete_expired_tokens, services)),
    ]
