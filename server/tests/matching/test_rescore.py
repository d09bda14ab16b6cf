from datetime import timedelta

import pytest
import time_machine

from certame.core.clock import get_now
from certame.core.ports.ai import Similarity
from certame.organizations.models import Organization
from certame.organizations.service import request_rescore
from tests.factories import (
    create_catalog_item,
    create_match,
    create_opportunity,
    create_rule,
    grant_premium,
    list_matched_notice_ids,
)


@pytest.fixture
def entitlement(session, owner):
    return grant_premium(session, owner.org_id)


@pytest.fixture
def rule(entitlement, add_notice, post_rule):
    add_notice(id="a", object="Papel toalha", is_match_pending=False)
    return post_rule(cnae_codes=["4649408"]).json()


def test_new_catalog_item_rescores_without_an_alert(
    client, owner, rule, run_matching, fetch_scores, list_alerted_ids
):
    client.post("/catalog", json={"name": "Papel toalha"}, headers=owner.headers)

    run_matching()

    assert fetch_scores() == {"a": 70}
    assert list_alerted_ids() == []


def test_deleted_catalog_item_rescores(client, owner, rule, run_matching, fetch_scores):
    item = client.post("/catalog", json={"name": "Papel toalha"}, headers=owner.headers).json()
    run_matching()

    client.delete(f"/catalog/{item['id']}", headers=owner.headers)
    run_matching()

    assert fetch_scores() == {"a": 63}


def test_rescore_clears_its_request(session, owner, run_matching):
    request_rescore(session, owner.org_id)

    run_matching()

    assert not session.get(Organization, owner.org_id).is_rescore_pending


def test_request_made_during_a_rescore_stays_pending(services, session, owner, rule, run_matching):
    def request_another_rescore(catalog_items, notice):
        request_rescore(session, owner.org_id)
        session.commit()
        return Similarity(0)

    create_catalog_item(session, owner.org_id)
    request_rescore(session, owner.org_id)
    services.ai.similarity = request_another_rescore

    run_matching()

    assert session.get(Organization, owner.org_id).is_rescore_pending


def test_dismissed_match_stays_dismissed(client, owner, rule, post_rule, fetch_feed):
    match_id = fetch_feed()[0]["id"]
    client.patch(f"/matches/{match_id}", json={"state": "dismissed"}, headers=owner.headers)

    client.delete(f"/rules/{rule['id']}", headers=owner.headers)
    post_rule(keywords=["papel"])

    assert fetch_feed() == []


def test_rules_beyond_the_oldest_pause_when_the_plan_ends(
    client, session, owner, entitlement, rule, run_matching, post_rule, fetch_scores
):
    post_rule(keywords=["papel"])
    entitlement.expires_at = get_now() - timedelta(minutes=1)
    request_rescore(session, owner.org_id)

    run_matching()

    rules = client.get("/rules", headers=owner.headers).json()["items"]
    assert [rule["is_paused"] for rule in rules] == [False, True]
    assert fetch_scores() == {"a": 63}


def test_free_tier_runs_the_oldest_active_rule(
    session, owner, add_notice, run_matching, fetch_scores
):
    create_rule(session, owner.org_id, keywords=["limpeza"], active=False)
    create_rule(session, owner.org_id, cnae_codes=["4649408"])
    add_notice(id="a")

    run_matching()

    assert fetch_scores() == {"a": 63}


def test_untouched_match_is_deleted_90_days_after_its_deadline(
    session, owner, add_notice, run_matching
):
    for notice_id in ("new", "pursued"):
        add_notice(id=notice_id, is_match_pending=False)
        create_match(session, owner.org_id, notice_id, closes_at=get_now())
    create_opportunity(session, owner.org_id, "pursued")

    with time_machine.travel(get_now() + timedelta(days=91)):
        run_matching()

    assert list_matched_notice_ids(session) == ["pursued"]
