from fastapi import APIRouter, Response

from certame.accounts.expensive_requests import EXPENSIVE
from certame.board.models import Stage
from certame.board.schemas import OpportunityResponse
from certame.core.dependencies import DatabaseSession
from certame.core.pagination import Cursor, Page
from certame.dashboard import service
from certame.dashboard.export import export_opportunities
from certame.dashboard.periods import DashboardPeriod
from certame.dashboard.schemas import DashboardFigure, DashboardResponse
from certame.organizations.access import Reader
from certame.spreadsheets.workbook import XLSX_MEDIA_TYPE

DEFAULT_PERIOD = DashboardPeriod.DAYS_90

router = APIRouter(prefix="/dashboard", tags=["dashboard"])


@router.get("")
def get_dashboard(
    reader: Reader, session: DatabaseSession, period: DashboardPeriod = DEFAULT_PERIOD
) -> DashboardResponse:
    return service.build_dashboard(session, reader.org_id, period)


@router.get("/opportunities")
def list_figure_opportunities(
    figure: DashboardFigure | Stage,
    reader: Reader,
    session: DatabaseSession,
    period: DashboardPeriod = DEFAULT_PERIOD,
    cursor: Cursor = None,
) -> Page[OpportunityResponse]:
    return service.fetch_figure_cards(session, reader.org_id, period, figure, cursor)


@router.get(
    "/export",
    response_class=Response,
    responses={200: {"content": {XLSX_MEDIA_TYPE: {}}}},
    dependencies=EXPENSIVE,
)
def export_dashboard(
    reader: Reader, session: DatabaseSession, period: DashboardPeriod = DEFAULT_PERIOD
) -> Response:
    return Response(
        export_opportunities(session, reader.org_id, period, reader.language),
        media_type=XLSX_MEDIA_TYPE,
        headers={"Content-Disposition": f'attachment; filename="certame-{period}.xlsx"'},
    )
