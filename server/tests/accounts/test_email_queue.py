from datetime import timedelta

import anyio
import pytest
from sqlalchemy import select

from certame.accounts.email_queue import RETRY_DELAYS
from certame.accounts.email_tokens import request_link
from certame.accounts.models import Language, LinkKind, QueuedEmail
from certame.worker import create_all_jobs
from tests.accounts.requests import EMAIL
from tests.factories import PASSWORD
from tests.mail_links import get_last_token


@pytest.fixture
def run_worker(services, running_clock):
    """Return a function that advances the clock and runs the e-mail jobs."""
    job_names = ("send_account_emails", "send_invitations")
    jobs = [job for job in create_all_jobs(services) if job.name in job_names]

    def run_worker(delay=RETRY_DELAYS[0]):
        running_clock.shift(delay)
        for job in jobs:
            job.run()
        return services.mailer.sent_emails

    return run_worker


@pytest.fixture
def post_during_outage(client, services):
    def post_during_outage(path, body=None, headers=None):
        services.mailer.is_available = False
        response = client.post(path, json=body, headers=headers)
        services.mailer.is_available = True
        return response

    return post_during_outage


@pytest.fixture
def unsent_member(owner, post_during_outage):
    return post_during_outage("/members", {"email": EMAIL, "role": "viewer"}, owner.headers).json()


def test_refused_email_is_sent_once_after_the_outage(post_during_outage, run_worker):
    post_during_outage("/auth/magic-link", {"email": EMAIL})

    run_worker()

    assert [email.recipient for email in run_worker(timedelta(days=1))] == ["ana@example.com"]


def test_late_link_is_valid_from_its_delivery(client, services, post_during_outage, run_worker):
    post_during_outage("/auth/magic-link", {"email": EMAIL})

    run_worker(timedelta(hours=1))

    body = {"token": get_last_token(services)}
    assert client.post("/auth/magic-link/consume", json=body).status_code == 200


def test_requests_repeated_during_an_outage_send_one_email(post_during_outage, run_worker):
    for _ in range(3):
        post_during_outage("/auth/magic-link", {"email": EMAIL})

    assert len(run_worker()) == 1


def test_worker_sends_an_email_that_the_api_never_attempted(session, run_worker):
    request_link(session, LinkKind.MAGIC_LINK, EMAIL, Language.ENGLISH)
    session.commit()

    assert len(run_worker(timedelta(seconds=10))) == 1


def test_email_is_dropped_after_its_last_retry(client, services, session, run_worker):
    services.mailer.is_available = False
    client.post("/auth/magic-link", json={"email": EMAIL})
    attempt_counts = []

    for delay in RETRY_DELAYS:
        run_worker(delay)
        attempt_counts.append(session.scalar(select(QueuedEmail.attempt_count)))

    assert attempt_counts == [2, 3, 4, 5, 6, 7, 8, 9, 10, None]


def test_email_does_not_wait_for_downloads(api, client, services):
    api.state.external_call_limiter = anyio.CapacityLimiter(1)
    client.portal.call(api.state.external_call_limiter.acquire_on_behalf_of, "download")

    client.post("/auth/magic-link", json={"email": EMAIL})

    assert len(services.mailer.sent_emails) == 1


def test_password_change_cancels_an_unsent_reset_link(
    client, owner, post_during_outage, run_worker
):
    post_during_outage("/auth/password-reset", {"email": owner.email})
    body = {"current_password": PASSWORD, "new_password": "another-password"}

    client.put("/me/password", json=body, headers=owner.headers)

    assert run_worker() == []


def test_account_deletion_cancels_its_unsent_links(client, owner, post_during_outage, run_worker):
    post_during_outage("/auth/magic-link", {"email": owner.email})

    client.post("/me/deletion", json={"password": PASSWORD}, headers=owner.headers)

    assert run_worker() == []


def test_retried_invitation_is_listed_as_sent(client, owner, unsent_member, run_worker):
    run_worker()

    invitation = client.get("/members", headers=owner.headers).json()["items"][1]
    assert invitation["invitation_sent_at"] is not None


def test_resent_invitation_replaces_the_unsent_one(client, owner, unsent_member, run_worker):
    client.post(f"/members/{unsent_member['id']}/invitation", headers=owner.headers)

    assert len(run_worker()) == 1


def test_cancelled_invitation_is_not_sent(client, owner, unsent_member, run_worker):
    client.delete(f"/members/{unsent_member['id']}", headers=owner.headers)

    assert run_worker() == []
