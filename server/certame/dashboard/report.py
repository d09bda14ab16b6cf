"""A period's figures as a PDF, which a consultancy forwards to its client."""

from uuid import UUID

from reportlab.lib.colors import white
from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import CondPageBreak, Flowable, KeepTogether, Spacer, Table
from sqlalchemy.orm import Session

from certame.accounts.dates import format_date
from certame.accounts.models import Language
from certame.core.clock import get_today
from certame.core.formatting import format_money
from certame.dashboard.figure_rows import (
    Unit,
    format_period,
    list_figure_rows,
    list_reason_rows,
    list_stage_rows,
)
from certame.dashboard.figures import compute_figures
from certame.dashboard.period_cards import load_period_cards
from certame.dashboard.periods import Period
from certame.dashboard.report_charts import CHART_COLOR, draw_bars, draw_cumulative_value
from certame.dashboard.report_tables import (
    NO_VALUE,
    build_comparison,
    build_loss_list,
    build_win_list,
    format_value,
)
from certame.dashboard.schemas import PeriodFigures
from certame.dashboard.texts import Texts, load_texts
from certame.pdf import styles
from certame.pdf.document import CONTENT_WIDTH, render_pdf
from certame.pdf.styles import create_paragraph
from certame.proposals.parties import load_bidder
from certame.proposals.pdf_parts import build_letterhead

TITLE = ParagraphStyle("report_title", styles.STRONG, fontSize=18, leading=23)
FIGURE = ParagraphStyle("figure", styles.STRONG, fontSize=17, leading=23, textColor=CHART_COLOR)
COLUMN_GAP = 24
COLUMN_WIDTH = (CONTENT_WIDTH - COLUMN_GAP) / 2
TILE_PADDING = 10
# A heading starts a new page unless this much of its section fits under it.
MIN_SECTION_HEIGHT = 110


def render_report(session: Session, org_id: UUID, period: Period, language: Language) -> bytes:
    texts = load_texts(language)
    company = load_bidder(session, org_id)
    cards = load_period_cards(session, org_id, period)
    figures = compute_figures(session, cards)
    previous_figures = compute_figures(session, load_period_cards(session, org_id, period.previous))
    title, period_name = texts["report"]["title"], format_period(period, language)
    issue_date = format_date(get_today(), language, has_year=True)

    content = [
        *build_letterhead(company),
        create_paragraph(title, TITLE),
        create_paragraph(period_name, styles.STRONG),
        create_paragraph(texts["report"]["issued"].format(date=issue_date), styles.CAPTION),
        Spacer(0, 12),
    ]
    if cards.cards or figures.funnel.matched_count:
        content += [
            _build_tiles(figures, previous_figures, texts),
            *_build_charts(figures, language),
        ]
    else:
        content.append(create_paragraph(texts["report"]["no_activity"]))
    if comparison := build_comparison(period, figures, previous_figures, language):
        content.append(KeepTogether(_build_section(texts, "comparison", comparison)))
    if figures.awarded_count:
        content += _build_list_section(texts, "wins", build_win_list(session, cards, language))
    if figures.lost_count:
        content += _build_list_section(texts, "losses", build_loss_list(session, cards, language))
    if comparison:
        content.append(_build_notes(texts))
    return render_pdf(
        content,
        title=f"{title} · {period_name}",
        author=company.name,
        footer=f"{title} · {period_name} · {company.name}",
        language=language,
    )


def _build_section(texts: Texts, name: str, *content: Flowable) -> list[Flowable]:
    return [create_paragraph(texts["sections"][name], styles.HEADING), *content]


def _build_list_section(texts: Texts, name: str, content: list[Flowable]) -> list[Flowable]:
    return [CondPageBreak(MIN_SECTION_HEIGHT), *_build_section(texts, name, *content)]


def _build_notes(texts: Texts) -> Flowable:
    notes = (
        create_paragraph(note, styles.CAPTION, label=f"{texts['sections'][name]}.")
        for name, note in texts["notes"].items()
    )
    return KeepTogether(_build_section(texts, "notes", *notes))


def _build_tiles(figures: PeriodFigures, previous_figures: PeriodFigures, texts: Texts) -> Flowable:
    labels, hints = texts["figures"], texts["report"]
    awarded_tile = _build_tile(
        labels["awarded_value"],
        format_money(figures.awarded_value),
        hints["previous_value"].format(value=format_money(previous_figures.awarded_value)),
    )
    decided_count = figures.awarded_count + figures.lost_count
    win_rate_tile = _build_tile(
        labels["win_rate"],
        format_value(figures.win_rate, Unit.WHOLE_PERCENT),
        hints["win_ratio"].format(won=figures.awarded_count, decided=decided_count),
    )
    return Table(
        [
            [awarded_tile, win_rate_tile],
            [_build_margin_tile(figures, texts), _build_gap_tile(figures, texts)],
        ],
        CONTENT_WIDTH / 2,
        style=[
            ("BACKGROUND", (0, 0), (-1, -1), styles.FILL_COLOR),
            ("INNERGRID", (0, 0), (-1, -1), 4, white),
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            *((f"{side}PADDING", (0, 0), (-1, -1), TILE_PADDING) for side in ("TOP", "BOTTOM")),
            ("LEFTPADDING", (0, 0), (-1, -1), COLUMN_GAP / 2),
        ],
    )


def _build_margin_tile(figures: PeriodFigures, texts: Texts) -> list[Flowable]:
    label, margin = texts["figures"]["margin"], figures.margin
    if margin is None:
        return _build_tile(label, NO_VALUE, texts["report"]["no_margin"])
    hint = texts["report"]["margin_hint"].format(
        profit=format_money(margin.profit), coverage=margin.coverage_percent
    )
    return _build_tile(label, format_value(margin.percent, Unit.PERCENT), hint)


def _build_gap_tile(figures: PeriodFigures, texts: Texts) -> list[Flowable]:
    gap = figures.price_gap
    if gap is None:
        return _build_tile(texts["sections"]["price_gap"], NO_VALUE, texts["report"]["no_gap"])
    return _build_tile(
        texts["figures"]["price_gap_above" if gap.percent < 0 else "price_gap"],
        format_value(abs(gap.percent), Unit.PERCENT),
        texts["report"]["gap_hint"].format(item_count=gap.item_count, card_count=gap.card_count),
    )


def _build_tile(label: str, value: str, hint: str) -> list[Flowable]:
    return [
        create_paragraph(label),
        create_paragraph(value, FIGURE),
        create_paragraph(hint, styles.CAPTION),
    ]


def _build_charts(figures: PeriodFigures, language: Language) -> list[Flowable]:
    texts = load_texts(language)
    content = []
    if figures.awarded_value:
        chart = draw_cumulative_value(figures, language, CONTENT_WIDTH)
        content += _build_section(texts, "awarded_chart", chart)
    if figures.price_registration_value:
        value = format_money(figures.price_registration_value)
        content.append(_create_hint(texts, "price_registration", value=value))

    funnel_rows = list_figure_rows(figures, language)["funnel"]
    unmatched_count = funnel_rows.pop("unmatched_count").value
    left = _build_section(texts, "funnel", draw_bars(list(funnel_rows.values()), COLUMN_WIDTH))
    if unmatched_count:
        left.append(_create_hint(texts, "unmatched", count=unmatched_count))
    if reason_rows := list_reason_rows(figures, language):
        left += _build_section(texts, "loss_reasons", draw_bars(reason_rows, COLUMN_WIDTH))
    stage_bars = draw_bars(list_stage_rows(figures, language), COLUMN_WIDTH)
    right = _build_section(texts, "stages", stage_bars, _create_hint(texts, "stage_hint"))
    columns = Table(
        [[left, "", right]],
        [COLUMN_WIDTH, COLUMN_GAP, COLUMN_WIDTH],
        style=[
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            *((f"{side}PADDING", (0, 0), (-1, -1), 0) for side in ("LEFT", "RIGHT")),
        ],
    )
    return [*content, Spacer(0, 10), columns]


def _create_hint(texts: Texts, name: str, **values: object) -> Flowable:
    return create_paragraph(texts["report"][name].format(**values), styles.CAPTION)
