from concurrent.futures import ThreadPoolExecutor
from datetime import date

import pytest
from sqlalchemy import delete, select

from certame.matching.models import Match
from certame.notices.models import NoticeStatus
from certame.organizations.models import Member
from certame.vault.models import DocumentSubtype
from tests.board_requests import add_card, get_card, patch_card, post_card, post_move
from tests.factories import create_document, create_match
from tests.notice_factories import create_duplicate, create_notice
from tests.responses import get_error


def test_new_card_starts_in_monitoring_with_a_log_entry(client, session, analyst):
    response = post_card(client, analyst, create_notice(session).id)

    [entry] = response.json()["stage_log"]
    assert (response.status_code, response.json()["stage"]) == (201, "monitoring")
    assert (entry["kind"], entry["from_stage"], entry["by_user"]) == (
        "created",
        None,
        str(analyst.user_id),
    )


def test_new_card_counts_the_usual_documents_that_the_vault_lacks(client, session, owner):
    create_document(
        session, owner.org_id, subtype=DocumentSubtype.FEDERAL, expires_at=date(2099, 1, 1)
    )

    card = add_card(client, session, owner)

    assert (len(card["required_doc_types"]), card["pending_document_count"]) == (7, 6)


def test_adding_a_card_marks_its_match_pursued(client, session, owner):
    create_match(session, owner.org_id, create_notice(session, id="a").id, score=83)

    response = post_card(client, owner, "a")

    match = client.get("/notices/a/match", headers=owner.headers).json()
    assert (match["state"], response.json()["score"]) == ("pursued", 83)


def test_adding_an_unmatched_notice_stores_no_match(session, card):
    assert session.scalars(select(Match)).all() == []


def test_card_of_an_unmatched_notice_has_no_score(card):
    assert card["score"] is None


def test_adding_a_notice_again_returns_its_card(client, owner, card):
    response = post_card(client, owner, card["notice_id"])

    assert (response.status_code, response.json()) == (200, card)


def test_concurrent_additions_of_one_tender_create_one_card(concurrent_client, session, owner):
    listed = create_notice(session)
    duplicate = create_duplicate(session, listed.id)

    with ThreadPoolExecutor(6) as executor:
        responses = list(
            executor.map(
                lambda notice_id: post_card(concurrent_client, owner, notice_id),
                [listed.id, duplicate.id] * 3,
            )
        )

    assert sorted(response.status_code for response in responses) == [200] * 5 + [201]
    assert {response.json()["notice_id"] for response in responses} == {listed.id}


def test_revoked_notice_cannot_be_added(client, session, owner):
    notice = create_notice(session, status=NoticeStatus.REVOKED)

    assert get_error(post_card(client, owner, notice.id)) == (409, "notice_revoked")


def test_unknown_notice_cannot_be_added(client, owner):
    assert get_error(post_card(client, owner, "unknown/2027")) == (404, "notice_not_found")


def test_card_is_found_by_any_record_of_its_tender(client, session, owner, card):
    duplicate = create_duplicate(session, card["notice_id"])
    add_card(client, session, owner)

    response = client.get(
        "/opportunities", params={"notice_id": duplicate.id}, headers=owner.headers
    )

    assert response.json()["items"] == [card]


def test_deleting_a_new_card_returns_its_match_to_the_feed(client, session, owner):
    create_match(session, owner.org_id, create_notice(session, id="a").id)
    card = post_card(client, owner, "a").json()

    client.delete(f"/opportunities/{card['id']}", headers=owner.headers)

    assert client.get("/matches", headers=owner.headers).json()["total_count"] == 1
    assert get_card(client, owner, card)["code"] == "opportunity_not_found"


def test_moved_card_cannot_be_deleted(client, owner, card):
    post_move(client, owner, card, "analysis")

    response = client.delete(f"/opportunities/{card['id']}", headers=owner.headers)

    assert get_error(response) == (409, "opportunity_has_moves")


def test_update_keeps_the_omitted_fields(client, owner, analyst, card):
    patch_card(client, owner, card, bid_value="1234.56")

    updated = patch_card(client, owner, card, assignee_id=str(analyst.user_id)).json()

    assert (updated["bid_value"], updated["assignee_id"]) == ("1234.56", str(analyst.user_id))


@pytest.mark.parametrize("bid_value", ["0", "-1", "1.234", "1e30", "NaN", "1,00"])
def test_invalid_bid_value_is_rejected(client, owner, card, bid_value):
    assert get_error(patch_card(client, owner, card, bid_value=bid_value)) == (
        422,
        "invalid_request",
    )


def test_member_of_another_organization_cannot_be_assigned(client, owner, other_owner, card):
    response = patch_card(client, owner, card, assignee_id=str(other_owner.user_id))

    assert get_error(response) == (404, "assignee_not_found")


def test_removing_a_member_unassigns_the_card(client, session, owner, analyst, card):
    patch_card(client, owner, card, assignee_id=str(analyst.user_id))

    session.execute(delete(Member).where(Member.id == analyst.member_id))

    assert get_card(client, owner, card)["assignee_id"] is None
