import os
from io import BytesIO
from itertools import repeat
from zipfile import ZipFile

import pytest

from certame.accounts.models import User
from certame.proposals.zip_stream import stream_zip
from certame.vault.models import Document
from tests.proposals.api_calls import get_resource
from tests.responses import get_error
from tests.vault.uploads import PDF, list_stored_files, upload_document

PNG = b"\x89PNG\r\n\x1a\nphoto"


@pytest.fixture
def add_document(client, owner, card):
    card.required_doc_types = ["articles_of_association", "attestation", "federal_registry"]

    def add_document(document_type, content=PDF, **fields):
        fields = {"type": document_type, "issued_at": "2020-01-01"} | fields
        return upload_document(client, owner, content, **fields).raise_for_status().json()["id"]

    return add_document


def read_bundle(client, actor, card):
    archive = ZipFile(BytesIO(get_resource(client, actor, card, "bundle/file").content))
    return [(name, archive.read(name)) for name in archive.namelist()]


def list_downloads(client, actor, card):
    return get_resource(client, actor, card, "bundle").json()["downloads"]


def test_zip_has_the_original_files_numbered_in_checklist_order(client, owner, card, add_document):
    large_pdf = PDF + os.urandom(700_000)
    add_document("federal_registry", PNG, title="SICAF")
    add_document("attestation", large_pdf, title="../Atestado: São José/2026")

    assert read_bundle(client, owner, card) == [
        ("01-atestado-sao-jose-2026.pdf", large_pdf),
        ("02-sicaf.png", PNG),
    ]


def test_preview_names_what_is_missing_and_expired(client, owner, card, add_document):
    add_document("attestation", title="Atestado")
    add_document("federal_registry", title="SICAF", expires_at="2020-06-01")

    lines = get_resource(client, owner, card, "bundle").json()["lines"]

    assert [(line["id"], line["state"], line["file_name"]) for line in lines] == [
        ("articles_of_association", "missing", None),
        ("attestation", "valid", "01-atestado.pdf"),
        ("federal_registry", "expired", "02-sicaf.pdf"),
    ]


def test_document_of_two_lines_is_included_once(client, owner, card, add_document):
    document_id = add_document("attestation", title="Atestado")
    card.chosen_document_ids = {"federal_registry": document_id}

    assert read_bundle(client, owner, card) == [("01-atestado.pdf", PDF)]


def test_certificate_of_another_company_is_left_out(client, session, owner, card, add_document):
    document_id = add_document("federal_registry")
    session.get(Document, document_id).other_cnpj = "45997418000153"

    assert get_error(get_resource(client, owner, card, "bundle/file")) == (409, "bundle_empty")


def test_team_sees_each_download_newest_first(
    client, session, owner, analyst, viewer, card, add_document
):
    add_document("attestation", title="Atestado")
    for actor in (owner, analyst):
        read_bundle(client, actor, card)

    downloads = list_downloads(client, viewer, card)

    assert [(entry["user_name"], entry["file_names"]) for entry in downloads] == [
        (session.get(User, actor.user_id).name, ["01-atestado.pdf"]) for actor in (analyst, owner)
    ]


def test_log_cannot_be_erased_by_removing_the_card(client, owner, card, add_document):
    add_document("attestation")
    read_bundle(client, owner, card)

    response = client.delete(f"/opportunities/{card.id}", headers=owner.headers)

    assert get_error(response) == (409, "opportunity_has_moves")


def test_unreadable_file_fails_before_anything_is_sent(client, settings, owner, card, add_document):
    add_document("attestation")
    list_stored_files(settings)[0].write_bytes(b"damaged")

    response = get_resource(client, owner, card, "bundle/file")

    assert get_error(response) == (503, "file_unreadable")
    assert list_downloads(client, owner, card) == []


def test_stream_holds_about_one_chunk_at_a_time():
    chunk = os.urandom(100_000)

    sizes = [len(part) for part in stream_zip({"01.pdf": repeat(chunk, 30)})]

    assert max(sizes) < 2 * len(chunk)
