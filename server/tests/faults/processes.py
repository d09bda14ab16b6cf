"""Runs the production commands as child processes."""

import os
import socket
import subprocess
import sys

import httpx

from certame.core.settings import SERVER_DIRECTORY
from tests.faults.servers import HOST

# Identifies the database connections of the child processes.
APPLICATION_NAME = "certame_under_test"


class ServerProcess(subprocess.Popen):
    def __init__(self, arguments, setting_values, log_path):
        inherited_variables = {
            name: value
            for name, value in os.environ.items()
            if name.startswith("PG") or name in ("HOME", "PATH")
        }
        setting_variables = {name.upper(): str(value) for name, value in setting_values.items()}
        self.log_path = log_path
        with log_path.open("w") as log_file:
            super().__init__(
                [sys.executable, "-m", "certame", *arguments],
                cwd=SERVER_DIRECTORY,
                env=inherited_variables | setting_variables | {"PGAPPNAME": APPLICATION_NAME},
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )

    def kill_and_wait(self):
        self.kill()
        self.wait()

    def read_log(self):
        return self.log_path.read_text()


def find_free_port():
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


def is_healthy(client):
    try:
        return client.get("/health").is_success
    except httpx.ConnectError:
        return False
