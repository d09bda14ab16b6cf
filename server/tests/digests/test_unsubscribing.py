import re

import pytest

from tests.digests.scheduling import add_match, set_digest_enabled

ONE_CLICK_BODY = {"List-Unsubscribe": "One-Click"}


@pytest.fixture
def unsubscribe_url(session, subscriber, run_jobs):
    add_match(session, subscriber.org_id)
    return re.findall(r"http\S+", run_jobs()[0].text)[-1]


def is_enabled(client, actor):
    return client.get("/me/digest", headers=actor.headers).json()["is_enabled"]


def test_loading_the_link_changes_nothing(client, subscriber, unsubscribe_url):
    assert '<form method="post">' in client.get(unsubscribe_url).text
    assert is_enabled(client, subscriber)


def test_page_has_no_script_that_could_submit_its_form(client, unsubscribe_url):
    assert "<script" not in client.get(unsubscribe_url).text


def test_post_unsubscribes_without_a_sign_in(client, subscriber, unsubscribe_url):
    assert "Resumo diário cancelado" in client.post(unsubscribe_url, data=ONE_CLICK_BODY).text
    assert not is_enabled(client, subscriber)


def test_repeated_post_gives_the_same_page(client, unsubscribe_url):
    first, second = client.post(unsubscribe_url), client.post(unsubscribe_url)

    assert (second.status_code, second.text) == (200, first.text)


def test_other_users_stay_subscribed(client, analyst, unsubscribe_url):
    set_digest_enabled(client, analyst)

    client.post(unsubscribe_url)

    assert is_enabled(client, analyst)


def test_old_link_works_after_subscribing_again(client, subscriber, unsubscribe_url):
    client.post(unsubscribe_url)
    set_digest_enabled(client, subscriber)

    client.post(unsubscribe_url)

    assert not is_enabled(client, subscriber)


def test_truncated_link_does_not_claim_success(client, unsubscribe_url):
    response = client.post(unsubscribe_url[:-1])

    assert response.status_code == 404
    assert "Este link não funciona" in response.text


def test_token_cannot_sign_in(client, unsubscribe_url):
    token = unsubscribe_url.rpartition("token=")[2]

    assert client.post("/auth/magic-link/consume", json={"token": token}).is_client_error
