import pytest

from certame.vault.key_check import WrongKeyError, verify_vault_key
from tests.vault.uploads import OTHER_KEY, PDF, upload_document


def test_released_file_is_an_earlier_version_after_a_renewal(client, owner):
    [document] = client.get("/documents", headers=owner.headers).json()["items"]
    path = f"/documents/{document['id']}"

    upload_document(client, owner, b"%PDF-renewed", f"{path}/file", issued_at="2100-01-01")

    versions = client.get(f"{path}/versions", headers=owner.headers).json()["items"]
    file = client.get(f"{path}/versions/{versions[1]['id']}/file", headers=owner.headers)
    assert (versions[1]["issued_at"], file.content) == (document["issued_at"], PDF)


@pytest.mark.usefixtures("owner")
def test_released_files_reveal_a_wrong_key(session, settings):
    with pytest.raises(WrongKeyError):
        verify_vault_key(session, settings.model_copy(update={"vault_encryption_key": OTHER_KEY}))
    verify_vault_key(session, settings)
