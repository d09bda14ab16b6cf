import pytest
from typer.testing import CliRunner

from certame.cli import cli
from certame.core.settings import Settings
from dev.services import DEFAULT_SETTINGS


@pytest.fixture
def run_migrate(database_url, monkeypatch):
    monkeypatch.setitem(Settings.model_config, "env_file", None)
    environment = {name.upper(): value for name, value in DEFAULT_SETTINGS.items()}
    environment["DATABASE_URL"] = database_url
    return lambda **overrides: CliRunner().invoke(cli, ["migrate"], env=environment | overrides)


def test_required_settings_suffice(run_migrate):
    assert run_migrate().exit_code == 0


def test_missing_setting_stops_the_command_with_its_name(run_migrate):
    result = run_migrate(JWT_SECRET=None)

    assert (result.exit_code, result.output) == (2, "Setting JWT_SECRET: Field required\n")


def test_short_encryption_key_is_reported_without_its_value(run_migrate):
    assert run_migrate(VAULT_ENCRYPTION_KEY="c2hvcnQ=").output == (
        "Setting VAULT_ENCRYPTION_KEY: Value error, expected 32 bytes in URL-safe base64, got 5\n"
    )


def test_malformed_database_url_is_reported_without_its_password(run_migrate):
    assert run_migrate(DATABASE_URL="postgresql://certame:secret").output == (
        "Setting DATABASE_URL: Value error, expected postgresql://user:password@host/database\n"
    )


def test_empty_list_of_portals_enables_none(monkeypatch):
    monkeypatch.setenv("ENABLED_PORTALS", "")

    settings = Settings(_env_file=None, database_url="postgresql:///certame", **DEFAULT_SETTINGS)

    assert settings.enabled_portals == []


def test_other_empty_settings_take_their_defaults(run_migrate):
    assert run_migrate(AI_BASE_URL="", DATABASE_POOL_SIZE="").exit_code == 0
