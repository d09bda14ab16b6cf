from typing import Annotated

from fastapi import APIRouter, Query, Response

from certame.accounts.expensive_requests import EXPENSIVE
from certame.board.models import Stage
from certame.board.schemas import OpportunityResponse
from certame.core.dependencies import DatabaseSession
from certame.core.downloads import build_download_headers
from certame.core.pagination import Cursor, Page
from certame.dashboard import service
from certame.dashboard.export import export_period
from certame.dashboard.loss_reasons import MAX_KEY_LENGTH
from certame.dashboard.periods import Period, RequestedPeriod
from certame.dashboard.report import render_report
from certame.dashboard.schemas import DashboardFigure, DashboardResponse
from certame.organizations.access import Reader
from certame.pdf.document import PDF_MEDIA_TYPE
from certame.spreadsheets.workbook import XLSX_MEDIA_TYPE

router = APIRouter(prefix="/dashboard", tags=["dashboard"])


@router.get("")
def get_dashboard(
    reader: Reader, session: DatabaseSession, period: RequestedPeriod
) -> DashboardResponse:
    return service.build_dashboard(session, reader.org_id, period)


@router.get("/opportunities")
def list_figure_opportunities(
    figure: DashboardFigure | Stage,
    reader: Reader,
    session: DatabaseSession,
    period: RequestedPeriod,
    reason: Annotated[
        str | None,
        Query(max_length=MAX_KEY_LENGTH, description="With `lost`, a key of `loss_reasons`."),
    ] = None,
    cursor: Cursor = None,
) -> Page[OpportunityResponse]:
    return service.fetch_figure_cards(
        session, reader.org_id, period, figure, reason_key=reason, cursor=cursor
    )


@router.get(
    "/export",
    response_class=Response,
    responses={200: {"content": {XLSX_MEDIA_TYPE: {}}}},
    dependencies=EXPENSIVE,
)
def export_dashboard(reader: Reader, session: DatabaseSession, period: RequestedPeriod) -> Response:
    content = export_period(session, reader.org_id, period, reader.language)
    return Response(content, media_type=XLSX_MEDIA_TYPE, headers=_build_headers(period, "xlsx"))


@router.get(
    "/report",
    response_class=Response,
    responses={200: {"content": {PDF_MEDIA_TYPE: {}}}},
    dependencies=EXPENSIVE,
)
def download_report(reader: Reader, session: DatabaseSession, period: RequestedPeriod) -> Response:
    content = render_report(session, reader.org_id, period, reader.language)
    return Response(content, media_type=PDF_MEDIA_TYPE, headers=_build_headers(period, "pdf"))


def _build_headers(period: Period, extension: str) -> dict[str, str]:
    return build_download_headers(f"certame-{period.first_day}-{period.last_day}.{extension}")
