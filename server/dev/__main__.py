"""The dev entry point of the server: `python -m dev`."""

import logging

import typer
import uvicorn
from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy.exc import DBAPIError

from certame.app import create_app
from certame.core.logs import configure_logging
from certame.core.migrations import migrate_database
from certame.worker import create_all_jobs, run_scheduler
from dev.database import create_database, drop_database, get_database_url
from dev.fixtures import loader
from dev.router import router as dev_router
from dev.seed.accounts import LOGINS, PASSWORD
from dev.seed.runner import seed_once
from dev.services import create_dev_services

LOOPBACK_ORIGIN_PATTERN = r"http://(127\.0\.0\.1|localhost)(:\d+)?"

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


@cli.command("prepare")
def prepare_database(reset: bool = False) -> None:
    """Create and migrate the database, seed it once, and print the test logins."""
    database_url = get_database_url()
    try:
        if reset:
            drop_database(database_url)
        create_database(database_url)
    except DBAPIError as error:
        typer.echo(f"Cannot use the PostgreSQL server at DATABASE_URL: {error.orig}", err=True)
        raise typer.Exit(1) from error
    migrate_database(database_url)
    seed_once(create_dev_services())
    typer.echo(f"Test logins (password {PASSWORD}):")
    for login in LOGINS:
        typer.echo(f"  {login.email:<26}{login.description}")


@cli.command("copy-database")
def copy_database(source_name: str) -> None:
    """Create the database as a copy of another one on the same server."""
    create_database(get_database_url(), source_name)


@cli.command("drop-database")
def delete_database() -> None:
    """Drop the database."""
    drop_database(get_database_url())


@cli.command("serve")
def serve_api(port: int = 8000, host: str = "127.0.0.1", live: bool = False) -> None:
    """Serve the API with the stand-ins."""
    app = create_app(create_dev_services(is_live=live))
    app.include_router(dev_router)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    # Node reuses an idle connection for as long as the default, and fails if it has just closed.
    uvicorn.run(app, host=host, port=port, log_level="warning", timeout_keep_alive=3600)


@cli.command()
def run_worker(live: bool = False) -> None:
    """Run the worker on the fixture notices, or on the real portals with --live."""
    services = create_dev_services(is_live=live)
    fixture_jobs = [] if live else loader.create_jobs(services)
    run_scheduler([*fixture_jobs, *create_all_jobs(services)])


if __name__ == "__main__":
    configure_logging(logging.WARNING)
    cli(prog_name="python -m dev")
