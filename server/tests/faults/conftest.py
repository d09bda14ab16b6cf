from dataclasses import replace

import httpx
import pytest
from pydantic import AnyUrl

from certame.ai.service import ProductionAiService
from certame.alerts.push_gateway import create_push_service
from certame.core.smtp import SmtpMailer
from dev.services import DEFAULT_SETTINGS
from tests.fake_pncp import FakePncp
from tests.faults.processes import ServerProcess, find_free_port, is_healthy
from tests.faults.servers import HOST, HttpServer, SmtpServer
from tests.faults.synchronization import TIMEOUT_SECONDS, wait_until


@pytest.fixture
def portal_server():
    with HttpServer() as server:
        yield server


@pytest.fixture
def pncp(portal_server):
    portal_server.start()
    return FakePncp(portal_server.router, HOST)


@pytest.fixture
def push_gateway():
    with HttpServer() as server:
        server.router.post(path="/api/push").respond(json={"success": "ok"})
        yield server


@pytest.fixture
def model_server():
    with HttpServer() as server:
        completion = {"choices": [{"message": {"content": "Nenhuma licitação vence hoje."}}]}
        server.router.post(path="/v1/chat/completions").respond(json=completion)
        yield server


@pytest.fixture
def smtp_server():
    with SmtpServer() as server:
        yield server


@pytest.fixture
def server_urls(portal_server, push_gateway, model_server, smtp_server):
    return {
        "pncp_base_url": portal_server.url,
        "compras_gov_base_url": portal_server.url,
        "pcp_base_url": portal_server.url,
        "push_gateway_url": push_gateway.url,
        "ai_base_url": model_server.url,
        "smtp_url": AnyUrl(smtp_server.url),
    }


@pytest.fixture
def settings(settings, server_urls):
    return settings.model_copy(update=server_urls)


@pytest.fixture
def services(services, settings):
    """Services with the production clients. Each server is stopped until the test starts it."""
    return replace(
        services,
        mailer=SmtpMailer(settings),
        push=create_push_service(settings),
        ai=ProductionAiService(settings),
    )


@pytest.fixture
def start_process(services, server_urls, tmp_path):
    setting_values = {
        **DEFAULT_SETTINGS,
        **server_urls,
        "database_url": services.settings.database_url,
        "storage_directory": services.settings.storage_directory,
        # The worker then has fewer connections than jobs.
        "database_pool_size": 4,
        "enabled_portals": "pncp",
        "pncp_request_interval_seconds": 0,
        "pncp_retry_delay_seconds": 0,
    }
    processes = []

    def start_process(*arguments):
        log_path = tmp_path / f"process-{len(processes)}.log"
        processes.append(ServerProcess(arguments, setting_values, log_path))
        return processes[-1]

    yield start_process
    for process in processes:
        process.kill_and_wait()
        # pytest shows this if the test failed.
        print(process.read_log())


@pytest.fixture
def api_port():
    return find_free_port()


@pytest.fixture
def api_process(start_process, api_port):
    return start_process("serve", "--port", str(api_port))


@pytest.fixture
def http_client(api_process, api_port):
    base_url = f"http://{HOST}:{api_port}"
    with httpx.Client(base_url=base_url, timeout=TIMEOUT_SECONDS, trust_env=False) as client:
        wait_until(lambda: is_healthy(client))
        yield client
