from datetime import timedelta

import pytest

from certame.core.clock import get_now
from certame.matching import preview as preview_module
from certame.notices.models import NoticeStatus

CLEANING = ["4649408"]


@pytest.fixture
def fetch_preview(client, owner):
    return lambda **body: client.post("/rules/preview", json=body, headers=owner.headers).json()


@pytest.fixture
def fetch_suggestions(client, owner):
    return lambda **body: client.post("/rules/suggestions", json=body, headers=owner.headers).json()


def list_scores(examples):
    return [(example["notice"]["id"], example["score"]) for example in examples]


def test_preview_counts_the_feed_and_the_alerts(add_notice, fetch_preview):
    add_notice(id="alert", object="Vassouras")
    add_notice(id="feed", object="Baldes")

    preview = fetch_preview(cnae_codes=CLEANING, keywords=["vassoura"])

    assert (preview["feed_count"], preview["alert_count"]) == (2, 1)
    assert list_scores(preview["examples"]) == [("alert", 100), ("feed", 63)]


def test_preview_covers_the_notices_of_seven_days_with_a_proposal_period(add_notice, fetch_preview):
    now = get_now()
    add_notice(id="closed", status=NoticeStatus.CLOSED, proposal_deadline=now - timedelta(hours=1))
    add_notice(id="direct_award", status=NoticeStatus.AWARDED, proposal_deadline=None)
    add_notice(id="old", published_at=now - timedelta(days=7, minutes=1))
    add_notice(id="duplicate", tender_id="tender-of-closed", is_listed=False)

    assert list_scores(fetch_preview(keywords=["limpeza"])["examples"]) == [("closed", 100)]


@pytest.mark.parametrize(("sufficient_count", "is_estimate"), [(2, True), (5, False)])
def test_count_is_estimated_once_enough_matches_are_found(
    add_notice, fetch_preview, monkeypatch, sufficient_count, is_estimate
):
    monkeypatch.setattr(preview_module, "SAMPLE_STEP", 2)
    monkeypatch.setattr(preview_module, "SUFFICIENT_MATCH_COUNT", sufficient_count)
    for _ in range(5):
        add_notice()

    preview = fetch_preview(cnae_codes=CLEANING)

    assert (preview["feed_count"], preview["is_estimate"]) == (5, is_estimate)


def test_preview_stores_no_match(add_notice, fetch_preview, fetch_feed):
    add_notice()

    fetch_preview(cnae_codes=CLEANING)

    assert fetch_feed() == []


def test_near_miss_has_a_keyword_but_scores_under_50(add_notice, fetch_preview):
    add_notice(id="service", object="Serviços de limpeza", cnae_codes=["8121400"])

    preview = fetch_preview(cnae_codes=CLEANING, keywords=["limpeza", "rodo"])

    assert preview["near_miss_count"] == 1
    assert list_scores(preview["near_misses"]) == [("service", 31)]


def test_preview_lists_what_the_exclusions_remove(add_tender, fetch_preview):
    add_tender("kept", "Aquisição de pneus")
    add_tender("removed", "Aquisição de pneus e recapagem")
    add_tender("other", "Recapagem asfáltica")

    preview = fetch_preview(keywords=["pneu"], excluded_keywords=["recapagem"])

    assert (preview["feed_count"], preview["excluded_count"]) == (1, 1)
    assert list_scores(preview["excluded_examples"]) == [("removed", 100)]


def test_join_is_offered_when_keywords_dilute_the_share(add_notice, fetch_preview):
    add_notice(object="Vassouras")

    preview = fetch_preview(keywords=["vassoura", "rodo", "balde", "pano", "cera", "sabão"])

    assert preview["alert_count"] == 0
    assert preview["keyword_join"] == {
        "keywords": ["vassoura ou rodo ou balde ou pano ou cera ou sabão"],
        "feed_count": 1,
        "alert_count": 1,
    }


def test_join_is_not_offered_when_it_changes_no_count(add_notice, fetch_preview):
    add_notice(object="Vassouras")

    assert fetch_preview(keywords=["vassoura", "rodo"])["keyword_join"] is None


def test_codes_are_suggested_from_keywords(fetch_suggestions):
    cnaes = fetch_suggestions(keywords=["material de limpeza"])["cnaes"]

    assert "4649408" in [cnae["code"] for cnae in cnaes]


def test_keywords_are_suggested_from_codes(fetch_suggestions):
    assert "material de limpeza" in fetch_suggestions(cnae_codes=CLEANING)["keywords"]


def test_terms_of_the_rule_are_not_suggested(fetch_suggestions):
    suggestions = fetch_suggestions(cnae_codes=CLEANING, keywords=["rodo ou Materiais de limpeza"])

    assert "material de limpeza" not in suggestions["keywords"]
    assert "4649408" not in [cnae["code"] for cnae in suggestions["cnaes"]]
