"""Opening a notice whose items and files were never read."""

import pytest
from sqlalchemy import delete

from certame.ingestion.detail_fetcher import fetch_queued_details
from certame.ingestion.detail_queue import claim_fetches
from certame.ingestion.models import DetailFetch, FetchKind
from tests.factories import create_match, create_opportunity
from tests.portal_payloads import (
    build_control_number,
    build_pncp_item,
    build_pncp_notice,
    store_payloads,
)

OLD_DATES = {
    "dataPublicacaoPncp": "2026-03-02T08:00:00",
    "dataEncerramentoProposta": "2026-03-16T09:00:00",
}


@pytest.fixture
def open_notice(client, viewer):
    def open_notice(sequence=1):
        path = f"/notices/{build_control_number(sequence)}"
        return client.get(path, headers=viewer.headers).json()

    return open_notice


def test_opened_notice_is_fetched_before_a_boarded_one(session, owner, open_notice):
    store_payloads(session, *map(build_pncp_notice, range(1, 31)))
    create_opportunity(session, owner.org_id, build_control_number(20))

    open_notice(30)

    claims = claim_fetches(session, "pncp")
    assert [notice.number for _, notice in claims[:2]] == ["30/2027", "20/2027"]


def test_ended_notices_come_after_open_ones_and_a_matched_one_first(session, owner):
    store_payloads(session, *(build_pncp_notice(number, **OLD_DATES) for number in (1, 2)))
    store_payloads(session, build_pncp_notice(3))
    create_match(session, owner.org_id, build_control_number(2))

    claims = claim_fetches(session, "pncp")

    assert [notice.number for _, notice in claims] == ["3/2027", "2/2027", "1/2027"]


def test_old_notice_is_fetched_once_when_opened(
    services, session, pncp, pncp_connector, open_notice
):
    store_payloads(session, build_pncp_notice(**OLD_DATES))
    # Release 1.0.0 did not queue such a notice.
    session.execute(delete(DetailFetch))
    pncp.subresources["itens"] = [build_pncp_item()]

    for _ in range(2):
        open_notice()
        fetch_queued_details(services.session_factory, pncp_connector)

    assert (open_notice()["item_count"], pncp.subresource_route.call_count) == (1, 2)


def test_opening_a_notice_again_keeps_its_lease(session, open_notice):
    store_payloads(session, build_pncp_notice())
    open_notice()
    claim_fetches(session, "pncp")

    open_notice()

    assert claim_fetches(session, "pncp") == []


def test_deleted_notice_is_not_fetched_at_every_opening(
    services, session, pncp, pncp_connector, open_notice
):
    store_payloads(session, build_pncp_notice())
    pncp.subresource_route.respond(404)
    pncp.detail_route.respond(410)

    for _ in range(2):
        open_notice()
        for kind in FetchKind:
            fetch_queued_details(services.session_factory, pncp_connector, kind)

    assert pncp.detail_route.call_count == 1
