"""Signed access tokens, and random tokens that are stored only as hashes."""

import hashlib
import secrets
from datetime import timedelta
from functools import lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from certame.accounts.models import AuthSession
from certame.core.clock import get_now
from certame.core.errors import UnauthenticatedError
from certame.core.settings import Settings

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
JWT_ALGORITHM = "HS256"


def create_access_token(settings: Settings, auth_session: AuthSession) -> str:
    claims = {
        "sub": str(auth_session.user_id),
        "sid": str(auth_session.id),
        "iat": get_now(),
        "exp": get_now() + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(claims, settings.jwt_secret.get_secret_value(), JWT_ALGORITHM)


def decode_auth_session_id(settings: Settings, access_token: str) -> UUID:
    auth_session_id, expires_at = _verify_token(access_token, settings.jwt_secret)
    if expires_at <= get_now().timestamp():
        raise UnauthenticatedError("invalid_token", "The access token has expired.")
    return auth_session_id


# An app sends the same token with each request. A refused one is not cached.
@lru_cache(maxsize=10_000)
def _verify_token(access_token: str, secret: SecretStr) -> tuple[UUID, float]:
    """Return the id of the sign-in and the expiry time."""
    try:
        claims = jwt.decode(
            access_token,
            secret.get_secret_value(),
            [JWT_ALGORITHM],
            # `iat` is for the app; checking it would fail between servers whose clocks differ.
            options={"require": ["exp", "sid"], "verify_iat": False},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("invalid_token", f"Invalid access token: {error}") from error
    return UUID(claims["sid"]), claims["exp"]


def generate_token() -> str:
    return secrets.token_urlsafe(32)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
