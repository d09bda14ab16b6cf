"""The proposal deadline is Monday, 25 January 2027, so the estimate is the 20th."""

import pytest

from certame.ingestion.detail_store import store_details
from certame.ingestion.records import NoticeDetails
from certame.reminders.deadlines import send_challenge_reminders
from dev.pdf import build_pdf
from tests.alerts.factories import read_alerts
from tests.factories import create_opportunity
from tests.portal_payloads import (
    build_control_number,
    build_pncp_notice,
    build_pncp_update,
    load_notice,
    store_payloads,
)
from tests.reminders.times import parse_time
from tests.summaries.test_summaries import build_attachment, run_jobs

NOTICE_ID = build_control_number()
FIVE_DAY_TERM = "Cabe impugnação até 5 (cinco) dias úteis antes da sessão."
STATED_DATE = "Limite para impugnação: 19/01/2027, às 17h."
ESTIMATE = ("2027-01-21T02:59:00Z", "estimate", True)
USER_DEADLINE = "2027-01-14T20:00:00Z"


@pytest.fixture(autouse=True)
def clock(time_machine):
    time_machine.move_to(parse_time("2027-01-11T10:00"))


@pytest.fixture(autouse=True)
def card(clock, session, owner):
    store_payloads(session, build_pncp_notice(dataEncerramentoProposta="2027-01-25T09:00:00"))
    return create_opportunity(session, owner.org_id, NOTICE_ID)


@pytest.fixture
def read_edital(session, services):
    def read_edital(text):
        load_notice(session).attachments = [build_attachment(services, build_pdf([text]))]
        session.commit()
        run_jobs(services)
        session.expire_all()

    return read_edital


@pytest.fixture
def get_deadline(client, owner):
    def get_deadline(actor=owner):
        notice = client.get(f"/notices/{NOTICE_ID}", headers=actor.headers).json()
        return (
            notice["challenge_deadline"],
            notice["challenge_deadline_source"],
            notice["is_challenge_deadline_estimated"],
        )

    return get_deadline


@pytest.fixture
def set_deadline(client, owner, card):
    return lambda deadline, **fields: client.patch(
        f"/opportunities/{card.id}",
        json={"challenge_deadline": deadline, **fields},
        headers=owner.headers,
    )


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (FIVE_DAY_TERM, ("2027-01-19T02:59:00Z", "document", True)),
        ("Cabe impugnação até 2 dias antes da sessão.", ("2027-01-23T02:59:00Z", "document", True)),
        (f"{STATED_DATE}\n{FIVE_DAY_TERM}", ("2027-01-19T20:00:00Z", "document", False)),
        ("Limite para impugnação: 15/12/2026, às 17h.", ESTIMATE),
        ("O prazo de entrega é de 10 (dez) dias.", ESTIMATE),
    ],
)
def test_deadline_follows_the_edital(read_edital, get_deadline, text, expected):
    read_edital(text)

    assert get_deadline() == expected


def test_postponed_session_keeps_the_term_and_drops_the_date(session, read_edital, get_deadline):
    read_edital(f"{STATED_DATE}\n{FIVE_DAY_TERM}")

    store_payloads(session, build_pncp_update(dataEncerramentoProposta="2027-01-28T09:00:00"))

    assert get_deadline() == ("2027-01-22T02:59:00Z", "document", True)


def test_portal_date_precedes_the_edital(session, read_edital, get_deadline):
    details = NoticeDetails(challenge_deadline=parse_time("2027-01-21T10:00"))
    store_details(session, {NOTICE_ID: details})

    read_edital(STATED_DATE)

    assert get_deadline() == ("2027-01-21T13:00:00Z", "portal", False)


def test_user_date_shows_on_the_card_notice_agenda_and_dashboard(
    client, owner, set_deadline, get_deadline
):
    card = set_deadline("2027-01-14T17:00:00-03:00").json()

    agenda = client.get("/agenda", headers=owner.headers).json()["items"]
    upcoming = client.get("/dashboard", headers=owner.headers).json()["upcoming_deadlines"]
    assert card["notice"]["challenge_deadline"] == USER_DEADLINE
    assert get_deadline() == (USER_DEADLINE, "user", False)
    assert agenda[0]["due_at"] == USER_DEADLINE
    assert (upcoming[0]["at"], upcoming[0]["is_estimated"]) == (USER_DEADLINE, False)


def test_reminder_uses_the_user_date(session, set_deadline, time_machine):
    set_deadline(USER_DEADLINE)
    time_machine.move_to(parse_time("2027-01-13T08:00"))

    send_challenge_reminders(session)

    assert read_alerts(session)[0].body.splitlines()[1] == "Até 14 jan, 17:00 (Brasília)"


def test_user_date_is_hidden_from_other_organizations(set_deadline, get_deadline, other_owner):
    set_deadline(USER_DEADLINE)

    assert get_deadline(other_owner) == ESTIMATE


def test_cleared_user_date_restores_the_estimate_and_is_recorded(set_deadline, get_deadline):
    set_deadline(USER_DEADLINE)

    changes = set_deadline(None).json()["field_changes"]

    assert get_deadline() == ESTIMATE
    assert [change["old_value"] for change in changes] == [None, "2027-01-14T20:00:00+00:00"]


def test_stale_edit_of_the_user_date_is_a_conflict(set_deadline):
    set_deadline(USER_DEADLINE)

    response = set_deadline("2027-01-15T20:00:00Z", previous={"challenge_deadline": None})

    assert response.json()["code"] == "edit_conflict"


@pytest.mark.parametrize(
    ("deadline", "expected_code"),
    [
        ("2027-01-26T12:00:00Z", "challenge_after_proposals"),
        ("2026-01-14T12:00:00Z", "challenge_before_publication"),
    ],
)
def test_user_date_outside_the_tender_is_rejected(set_deadline, deadline, expected_code):
    assert set_deadline(deadline).json()["code"] == expected_code
