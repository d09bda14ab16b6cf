"""The runner's limits, with a shell script in place of the program."""

import os

import pytest
from structlog.testing import capture_logs

from certame.core.programs import Program, report_missing_programs, run_program


@pytest.fixture
def run_script(tmp_path, monkeypatch):
    monkeypatch.setenv("PATH", f"{tmp_path}{os.pathsep}{os.environ['PATH']}")

    def run_script(script, timeout_seconds=60, **limits):
        path = tmp_path / Program.BSDTAR
        path.write_text(f"#!/bin/sh\n{script}")
        path.chmod(0o755)
        return run_program(Program.BSDTAR, [], tmp_path, timeout_seconds=timeout_seconds, **limits)

    return run_script


def test_program_is_stopped_at_the_timeout(run_script):
    assert not run_script("tail -f /dev/null", timeout_seconds=0).is_successful


def test_output_is_cut_at_the_limit(run_script):
    result = run_script("yes", max_output_bytes=1024)

    assert (len(result.output), result.is_successful) == (1024, False)


def test_memory_is_limited(run_script):
    assert run_script("ulimit -d").output == b"2097152\n"


def test_program_does_not_see_the_settings(run_script, monkeypatch):
    monkeypatch.setenv("VAULT_ENCRYPTION_KEY", "secret")

    assert b"secret" not in run_script("env").output


def test_missing_programs_are_reported(tmp_path, monkeypatch):
    monkeypatch.setenv("PATH", str(tmp_path))

    with capture_logs() as logs:
        report_missing_programs()

    assert [log["program"] for log in logs] == ["soffice", "bsdtar", "tesseract"]
