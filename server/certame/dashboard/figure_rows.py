"""The figures as labelled rows, for the report and the spreadsheet."""

from decimal import Decimal
from enum import Enum, auto
from typing import NamedTuple

from certame.accounts.dates import format_date
from certame.accounts.models import Language
from certame.dashboard.periods import ONE_DAY, Period
from certame.dashboard.schemas import PeriodFigures
from certame.dashboard.texts import load_texts

FigureValue = Decimal | int | None


class Unit(Enum):
    COUNT = auto()
    MONEY = auto()
    # With one decimal.
    PERCENT = auto()
    WHOLE_PERCENT = auto()


PERCENT_UNITS = (Unit.PERCENT, Unit.WHOLE_PERCENT)


class FigureRow(NamedTuple):
    label: str
    unit: Unit
    value: FigureValue


def list_figure_rows(figures: PeriodFigures, language: Language) -> dict[str, dict[str, FigureRow]]:
    """Return the figures that every period has, by section and name."""
    margin, gap = figures.margin, figures.price_gap
    sections: dict[str, list[tuple[str, Unit, FigureValue]]] = {
        "results": [
            ("awarded_value", Unit.MONEY, figures.awarded_value),
            ("price_registration_value", Unit.MONEY, figures.price_registration_value),
            ("lost_count", Unit.COUNT, figures.lost_count),
            ("win_rate", Unit.WHOLE_PERCENT, figures.win_rate),
            ("average_score", Unit.COUNT, figures.average_score),
        ],
        "funnel": [(name, Unit.COUNT, count) for name, count in figures.funnel],
        "margin": [
            ("margin", Unit.PERCENT, margin.percent if margin else None),
            ("profit", Unit.MONEY, margin.profit if margin else None),
            ("costed_value", Unit.MONEY, margin.costed_value if margin else None),
            ("coverage", Unit.WHOLE_PERCENT, margin.coverage_percent if margin else None),
        ],
        "price_gap": [
            ("price_gap", Unit.PERCENT, gap.percent if gap else None),
            ("bid_total", Unit.MONEY, gap.bid_total if gap else None),
            ("winning_total", Unit.MONEY, gap.winning_total if gap else None),
            ("compared_item_count", Unit.COUNT, gap.item_count if gap else 0),
            ("compared_card_count", Unit.COUNT, gap.card_count if gap else 0),
        ],
    }
    labels = load_texts(language)["figures"]
    return {
        section: {name: FigureRow(labels[name], unit, value) for name, unit, value in rows}
        for section, rows in sections.items()
    }


def list_stage_rows(figures: PeriodFigures, language: Language) -> list[FigureRow]:
    labels = load_texts(language)["stages"]
    return [
        FigureRow(labels[entry.stage], Unit.COUNT, entry.count) for entry in figures.stage_counts
    ]


def list_reason_rows(figures: PeriodFigures, language: Language) -> list[FigureRow]:
    labels = load_texts(language)["reasons"]
    return [
        FigureRow(reason.text or labels[reason.key], Unit.COUNT, reason.count)
        for reason in figures.loss_reasons
    ]


def format_period(period: Period, language: Language) -> str:
    texts = load_texts(language)["periods"]
    first_day, last_day = period.first_day, period.last_day
    if not period.is_month:
        return texts["range"].format(
            first_day=format_date(first_day, language, has_year=True),
            last_day=format_date(last_day, language, has_year=True),
        )
    name = texts["month_names"].split()[first_day.month - 1]
    month = texts["month"].format(name=name, year=first_day.year)
    is_complete = (last_day + ONE_DAY).day == 1
    return month if is_complete else texts["partial_month"].format(month=month, day=last_day.day)
