"""An HTTP server on loopback that records the paths that are requested."""

from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

PDF_CONTENT = b"%PDF-1.7 edital"


class MockHandler(BaseHTTPRequestHandler):
    def parse_request(self):
        is_valid = super().parse_request()
        self.server.requested_paths.append(self.path)
        return is_valid

    def do_GET(self):
        status, headers, body = self.server.responses.get(self.path, (200, {}, PDF_CONTENT))
        if status is None:
            return
        self.send_response_only(status)
        for name, value in headers.items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(body)


@contextmanager
def run_server(host_name):
    with HTTPServer(("127.0.0.1", 0), MockHandler) as server:
        server.url = f"http://{host_name}:{server.server_port}"
        server.responses = {}
        server.requested_paths = []
        Thread(target=server.serve_forever, args=(0.01,)).start()
        try:
            yield server
        finally:
            server.shutdown()
