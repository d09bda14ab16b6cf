import os
import subprocess
import sys

from sqlalchemy import text

from certame.core.locks import acquire_advisory_lock
from certame.core.migrations import MIGRATION_LOCK_NAME
from certame.core.settings import SERVER_DIRECTORY
from dev.services import DEFAULT_SETTINGS
from tests.faults.synchronization import count_blocked_statements, wait_until
from tests.responses import get_error


def test_two_simultaneous_runs_both_succeed(engine, database_url):
    settings = DEFAULT_SETTINGS | {"database_url": database_url}
    environment = os.environ | {name.upper(): value for name, value in settings.items()}
    command = [sys.executable, "-m", "certame", "migrate"]

    with engine.begin() as connection:
        acquire_advisory_lock(connection, MIGRATION_LOCK_NAME)
        processes = [
            subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=environment) for _ in range(2)
        ]
        wait_until(lambda: count_blocked_statements(engine) == 2)

    assert [process.wait() for process in processes] == [0, 0]


def test_health_fails_while_the_schema_is_behind_the_code(client):
    assert get_error(client.get("/health")) == (503, "schema_outdated")


def test_health_recovers_after_the_upgrade_without_a_restart(client, upgrade_database):
    client.get("/health")

    upgrade_database()

    assert client.get("/health").status_code == 200


def test_health_passes_when_a_later_release_has_migrated(client, engine, upgrade_database):
    upgrade_database()

    with engine.begin() as connection:
        connection.execute(text("UPDATE alembic_version SET version_num = '9999'"))

    assert client.get("/health").status_code == 200
