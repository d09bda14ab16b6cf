"""The four S3 operations that the vault uses, on loopback, for the real boto3 client."""

from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import parse_qs, unquote, urlsplit

BUCKET = "certame"
# Small, so that listings have several pages.
PAGE_SIZE = 2


class FakeS3(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), S3Handler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.objects = {}
        self.is_denying = False


class S3Handler(BaseHTTPRequestHandler):
    protocol_version = "HTTP/1.1"

    def do_PUT(self):
        content = self.rfile.read(int(self.headers["Content-Length"]))
        if self.server.is_denying:
            self.send_content(403, b"<Error><Code>AccessDenied</Code></Error>")
        else:
            self.server.objects[self.get_key()] = content
            self.send_content(200, b"")

    def do_GET(self):
        query = parse_qs(urlsplit(self.path).query)
        if "list-type" in query:
            self.send_listing(query["prefix"][0], query.get("continuation-token", [""])[0])
        elif self.get_key() in self.server.objects:
            self.send_content(200, self.server.objects[self.get_key()])
        else:
            self.send_content(404, b"<Error><Code>NoSuchKey</Code></Error>")

    def do_DELETE(self):
        self.server.objects.pop(self.get_key(), None)
        self.send_content(204, b"")

    def get_key(self):
        return unquote(self.path).removeprefix(f"/{BUCKET}/")

    def send_listing(self, prefix, last_key):
        keys = sorted(k for k in self.server.objects if k.startswith(prefix) and k > last_key)
        content = "".join(f"<Contents><Key>{key}</Key></Contents>" for key in keys[:PAGE_SIZE])
        if len(keys) > PAGE_SIZE:
            token = f"<NextContinuationToken>{keys[PAGE_SIZE - 1]}</NextContinuationToken>"
            content += f"<IsTruncated>true</IsTruncated>{token}"
        self.send_content(200, f"<ListBucketResult>{content}</ListBucketResult>".encode())

    def send_content(self, status_code, content):
        self.send_response(status_code)
        self.send_header("Content-Length", str(len(content)))
        self.end_headers()
        self.wfile.write(content)

    def log_message(self, *arguments):
        pass
