"""The tokens that an account's e-mails carry: magic link, password reset and verification."""

from collections.abc import Collection
from datetime import timedelta

from sqlalchemy import delete, exists, select
from sqlalchemy.orm import Session

from certame.accounts.email_queue import EmailHandler, queue_email
from certame.accounts.email_texts import EMAIL_CONTENTS
from certame.accounts.links import build_link_email
from certame.accounts.models import (
    EmailToken,
    EmailTokenPurpose,
    Language,
    LinkKind,
    QueuedEmail,
    User,
)
from certame.accounts.tokens import generate_token, hash_token
from certame.core.clock import get_now
from certame.core.errors import InvalidInputError
from certame.core.ports.mail import Email
from certame.core.rate_limits import RateLimit, count_attempt
from certame.core.settings import Settings

PURPOSES_BY_KIND = {
    LinkKind.MAGIC_LINK: EmailTokenPurpose.MAGIC_LINK,
    LinkKind.PASSWORD_RESET: EmailTokenPurpose.PASSWORD_RESET,
    LinkKind.EMAIL_VERIFICATION: EmailTokenPurpose.EMAIL_VERIFICATION,
}
TOKEN_LIFETIMES = {
    LinkKind.MAGIC_LINK: timedelta(minutes=15),
    LinkKind.PASSWORD_RESET: timedelta(minutes=15),
    LinkKind.EMAIL_VERIFICATION: timedelta(days=7),
}
LINK_EMAIL_LIMIT = RateLimit("link_email", 5, timedelta(minutes=15))


class InvalidLinkError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__("invalid_link", "token is unknown, expired or already used.")


def request_link(session: Session, kind: LinkKind, address: str, language: Language) -> QueuedEmail:
    """Queue a link for `address`, in place of one of the same kind that is still unsent."""
    count_attempt(session, LINK_EMAIL_LIMIT, address)
    session.execute(delete(QueuedEmail).filter_by(kind=kind, recipient=address))
    return queue_email(session, QueuedEmail(kind=kind, recipient=address, language=language))


def get_email_token(
    session: Session, token: str, purpose: EmailTokenPurpose | None = None
) -> EmailToken:
    """Return the valid row of `token`, locked until the commit."""
    email_token = session.get(
        EmailToken, hash_token(token), with_for_update=True, populate_existing=True
    )
    if (
        email_token is None
        or email_token.expires_at <= get_now()
        or purpose not in (None, email_token.purpose)
    ):
        raise InvalidLinkError
    return email_token


def revoke_links(session: Session, address: str, kinds: Collection[LinkKind]) -> None:
    """Invalidate the links of `kinds` that were sent to `address`, and cancel the unsent ones."""
    purposes = [PURPOSES_BY_KIND[kind] for kind in kinds]
    session.execute(
        delete(EmailToken).filter_by(email=address).where(EmailToken.purpose.in_(purposes))
    )
    session.execute(
        delete(QueuedEmail).filter_by(recipient=address).where(QueuedEmail.kind.in_(kinds))
    )


def _build_account_email(session: Session, settings: Settings, queued: QueuedEmail) -> Email | None:
    # Checked here because the request's timing would reveal a registered address.
    has_account = session.scalar(select(exists().where(User.email == queued.recipient)))
    if not has_account and queued.kind is not LinkKind.MAGIC_LINK:
        return None
    token = generate_token()
    session.add(
        EmailToken(
            token_hash=hash_token(token),
            email=queued.recipient,
            language=queued.language,
            purpose=PURPOSES_BY_KIND[queued.kind],
            expires_at=get_now() + TOKEN_LIFETIMES[queued.kind],
        )
    )
    content = EMAIL_CONTENTS[queued.kind][queued.language]
    return build_link_email(settings, queued.recipient, queued.kind, token, content)


ACCOUNT_EMAIL_HANDLER = EmailHandler(tuple(PURPOSES_BY_KIND), _build_account_email)
