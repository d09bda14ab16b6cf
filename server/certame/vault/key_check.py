"""Keeps a wrong VAULT_ENCRYPTION_KEY from writing files that the right key cannot read."""

import hmac
from contextlib import closing

from sqlalchemy import select
from sqlalchemy.orm import Session

from certame.core.errors import UnavailableError
from certame.core.locks import acquire_advisory_lock
from certame.core.settings import Settings
from certame.vault.encryption import AuthenticationError, DecryptionError
from certame.vault.models import Document, VaultKeyFingerprint
from certame.vault.storage import read_file

SAMPLE_SIZE = 50


class WrongKeyError(UnavailableError):
    def __init__(self, evidence: str) -> None:
        super().__init__(
            "storage_unavailable", f"VAULT_ENCRYPTION_KEY is not this vault's key: {evidence}."
        )


def verify_vault_key(session: Session, settings: Settings) -> None:
    """Raise WrongKeyError unless the key is the vault's. The first verified key is recorded."""
    fingerprint = hmac.new(settings.get_vault_key(), b"vault key fingerprint", "sha256").hexdigest()
    acquire_advisory_lock(session, "vault_key")
    stored_fingerprint = session.scalar(select(VaultKeyFingerprint.fingerprint))
    if stored_fingerprint is None:
        if _verify_key_on_files(session, settings):
            session.add(VaultKeyFingerprint(fingerprint=fingerprint))
    elif stored_fingerprint != fingerprint:
        raise WrongKeyError("the database holds the fingerprint of another key")


def _verify_key_on_files(session: Session, settings: Settings) -> bool:
    """Return false if too many of the oldest files are missing or damaged to decide.

    The majority decides, because version 1.0 could write some files with a wrong key.
    """
    statement = select(Document.file_key).order_by(Document.created_at).limit(SAMPLE_SIZE)
    file_keys = session.scalars(statement).all()
    results = [_authenticate_file(settings, file_key) for file_key in file_keys]
    if results.count(False) > results.count(True):
        raise WrongKeyError(
            f"it fails on {results.count(False)} of {len(results)} stored files, "
            f"such as {file_keys[results.index(False)]}"
        )
    return not results or results.count(True) * 2 > len(results)


def _authenticate_file(settings: Settings, file_key: str) -> bool | None:
    """Return whether the key decrypts the first chunk, or None if no key could."""
    try:
        with closing(read_file(settings, file_key)) as chunks:
            next(chunks)
    except AuthenticationError:
        return False
    except (OSError, DecryptionError):
        return None
    return True
