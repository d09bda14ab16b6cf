"""Writes the period's opportunities as an XLSX file."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from certame.accounts.models import Language, User
from certame.board.models import Opportunity
from certame.board.queries import AWARDED_VALUE, MATCH_SCORE
from certame.core.errors import InvalidInputError
from certame.dashboard.conditions import build_period_condition
from certame.dashboard.export_labels import SHEET_NAMES, STAGE_LABELS
from certame.dashboard.periods import DashboardPeriod, get_period_bounds
from certame.notices.models import Notice
from certame.spreadsheets.workbook import (
    INSTANT_FORMAT,
    MONEY_FORMAT,
    ExportColumn,
    write_workbook,
)

MAX_EXPORT_ROW_COUNT = 20_000

COLUMNS = (
    ExportColumn("Etapa", "Stage", Opportunity.stage, 14, labels=STAGE_LABELS),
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
    return write_workbook(SHEET_NAMES[language], COLUMNS, rows, language)
