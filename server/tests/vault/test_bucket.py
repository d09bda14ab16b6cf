from threading import Thread

import pytest
from pydantic import SecretStr, ValidationError

from certame.core.settings import Settings
from certame.vault import commands
from dev.services import DEFAULT_SETTINGS
from tests.responses import get_error
from tests.vault.fake_s3 import BUCKET, FakeS3
from tests.vault.uploads import PDF, list_stored_files, upload_document

LARGE_PDF = PDF + bytes(600_000)


@pytest.fixture
def s3():
    with FakeS3() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


@pytest.fixture
def enable_bucket(settings, s3):
    def enable_bucket():
        settings.s3_endpoint_url, settings.s3_bucket = s3.url, BUCKET
        settings.s3_access_key_id, settings.s3_secret_access_key = "id", SecretStr("secret")

    return enable_bucket


@pytest.fixture
def bucket_only(settings, enable_bucket):
    enable_bucket()
    settings.storage_directory = None


@pytest.fixture
def download(client, owner):
    return lambda document: client.get(f"/documents/{document['id']}/file", headers=owner.headers)


@pytest.mark.usefixtures("bucket_only")
class TestBucketAlone:
    def test_file_is_read_back(self, client, owner, download):
        assert download(upload_document(client, owner, LARGE_PDF).json()).content == LARGE_PDF

    def test_object_is_encrypted(self, client, owner, s3):
        upload_document(client, owner)

        assert [(value[:4], PDF in value) for value in s3.objects.values()] == [(b"CRTV", False)]

    def test_deleting_a_document_deletes_only_its_object(self, client, owner, s3):
        documents = [upload_document(client, owner).json() for _ in range(2)]

        client.delete(f"/documents/{documents[0]['id']}", headers=owner.headers)

        assert len(s3.objects) == 1

    def test_deleting_an_organization_deletes_only_its_objects(
        self, client, owner, other_owner, s3
    ):
        for actor in (owner, owner, owner, other_owner):
            upload_document(client, actor)

        body = {"legal_name": "Alvorada Higiene Ltda"}
        client.post("/organization/deletion", json=body, headers=owner.headers)

        assert [key.split("/")[1] for key in s3.objects] == [str(other_owner.org_id)]

    def test_refused_write_stores_no_document(self, client, owner, s3):
        s3.is_denying = True

        assert get_error(upload_document(client, owner)) == (503, "storage_unavailable")
        assert client.get("/documents", headers=owner.headers).json()["items"] == []

    def test_missing_object_is_reported(self, client, owner, s3, download):
        document = upload_document(client, owner).json()
        s3.objects.clear()

        assert get_error(download(document)) == (503, "file_unreadable")


class TestMove:
    @pytest.fixture
    def document(self, client, owner, enable_bucket):
        document = upload_document(client, owner).json()
        enable_bucket()
        return document

    def test_file_is_readable_before_it_moves(self, document, download):
        assert download(document).content == PDF

    def test_moved_file_needs_no_directory(self, services, settings, document, download):
        commands.move_files(services)
        assert list_stored_files(settings) == []

        settings.storage_directory = None

        assert download(document).content == PDF

    def test_failed_move_keeps_the_file(self, services, s3, document, download):
        s3.is_denying = True

        with pytest.raises(commands.RewriteError, match="1 files failed"):
            commands.move_files(services)

        assert download(document).content == PDF

    def test_file_deleted_during_its_move_is_not_kept(
        self, client, services, owner, s3, document, monkeypatch
    ):
        write_file = commands.write_file

        def delete_then_write(*arguments):
            client.delete(f"/documents/{document['id']}", headers=owner.headers)
            write_file(*arguments)

        monkeypatch.setattr(commands, "write_file", delete_then_write)
        commands.move_files(services)

        assert s3.objects == {}


def test_incomplete_bucket_settings_are_named(settings):
    values = DEFAULT_SETTINGS | {"database_url": settings.database_url, "s3_bucket": BUCKET}
    del values["storage_directory"]

    with pytest.raises(ValidationError) as caught:
        Settings(_env_file=None, **values)

    names = [error["loc"][0] for error in caught.value.errors()]
    assert names == ["s3_endpoint_url", "s3_access_key_id", "s3_secret_access_key"]
