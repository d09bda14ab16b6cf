"""Removes running headers and footers, which would interrupt a sentence at a page break."""

import re
from collections import Counter
from collections.abc import Iterable, Sequence
from itertools import takewhile

MAX_MARGIN_LINE_COUNT = 12
# A line is in a margin when it is at the edge of this many pages, at most two pages apart.
MIN_REPETITION_COUNT = 3
MAX_PAGE_DISTANCE = 2


def remove_page_margins(page_texts: Sequence[str]) -> list[str]:
    pages = [[line for line in text.splitlines() if line.strip()] for text in page_texts]
    edge_keys = [_build_edge_keys(lines) for lines in pages]
    bodies = []
    for index, lines in enumerate(pages):
        nearby_keys = edge_keys[max(0, index - MAX_PAGE_DISTANCE) : index + MAX_PAGE_DISTANCE + 1]
        counts = Counter(key for keys in nearby_keys for key in keys)
        margin_keys = {key for key, count in counts.items() if count >= MIN_REPETITION_COUNT}
        start = _count_margin_lines(lines, margin_keys)
        end = len(lines) - _count_margin_lines(reversed(lines), margin_keys)
        # A page that repeats as a whole, such as one form for each lot, is content.
        bodies.append("\n".join(lines[start:end] or lines))
    return bodies


def _build_edge_keys(lines: list[str]) -> set[str]:
    edge_lines = lines[:MAX_MARGIN_LINE_COUNT] + lines[-MAX_MARGIN_LINE_COUNT:]
    return {_build_line_key(line) for line in edge_lines}


def _build_line_key(line: str) -> str:
    """Return a key that is the same for "Página 9 de 40" and "Página 10 de 40"."""
    return re.sub(r"\d+", "0", line.strip())


def _count_margin_lines(lines: Iterable[str], margin_keys: set[str]) -> int:
    return len(list(takewhile(lambda line: _build_line_key(line) in margin_keys, lines)))
