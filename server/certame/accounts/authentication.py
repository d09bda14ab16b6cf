"""The dependencies that identify the user of a request."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import select

from certame.accounts.models import AuthSession, User
from certame.accounts.tokens import decode_auth_session_id
from certame.core.dependencies import AppServices, DatabaseSession
from certame.core.errors import UnauthenticatedError

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


class SignedOutError(UnauthenticatedError):
    def __init__(self) -> None:
        super().__init__("invalid_token", "The access token belongs to a sign-in that has ended.")


async def get_auth_session_id(credentials: BearerCredentials, services: AppServices) -> UUID:
    if credentials is None:
        raise UnauthenticatedError("invalid_token", "The Authorization header has no bearer token.")
    return decode_auth_session_id(services.settings, credentials.credentials)


# Only the token's signature is checked here. Use it together with CurrentUser or a membership.
AuthSessionId = Annotated[UUID, Depends(get_auth_session_id)]


def get_current_user(auth_session_id: AuthSessionId, session: DatabaseSession) -> User:
    user = session.scalar(select(User).join(AuthSession).where(AuthSession.id == auth_session_id))
    if user is None:
        raise SignedOutError
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_optional_auth_session_id(
    credentials: BearerCredentials, services: AppServices
) -> UUID | None:
    return await get_auth_session_id(credentials, services) if credentials else None


OptionalAuthSessionId = Annotated[UUID | None, Depends(get_optional_auth_session_id)]
