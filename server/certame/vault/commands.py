"""The operator's commands that rewrite stored files while the API and the worker run."""

from collections.abc import Callable
from datetime import timedelta
from io import BytesIO

import typer
from sqlalchemy import delete, exists, func, select, union
from sqlalchemy.orm import Session

from certame.core.clock import get_now
from certame.core.services import Services
from certame.vault.encryption import DecryptionError
from certame.vault.key_check import authenticate_file, compute_fingerprint, record_key_use
from certame.vault.models import Document, DocumentVersion, VaultKeyFingerprint
from certame.vault.storage import find_directory_store, read_file, remove_path, write_file

FILE_KEYS = union(select(Document.file_key), select(DocumentVersion.file_key)).subquery()
PROGRESS_INTERVAL = 500
# An upload records its key before its row is committed, and so before a rotation can list it.
MAX_UPLOAD_DURATION = timedelta(minutes=2)


class RewriteError(Exception):
    """The command did not finish, and can be run again."""


def move_files(services: Services) -> None:
    directory = find_directory_store(services.settings)
    if directory is None or services.settings.s3_bucket is None:
        raise RewriteError("Set STORAGE_DIRECTORY and the S3_ settings.")
    _rewrite_files(services, directory.has_file)
    typer.echo("STORAGE_DIRECTORY has no document's file now, and can be unset.")


def rotate_key(services: Services) -> None:
    settings = services.settings
    if settings.vault_secondary_key is None:
        raise RewriteError("Set VAULT_SECONDARY_KEY to the key that is being replaced.")
    start_time = get_now()
    _rewrite_files(services, lambda file_key: not authenticate_file(settings, file_key))
    is_replaced = VaultKeyFingerprint.fingerprint != compute_fingerprint(settings.get_vault_key())
    is_in_use = VaultKeyFingerprint.used_at > start_time - MAX_UPLOAD_DURATION
    with services.session_factory.begin() as session:
        record_key_use(session, settings)
        if session.scalar(select(exists().where(is_replaced, is_in_use))):
            raise RewriteError(
                "A process has just used the replaced key. Restart each one with the new "
                "VAULT_ENCRYPTION_KEY, wait two minutes and run this again."
            )
        session.execute(delete(VaultKeyFingerprint).where(is_replaced))
    typer.echo("Every file has the new key, and VAULT_SECONDARY_KEY can be unset.")


def _rewrite_files(services: Services, needs_rewrite: Callable[[str], bool]) -> None:
    with services.session_factory.begin() as session:
        record_key_use(session, services.settings)
        file_keys = session.scalars(select(FILE_KEYS).order_by(FILE_KEYS.c.file_key)).all()
    failure_count = 0
    for index, file_key in enumerate(file_keys, start=1):
        if needs_rewrite(file_key):
            with services.session_factory() as session:
                failure_count += not _rewrite_file(session, services, file_key)
        if index % PROGRESS_INTERVAL == 0 or index == len(file_keys):
            typer.echo(f"{index} of {len(file_keys)} files checked")
    if failure_count:
        raise RewriteError(
            f"{failure_count} files failed. Restore them, or delete their documents."
        )


def _rewrite_file(session: Session, services: Services, file_key: str) -> bool:
    """Store the file again with the current key and store. Return false if that failed."""
    settings = services.settings
    failure = None
    try:
        write_file(settings, file_key, BytesIO(b"".join(read_file(settings, file_key))))
    except (OSError, DecryptionError) as error:
        failure = error
    if not session.scalar(select(func.count()).where(FILE_KEYS.c.file_key == file_key)):
        # Its document was deleted meanwhile, perhaps before the write.
        remove_path(settings, file_key)
        return True
    if failure:
        typer.echo(f"Error: {file_key}: {failure}", err=True)
    return failure is None
