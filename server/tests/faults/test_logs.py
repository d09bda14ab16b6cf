"""What the logs hold when something fails."""

import json

import pytest
import structlog
from sqlalchemy import insert, text

from certame.accounts.models import User
from certame.accounts.schemas import SignUpRequest
from certame.core.jobs import Job
from certame.core.logs import configure_logging
from certame.worker import run_job
from tests.responses import get_error

ADDRESS = "ana@example.com"


@pytest.fixture
def log_failure(capsys):
    """Return a function that runs a failing job and returns the exception text of its log."""

    def log_failure(run):
        run_job(Job("failing_job", 1, run))
        return json.loads(capsys.readouterr().out)["exception"]

    configure_logging()
    yield log_failure
    structlog.reset_defaults()


def test_database_error_is_logged_without_the_row(session, log_failure):
    statement = insert(User).values(name=None, email=ADDRESS)

    exception_text = log_failure(lambda: session.execute(statement))

    assert 'null value in column "name"' in exception_text
    assert ADDRESS not in exception_text


def test_validation_error_is_logged_without_the_input(log_failure):
    exception_text = log_failure(lambda: SignUpRequest(email=ADDRESS))

    assert "password" in exception_text
    assert ADDRESS not in exception_text


def test_failed_request_is_logged_once_as_json_with_its_id(http_client, api_process, engine):
    with engine.begin() as connection:
        connection.execute(text("ALTER TABLE portal_states RENAME TO hidden_table"))
    try:
        response = http_client.get("/health")
    finally:
        with engine.begin() as connection:
            connection.execute(text("ALTER TABLE hidden_table RENAME TO portal_states"))
    api_process.terminate()
    api_process.wait()

    entries = [json.loads(line) for line in api_process.read_log().splitlines()]
    [failure] = [entry for entry in entries if "exception" in entry]
    assert get_error(response) == (500, "internal_error")
    assert failure["request_id"] == response.headers["X-Request-Id"]
