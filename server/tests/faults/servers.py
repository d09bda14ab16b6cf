"""HTTP and SMTP servers on loopback, which a test can pause or leave stopped."""

from contextlib import contextmanager, suppress
from email import message_from_bytes, policy
from http.server import BaseHTTPRequestHandler
from itertools import takewhile
from socketserver import StreamRequestHandler, ThreadingTCPServer
from threading import Event, Thread

import httpx
import respx

HOST = "127.0.0.1"


class LoopbackServer(ThreadingTCPServer):
    """Reserves a port, on which connections are refused until `start`."""

    daemon_threads = True
    request_queue_size = 128

    def __init__(self, scheme, handler_class):
        super().__init__((HOST, 0), handler_class, bind_and_activate=False)
        self.server_bind()
        self.url = f"{scheme}://{HOST}:{self.server_address[1]}"
        self.connection_count = 0
        self._resumed = Event()
        self._thread = Thread(target=self.serve_forever, kwargs={"poll_interval": 0.01})

    def start(self):
        self._resumed.set()
        self.server_activate()
        self._thread.start()

    @contextmanager
    def pause(self):
        """Accept connections, but answer none until the block ends."""
        self._resumed.clear()
        try:
            yield
        finally:
            self._resumed.set()

    def process_request(self, request, client_address):
        self.connection_count += 1
        super().process_request(request, client_address)

    def finish_request(self, request, client_address):
        self._resumed.wait()
        super().finish_request(request, client_address)

    def server_close(self):
        if self._thread.is_alive():
            self.shutdown()
        super().server_close()


class HttpServer(LoopbackServer):
    """Answers with the routes of a respx router."""

    def __init__(self):
        super().__init__("http", HttpHandler)
        self.router = respx.Router(assert_all_called=False)


class HttpHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        content = self.rfile.read(int(self.headers.get("Content-Length", 0)))
        request = httpx.Request(self.command, self.server.url + self.path, content=content)
        response = self.server.router.handler(request)
        self.send_response_only(response.status_code)
        self.send_header("Content-Length", str(len(response.content)))
        # The client may have timed out or been killed.
        with suppress(ConnectionError):
            self.end_headers()
            self.wfile.write(response.content)

    def do_POST(self):
        self.do_GET()


class SmtpServer(LoopbackServer):
    """Accepts every message, without TLS. `replies` overrides the reply to a command."""

    def __init__(self):
        super().__init__("smtp", SmtpHandler)
        self.replies = {"EHLO": "250-localhost\r\n250 AUTH PLAIN", "QUIT": "221 Bye"}
        self.commands = []
        self.messages = []


class SmtpHandler(StreamRequestHandler):
    def handle(self):
        with suppress(ConnectionError):
            self._send_reply("220 localhost")
            for line in self.rfile:
                command = line.split()[0].decode().upper()
                self.server.commands.append(command)
                if command == "DATA":
                    self._receive_message()
                self._send_reply(self.server.replies.get(command, "250 OK"))

    def _receive_message(self):
        self._send_reply("354 Send the message")
        lines = takewhile(lambda line: line != b".\r\n", self.rfile)
        content = b"".join(line.removeprefix(b".") for line in lines)
        self.server.messages.append(message_from_bytes(content, policy=policy.default))

    def _send_reply(self, reply):
        self.wfile.write(f"{reply}\r\n".encode())
