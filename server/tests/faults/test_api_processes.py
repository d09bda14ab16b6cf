import httpx

from tests.faults.processes import find_free_port, is_healthy
from tests.faults.servers import HOST
from tests.faults.synchronization import wait_until

REQUEST_COUNT = 10


def test_metrics_add_up_the_requests_of_every_process(start_process):
    port, metrics_port = find_free_port(), find_free_port()
    server = start_process("serve", f"--port={port}", "--workers=2", f"--metrics={metrics_port}")
    line = f'count{{method="GET",route="/terms",status_code="200"}} {REQUEST_COUNT}.0'
    try:
        with httpx.Client(base_url=f"http://{HOST}:{port}", timeout=90) as client:
            wait_until(lambda: is_healthy(client))
            for _ in range(REQUEST_COUNT):
                client.get("/terms", headers={"Connection": "close"})
        # A request is counted, and then logged, after its response is sent.
        wait_until(lambda: server.read_log().count('"route": "/terms"') == REQUEST_COUNT)

        assert line in httpx.get(f"http://{HOST}:{metrics_port}", timeout=90).text
    finally:
        # Unlike a kill, this also stops the child processes.
        server.terminate()
        server.wait()
