from concurrent.futures import ThreadPoolExecutor
from unittest.mock import patch

import pytest
from sqlalchemy import func, select, update

from certame.accounts.email_queue import send_due_emails
from certame.accounts.email_tokens import ACCOUNT_EMAIL_HANDLER, request_link
from certame.accounts.models import Language, LinkKind, QueuedEmail, User
from certame.digests.delivery import queue_digests
from certame.operations.queues import list_delayed_queues
from tests.digests.scheduling import add_match, run_digest_jobs, set_digest_enabled
from tests.factories import PASSWORD, create_actor, create_document
from tests.responses import get_error


def test_digest_is_disabled_by_default(client, session, owner, run_jobs):
    add_match(session, owner.org_id)

    assert client.get("/me/digest", headers=owner.headers).json() == {"is_enabled": False}
    assert run_jobs() == []


def test_unverified_user_cannot_enable_it(client, session, owner):
    session.execute(update(User).values(is_email_verified=False))

    assert get_error(set_digest_enabled(client, owner)) == (409, "email_not_verified")


def test_digest_is_sent_from_seven_in_brasilia(session, subscriber, run_jobs):
    add_match(session, subscriber.org_id)

    assert run_jobs(time="06:59") == []
    assert [email.recipient for email in run_jobs(time="07:00")] == [subscriber.email]


def test_first_digest_waits_for_the_next_morning(session, subscriber, run_jobs):
    add_match(session, subscriber.org_id)

    assert run_jobs(day=10, time="13:00") == []


def test_empty_digest_is_not_sent(subscriber, run_jobs):
    assert run_jobs() == []


def test_one_digest_is_sent_a_day(session, subscriber, run_jobs):
    create_document(session, subscriber.org_id, expires_at="2027-01-15")

    counts = [len(run_jobs(*time)) for time in ((11, "07:00"), (11, "15:00"), (12, "07:00"))]

    assert counts == [1, 0, 1]


def test_match_is_reported_once(session, subscriber, run_jobs):
    add_match(session, subscriber.org_id)
    run_jobs()

    assert run_jobs(day=12) == []


def test_match_of_the_last_minutes_goes_in_the_next_digest(session, subscriber, run_jobs):
    run_jobs(time="06:59")
    add_match(session, subscriber.org_id)

    assert [len(run_jobs(day)) for day in (11, 12)] == [0, 1]


def test_one_digest_covers_the_days_of_downtime(session, subscriber, run_jobs):
    add_match(session, subscriber.org_id, "Pneus")

    [email] = run_jobs(day=14, time="16:30")

    assert "Pneus" in email.text


def test_enabling_it_again_skips_nothing(client, session, subscriber, run_jobs):
    add_match(session, subscriber.org_id)
    run_jobs(day=10, time="18:00")

    set_digest_enabled(client, subscriber)

    assert len(run_jobs()) == 1


def test_two_workers_send_each_digest_once(
    client, session, settings, services, subscriber, time_machine
):
    teammates = [create_actor(session, settings, org_id=subscriber.org_id) for _ in range(9)]
    for teammate in teammates:
        set_digest_enabled(client, teammate)
    add_match(session, subscriber.org_id)
    time_machine.move_to("2027-01-11T07:00:00-03:00")

    with ThreadPoolExecutor() as executor:
        list(executor.map(run_digest_jobs, [services] * 2))

    recipients = sorted(email.recipient for email in services.mailer.sent_emails)
    assert recipients == sorted(actor.email for actor in (subscriber, *teammates))


def test_refused_digest_is_retried(session, services, subscriber, run_jobs):
    add_match(session, subscriber.org_id)
    services.mailer.is_available = False
    run_jobs()
    services.mailer.is_available = True

    assert len(run_jobs(time="07:01")) == 1


def test_digest_left_in_the_queue_joins_that_of_the_next_morning(
    session, services, subscriber, run_jobs
):
    add_match(session, subscriber.org_id)
    create_document(session, subscriber.org_id, expires_at="2027-01-15")
    services.mailer.is_available = False
    run_jobs()
    services.mailer.is_available = True

    [email] = run_jobs(day=12)

    assert email.subject == "Seu resumo de 12 jan: 1 licitação nova, 1 prazo"


def test_attempt_of_a_killed_worker_is_covered_the_next_day(
    session, services, subscriber, run_jobs
):
    add_match(session, subscriber.org_id)
    with patch.object(services.mailer, "send", side_effect=SystemExit), pytest.raises(SystemExit):
        run_jobs()

    assert [len(run_jobs(day, "07:10")) for day in (11, 12)] == [0, 1]


def test_disabling_stops_a_queued_digest(client, session, services, subscriber, run_jobs):
    add_match(session, subscriber.org_id)
    services.mailer.is_available = False
    run_jobs()
    services.mailer.is_available = True

    set_digest_enabled(client, subscriber, is_enabled=False)

    assert run_jobs(time="07:01") == []


def test_account_deletion_removes_a_queued_digest(client, session, subscriber, time_machine):
    time_machine.move_to("2027-01-11T07:00:00-03:00")
    assert queue_digests(session) == 1

    client.post("/me/deletion", json={"password": PASSWORD}, headers=subscriber.headers)

    assert session.scalar(select(func.count()).select_from(QueuedEmail)) == 0


def test_sign_in_email_does_not_wait_for_digests(session, services, subscriber, time_machine):
    time_machine.move_to("2027-01-11T07:00:00-03:00")
    queue_digests(session)
    request_link(session, LinkKind.MAGIC_LINK, "bia@example.com", Language.ENGLISH)
    session.commit()
    time_machine.shift(60)

    send_due_emails(services, ACCOUNT_EMAIL_HANDLER)

    assert [email.recipient for email in services.mailer.sent_emails] == ["bia@example.com"]
    assert session.scalar(select(func.count()).select_from(QueuedEmail)) == 1


def test_waiting_digests_are_not_reported_as_a_delay(session, subscriber, time_machine):
    time_machine.move_to("2027-01-11T07:00:00-03:00")
    queue_digests(session)

    time_machine.shift(3600)

    assert list_delayed_queues(session) == []
