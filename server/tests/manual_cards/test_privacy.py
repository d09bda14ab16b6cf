"""A manual card is known to its organization alone."""

from dataclasses import replace

import pytest
from sqlalchemy import select

from certame.notices.models import Notice, Tender
from certame.organizations.models import Organization
from certame.privacy.deletion import delete_organization
from certame.worker import create_all_jobs
from tests.api.operations import OPERATIONS, build_request, send_request
from tests.factories import create_rule, grant_premium, list_matched_notice_ids
from tests.portal_payloads import build_pncp_notice, store_payloads
from tests.responses import get_error

NOTICE_ID_FIELDS = [
    (operation, location)
    for operation in OPERATIONS
    for location, fields in (
        ("path", operation.get_parameters("path")),
        ("body", operation.get_body_fields()),
    )
    if "notice_id" in fields
]


@pytest.fixture
def run_jobs(services, session):
    def run_jobs():
        session.commit()
        settings = services.settings.model_copy(update={"enabled_portals": []})
        for job in create_all_jobs(replace(services, settings=settings)):
            job.run()

    return run_jobs


@pytest.mark.parametrize(("operation", "location"), NOTICE_ID_FIELDS, ids=str)
def test_another_organization_cannot_name_its_notice(
    client, session, other_owner, create_card, operation, location
):
    grant_premium(session, other_owner.org_id)
    client.put("/chat/consent", json={"is_granted": True}, headers=other_owner.headers)
    request = build_request(operation, {})
    request[location]["notice_id"] = create_card()["notice_id"]

    response = send_request(client, operation, request, other_owner.headers)

    assert get_error(response) == (404, "notice_not_found")


def test_its_organization_can_read_its_notice(client, viewer, create_card):
    notice = client.get(f"/notices/{create_card()['notice_id']}", headers=viewer.headers).json()

    assert (notice["title"], notice["is_manual"]) == ("Pneus para a frota", True)


@pytest.mark.parametrize(
    "path",
    [
        "/notices",
        "/notices?q=pneus",
        "/notices?uf=SP&status=open",
        "/notices?municipality=3507506",
        "/notices/completions?q=pne",
        "/notices/buyers?q=santa casa",
    ],
)
def test_search_does_not_show_it(client, owner, create_card, run_jobs, path):
    create_card(municipality_code="3507506")
    run_jobs()

    assert client.get(path, headers=owner.headers).json()["items"] == []


def test_no_rule_matches_it(session, owner, create_card, run_jobs):
    create_card()
    create_rule(session, owner.org_id, keywords=["pneus"])
    session.get(Organization, owner.org_id).is_rescore_pending = True

    run_jobs()

    assert list_matched_notice_ids(session) == []


def test_jobs_leave_a_quotation_without_a_challenge_deadline(session, create_card, run_jobs):
    create_card(proposal_deadline="2027-01-20T12:00:00Z")

    run_jobs()

    assert session.scalars(select(Notice.challenge_deadline)).all() == [None]


def test_equal_portal_notice_is_not_joined_with_it(session, create_card):
    store_payloads(session, build_pncp_notice(1))
    portal_notice = session.scalars(select(Notice)).one()
    card = create_card(
        title=portal_notice.object,
        number=portal_notice.number,
        municipality_code=portal_notice.municipality_code,
        estimated_value=f"{portal_notice.estimated_value:.2f}",
        proposal_deadline=portal_notice.proposal_deadline.isoformat(),
    )

    store_payloads(session, build_pncp_notice(2, numeroCompra="1"))

    assert session.scalars(select(Notice.id).filter_by(tender_id=card["notice_id"])).all() == [
        card["notice_id"]
    ]


def test_deleting_the_organization_deletes_it(client, session, settings, owner, create_card):
    path = f"/notices/{create_card()['notice_id']}/annotations"
    client.post(path, json={"body": "Ligar amanhã"}, headers=owner.headers)
    legal_name = session.get(Organization, owner.org_id).legal_name

    delete_organization(session, settings, owner.org_id, legal_name)

    assert session.scalars(select(Notice.id).union(select(Tender.id))).all() == []
