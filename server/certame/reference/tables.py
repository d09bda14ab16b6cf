"""Reads the tables in data/. docs/matching.md names their sources."""

import csv
from pathlib import Path

DATA_DIRECTORY = Path(__file__).parent / "data"
MAX_RESULT_COUNT = 20


def read_table(file_name: str) -> list[dict[str, str]]:
    with (DATA_DIRECTORY / file_name).open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file, delimiter="\t", quoting=csv.QUOTE_NONE))
