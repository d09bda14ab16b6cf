import pytest
from sqlalchemy import select

from certame.reminders.deadlines import send_proposal_reminders
from certame.reminders.models import SentReminder
from tests.alerts.factories import read_alerts
from tests.factories import create_actor, create_match, create_opportunity, create_user
from tests.notice_factories import create_duplicate, create_notice
from tests.reminders.times import parse_time


@pytest.fixture
def notice(session):
    return create_notice(session, proposal_deadline=parse_time("2027-01-18T09:00"))


@pytest.fixture
def card(session, owner, notice):
    return create_opportunity(session, owner.org_id, notice.id)


def test_reminders_are_sent_once_at_72_and_at_24_hours(card, run_reminders):
    assert run_reminders("2027-01-15T08:59:59") == []
    assert run_reminders("2027-01-15T09:00") == ["Prazo em até 72 h"]
    assert run_reminders("2027-01-17T08:59:59") == []
    assert run_reminders("2027-01-17T09:00") == ["Prazo em até 24 h"]
    assert run_reminders("2027-01-18T08:59") == []


def test_reminder_states_the_deadline_in_each_language_and_opens_the_card(
    session, settings, card, run_reminders
):
    create_actor(session, settings, org_id=card.org_id, user=create_user(session, language="en"))

    run_reminders("2027-01-15T09:00")

    title, agency = "Materiais de limpeza", "Município de Botucatu"
    assert {(alert.body, alert.opportunity_id) for alert in read_alerts(session)} == {
        (f"{title}\nPropostas até 18 jan, 09:00 (Brasília)\n{agency}", card.id),
        (f"{title}\nProposals until 18 Jan, 09:00 (Brasília)\n{agency}", card.id),
    }


def test_reminder_names_the_buying_unit(session, notice, card, run_reminders):
    notice.agency, notice.unit_name = "Comando da Marinha", "Base Naval de Natal"

    run_reminders("2027-01-15T09:00")

    assert read_alerts(session)[0].details.endswith("Comando da Marinha · Base Naval de Natal")


def test_after_downtime_only_the_most_urgent_reminder_is_sent(card, run_reminders):
    assert run_reminders("2027-01-18T07:00") == ["Prazo em até 24 h"]


def test_nothing_is_sent_once_the_deadline_has_passed(card, run_reminders):
    assert run_reminders("2027-01-18T09:00") == []


@pytest.mark.parametrize("stage", ["submitted", "awarded", "lost", "dropped"])
def test_card_past_preparing_gets_no_reminder(card, run_reminders, stage):
    card.stage = stage

    assert run_reminders("2027-01-17T09:00") == []


def test_match_without_a_card_gets_no_reminder(session, owner, notice, run_reminders):
    create_match(session, owner.org_id, notice.id)

    assert run_reminders("2027-01-17T09:00") == []


def test_suspended_notice_is_reminded_only_after_it_resumes(notice, card, run_reminders):
    notice.status = "suspended"
    assert run_reminders("2027-01-15T09:00") == []

    notice.status = "challenged"
    assert run_reminders("2027-01-16T09:00") == ["Prazo em até 72 h"]


def test_moved_deadline_reschedules_the_reminders(notice, card, run_reminders):
    run_reminders("2027-01-15T09:00")

    notice.proposal_deadline = parse_time("2027-01-25T09:00")

    assert run_reminders("2027-01-17T09:00") == []
    assert run_reminders("2027-01-22T09:00") == ["Prazo em até 72 h"]


def test_duplicate_records_are_reminded_once(session, notice, card, run_reminders):
    create_duplicate(session, notice.id, proposal_deadline=notice.proposal_deadline)

    assert run_reminders("2027-01-17T09:00") == ["Prazo em até 24 h"]


def test_second_worker_skips_a_claimed_reminder_and_takes_over_after_a_kill(
    services, card, run_reminders, time_machine
):
    time_machine.move_to(parse_time("2027-01-17T09:00"), tick=False)
    with services.session_factory() as first_worker_session:
        assert send_proposal_reminders(first_worker_session) == 1
        assert run_reminders("2027-01-17T09:00") == []

    assert run_reminders("2027-01-17T09:01") == ["Prazo em até 24 h"]


@pytest.mark.parametrize(
    ("challenge_date", "reminder_date"),
    [
        ("2027-01-13", "2027-01-12"),
        ("2027-01-11", "2027-01-08"),
        ("2027-04-22", "2027-04-20"),
        ("2027-07-12", "2027-07-08"),
        ("2027-04-15", "2027-04-13"),
    ],
    ids=[
        "midweek",
        "after_weekend",
        "after_national_holiday",
        "after_state_holiday",
        "after_municipal_holiday",
    ],
)
def test_challenge_reminder_is_sent_on_the_morning_of_the_previous_business_day(
    notice, card, run_reminders, challenge_date, reminder_date
):
    notice.proposal_deadline = parse_time("2027-12-01T09:00")
    notice.challenge_deadline = parse_time(f"{challenge_date}T23:59")

    assert run_reminders(f"{reminder_date}T07:59:59") == []
    assert run_reminders(f"{reminder_date}T08:00") == ["Prazo de impugnação"]
    assert run_reminders(f"{challenge_date}T08:00") == []


@pytest.mark.parametrize(
    ("local_time", "expected_count"),
    [("2027-01-11T23:59", 0), ("2027-01-13T16:59", 1), ("2027-01-13T17:00", 0)],
)
def test_challenge_reminder_stays_due_until_its_deadline(
    notice, card, run_reminders, local_time, expected_count
):
    notice.challenge_deadline = parse_time("2027-01-13T17:00")

    assert len(run_reminders(local_time)) == expected_count


@pytest.mark.parametrize(
    ("is_estimated", "expected_text"),
    [
        (True, "Até 13 jan (estimativa; confira no edital)"),
        (False, "Até 13 jan, 23:59 (Brasília)"),
    ],
)
def test_only_an_estimated_challenge_deadline_is_labelled(
    session, notice, card, run_reminders, is_estimated, expected_text
):
    notice.challenge_deadline = parse_time("2027-01-13T23:59")
    notice.is_challenge_deadline_estimated = is_estimated

    run_reminders("2027-01-12T08:00")

    assert read_alerts(session)[0].body.splitlines()[1] == expected_text


def test_records_of_past_deadlines_are_removed(session, card, run_reminders):
    run_reminders("2027-01-17T09:00")

    run_reminders("2027-02-26T09:00")

    assert session.scalars(select(SentReminder)).all() == []
