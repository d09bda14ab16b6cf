"""What the links sent to a user's address do: sign in, reset the password, verify the address."""

from uuid import UUID

from sqlalchemy.orm import Session

from certame.accounts.auth_sessions import end_user_auth_sessions, issue_tokens, start_auth_session
from certame.accounts.email_tokens import InvalidLinkError, get_email_token
from certame.accounts.models import AuthSession, EmailToken, EmailTokenPurpose, User
from certame.accounts.schemas import LinkPreview, MagicLinkRequest, PasswordResetRequest, TokenPair
from certame.accounts.service import confirm_password, find_user, set_password
from certame.core.errors import InvalidInputError
from certame.core.settings import Settings


def preview_link(session: Session, token: str, auth_session_id: UUID | None) -> LinkPreview:
    """Describe a link without using it. `auth_session_id` is the device's sign-in, if any."""
    email_token = get_email_token(session, token)
    user = find_user(session, email_token.email)
    removes_password = (
        email_token.purpose is EmailTokenPurpose.MAGIC_LINK
        and user is not None
        and user.has_password
        and not user.is_email_verified
        and _find_auth_session(session, user, auth_session_id) is None
    )
    return LinkPreview(email=email_token.email, removes_password=removes_password)


def consume_magic_link(
    session: Session, settings: Settings, request: MagicLinkRequest, auth_session_id: UUID | None
) -> TokenPair:
    """Sign in with a magic link. `auth_session_id` is the device's sign-in, if any."""
    email_token = get_email_token(session, request.token, EmailTokenPurpose.MAGIC_LINK)
    user = find_user(session, email_token.email) or _create_user(session, email_token)
    knows_password = request.password is not None and user.has_password
    if knows_password:
        confirm_password(session, user, request.password or "")
        # Counting the attempt committed, which released the token's lock.
        email_token = get_email_token(session, request.token)
    session.delete(email_token)
    was_verified, user.is_email_verified = user.is_email_verified, True

    if auth_session := _find_auth_session(session, user, auth_session_id):
        return issue_tokens(session, settings, auth_session)
    if not was_verified and not knows_password:
        # Someone else may have signed up with this address, and would know the password.
        user.password_hash = None
        end_user_auth_sessions(session, user)
    return start_auth_session(session, settings, user)


def reset_password(
    session: Session, settings: Settings, request: PasswordResetRequest
) -> TokenPair:
    email_token = get_email_token(session, request.token, EmailTokenPurpose.PASSWORD_RESET)
    user = find_user(session, email_token.email)
    if user is None:
        raise InvalidLinkError
    set_password(session, user, request.password)
    user.is_email_verified = True
    end_user_auth_sessions(session, user)
    return start_auth_session(session, settings, user)


def verify_email(session: Session, user: User, token: str) -> None:
    """Mark the address of the signed-in `user` as verified.

    The token alone is not enough: the owner of an address would otherwise verify an account that
    someone else created with it, and whose password that person knows.
    """
    if get_email_token(session, token, EmailTokenPurpose.EMAIL_VERIFICATION).email != user.email:
        raise InvalidInputError("link_of_another_account", "token was sent to another address.")
    user.is_email_verified = True


def _find_auth_session(
    session: Session, user: User, auth_session_id: UUID | None
) -> AuthSession | None:
    auth_session = session.get(AuthSession, auth_session_id) if auth_session_id else None
    return auth_session if auth_session and auth_session.user_id == user.id else None


def _create_user(session: Session, email_token: EmailToken) -> User:
    name = email_token.email.partition("@")[0]
    user = User(name=name, email=email_token.email, language=email_token.language)
    session.add(user)
    session.flush()
    return user
