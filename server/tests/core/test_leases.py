from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from certame.accounts.models import LinkKind, QueuedEmail
from certame.core.leases import Lease

NOW = datetime(2026, 3, 2, 12, tzinfo=UTC)
LEASE = Lease(
    QueuedEmail.next_attempt_at,
    [timedelta(minutes=1), timedelta(minutes=5)],
    QueuedEmail.attempt_count,
)


def create_email(session, attempt_count=0):
    session.add(
        QueuedEmail(
            kind=LinkKind.MAGIC_LINK,
            recipient="user@example.com",
            language="en",
            attempt_count=attempt_count,
            next_attempt_at=NOW,
        )
    )
    session.commit()


@pytest.mark.parametrize(("attempt_count", "expected_minutes"), [(0, 1), (1, 5), (7, 5)])
def test_lease_has_the_duration_of_its_attempt(
    session, time_machine, attempt_count, expected_minutes
):
    time_machine.move_to(NOW, tick=False)
    create_email(session, attempt_count)

    [(email,)] = LEASE.acquire(session, select(QueuedEmail))

    assert email.next_attempt_at == NOW + timedelta(minutes=expected_minutes)
    assert email.attempt_count == attempt_count + 1


def test_row_that_another_transaction_is_leasing_is_skipped(session, services):
    create_email(session)
    LEASE.acquire(session, select(QueuedEmail))

    with services.session_factory() as other_session:
        assert LEASE.acquire(other_session, select(QueuedEmail)) == []
