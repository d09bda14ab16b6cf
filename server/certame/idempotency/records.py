"""Stores and finds the first exchange of an idempotency key."""

import base64
import hmac
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from cryptography.fernet import Fernet
from pydantic import BaseModel
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from certame.core.clock import get_now
from certame.core.settings import Settings
from certame.idempotency.models import IdempotencyRecord

# A queued upload is retried only when its phone is next used.
RECORD_LIFETIME = timedelta(days=14)


class Fingerprint(BaseModel):
    """What two requests must share to be the same request."""

    url: str
    org_id: UUID | None
    body_hash: str


class Exchange(BaseModel):
    fingerprint: Fingerprint
    status_code: int
    body: str


@dataclass(frozen=True)
class RecordKey:
    key_hash: str
    cipher: Fernet


def derive_record_key(settings: Settings, scope: str, idempotency_key: str) -> RecordKey:
    secret = settings.jwt_secret.get_secret_value().encode()
    digest = hmac.digest(secret, f"idempotency:{scope}:{idempotency_key}".encode(), "sha512")
    return RecordKey(digest[:32].hex(), Fernet(base64.urlsafe_b64encode(digest[32:])))


def find_exchange(session: Session, key: RecordKey) -> Exchange | None:
    ciphertext = session.scalar(
        select(IdempotencyRecord.encrypted_exchange).where(
            IdempotencyRecord.key_hash == key.key_hash, IdempotencyRecord.expires_at > get_now()
        )
    )
    return Exchange.model_validate_json(key.cipher.decrypt(ciphertext)) if ciphertext else None


def store_exchange(
    session: Session, key: RecordKey, user_id: UUID, exchange: Exchange, *, replaces: bool
) -> bool:
    """Return False if `key` has an exchange to keep. Waits for a transaction that stores one."""
    now = get_now()
    values = {
        "user_id": user_id,
        "encrypted_exchange": key.cipher.encrypt(exchange.model_dump_json().encode()),
        "expires_at": now + RECORD_LIFETIME,
    }
    stored_hash = session.scalar(
        insert(IdempotencyRecord)
        .values(key_hash=key.key_hash, **values)
        .on_conflict_do_update(
            index_elements=[IdempotencyRecord.key_hash],
            set_=values,
            where=None if replaces else IdempotencyRecord.expires_at <= now,
        )
        .returning(IdempotencyRecord.key_hash)
    )
    return stored_hash is not None
