import pytest

from tests.digests.scheduling import SUNDAY_NOON, run_digest_jobs, set_digest_enabled


@pytest.fixture(autouse=True)
def sunday_noon(time_machine):
    time_machine.move_to(SUNDAY_NOON)


@pytest.fixture
def subscriber(client, owner):
    set_digest_enabled(client, owner).raise_for_status()
    return owner


@pytest.fixture
def run_jobs(services, session, time_machine):
    """Return a function that runs the jobs at a time in January, and returns the new e-mails."""

    def run_jobs(day=11, time="07:00"):
        session.commit()
        time_machine.move_to(f"2027-01-{day}T{time}:00-03:00")
        previous_count = len(services.mailer.sent_emails)
        run_digest_jobs(services)
        return services.mailer.sent_emails[previous_count:]

    return run_jobs
