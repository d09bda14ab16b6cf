from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import anyio
import httpx
import pytest

from tests.factories import create_document, grant_premium
from tests.responses import get_error
from tests.vault.uploads import PDF, list_stored_files, upload_document

MEGABYTE = 1024 * 1024


@pytest.mark.parametrize(
    ("content", "expected_mime"),
    [
        (PDF, "application/pdf"),
        (b"\xef\xbb\xbf\r\n" + PDF, "application/pdf"),
        (b"\xff\xd8\xff\xe0 photo", "image/jpeg"),
        (b"\x89PNG\r\n\x1a\n image", "image/png"),
    ],
)
def test_type_is_judged_by_content(client, owner, content, expected_mime):
    response = upload_document(client, owner, content)

    assert (response.status_code, response.json()["mime"]) == (201, expected_mime)


@pytest.mark.parametrize("content", [b"", b"GIF89a", b"PK\x03\x04", b"<html>%PDF-1.7</html>"])
def test_other_content_declared_as_pdf_gets_415(client, settings, owner, content):
    response = upload_document(client, owner, content)

    assert get_error(response) == (415, "unsupported_file_type")
    assert list_stored_files(settings) == []


def test_file_of_exactly_20_mb_is_stored_and_returned_intact(client, owner):
    content = PDF.ljust(20 * MEGABYTE, b"x")
    document_id = upload_document(client, owner, content).json()["id"]

    assert client.get(f"/documents/{document_id}/file", headers=owner.headers).content == content


def test_file_one_byte_over_20_mb_gets_413_with_the_limit(client, owner):
    response = upload_document(client, owner, PDF.ljust(20 * MEGABYTE + 1, b"x"))

    assert response.status_code == 413
    assert response.json()["detail"] == "file has 20971521 bytes; the limit is 20 MB."


@pytest.mark.parametrize(
    ("length_header", "expected_megabytes"), [({"Content-Length": "52428800"}, 0), ({}, 21)]
)
def test_oversized_body_is_not_read_to_its_end(client, owner, length_header, expected_megabytes):
    read_chunks = []

    async def generate_body():
        yield b'--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n'
        for index in range(50):
            read_chunks.append(index)
            yield bytes(MEGABYTE)

    async def send_request():
        headers = (
            owner.headers | length_header | {"Content-Type": "multipart/form-data; boundary=b"}
        )
        async with httpx.AsyncClient(transport=httpx.ASGITransport(client.app)) as async_client:
            return await async_client.post(
                "http://testserver/documents", headers=headers, content=generate_body()
            )

    assert anyio.run(send_request).status_code == 413
    assert len(read_chunks) == expected_megabytes


def test_empty_optional_parts_mean_null(client, owner):
    document = upload_document(client, owner, expires_at="", subtype="", upload_id="").json()

    assert (document["expires_at"], document["subtype"]) == (None, None)


@pytest.mark.parametrize(
    ("fields", "expected_text"),
    [
        ({"expires_at": "2027-01-03"}, "expires_at 2027-01-03 is before issued_at 2027-01-04"),
        ({"subtype": "fgts"}, "subtype fgts needs type labor_certificate"),
        ({"title": "  "}, "title"),
        ({"issued_at": "04/01/2027"}, "issued_at"),
    ],
)
def test_invalid_field_is_named(client, owner, fields, expected_text):
    response = upload_document(client, owner, **fields)

    assert response.status_code == 422
    assert expected_text in response.json()["detail"]


def test_free_limit_holds_under_parallel_uploads(concurrent_client, settings, owner):
    with ThreadPoolExecutor(10) as executor:
        responses = executor.map(lambda _: upload_document(concurrent_client, owner), range(10))

    assert sorted(response.status_code for response in responses) == [201] * 5 + [402] * 5
    assert len(list_stored_files(settings)) == 5


def test_premium_organization_stores_a_sixth_document(client, session, owner):
    grant_premium(session, owner.org_id)
    for _ in range(5):
        create_document(session, owner.org_id)

    assert upload_document(client, owner).status_code == 201


def test_parallel_retries_of_one_upload_make_one_document(concurrent_client, settings, owner):
    upload_id = str(uuid4())

    with ThreadPoolExecutor(4) as executor:
        responses = executor.map(
            lambda _: upload_document(concurrent_client, owner, upload_id=upload_id), range(4)
        )

    assert len({response.json()["id"] for response in responses}) == 1
    assert len(list_stored_files(settings)) == 1


def test_retry_of_the_fifth_upload_is_not_refused_by_the_limit(client, session, owner):
    for _ in range(4):
        create_document(session, owner.org_id)
    upload_id = str(uuid4())
    upload_document(client, owner, upload_id=upload_id)

    assert upload_document(client, owner, upload_id=upload_id).status_code == 201


def test_renewal_replaces_the_file_and_the_dates(client, owner):
    path = f"/documents/{upload_document(client, owner).json()['id']}/file"

    response = upload_document(client, owner, b"%PDF-renewed", path, expires_at="2027-07-03")

    assert response.json()["expires_at"] == "2027-07-03"
    assert client.get(path, headers=owner.headers).content == b"%PDF-renewed"


def test_renewal_is_allowed_at_the_free_limit(client, session, owner):
    documents = [create_document(session, owner.org_id) for _ in range(5)]

    response = upload_document(
        client, owner, path=f"/documents/{documents[0].id}/file", issued_at="2100-01-01"
    )

    assert response.status_code == 200


def test_renewal_with_an_older_issue_date_keeps_the_stored_file(client, owner):
    path = f"/documents/{upload_document(client, owner).json()['id']}/file"

    response = upload_document(client, owner, b"%PDF-older", path, issued_at="2027-01-03")

    assert get_error(response) == (409, "renewal_outdated")
    assert client.get(path, headers=owner.headers).content == PDF
