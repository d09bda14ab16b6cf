"""Runs the optional programs that open files from outside, with limits on time and memory."""

import os
import shutil
import signal
import subprocess
from collections.abc import Iterator, Sequence
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from enum import StrEnum
from pathlib import Path
from tempfile import TemporaryDirectory
from threading import BoundedSemaphore

import structlog

from certame.core.unreadable_files import UnreadableFileError, UnreadReason

MAX_MEMORY_BYTES = 2 * 1024**3
MAX_OUTPUT_BYTES = 200 * 1024**2
MAX_CONCURRENT_PROCESS_COUNT = 4
# POSIX counts the size of a file in blocks of 512 bytes.
FILE_BLOCK_BYTES = 512

logger = structlog.get_logger()
_process_semaphore = BoundedSemaphore(MAX_CONCURRENT_PROCESS_COUNT)


class Program(StrEnum):
    LIBREOFFICE = "soffice"
    BSDTAR = "bsdtar"
    TESSERACT = "tesseract"


DEBIAN_PACKAGES = {
    Program.LIBREOFFICE: "libreoffice-writer-nogui",
    Program.BSDTAR: "libarchive-tools",
    Program.TESSERACT: "tesseract-ocr tesseract-ocr-por",
}


@dataclass(frozen=True)
class ProgramResult:
    # The standard output, which is cut short when the program failed or reached a limit.
    output: bytes
    is_successful: bool


def is_installed(program: Program) -> bool:
    if shutil.which(program) is None:
        return False
    if program is Program.TESSERACT:
        listing = subprocess.run([program, "--list-langs"], capture_output=True, check=False)
        return b"por" in listing.stdout.split()
    return True


def report_missing_programs() -> None:
    for program, packages in DEBIAN_PACKAGES.items():
        if not is_installed(program):
            logger.warning("program_missing", program=program.value, debian_packages=packages)


@contextmanager
def create_working_directory() -> Iterator[Path]:
    with TemporaryDirectory(prefix="certame-") as directory:
        yield Path(directory)


def run_program(
    program: Program,
    arguments: Sequence[str],
    working_directory: Path,
    *,
    timeout_seconds: float,
    max_output_bytes: int = MAX_OUTPUT_BYTES,
) -> ProgramResult:
    if not is_installed(program):
        raise UnreadableFileError(UnreadReason.PROGRAM_MISSING, f"{program} is not installed.")
    with _process_semaphore:
        command = [program, *arguments]
        return run_limited_command(command, working_directory, timeout_seconds, max_output_bytes)


def run_limited_command(
    command: Sequence[str], working_directory: Path, timeout_seconds: float, max_output_bytes: int
) -> ProgramResult:
    """Run `command` at low priority, without the server's environment, which holds its secrets.

    `max_output_bytes` bounds the standard output and each file that the program writes.
    """
    limits = (
        f"ulimit -c 0; ulimit -d {MAX_MEMORY_BYTES // 1024};"
        f" ulimit -f {max_output_bytes // FILE_BLOCK_BYTES};"
        # Ends the program even if the server dies before the timeout.
        f" ulimit -t {int(timeout_seconds) + 1}"
    )
    environment = {
        "PATH": os.environ["PATH"],
        "HOME": str(working_directory),
        "TMPDIR": str(working_directory),
        "LC_ALL": "C.UTF-8",
        "OMP_THREAD_LIMIT": "1",
    }
    output_path = working_directory / "stdout"
    with output_path.open("wb") as output_file:
        process = subprocess.Popen(
            ["/bin/sh", "-c", f'{limits}; exec nice "$0" "$@"', *command],
            stdin=subprocess.DEVNULL,
            stdout=output_file,
            stderr=subprocess.DEVNULL,
            cwd=working_directory,
            env=environment,
            start_new_session=True,
        )
        try:
            process.wait(timeout_seconds)
        except subprocess.TimeoutExpired:
            # LibreOffice works in a child process, so the whole group must end.
            with suppress(ProcessLookupError):
                os.killpg(process.pid, signal.SIGKILL)
            process.wait()
    return ProgramResult(output_path.read_bytes(), is_successful=process.returncode == 0)
