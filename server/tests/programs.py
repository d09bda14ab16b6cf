import os

import pytest

from certame.core.programs import Program, is_installed


def requires_program(program: Program):
    """Skip the test where `program` is not installed. In CI the test runs, and fails."""
    is_skipped = not (os.environ.get("CI") or is_installed(program))
    return pytest.mark.skipif(is_skipped, reason=f"{program} is not installed")
