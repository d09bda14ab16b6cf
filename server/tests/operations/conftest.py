from unittest.mock import patch

import pytest
from typer.testing import CliRunner

from certame.cli import cli


@pytest.fixture
def run_command(services, session):
    def run_command(*arguments):
        session.commit()
        with (
            patch("certame.cli.load_settings"),
            patch("certame.cli.create_services", return_value=services),
            patch("certame.cli.configure_logging"),
            patch("certame.serving.gc"),
            patch("certame.serving.sys"),
        ):
            result = CliRunner().invoke(cli, list(map(str, arguments)), catch_exceptions=False)
        session.expire_all()
        return result.output

    return run_command
