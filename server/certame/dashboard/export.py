"""Writes a period's cards and figures as an XLSX file."""

from io import BytesIO
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from certame.accounts.models import Language, User
from certame.board.models import Opportunity
from certame.board.queries import MATCH_SCORE
from certame.core.errors import InvalidInputError
from certame.dashboard.card_states import (
    AWARDED_VALUE,
    BID_VALUE,
    IS_PERIOD_CARD,
    REASON,
    STAGE,
    STAGE_CHANGED_AT,
    build_parameters,
)
from certame.dashboard.figure_sheet import add_figure_sheet
from certame.dashboard.figures import compute_figures
from certame.dashboard.period_cards import load_period_cards
from certame.dashboard.periods import Period
from certame.dashboard.texts import load_texts
from certame.notices.models import Notice
from certame.spreadsheets.workbook import (
    INSTANT_FORMAT,
    MONEY_FORMAT,
    ExportColumn,
    add_table_sheet,
    create_workbook,
)

MAX_EXPORT_ROW_COUNT = 20_000
STAGE_LABELS = {language: load_texts(language)["stages"] for language in Language}

COLUMNS = (
    ExportColumn("Etapa", "Stage", STAGE, 14, labels=STAGE_LABELS),
    ExportColumn("Licitação", "Notice", Notice.title, 60),
    ExportColumn("Órgão", "Agency", Notice.agency, 40),
    ExportColumn("Município", "Municipality", Notice.municipality, 22),
    ExportColumn("UF", "State", Notice.uf, 8),
    ExportColumn("Modalidade", "Modality", Notice.modality, 22),
    ExportColumn("Número", "Number", Notice.number, 14),
    ExportColumn("Propostas até", "Proposals due", Notice.proposal_deadline, 18, INSTANT_FORMAT),
    ExportColumn("Valor estimado", "Estimated value", Notice.estimated_value, 20, MONEY_FORMAT),
    ExportColumn("Valor da proposta", "Bid value", BID_VALUE, 20, MONEY_FORMAT),
    ExportColumn("Valor ganho", "Awarded value", AWARDED_VALUE, 20, MONEY_FORMAT),
    ExportColumn("Registro de preços", "Price registration", Notice.is_price_registration, 20),
    ExportColumn("Pontuação", "Score", MATCH_SCORE, 13, "0"),
    ExportColumn("Responsável", "Assignee", User.name, 24),
    ExportColumn("Motivo", "Reason", REASON, 40),
    ExportColumn("No quadro desde", "Added on", Opportunity.created_at, 19, INSTANT_FORMAT),
    ExportColumn("Na etapa desde", "In stage since", STAGE_CHANGED_AT, 18, INSTANT_FORMAT),
    ExportColumn("Número de controle", "Control number", Notice.id, 32),
)
ROW_STATEMENT = (
    select(*(column.expression for column in COLUMNS))
    .select_from(Opportunity)
    .join(Opportunity.notice)
    .outerjoin(Opportunity.assignee)
    .where(IS_PERIOD_CARD)
    .order_by(STAGE, STAGE_CHANGED_AT.desc())
)


def export_period(session: Session, org_id: UUID, period: Period, language: Language) -> bytes:
    statement = ROW_STATEMENT.limit(MAX_EXPORT_ROW_COUNT + 1)
    rows = session.execute(statement, build_parameters(org_id, period)).all()
    if len(rows) > MAX_EXPORT_ROW_COUNT:
        detail = f"The period has over {MAX_EXPORT_ROW_COUNT} opportunities."
        raise InvalidInputError("export_too_large", detail)
    figures = compute_figures(session, load_period_cards(session, org_id, period))
    previous_figures = compute_figures(session, load_period_cards(session, org_id, period.previous))
    output = BytesIO()
    with create_workbook(output) as workbook:
        sheet_name = load_texts(language)["headings"]["card_sheet"]
        add_table_sheet(workbook, sheet_name, COLUMNS, rows, language)
        add_figure_sheet(workbook, period, figures, previous_figures, language)
    return output.getvalue()
