"""What matching holds in memory at once, and that scoring in parts changes no result."""

import weakref

import pytest

from certame.core.ports.ai import Similarity
from certame.matching import notice_loader, rescore
from certame.matching.notice_loader import NoticeLoader
from certame.matching.running_rules import load_rule_snapshots
from certame.organizations.service import request_rescore
from tests.factories import (
    create_catalog_item,
    create_match,
    create_rule,
    grant_premium,
    list_matched_notice_ids,
)
from tests.statements import record_statements


@pytest.fixture(autouse=True)
def use_one_notice_per_part(monkeypatch):
    monkeypatch.setattr(notice_loader, "MAX_INDEX_SIZE", 1)
    monkeypatch.setattr(rescore, "TRANSACTION_NOTICE_COUNT", 1)


@pytest.fixture
def catalog(session, owner):
    grant_premium(session, owner.org_id)
    create_catalog_item(session, owner.org_id)


@pytest.fixture
def notices(add_notice):
    add_notice(id="older", published_at="2026-01-01T00:00Z", is_match_pending=False)
    add_notice(id="newer", is_match_pending=False)


def test_rule_snapshots_share_equal_keywords(session, owner):
    grant_premium(session, owner.org_id)
    for _ in range(2):
        create_rule(session, owner.org_id, keywords=["papel toalha"])

    first, second = load_rule_snapshots(session)

    assert first.keywords[0] is second.keywords[0]


def test_index_is_released_before_the_next_is_loaded(notices, post_rule, monkeypatch):
    load_index, live_indexes, live_counts = NoticeLoader.load_index, weakref.WeakSet(), []

    def count_then_load(loader, notice_ids):
        live_counts.append(len(live_indexes))
        index = load_index(loader, notice_ids)
        live_indexes.add(index)
        return index

    monkeypatch.setattr(NoticeLoader, "load_index", count_then_load)

    post_rule()

    assert live_counts == [0, 0]


def test_catalog_is_loaded_once_for_all_indexes(services, catalog, notices, post_rule):
    with record_statements(services.engine) as statements:
        post_rule()

    assert sum("catalog_items.description" in statement for statement in statements) == 1


def test_rescore_stores_a_part_before_it_scores_the_next(
    services, session, owner, catalog, notices, run_matching
):
    stored_id_lists = []

    def record_stored_ids(catalog_items, notice):
        stored_id_lists.append(list_matched_notice_ids(session))
        return Similarity(1)

    create_rule(session, owner.org_id)
    request_rescore(session, owner.org_id)
    services.ai.similarity = record_stored_ids

    run_matching()

    assert stored_id_lists == [[], ["newer"]]


@pytest.mark.parametrize(
    "rule_values",
    [{"keywords": ["pneu"]}, {"excluded_keywords": ["limpeza"]}, {"active": False}],
    ids=["unselected_notice", "rejected_notice", "no_running_rule"],
)
def test_rescore_deletes_the_stale_matches_of_every_part(
    session, owner, notices, run_matching, rule_values
):
    create_rule(session, owner.org_id, **rule_values)
    for notice_id in ("older", "newer"):
        create_match(session, owner.org_id, notice_id)
    request_rescore(session, owner.org_id)

    run_matching()

    assert list_matched_notice_ids(session) == []
