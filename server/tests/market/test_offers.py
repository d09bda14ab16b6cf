from concurrent.futures import ThreadPoolExecutor
from decimal import Decimal

import pytest
from sqlalchemy import func, select

from certame.catalog.models import CatalogItem
from certame.classification.service import classify_pending_notices
from certame.matching.models import MonitoringRule
from tests.award_factories import create_award
from tests.factories import create_catalog_item, create_rule, list_matched_notice_ids
from tests.notice_factories import create_notice

OFFER_PATH = "/past-awards/offer"
ACCEPT_PATH = f"{OFFER_PATH}/accept"
OWN_BRANCH = {"supplier_cnpj": "11222333000262"}


@pytest.fixture
def history(session, run_jobs):
    create_award(session, description="DETERGENTE NEUTRO, 5 L", **OWN_BRANCH)
    create_award(session, brand="Espumil", **OWN_BRANCH)
    create_award(
        session, description="Papel Toalha, 1000 folhas", quantity=Decimal(5), uf="MG", **OWN_BRANCH
    )
    create_award(session, description="Pneu 175/70")
    run_jobs()


def count_rows(session):
    return tuple(
        session.scalar(select(func.count()).select_from(model))
        for model in (CatalogItem, MonitoringRule)
    )


def test_free_organization_is_offered_its_products_and_a_rule(client, owner, history):
    offer = client.get(OFFER_PATH, headers=owner.headers).json()

    assert (offer["is_available"], offer["award_count"]) == (True, 3)
    assert [(product["name"], product["brand"]) for product in offer["products"]] == [
        ("Detergente líquido neutro", "Espumil"),
        ("Papel toalha", ""),
    ]
    assert offer["rule"] == {"trade_names": ["Material de limpeza e higiene"], "ufs": ["SP", "MG"]}


def test_company_without_awards_has_no_offer(client, owner):
    assert client.get(OFFER_PATH, headers=owner.headers).json()["is_available"] is False


def test_organization_with_a_rule_and_a_catalog_has_no_offer(client, session, owner, history):
    create_rule(session, owner.org_id)
    create_catalog_item(session, owner.org_id)

    assert client.get(OFFER_PATH, headers=owner.headers).json()["is_available"] is False


def test_acceptance_fills_the_catalog_and_the_feed(client, session, owner, history):
    notice = create_notice(session)
    create_notice(session, uf="BA", municipality_code="2910800")
    classify_pending_notices(session)

    response = client.post(ACCEPT_PATH, json={}, headers=owner.headers)

    assert response.json() == {"new_item_count": 2, "is_rule_created": True}
    assert list_matched_notice_ids(session) == [notice.id]


def test_only_the_chosen_parts_are_stored(client, session, owner, history):
    product = client.get(OFFER_PATH, headers=owner.headers).json()["products"][1]
    body = {"product_keys": [product["key"]], "creates_rule": False}

    client.post(ACCEPT_PATH, json=body, headers=owner.headers)

    assert session.scalars(select(CatalogItem.name)).all() == ["Papel toalha"]
    assert count_rows(session) == (1, 0)


def test_concurrent_acceptances_store_everything_once(concurrent_client, session, owner, history):
    def accept_offer(_):
        return concurrent_client.post(ACCEPT_PATH, json={}, headers=owner.headers).json()

    with ThreadPoolExecutor(3) as executor:
        results = list(executor.map(accept_offer, range(3)))

    assert sorted(result["new_item_count"] for result in results) == [0, 0, 2]
    assert count_rows(session) == (2, 1)
