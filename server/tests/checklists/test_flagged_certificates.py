from datetime import date

import pytest

from certame.vault.inspections import inspect_documents
from dev.pdf import build_pdf
from tests.factories import create_document
from tests.vault.uploads import upload_document

POSITIVE_TEXT = "CERTIDÃO POSITIVA DE DÉBITOS TRABALHISTAS"
NEGATIVE_TEXT = "CERTIDÃO NEGATIVA DE DÉBITOS TRABALHISTAS"
CNDT_FIELDS = {"type": "labor_certificate", "subtype": "cndt", "expires_at": "2027-07-01"}


@pytest.fixture
def upload_text(client, owner):
    def upload_text(text, **fields):
        return upload_document(client, owner, build_pdf([text]), **CNDT_FIELDS | fields).json()

    return upload_text


@pytest.mark.parametrize(
    ("text", "expected_flags"),
    [
        (POSITIVE_TEXT, (True, None)),
        (f"{NEGATIVE_TEXT}\nCNPJ: 12.ABC.345/01DE-35", (False, "12ABC34501DE35")),
    ],
)
def test_saved_certificate_stays_flagged_and_pending(
    upload_text, create_checklist, get_lines, text, expected_flags
):
    upload_text(text)

    line = get_lines(create_checklist("cndt"))["cndt"]

    assert line["is_pending"]
    assert (line["document"]["is_positive"], line["document"]["other_cnpj"]) == expected_flags


def test_flagged_certificate_does_not_displace_a_good_one(
    client, session, owner, upload_text, create_checklist, get_lines
):
    good = create_document(session, owner.org_id, **CNDT_FIELDS | {"expires_at": date(2027, 5, 1)})

    upload_text(POSITIVE_TEXT)

    assert get_lines(create_checklist("cndt"))["cndt"]["state"] == "valid"
    assert not client.get(f"/documents/{good.id}", headers=owner.headers).json()["is_superseded"]


def test_renewal_clears_the_flag(upload_text):
    document = upload_text(POSITIVE_TEXT)

    assert not upload_text(NEGATIVE_TEXT, path=f"/documents/{document['id']}/file")["is_positive"]


def test_worker_flags_a_file_once_the_storage_is_back(client, services, owner, upload_text):
    path = f"/documents/{upload_text(POSITIVE_TEXT, type='other', subtype='')['id']}"
    client.patch(path, headers=owner.headers, json=CNDT_FIELDS)
    directory = services.settings.storage_directory
    moved_directory = directory.rename(directory.with_name("unmounted"))
    inspect_documents(services)
    moved_directory.rename(directory)

    inspect_documents(services)

    assert client.get(path, headers=owner.headers).json()["is_positive"]


def test_worker_flags_a_file_that_was_not_read_at_upload(client, services, owner, upload_text):
    path = f"/documents/{upload_text(POSITIVE_TEXT, type='other', subtype='')['id']}"
    client.patch(path, headers=owner.headers, json=CNDT_FIELDS)

    inspect_documents(services)

    assert client.get(path, headers=owner.headers).json()["is_positive"]
