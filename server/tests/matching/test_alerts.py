from concurrent.futures import ThreadPoolExecutor

import pytest

from certame.classification.item_index import ItemText, build_item_columns
from certame.matching import service
from certame.matching.jobs import match_notices
from tests.factories import create_opportunity, create_rule

CLEANING = ["4649408"]


def receive_items(notice, item_descriptions):
    items = [ItemText(*entry, None) for entry in enumerate(item_descriptions, start=1)]
    for name, value in build_item_columns(notice.object, items).items():
        setattr(notice, name, value)
    notice.is_match_pending = True


@pytest.fixture
def rule(session, owner):
    return create_rule(session, owner.org_id, cnae_codes=CLEANING, keywords=["vassoura", "rodo"])


def test_only_a_score_of_70_alerts(rule, add_notice, run_matching, list_alerted_ids):
    add_notice(id="score_81", object="Vassouras")
    add_notice(id="score_63", object="Baldes")

    run_matching()

    assert list_alerted_ids() == ["score_81"]


def test_items_alert_once_when_they_raise_the_score(
    rule, add_notice, run_matching, list_alerted_ids
):
    notice = add_notice(id="a")
    run_matching()

    receive_items(notice, ["Vassoura"])
    run_matching()
    receive_items(notice, ["Vassoura", "Rodo"])
    run_matching()

    assert list_alerted_ids() == ["a"]


def test_dismissed_tender_does_not_alert_when_its_items_arrive(
    client, owner, rule, add_notice, run_matching, fetch_feed, list_alerted_ids
):
    notice = add_notice()
    run_matching()
    path = f"/matches/{fetch_feed()[0]['id']}"
    client.patch(path, json={"state": "dismissed"}, headers=owner.headers)

    receive_items(notice, ["Vassoura", "Rodo"])
    run_matching()

    assert [match["score"] for match in fetch_feed(filter="dismissed")] == [100]
    assert list_alerted_ids() == []


@pytest.mark.parametrize("cnae_codes", [CLEANING, []], ids=["matched", "unmatched"])
def test_boarded_tender_does_not_alert_when_its_items_arrive(
    client, session, owner, rule, add_notice, run_matching, list_alerted_ids, cnae_codes
):
    notice = add_notice(id="a", cnae_codes=cnae_codes)
    run_matching()
    create_opportunity(session, owner.org_id, notice.id)

    receive_items(notice, ["Vassoura", "Rodo"])
    run_matching()

    assert client.get("/notices/a/match", headers=owner.headers).json()["score"] == 100
    assert list_alerted_ids() == []


def test_unclassified_notice_waits(rule, add_notice, run_matching, list_alerted_ids):
    notice = add_notice(object="Vassouras", classification_version=None)

    run_matching()

    assert list_alerted_ids() == []
    assert notice.is_match_pending


def test_match_from_a_saved_rule_never_alerts(
    add_notice, run_matching, post_rule, list_alerted_ids
):
    notice = add_notice(is_match_pending=False)
    post_rule(keywords=["limpeza"])

    receive_items(notice, ["Vassoura"])
    run_matching()

    assert list_alerted_ids() == []


def test_pending_notice_alerts_after_a_saved_rule_matched_it(
    add_notice, run_matching, post_rule, list_alerted_ids
):
    add_notice(id="a")
    post_rule(keywords=["limpeza"])
    assert list_alerted_ids() == []

    run_matching()

    assert list_alerted_ids() == ["a"]


def test_interrupted_batch_is_matched_again(
    services, rule, add_notice, run_matching, list_alerted_ids
):
    add_notice(id="a", object="Vassouras")
    with services.session_factory() as interrupted_session:
        service.match_pending_notices(interrupted_session, services.ai)

    run_matching()

    assert list_alerted_ids() == ["a"]


def test_two_workers_alert_each_notice_once(
    services, rule, add_notice, list_alerted_ids, monkeypatch
):
    monkeypatch.setattr(service, "RECENT_BATCH_SIZE", 2)
    for notice_id in "abcde":
        add_notice(id=notice_id, object="Vassouras")

    with ThreadPoolExecutor() as executor:
        list(executor.map(match_notices, [services, services]))

    assert list_alerted_ids() == ["a", "b", "c", "d", "e"]
