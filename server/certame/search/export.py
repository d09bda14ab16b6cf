"""Writes the results of a search as an XLSX file."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from certame.accounts.models import Language
from certame.core.database import build_any_condition
from certame.core.errors import InvalidInputError
from certame.notices.models import Notice, NoticeStatus
from certame.search.planning import plan_search
from certame.search.schemas import OrderedSearchRequest
from certame.search.service import fetch_page_ids
from certame.spreadsheets.workbook import (
    INSTANT_FORMAT,
    MONEY_FORMAT,
    ExportColumn,
    write_workbook,
)

MAX_EXPORT_ROW_COUNT = 5000
SHEET_NAMES = {Language.PORTUGUESE: "Licitações", Language.ENGLISH: "Notices"}
STATUS_LABELS = {
    Language.PORTUGUESE: {
        NoticeStatus.OPEN: "Aberta",
        NoticeStatus.SUSPENDED: "Suspensa",
        NoticeStatus.CHALLENGED: "Impugnada",
        NoticeStatus.CLOSED: "Encerrada",
        NoticeStatus.AWARDED: "Homologada",
        NoticeStatus.REVOKED: "Revogada",
    },
    Language.ENGLISH: {status: status.value.capitalize() for status in NoticeStatus},
}
HAS_BENEFIT = Notice.small_business_benefit.is_not(None)
COLUMNS = (
    ExportColumn("Licitação", "Notice", Notice.title, 60),
    ExportColumn("Situação", "Status", Notice.status, 14, labels=STATUS_LABELS),
    ExportColumn("Propostas até", "Proposals due", Notice.proposal_deadline, 18, INSTANT_FORMAT),
    ExportColumn("Valor estimado", "Estimated value", Notice.estimated_value, 20, MONEY_FORMAT),
    ExportColumn("Órgão", "Agency", Notice.agency, 40),
    ExportColumn("CNPJ", "CNPJ", Notice.agency_cnpj, 18),
    ExportColumn("Unidade compradora", "Buying unit", Notice.unit_name, 40),
    ExportColumn("Código da unidade", "Unit code", Notice.unit_code, 20),
    ExportColumn("Município", "Municipality", Notice.municipality, 22),
    ExportColumn("UF", "State", Notice.uf, 8),
    ExportColumn("Modalidade", "Modality", Notice.modality, 22),
    ExportColumn("Número", "Number", Notice.number, 14),
    ExportColumn("Processo", "Process", Notice.process_number, 22),
    ExportColumn("Registro de preços", "Price registration", Notice.is_price_registration, 20),
    ExportColumn("ME/EPP", "ME/EPP", HAS_BENEFIT, 11),
    ExportColumn("Portal", "Portal", Notice.portal, 24),
    ExportColumn("Publicada em", "Published", Notice.published_at, 18, INSTANT_FORMAT),
    ExportColumn("Objeto", "Object", Notice.object, 80),
    ExportColumn("Link", "Link", Notice.source_url, 56),
    ExportColumn("Número de controle", "Control number", Notice.id, 32),
)


def export_notices(session: Session, request: OrderedSearchRequest, language: Language) -> bytes:
    connection = session.connection()
    plan = plan_search(connection, request)
    notice_ids, next_cursor = fetch_page_ids(
        connection, plan, request.order, cursor=None, limit=MAX_EXPORT_ROW_COUNT
    )
    if next_cursor:
        raise InvalidInputError(
            "search_export_too_large", f"The search has over {MAX_EXPORT_ROW_COUNT} results."
        )
    rows = connection.execute(
        select(*(column.expression for column in COLUMNS)).where(
            build_any_condition(Notice.id, notice_ids)
        )
    )
    rows_by_id = {row.id: row for row in rows}
    ordered_rows = [rows_by_id[notice_id] for notice_id in notice_ids]
    return write_workbook(SHEET_NAMES[language], COLUMNS, ordered_rows, language)
