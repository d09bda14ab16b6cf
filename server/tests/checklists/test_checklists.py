from datetime import date

import pytest

from tests.factories import create_document
from tests.notice_factories import create_notice


def list_requirements(response):
    return [line["requirement"] for line in response.json()["lines"]]


def test_new_card_starts_from_the_usual_qualification_set(client, session, owner):
    body = {"notice_id": create_notice(session).id}
    card = client.post("/opportunities", headers=owner.headers, json=body).json()

    response = client.get(f"/opportunities/{card['id']}/checklist", headers=owner.headers)

    assert list_requirements(response) == [
        "articles_of_association",
        "federal",
        "state",
        "municipal",
        "fgts",
        "cndt",
        "bankruptcy",
    ]
    assert response.json()["pending_count"] == 7


@pytest.mark.parametrize(
    ("expires_at", "expected_state", "expected_pending_count"),
    [
        (date(2027, 1, 10), "expired", 1),
        (date(2027, 1, 11), "expires_before_deadline", 1),
        (date(2027, 1, 19), "expires_before_deadline", 1),
        (date(2027, 1, 20), "expiring_soon", 0),
        (date(2027, 2, 10), "expiring_soon", 0),
        (date(2027, 2, 11), "valid", 0),
    ],
)
def test_state_depends_on_today_and_on_the_deadline(
    client, session, owner, create_checklist, expires_at, expected_state, expected_pending_count
):
    create_document(session, owner.org_id, subtype="federal", expires_at=expires_at)

    checklist = client.get(create_checklist("federal"), headers=owner.headers).json()

    assert checklist["lines"][0]["state"] == expected_state
    assert checklist["pending_count"] == expected_pending_count


@pytest.mark.parametrize(
    ("subtype", "issued_at", "expected_state"),
    [
        ("bankruptcy", date(2026, 12, 21), "valid"),
        ("bankruptcy", date(2026, 12, 20), "unknown_validity"),
        ("articles_of_association", date(2010, 1, 1), "valid"),
    ],
)
def test_undated_certificate_is_not_valid_forever(
    client, session, owner, create_checklist, subtype, issued_at, expected_state
):
    create_document(session, owner.org_id, type="other", subtype=subtype, issued_at=issued_at)

    checklist = client.get(create_checklist(subtype), headers=owner.headers).json()

    assert checklist["lines"][0]["state"] == expected_state
    assert checklist["pending_count"] == (expected_state != "valid")


def test_line_links_the_document_that_stays_valid_longest(client, session, owner, create_checklist):
    for title, expires_at in [
        ("Antiga", date(2027, 1, 1)),
        ("Nova", date(2027, 6, 1)),
        ("Sem data", None),
    ]:
        create_document(
            session, owner.org_id, subtype="federal", title=title, expires_at=expires_at
        )

    checklist = client.get(create_checklist("federal"), headers=owner.headers).json()

    assert checklist["lines"][0]["document"]["title"] == "Nova"


def test_other_subtypes_and_organizations_do_not_meet_a_line(
    client, session, owner, other_owner, create_checklist
):
    create_document(session, owner.org_id, subtype="state")
    create_document(session, other_owner.org_id, subtype="federal")

    checklist = client.get(create_checklist("federal"), headers=owner.headers).json()

    assert [(line["state"], line["document"]) for line in checklist["lines"]] == [("missing", None)]


def test_certificate_without_subtype_is_offered_for_a_missing_line(
    client, session, owner, create_checklist
):
    create_document(session, owner.org_id, title="CND")

    checklist = client.get(create_checklist("federal"), headers=owner.headers).json()

    assert [document["title"] for document in checklist["unclassified_documents"]] == ["CND"]


def test_pending_lines_come_first(client, session, owner, create_checklist):
    create_document(session, owner.org_id, type="attestation")

    response = client.get(create_checklist("attestation", "cndt"), headers=owner.headers)

    assert list_requirements(response) == ["cndt", "attestation"]


def test_adding_requirements_skips_those_already_listed(client, owner, create_checklist):
    path = create_checklist("federal")

    client.post(path, headers=owner.headers, json={"requirements": ["attestation", "federal"]})

    assert list_requirements(client.get(path, headers=owner.headers)) == ["federal", "attestation"]


def test_replacing_requirements_removes_the_others(client, owner, create_checklist):
    path = create_checklist("federal", "state")

    client.put(path, headers=owner.headers, json={"requirements": ["cndt"]})

    assert list_requirements(client.get(path, headers=owner.headers)) == ["cndt"]


def test_unknown_requirement_is_rejected(client, owner, create_checklist):
    response = client.post(
        create_checklist(), headers=owner.headers, json={"requirements": ["visa"]}
    )

    assert response.status_code == 422


@pytest.mark.parametrize(
    ("expires_at", "expected_counts"),
    [(date(2027, 1, 4), [2]), (date(2027, 1, 19), [2]), (date(2027, 1, 20), [])],
)
def test_impact_counts_the_open_cards_that_need_the_document(
    client, session, owner, create_checklist, expires_at, expected_counts
):
    create_document(session, owner.org_id, subtype="municipal", expires_at=expires_at)
    create_checklist("municipal", "tax_certificate")
    create_checklist("municipal", stage="submitted")
    create_checklist("municipal", stage="dropped")
    create_checklist("federal")

    impact = client.get("/checklists/expiry-impact", headers=owner.headers).json()

    assert list(impact["opportunity_counts"].values()) == expected_counts


def test_edit_keeps_a_line_that_a_teammate_added(client, owner, analyst, create_checklist):
    path = create_checklist("federal", "fgts")
    client.post(path, headers=analyst.headers, json={"requirements": ["attestation"]})
    edit = {"requirements": ["federal", "cndt"], "previous": {"requirements": ["federal", "fgts"]}}

    response = client.patch(path, headers=owner.headers, json=edit)

    assert list_requirements(response) == ["federal", "attestation", "cndt"]
