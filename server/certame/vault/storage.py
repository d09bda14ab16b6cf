"""Encrypted files under STORAGE_DIRECTORY/vault. A file key is `<org_id>/<random name>`."""

import os
import shutil
from collections.abc import Generator
from pathlib import Path
from typing import BinaryIO
from uuid import UUID, uuid4

from certame.core.settings import Settings
from certame.vault.encryption import decrypt_stream, encrypt_stream


def create_file_key(org_id: UUID) -> str:
    return f"{org_id}/{uuid4().hex}"


def write_file(settings: Settings, file_key: str, source: BinaryIO) -> None:
    """Encrypt `source` and flush it to disk. On OSError no partial file remains."""
    path = _get_path(settings, file_key)
    path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
    try:
        with path.open("wb") as output:
            output.writelines(encrypt_stream(source, settings.get_vault_key(), file_key))
            output.flush()
            os.fsync(output.fileno())
    except OSError:
        path.unlink(missing_ok=True)
        raise


def read_file(settings: Settings, file_key: str) -> Generator[bytes, None, None]:
    with _get_path(settings, file_key).open("rb") as source:
        yield from decrypt_stream(source, settings.get_vault_key(), file_key)


def remove_path(settings: Settings, file_key: str) -> None:
    """Remove a file, or an organization's directory when `file_key` is its id."""
    path = _get_path(settings, file_key)
    if path.is_dir():
        shutil.rmtree(path)
    else:
        path.unlink(missing_ok=True)


def _get_path(settings: Settings, file_key: str) -> Path:
    return settings.storage_directory / "vault" / file_key
