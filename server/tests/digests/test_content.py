import re
from datetime import datetime

import pytest
from sqlalchemy import delete, update

from certame.accounts.models import Language, User
from certame.alerts.drafts import AlertContent
from certame.alerts.models import Alert, AlertKind
from certame.alerts.preferences import set_kind_enabled
from certame.core.clock import BRASILIA_TIMEZONE
from certame.organizations.models import Member, Organization
from tests.alerts.factories import store_alerts
from tests.digests.scheduling import add_match
from tests.factories import create_actor, create_document, create_opportunity, create_organization
from tests.notice_factories import create_notice
from tests.task_requests import add_task


def add_card(session, org_id, day, title="Uniformes"):
    deadline = datetime(2027, 1, day, 9, tzinfo=BRASILIA_TIMEZONE)
    notice = create_notice(session, title=title, proposal_deadline=deadline)
    return create_opportunity(session, org_id, notice.id)


def add_alert(session, org_id, template="suspended"):
    content = AlertContent(template=template, subject="Cadeiras")
    store_alerts(session, org_id, kind=AlertKind.STATUS_CHANGE, content=content)


@pytest.fixture
def full_digest(client, session, subscriber):
    """Give the subscriber one row of each kind."""
    org_id = subscriber.org_id
    add_match(session, org_id, "Pneus")
    card = add_card(session, org_id, day=11)
    add_task(client, subscriber, card.id, title="Cotar", due_at="2027-01-13T15:00:00-03:00")
    create_document(session, org_id, title="CND", expires_at="2027-01-08")
    add_alert(session, org_id)


@pytest.mark.usefixtures("full_digest")
@pytest.mark.parametrize(
    "expected",
    [
        "* Pneus\n  80 pontos · R$ 100.000,00\n  Município de Botucatu · SP · Propostas até 20 jan",
        "* Uniformes\n  Hoje · Propostas: 11 jan, 09:00\n",
        "* Cotar\n  Tarefa: 13 jan, 15:00\n  Uniformes\n",
        "* CND\n  Vencido · Último dia de validade: 8 jan\n",
        "* Cadeiras\n  Licitação suspensa\n",
    ],
)
def test_digest_states_each_kind_of_row(run_jobs, expected):
    assert expected in run_jobs()[0].text


@pytest.mark.usefixtures("full_digest")
@pytest.mark.parametrize(
    ("kind", "title"),
    [
        (AlertKind.NEW_MATCH, "Pneus"),
        (AlertKind.DEADLINE, "Uniformes"),
        (AlertKind.TASK, "Cotar"),
        (AlertKind.DOC_EXPIRY, "CND"),
        (AlertKind.STATUS_CHANGE, "Cadeiras"),
    ],
)
def test_disabled_kind_is_omitted(session, subscriber, run_jobs, kind, title):
    set_kind_enabled(session, subscriber.user_id, kind, is_enabled=False)

    titles = re.findall(r"\* (\w+)", run_jobs()[0].text)

    assert set(titles) == {"Pneus", "Uniformes", "Cotar", "CND", "Cadeiras"} - {title}


@pytest.mark.usefixtures("full_digest")
@pytest.mark.parametrize(
    "statement", [delete(Member), update(Organization).values(is_suspended=True)]
)
def test_unreadable_organization_is_omitted(session, run_jobs, statement):
    session.execute(statement)

    assert run_jobs() == []


@pytest.mark.usefixtures("full_digest")
def test_digest_follows_the_language_of_the_user(session, run_jobs):
    session.execute(update(User).values(language=Language.ENGLISH))

    assert run_jobs()[0].subject == "Your digest for 11 Jan: 1 new tender, 3 deadlines, 1 alert"


def test_rows_are_grouped_by_organization(session, settings, subscriber, other_owner, run_jobs):
    client_id = create_organization(session, legal_name="Boreal").id
    create_actor(session, settings, org_id=client_id, user=session.get(User, subscriber.user_id))
    add_match(session, client_id, "Arroz")
    add_match(session, subscriber.org_id, "Rodos")
    add_match(session, other_owner.org_id, "Pneus")

    names = re.findall(r"^(?:===|\*) (\w+)", run_jobs()[0].text, re.MULTILINE)

    assert names == ["Alvorada", "Rodos", "Boreal", "Arroz"]


@pytest.mark.parametrize(("day", "expected_count"), [(18, 1), (19, 0)])
def test_deadline_is_listed_from_a_week_before(session, subscriber, run_jobs, day, expected_count):
    add_card(session, subscriber.org_id, day)

    assert len(run_jobs()) == expected_count


def test_read_alert_is_omitted(session, subscriber, run_jobs):
    add_alert(session, subscriber.org_id)
    session.execute(update(Alert).values(read=True))

    assert run_jobs() == []


def test_reminder_does_not_repeat_the_agenda(session, subscriber, run_jobs):
    add_card(session, subscriber.org_id, day=11)
    add_alert(session, subscriber.org_id, "proposal_24_hours")

    assert run_jobs()[0].subject.endswith(": 1 prazo")


def test_long_section_links_to_the_other_rows(session, subscriber, run_jobs):
    for _ in range(10):
        add_match(session, subscriber.org_id)

    assert "Ver mais 2 no aplicativo: http" in run_jobs()[0].text


def test_sections_are_shorter_with_twenty_organizations(session, settings, subscriber, run_jobs):
    for _ in range(19):
        create_actor(session, settings, user=session.get(User, subscriber.user_id))
    for _ in range(3):
        add_match(session, subscriber.org_id)

    assert "Ver mais 1 no aplicativo" in run_jobs()[0].text


def test_html_escapes_titles(session, subscriber, run_jobs):
    add_match(session, subscriber.org_id, "<img src=x> & {{ 7 }}")

    assert "&lt;img src=x&gt; &amp; {{ 7 }}" in run_jobs()[0].html


def test_link_opens_the_notice_in_its_organization(client, session, subscriber, run_jobs):
    match = add_match(session, subscriber.org_id)
    encoded_id = match.tender_id.removeprefix("tender-of-").replace("/", "%2F")

    page = client.get(re.search(r"http\S+", run_jobs()[0].text)[0])

    assert f'href="certame://notices/{encoded_id}?organization={subscriber.org_id}"' in page.text
