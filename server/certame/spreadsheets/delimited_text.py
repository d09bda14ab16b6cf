"""Reads CSV text, including exports that leave inch marks unescaped in quoted cells."""

import csv
import io
import re
from collections.abc import Iterator
from itertools import islice

from certame.spreadsheets.tables import MAX_COLUMN_COUNT


def iterate_records(text: str, delimiter: str) -> Iterator[list[str]]:
    lines = io.StringIO(text, newline="")
    # Without strict, an unclosed quote would silently merge the following rows into one cell.
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    while True:
        record_offset = lines.tell()
        try:
            yield next(reader)
        except StopIteration:
            return
        except csv.Error:
            lines.seek(record_offset)
            yield _split_malformed_line(lines.readline().rstrip("\r\n"), delimiter)


def _split_malformed_line(line: str, delimiter: str) -> list[str]:
    """Split `line`, where only a quote before a delimiter or the line's end closes a cell."""
    separator = re.escape(delimiter)
    cell_pattern = rf'(?:^|{separator}) *(?:"(.*?)" *(?={separator}|$)|"?([^{separator}]*))'
    matches = islice(re.finditer(cell_pattern, line), MAX_COLUMN_COUNT)
    return [re.sub(r'["\\]"', '"', match[1] or match[2] or "") for match in matches]
