"""The operator's commands.

Loading the routes takes a third of the start-up, so only the commands that need them import them.
"""

import json
import sys
from contextlib import suppress
from datetime import datetime
from pathlib import Path
from typing import Annotated

import typer
from psycopg.errors import UndefinedTable
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError, ProgrammingError

from certame.core.errors import DomainError
from certame.core.logs import configure_logging
from certame.core.migrations import migrate_database
from certame.core.programs import report_missing_programs
from certame.core.services import Services
from certame.core.settings import Settings
from certame.ingestion import commands as ingestion_commands
from certame.ingestion.history import command as history_command
from certame.operations import commands as operator_commands
from certame.production import create_services
from certame.serving import (
    API_STATEMENT_TIMEOUT_SECONDS,
    WORKER_STATEMENT_TIMEOUT_SECONDS,
    Address,
    configure_interpreter,
    parse_metrics_address,
    run_api,
    start_metrics_server,
)
from certame.vault import commands as vault_commands
from certame.vault.key_check import WrongKeyError, verify_vault_key
from certame.worker import create_all_jobs, run_scheduler

DATE_FORMATS = ["%Y-%m-%d"]

StartDate = Annotated[datetime, typer.Option("--from", formats=DATE_FORMATS)]
EndDate = Annotated[datetime, typer.Option("--to", formats=DATE_FORMATS)]
InputFile = Annotated[Path, typer.Argument(exists=True, dir_okay=False)]
ItemFile = Annotated[
    Path | None,
    typer.Option(exists=True, dir_okay=False, help="PNCP items, each with numeroControlePNCP."),
]
OrganizationReference = Annotated[str, typer.Argument(help="The organization's id or CNPJ.")]
MetricsAddress = Annotated[
    Address | None,
    typer.Option(
        metavar="[HOST:]PORT", help="Serve Prometheus metrics there.", parser=parse_metrics_address
    ),
]

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


def load_settings() -> Settings:
    """Return the settings, or exit with the name of each missing or invalid one."""
    try:
        return Settings()
    except ValidationError as error:
        for entry in error.errors():
            typer.echo(f"Setting {str(entry['loc'][0]).upper()}: {entry['msg']}", err=True)
        raise typer.Exit(2) from error


def require_vault_key(services: Services) -> None:
    """Exit if VAULT_ENCRYPTION_KEY is not the vault's key.

    While the database is down or not migrated, the process starts and each upload verifies the key.
    """
    try:
        with (
            suppress(OperationalError, ProgrammingError),
            services.session_factory.begin() as session,
        ):
            verify_vault_key(session, services.settings)
    except WrongKeyError as error:
        typer.echo(error.detail, err=True)
        raise typer.Exit(2) from error


@cli.callback()
def initialize_process() -> None:
    """The Certame server."""
    configure_logging()
    configure_interpreter()


@cli.command("migrate")
def apply_migrations() -> None:
    """Bring the database schema up to date."""
    migrate_database(load_settings().database_url)


@cli.command("serve")
def serve_api(
    port: int = 8000,
    host: str = "127.0.0.1",
    workers: Annotated[int, typer.Option(min=1, help="Processes, each using one core.")] = 1,
    metrics: MetricsAddress = None,
) -> None:
    """Serve the HTTP API."""
    services = create_services(load_settings(), API_STATEMENT_TIMEOUT_SECONDS)
    require_vault_key(services)
    report_missing_programs()
    run_api(services, host, port, workers, metrics)


@cli.command()
def run_worker(metrics: MetricsAddress = None) -> None:
    """Poll the portals, match notices and send alerts."""
    services = create_services(load_settings(), WORKER_STATEMENT_TIMEOUT_SECONDS)
    require_vault_key(services)
    report_missing_programs()
    start_metrics_server(services, metrics)
    run_scheduler(create_all_jobs(services))


@cli.command()
def import_notices(
    file: InputFile,
    items: ItemFile = None,
    results: Annotated[
        Path | None, typer.Option(exists=True, dir_okay=False, help="A file for import-results.")
    ] = None,
) -> None:
    """Store and match the PNCP records of a .jsonl or .jsonl.gz file."""
    ingestion_commands.import_notices(create_services(load_settings()), file, items, results)


@cli.command()
def import_results(
    file: InputFile,
    notices: Annotated[
        Path | None, typer.Option(exists=True, dir_okay=False, help="PNCP notices.")
    ] = None,
    items: ItemFile = None,
) -> None:
    """Store a file's results, researched prices, contracts and price registers.

    --notices and --items describe the results whose notices are not stored, and are not stored.
    """
    ingestion_commands.import_results(create_services(load_settings()), file, notices, items)


@cli.command()
def sync_portal(portal: str, start: StartDate, end: EndDate) -> None:
    """Store and match the notices that a portal published between two dates, inclusive."""
    services = create_services(load_settings())
    ingestion_commands.sync_portal(services, portal, start.date(), end.date())


@cli.command()
def sync_results(portal: str, start: StartDate, end: EndDate) -> None:
    """Store the results that compras_gov has between two dates, inclusive. It can be resumed."""
    services = create_services(load_settings())
    history_command.sync_results(services, portal, start.date(), end.date())


@cli.command()
def grant_plan(
    organization: OrganizationReference,
    until: Annotated[datetime, typer.Option(formats=DATE_FORMATS, help="The plan's last day.")],
) -> None:
    """Make an organization premium without a store."""
    operator_commands.grant_plan(create_services(load_settings()), organization, until.date())


@cli.command()
def revoke_plan(organization: OrganizationReference) -> None:
    """End a granted plan now."""
    operator_commands.revoke_plan(create_services(load_settings()), organization)


@cli.command()
def suspend_organization(organization: OrganizationReference) -> None:
    """Refuse an organization's requests, and stop its rules and alerts. Nothing is deleted."""
    services = create_services(load_settings())
    operator_commands.set_suspension(services, organization, is_suspended=True)


@cli.command()
def resume_organization(organization: OrganizationReference) -> None:
    """End an organization's suspension."""
    services = create_services(load_settings())
    operator_commands.set_suspension(services, organization, is_suspended=False)


@cli.command()
def retry_failed() -> None:
    """Make failed and postponed fetches, summaries, pushes and e-mails due now."""
    operator_commands.retry_failed(create_services(load_settings()))


@cli.command()
def move_files() -> None:
    """Move the vault's files from STORAGE_DIRECTORY to the bucket. It can be run again."""
    vault_commands.move_files(create_services(load_settings()))


@cli.command()
def rotate_vault_key() -> None:
    """Encrypt every file with VAULT_ENCRYPTION_KEY instead of VAULT_SECONDARY_KEY."""
    vault_commands.rotate_key(create_services(load_settings()))


@cli.command()
def print_openapi() -> None:
    """Print the OpenAPI document."""
    from certame.app import create_api

    typer.echo(json.dumps(create_api().openapi(), indent=2))


def run_cli() -> None:
    try:
        cli(prog_name="python -m certame")
    except (vault_commands.RewriteError, DomainError) as error:
        sys.exit(f"Error: {error}")
    except OperationalError as error:
        sys.exit(f"Cannot use the database at DATABASE_URL: {error.orig}")
    except ProgrammingError as error:
        if not isinstance(error.orig, UndefinedTable):
            raise
        sys.exit("The database at DATABASE_URL lacks a table. Run `python -m certame migrate`.")
