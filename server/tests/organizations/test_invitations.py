from datetime import timedelta

from tests.factories import create_actor, create_organization
from tests.mail_links import get_last_token


def invite_member(client, actor, email="bia@example.com"):
    return client.post("/members", json={"email": email, "role": "analyst"}, headers=actor.headers)


def resend_invitation(client, actor, member_id):
    return client.post(f"/members/{member_id}/invitation", headers=actor.headers)


def accept_invitation(client, actor, token):
    return client.post("/invitations/accept", json={"token": token}, headers=actor.headers)


def test_token_makes_its_holder_a_member_with_the_invited_role(
    client, services, owner, other_owner
):
    invite_member(client, owner)

    accept_invitation(client, other_owner, get_last_token(services))

    members = client.get("/members/active", headers=owner.headers).json()["items"]
    assert (members[1]["email"], members[1]["role"]) == (other_owner.email, "analyst")


def test_equal_address_without_the_token_gives_no_access(client, owner, other_owner):
    invite_member(client, owner, other_owner.email)
    headers = other_owner.headers | {"X-Organization-Id": str(owner.org_id)}

    assert client.get("/members/active", headers=headers).status_code == 404


def test_preview_describes_the_invitation_without_a_sign_in(client, services, owner):
    invite_member(client, owner)

    response = client.post("/invitations/preview", json={"token": get_last_token(services)})

    assert response.json() == {
        "legal_name": "Alvorada Higiene Ltda",
        "invited_email": "bia@example.com",
        "role": "analyst",
    }


def test_token_works_once(client, session, services, owner, other_owner):
    invite_member(client, owner)
    token = get_last_token(services)
    accept_invitation(client, other_owner, token)

    response = accept_invitation(client, create_actor(session, services.settings), token)

    assert response.json()["code"] == "invalid_invitation"


def test_repeated_acceptance_returns_the_organization_again(client, services, owner, other_owner):
    invite_member(client, owner)
    token = get_last_token(services)
    accept_invitation(client, other_owner, token)

    response = accept_invitation(client, other_owner, token)

    assert (response.status_code, response.json()["id"]) == (200, str(owner.org_id))


def test_token_expires_after_seven_days(client, services, owner, other_owner, running_clock):
    invite_member(client, owner)

    running_clock.shift(timedelta(days=7))

    assert accept_invitation(client, other_owner, get_last_token(services)).status_code == 422


def test_cancelled_invitation_cannot_be_accepted(client, services, owner, other_owner):
    member_id = invite_member(client, owner).json()["id"]

    client.delete(f"/members/{member_id}", headers=owner.headers)

    assert accept_invitation(client, other_owner, get_last_token(services)).status_code == 422


def test_invitation_stays_when_the_mail_server_fails(client, services, owner):
    services.mailer.is_available = False

    invite_member(client, owner)

    invitation = client.get("/members", headers=owner.headers).json()["items"][1]
    assert (invitation["status"], invitation["invitation_sent_at"]) == ("invited", None)


def test_undelivered_invitation_can_be_resent(client, services, owner, other_owner):
    services.mailer.is_available = False
    member_id = invite_member(client, owner).json()["id"]
    services.mailer.is_available = True

    resend_invitation(client, owner, member_id)

    assert accept_invitation(client, other_owner, get_last_token(services)).status_code == 200


def test_inviting_a_member_is_rejected(client, owner, analyst):
    assert invite_member(client, owner, analyst.email.upper()).json()["code"] == "already_member"


def test_organization_name_stays_text_in_the_email(client, session, services):
    organization = create_organization(session, legal_name="<b>A & B</b>")

    invite_member(client, create_actor(session, services.settings, org_id=organization.id))

    assert "&lt;b&gt;A &amp; B&lt;/b&gt;" in services.mailer.sent_emails[0].html
