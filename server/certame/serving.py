"""Runs the API in one or more processes, and the metrics server beside it."""

import gc
import os
import sys
from dataclasses import dataclass
from functools import partial
from tempfile import TemporaryDirectory

import uvicorn
from fastapi import FastAPI
from prometheus_client import REGISTRY, CollectorRegistry, start_http_server
from prometheus_client.multiprocess import MultiProcessCollector

from certame.core.logs import configure_logging
from certame.core.services import Services
from certame.core.settings import Settings
from certame.operations.metrics import DatabaseCollector
from certame.production import create_services

API_STATEMENT_TIMEOUT_SECONDS = 30
WORKER_STATEMENT_TIMEOUT_SECONDS = 600
# After each query a thread waits this long for one that computes. Python's default is 5 ms.
THREAD_SWITCH_SECONDS = 0.0005
GC_ALLOCATION_THRESHOLD = 20_000
# A process imports the routes and loads its tables before it answers the supervisor.
WORKER_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class Address:
    host: str
    port: int


def configure_interpreter() -> None:
    # By default the collector scans every loaded module many times during a large batch.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    sys.setswitchinterval(THREAD_SWITCH_SECONDS)


def parse_metrics_address(text: str) -> Address:
    """Parse `[host:]port`. Without a host, only this machine can connect."""
    host, _, port = text.rpartition(":")
    return Address(host or "127.0.0.1", int(port))


def start_metrics_server(
    services: Services, address: Address | None, registry: CollectorRegistry = REGISTRY
) -> None:
    if address:
        registry.register(DatabaseCollector(services))
        start_http_server(address.port, address.host, registry)


def run_api(
    services: Services, host: str, port: int, process_count: int, metrics_address: Address | None
) -> None:
    run_uvicorn = partial(
        uvicorn.run, host=host, port=port, access_log=False, log_config=None, log_level="info"
    )
    if process_count == 1:
        start_metrics_server(services, metrics_address)
        run_uvicorn(_load_app(services))
        return
    with TemporaryDirectory(prefix="certame-metrics-") as directory:
        # Each child process writes its metrics to a file there.
        os.environ["PROMETHEUS_MULTIPROC_DIR"] = directory
        registry = CollectorRegistry()
        MultiProcessCollector(registry)  # type: ignore[no-untyped-call]
        start_metrics_server(services, metrics_address, registry)
        run_uvicorn(
            f"{__name__}:create_child_app",
            factory=True,
            workers=process_count,
            timeout_worker_healthcheck=WORKER_TIMEOUT_SECONDS,
        )


def create_child_app() -> FastAPI:
    configure_logging()
    return _load_app(create_services(Settings(), API_STATEMENT_TIMEOUT_SECONDS))


def _load_app(services: Services) -> FastAPI:
    # Loading the routes takes a third of the start-up, which the other commands do not spend.
    from certame.app import create_app
    from certame.matching.drafts import load_vocabulary
    from certame.search.planning import load_search_tables

    app = create_app(services)
    # Otherwise the first rule preview and the first search would wait for them.
    load_vocabulary()
    load_search_tables()
    configure_interpreter()
    return app
