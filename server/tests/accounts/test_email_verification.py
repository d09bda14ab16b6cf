from datetime import timedelta

import pytest

from tests.accounts.requests import EMAIL, build_headers, get_account, sign_in, sign_up
from tests.mail_links import get_last_link, get_last_token


@pytest.fixture
def tokens(client):
    return sign_up(client).json()


def verify_email(client, token, headers):
    return client.post("/me/email-verification/consume", json={"token": token}, headers=headers)


def test_sign_up_sends_a_link_and_works_without_it(client, services, tokens):
    assert "/links/verify-email?" in get_last_link(services)
    assert get_account(client, tokens).json()["is_email_verified"] is False


def test_sign_up_succeeds_during_a_mail_outage(client, services):
    services.mailer.is_available = False

    assert sign_up(client).status_code == 201


def test_link_verifies_the_address_and_can_be_opened_twice(client, services, tokens):
    responses = [
        verify_email(client, get_last_token(services), build_headers(tokens)) for _ in range(2)
    ]

    assert [response.json()["is_email_verified"] for response in responses] == [True, True]


def test_magic_link_keeps_the_password_once_the_address_is_verified(client, services, tokens):
    verify_email(client, get_last_token(services), build_headers(tokens))
    client.post("/auth/magic-link", json={"email": EMAIL})

    client.post("/auth/magic-link/consume", json={"token": get_last_token(services)})

    assert sign_in(client).status_code == 200


def test_link_is_refused_in_another_account(client, services, tokens, owner):
    response = verify_email(client, get_last_token(services), owner.headers)

    assert response.json()["code"] == "link_of_another_account"


def test_link_does_not_sign_in(client, services, tokens):
    response = client.post("/auth/magic-link/consume", json={"token": get_last_token(services)})

    assert response.json()["code"] == "invalid_link"


@pytest.mark.parametrize(("days", "expected_status"), [(6, 200), (7, 422)])
def test_link_lasts_seven_days(client, services, tokens, running_clock, days, expected_status):
    running_clock.shift(timedelta(days=days))

    response = client.post("/auth/link-preview", json={"token": get_last_token(services)})

    assert response.status_code == expected_status


def test_link_can_be_resent(client, services, tokens):
    client.post("/me/email-verification", headers=build_headers(tokens))

    subjects = [email.subject for email in services.mailer.sent_emails]
    assert subjects == ["Confirme seu e-mail no Certame"] * 2
