from datetime import timedelta

from sqlalchemy import select

from certame.accounts.models import User
from tests.accounts.requests import build_headers, get_account, sign_in, sign_up
from tests.factories import PASSWORD


def change_password(client, tokens, current_password):
    body = {"current_password": current_password, "new_password": "another-password"}
    return client.put("/me/password", json=body, headers=build_headers(tokens))


def test_sign_up_returns_tokens_of_the_new_account(client):
    tokens = sign_up(client).json()

    assert get_account(client, tokens).json()["email"] == "ana@example.com"


def test_password_is_stored_as_an_argon2_hash(client, session):
    sign_up(client)

    assert session.scalar(select(User.password_hash)).startswith("$argon2id$")


def test_address_is_compared_without_case_or_surrounding_spaces(client):
    sign_up(client)

    assert sign_in(client, email="  ANA@Example.com ").status_code == 200


def test_spaces_around_a_password_are_significant(client):
    sign_up(client, password=f" {PASSWORD} ")

    assert sign_in(client).status_code == 401


def test_sign_up_with_a_registered_address_is_rejected(client):
    sign_up(client)

    assert sign_up(client, email="Ana@example.com").json()["code"] == "email_taken"


def test_sign_up_with_a_short_password_names_the_field(client):
    detail = sign_up(client, password="1234567").json()["detail"]

    assert detail == "body.password: String should have at least 8 characters"


def test_unknown_address_and_wrong_password_get_the_same_reply(client):
    sign_up(client)

    assert sign_in(client, email="bia@example.com").json() == sign_in(client, password="x").json()


def test_sign_in_is_limited_after_ten_wrong_passwords(client):
    sign_up(client)
    for _ in range(10):
        sign_in(client, password="wrong")

    assert sign_in(client).status_code == 429


def test_sign_in_limit_ends_after_fifteen_minutes(client, running_clock):
    sign_up(client)
    for _ in range(10):
        sign_in(client, password="wrong")

    running_clock.shift(timedelta(minutes=15))

    assert sign_in(client).status_code == 200


def test_successful_sign_ins_are_not_limited(client):
    sign_up(client)

    assert {sign_in(client).status_code for _ in range(11)} == {200}


def test_requests_of_one_client_are_limited_across_addresses(client, settings):
    settings.hourly_auth_requests_per_client = 2

    statuses = [sign_in(client, email=f"{name}@example.com").status_code for name in "abc"]

    assert statuses == [401, 401, 429]


def test_name_can_be_changed(client, owner):
    client.patch("/me", json={"name": " Ana Lima "}, headers=owner.headers)

    assert client.get("/me", headers=owner.headers).json()["name"] == "Ana Lima"


def test_password_change_requires_the_current_password(client):
    response = change_password(client, sign_up(client).json(), "wrong")

    assert response.json()["code"] == "wrong_password"


def test_password_change_ends_only_the_other_sign_ins(client):
    current, other = sign_up(client).json(), sign_in(client).json()

    change_password(client, current, PASSWORD)

    assert [get_account(client, tokens).status_code for tokens in (current, other)] == [200, 401]
