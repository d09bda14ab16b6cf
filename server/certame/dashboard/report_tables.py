"""The report's tables: the comparison with the previous period, the wins and the losses."""

from collections.abc import Sequence
from decimal import Decimal

from reportlab.platypus import Flowable, Spacer
from sqlalchemy import select
from sqlalchemy.orm import Session

from certame.accounts.dates import format_date
from certame.accounts.models import Language
from certame.board.models import Opportunity, Stage
from certame.core.clock import get_brasilia_date
from certame.core.database import build_any_condition
from certame.core.formatting import format_money, format_number, join_present, shorten_text
from certame.dashboard.card_states import CardState
from certame.dashboard.figure_rows import (
    PERCENT_UNITS,
    FigureValue,
    Unit,
    format_period,
    list_figure_rows,
)
from certame.dashboard.figures import compute_margin, compute_price_gap
from certame.dashboard.loss_reasons import format_reason
from certame.dashboard.period_cards import PeriodCards
from certame.dashboard.periods import Period
from certame.dashboard.schemas import PeriodFigures
from certame.dashboard.texts import load_texts
from certame.notices.models import Notice
from certame.pdf import styles
from certame.pdf.document import CONTENT_WIDTH
from certame.pdf.styles import create_paragraph
from certame.pdf.table import Column, Row, RowKind, create_table

NO_VALUE = "—"
MAX_LISTED_CARD_COUNT = 20
MAX_TEXT_LENGTH = 140
WIDE_COLUMN_WIDTH = 140
# The average score follows the catalog and the rules, which say nothing to the report's reader.
OMITTED_FIGURES = ("average_score", "unmatched_count")


def format_value(value: FigureValue, unit: Unit) -> str:
    if value is None:
        return NO_VALUE
    if unit is Unit.MONEY:
        return format_money(Decimal(value))
    number = format_number(Decimal(value), 1 if unit is Unit.PERCENT else 0)
    return f"{number}%" if unit in PERCENT_UNITS else number


def build_comparison(
    period: Period, figures: PeriodFigures, previous_figures: PeriodFigures, language: Language
) -> Flowable | None:
    """Leave out the sections that are empty in both periods, and return None if all are."""
    texts = load_texts(language)
    previous_sections = list_figure_rows(previous_figures, language)
    rows = []
    for section, figure_rows in list_figure_rows(figures, language).items():
        pairs = [
            (row, previous_sections[section][name])
            for name, row in figure_rows.items()
            if name not in OMITTED_FIGURES
        ]
        if any(row.value for pair in pairs for row in pair):
            rows.append(Row([texts["sections"][section]], RowKind.SECTION))
            rows += [
                Row([pair[0].label, *(format_value(row.value, row.unit) for row in pair)])
                for pair in pairs
            ]
    columns = [
        Column(texts["headings"]["figure"], max_width=None),
        *(
            # A heading with no-break spaces stays on one line.
            Column(format_period(entry, language).replace(" ", "\xa0"), "right", WIDE_COLUMN_WIDTH)
            for entry in (period, period.previous)
        ),
    ]
    return create_table(columns, rows, CONTENT_WIDTH) if rows else None


def build_win_list(session: Session, cards: PeriodCards, language: Language) -> list[Flowable]:
    """List the largest wins."""
    labels = load_texts(language)["figures"]
    rows = {}
    won_cards = cards.select_cards(Stage.AWARDED)
    for card in sorted(won_cards, key=lambda card: (card.awarded_value, card.id), reverse=True):
        margin = compute_margin(cards.get_results([card]), card.awarded_value)
        percent = format_value(margin.percent if margin else None, Unit.PERCENT)
        rows[card] = [format_money(card.awarded_value), percent]
    columns = [Column(labels["awarded_value"], "right"), Column(labels["margin"], "right")]
    return _build_card_list(session, columns, rows, language)


def build_loss_list(session: Session, cards: PeriodCards, language: Language) -> list[Flowable]:
    """List the latest losses."""
    texts = load_texts(language)
    rows = {}
    lost_cards = cards.select_cards(Stage.LOST)
    for card in sorted(lost_cards, key=lambda card: (card.stage_changed_at, card.id), reverse=True):
        gap = compute_price_gap(cards.get_results([card]))
        reason = shorten_text(format_reason(card.loss_reason, language), MAX_TEXT_LENGTH)
        rows[card] = [reason, format_value(gap.percent if gap else None, Unit.PERCENT)]
    columns = [
        Column(texts["headings"]["reason"], max_width=WIDE_COLUMN_WIDTH),
        Column(texts["headings"]["price_gap"], "right"),
    ]
    return _build_card_list(session, columns, rows, language)


def _build_card_list(
    session: Session,
    value_columns: Sequence[Column],
    values_by_card: dict[CardState, list[str]],
    language: Language,
) -> list[Flowable]:
    texts = load_texts(language)
    listed_cards = list(values_by_card)[:MAX_LISTED_CARD_COUNT]
    statement = (
        select(Opportunity.id, Notice.title, Notice.agency, Notice.uf)
        .join(Opportunity.notice)
        .where(build_any_condition(Opportunity.id, [card.id for card in listed_cards]))
    )
    descriptions = {
        row.id: f"{shorten_text(row.title, MAX_TEXT_LENGTH)}\n"
        + join_present(" · ", shorten_text(row.agency, MAX_TEXT_LENGTH), row.uf)
        for row in session.execute(statement)
    }
    rows = []
    for card in listed_cards:
        day = format_date(get_brasilia_date(card.stage_changed_at), language, has_year=True)
        rows.append(Row([day, descriptions[card.id], *values_by_card[card]]))
    headings = texts["headings"]
    columns = [Column(headings["date"]), Column(headings["tender"], max_width=None), *value_columns]
    content = [create_table(columns, rows, CONTENT_WIDTH)]
    if len(listed_cards) < len(values_by_card):
        total = format_value(len(values_by_card), Unit.COUNT)
        note = texts["report"]["omitted"].format(shown=len(listed_cards), total=total)
        content += [Spacer(0, 4), create_paragraph(note, styles.CAPTION)]
    return content
