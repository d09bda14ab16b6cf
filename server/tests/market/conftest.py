from datetime import datetime

import pytest

from certame.market.jobs import create_jobs
from tests.factories import grant_premium


@pytest.fixture(autouse=True)
def start_at_noon(time_machine):
    """The date cannot change between two calls of `get_today`."""
    time_machine.move_to(datetime.fromisoformat("2027-01-11T12:00-03:00"), tick=True)


@pytest.fixture
def run_jobs(services, session):
    def run_jobs():
        session.commit()
        for job in create_jobs(services):
            job.run()

    return run_jobs


@pytest.fixture
def fetch_json(client, session, owner, run_jobs):
    """Return a function that runs the jobs and then reads a route as a subscriber."""
    grant_premium(session, owner.org_id)

    def fetch_json(path, **parameters):
        run_jobs()
        response = client.get(path, params=parameters, headers=owner.headers)
        assert response.status_code == 200, response.text
        return response.json()

    return fetch_json
