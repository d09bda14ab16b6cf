"""Accounts and their passwords."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from certame.accounts.auth_sessions import end_user_auth_sessions, start_auth_session
from certame.accounts.email_queue import queue_email
from certame.accounts.email_tokens import revoke_links
from certame.accounts.models import LinkKind, QueuedEmail, User
from certame.accounts.passwords import hash_password, verify_password
from certame.accounts.schemas import (
    PasswordChangeRequest,
    SignInRequest,
    SignUpRequest,
    TokenPair,
    UserEdit,
    UserResponse,
    UserUpdateRequest,
)
from certame.core.edits import merge_edit
from certame.core.errors import ConflictError, InvalidInputError, UnauthenticatedError
from certame.core.rate_limits import RateLimit, clear_attempts, count_attempt, refund_attempt
from certame.core.settings import Settings

WRONG_PASSWORD_LIMIT = RateLimit("wrong_password", 10, timedelta(minutes=15))


def find_user(session: Session, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == email))


def sign_up(
    session: Session, settings: Settings, request: SignUpRequest
) -> tuple[TokenPair, QueuedEmail]:
    """Return the new account's tokens, and the e-mail that verifies its address."""
    if find_user(session, request.email):
        raise ConflictError("email_taken", f"An account with email {request.email} exists.")
    user = User(
        name=request.name,
        email=request.email,
        password_hash=hash_password(request.password),
        language=request.language,
    )
    session.add(user)
    session.flush()
    email = QueuedEmail(
        kind=LinkKind.EMAIL_VERIFICATION, recipient=user.email, language=user.language
    )
    return start_auth_session(session, settings, user), queue_email(session, email)


def sign_in(session: Session, settings: Settings, request: SignInRequest) -> TokenPair:
    user = _find_user_by_credentials(session, request.email, request.password)
    if user is None:
        raise UnauthenticatedError("invalid_credentials", "email or password is wrong.")
    return start_auth_session(session, settings, user)


def update_user(session: Session, user: User, edit: UserEdit) -> UserResponse:
    session.refresh(user, with_for_update={"key_share": True})
    request = merge_edit(edit, UserResponse.model_validate(user), UserUpdateRequest)
    user.name = request.name or user.name
    user.language = request.language or user.language
    return UserResponse.model_validate(user)


def change_password(
    session: Session, user: User, auth_session_id: UUID, request: PasswordChangeRequest
) -> None:
    confirm_password(session, user, request.current_password)
    set_password(session, user, request.new_password)
    end_user_auth_sessions(session, user, kept_id=auth_session_id)


def set_password(session: Session, user: User, password: str) -> None:
    """Store `password`, lift the lockout of the old one, and revoke the links that sign in."""
    user.password_hash = hash_password(password)
    clear_attempts(session, WRONG_PASSWORD_LIMIT, user.email)
    revoke_links(session, user.email, [LinkKind.MAGIC_LINK, LinkKind.PASSWORD_RESET])


def confirm_password(session: Session, user: User, password: str) -> None:
    """Raise unless `password` is the password of `user`, or `user` has none."""
    if user.has_password and not _find_user_by_credentials(session, user.email, password):
        raise InvalidInputError("wrong_password", "The current password is wrong.")


def _find_user_by_credentials(session: Session, email: str, password: str) -> User | None:
    # Counted before the check, so that parallel guesses cannot exceed the limit.
    count_attempt(session, WRONG_PASSWORD_LIMIT, email)
    user = find_user(session, email)
    if not verify_password(user.password_hash if user else None, password):
        return None
    refund_attempt(session, WRONG_PASSWORD_LIMIT, email)
    return user
