"""Stops another thread or process at a known statement, and ends its database connections."""

import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, contextmanager

from sqlalchemy import text

TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition is still false after {TIMEOUT_SECONDS} seconds.")
        time.sleep(POLL_INTERVAL_SECONDS)


def query_scalar(engine, statement, **parameters):
    with engine.begin() as connection:
        return connection.scalar(text(statement), parameters)


def count_rows(engine, table_name):
    return query_scalar(engine, f"SELECT count(*) FROM {table_name}")


@contextmanager
def block_writes(engine, table_name):
    with engine.begin() as connection:
        connection.execute(text(f"LOCK TABLE {table_name} IN SHARE MODE"))
        yield


def count_blocked_statements(engine, prefix=""):
    return query_scalar(
        engine,
        "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database()"
        " AND wait_event_type = 'Lock' AND starts_with(query, :prefix)",
        prefix=prefix,
    )


def run_across_commit(session, operation):
    """Commit `session` once `operation` has ended or waits for a lock, and return its result."""
    with ThreadPoolExecutor() as executor, closing(session):
        result = executor.submit(operation)
        wait_until(lambda: result.done() or count_blocked_statements(session.bind))
        session.commit()
    return result.result()


def terminate_connections(engine, application_name):
    query_scalar(
        engine,
        "SELECT count(pg_terminate_backend(pid)) FROM pg_stat_activity"
        " WHERE datname = current_database() AND application_name = :application_name",
        application_name=application_name,
    )


def terminate_advisory_lock_holders(engine):
    query_scalar(
        engine,
        "SELECT count(pg_terminate_backend(pid, :timeout_ms))"
        " FROM pg_locks JOIN pg_stat_activity USING (pid)"
        " WHERE datname = current_database() AND locktype = 'advisory'",
        timeout_ms=TIMEOUT_SECONDS * 1000,
    )
