from datetime import timedelta

from prometheus_client import REGISTRY, CollectorRegistry

from certame.core.clock import get_now
from certame.core.jobs import Job
from certame.operations.metrics import DatabaseCollector
from certame.serving import Address, parse_metrics_address
from certame.worker import run_job
from tests.notice_factories import create_notice


def read_metric(services, name, **labels):
    registry = CollectorRegistry()
    registry.register(DatabaseCollector(services))
    return registry.get_sample_value(name, labels)


def test_queue_has_its_depth_and_oldest_age(services, session, time_machine):
    time_machine.move_to(get_now(), tick=False)
    for seconds in (10, 90):
        create_notice(session, fetched_at=get_now() - timedelta(seconds=seconds))

    assert read_metric(services, "certame_queue_depth", queue="matching") == 2
    assert read_metric(services, "certame_queue_oldest_seconds", queue="matching") == 90


def test_portal_that_was_never_read_has_an_infinite_lag(services):
    assert read_metric(services, "certame_portal_lag_seconds", portal="pncp") == float("inf")


def test_request_is_counted_by_its_route(client, owner):
    labels = {"method": "GET", "route": "/manual-cards/{card_id}", "status_code": "404"}
    initial_count = REGISTRY.get_sample_value("certame_request_seconds_count", labels) or 0

    client.get(f"/manual-cards/{owner.user_id}", headers=owner.headers)

    assert REGISTRY.get_sample_value("certame_request_seconds_count", labels) == initial_count + 1


def test_unknown_methods_share_one_label(client):
    labels = {"method": "OTHER", "route": "", "status_code": "404"}
    initial_count = REGISTRY.get_sample_value("certame_request_seconds_count", labels) or 0

    for method in ("PROPFIND", "PURGE"):
        client.request(method, "/unknown")

    assert REGISTRY.get_sample_value("certame_request_seconds_count", labels) == initial_count + 2


def test_failed_job_is_counted():
    run_job(Job("divide_by_zero", 1, lambda: 1 / 0))

    assert REGISTRY.get_sample_value("certame_job_failures_total", {"job": "divide_by_zero"}) == 1


def test_api_does_not_serve_the_metrics(client):
    assert client.get("/metrics").status_code == 404


def test_metrics_are_on_loopback_by_default():
    assert parse_metrics_address("9100") == Address("127.0.0.1", 9100)


def test_health_names_a_delayed_queue(client, session):
    create_notice(session, fetched_at=get_now() - timedelta(minutes=6))

    health = client.get("/health").json()

    assert (health["status"], health["delayed_queues"]) == ("delayed", ["matching"])


def test_health_is_ok_during_a_short_backlog(client, session):
    create_notice(session)

    assert client.get("/health").json()["status"] == "ok"
