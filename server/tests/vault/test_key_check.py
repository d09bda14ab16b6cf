from io import BytesIO
from unittest.mock import patch

import pytest
from typer.testing import CliRunner

from certame.cli import cli
from certame.vault.key_check import WrongKeyError, verify_vault_key
from certame.vault.storage import create_file_key, write_file
from tests.factories import create_document
from tests.responses import get_error
from tests.vault.uploads import OTHER_KEY, PDF, list_stored_files, upload_document


@pytest.fixture
def wrong_settings(settings):
    return settings.model_copy(update={"vault_encryption_key": OTHER_KEY})


@pytest.fixture
def store_released_document(session, owner):
    """Store a document as version 1.0 did, with no fingerprint of the key."""

    def store_released_document(settings):
        file_key = create_file_key(owner.org_id)
        write_file(settings, file_key, BytesIO(PDF))
        create_document(session, owner.org_id, file_key=file_key)

    return store_released_document


def run_command(command, settings):
    """Run `command` up to the point where it would serve or schedule."""
    with (
        patch("certame.cli.load_settings", return_value=settings),
        patch("certame.cli.configure_logging"),
        patch("certame.serving.gc"),
        patch("certame.serving.sys"),
        patch("certame.cli.run_scheduler"),
        patch("uvicorn.run"),
    ):
        return CliRunner().invoke(cli, [command])


@pytest.mark.parametrize("command", ["serve", "run-worker"])
def test_command_refuses_to_start_with_another_key(client, owner, wrong_settings, command):
    upload_document(client, owner)

    result = run_command(command, wrong_settings)

    assert result.exit_code == 2
    assert result.output.startswith("VAULT_ENCRYPTION_KEY is not this vault's key")


def test_wrong_key_at_the_first_start_after_the_upgrade_does_not_lock_out_the_right_one(
    settings, wrong_settings, store_released_document
):
    store_released_document(settings)

    assert run_command("serve", wrong_settings).exit_code == 2
    assert run_command("serve", settings).exit_code == 0


def test_key_of_most_released_files_is_the_vaults_key(
    session, settings, wrong_settings, store_released_document
):
    for file_settings in (wrong_settings, settings, settings):
        store_released_document(file_settings)

    with pytest.raises(WrongKeyError, match="fails on 2 of 3 stored files"):
        verify_vault_key(session, wrong_settings)
    verify_vault_key(session, settings)


def test_key_is_not_recorded_while_the_files_are_missing(
    settings, wrong_settings, store_released_document, tmp_path
):
    store_released_document(settings)

    run_command(
        "serve", wrong_settings.model_copy(update={"storage_directory": tmp_path / "empty"})
    )

    assert run_command("serve", settings).exit_code == 0


def test_server_that_started_unverified_writes_no_file(
    client, session, settings, owner, wrong_settings
):
    verify_vault_key(session, wrong_settings)

    response = upload_document(client, owner)

    assert get_error(response) == (503, "storage_unavailable")
    assert list_stored_files(settings) == []
