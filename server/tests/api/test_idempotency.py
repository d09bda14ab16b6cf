"""Repeats a request to every POST route. A new route must honor the key unless it is listed."""

import re
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import func, select

from certame.core.database import Base
from tests.api.operations import OPERATIONS, build_request, send_request

# These create nothing for a signed-in user.
PATHS_WITHOUT_KEY = (
    "/auth/",
    "/billing/notifications/",
    "/invitations/preview",
    "/links/",
    "/me/deletion",
    "/shortlist",
)
# These count attempts, and list the files of rolled back uploads.
BOOKKEEPING_TABLES = {"rate_limit_counters", "file_removals"}
KEY_HEADER = {"Idempotency-Key": "7c1f0b0e-first"}
REPEAT_COUNT = 3
UUID_PATTERN = re.compile(r"[0-9a-f-]{36}")


def is_creating(operation):
    is_listed = operation.path.startswith(PATHS_WITHOUT_KEY)
    return "201" in operation.description["responses"] or not is_listed


POST_OPERATIONS = [entry for entry in OPERATIONS if entry.method == "POST" and is_creating(entry)]


def count_all_rows(session):
    return {
        table.name: session.scalar(select(func.count()).select_from(table))
        for table in Base.metadata.sorted_tables
        if table.name not in BOOKKEEPING_TABLES
    }


@pytest.fixture
def send_with_key(client, owner, create_rows, operation):
    request = build_request(operation, create_rows(owner))
    return lambda: send_request(client, operation, request, owner.headers | KEY_HEADER)


@pytest.mark.parametrize("operation", POST_OPERATIONS, ids=str)
def test_route_declares_the_optional_header(operation):
    assert operation.get_parameters("header")["Idempotency-Key"]["required"] is False


@pytest.mark.parametrize("operation", POST_OPERATIONS, ids=str)
def test_repeat_returns_the_first_response_and_stores_nothing(session, send_with_key, operation):
    first = send_with_key()
    expected_counts = count_all_rows(session)

    second = send_with_key()

    assert first.is_success or "201" not in operation.description["responses"]
    assert (second.status_code, second.content) == (first.status_code, first.content)
    assert ("Idempotent-Replayed" in second.headers) == first.is_success
    assert count_all_rows(session) == expected_counts


@pytest.mark.parametrize("operation", POST_OPERATIONS, ids=str)
def test_simultaneous_repeats_name_one_row(session, client, send_with_key):
    session.commit()
    client.event_hooks = {}

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda _: send_with_key(), range(REPEAT_COUNT)))

    outcomes = {(entry.status_code, *UUID_PATTERN.findall(entry.text)) for entry in responses}
    assert len(outcomes) == 1
