"""Prepares the batches of an import in other processes, while the caller stores them in order.

Parsing, titles, classification and search vectors take most of an import's time.
"""

import multiprocessing
import os
import signal
from collections import deque
from collections.abc import Iterator
from dataclasses import dataclass, field
from multiprocessing.pool import AsyncResult
from pathlib import Path

from certame.ingestion.errors import InvalidRecordError, RecordFileError
from certame.ingestion.merging import build_notice
from certame.ingestion.record_file import iterate_lines, parse_line
from certame.ingestion.records import NoticeRecord
from certame.notices.models import Notice

BATCH_SIZE = 1000
# More processes would only wait for the one that writes to the database.
MAX_PROCESS_COUNT = 3


@dataclass
class ImportBatch:
    record_count: int = 0
    notices_by_record: dict[NoticeRecord, Notice] = field(default_factory=dict)
    line_errors: list[str] = field(default_factory=list)


def iterate_batches(path: Path) -> Iterator[ImportBatch]:
    """Yield every readable line of `path`. If the file is damaged, then raise RecordFileError."""
    process_count = min(os.cpu_count() or 1, MAX_PROCESS_COUNT)
    # Ctrl-C interrupts this process alone, which then ends the pool.
    with multiprocessing.Pool(
        process_count, signal.signal, (signal.SIGINT, signal.SIG_IGN)
    ) as pool:
        pending_results: deque[AsyncResult[ImportBatch]] = deque()
        lines = []
        file_error = None
        try:
            for line in iterate_lines(path):
                lines.append(line)
                if len(lines) == BATCH_SIZE:
                    pending_results.append(pool.apply_async(_prepare_batch, [lines]))
                    lines = []
                # Pool.imap would read the whole file into memory.
                if len(pending_results) > process_count:
                    yield pending_results.popleft().get()
        except RecordFileError as error:
            file_error = error
        pending_results.append(pool.apply_async(_prepare_batch, [lines]))
        yield from (result.get() for result in pending_results)
    if file_error:
        raise file_error


def _prepare_batch(lines: list[tuple[int, bytes]]) -> ImportBatch:
    batch = ImportBatch()
    for line_number, line in lines:
        try:
            record = parse_line(line)
        except InvalidRecordError as error:
            batch.line_errors.append(f"Line {line_number} skipped: {error}")
        else:
            batch.record_count += 1
            batch.notices_by_record[record] = build_notice(record)
    return batch
