"""Starts, refreshes and ends sign-ins."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, or_, select
from sqlalchemy.orm import Session

from certame.accounts.models import AuthSession, CalendarToken, User
from certame.accounts.schemas import TokenPair
from certame.accounts.tokens import create_access_token, generate_token, hash_token
from certame.core.clock import get_now
from certame.core.errors import UnauthenticatedError
from certame.core.settings import Settings

REFRESH_TOKEN_LIFETIME = timedelta(days=60)


def start_auth_session(session: Session, settings: Settings, user: User) -> TokenPair:
    auth_session = AuthSession(user_id=user.id)
    session.add(auth_session)
    return issue_tokens(session, settings, auth_session)


def refresh_auth_session(session: Session, settings: Settings, refresh_token: str) -> TokenPair:
    auth_session = session.scalar(
        select(AuthSession)
        .where(_build_token_condition(refresh_token), AuthSession.expires_at > get_now())
        .with_for_update()
    )
    if auth_session is None:
        raise UnauthenticatedError("invalid_refresh_token", "refresh_token is unknown or expired.")
    auth_session.previous_refresh_token_hash = hash_token(refresh_token)
    return issue_tokens(session, settings, auth_session)


def end_auth_session(session: Session, refresh_token: str) -> None:
    session.execute(delete(AuthSession).where(_build_token_condition(refresh_token)))


def end_user_auth_sessions(session: Session, user: User, kept_id: UUID | None = None) -> None:
    """Also revoke the calendar address, which any of those sign-ins could have created."""
    session.execute(delete(CalendarToken).filter_by(user_id=user.id))
    session.execute(
        delete(AuthSession).where(
            AuthSession.user_id == user.id, AuthSession.id.is_distinct_from(kept_id)
        )
    )


def _build_token_condition(refresh_token: str) -> ColumnElement[bool]:
    token_hash = hash_token(refresh_token)
    return or_(
        AuthSession.refresh_token_hash == token_hash,
        AuthSession.previous_refresh_token_hash == token_hash,
    )


def issue_tokens(session: Session, settings: Settings, auth_session: AuthSession) -> TokenPair:
    refresh_token = generate_token()
    auth_session.refresh_token_hash = hash_token(refresh_token)
    auth_session.expires_at = get_now() + REFRESH_TOKEN_LIFETIME
    session.flush()
    return TokenPair(
        access_token=create_access_token(settings, auth_session), refresh_token=refresh_token
    )
