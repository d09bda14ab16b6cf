import resource
from contextlib import contextmanager
from uuid import uuid4

import pytest

from tests.faults.synchronization import count_rows
from tests.responses import get_error
from tests.vault.uploads import PDF, list_stored_files, upload_document

MAX_FILE_BYTES = 500_000


@contextmanager
def limit_file_size(max_bytes):
    """Make the operating system fail every write of this process beyond `max_bytes`."""
    limits = resource.getrlimit(resource.RLIMIT_FSIZE)
    resource.setrlimit(resource.RLIMIT_FSIZE, (max_bytes, limits[1]))
    try:
        yield
    finally:
        resource.setrlimit(resource.RLIMIT_FSIZE, limits)


# The framework buffers an upload of over 1 MB in a temporary file, so that write fails first.
@pytest.mark.parametrize("size_bytes", [800_000, 2_000_000], ids=["vault", "temporary_file"])
def test_upload_that_fails_halfway_can_be_resent(client, engine, settings, owner, size_bytes):
    content, upload_id = PDF + bytes(size_bytes), str(uuid4())
    with limit_file_size(MAX_FILE_BYTES):
        response = upload_document(client, owner, content, upload_id=upload_id)
    assert get_error(response) == (503, "storage_unavailable")

    document = upload_document(client, owner, content, upload_id=upload_id).json()

    assert client.get(f"/documents/{document['id']}/file", headers=owner.headers).content == content
    assert count_rows(engine, "documents") == len(list_stored_files(settings)) == 1
