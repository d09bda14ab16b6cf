"""Members and organizations that are deleted while a job writes their rows."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, contextmanager
from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import select

from certame.alerts.models import Alert
from certame.core.clock import get_now
from certame.core.jobs import process_batches
from certame.matching.jobs import match_notices
from certame.organizations.members import remove_member
from certame.reminders.deadlines import send_proposal_reminders
from certame.reminders.models import ReminderType, SentReminder
from tests.factories import (
    PASSWORD,
    create_match,
    create_opportunity,
    create_organization,
    create_rule,
)
from tests.faults.synchronization import count_blocked_statements, run_across_commit, wait_until
from tests.notice_factories import create_notice


@pytest.fixture
def notice(session, owner, other_owner):
    """A notice that awaits matching, and that a rule of each organization matches."""
    for actor in (owner, other_owner):
        create_rule(session, actor.org_id, keywords=["limpeza"])
    return create_notice(session, classification_version="test")


def run_job_during_request(engine, run_job, send_request, stop_job):
    """Send the request while `stop_job` blocks the job. Return its status once both have ended."""
    with ThreadPoolExecutor() as executor, stop_job:
        job = executor.submit(run_job)
        wait_until(lambda: count_blocked_statements(engine) == 1)
        request = executor.submit(send_request)
        wait_until(lambda: request.done() or count_blocked_statements(engine) == 2)
    job.result()
    return request.result().status_code


@contextmanager
def lock_row(session, row):
    session.refresh(row, with_for_update=True)
    try:
        yield
    finally:
        session.rollback()


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/organization/deletion", {"legal_name": "Alvorada Higiene Ltda"}),
        ("/me/deletion", {"password": PASSWORD}),
    ],
)
def test_organization_deleted_during_matching_does_not_fail_the_batch(
    concurrent_client, services, session, engine, owner, other_owner, notice, path, body
):
    # The job deletes this match after it has read the rules, and before it inserts the new ones.
    stale_match = create_match(
        session,
        create_organization(session).id,
        notice.id,
        published_at=notice.published_at,
        closes_at=notice.proposal_deadline,
    )

    status_code = run_job_during_request(
        engine,
        partial(match_notices, services),
        partial(concurrent_client.post, path, json=body, headers=owner.headers),
        lock_row(session, stale_match),
    )

    assert status_code == 204
    assert session.scalars(select(Alert.user_id)).all() == [other_owner.user_id]


def test_member_removed_during_matching_does_not_fail_the_batch(
    services, session, owner, analyst, other_owner, notice
):
    remove_member(session, owner.org_id, analyst.member_id)

    run_across_commit(session, partial(match_notices, services))

    assert set(session.scalars(select(Alert.user_id))) == {owner.user_id, other_owner.user_id}


def test_assignee_removed_during_a_reminder_causes_no_deadlock(
    concurrent_client, services, session, engine, owner, analyst
):
    notice = create_notice(session, proposal_deadline=get_now() + timedelta(hours=12))
    card = create_opportunity(session, owner.org_id, notice.id, assignee_id=analyst.user_id)
    # The job waits for this uncommitted row once it has claimed the card.
    session.add(
        SentReminder(
            subject_id=card.id,
            type=ReminderType.PROPOSAL_24_HOURS,
            deadline=notice.proposal_deadline,
        )
    )
    session.flush()

    status_code = run_job_during_request(
        engine,
        partial(process_batches, services.session_factory, send_proposal_reminders),
        partial(concurrent_client.delete, f"/members/{analyst.member_id}", headers=owner.headers),
        closing(session),
    )

    assert status_code == 204
    assert session.scalars(select(Alert.user_id)).all() == [owner.user_id]
