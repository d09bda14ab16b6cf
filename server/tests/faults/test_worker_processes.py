"""`run-worker` processes that are killed, doubled, or cut off from the database."""

import json
import re
from collections import Counter

import pytest
from sqlalchemy import select

from certame.alerts.models import Alert
from certame.board.models import Opportunity, StageLog
from certame.notices.models import Notice, NoticeEvent
from tests.alerts.factories import create_device
from tests.factories import create_opportunity, create_rule, list_matched_notice_ids
from tests.faults.payloads import build_open_notices, build_revocation
from tests.faults.processes import APPLICATION_NAME
from tests.faults.synchronization import (
    block_writes,
    count_blocked_statements,
    query_scalar,
    terminate_connections,
    wait_until,
)
from tests.portal_payloads import build_control_number, store_payloads

# Two pages of a PNCP list.
NOTICE_COUNT = 60
NOTICE_IDS = [build_control_number(sequence) for sequence in range(1, NOTICE_COUNT + 1)]

IS_IDLE_SQL = """
    SELECT NOT EXISTS (SELECT FROM notices WHERE is_match_pending)
        AND NOT EXISTS (SELECT FROM notice_events WHERE NOT is_processed)
        AND NOT EXISTS (SELECT FROM push_deliveries)
"""
IS_FIRST_LOAD_COMPLETE_SQL = """
    SELECT EXISTS (SELECT FROM portal_states WHERE windows_scheduled_on IS NOT NULL)
        AND NOT EXISTS (SELECT FROM sync_windows WHERE portal = 'pncp')
"""


@pytest.fixture
def start_worker(start_process, session, owner, pncp, push_gateway):
    create_device(session, owner)
    push_gateway.start()
    return lambda: start_process("run-worker")


@pytest.fixture
def payloads(session, owner):
    """Notices that a rule of `owner` matches with a score of 100."""
    create_rule(session, owner.org_id, keywords=["limpeza"])
    return build_open_notices(NOTICE_COUNT)


@pytest.fixture
def assert_each_notice_processed_once(session, engine, push_gateway):
    def assert_each_notice_processed_once():
        wait_until(lambda: query_scalar(engine, IS_IDLE_SQL))
        for column in (Notice.id, NoticeEvent.notice_id, Alert.target_id):
            assert sorted(session.scalars(select(column))) == NOTICE_IDS
        assert list_matched_notice_ids(session) == NOTICE_IDS
        assert count_pushed_alerts(push_gateway) == NOTICE_COUNT

    return assert_each_notice_processed_once


def count_pushed_alerts(push_gateway):
    """The title of a shared push starts with the number of its alerts."""
    return sum(
        int(re.match(r"\d*", notification["title"])[0] or 1)
        for call in push_gateway.router.calls
        for notification in json.loads(call.request.content)["notifications"]
    )


def kill_worker_at_write(start_worker, engine, table_name, statement_prefix):
    with block_writes(engine, table_name):
        worker = start_worker()
        wait_until(lambda: count_blocked_statements(engine, statement_prefix))
        worker.kill_and_wait()


def test_worker_killed_between_a_page_and_its_events_loses_and_doubles_nothing(
    start_worker, engine, pncp, payloads, assert_each_notice_processed_once
):
    pncp.notices = payloads
    kill_worker_at_write(start_worker, engine, "notice_events", 'COPY "notice_events"')

    start_worker()

    wait_until(lambda: query_scalar(engine, IS_FIRST_LOAD_COMPLETE_SQL))
    assert_each_notice_processed_once()


def test_worker_killed_between_matches_and_their_alerts_loses_and_doubles_nothing(
    start_worker, session, engine, payloads, assert_each_notice_processed_once
):
    store_payloads(session, *payloads)
    kill_worker_at_write(start_worker, engine, "alerts", "INSERT INTO alerts")

    start_worker()

    assert_each_notice_processed_once()


def test_worker_killed_between_revocation_alerts_and_their_pushes_drops_and_alerts_once(
    start_worker, session, engine, owner, push_gateway
):
    payloads = build_open_notices(3)
    store_payloads(session, *payloads)
    for notice_id in NOTICE_IDS[:3]:
        create_opportunity(session, owner.org_id, notice_id)
    store_payloads(session, *map(build_revocation, payloads))
    kill_worker_at_write(start_worker, engine, "push_deliveries", "INSERT INTO push_deliveries")

    start_worker()

    wait_until(lambda: query_scalar(engine, IS_IDLE_SQL))
    entries = session.execute(select(Opportunity.stage, StageLog.kind).join(StageLog))
    assert Counter(entries) == {("dropped", "system"): 3}
    assert sorted(session.scalars(select(Alert.target_id))) == NOTICE_IDS[:3]
    assert count_pushed_alerts(push_gateway) == 3


def test_concurrent_workers_process_each_notice_once(
    start_worker, engine, portal_server, pncp, payloads, assert_each_notice_processed_once
):
    pncp.notices = payloads

    with portal_server.pause():
        workers = [start_worker(), start_worker()]
        wait_until(lambda: all("worker_started" in worker.read_log() for worker in workers))

    wait_until(lambda: query_scalar(engine, IS_FIRST_LOAD_COMPLETE_SQL))
    assert_each_notice_processed_once()
    wait_until(lambda: query_scalar(engine, "SELECT count(due_at) = 0 FROM detail_fetches"))
    # One request for the items of each notice, and one for its files.
    assert pncp.subresource_route.call_count == 2 * NOTICE_COUNT
    assert not any("job_failed" in worker.read_log() for worker in workers)


def test_worker_continues_after_its_connections_are_dropped(
    start_worker, session, engine, payloads, assert_each_notice_processed_once
):
    store_payloads(session, *payloads)
    with block_writes(engine, "alerts"):
        worker = start_worker()
        wait_until(lambda: count_blocked_statements(engine, "INSERT INTO alerts"))

        terminate_connections(engine, APPLICATION_NAME)
        wait_until(lambda: '"job": "match_notices", "level": "error"' in worker.read_log())

    assert_each_notice_processed_once()
