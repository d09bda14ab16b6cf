"""What ingestion, merging, export and deletion do to a sheet."""

from dataclasses import replace

import pytest
from sqlalchemy import delete, func, select, update

from certame.ingestion.detail_store import store_details
from certame.ingestion.items import load_items
from certame.ingestion.records import NoticeDetails
from certame.ingestion.tender_merging import merge_tenders
from certame.notices.models import Notice
from certame.organizations.models import Organization
from certame.price_sheets.models import LotBid, PriceLine, PricingDefaults, SheetChange
from tests.board_requests import get_card, post_move
from tests.factories import get_tender_id
from tests.price_sheets.sheet_requests import (
    add_item_card,
    get_line,
    get_sheet,
    list_values,
    post_edit,
    price_items,
    put_line,
)


@pytest.fixture
def kept_card(client, session, owner):
    card = add_item_card(client, session, owner)
    post_move(client, owner, card, "preparing")
    return card


@pytest.fixture
def merge_cards(session, card, kept_card):
    def merge_cards():
        merged_id, kept_id = (get_tender_id(session, row["notice_id"]) for row in (card, kept_card))
        statement = update(Notice).filter_by(tender_id=merged_id)
        session.execute(statement.values(tender_id=kept_id, is_listed=False))
        merge_tenders(session, merged_id, kept_id)

    return merge_cards


def test_cancelled_item_leaves_the_bid_value(client, session, owner, card):
    price_items(client, owner, card)
    first_item, *items = load_items(session, [card["notice_id"]])[card["notice_id"]]
    details = NoticeDetails(items=[replace(first_item, is_cancelled=True), *items])

    store_details(session, {card["notice_id"]: details})

    assert get_card(client, owner, card)["bid_value"] == "1100.00"
    assert get_line(client, owner, card, 1)["warnings"] == ["item_cancelled"]


def test_kept_card_gains_the_only_sheet(client, owner, card, kept_card, merge_cards):
    price_items(client, owner, card, lot="1")
    post_edit(client, owner, card, lots=[{"name": "1", "final_total": "1900"}])

    merge_cards()

    assert list_values(get_sheet(client, owner, kept_card), "price") == ["9.05", "22.61", "45.24"]
    assert get_card(client, owner, kept_card)["bid_value"] == "1899.98"


def test_two_sheets_are_joined_and_differing_values_are_shown(
    client, owner, card, kept_card, merge_cards
):
    put_line(client, owner, kept_card, 1, unit_price="11")
    price_items(client, owner, card, brand="X")

    merge_cards()

    sheet = get_sheet(client, owner, card)
    assert list_values(sheet, "unit_price") == ["11.00", "25.00", "50.00"]
    assert list_values(sheet, "brand") == ["X", "X", "X"]
    assert list_values(sheet, "merged_values") == [{"unit_price": "10.00"}, None, None]
    assert get_card(client, owner, kept_card)["bid_value"] == "2200.00"


def test_price_of_another_item_with_the_same_number_is_not_taken(
    client, owner, card, kept_card, merge_cards
):
    put_line(client, owner, kept_card, 2, brand="X")
    put_line(client, owner, card, 1, description="Balde", unit_price="8")

    merge_cards()

    line = get_line(client, owner, kept_card, 1)
    assert line["unit_price"] is None
    assert line["merged_values"] == {"description": "Balde", "unit_price": "8.00"}


def test_differing_final_total_is_shown_until_dismissed(
    client, owner, card, kept_card, merge_cards
):
    for row, total in ((card, "1900.00"), (kept_card, "2000.00")):
        price_items(client, owner, row, lot="1")
        post_edit(client, owner, row, lots=[{"name": "1", "final_total": total}])

    merge_cards()

    assert get_line(client, owner, card, 1)["merged_values"] == {"final_total": "1900.00"}
    assert put_line(client, owner, card, 1, dismisses_merged_values=True).json()["warnings"] == []


def test_export_has_what_the_user_typed(client, owner, analyst, card):
    put_line(client, analyst, card, 1, unit_price="9.05")
    put_line(client, owner, card, 2, unit_price="20")

    changes = client.get("/me/export", headers=analyst.headers).json()["sheet_changes"]

    assert [change["new_values"] for change in changes] == [{"unit_price": "9.05"}]


def test_sheet_is_deleted_with_its_organization(client, session, owner, card):
    client.patch("/pricing-defaults", json={"tax_percent": "8"}, headers=owner.headers)
    price_items(client, owner, card, lot="1")
    post_edit(client, owner, card, lots=[{"name": "1", "final_total": "1900"}])

    session.execute(delete(Organization).filter_by(id=owner.org_id))

    models = (PriceLine, LotBid, SheetChange, PricingDefaults)
    assert [session.scalar(select(func.count()).select_from(model)) for model in models] == [0] * 4
