"""The operator's commands that change rows. `reference` is an organization's id or CNPJ."""

from datetime import date

import typer

from certame.core.services import Services
from certame.operations import organizations
from certame.operations.retries import retry_failed_work


def grant_plan(services: Services, reference: str, last_day: date) -> None:
    with services.session_factory.begin() as session:
        organization = organizations.find_organization(session, reference)
        organizations.grant_plan(session, organization.id, last_day)
    typer.echo(f"{organization.legal_name} is premium through {last_day}.")


def revoke_plan(services: Services, reference: str) -> None:
    with services.session_factory.begin() as session:
        organization = organizations.find_organization(session, reference)
        organizations.revoke_plan(session, organization.id)
    typer.echo(f"The plan granted to {organization.legal_name} has ended.")


def set_suspension(services: Services, reference: str, *, is_suspended: bool) -> None:
    with services.session_factory.begin() as session:
        organization = organizations.find_organization(session, reference)
        organizations.set_suspension(session, organization, is_suspended=is_suspended)
    typer.echo(f"{organization.legal_name} is {'suspended' if is_suspended else 'active'}.")


def retry_failed(services: Services) -> None:
    with services.session_factory.begin() as session:
        row_counts = retry_failed_work(session)
    for queue_name, row_count in row_counts.items():
        typer.echo(f"{queue_name}: {row_count} due now")
