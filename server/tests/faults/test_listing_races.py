"""A card is added or removed while another record of its tender becomes the listed one."""

from functools import partial

import pytest

from certame.ingestion.connectors.pncp_records import parse_notice
from certame.ingestion.store import store_records
from certame.matching.service import match_pending_notices
from tests.board_requests import get_card, post_card
from tests.factories import create_rule
from tests.faults.payloads import build_open_notices, build_revocation
from tests.faults.synchronization import run_across_commit
from tests.portal_payloads import build_control_number, store_payloads

FIRST_ID, SECOND_ID = build_control_number(1), build_control_number(2)


@pytest.fixture
def revoke_listed_record(services, session, owner):
    """Store and match two records of one tender. The returned function does not commit."""
    first, second = build_open_notices(2)
    create_rule(session, owner.org_id, keywords=["limpeza"])
    store_payloads(session, first)
    match_pending_notices(session, services.ai)
    store_payloads(session, second | {"numeroCompra": "1"})
    return lambda: store_records(session, [parse_notice(build_revocation(first))])


def test_added_card_is_on_the_listed_record(
    concurrent_client, session, owner, revoke_listed_record
):
    revoke_listed_record()

    response = run_across_commit(session, partial(post_card, concurrent_client, owner, FIRST_ID))

    assert get_card(concurrent_client, owner, response.json())["notice_id"] == SECOND_ID


def test_removed_card_returns_to_the_feed(
    concurrent_client, services, session, owner, revoke_listed_record
):
    path = f"/opportunities/{post_card(concurrent_client, owner, FIRST_ID).json()['id']}"
    revoke_listed_record()
    session.commit()
    match_pending_notices(session, services.ai)

    run_across_commit(session, partial(concurrent_client.delete, path, headers=owner.headers))

    matches = concurrent_client.get("/matches", headers=owner.headers).json()["items"]
    assert [match["notice_id"] for match in matches] == [SECOND_ID]
