"""A past month keeps its values when two cards are merged."""

import pytest

from certame.board.merging import merge_opportunities
from certame.notices.models import Notice
from tests.board_requests import patch_card
from tests.dashboard.dashboard_requests import get_dashboard

JANUARY, FEBRUARY = "2027-01-15T12:00-03:00", "2027-02-15T12:00-03:00"


@pytest.fixture
def merge_cards(session):
    def merge_cards(*cards):
        tender_ids = [session.get_one(Notice, card["notice_id"]).tender_id for card in cards]
        merge_opportunities(session, *tender_ids)

    return merge_cards


@pytest.fixture
def list_awarded_values(client, owner):
    months = ("2027-01", "2027-02")
    return lambda: [get_dashboard(client, owner, month=month)["awarded_value"] for month in months]


def test_later_reason_of_the_other_card_leaves_a_past_reason(
    client, owner, close_card, merge_cards
):
    lost_card = close_card("lost", at=JANUARY, reason="Prazo")

    merge_cards(lost_card, close_card("dropped", at=FEBRUARY, reason="Duplicada"))

    reasons = get_dashboard(client, owner, month="2027-01")["loss_reasons"]
    assert [reason["text"] for reason in reasons] == ["Prazo"]


def test_later_edit_of_the_other_card_leaves_a_past_value(
    client, owner, close_card, merge_cards, list_awarded_values
):
    card = close_card("awarded", "300", at="2027-01-10T12:00-03:00")
    kept_card = close_card("awarded", "500", at=JANUARY)
    patch_card(client, owner, card, awarded_value="310")

    merge_cards(card, kept_card)

    assert list_awarded_values() == ["500", "0"]


def test_month_before_the_kept_card_has_the_value_of_the_other(
    close_card, merge_cards, list_awarded_values
):
    merge_cards(close_card("awarded", "300", at=JANUARY), close_card("awarded", "500", at=FEBRUARY))

    assert list_awarded_values() == ["300", "500"]


def test_second_merge_keeps_the_values_of_the_first(close_card, merge_cards, list_awarded_values):
    card = close_card("awarded", "500", at=FEBRUARY)
    merge_cards(close_card("awarded", "300", at=JANUARY), card)

    merge_cards(card, close_card("awarded", "700"))

    assert list_awarded_values() == ["300", "500"]
