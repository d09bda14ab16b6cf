from datetime import date, datetime

import pytest

from tests.factories import create_document
from tests.vault.uploads import FIELDS, PDF, list_stored_files, upload_document


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    # In UTC it is already 12 January.
    time_machine.move_to(datetime.fromisoformat("2027-01-11T23:30-03:00"), tick=False)


def list_titles(client, actor, **params):
    page = client.get("/documents", headers=actor.headers, params=params).json()
    return [item["title"] for item in page["items"]], page["next_cursor"]


@pytest.mark.parametrize(
    ("expires_at", "expected_status"),
    [
        (date(2027, 1, 10), "expired"),
        (date(2027, 1, 11), "expiring_soon"),
        (date(2027, 2, 10), "expiring_soon"),
        (date(2027, 2, 11), "valid"),
        (None, "valid"),
    ],
)
def test_status_follows_the_date_in_brasilia(client, session, owner, expires_at, expected_status):
    create_document(session, owner.org_id, expires_at=expires_at)

    page = client.get(f"/documents?status={expected_status}", headers=owner.headers).json()

    assert [item["status"] for item in page["items"]] == [expected_status]


def test_list_is_paged_by_type_then_earliest_expiry(client, session, owner):
    create_document(session, owner.org_id, title="Atestado", type="attestation")
    create_document(session, owner.org_id, title="Sem data")
    create_document(session, owner.org_id, title="Março", expires_at=date(2027, 3, 1))
    create_document(session, owner.org_id, title="Janeiro", expires_at=date(2027, 1, 4))

    first_titles, cursor = list_titles(client, owner, limit=3)

    assert first_titles == ["Janeiro", "Março", "Sem data"]
    assert list_titles(client, owner, cursor=cursor) == (["Atestado"], None)


def test_summary_counts_only_the_organizations_documents(client, session, owner, other_owner):
    create_document(session, owner.org_id, expires_at=date(2027, 1, 4))
    create_document(session, owner.org_id)
    create_document(session, other_owner.org_id)

    assert client.get("/documents/summary", headers=owner.headers).json() == {
        "counts": {"valid": 1, "expiring_soon": 0, "expired": 1},
        "superseded_counts": {"valid": 0, "expiring_soon": 0, "expired": 0},
        "free_document_limit": 5,
    }


def test_superseded_certificate_is_marked_counted_and_can_be_left_out(client, session, owner):
    create_document(session, owner.org_id, subtype="federal", expires_at=date(2027, 1, 4))
    create_document(
        session, owner.org_id, subtype="federal", title="Nova", expires_at=date(2027, 7, 1)
    )

    documents = client.get("/documents", headers=owner.headers).json()["items"]
    summary = client.get("/documents/summary", headers=owner.headers).json()

    assert [document["is_superseded"] for document in documents] == [True, False]
    assert summary["superseded_counts"] == {"valid": 0, "expiring_soon": 0, "expired": 1}
    assert list_titles(client, owner, include_superseded=False) == (["Nova"], None)


def test_edit_changes_the_fields_and_keeps_the_file(client, owner):
    path = f"/documents/{upload_document(client, owner).json()['id']}"

    client.put(path, headers=owner.headers, json=FIELDS | {"title": "CND", "subtype": "federal"})

    document = client.get(path, headers=owner.headers).json()
    assert (document["title"], document["subtype"]) == ("CND", "federal")
    assert client.get(f"{path}/file", headers=owner.headers).content == PDF


def test_title_edit_keeps_the_dates_of_a_teammates_renewal(client, owner, analyst):
    path = f"/documents/{upload_document(client, owner, expires_at='2027-01-20').json()['id']}"
    upload_document(
        client, analyst, path=f"{path}/file", issued_at="2027-01-10", expires_at="2027-07-09"
    )
    edit = {"title": "CND", "previous": {"title": FIELDS["title"]}}

    document = client.patch(path, headers=owner.headers, json=edit).json()

    assert (document["title"], document["expires_at"]) == ("CND", "2027-07-09")


def test_edit_is_checked_against_the_stored_fields(client, owner):
    path = f"/documents/{upload_document(client, owner).json()['id']}"

    response = client.patch(path, headers=owner.headers, json={"expires_at": "2027-01-03"})

    assert response.status_code == 422


def test_delete_removes_the_row_and_the_file(client, settings, owner):
    path = f"/documents/{upload_document(client, owner).json()['id']}"

    client.delete(path, headers=owner.headers)

    assert client.get(path, headers=owner.headers).status_code == 404
    assert list_stored_files(settings) == []


def test_viewer_downloads_the_file(client, owner, viewer):
    document_id = upload_document(client, owner).json()["id"]

    response = client.get(f"/documents/{document_id}/file", headers=viewer.headers)

    assert response.content == PDF


def test_title_is_escaped_in_the_download_header(client, owner, viewer):
    document_id = upload_document(client, owner, title='Certidão "1/2"').json()["id"]

    response = client.get(f"/documents/{document_id}/file", headers=viewer.headers)

    assert response.headers["Content-Disposition"] == (
        "attachment; filename*=UTF-8''Certid%C3%A3o%20%221%2F2%22.pdf"
    )


def test_another_organization_cannot_download_the_file(client, owner, other_owner):
    document_id = upload_document(client, owner).json()["id"]

    response = client.get(f"/documents/{document_id}/file", headers=other_owner.headers)

    assert response.status_code == 404


def test_documents_with_one_expiry_are_listed_by_title(client, session, owner):
    for title in "EDCBA":
        create_document(session, owner.org_id, title=title)

    documents = client.get("/documents", headers=owner.headers).json()["items"]

    assert [document["title"] for document in documents] == list("ABCDE")
