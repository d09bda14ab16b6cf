import sys
from concurrent.futures import ThreadPoolExecutor
from threading import Event

import pytest
from sqlalchemy import text
from sqlalchemy.exc import OperationalError

from certame.core.database import create_database_engine
from certame.matching import preview
from tests.faults.synchronization import TIMEOUT_SECONDS
from tests.responses import get_error

# More than the process has database connections.
REQUEST_COUNT = 20


def post_preview(client, actor):
    return client.post("/rules/preview", json={}, headers=actor.headers)


def test_user_over_the_hourly_limit_is_refused(client, settings, owner, analyst):
    settings.hourly_expensive_requests_per_user = 1
    post_preview(client, owner)

    assert get_error(client.get("/me/export", headers=owner.headers)) == (429, "rate_limited")
    assert post_preview(client, analyst).status_code == 200


def test_concurrent_previews_do_not_block_another_user(
    concurrent_client, owner, other_owner, monkeypatch
):
    has_started, may_finish = Event(), Event()
    preview_rule = preview.preview_rule

    def stall_owner_preview(session, ai, org_id, request):
        if org_id == owner.org_id:
            has_started.set()
            may_finish.wait(TIMEOUT_SECONDS)
        return preview_rule(session, ai, org_id, request)

    monkeypatch.setattr(preview, "preview_rule", stall_owner_preview)
    with ThreadPoolExecutor(REQUEST_COUNT) as executor:
        previews = [
            executor.submit(post_preview, concurrent_client, owner) for _ in range(REQUEST_COUNT)
        ]
        has_started.wait(TIMEOUT_SECONDS)

        other_status = post_preview(concurrent_client, other_owner).status_code
        finished_count = sum(request.done() for request in previews)
        may_finish.set()

    assert (other_status, finished_count) == (200, 0)
    assert {request.result().status_code for request in previews} == {200}


def test_threads_switch_faster_only_during_an_expensive_request(client, owner, monkeypatch):
    intervals = [sys.getswitchinterval()]
    preview_rule = preview.preview_rule

    def record_interval(*arguments):
        intervals.append(sys.getswitchinterval())
        return preview_rule(*arguments)

    monkeypatch.setattr(preview, "preview_rule", record_interval)
    post_preview(client, owner)

    before, during = intervals
    assert (during, sys.getswitchinterval()) == pytest.approx((0.0001, before), rel=0.02)


def test_statement_is_cancelled_at_the_timeout(database_url):
    engine = create_database_engine(database_url, statement_timeout_seconds=1)

    with engine.connect() as connection, pytest.raises(OperationalError, match="statement timeout"):
        connection.execute(text("SELECT pg_sleep(60)"))
    engine.dispose()
