import pytest
from sqlalchemy import select

from certame.classification.service import classify_pending_notices
from certame.matching.models import Match
from certame.matching.service import match_pending_notices
from tests.factories import create_rule
from tests.portal_payloads import (
    build_control_number,
    build_pncp_item,
    build_pncp_notice,
    build_pncp_update,
    load_notice,
    store_payloads,
)

BROOM = build_pncp_item(1, descricao="Vassoura de piaçava", tipoBeneficio=1)
TIRE = build_pncp_item(2, descricao="Pneu 175/70 R14")
CANCELLED = {"situacaoCompraItem": 3}


@pytest.fixture
def publish_items(services, session, pncp, fetch_details):
    payloads = iter([build_pncp_notice(), build_pncp_update()])

    def publish_items(*items):
        pncp.subresources["itens"] = list(items)
        pncp.notices = [next(payloads) | {"objetoCompra": "Materiais diversos"}]
        store_payloads(session, *pncp.notices)
        fetch_details()
        classify_pending_notices(session)
        match_pending_notices(session, services.ai)
        session.commit()

    return publish_items


def test_cancelled_item_is_listed_and_marked(client, owner, publish_items):
    publish_items(BROOM, TIRE | CANCELLED)

    response = client.get(f"/notices/{build_control_number()}/items", headers=owner.headers)

    assert [item["is_cancelled"] for item in response.json()["items"]] == [False, True]


def test_cancelled_item_is_not_found_by_search(client, owner, publish_items):
    publish_items(BROOM, TIRE | CANCELLED)

    assert client.get("/notices?q=pneu", headers=owner.headers).json()["items"] == []


def test_match_ends_when_its_only_item_is_cancelled(session, owner, publish_items):
    create_rule(session, owner.org_id, keywords=["pneu"])
    publish_items(BROOM, TIRE)
    assert session.scalars(select(Match.org_id)).all() == [owner.org_id]

    publish_items(BROOM, TIRE | CANCELLED)

    assert session.scalars(select(Match)).all() == []


def test_cancelled_item_is_left_out_of_the_matched_total(session, client, owner, publish_items):
    create_rule(session, owner.org_id, keywords=["pneu"])

    publish_items(TIRE, TIRE | {"numeroItem": 3} | CANCELLED)

    [match] = client.get("/matches", headers=owner.headers).json()["items"]
    assert (match["item_count"], match["item_value"]) == (1, "25.00")


def test_cancelled_item_is_left_out_of_the_small_business_benefit(session, publish_items):
    publish_items(BROOM, TIRE | CANCELLED)

    assert load_notice(session).small_business_benefit == "exclusive"
