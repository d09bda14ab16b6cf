import hashlib
import json

from fastapi import Request
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from starlette.datastructures import FormData, UploadFile

from certame.core.errors import InvalidInputError
from certame.idempotency.records import Fingerprint

FORM_CONTENT_TYPES = ("multipart/form-data", "application/x-www-form-urlencoded")
CHUNK_BYTES = 256 * 1024


async def read_fingerprint(request: Request) -> Fingerprint:
    if request.headers.get("Content-Type", "").lower().startswith(FORM_CONTENT_TYPES):
        # The raw body has a new multipart boundary in each attempt.
        content = await run_in_threadpool(_serialize_form, await request.form())
    else:
        content = await request.body()
    try:
        return Fingerprint(
            url=f"{request.url.path}?{request.url.query}",
            org_id=request.headers.get("X-Organization-Id"),
            body_hash=hashlib.sha256(content).hexdigest(),
        )
    except ValidationError as error:
        raise InvalidInputError("invalid_request", "X-Organization-Id is not a UUID.") from error


def _serialize_form(form: FormData) -> bytes:
    parts = [
        (name, _hash_file(value) if isinstance(value, UploadFile) else value)
        for name, value in form.multi_items()
    ]
    return json.dumps(sorted(parts)).encode()


def _hash_file(upload: UploadFile) -> str:
    file_hash = hashlib.sha256()
    while chunk := upload.file.read(CHUNK_BYTES):
        file_hash.update(chunk)
    upload.file.seek(0)
    return file_hash.hexdigest()
