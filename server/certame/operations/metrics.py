"""Serves Prometheus metrics on a port of their own, which the API's proxy does not forward."""

from collections.abc import Iterator
from dataclasses import dataclass

import structlog
from prometheus_client.core import GaugeMetricFamily
from prometheus_client.registry import Collector
from sqlalchemy.exc import DBAPIError

from certame.core.services import Services
from certame.ingestion.service import list_portal_statuses
from certame.operations.queues import QUEUES, measure_queue

logger = structlog.get_logger()


@dataclass(eq=False)
class DatabaseCollector(Collector):
    """Reads the queues and the portals' lag at each scrape. Every process reports the same."""

    services: Services

    def collect(self) -> Iterator[GaugeMetricFamily]:
        try:
            gauges = self._read_gauges()
        except DBAPIError:
            # The process's own metrics matter most while the database is down.
            logger.error("queue_metrics_unavailable")
            gauges = []
        yield GaugeMetricFamily("certame_database_up", "Whether it answered.", int(bool(gauges)))
        yield from gauges

    def _read_gauges(self) -> list[GaugeMetricFamily]:
        depth = GaugeMetricFamily("certame_queue_depth", "Waiting rows.", labels=["queue"])
        age = GaugeMetricFamily(
            "certame_queue_oldest_seconds", "Age of the oldest waiting row.", labels=["queue"]
        )
        lag = GaugeMetricFamily(
            "certame_portal_lag_seconds", "Time since the last complete poll.", labels=["portal"]
        )
        with self.services.session_factory() as session:
            for name, queue in QUEUES.items():
                row_count, oldest_age = measure_queue(session, queue)
                depth.add_metric([name], row_count)
                if oldest_age is not None:
                    age.add_metric([name], oldest_age.total_seconds())
            for status in list_portal_statuses(session, self.services.settings):
                is_unread = status.lag_seconds is None
                lag.add_metric(
                    [status.portal], float("inf") if is_unread else status.lag_seconds or 0
                )
        return [depth, age, lag]
