import anyio
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_JSON_BYTES = 1024 * 1024
MAX_FILE_BYTES = 20 * 1024 * 1024
MAX_MULTIPART_BYTES = MAX_FILE_BYTES + 64 * 1024
DISCARD_TIMEOUT_SECONDS = 10


class BodyLimitMiddleware:
    """Refuses an oversized body with 413 before reading all of it."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        headers = Headers(scope=scope)
        is_multipart = headers.get("content-type", "").startswith("multipart/")
        max_bytes = MAX_MULTIPART_BYTES if is_multipart else MAX_JSON_BYTES
        declared_bytes = int(headers.get("content-length", 0))
        received_bytes = 0
        has_unread_body = True
        will_close = (
            scope["http_version"] == "1.0" or headers.get("connection", "").lower() == "close"
        )

        def is_too_large() -> bool:
            return max(declared_bytes, received_bytes) > max_bytes

        def check_size() -> None:
            if is_too_large():
                raise HTTPException(413, f"The body exceeds the limit of {max_bytes >> 20} MB.")

        async def receive_within_limit() -> Message:
            nonlocal received_bytes, has_unread_body
            check_size()
            message = await receive()
            received_bytes += len(message.get("body", b""))
            has_unread_body = message.get("more_body", False)
            check_size()
            return message

        async def send_and_discard_body(message: Message) -> None:
            is_last = message["type"] == "http.response.body" and not message.get("more_body")
            if not (is_last and will_close and has_unread_body and is_too_large()):
                await send(message)
                return
            # Closing a connection with unread data resets it, and the client loses the response.
            await send({**message, "more_body": True})
            await _discard_body(receive)
            await send({"type": "http.response.body"})

        await self.app(scope, receive_within_limit, send_and_discard_body)


async def _discard_body(receive: Receive) -> None:
    with anyio.move_on_after(DISCARD_TIMEOUT_SECONDS):
        while (await receive()).get("more_body"):
            pass
