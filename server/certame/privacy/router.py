from fastapi import APIRouter, Response
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader

from certame.accounts.authentication import CurrentUser
from certame.accounts.expensive_requests import EXPENSIVE
from certame.core.dependencies import AppServices, DatabaseSession
from certame.core.downloads import build_download_headers
from certame.organizations.access import Owner
from certame.privacy import deletion, export
from certame.privacy.schemas import AccountDeletionRequest, OrganizationDeletionRequest

router = APIRouter(tags=["privacy"])
templates = Environment(loader=PackageLoader("certame.privacy"), autoescape=True)


@router.post("/organization/deletion", status_code=204)
def delete_organization(
    body: OrganizationDeletionRequest,
    member: Owner,
    session: DatabaseSession,
    services: AppServices,
) -> None:
    deletion.delete_organization(session, services.settings, member.org_id, body.legal_name)


@router.post("/me/deletion", status_code=204)
def delete_account(
    body: AccountDeletionRequest, user: CurrentUser, session: DatabaseSession, services: AppServices
) -> None:
    deletion.delete_account(session, services.settings, user, body.password)


@router.get("/me/export", dependencies=EXPENSIVE)
def export_account(user: CurrentUser, session: DatabaseSession) -> Response:
    return Response(
        export.export_account(session, user),
        media_type="application/json",
        headers=build_download_headers("certame.json"),
    )


@router.get("/terms", response_class=HTMLResponse)
def get_terms_page() -> str:
    return templates.get_template("terms.html").render()


@router.get("/privacy", response_class=HTMLResponse)
def get_privacy_page() -> str:
    return templates.get_template("privacy.html").render()
