import errno
from datetime import timedelta
from io import BytesIO
from unittest.mock import patch

import pytest
from sqlalchemy import delete, select

from certame.organizations.models import Organization
from certame.vault.file_types import validate_file
from certame.vault.jobs import create_jobs
from certame.vault.models import Document
from certame.vault.removals import commit_and_remove_organization_files
from certame.vault.schemas import DocumentRequest
from certame.vault.service import create_document
from tests.responses import get_error
from tests.vault.uploads import FIELDS, PDF, list_stored_files, upload_document

DISK_FULL = OSError(errno.ENOSPC, "No space left on device")


@pytest.fixture
def run_cleanup(services, time_machine):
    def run_after_delay():
        time_machine.move_to(timedelta(minutes=2))
        for job in create_jobs(services):
            job.run()

    return run_after_delay


def test_stored_file_is_encrypted(client, settings, owner):
    upload_document(client, owner)

    stored_content = list_stored_files(settings)[0].read_bytes()

    assert stored_content.startswith(b"CRTV\x01")
    assert b"confidential" not in stored_content


def test_damaged_stored_file_gets_503(client, settings, owner):
    document_id = upload_document(client, owner).json()["id"]
    list_stored_files(settings)[0].write_bytes(b"damaged")

    response = client.get(f"/documents/{document_id}/file", headers=owner.headers)

    assert get_error(response) == (503, "file_unreadable")


def test_failed_write_leaves_no_row_and_no_file(client, session, settings, owner):
    with patch("os.fsync", side_effect=DISK_FULL):
        response = upload_document(client, owner)

    assert get_error(response) == (503, "storage_unavailable")
    assert session.scalars(select(Document)).all() == []
    assert list_stored_files(settings) == []


def test_failed_renewal_keeps_the_previous_file(client, owner):
    path = f"/documents/{upload_document(client, owner).json()['id']}/file"

    with patch("os.fsync", side_effect=DISK_FULL):
        upload_document(client, owner, b"%PDF-renewed", path)

    assert client.get(path, headers=owner.headers).content == PDF


def test_worker_removes_a_file_whose_row_was_never_committed(session, settings, owner, run_cleanup):
    fields = DocumentRequest(**FIELDS)
    create_document(session, settings, owner.org_id, fields, validate_file(BytesIO(PDF)))
    session.rollback()

    run_cleanup()

    assert list_stored_files(settings) == []


def test_worker_keeps_the_file_of_an_upload_in_progress(session, settings, owner, run_cleanup):
    fields = DocumentRequest(**FIELDS)
    create_document(session, settings, owner.org_id, fields, validate_file(BytesIO(PDF)))

    run_cleanup()
    session.commit()
    run_cleanup()

    assert len(list_stored_files(settings)) == 1


def test_worker_finishes_a_failed_removal(client, settings, owner, run_cleanup):
    document_id = upload_document(client, owner).json()["id"]
    with patch("pathlib.Path.unlink", side_effect=PermissionError):
        response = client.delete(f"/documents/{document_id}", headers=owner.headers)

    run_cleanup()

    assert response.status_code == 204
    assert list_stored_files(settings) == []


def test_deleting_an_organization_removes_only_its_files(
    client, session, settings, owner, other_owner
):
    upload_document(client, owner)
    upload_document(client, other_owner)

    session.execute(delete(Organization).filter_by(id=owner.org_id))
    commit_and_remove_organization_files(session, settings, [owner.org_id])

    assert [path.parent.name for path in list_stored_files(settings)] == [str(other_owner.org_id)]
