import pytest

from certame.notice_events.jobs import create_jobs
from tests.reminders.job_runner import create_job_runner


@pytest.fixture
def process_events(services, session, time_machine):
    return create_job_runner(create_jobs(services), session, time_machine)
