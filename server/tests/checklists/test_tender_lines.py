from datetime import date

import pytest

from dev.pdf import build_pdf
from tests.factories import create_document
from tests.summaries.reading import build_attachment, run_jobs

PAGES = [
    "EDITAL DE PREGÃO\nAs certidões sem prazo de validade valem por 90 dias da data de emissão.",
    "A licitante deverá apresentar:\na) Alvará sanitário vigente;\n"
    "b) Certidão negativa de falência, expedida há no máximo 30 dias.",
]


@pytest.fixture
def path(services, create_checklist):
    path = create_checklist(
        "state", attachments=[build_attachment(services, build_pdf(PAGES), "Edital")]
    )
    run_jobs(services)
    return path


def test_expired_licence_that_the_tender_demands_is_pending(session, owner, path, get_lines):
    fields = {"type": "other", "subtype": "sanitary_license", "expires_at": date(2027, 1, 1)}
    create_document(session, owner.org_id, **fields)

    line = get_lines(path)["sanitary_license"]

    assert (line["state"], line["source"]["pages"][0]["page"]) == ("expired", 2)


def test_card_counts_the_tenders_documents(client, owner, path):
    card = client.get(path.removesuffix("/checklist"), headers=owner.headers).json()

    assert sorted(card["required_doc_types"]) == ["bankruptcy", "sanitary_license", "state"]
    assert (card["pending_document_count"], card["is_tender_read"]) == (3, True)


def test_checklist_says_when_the_tender_is_unread(client, owner, create_checklist):
    assert not client.get(create_checklist(), headers=owner.headers).json()["is_tender_read"]


def test_removed_demand_stays_out(client, owner, path, get_lines):
    client.put(path, headers=owner.headers, json={"requirements": ["bankruptcy"]})

    assert list(get_lines(path)) == ["bankruptcy"]


@pytest.mark.parametrize(
    ("fields", "expected_state"),
    [
        ({"subtype": "state", "issued_at": date(2026, 10, 22)}, "valid"),
        ({"subtype": "state", "issued_at": date(2026, 10, 21)}, "expires_before_deadline"),
        ({"subtype": "state", "issued_at": date(2023, 5, 2)}, "expired"),
        (
            {"subtype": "state", "issued_at": date(2026, 9, 1), "expires_at": date(2027, 6, 1)},
            "valid",
        ),
        ({"type": "other", "subtype": "bankruptcy", "expires_at": date(2027, 6, 1)}, "expired"),
    ],
)
def test_tenders_maximum_age_applies(session, owner, path, get_lines, fields, expected_state):
    create_document(session, owner.org_id, **fields)

    assert get_lines(path)[fields["subtype"]]["state"] == expected_state


def test_newer_certificate_meets_the_maximum_age_although_it_expires_sooner(
    session, owner, path, get_lines
):
    fields = {"type": "other", "subtype": "bankruptcy"}
    for issued_at, expires_at in (
        (date(2026, 9, 1), date(2027, 9, 1)),
        (date(2027, 1, 5), date(2027, 4, 5)),
    ):
        create_document(session, owner.org_id, **fields, issued_at=issued_at, expires_at=expires_at)

    assert get_lines(path)["bankruptcy"]["state"] == "valid"
