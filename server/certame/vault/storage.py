"""Encrypted files, in STORAGE_DIRECTORY or in a bucket. A file key is `<org_id>/<random name>`.

With both, the bucket takes every write, and the directory is read until its files have moved.
"""

from collections.abc import Generator, Sequence
from contextlib import AbstractContextManager, suppress
from functools import cache
from typing import TYPE_CHECKING, BinaryIO
from uuid import UUID, uuid4

from certame.core.settings import Settings
from certame.vault.directory_store import DirectoryStore
from certame.vault.encryption import decrypt_stream, encrypt_stream

if TYPE_CHECKING:
    from certame.vault.bucket_store import BucketStore


def create_file_key(org_id: UUID) -> str:
    return f"{org_id}/{uuid4().hex}"


def write_file(settings: Settings, file_key: str, source: BinaryIO) -> None:
    """Encrypt and store `source`. On OSError an earlier file of `file_key` is unchanged."""
    *earlier_stores, store = _list_stores(settings)
    store.write(file_key, encrypt_stream(source, settings.get_vault_key(), file_key))
    for earlier_store in earlier_stores:
        earlier_store.remove(file_key)


def read_file(
    settings: Settings, file_key: str, master_keys: Sequence[bytes] = ()
) -> Generator[bytes, None, None]:
    """Yield the decrypted chunks. `master_keys` defaults to every configured key."""
    with _open_file(settings, file_key) as source:
        yield from decrypt_stream(source, master_keys or settings.list_vault_keys(), file_key)


def remove_path(settings: Settings, file_key: str) -> None:
    """Remove a file, or all of an organization's when `file_key` is its id."""
    for store in _list_stores(settings):
        store.remove(file_key)


def find_directory_store(settings: Settings) -> DirectoryStore | None:
    directory = settings.storage_directory
    return DirectoryStore(directory / "vault") if directory else None


def _open_file(settings: Settings, file_key: str) -> AbstractContextManager[BinaryIO]:
    # A file is in the bucket before it leaves the directory, so this order cannot miss it.
    *earlier_stores, store = _list_stores(settings)
    for earlier_store in earlier_stores:
        with suppress(FileNotFoundError):
            return earlier_store.open(file_key)
    return store.open(file_key)


def _list_stores(settings: Settings) -> list["DirectoryStore | BucketStore"]:
    stores = (find_directory_store(settings), _find_bucket_store(settings))
    return [store for store in stores if store]


def _find_bucket_store(settings: Settings) -> "BucketStore | None":
    if settings.s3_secret_access_key is None:
        return None
    return _create_bucket_store(
        settings.s3_endpoint_url,
        settings.s3_region,
        settings.s3_bucket,
        settings.s3_access_key_id,
        settings.s3_secret_access_key.get_secret_value(),
    )


@cache
def _create_bucket_store(*values: str) -> "BucketStore":
    # Importing boto3 takes time and memory, which a server without a bucket need not spend.
    from certame.vault.bucket_store import BucketStore

    return BucketStore(*values)
