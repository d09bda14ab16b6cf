import base64
from io import BytesIO

import pytest

from certame.vault.encryption import CHUNK_BYTES, DecryptionError, decrypt_stream, encrypt_stream

KEY = bytes(32)
HEADER_BYTES = 37
STORED_CHUNK_BYTES = CHUNK_BYTES + 16


def encrypt_bytes(content):
    return b"".join(encrypt_stream(BytesIO(content), KEY, "org/file"))


def decrypt_bytes(stored_content, key=KEY, file_key="org/file"):
    return b"".join(decrypt_stream(BytesIO(stored_content), [key], file_key))


@pytest.mark.parametrize("size", [0, 1, CHUNK_BYTES, CHUNK_BYTES + 1, 2 * CHUNK_BYTES])
def test_round_trip_preserves_the_content(size):
    assert decrypt_bytes(encrypt_bytes(b"x" * size)) == b"x" * size


def test_version_1_file_stays_readable():
    stored_content = base64.b64decode(
        "Q1JUVgEQeMe8iY3F1edmLP4R3NzIuUwKrSNkhvu0oOyXA50WoPpC8n+7N4O0VVGaSx7xOZaIDYE8pKd0UA=="
    )

    assert decrypt_bytes(stored_content) == b"%PDF-1.7"


@pytest.mark.parametrize("arguments", [{"key": b"k" * 32}, {"file_key": "org/other"}])
def test_another_key_or_path_cannot_decrypt(arguments):
    with pytest.raises(DecryptionError):
        decrypt_bytes(encrypt_bytes(b"secret"), **arguments)


@pytest.mark.parametrize("chunk_count", [0, 1])
def test_truncation_at_a_chunk_boundary_is_detected(chunk_count):
    stored_content = encrypt_bytes(bytes(2 * CHUNK_BYTES))

    with pytest.raises(DecryptionError):
        decrypt_bytes(stored_content[: HEADER_BYTES + chunk_count * STORED_CHUNK_BYTES])
