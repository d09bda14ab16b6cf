"""SmtpMailer against a mail server that works, refuses, stalls or is stopped."""

import re
from concurrent.futures import ThreadPoolExecutor

import pytest
from pydantic import AnyUrl
from structlog.testing import capture_logs

from certame.accounts.email_queue import RETRY_DELAYS, send_due_emails
from certame.accounts.email_tokens import ACCOUNT_EMAIL_HANDLER
from certame.core import smtp
from certame.core.ports.mail import Email, MailDeliveryError
from tests.digests.scheduling import SUNDAY_NOON, add_match, run_digest_jobs, set_digest_enabled
from tests.faults.synchronization import wait_until

EMAIL = Email("ana@example.com", "Convite de Açaí Ltda", "Olá.\n.\nAté já.\n", "<p>Olá.</p>")
# More than the 40 threads in which FastAPI runs the routes.
STALLED_EMAIL_COUNT = 45


@pytest.fixture
def invite_member(client, owner):
    body = {"email": "ana@example.com", "role": "analyst"}
    return lambda: client.post("/members", json=body, headers=owner.headers).json()


def get_text(message):
    return message.get_body(["plain"]).get_content().replace("\r\n", "\n")


def test_message_arrives_with_its_accents(services, smtp_server):
    smtp_server.start()

    services.mailer.send(EMAIL)

    [message] = smtp_server.messages
    assert (message["To"], message["Subject"]) == ("ana@example.com", "Convite de Açaí Ltda")
    assert get_text(message) == "Olá.\n.\nAté já.\n"


def test_digest_arrives_with_unencoded_unsubscribe_headers(
    client, session, services, owner, smtp_server, time_machine
):
    smtp_server.start()
    time_machine.move_to(SUNDAY_NOON)
    set_digest_enabled(client, owner)
    add_match(session, owner.org_id)
    time_machine.move_to("2027-01-11T07:00:00-03:00")

    run_digest_jobs(services)

    [message] = smtp_server.messages
    headers = dict(message.raw_items())
    assert headers["List-Unsubscribe"] == f"<{get_text(message).split()[-1]}>"
    assert headers["List-Unsubscribe-Post"] == "List-Unsubscribe=One-Click"


def test_password_is_not_sent_to_a_server_without_tls(settings, smtp_server):
    smtp_server.start()
    settings.smtp_url = AnyUrl(smtp_server.url.replace("//", "//user:password@"))

    with pytest.raises(MailDeliveryError):
        smtp.SmtpMailer(settings).send(EMAIL)

    assert smtp_server.commands == ["EHLO", "QUIT"]


def test_stalled_server_fails_at_the_timeout(services, smtp_server, monkeypatch):
    monkeypatch.setattr(smtp, "TIMEOUT_SECONDS", 0.05)
    smtp_server.start()

    with smtp_server.pause(), pytest.raises(MailDeliveryError):
        services.mailer.send(EMAIL)


def test_refusal_is_logged_without_the_recipient(smtp_server, invite_member):
    smtp_server.start()
    smtp_server.replies["RCPT"] = "550 ana@example.com is unknown"

    with capture_logs() as logs:
        member = invite_member()

    assert member["invitation_sent_at"] is None
    assert logs[0]["error_type"] == "SMTPRecipientsRefused"
    assert "ana@example.com" not in str(logs)


def test_invitation_made_during_an_outage_is_delivered_once_when_resent(
    client, owner, other_owner, smtp_server, invite_member
):
    member = invite_member()
    assert (member["status"], member["invitation_sent_at"]) == ("invited", None)
    smtp_server.start()

    client.post(f"/members/{member['id']}/invitation", headers=owner.headers)

    [message] = smtp_server.messages
    body = {"token": re.search(r"token=(\S+)", get_text(message))[1]}
    response = client.post("/invitations/accept", json=body, headers=other_owner.headers)
    assert response.json()["role"] == "analyst"


def test_link_that_the_server_refused_is_retried(client, services, smtp_server, running_clock):
    smtp_server.start()
    smtp_server.replies["RCPT"] = "451 Try again later"
    client.post("/auth/magic-link", json={"email": "ana@example.com"})
    del smtp_server.replies["RCPT"]
    running_clock.shift(RETRY_DELAYS[0])

    send_due_emails(services, ACCOUNT_EMAIL_HANDLER)

    [message] = smtp_server.messages
    body = {"token": re.search(r"token=(\S+)", get_text(message))[1]}
    assert client.post("/auth/magic-link/consume", json=body).status_code == 200


def test_stalled_server_delays_no_other_request(concurrent_client, smtp_server, monkeypatch):
    monkeypatch.setattr(smtp, "TIMEOUT_SECONDS", None)
    smtp_server.start()

    with ThreadPoolExecutor(STALLED_EMAIL_COUNT) as executor, smtp_server.pause():
        for number in range(STALLED_EMAIL_COUNT):
            body = {"email": f"ana{number}@example.com"}
            executor.submit(concurrent_client.post, "/auth/magic-link", json=body)
        wait_until(lambda: smtp_server.connection_count == STALLED_EMAIL_COUNT)

        assert concurrent_client.get("/health").status_code == 200

    assert len(smtp_server.messages) == STALLED_EMAIL_COUNT
