from datetime import timedelta
from uuid import uuid4

import pytest

from certame.core.clock import get_now
from certame.vault import versions
from tests.factories import PASSWORD
from tests.responses import get_error
from tests.vault.uploads import FIELDS, PDF, list_stored_files, upload_document

RENEWED_PDF = b"%PDF-renewed"
QUEUED_PDF = b"%PDF-queued"


class DocumentClient:
    """Requests about one uploaded document."""

    def __init__(self, client, owner):
        self.client, self.owner = client, owner
        document = upload_document(client, owner, expires_at="2027-02-01").json()
        self.path = f"/documents/{document['id']}"
        self.first_version_path = f"/versions/{document['version_id']}"

    def send(self, method, suffix="", **options):
        return self.client.request(
            method, self.path + suffix, headers=self.owner.headers, **options
        )

    def renew(self, content=RENEWED_PDF, actor=None, **fields):
        path = f"{self.path}/file"
        return upload_document(self.client, actor or self.owner, content, path, **fields)

    def list_versions(self):
        return self.send("GET", "/versions").json()["items"]

    def read_files(self):
        """Return the content of each version, starting with the current one."""
        return [
            self.send("GET", f"/versions/{version['id']}/file").content
            for version in self.list_versions()
        ]


@pytest.fixture
def document(client, owner):
    return DocumentClient(client, owner)


def build_queue_times(age):
    """Return the times of a renewal made `age` ago, on a phone whose clock is a day ahead."""
    sent_at = get_now() + timedelta(days=1)
    return {"acted_at": (sent_at - age).isoformat(), "sent_at": sent_at.isoformat()}


def test_renewal_keeps_the_previous_file_and_dates(document):
    document.renew(expires_at="2027-07-03")

    assert document.read_files() == [RENEWED_PDF, PDF]
    assert [(item["is_current"], item["expires_at"]) for item in document.list_versions()] == [
        (True, "2027-07-03"),
        (False, "2027-02-01"),
    ]


def test_earlier_version_keeps_the_edits_made_while_it_was_current(document):
    document.send("PUT", json=FIELDS | {"expires_at": "2027-03-01"})

    document.renew()

    assert document.list_versions()[1]["expires_at"] == "2027-03-01"


def test_versions_do_not_count_toward_the_free_limit(client, owner, document):
    for _ in range(6):
        document.renew()

    assert upload_document(client, owner).status_code == 201


def test_repeated_renewal_adds_one_version(document):
    upload_id = str(uuid4())

    responses = [document.renew(upload_id=upload_id) for _ in range(2)]

    assert [response.json()["version_id"] for response in responses] == [upload_id, upload_id]
    assert document.read_files() == [RENEWED_PDF, PDF]


def test_repeated_renewal_does_not_undo_a_restore(document):
    upload_id = str(uuid4())
    document.renew(upload_id=upload_id)
    document.send("POST", f"{document.first_version_path}/restore")

    document.renew(upload_id=upload_id)

    assert document.read_files() == [PDF, RENEWED_PDF]


@pytest.mark.parametrize("issued_at", ["2027-01-03", "2027-01-04", "2027-01-05"])
def test_queued_renewal_is_kept_behind_a_teammates_later_one(document, analyst, issued_at):
    document.renew(actor=analyst)

    response = document.renew(
        QUEUED_PDF, issued_at=issued_at, **build_queue_times(timedelta(hours=1))
    )

    assert response.json()["issued_at"] == "2027-01-04"
    assert set(document.read_files()[1:]) == {QUEUED_PDF, PDF}
    assert document.send("GET", "/file").content == RENEWED_PDF


def test_second_of_two_queued_renewals_becomes_current(document):
    document.renew(QUEUED_PDF, **build_queue_times(timedelta(hours=2)))

    document.renew(**build_queue_times(timedelta(hours=1)))

    assert document.send("GET", "/file").content == RENEWED_PDF


def test_restore_brings_back_the_file_and_its_fields(document):
    document.renew(title="Arquivo errado", issued_at="2027-01-09", expires_at="2027-07-03")

    restored = document.send("POST", f"{document.first_version_path}/restore").json()

    assert (restored["title"], restored["expires_at"]) == ("Certidão federal", "2027-02-01")
    assert document.send("GET", "/file").content == PDF
    assert document.read_files() == [PDF, RENEWED_PDF]


def test_repeated_restore_changes_nothing(document):
    document.renew()

    for _ in range(2):
        document.send("POST", f"{document.first_version_path}/restore")

    assert document.read_files() == [PDF, RENEWED_PDF]


def test_deleting_an_earlier_version_removes_its_file(settings, document):
    document.renew()

    document.send("DELETE", document.first_version_path)

    assert document.read_files() == [RENEWED_PDF]
    assert len(list_stored_files(settings)) == 1


def test_deleting_the_current_version_makes_the_previous_one_current(settings, document):
    version_id = document.renew(expires_at="2027-07-03").json()["version_id"]

    document.send("DELETE", f"/versions/{version_id}")

    assert document.send("GET").json()["expires_at"] == "2027-02-01"
    assert document.read_files() == [PDF]
    assert len(list_stored_files(settings)) == 1


def test_only_version_cannot_be_deleted(document):
    response = document.send("DELETE", document.first_version_path)

    assert get_error(response) == (409, "last_version")


def test_renewal_above_the_version_limit_is_refused(document, monkeypatch):
    monkeypatch.setattr(versions, "MAX_VERSION_COUNT", 2)
    document.renew()

    assert get_error(document.renew(QUEUED_PDF)) == (409, "too_many_versions")
    assert document.read_files() == [RENEWED_PDF, PDF]


def test_deleting_a_document_removes_the_files_of_its_versions(settings, document):
    for _ in range(3):
        document.renew()

    document.send("DELETE")

    assert list_stored_files(settings) == []


def test_deleting_the_only_members_account_removes_the_files_of_its_versions(
    client, settings, owner, document
):
    document.renew()

    client.post("/me/deletion", headers=owner.headers, json={"password": PASSWORD})

    assert list_stored_files(settings) == []


def test_version_outlives_its_uploaders_account_without_the_name(client, analyst, document):
    document.renew(actor=analyst)
    assert document.list_versions()[0]["uploaded_by_name"].startswith("User ")

    client.post("/me/deletion", headers=analyst.headers, json={"password": PASSWORD})

    assert document.list_versions()[0]["uploaded_by_name"] is None
    assert document.read_files() == [RENEWED_PDF, PDF]
