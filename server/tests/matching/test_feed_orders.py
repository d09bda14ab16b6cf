from datetime import timedelta

import pytest

from certame.core.clock import get_now
from tests.factories import create_match, create_rule

BELO_HORIZONTE = "3106200"
BETIM = "3106705"
SAO_PAULO = "3550308"


@pytest.fixture
def fetch_all_feed_pages(client, owner):
    """Return the notice ids of the Feed, read one match a page."""

    def fetch_all_feed_pages(order):
        notice_ids, params = [], {"order": order, "limit": 1}
        while True:
            page = client.get("/matches", params=params, headers=owner.headers).json()
            notice_ids += [match["notice_id"] for match in page["items"]]
            if not page["next_cursor"]:
                return notice_ids
            params["cursor"] = page["next_cursor"]

    return fetch_all_feed_pages


@pytest.fixture
def add_match(session, owner, add_notice):
    def add_match(notice_id, municipality_code=BETIM, **values):
        add_notice(id=notice_id, municipality_code=municipality_code)
        create_match(session, owner.org_id, notice_id, **values)

    return add_match


@pytest.fixture
def add_origin(session, owner):
    return lambda code: create_rule(session, owner.org_id, origin_municipality=code, radius_km=50)


def test_newest_order_ignores_the_score(add_match, fetch_all_feed_pages):
    add_match("old", score=100, published_at=get_now() - timedelta(days=2))
    add_match("new", score=50, published_at=get_now())

    assert fetch_all_feed_pages("newest") == ["new", "old"]


def test_deadline_order_breaks_ties_by_score_and_ends_without_deadline(
    add_match, fetch_all_feed_pages
):
    tomorrow = get_now() + timedelta(days=1)
    add_match("no_deadline", score=100)
    add_match("later", score=100, closes_at=tomorrow + timedelta(days=1))
    add_match("tomorrow_60", score=60, closes_at=tomorrow)
    add_match("tomorrow_90", score=90, closes_at=tomorrow)

    assert fetch_all_feed_pages("deadline") == [
        "tomorrow_90",
        "tomorrow_60",
        "later",
        "no_deadline",
    ]


def test_distance_order_breaks_ties_by_score_and_ends_with_unknown(
    add_origin, add_match, fetch_all_feed_pages
):
    add_origin(BELO_HORIZONTE)
    add_match("unknown", None, score=100)
    add_match("far", SAO_PAULO, score=100)
    add_match("near_60", BETIM, score=60)
    add_match("near_90", BETIM, score=90)

    assert fetch_all_feed_pages("distance") == ["near_90", "near_60", "far", "unknown"]


def test_distance_order_without_an_origin_follows_the_score(add_match, fetch_all_feed_pages):
    add_match("score_60", score=60)
    add_match("score_90", score=90)

    assert fetch_all_feed_pages("distance") == ["score_90", "score_60"]


@pytest.mark.parametrize("order", ["score", "newest", "deadline", "distance"])
def test_paging_lists_each_of_equal_matches_once(
    add_origin, add_match, fetch_all_feed_pages, order
):
    add_origin(BELO_HORIZONTE)
    published_at = get_now()
    for notice_id in "abcd":
        add_match(notice_id, published_at=published_at)

    assert sorted(fetch_all_feed_pages(order)) == ["a", "b", "c", "d"]


def test_distance_is_measured_from_the_origin_of_the_rule(add_origin, add_match, fetch_feed):
    add_origin(BELO_HORIZONTE)
    add_match("of_branch", SAO_PAULO, rule_id=add_origin(SAO_PAULO).id)
    add_match("without_origin", BETIM)

    matches = fetch_feed(order="distance")

    assert [(match["notice_id"], match["distance_km"]) for match in matches] == [
        ("of_branch", 0),
        ("without_origin", 29),
    ]
