"""Two tenders that organizations already use turn out to be one."""

import pytest
from sqlalchemy import select

from certame.board.merging import MODELS_WITH_OPPORTUNITY_KEY
from certame.board.models import Opportunity
from certame.core.database import Base
from certame.dashboard.models import SheetResult
from certame.ingestion.tender_merging import MODELS_WITHOUT_UNIQUE_KEY
from certame.matching.models import Match, MatchState
from certame.notices.models import Notice, Tender
from certame.outcomes.models import SeenOutcome
from certame.price_sheets.models import PriceSheet
from certame.proposals.models import BundleDownload, DeclarationConfirmation, ProposalTerms
from tests.board_requests import (
    get_card,
    get_logged_stages,
    patch_card,
    post_card,
    post_move,
    post_reopen,
)
from tests.factories import create_match
from tests.portal_payloads import (
    build_control_number,
    build_pncp_notice,
    build_pncp_update,
    store_payloads,
)
from tests.responses import get_error

FIRST_ID, SECOND_ID = build_control_number(1), build_control_number(2)
# A merge discards these rows, which the worker derives again.
DERIVED_CARD_TABLES = {SeenOutcome.__table__, SheetResult.__table__}
MODELS_WITH_CARD_MERGER = (PriceSheet, ProposalTerms, DeclarationConfirmation, BundleDownload)


@pytest.fixture(autouse=True)
def two_tenders(session):
    store_payloads(session, build_pncp_notice(1), build_pncp_notice(2))


@pytest.fixture
def merge_tenders(session):
    return lambda: store_payloads(session, build_pncp_update(2, numeroCompra="1"))


@pytest.fixture
def cards(client, owner):
    return [post_card(client, owner, notice_id).json() for notice_id in (FIRST_ID, SECOND_ID)]


def list_cards(client, actor):
    return client.get("/opportunities", headers=actor.headers).json()["items"]


def list_referring_tables(model):
    return {
        key.parent.table
        for table in Base.metadata.tables.values()
        for key in table.foreign_keys
        if key.references(model.__table__)
    }


def test_merge_handles_every_table_that_refers_to_a_card():
    handled_tables = {
        model.__table__ for model in (*MODELS_WITH_OPPORTUNITY_KEY, *MODELS_WITH_CARD_MERGER)
    }

    assert list_referring_tables(Opportunity) == handled_tables | DERIVED_CARD_TABLES


def test_merge_handles_every_table_that_must_outlive_a_tender():
    handled_models = (Notice, Match, Opportunity, *MODELS_WITHOUT_UNIQUE_KEY)
    tables = {
        table
        for table in list_referring_tables(Tender)
        if all(key.ondelete is None for key in table.c.tender_id.foreign_keys)
    }

    assert tables == {model.__table__ for model in handled_models}


def test_one_tender_is_left(session, merge_tenders):
    merge_tenders()

    assert len(session.scalars(select(Tender)).all()) == 1


@pytest.mark.parametrize(
    ("stages", "kept_index"),
    [
        (("analysis", "preparing"), 1),
        (("preparing", "analysis"), 0),
        (("analysis", "dropped"), 0),
        (("lost", "preparing"), 0),
        (("analysis", "analysis"), 1),
    ],
)
def test_card_in_the_furthest_stage_is_kept(
    client, owner, cards, clock, merge_tenders, stages, kept_index
):
    for card, stage in zip(cards, stages, strict=True):
        clock.shift(1)
        post_move(client, owner, card, stage)

    merge_tenders()

    assert [card["id"] for card in list_cards(client, owner)] == [cards[kept_index]["id"]]


def test_kept_card_gains_the_values_that_it_lacked(client, owner, cards, merge_tenders):
    post_move(client, owner, cards[0], "analysis")
    patch_card(client, owner, cards[1], bid_value="975.00", assignee_id=str(owner.user_id))

    merge_tenders()

    card = get_card(client, owner, cards[0])
    assert (card["bid_value"], card["assignee_id"]) == ("975.00", str(owner.user_id))


def test_kept_card_gains_the_challenge_deadline_that_it_lacked(client, owner, cards, merge_tenders):
    deadline = cards[1]["notice"]["proposal_deadline"]
    post_move(client, owner, cards[0], "analysis")
    patch_card(client, owner, cards[1], challenge_deadline=deadline)

    merge_tenders()

    assert get_card(client, owner, cards[0])["challenge_deadline"] == deadline


def test_both_bids_stay_readable(client, owner, cards, merge_tenders):
    post_move(client, owner, cards[0], "submitted", bid_value="910.00")
    patch_card(client, owner, cards[1], bid_value="975.00")

    merge_tenders()

    card = get_card(client, owner, cards[0])
    assert (card["bid_value"], card["merged_cards"][0]["bid_value"]) == ("910.00", "975.00")


def test_field_changes_of_both_cards_end_in_the_kept_value(client, owner, cards, merge_tenders):
    post_move(client, owner, cards[0], "submitted", bid_value="910.00")
    patch_card(client, owner, cards[1], bid_value="975.00")

    merge_tenders()

    changes = get_card(client, owner, cards[0])["field_changes"]
    assert [change["new_value"] for change in changes] == ["975.00", "910.00"]


def test_history_has_both_cards_and_ends_in_the_kept_stage(client, owner, cards, merge_tenders):
    post_move(client, owner, cards[0], "preparing")
    post_move(client, owner, cards[1], "analysis")

    merge_tenders()

    expected_stages = ["monitoring", "analysis", "monitoring", "preparing"]
    assert get_logged_stages(get_card(client, owner, cards[0])) == expected_stages


def test_reopening_returns_to_the_previous_stage_of_the_kept_card(
    client, owner, cards, merge_tenders
):
    preparing_card = post_move(client, owner, cards[0], "preparing").json()["opportunity"]
    post_move(client, owner, preparing_card, "lost")
    post_move(client, owner, cards[1], "analysis")
    merge_tenders()

    assert post_reopen(client, owner, cards[0]).json()["stage"] == "preparing"


def test_move_queued_for_the_other_card_applies_to_the_kept_one(
    client, owner, cards, merge_tenders
):
    post_move(client, owner, cards[0], "analysis")
    merge_tenders()

    post_move(client, owner, cards[1], "preparing")

    assert get_card(client, owner, cards[0])["stage"] == "preparing"


def test_merged_card_cannot_be_deleted(client, owner, cards, merge_tenders):
    merge_tenders()

    response = client.delete(f"/opportunities/{cards[0]['id']}", headers=owner.headers)

    assert get_error(response) == (409, "opportunity_has_moves")


def test_cards_of_two_organizations_stay_apart(client, owner, other_owner, merge_tenders):
    first_card = post_card(client, owner, FIRST_ID).json()
    second_card = post_card(client, other_owner, SECOND_ID).json()

    merge_tenders()

    cards = list_cards(client, owner) + list_cards(client, other_owner)
    assert [card["id"] for card in cards] == [first_card["id"], second_card["id"]]


@pytest.mark.parametrize("dismissed_id", [FIRST_ID, SECOND_ID])
def test_dismissal_of_either_match_holds(session, owner, merge_tenders, dismissed_id):
    for notice_id in (FIRST_ID, SECOND_ID):
        state = MatchState.DISMISSED if notice_id == dismissed_id else MatchState.NEW
        create_match(session, owner.org_id, notice_id, state=state)

    merge_tenders()

    assert session.scalars(select(Match.state)).all() == ["dismissed"]


def test_annotations_of_both_tenders_are_listed(client, owner, merge_tenders):
    for notice_id in (FIRST_ID, SECOND_ID):
        path = f"/notices/{notice_id}/annotations"
        client.post(path, json={"body": notice_id}, headers=owner.headers)

    merge_tenders()

    threads = client.get(path, headers=owner.headers).json()["items"]
    assert [thread["body"] for thread in threads] == [SECOND_ID, FIRST_ID]


def test_shares_of_both_tenders_show_one_notice(client, owner, analyst, merge_tenders):
    for notice_id in (FIRST_ID, SECOND_ID):
        body = {"to_users": [str(analyst.user_id)]}
        client.post(f"/notices/{notice_id}/shares", json=body, headers=owner.headers)

    merge_tenders()

    first, second = client.get("/shares", headers=analyst.headers).json()["items"]
    assert first["notice"] == second["notice"]
