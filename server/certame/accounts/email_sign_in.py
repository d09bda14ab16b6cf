"""Sign-in by a token sent to the user's address: the magic link and the password reset."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from certame.accounts.auth_sessions import end_user_auth_sessions, issue_tokens, start_auth_session
from certame.accounts.email_texts import MAGIC_LINK_CONTENTS, PASSWORD_RESET_CONTENTS
from certame.accounts.links import LinkKind, build_link_email
from certame.accounts.models import AuthSession, EmailToken, EmailTokenPurpose, User
from certame.accounts.passwords import hash_password
from certame.accounts.schemas import EmailLinkRequest, PasswordResetRequest, TokenPair
from certame.accounts.service import find_user
from certame.accounts.tokens import generate_token, hash_token
from certame.core.clock import get_now
from certame.core.errors import InvalidInputError
from certame.core.ports.mail import Email
from certame.core.rate_limits import RateLimit, count_attempt
from certame.core.settings import Settings

EMAIL_TOKEN_LIFETIME = timedelta(minutes=15)
LINK_EMAIL_LIMIT = RateLimit("link_email", 5, timedelta(minutes=15))


class InvalidLinkError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__("invalid_link", "token is unknown, expired or already used.")


def create_magic_link_email(
    session: Session, settings: Settings, request: EmailLinkRequest
) -> Email:
    token = _create_email_token(session, request, EmailTokenPurpose.MAGIC_LINK)
    content = MAGIC_LINK_CONTENTS[request.language]
    return build_link_email(settings, request.email, LinkKind.MAGIC_LINK, token, content)


def create_password_reset_email(
    session: Session, settings: Settings, request: EmailLinkRequest
) -> Email | None:
    """Return the e-mail to send, or None when the address has no account."""
    # Created for an unknown address too, so that both cases take the same time.
    token = _create_email_token(session, request, EmailTokenPurpose.PASSWORD_RESET)
    content = PASSWORD_RESET_CONTENTS[request.language]
    email = build_link_email(settings, request.email, LinkKind.PASSWORD_RESET, token, content)
    return email if find_user(session, request.email) else None


def consume_magic_link(
    session: Session, settings: Settings, token: str, auth_session_id: UUID | None
) -> TokenPair:
    """Sign in with a magic link. `auth_session_id` is the device's current sign-in, if any."""
    email_token = _consume_email_token(session, token, EmailTokenPurpose.MAGIC_LINK)
    user = find_user(session, email_token.email) or _create_user(session, email_token)
    was_verified, user.is_email_verified = user.is_email_verified, True

    auth_session = session.get(AuthSession, auth_session_id) if auth_session_id else None
    if auth_session is not None and auth_session.user_id == user.id:
        return issue_tokens(session, settings, auth_session)
    if not was_verified:
        # Someone else may have signed up with this address, and would know the password.
        user.password_hash = None
        end_user_auth_sessions(session, user)
    return start_auth_session(session, settings, user)


def reset_password(
    session: Session, settings: Settings, request: PasswordResetRequest
) -> TokenPair:
    email_token = _consume_email_token(session, request.token, EmailTokenPurpose.PASSWORD_RESET)
    user = find_user(session, email_token.email)
    if user is None:
        raise InvalidLinkError
    user.password_hash = hash_password(request.password)
    user.is_email_verified = True
    session.execute(delete(EmailToken).where(EmailToken.email == user.email))
    end_user_auth_sessions(session, user)
    return start_auth_session(session, settings, user)


def _create_email_token(
    session: Session, request: EmailLinkRequest, purpose: EmailTokenPurpose
) -> str:
    count_attempt(session, LINK_EMAIL_LIMIT, request.email)
    token = generate_token()
    session.add(
        EmailToken(
            token_hash=hash_token(token),
            email=request.email,
            language=request.language,
            purpose=purpose,
            expires_at=get_now() + EMAIL_TOKEN_LIFETIME,
        )
    )
    return token


def _consume_email_token(session: Session, token: str, purpose: EmailTokenPurpose) -> EmailToken:
    email_token: EmailToken | None = session.scalar(
        delete(EmailToken)
        .where(
            EmailToken.token_hash == hash_token(token),
            EmailToken.purpose == purpose,
            EmailToken.expires_at > get_now(),
        )
        .returning(EmailToken)
    )
    if email_token is None:
        raise InvalidLinkError
    return email_token


def _create_user(session: Session, email_token: EmailToken) -> User:
    name = email_token.email.partition("@")[0]
    user = User(name=name, email=email_token.email, language=email_token.language)
    session.add(user)
    session.flush()
    return user
