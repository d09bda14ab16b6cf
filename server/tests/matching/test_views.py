from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from sqlalchemy import func, select

from certame.core.clock import get_now
from certame.matching.models import MatchView
from certame.matching.views import expire_views
from tests.factories import create_match

VISIT_ID = str(uuid4())


@pytest.fixture
def add_match(session, owner, add_notice):
    return lambda notice_id: str(
        create_match(session, owner.org_id, add_notice(id=notice_id).id).id
    )


@pytest.fixture
def post_views(client, owner):
    def post_views(*match_ids, actor=owner, visit_id=None):
        body = {"match_ids": match_ids, "visit_id": visit_id}
        return client.post("/matches/views", json=body, headers=actor.headers)

    return post_views


@pytest.fixture
def list_unseen_ids(fetch_feed):
    return lambda **params: [match["notice_id"] for match in fetch_feed(filter="unseen", **params)]


def count_views(session):
    return session.scalar(select(func.count()).select_from(MatchView))


def test_only_unseen_matches_count_as_new(client, owner, add_match, post_views):
    post_views(add_match("seen"))
    add_match("unseen")

    page = client.get("/matches", headers=owner.headers).json()

    assert (page["total_count"], page["unseen_count"]) == (2, 1)
    assert {match["notice_id"]: match["is_unseen"] for match in page["items"]} == {
        "seen": False,
        "unseen": True,
    }


def test_view_of_a_teammate_does_not_count(viewer, add_match, post_views, list_unseen_ids):
    response = post_views(add_match("a"), actor=viewer)

    assert response.status_code == 204
    assert list_unseen_ids() == ["a"]


def test_match_stays_unseen_until_its_visit_ends(add_match, post_views, list_unseen_ids):
    match_id = add_match("a")

    post_views(match_id, visit_id=VISIT_ID)
    post_views(match_id, visit_id=VISIT_ID)

    assert list_unseen_ids(visit_id=VISIT_ID) == ["a"]
    assert list_unseen_ids(visit_id=str(uuid4())) == []


def test_opening_a_match_ends_its_mark_within_the_visit(add_match, post_views, list_unseen_ids):
    match_id = add_match("a")
    post_views(match_id, visit_id=VISIT_ID)

    post_views(match_id)

    assert list_unseen_ids(visit_id=VISIT_ID) == []


def test_marking_all_skips_a_later_match(client, owner, add_match, list_unseen_ids):
    add_match("listed")
    listed_at = client.get("/matches", headers=owner.headers).json()["listed_at"]
    add_match("later")

    client.post("/matches/views/all", json={"listed_at": listed_at}, headers=owner.headers)

    assert list_unseen_ids() == ["later"]


def test_match_of_another_organization_is_ignored(session, other_owner, add_match, post_views):
    post_views(add_match("a"), actor=other_owner)

    assert count_views(session) == 0


def test_seen_tender_is_not_new_after_its_rule_is_recreated(
    client, owner, add_notice, post_rule, fetch_feed, post_views
):
    add_notice()
    rule_id = post_rule(keywords=["limpeza"]).json()["id"]
    post_views(fetch_feed()[0]["id"])
    client.delete(f"/rules/{rule_id}", headers=owner.headers)

    post_rule(keywords=["limpeza"])

    assert [match["is_unseen"] for match in fetch_feed()] == [False]


def test_old_view_expires_only_without_its_match(session, owner, add_notice, add_match, post_views):
    post_views(add_match("matched"))
    tender_id = add_notice().tender_id
    session.add(MatchView(org_id=owner.org_id, user_id=owner.user_id, tender_id=tender_id))
    session.flush()

    with time_machine.travel(get_now() + timedelta(days=91)):
        expire_views(session)

    assert session.scalars(select(MatchView.tender_id)).all() == ["tender-of-matched"]


def test_export_has_the_views(client, owner, add_match, post_views):
    post_views(add_match("a"))

    views = client.get("/me/export", headers=owner.headers).json()["match_views"]

    assert [view["notice_id"] for view in views] == ["a"]
