import pytest

from certame.board.models import Stage
from certame.reminders.tasks import send_task_reminders
from tests.alerts.factories import read_alerts
from tests.factories import create_opportunity
from tests.notice_factories import create_notice
from tests.reminders.times import parse_time
from tests.task_requests import add_task, patch_task

REMINDER = ["Prazo de tarefa"]


@pytest.fixture
def card(session, owner):
    notice = create_notice(session, proposal_deadline=None)
    return create_opportunity(session, owner.org_id, notice.id, stage=Stage.SUBMITTED, bid_value=1)


@pytest.fixture
def task(client, owner, card):
    """Due at 06:30, before the reminders that wait for the morning."""
    return add_task(client, owner, card.id, due_at="2027-01-18T06:30-03:00", reminder_minutes=60)


def list_recipient_ids(session):
    return sorted(alert.user_id for alert in read_alerts(session))


def test_reminder_is_sent_once_at_its_time(task, run_reminders):
    assert run_reminders("2027-01-18T05:29:59") == []
    assert run_reminders("2027-01-18T05:30") == REMINDER
    assert run_reminders("2027-01-18T06:00") == []


def test_reminder_states_the_task_and_opens_its_card(session, card, task, run_reminders):
    run_reminders("2027-01-18T05:30")

    [alert] = read_alerts(session)
    assert (alert.kind, alert.opportunity_id) == ("task", card.id)
    assert alert.body == (
        "Enviar proposta readequada\nAté 18 jan, 06:30 (Brasília)\nMateriais de limpeza"
    )


def test_late_reminder_is_sent_until_the_due_time(task, run_reminders):
    assert run_reminders("2027-01-18T06:29") == REMINDER


def test_overdue_task_is_not_reminded(task, run_reminders):
    assert run_reminders("2027-01-18T06:30") == []


@pytest.mark.parametrize(
    "changes", [{"is_done": True}, {"reminder_minutes": None}, {"due_at": None}], ids=str
)
def test_edit_cancels_the_reminder(client, owner, task, run_reminders, changes):
    patch_task(client, owner, task, **changes)

    assert run_reminders("2027-01-18T05:30") == []


def test_reopened_task_is_reminded(client, owner, task, run_reminders):
    patch_task(client, owner, task, is_done=True)
    run_reminders("2027-01-18T05:30")

    patch_task(client, owner, task, is_done=False)

    assert run_reminders("2027-01-18T05:31") == REMINDER


def test_task_of_a_dropped_card_is_not_reminded(card, task, run_reminders):
    card.stage = Stage.DROPPED

    assert run_reminders("2027-01-18T05:30") == []


def test_moved_task_is_reminded_again(client, owner, task, run_reminders):
    run_reminders("2027-01-18T05:30")

    patch_task(client, owner, task, due_at="2027-01-18T08:30-03:00")

    assert run_reminders("2027-01-18T07:29") == []
    assert run_reminders("2027-01-18T07:30") == REMINDER


def test_renamed_task_is_not_reminded_again(client, owner, task, run_reminders):
    run_reminders("2027-01-18T05:30")

    patch_task(client, owner, task, title="Outra")

    assert run_reminders("2027-01-18T05:31") == []


def test_only_the_assignee_is_reminded(client, session, owner, analyst, task, run_reminders):
    patch_task(client, owner, task, assignee_id=str(analyst.user_id))

    run_reminders("2027-01-18T05:30")

    assert list_recipient_ids(session) == [analyst.user_id]


def test_unassigning_reminds_only_the_rest_of_the_team(
    client, session, owner, analyst, task, run_reminders
):
    patch_task(client, owner, task, assignee_id=str(analyst.user_id))
    run_reminders("2027-01-18T05:30")

    patch_task(client, owner, task, assignee_id=None)
    run_reminders("2027-01-18T05:31")

    assert list_recipient_ids(session) == sorted([owner.user_id, analyst.user_id])


def test_team_is_reminded_of_the_task_of_a_removed_member(
    client, session, owner, analyst, task, run_reminders
):
    patch_task(client, owner, task, assignee_id=str(analyst.user_id))
    client.delete(f"/members/{analyst.member_id}", headers=owner.headers)

    run_reminders("2027-01-18T05:30")

    assert list_recipient_ids(session) == [owner.user_id]


def test_second_worker_skips_a_claimed_task(services, task, time_machine):
    time_machine.move_to(parse_time("2027-01-18T05:30"), tick=False)

    with services.session_factory() as first, services.session_factory() as second:
        assert (send_task_reminders(first), send_task_reminders(second)) == (1, 0)
