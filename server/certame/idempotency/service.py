"""Runs a request with an idempotency key at most once.

The response is stored in the transaction of the write. Simultaneous repeats all run, since a route
can commit before its write and would release a lock. The first to store its response wins, and the
others roll back and return that response.
"""

import json
from dataclasses import dataclass
from uuid import UUID

from fastapi import Response
from sqlalchemy import select
from sqlalchemy.orm import Session

from certame.accounts.models import AuthSession
from certame.accounts.tokens import decode_auth_session_id
from certame.core.errors import InvalidInputError, NotFoundError
from certame.core.settings import Settings
from certame.idempotency.records import (
    Exchange,
    Fingerprint,
    RecordKey,
    derive_record_key,
    find_exchange,
    store_exchange,
)
from certame.organizations.models import Member


@dataclass
class Attempt:
    session: Session
    settings: Settings
    key: RecordKey
    fingerprint: Fingerprint
    # None for an anonymous request.
    user_id: UUID | None
    is_stored: bool = False


def start_attempt(
    session: Session,
    settings: Settings,
    access_token: str | None,
    idempotency_key: str,
    fingerprint: Fingerprint,
) -> Attempt:
    user_id = _find_user_id(session, settings, access_token) if access_token else None
    # Unrelated clients can choose the same key, so an anonymous one is valid for one request only.
    scope = str(user_id) if user_id else fingerprint.model_dump_json()
    key = derive_record_key(settings, scope, idempotency_key)
    return Attempt(session, settings, key, fingerprint, user_id)


def find_replay(attempt: Attempt) -> Response | None:
    """Return the response to the key's first request, or raise if that was another request."""
    exchange = find_exchange(attempt.session, attempt.key)
    if exchange is None:
        return None
    first, current = exchange.fingerprint, attempt.fingerprint
    if (first.url, first.org_id) != (current.url, current.org_id):
        detail = "Idempotency-Key was used for another path or organization."
        raise InvalidInputError("idempotency_key_reused", detail)
    _check_membership(attempt)
    if first.body_hash != current.body_hash:
        raise InvalidInputError(
            "idempotency_key_reused",
            "Idempotency-Key was used with another body.",
            original_response=json.loads(exchange.body or "null"),
        )
    return Response(
        exchange.body,
        exchange.status_code,
        headers={"Idempotent-Replayed": "true"},
        media_type="application/json",
    )


def finish_attempt(attempt: Attempt, response: Response) -> Response:
    """Store `response`, or undo the attempt and return the response of a simultaneous one."""
    body = bytes(response.body).decode()
    # An anonymous route that takes a key returns the tokens of the account that it signed in to.
    user_id = attempt.user_id or _find_user_id(
        attempt.session, attempt.settings, json.loads(body)["access_token"]
    )
    assert user_id is not None
    exchange = Exchange(
        fingerprint=attempt.fingerprint, status_code=response.status_code, body=body
    )
    if store_exchange(attempt.session, attempt.key, user_id, exchange, replaces=attempt.is_stored):
        attempt.is_stored = True
        return response
    replay = abort_attempt(attempt)
    assert replay is not None
    return replay


def abort_attempt(attempt: Attempt) -> Response | None:
    """Undo the attempt's writes, and return the response of a simultaneous one, if any."""
    attempt.session.rollback()
    return find_replay(attempt)


def _find_user_id(session: Session, settings: Settings, access_token: str) -> UUID | None:
    auth_session_id = decode_auth_session_id(settings, access_token)
    return session.scalar(select(AuthSession.user_id).where(AuthSession.id == auth_session_id))


def _check_membership(attempt: Attempt) -> None:
    """A stored response holds the organization's data, which a former member must not read."""
    user_id, org_id = attempt.user_id, attempt.fingerprint.org_id
    statement = select(Member.org_id).filter_by(org_id=org_id, user_id=user_id)
    if user_id and org_id and not attempt.session.scalar(statement):
        raise NotFoundError("organization", org_id)
