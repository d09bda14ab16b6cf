"""The entries that follow a submission: the session, the tasks and the end of the contract."""

from datetime import date

import pytest

from certame.board.models import Stage
from certame.notices.models import NoticeStatus
from tests.factories import create_opportunity
from tests.notice_factories import create_notice
from tests.reminders.times import parse_time
from tests.task_requests import add_task


@pytest.fixture
def notice(session):
    deadline = parse_time("2027-01-18T09:00")
    return create_notice(session, proposal_deadline=deadline, is_price_registration=False)


@pytest.fixture
def card(session, owner, notice):
    return create_opportunity(session, owner.org_id, notice.id, stage=Stage.SUBMITTED, bid_value=1)


@pytest.fixture
def list_entries(client, owner, time_machine):
    """Return a function that gives the Owner's entries at a Brasília time."""

    def list_entries(local_time):
        time_machine.move_to(parse_time(local_time), tick=False)
        return client.get("/agenda", headers=owner.headers).json()["items"]

    return list_entries


def test_submitted_card_keeps_its_session(card, list_entries):
    [entry] = list_entries("2027-01-17T12:00")

    assert (entry["kind"], entry["stage"]) == ("proposal_deadline", "submitted")


@pytest.mark.parametrize("status", [NoticeStatus.OPEN, NoticeStatus.CLOSED])
def test_session_stays_until_the_end_of_its_day(notice, card, list_entries, status):
    notice.status = status

    assert len(list_entries("2027-01-18T09:00")) == len(list_entries("2027-01-18T23:59")) == 1
    assert list_entries("2027-01-19T00:00") == []


def test_suspended_session_is_omitted(notice, card, list_entries):
    notice.status = NoticeStatus.SUSPENDED

    assert list_entries("2027-01-18T10:00") == []


def test_card_without_a_bid_has_no_session(card, list_entries):
    card.stage = Stage.PREPARING

    assert list_entries("2027-01-18T10:00") == []


@pytest.mark.parametrize("stage", [Stage.SUBMITTED, Stage.AWARDED, Stage.LOST])
def test_task_is_listed_with_its_card(client, owner, card, list_entries, stage):
    card.stage = stage
    values = {"due_at": "2027-01-21T21:00:00Z", "assignee_id": str(owner.user_id)}
    task = add_task(client, owner, card.id, title="Recurso", **values)

    [entry] = list_entries("2027-01-20T12:00")

    assert entry == entry | {
        "kind": "task",
        "task_id": task["id"],
        "task_title": "Recurso",
        "title": "Materiais de limpeza",
        "assignee_name": task["assignee_name"],
        "due_at": "2027-01-21T21:00:00Z",
        "opportunity_id": str(card.id),
    }


def test_overdue_task_stays_for_30_days(client, owner, card, list_entries):
    add_task(client, owner, card.id, due_at="2027-01-21T18:00-03:00")

    assert len(list_entries("2027-02-20T23:59")) == 1
    assert list_entries("2027-02-21T00:00") == []


@pytest.mark.parametrize("values", [{"is_done": True}, {"due_at": None}], ids=str)
def test_done_or_undated_task_is_omitted(client, owner, card, list_entries, values):
    add_task(client, owner, card.id, **{"due_at": "2027-01-21T18:00-03:00"} | values)

    assert list_entries("2027-01-20T12:00") == []


def test_task_of_a_dropped_card_is_omitted(client, owner, card, list_entries):
    add_task(client, owner, card.id, due_at="2027-01-21T18:00-03:00")
    card.stage = Stage.DROPPED

    assert list_entries("2027-01-20T12:00") == []


def test_tasks_of_one_time_keep_their_order_across_pages(client, owner, card, time_machine):
    time_machine.move_to(parse_time("2027-01-20T12:00"), tick=False)
    expected_titles = [f"Tarefa {number}" for number in range(42)]
    for title in expected_titles:
        add_task(client, owner, card.id, title=title, due_at="2027-01-21T18:00-03:00")

    first_page = client.get("/agenda", headers=owner.headers).json()
    parameters = {"cursor": first_page["next_cursor"]}
    second_page = client.get("/agenda", params=parameters, headers=owner.headers).json()

    entries = first_page["items"] + second_page["items"]
    assert [entry["task_title"] for entry in entries] == expected_titles


@pytest.mark.parametrize(
    ("is_price_registration", "expected_kind"), [(False, "contract_end"), (True, "register_end")]
)
def test_end_date_is_listed_until_its_last_day(
    notice, card, list_entries, is_price_registration, expected_kind
):
    notice.is_price_registration = is_price_registration
    card.stage, card.contract_end_date = Stage.AWARDED, date(2028, 1, 31)

    [entry] = list_entries("2028-01-31T23:59")

    assert (entry["kind"], entry["due_date"], entry["due_at"]) == (
        expected_kind,
        "2028-01-31",
        None,
    )
    assert list_entries("2028-02-01T00:00") == []


def test_end_date_of_a_reopened_card_is_omitted(card, list_entries):
    card.contract_end_date = date(2028, 1, 31)

    assert list_entries("2027-06-01T12:00") == []
