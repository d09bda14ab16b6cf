import os
import shutil
from collections.abc import Iterable
from dataclasses import dataclass
from pathlib import Path
from typing import BinaryIO


@dataclass(frozen=True)
class DirectoryStore:
    root: Path

    def write(self, file_key: str, chunks: Iterable[bytes]) -> None:
        """Replace the file at once, flushed to disk. On OSError no partial file remains."""
        partial_path = self._get_partial_path(file_key)
        partial_path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
        try:
            with partial_path.open("wb") as output:
                output.writelines(chunks)
                output.flush()
                os.fsync(output.fileno())
            partial_path.replace(self.root / file_key)
        finally:
            partial_path.unlink(missing_ok=True)

    def open(self, file_key: str) -> BinaryIO:
        return (self.root / file_key).open("rb")

    def has_file(self, file_key: str) -> bool:
        return (self.root / file_key).is_file()

    def remove(self, file_key: str) -> None:
        path = self.root / file_key
        if path.is_dir():
            shutil.rmtree(path)
        else:
            path.unlink(missing_ok=True)
            self._get_partial_path(file_key).unlink(missing_ok=True)

    def _get_partial_path(self, file_key: str) -> Path:
        return self.root / f"{file_key}.partial"
