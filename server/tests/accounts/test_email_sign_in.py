from datetime import timedelta

import pytest

from tests.accounts.requests import EMAIL, build_headers, get_account, sign_in, sign_up
from tests.factories import PASSWORD
from tests.mail_links import get_last_link, get_last_token


@pytest.fixture
def request_token(client, services):
    def request_token(kind, email=EMAIL):
        client.post(f"/auth/{kind}", json={"email": email})
        return get_last_token(services)

    return request_token


def consume_magic_link(client, token, headers=None, **values):
    return client.post("/auth/magic-link/consume", json={"token": token, **values}, headers=headers)


def preview_link(client, token, headers=None):
    return client.post("/auth/link-preview", json={"token": token}, headers=headers)


def reset_password(client, token):
    body = {"token": token, "password": "another-password"}
    return client.post("/auth/password-reset/consume", json=body)


def test_magic_link_signs_in(client, owner, request_token):
    tokens = consume_magic_link(client, request_token("magic-link", owner.email)).json()

    assert get_account(client, tokens).json()["id"] == str(owner.user_id)


def test_magic_link_signs_up_an_unknown_address(client, request_token):
    tokens = consume_magic_link(client, request_token("magic-link")).json()

    account = get_account(client, tokens).json()
    assert (account["email"], account["has_password"]) == ("ana@example.com", False)


def test_magic_link_works_once(client, request_token):
    token = request_token("magic-link")
    consume_magic_link(client, token)

    assert consume_magic_link(client, token).json()["code"] == "invalid_link"


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (15, 422)])
def test_magic_link_lasts_fifteen_minutes(
    client, request_token, running_clock, minutes, expected_status
):
    token = request_token("magic-link")

    running_clock.shift(timedelta(minutes=minutes))

    assert consume_magic_link(client, token).status_code == expected_status


def test_link_page_opens_the_app(client, services, request_token):
    token = request_token("magic-link")

    assert f'href="certame://magic-link?token={token}"' in client.get(get_last_link(services)).text


def test_opening_the_link_page_does_not_consume_the_token(client, services, request_token):
    token = request_token("magic-link")
    client.get(get_last_link(services))

    assert consume_magic_link(client, token).status_code == 200


def test_first_magic_link_ends_other_sign_ins_of_an_unverified_account(client, request_token):
    earlier_tokens = sign_up(client).json()

    consume_magic_link(client, request_token("magic-link"))

    assert get_account(client, earlier_tokens).status_code == 401


def test_first_magic_link_removes_the_password_of_an_unverified_account(client, request_token):
    sign_up(client)

    consume_magic_link(client, request_token("magic-link"))

    assert sign_in(client).status_code == 401


def test_magic_link_opened_while_signed_in_keeps_the_password(client, request_token):
    headers = build_headers(sign_up(client).json())

    consume_magic_link(client, request_token("magic-link"), headers)

    assert sign_in(client).status_code == 200


def test_magic_link_keeps_other_sign_ins_of_a_verified_account(client, owner, request_token):
    consume_magic_link(client, request_token("magic-link", owner.email))

    assert client.get("/me", headers=owner.headers).status_code == 200


def test_preview_warns_that_a_first_magic_link_removes_the_password(client, request_token):
    sign_up(client)

    preview = preview_link(client, request_token("magic-link")).json()

    assert preview == {"email": "ana@example.com", "removes_password": True}
    assert sign_in(client).status_code == 200


def test_preview_does_not_warn_a_user_who_is_signed_in_to_the_account(client, request_token):
    headers = build_headers(sign_up(client).json())

    preview = preview_link(client, request_token("magic-link"), headers).json()

    assert preview["removes_password"] is False


def test_first_magic_link_with_the_password_keeps_it_and_the_other_sign_ins(client, request_token):
    earlier_tokens = sign_up(client).json()

    consume_magic_link(client, request_token("magic-link"), password=PASSWORD)

    assert get_account(client, earlier_tokens).json()["is_email_verified"] is True
    assert sign_in(client).status_code == 200


def test_wrong_password_does_not_consume_the_magic_link(client, request_token):
    sign_up(client)
    token = request_token("magic-link")

    response = consume_magic_link(client, token, password="wrong")

    assert response.json()["code"] == "wrong_password"
    assert consume_magic_link(client, token).status_code == 200


def test_preview_names_the_account_of_a_reset_link_without_using_it(client, owner, request_token):
    token = request_token("password-reset", owner.email)

    assert preview_link(client, token).json()["email"] == owner.email
    assert reset_password(client, token).status_code == 200


def test_preview_refuses_a_used_reset_link(client, owner, request_token):
    token = request_token("password-reset", owner.email)
    reset_password(client, token)

    assert preview_link(client, token).json()["code"] == "invalid_link"


def test_password_reset_lifts_the_lockout(client, request_token):
    sign_up(client)
    assert [sign_in(client, password="wrong").status_code for _ in range(11)][-1] == 429

    reset_password(client, request_token("password-reset"))

    assert sign_in(client, password="another-password").status_code == 200


@pytest.mark.parametrize("kind", ["password-reset", "magic-link"])
def test_password_change_revokes_earlier_links(client, owner, request_token, kind):
    token = request_token(kind, owner.email)
    body = {"current_password": PASSWORD, "new_password": "another-password"}

    client.put("/me/password", json=body, headers=owner.headers)

    assert preview_link(client, token).json()["code"] == "invalid_link"


def test_password_reset_sets_the_new_password(client, request_token):
    sign_up(client)

    reset_password(client, request_token("password-reset"))

    assert sign_in(client, password="another-password").status_code == 200


def test_password_reset_ends_other_sign_ins(client, owner, request_token):
    reset_password(client, request_token("password-reset", owner.email))

    assert client.get("/me", headers=owner.headers).status_code == 401


def test_magic_link_token_cannot_reset_a_password(client, owner, request_token):
    assert reset_password(client, request_token("magic-link", owner.email)).status_code == 422


def test_password_reset_of_an_unknown_address_succeeds_without_an_email(client, services):
    response = client.post("/auth/password-reset", json={"email": EMAIL})

    assert (response.status_code, services.mailer.sent_emails) == (204, [])


def test_mail_outage_does_not_reveal_a_registered_address(client, services, owner):
    services.mailer.is_available = False

    assert client.post("/auth/password-reset", json={"email": owner.email}).status_code == 204


def test_sixth_email_to_one_address_is_limited(client):
    responses = [client.post("/auth/magic-link", json={"email": EMAIL}) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


def test_email_is_in_the_requested_language(client, services):
    client.post("/auth/magic-link", json={"email": EMAIL, "language": "en"})

    assert services.mailer.sent_emails[0].subject == "Your link to sign in to Certame"
