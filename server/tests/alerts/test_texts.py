from datetime import date

import pytest

from certame.accounts.models import Language, User
from certame.alerts.drafts import AlertContent
from certame.alerts.texts import TEMPLATES
from certame.organizations.models import Organization
from tests.alerts.factories import read_alerts, store_alerts
from tests.factories import PASSWORD
from tests.notice_factories import create_notice
from tests.reminders.times import parse_time


def get_alert(client, actor):
    return client.get("/alerts", headers=actor.headers).json()["items"][0]


def share_notice(client, session, sender, recipient, sender_name):
    session.get(User, sender.user_id).name = sender_name
    body = {"to_users": [str(recipient.user_id)], "message": "Vale {a} pena?"}
    client.post(f"/notices/{create_notice(session).id}/shares", json=body, headers=sender.headers)


def test_languages_have_the_same_templates():
    assert TEMPLATES[Language.PORTUGUESE].keys() == TEMPLATES[Language.ENGLISH].keys()


def test_stored_alert_follows_a_change_of_language(client, session, owner):
    store_alerts(session, owner.org_id)

    client.patch("/me", json={"language": "en"}, headers=owner.headers)

    assert get_alert(client, owner)["headline"] == "New tender: 85 points"


def test_stored_alert_follows_a_renamed_organization(client, session, owner):
    store_alerts(session, owner.org_id)

    session.get(Organization, owner.org_id).legal_name = "Sol · Lua Ltda"

    assert get_alert(client, owner)["organization_name"] == "Sol · Lua Ltda"


def test_users_text_stays_whole_in_its_own_field(client, session, owner, analyst):
    share_notice(client, session, analyst, owner, "André · {Compras}")

    alert = get_alert(client, owner)

    assert alert["headline"] == "André · {Compras} compartilhou uma licitação"
    assert (alert["subject"], alert["details"]) == ("Materiais de limpeza", "“Vale {a} pena?”")


def test_deleted_users_name_leaves_the_alerts_of_teammates(client, session, owner, analyst):
    share_notice(client, session, analyst, owner, "André")

    client.post("/me/deletion", json={"password": PASSWORD}, headers=analyst.headers)

    expected_title = "Um ex-membro compartilhou uma licitação · Alvorada Higiene Ltda"
    assert get_alert(client, owner)["title"] == expected_title


@pytest.mark.parametrize(
    ("local_time", "due", "expected_text"),
    [
        ("2027-12-20T10:00", {"due_date": date(2027, 12, 31)}, "31 dez"),
        ("2027-12-20T10:00", {"due_date": date(2028, 1, 5)}, "5 jan 2028"),
        ("2028-01-02T10:00", {"due_date": date(2027, 12, 31)}, "31 dez 2027"),
        (
            "2027-12-31T22:00",
            {"due_at": parse_time("2027-12-31T23:00")},
            "31 dez, 23:00 (Brasília)",
        ),
        (
            "2027-12-31T22:00",
            {"due_at": parse_time("2028-01-03T00:00")},
            "3 jan 2028, 00:00 (Brasília)",
        ),
    ],
)
def test_date_shows_its_year_outside_the_year_of_reading(
    session, owner, time_machine, local_time, due, expected_text
):
    content = AlertContent(template="challenge_deadline", subject="Papel", **due)
    store_alerts(session, owner.org_id, content=content)

    time_machine.move_to(parse_time(local_time), tick=False)

    assert read_alerts(session)[0].details == f"Até {expected_text}"
