import pytest

from certame.annotations.models import Annotation
from tests.alerts.factories import store_alerts
from tests.board_requests import add_card, patch_card, post_move
from tests.factories import save_row
from tests.notice_factories import create_notice
from tests.vault.uploads import upload_document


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


def test_export_has_each_version_that_the_user_uploaded(client, owner, analyst):
    path = f"/documents/{upload_document(client, analyst, title='Primeira').json()['id']}/file"
    upload_document(client, owner, path=path, title="Do dono")
    upload_document(client, analyst, path=path, title="Atual")

    export = client.get("/me/export", headers=analyst.headers).json()

    assert sorted(row["title"] for row in export["document_uploads"]) == ["Atual", "Primeira"]


def test_export_has_the_values_that_the_user_typed_on_a_card(client, session, owner, analyst):
    card = add_card(client, session, owner)
    patch_card(client, analyst, card, bid_value="91000")
    post_move(client, owner, card, "submitted", bid_value="97500")

    export = client.get("/me/export", headers=analyst.headers).json()

    assert [row["new_value"] for row in export["card_changes"]] == ["91000"]
    assert [row["bid_value"] for row in export["move_conflicts"]] == ["91000"]


def test_export_has_no_password_hash(client, owner):
    assert "argon2" not in client.get("/me/export", headers=owner.headers).text


@pytest.mark.parametrize(
    ("path", "expected_title"),
    [("/terms", "Termos de uso"), ("/privacy", "Política de privacidade")],
)
def test_legal_page_is_public(client, path, expected_title):
    assert f"<h1>{expected_title}</h1>" in client.get(path).text
