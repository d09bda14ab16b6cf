from datetime import timedelta

import pytest
import time_machine

from certame.core.clock import get_now
from certame.matching.models import MatchState
from certame.notices.models import NoticeStatus, SmallBusinessBenefit
from tests.board_requests import post_card
from tests.factories import create_match, create_opportunity


@pytest.fixture
def patch_state(client, owner):
    def patch_state(match_id, state):
        return client.patch(f"/matches/{match_id}", json={"state": state}, headers=owner.headers)

    return patch_state


def test_feed_is_paged_by_descending_score(client, session, owner, add_notice):
    for score in (60, 90, 75):
        create_match(session, owner.org_id, add_notice().id, score=score)

    first_page = client.get("/matches?limit=2", headers=owner.headers).json()
    params = {"limit": 2, "cursor": first_page["next_cursor"]}
    second_page = client.get("/matches", params=params, headers=owner.headers).json()

    assert [match["score"] for match in first_page["items"] + second_page["items"]] == [90, 75, 60]
    assert first_page["total_count"] == 3
    assert second_page["next_cursor"] is None


def test_feed_has_no_match_of_another_organization(session, other_owner, add_notice, fetch_feed):
    create_match(session, other_owner.org_id, add_notice().id)

    assert fetch_feed() == []


def test_closing_soon_filter_covers_72_hours(add_notice, post_rule, fetch_scores):
    add_notice(id="71_hours", proposal_deadline=get_now() + timedelta(hours=71))
    add_notice(id="73_hours", proposal_deadline=get_now() + timedelta(hours=73))
    add_notice(id="no_deadline", proposal_deadline=None)
    post_rule(keywords=["limpeza"])

    assert fetch_scores(filter="closing_soon") == {"71_hours": 100}


def test_small_business_filter(add_notice, post_rule, fetch_scores):
    add_notice(id="reserved", small_business_benefit=SmallBusinessBenefit.EXCLUSIVE)
    add_notice(id="unreserved")
    post_rule(keywords=["limpeza"])

    assert fetch_scores(filter="small_business") == {"reserved": 100}


def test_match_leaves_the_feed_at_its_deadline(add_notice, post_rule, fetch_feed):
    notice = add_notice()
    post_rule(keywords=["limpeza"])

    with time_machine.travel(notice.proposal_deadline):
        assert fetch_feed() == []


def test_match_leaves_the_feed_while_its_notice_is_suspended(
    add_notice, post_rule, run_matching, fetch_feed
):
    notice = add_notice()
    post_rule(keywords=["limpeza"])
    match_counts = []

    for status in (NoticeStatus.SUSPENDED, NoticeStatus.OPEN):
        notice.status = status
        notice.is_match_pending = True
        run_matching()
        match_counts.append(len(fetch_feed()))

    assert match_counts == [0, 1]


def test_dismissed_match_moves_to_its_own_list(
    session, owner, add_notice, patch_state, fetch_scores
):
    match = create_match(session, owner.org_id, add_notice(id="a").id)

    patch_state(match.id, "dismissed")

    assert fetch_scores() == {}
    assert fetch_scores(filter="dismissed") == {"a": 80}


def test_dismissal_can_be_undone(session, owner, add_notice, patch_state, fetch_scores):
    match = create_match(session, owner.org_id, add_notice(id="a").id, state=MatchState.DISMISSED)

    patch_state(match.id, "new")

    assert fetch_scores() == {"a": 80}


def test_pursued_match_cannot_be_dismissed(session, owner, add_notice, patch_state):
    match = create_match(session, owner.org_id, add_notice(id="a").id)
    create_opportunity(session, owner.org_id, "a")

    assert patch_state(match.id, "dismissed").json()["code"] == "match_pursued"


def test_match_of_another_organization_is_not_found(session, other_owner, add_notice, patch_state):
    match = create_match(session, other_owner.org_id, add_notice().id)

    assert patch_state(match.id, "dismissed").status_code == 404


def test_notice_pursued_before_it_matched_stays_out_of_the_feed(
    session, owner, add_notice, post_rule, fetch_feed
):
    create_opportunity(session, owner.org_id, add_notice().id)

    post_rule(keywords=["limpeza"])

    assert fetch_feed() == []


def test_only_a_matched_notice_returns_from_the_board(
    client, session, owner, add_notice, fetch_scores
):
    create_match(session, owner.org_id, add_notice(id="matched").id)
    add_notice(id="unmatched")

    for notice_id in ("matched", "unmatched"):
        card = post_card(client, owner, notice_id).json()
        client.delete(f"/opportunities/{card['id']}", headers=owner.headers)

    assert fetch_scores() == {"matched": 80}
