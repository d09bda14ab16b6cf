"""Writes the period's opportunities as an XLSX file."""

from collections.abc import Sequence
from datetime import datetime
from io import BytesIO
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import SQLColumnExpression, select
from sqlalchemy.orm import Session
from xlsxwriter import Workbook

from certame.accounts.models import Language, User
from certame.board.models import Opportunity, Stage
from certame.board.queries import AWARDED_VALUE, MATCH_SCORE
from certame.core.clock import BRASILIA_TIMEZONE
from certame.core.errors import InvalidInputError
from certame.dashboard.conditions import build_period_condition
from certame.dashboard.export_labels import BOOLEAN_LABELS, SHEET_NAMES, STAGE_LABELS
from certame.dashboard.periods import DashboardPeriod, get_period_bounds
from certame.notices.models import Notice

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
MAX_EXPORT_ROW_COUNT = 20_000
MONEY_FORMAT = '"R$" #,##0.00'
INSTANT_FORMAT = "dd/mm/yyyy hh:mm"
# A cell in this format stays text even after the user edits it.
TEXT_FORMAT = "@"


class ExportColumn(NamedTuple):
    portuguese_heading: str
    english_heading: str
    expression: SQLColumnExpression[Any]
    width: int
    number_format: str = TEXT_FORMAT


COLUMNS = (
    ExportColumn("Etapa", "Stage", Opportunity.stage, 14),
    ExportColumn("Licitação", "Notice", Notice.title, 60),
    ExportColumn("Órgão", "Agency", Notice.agency, 40),
    ExportColumn("Município", "Municipality", Notice.municipality, 22),
    ExportColumn("UF", "State", Notice.uf, 8),
    ExportColumn("Modalidade", "Modality", Notice.modality, 22),
    ExportColumn("Número", "Number", Notice.number, 14),
    ExportColumn("Propostas até", "Proposals due", Notice.proposal_deadline, 18, INSTANT_FORMAT),
    ExportColumn("Valor estimado", "Estimated value", Notice.estimated_value, 20, MONEY_FORMAT),
    ExportColumn("Valor da proposta", "Bid value", Opportunity.bid_value, 20, MONEY_FORMAT),
    ExportColumn("Valor ganho", "Awarded value", AWARDED_VALUE, 20, MONEY_FORMAT),
    ExportColumn("Registro de preços", "Price registration", Notice.is_price_registration, 20),
    ExportColumn("Pontuação", "Score", MATCH_SCORE, 13, "0"),
    ExportColumn("Responsável", "Assignee", User.name, 24),
    ExportColumn("Motivo", "Reason", Opportunity.reason, 40),
    ExportColumn("No quadro desde", "Added on", Opportunity.created_at, 19, INSTANT_FORMAT),
    ExportColumn(
        "Na etapa desde", "In stage since", Opportunity.stage_changed_at, 18, INSTANT_FORMAT
    ),
    ExportColumn("Número de controle", "Control number", Notice.id, 32),
)


def export_opportunities(
    session: Session, org_id: UUID, period: DashboardPeriod, language: Language
) -> bytes:
    starts_at = get_period_bounds(period).starts_at
    rows = session.execute(
        select(*(column.expression for column in COLUMNS))
        .select_from(Opportunity)
        .join(Opportunity.notice)
        .outerjoin(Opportunity.assignee)
        .where(Opportunity.org_id == org_id, build_period_condition(starts_at))
        .order_by(Opportunity.stage, Opportunity.stage_changed_at.desc())
        .limit(MAX_EXPORT_ROW_COUNT + 1)
    ).all()
    if len(rows) > MAX_EXPORT_ROW_COUNT:
        raise InvalidInputError(
            "export_too_large", f"period {period} has over {MAX_EXPORT_ROW_COUNT} opportunities."
        )
    return _write_workbook(rows, language)


def _write_workbook(rows: Sequence[Sequence[object]], language: Language) -> bytes:
    output = BytesIO()
    with Workbook(output, {"in_memory": True, "remove_timezone": True}) as workbook:
        sheet = workbook.add_worksheet(SHEET_NAMES[language])
        heading_format = workbook.add_format(
            {"bold": True, "font_color": "white", "bg_color": "#1A508C"}
        )
        for column_index, column in enumerate(COLUMNS):
            cell_format = workbook.add_format({"num_format": column.number_format})
            sheet.set_column(column_index, column_index, column.width, cell_format)
            is_english = language == Language.ENGLISH
            heading = column.english_heading if is_english else column.portuguese_heading
            sheet.write_string(0, column_index, heading, heading_format)
        for row_index, row in enumerate(rows, start=1):
            for column_index, value in enumerate(row):
                cell_value = _convert_value(value, language)
                # `write` would turn text such as "=1+1" or "{=A1}" into a formula.
                write_cell = sheet.write_string if isinstance(cell_value, str) else sheet.write
                write_cell(row_index, column_index, cell_value)
        sheet.freeze_panes(1, 0)
        sheet.autofilter(0, 0, len(rows), len(COLUMNS) - 1)
    return output.getvalue()


def _convert_value(value: object, language: Language) -> object:
    match value:
        case Stage():
            return STAGE_LABELS[language][value]
        case bool():
            return BOOLEAN_LABELS[language][value]
        case datetime():
            return value.astimezone(BRASILIA_TIMEZONE)
        case str() if value.startswith("<r>") and value.endswith("</r>"):
            # XlsxWriter takes such a string for rich-text markup and writes it unescaped.
            return f"{value} "
        case _:
            return value
