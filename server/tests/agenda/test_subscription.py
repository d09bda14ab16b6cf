import re

import pytest
from sqlalchemy import select
from structlog.testing import capture_logs

from certame.accounts.models import CalendarToken, Language, User
from certame.agenda.subscriptions import READ_LIMIT, UNKNOWN_TOKEN_LIMIT
from certame.board.models import Stage
from tests.factories import PASSWORD, create_opportunity
from tests.notice_factories import create_notice
from tests.reminders.times import parse_time
from tests.responses import get_error
from tests.task_requests import add_task, patch_task

PATH = "/agenda/subscription"


@pytest.fixture(autouse=True)
def fixed_clock(time_machine):
    time_machine.move_to(parse_time("2027-01-11T12:00"), tick=False)


@pytest.fixture
def card(session, owner):
    notice = create_notice(session, proposal_deadline=parse_time("2027-01-18T09:00"))
    return create_opportunity(session, owner.org_id, notice.id)


@pytest.fixture
def url(client, analyst):
    return client.post(PATH, headers=analyst.headers).json()["url"]


def get_token(url):
    return url.rpartition("/")[2].removesuffix(".ics")


def read_values(client, url, name):
    """Return the value of the property `name` in each event."""
    text = client.get(url).text.replace("\r\n ", "").partition("BEGIN:VEVENT")[2]
    return re.findall(rf"^{name}:(.*)\r$", text, re.MULTILINE)


def test_calendar_is_read_without_a_sign_in_and_is_not_cached(client, url):
    response = client.get(url)

    assert response.headers["Content-Type"] == "text/calendar; charset=utf-8"
    assert response.headers["Cache-Control"] == "no-store"
    assert response.text.startswith("BEGIN:VCALENDAR\r\nVERSION:2.0\r\n")


def test_task_event_names_its_tender_and_its_company(client, owner, card, url):
    add_task(client, owner, card.id, title="Cotar frete", due_at="2027-01-12T18:00-03:00")

    assert read_values(client, url, "SUMMARY") == [
        "Tarefa: Cotar frete",
        "Propostas: Materiais de limpeza",
    ]
    assert read_values(client, url, "DESCRIPTION")[0] == (
        r"Materiais de limpeza\nMunicípio de Botucatu\nAlvorada Higiene Ltda"
    )


def test_calendar_is_in_the_language_of_its_user(client, session, analyst, card, url):
    session.get_one(User, analyst.user_id).language = Language.ENGLISH
    card.stage = Stage.SUBMITTED

    assert read_values(client, url, "SUMMARY") == ["Session: Materiais de limpeza"]


def test_events_keep_their_uids_when_they_change(client, owner, card, url):
    task = add_task(client, owner, card.id, due_at="2027-01-12T18:00-03:00")

    patch_task(client, owner, task, title="Outra", due_at="2027-01-13T18:00-03:00")
    card.stage = Stage.SUBMITTED

    assert read_values(client, url, "UID") == [
        f"task-{task['id']}@certame",
        f"proposal_deadline-{card.id}@certame",
    ]


def test_calendar_has_more_than_a_page_of_the_agenda(client, owner, card, url):
    for _ in range(45):
        add_task(client, owner, card.id, due_at="2027-01-12T18:00-03:00")

    assert len(set(read_values(client, url, "UID"))) == 46


def test_calendar_loses_an_organization_with_its_membership(client, owner, analyst, card, url):
    client.delete(f"/members/{analyst.member_id}", headers=owner.headers)

    assert client.get(url).status_code == 200
    assert read_values(client, url, "UID") == []


def test_subscription_reports_its_last_read(client, analyst, url):
    client.get(url)

    assert client.get(PATH, headers=analyst.headers).json() == {
        "is_active": True,
        "created_at": "2027-01-11T15:00:00Z",
        "last_read_at": "2027-01-11T15:00:00Z",
    }


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("DELETE", PATH, None),
        ("POST", PATH, None),
        ("PUT", "/me/password", {"current_password": PASSWORD, "new_password": "outra-senha"}),
        ("POST", "/me/deletion", {"password": PASSWORD}),
    ],
    ids=["revocation", "new address", "new password", "account deletion"],
)
def test_address_is_revoked(client, analyst, url, method, path, body):
    client.request(method, path, json=body, headers=analyst.headers)

    assert get_error(client.get(url)) == (404, "calendar_not_found")


def test_revocation_leaves_the_address_of_a_teammate(client, owner, url):
    client.delete(PATH, headers=owner.headers)

    assert client.get(url).status_code == 200


def test_token_is_not_stored_logged_or_exported(client, session, analyst, url):
    with capture_logs() as logs:
        client.get(url)

    stored_row = session.execute(select(*CalendarToken.__table__.columns)).one()
    export = client.get("/me/export", headers=analyst.headers)
    assert logs[0]["route"] == "/calendars/{token}.ics"
    assert len(export.json()["calendar_subscriptions"]) == 1
    assert get_token(url) not in f"{stored_row} {logs} {export.text}"


def test_reads_of_one_address_are_limited(client, url):
    statuses = [client.get(url).status_code for _ in range(READ_LIMIT.max_attempt_count + 1)]

    assert statuses[-2:] == [200, 429]


def test_reads_of_unknown_addresses_have_a_separate_limit(client, url):
    numbers = range(UNKNOWN_TOKEN_LIMIT.max_attempt_count + 1)

    statuses = [client.get(f"/calendars/{number}.ics").status_code for number in numbers]

    assert statuses[-2:] == [404, 429]
    assert client.get(url).status_code == 200
