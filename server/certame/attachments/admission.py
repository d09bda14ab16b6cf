"""Limits the attachment requests that one process runs at once.

The others wait on the event loop, before their first query, and hold no thread or connection.
"""

from collections.abc import AsyncIterator

import anyio
from fastapi import Request

from certame.attachments.errors import AttachmentUnavailableError

# Enough to occupy the threads that download, read archives and convert.
MAX_ATTACHMENT_REQUEST_COUNT = 8
PERMIT_TIMEOUT_SECONDS = 50


async def acquire_attachment_permit(request: Request) -> AsyncIterator[None]:
    semaphore = request.app.state.attachment_request_semaphore
    try:
        with anyio.fail_after(PERMIT_TIMEOUT_SECONDS):
            await semaphore.acquire()
    except TimeoutError as error:
        detail = f"No attachment permit became available in {PERMIT_TIMEOUT_SECONDS} seconds."
        raise AttachmentUnavailableError(detail) from error
    try:
        yield
    finally:
        semaphore.release()
