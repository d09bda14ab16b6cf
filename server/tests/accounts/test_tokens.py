from datetime import timedelta

from sqlalchemy import func, select

from certame.accounts.jobs import delete_expired_tokens
from certame.accounts.models import AuthSession
from tests.accounts.requests import get_account, refresh_tokens, sign_in, sign_up


def test_access_token_expires_after_fifteen_minutes(client, running_clock):
    tokens = sign_up(client).json()

    running_clock.shift(timedelta(minutes=15, seconds=1))

    assert get_account(client, tokens).status_code == 401


def test_access_token_that_was_accepted_still_expires(client, running_clock):
    tokens = sign_up(client).json()
    get_account(client, tokens).raise_for_status()

    running_clock.shift(timedelta(minutes=15, seconds=1))

    assert get_account(client, tokens).status_code == 401


def test_refresh_returns_a_valid_access_token(client, running_clock):
    tokens = sign_up(client).json()
    running_clock.shift(timedelta(days=59))

    assert get_account(client, refresh_tokens(client, tokens).json()).status_code == 200


def test_refresh_token_expires_after_sixty_days(client, running_clock):
    tokens = sign_up(client).json()

    running_clock.shift(timedelta(days=60))

    assert refresh_tokens(client, tokens).status_code == 401


def test_refresh_token_stays_valid_after_repeated_lost_responses(client):
    tokens = sign_up(client).json()

    assert [refresh_tokens(client, tokens).status_code for _ in range(3)] == [200, 200, 200]


def test_refresh_token_is_refused_once_its_successor_was_used(client):
    first_tokens = sign_up(client).json()
    refresh_tokens(client, refresh_tokens(client, first_tokens).json())

    assert refresh_tokens(client, first_tokens).status_code == 401


def test_sign_out_invalidates_the_access_token(client):
    tokens = sign_up(client).json()

    client.post("/auth/sign-out", json={"refresh_token": tokens["refresh_token"]})

    assert get_account(client, tokens).status_code == 401


def test_cleanup_deletes_only_expired_sign_ins(client, session, services, running_clock):
    sign_up(client)
    running_clock.shift(timedelta(days=60))
    sign_in(client)

    delete_expired_tokens(services)

    assert session.scalar(select(func.count(AuthSession.id))) == 1
