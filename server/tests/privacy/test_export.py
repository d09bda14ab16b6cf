import pytest

from certame.annotations.models import Annotation
from tests.alerts.factories import store_alerts
from tests.factories import save_row
from tests.notice_factories import create_notice


def annotate_notice(session, actor, body):
    notice = create_notice(session)
    save_row(
        session,
        Annotation(
            tender_id=notice.tender_id,
            notice_id=notice.id,
            org_id=actor.org_id,
            author_id=actor.user_id,
            body=body,
        ),
    )


def export_annotations(client, actor):
    return [
        row["body"] for row in client.get("/me/export", headers=actor.headers).json()["annotations"]
    ]


def test_export_has_only_the_annotations_of_the_user(client, session, owner, analyst):
    annotate_notice(session, owner, "Do dono")
    annotate_notice(session, analyst, "Do analista")

    assert export_annotations(client, analyst) == ["Do analista"]


def test_export_has_the_annotations_of_an_organization_that_the_user_left(client, session, analyst):
    annotate_notice(session, analyst, "Preço mínimo")
    client.delete("/organization/membership", headers=analyst.headers)

    assert export_annotations(client, analyst) == ["Preço mínimo"]


def test_export_has_the_alerts_and_their_preferences(client, session, owner):
    store_alerts(session, owner.org_id)
    client.put("/alert-preferences/share", json={"is_enabled": False}, headers=owner.headers)

    export = client.get("/me/export", headers=owner.headers).json()

    assert export["alerts"][0]["title"] == "Nova licitação: 85 pontos · Alvorada Higiene Ltda"
    assert export["alert_preferences"] == {"disabled_kinds": ["share"]}


def test_export_has_no_password_hash(client, owner):
    assert "argon2" not in client.get("/me/export", headers=owner.headers).text


@pytest.mark.parametrize(
    ("path", "expected_title"),
    [("/terms", "Termos de uso"), ("/privacy", "Política de privacidade")],
)
def test_legal_page_is_public(client, path, expected_title):
    assert f"<h1>{expected_title}</h1>" in client.get(path).text
