from datetime import timedelta

import pytest

from certame.vault.commands import RewriteError, rotate_key
from certame.vault.key_check import WrongKeyError, verify_vault_key
from tests.vault.uploads import OTHER_KEY, PDF, list_stored_files, upload_document


@pytest.fixture
def old_settings(settings):
    return settings.model_copy()


@pytest.fixture
def document(client, owner, settings, old_settings, running_clock):
    """A renewed document, stored with the old key some minutes before the keys were swapped."""
    document = upload_document(client, owner).json()
    upload_document(client, owner, PDF + b"2", path=f"/documents/{document['id']}/file")
    running_clock.shift(timedelta(minutes=3))
    settings.vault_secondary_key = settings.vault_encryption_key
    settings.vault_encryption_key = OTHER_KEY
    return document


@pytest.fixture
def read_versions(client, owner, document):
    path = f"/documents/{document['id']}"
    paths = [f"{path}/versions/{document['version_id']}/file", f"{path}/file"]
    return lambda: [client.get(path, headers=owner.headers).content for path in paths]


def test_files_are_readable_before_the_rotation(read_versions):
    assert read_versions() == [PDF, PDF + b"2"]


def test_rotated_files_need_only_the_new_key(services, settings, read_versions):
    rotate_key(services)

    settings.vault_secondary_key = None

    assert read_versions() == [PDF, PDF + b"2"]


def test_old_key_is_required_until_the_rotation_ends(client, session, settings, owner, document):
    upload_document(client, owner)
    settings.vault_secondary_key = None

    with pytest.raises(WrongKeyError):
        verify_vault_key(session, settings)


def test_new_key_alone_is_accepted_after_the_rotation(client, services, settings, owner, document):
    rotate_key(services)
    settings.vault_secondary_key = None

    assert upload_document(client, owner).status_code == 201


def test_old_key_alone_is_refused_after_the_rotation(services, session, old_settings, document):
    rotate_key(services)

    with pytest.raises(WrongKeyError):
        verify_vault_key(session, old_settings)


def test_rotation_waits_for_a_process_that_still_writes_with_the_old_key(
    services, document, running_clock
):
    running_clock.shift(timedelta(minutes=-3))

    with pytest.raises(RewriteError, match="has just used the replaced key"):
        rotate_key(services)


def test_damaged_file_keeps_the_old_key_required(services, session, settings, document):
    list_stored_files(settings)[0].write_bytes(b"damaged")

    with pytest.raises(RewriteError, match="1 files failed"):
        rotate_key(services)

    settings.vault_secondary_key = None
    with pytest.raises(WrongKeyError):
        verify_vault_key(session, settings)
