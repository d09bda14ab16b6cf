"""An S3-compatible bucket. Like a directory, it reports every failure as an OSError."""

from collections.abc import Iterable, Iterator
from contextlib import closing, contextmanager
from tempfile import TemporaryFile
from typing import BinaryIO

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

PREFIX = "vault/"
CLIENT_CONFIG = Config(
    connect_timeout=5,
    read_timeout=20,
    retries={"mode": "standard", "total_max_attempts": 2},
    s3={"addressing_style": "path"},
    # Several compatible stores refuse the optional checksums, and the cipher detects damage.
    request_checksum_calculation="when_required",
    response_checksum_validation="when_required",
)


class BucketStore:
    def __init__(
        self, endpoint_url: str, region: str, bucket: str, access_key_id: str, secret_key: str
    ) -> None:
        self._bucket = bucket
        self._client = boto3.Session(access_key_id, secret_key, region_name=region).client(
            "s3", endpoint_url=endpoint_url, config=CLIENT_CONFIG
        )

    def write(self, file_key: str, chunks: Iterable[bytes]) -> None:
        # The request is signed with the hash of its body, which must therefore be read twice.
        with TemporaryFile() as body, _convert_errors():
            body.writelines(chunks)
            body.seek(0)
            self._client.put_object(Bucket=self._bucket, Key=PREFIX + file_key, Body=body)

    @contextmanager
    def open(self, file_key: str) -> Iterator[BinaryIO]:
        with _convert_errors():
            response = self._client.get_object(Bucket=self._bucket, Key=PREFIX + file_key)
            with closing(response["Body"]) as body:
                yield body

    def remove(self, file_key: str) -> None:
        """Remove the objects whose key starts with `file_key`, whose parts have fixed lengths."""
        paginator = self._client.get_paginator("list_objects_v2")
        with _convert_errors():
            for page in paginator.paginate(Bucket=self._bucket, Prefix=PREFIX + file_key):
                for entry in page.get("Contents", []):
                    self._client.delete_object(Bucket=self._bucket, Key=entry["Key"])


@contextmanager
def _convert_errors() -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        raise OSError(f"The S3 request failed: {error}") from error
