"""GatewayPushService against a gateway that is stopped, stalled or failing."""

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from structlog.testing import capture_logs

from certame.alerts.deliveries import send_due_pushes
from tests.alerts.factories import create_device, store_alerts
from tests.faults.synchronization import count_rows, wait_until


@pytest.fixture
def send_pushes(services, session, owner):
    """Return the push job, with one push due."""
    create_device(session, owner, token="secret-device-token")
    store_alerts(session, owner.org_id)
    return lambda: send_due_pushes(services.session_factory, services.push)


def test_push_is_sent_once_after_an_outage(engine, push_gateway, send_pushes, running_clock):
    send_pushes()
    push_gateway.start()

    for _ in range(3):
        running_clock.shift(timedelta(minutes=20))
        send_pushes()

    assert (push_gateway.connection_count, count_rows(engine, "alerts")) == (1, 1)


def test_stalled_gateway_holds_no_database_connection(engine, push_gateway, send_pushes):
    push_gateway.start()

    with ThreadPoolExecutor() as executor, push_gateway.pause():
        executor.submit(send_pushes)
        wait_until(lambda: push_gateway.connection_count)

        assert engine.pool.checkedout() == 0

    assert count_rows(engine, "push_deliveries") == 0


def test_gateway_error_is_logged_without_the_device_token(push_gateway, send_pushes):
    error = 'Post "https://apns.example/3/device/secret-device-token": i/o timeout'
    entry = {"type": "failed-push", "notif_id": "0", "error": error}
    push_gateway.router.post(path="/api/push").respond(json={"success": "ok", "logs": [entry]})
    push_gateway.start()

    with capture_logs() as logs:
        send_pushes()

    assert logs[0]["errors"] == ['Post "https://apns.example/3/device/<token>": i/o timeout']
