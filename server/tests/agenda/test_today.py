from datetime import date, datetime

import pytest

from certame.core.clock import BRASILIA_TIMEZONE
from tests.factories import create_document, create_opportunity
from tests.notice_factories import create_notice
from tests.task_requests import add_task


@pytest.fixture(autouse=True)
def monday_morning(time_machine):
    time_machine.move_to("2027-01-11T08:00:00-03:00")


@pytest.fixture
def list_today(client, owner):
    return lambda: client.get("/agenda/today", headers=owner.headers).json()["items"]


def add_card(session, org_id, day, hour):
    deadline = datetime(2027, 1, day, hour, tzinfo=BRASILIA_TIMEZONE)
    return create_opportunity(
        session, org_id, create_notice(session, proposal_deadline=deadline).id
    )


def test_deadlines_end_at_midnight_in_brasilia(session, owner, list_today):
    card = add_card(session, owner.org_id, day=11, hour=23)
    add_card(session, owner.org_id, day=12, hour=0)

    assert [entry["opportunity_id"] for entry in list_today()] == [str(card.id)]


def test_tasks_are_listed_when_due_today_or_overdue(client, session, owner, list_today):
    card = add_card(session, owner.org_id, day=29, hour=9)
    for title, day in (("Amanhã", 12), ("Hoje", 11), ("Ontem", 10)):
        add_task(client, owner, card.id, title=title, due_at=f"2027-01-{day}T15:00:00-03:00")

    assert [entry["task_title"] for entry in list_today()] == ["Ontem", "Hoje"]


@pytest.mark.parametrize(("day", "expected_count"), [(10, 1), (18, 1), (19, 0)])
def test_document_is_listed_from_a_week_before_its_expiry(
    session, owner, list_today, day, expected_count
):
    create_document(session, owner.org_id, expires_at=date(2027, 1, day))

    assert len(list_today()) == expected_count


def test_organization_of_another_user_is_omitted(session, other_owner, list_today):
    add_card(session, other_owner.org_id, day=11, hour=15)

    assert list_today() == []
