"""The format of a stored file: a header, then AES-256-GCM chunks. docs/vault.md specifies it."""

import os
from collections.abc import Iterator, Sequence
from contextlib import suppress
from itertools import count
from typing import BinaryIO

from cryptography.exceptions import InvalidTag
from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF

FORMAT_VERSION = 1
SIGNATURE = b"CRTV" + bytes([FORMAT_VERSION])
SALT_BYTES = 32
KEY_BYTES = 32
CHUNK_BYTES = 256 * 1024
TAG_BYTES = 16


class DecryptionError(Exception):
    """The file is damaged, has another format version, or was written with another key."""


class AuthenticationError(DecryptionError):
    """The file has this format, and a chunk does not match the key."""


def encrypt_stream(source: BinaryIO, master_key: bytes, file_key: str) -> Iterator[bytes]:
    salt = os.urandom(SALT_BYTES)
    cipher = _create_cipher(master_key, salt, file_key)
    yield SIGNATURE + salt
    for nonce, chunk in _read_chunks(source, CHUNK_BYTES):
        yield cipher.encrypt(nonce, chunk, SIGNATURE)


def decrypt_stream(
    source: BinaryIO, master_keys: Sequence[bytes], file_key: str
) -> Iterator[bytes]:
    signature = source.read(len(SIGNATURE))
    if signature != SIGNATURE:
        raise DecryptionError(f"File {file_key} starts with {signature!r}, expected {SIGNATURE!r}.")
    salt = source.read(SALT_BYTES)
    ciphers = [_create_cipher(master_key, salt, file_key) for master_key in master_keys]
    for nonce, chunk in _read_chunks(source, CHUNK_BYTES + TAG_BYTES):
        yield _decrypt_chunk(ciphers, nonce, chunk, file_key)


def _decrypt_chunk(ciphers: list[AESGCM], nonce: bytes, chunk: bytes, file_key: str) -> bytes:
    for cipher in ciphers:
        with suppress(InvalidTag):
            return cipher.decrypt(nonce, chunk, SIGNATURE)
    raise AuthenticationError(
        f"File {file_key} is damaged or was written with another VAULT_ENCRYPTION_KEY."
    )


def _create_cipher(master_key: bytes, salt: bytes, file_key: str) -> AESGCM:
    # Deriving from `file_key` makes a file unreadable under another document's path.
    return AESGCM(HKDF(SHA256(), KEY_BYTES, salt, file_key.encode()).derive(master_key))


def _read_chunks(source: BinaryIO, chunk_bytes: int) -> Iterator[tuple[bytes, bytes]]:
    """Yield each chunk with its nonce, which exposes reordering and truncation."""
    chunk = source.read(chunk_bytes)
    for index in count():
        next_chunk = source.read(chunk_bytes)
        is_last = not next_chunk
        yield index.to_bytes(11, "big") + bytes([is_last]), chunk
        if is_last:
            return
        chunk = next_chunk
