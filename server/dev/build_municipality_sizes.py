"""Writes the table that ranks the municipality picker, from a national sample of PNCP records.

Usage: python -m dev.build_municipality_sizes FILE
"""

from collections import Counter, defaultdict
from pathlib import Path

import typer

from certame.ingestion.record_file import iterate_lines, parse_line
from certame.reference.tables import DATA_DIRECTORY


def write_municipality_sizes(path: Path) -> None:
    agency_cnpjs = defaultdict(set)
    notice_counts: Counter[str] = Counter()
    for _, line in iterate_lines(path):
        record = parse_line(line)
        if record.municipality_code:
            agency_cnpjs[record.municipality_code].add(record.agency_cnpj)
            notice_counts[record.municipality_code] += 1
    rows = [
        f"{code}\t{len(agency_cnpjs[code])}\t{notice_counts[code]}\n"
        for code in sorted(notice_counts)
    ]
    (DATA_DIRECTORY / "municipality_sizes.tsv").write_text(
        "code\tagency_count\tnotice_count\n" + "".join(rows), encoding="utf-8"
    )


if __name__ == "__main__":
    typer.run(write_municipality_sizes)
