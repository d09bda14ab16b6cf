"""Reads a JSON Lines file of PNCP records, a line at a time."""

import codecs
import gzip
import json
import zlib
from collections.abc import Callable, Iterator
from decimal import Decimal
from pathlib import Path
from typing import TypeVar

from certame.ingestion.connectors.fields import FieldReader
from certame.ingestion.connectors.pncp_records import parse_control_number, parse_item, parse_notice
from certame.ingestion.errors import InvalidRecordError, RecordFileError
from certame.ingestion.records import ItemRecord, NoticeRecord

RecordT = TypeVar("RecordT")

GZIP_SIGNATURE = b"\x1f\x8b"
MAX_LINE_BYTES = 1024 * 1024


def iterate_lines(path: Path) -> Iterator[tuple[int, bytes]]:
    """Yield the lines that are not blank, with their numbers. The content tells if it is gzip."""
    line_number = 0
    try:
        with path.open("rb") as file:
            is_compressed = file.peek().startswith(GZIP_SIGNATURE)
            stream = gzip.GzipFile(fileobj=file) if is_compressed else file
            if stream.peek(2).startswith((codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE)):
                raise RecordFileError(f"{path} is UTF-16; save it as UTF-8.")
            while line := stream.readline(MAX_LINE_BYTES + 1):
                line_number += 1
                if len(line) > MAX_LINE_BYTES:
                    raise RecordFileError(
                        f"Line {line_number} of {path} exceeds 1 MB; expected one record a line."
                    )
                if line.strip():
                    yield line_number, line
    except (OSError, EOFError, zlib.error) as error:
        raise RecordFileError(f"Cannot read {path} after line {line_number}: {error}") from error


def iterate_records(
    path: Path, parse_record: Callable[[bytes], RecordT], report_skip: Callable[[str], object]
) -> Iterator[RecordT]:
    """Yield the record of each valid line, and pass a message for any other to `report_skip`."""
    for line_number, line in iterate_lines(path):
        try:
            yield parse_record(line)
        except InvalidRecordError as error:
            report_skip(f"Line {line_number} of {path} skipped: {error}")


def parse_line(line: bytes) -> NoticeRecord:
    return parse_notice(decode_line(line))


def parse_item_line(line: bytes) -> tuple[str, ItemRecord]:
    """Return the notice's id and the item. The file adds the id, which PNCP's items lack."""
    payload = decode_line(line)
    return parse_control_number(FieldReader(payload)), parse_item(payload)


def decode_line(line: bytes) -> object:
    try:
        return json.loads(line.decode("utf-8-sig"), parse_float=Decimal, strict=False)
    except UnicodeDecodeError:
        raise InvalidRecordError("the text is not UTF-8; save the file as UTF-8") from None
    except json.JSONDecodeError as error:
        reason = f"{error.msg} at character {error.pos + 1}"
        raise InvalidRecordError(f"expected one JSON object a line ({reason})") from None
    except (ValueError, ArithmeticError, RecursionError):
        raise InvalidRecordError("a number is too large, or the nesting is too deep") from None
