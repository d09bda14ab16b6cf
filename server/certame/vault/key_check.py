"""Keeps a wrong VAULT_ENCRYPTION_KEY from writing files that the right key cannot read."""

import hmac
from contextlib import closing

from sqlalchemy import select
from sqlalchemy.orm import Session

from certame.core.clock import get_now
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


def compute_fingerprint(master_key: bytes) -> str:
    return hmac.new(master_key, b"vault key fingerprint", "sha256").hexdigest()


def verify_vault_key(session: Session, settings: Settings) -> None:
    """Raise WrongKeyError unless the settings have every key of the stored files.

    The first verified key is recorded. Other verifications wait until the commit.
    """
    acquire_advisory_lock(session, "vault_key")
    stored_fingerprints = set(session.scalars(select(VaultKeyFingerprint.fingerprint)))
    if not stored_fingerprints:
        if _verify_key_on_files(session, settings):
            session.add(VaultKeyFingerprint(fingerprint=_get_write_fingerprint(settings)))
    elif not stored_fingerprints <= set(map(compute_fingerprint, settings.list_vault_keys())):
        raise WrongKeyError("the database holds the fingerprint of another key")


def record_key_use(session: Session, settings: Settings) -> None:
    """Verify the keys, and record that VAULT_ENCRYPTION_KEY is about to encrypt a file."""
    verify_vault_key(session, settings)
    if session.scalar(select(VaultKeyFingerprint).limit(1)):
        fingerprint = _get_write_fingerprint(settings)
        session.merge(VaultKeyFingerprint(fingerprint=fingerprint, used_at=get_now()))


def authenticate_file(settings: Settings, file_key: str) -> bool | None:
    """Return whether VAULT_ENCRYPTION_KEY decrypts the first chunk, or None if no key could."""
    try:
        with closing(read_file(settings, file_key, [settings.get_vault_key()])) as chunks:
            next(chunks)
    except AuthenticationError:
        return False
    except (OSError, DecryptionError):
        return None
    return True


def _get_write_fingerprint(settings: Settings) -> str:
    return compute_fingerprint(settings.get_vault_key())


def _verify_key_on_files(session: Session, settings: Settings) -> bool:
    """Return false if too many of the oldest files are missing or damaged to decide.

    The majority decides, because version 1.0 could write some files with a wrong key.
    """
    statement = select(Document.file_key).order_by(Document.created_at).limit(SAMPLE_SIZE)
    file_keys = session.scalars(statement).all()
    results = [authenticate_file(settings, file_key) for file_key in file_keys]
    if results.count(False) > results.count(True):
        raise WrongKeyError(
            f"it fails on {results.count(False)} of {len(results)} stored files, "
            f"such as {file_keys[results.index(False)]}"
        )
    return not results or results.count(True) * 2 > len(results)
