from uuid import uuid4

import pytest
from sqlalchemy import select

from certame.accounts.models import User
from certame.alerts.models import Alert
from tests.factories import create_actor
from tests.notice_factories import create_notice
from tests.responses import get_error

NOTICE_ID = "46634101000115-1-000116/2027"


@pytest.fixture(autouse=True)
def notice(session):
    return create_notice(session, id=NOTICE_ID)


def post_share(client, sender, recipients, **values):
    body = {"to_users": [str(recipient.user_id) for recipient in recipients], **values}
    return client.post(f"/notices/{NOTICE_ID}/shares", json=body, headers=sender.headers)


def list_shares(client, actor):
    return client.get("/shares", headers=actor.headers).json()["items"]


def test_recipient_sees_the_notice_sender_and_message(session, client, analyst, viewer):
    session.get(User, analyst.user_id).name = "André"

    post_share(client, analyst, [viewer], message=" Vale a pena? ")

    [share] = list_shares(client, viewer)
    assert share["notice"]["title"] == "Materiais de limpeza"
    assert (share["sender_name"], share["message"]) == ("André", "Vale a pena?")


def test_only_the_recipient_is_alerted(session, client, owner, analyst, viewer):
    post_share(client, owner, [viewer])

    alerts = session.execute(select(Alert.user_id, Alert.kind, Alert.target_id)).all()
    assert alerts == [(viewer.user_id, "share", NOTICE_ID)]
    assert list_shares(client, analyst) == []


def test_shares_are_listed_newest_first(client, owner, viewer):
    post_share(client, owner, [viewer], message="first")
    post_share(client, owner, [viewer], message="second")

    assert [share["message"] for share in list_shares(client, viewer)] == ["second", "first"]


def test_resend_reaches_nobody_twice(session, client, owner, viewer):
    request_id = str(uuid4())

    for _ in range(2):
        assert post_share(client, owner, [viewer, viewer], request_id=request_id).status_code == 204

    assert len(list_shares(client, viewer)) == 1
    assert len(session.scalars(select(Alert.id)).all()) == 1


def test_resend_with_another_message_replaces_the_share_and_its_alert(client, owner, viewer):
    request_id = str(uuid4())
    post_share(client, owner, [viewer], request_id=request_id, message="Prazo dia 10")

    post_share(client, owner, [viewer], request_id=request_id, message="Prazo dia 12")

    alerts = client.get("/alerts", headers=viewer.headers).json()["items"]
    assert [share["message"] for share in list_shares(client, viewer)] == ["Prazo dia 12"]
    assert [alert["details"] for alert in alerts] == ["“Prazo dia 12”"]


def test_recipient_outside_the_organization_fails_the_whole_share(
    client, owner, viewer, other_owner
):
    response = post_share(client, owner, [viewer, other_owner])

    assert get_error(response) == (404, "member_not_found")
    assert list_shares(client, viewer) == []


def test_share_is_listed_only_in_its_organization(session, settings, client, owner, viewer):
    viewer_elsewhere = create_actor(session, settings, user=session.get(User, viewer.user_id))

    post_share(client, owner, [viewer])

    assert list_shares(client, viewer_elsewhere) == []


def test_viewer_cannot_share(client, owner, viewer):
    assert post_share(client, viewer, [owner]).status_code == 403


def test_share_without_recipients_is_refused(client, owner):
    assert post_share(client, owner, []).status_code == 422


def test_message_over_500_characters_is_refused(client, owner, viewer):
    assert post_share(client, owner, [viewer], message="x" * 501).status_code == 422
