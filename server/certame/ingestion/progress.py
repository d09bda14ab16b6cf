"""The counts that a command prints while it runs."""

import time
from dataclasses import dataclass, field

import typer

MAX_REPORTED_SKIP_COUNT = 20
PROGRESS_INTERVAL_SECONDS = 2


@dataclass
class Progress:
    unit: str = "records"
    read_count: int = 0
    changed_count: int = 0
    skipped_count: int = 0
    reported_skip_count: int = 0
    reported_at: float = field(default_factory=time.monotonic)

    def add_counts(self, read_count: int, changed_count: int) -> None:
        self.read_count += read_count
        self.changed_count += changed_count
        if time.monotonic() - self.reported_at >= PROGRESS_INTERVAL_SECONDS:
            self.report_counts()

    def report_skip(self, message: str, skipped_count: int = 1) -> None:
        self.skipped_count += skipped_count
        if self.reported_skip_count < MAX_REPORTED_SKIP_COUNT:
            self.reported_skip_count += 1
            typer.echo(message, err=True)

    def report_counts(self) -> None:
        self.reported_at = time.monotonic()
        typer.echo(
            f"{self.read_count} {self.unit} read, {self.changed_count} new or changed, "
            f"{self.skipped_count} skipped"
        )
