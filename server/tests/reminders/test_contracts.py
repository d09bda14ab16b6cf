from datetime import date

import pytest

from certame.board.models import Stage
from tests.alerts.factories import read_alerts
from tests.factories import create_opportunity
from tests.notice_factories import create_notice

REMINDER = ["Contrato a vencer"]


@pytest.fixture
def notice(session):
    return create_notice(session, is_price_registration=False)


@pytest.fixture
def card(session, owner, notice):
    values = {"stage": Stage.AWARDED, "awarded_value": 1, "contract_end_date": date(2027, 6, 30)}
    return create_opportunity(session, owner.org_id, notice.id, **values)


def test_reminders_are_sent_once_60_and_7_days_before(card, run_reminders):
    assert run_reminders("2027-05-01T07:59") == []
    assert run_reminders("2027-05-01T08:00") == REMINDER
    assert run_reminders("2027-06-22T08:00") == []
    assert run_reminders("2027-06-23T08:00") == REMINDER
    assert run_reminders("2027-06-30T08:00") == []


def test_reminder_names_a_price_register_and_its_last_day(session, notice, card, run_reminders):
    notice.is_price_registration = True

    assert run_reminders("2027-05-01T08:00") == ["Ata a vencer"]
    assert read_alerts(session)[0].details.startswith("Vigência até 30 jun\n")


def test_extended_contract_is_reminded_again(card, run_reminders):
    run_reminders("2027-06-23T08:00")

    card.contract_end_date = date(2027, 9, 30)

    assert run_reminders("2027-08-01T08:00") == REMINDER


def test_ended_contract_is_not_reminded(card, run_reminders):
    assert run_reminders("2027-07-01T08:00") == []


def test_reopened_card_is_not_reminded(card, run_reminders):
    card.stage = Stage.SUBMITTED

    assert run_reminders("2027-05-01T08:00") == []
