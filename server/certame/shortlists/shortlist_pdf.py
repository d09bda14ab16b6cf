from datetime import datetime
from decimal import Decimal

from reportlab.lib.colors import HexColor
from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import CondPageBreak, Flowable, HRFlowable, KeepTogether, Spacer, Table

from certame.accounts.dates import format_date, format_instant
from certame.accounts.models import Language
from certame.core.clock import get_brasilia_date
from certame.core.decimals import count_decimals
from certame.core.formatting import (
    format_cnpj,
    format_money,
    format_number,
    join_present,
    shorten_text,
)
from certame.notices.agencies import format_buyer
from certame.notices.casing import capitalize_first, format_sentence
from certame.notices.models import OPEN_STATUSES, Notice, NoticeItem, NoticeStatus
from certame.pdf import styles
from certame.pdf.document import CONTENT_WIDTH, render_pdf
from certame.pdf.styles import create_link, create_paragraph
from certame.pdf.table import Column, Row, create_table
from certame.search.export import STATUS_LABELS
from certame.shortlists.service import Shortlist, ShortlistEntry
from certame.shortlists.texts import TEXTS

MAX_OBJECT_LENGTH = 600
MAX_DESCRIPTION_LENGTH = 200
MAX_UNIT_LENGTH = 30
# The heading, the column names and the tallest row. With less room, the items start the next page.
MIN_ITEMS_HEIGHT = 110
TITLE = ParagraphStyle("shortlist_title", styles.STRONG, fontSize=20, leading=26)
FACT = ParagraphStyle("fact", styles.BODY, spaceBefore=3)
MESSAGE = ParagraphStyle("message", styles.BODY, fontSize=10, leading=15, spaceAfter=14)
WARNING = ParagraphStyle("warning", FACT, textColor=HexColor("#B42318"))
ITEMS_HEADING = ParagraphStyle("items_heading", styles.HEADING, fontSize=9, spaceBefore=8)
KEY_FIGURES_STYLE = [
    ("BACKGROUND", (0, 0), (-1, -1), styles.FILL_COLOR),
    ("ROUNDEDCORNERS", [4] * 4),
    ("VALIGN", (0, 0), (-1, -1), "TOP"),
    ("LEFTPADDING", (0, 0), (-1, -1), 9),
    ("TOPPADDING", (0, 0), (-1, -1), 6),
    ("BOTTOMPADDING", (0, 0), (-1, -1), 6),
]


def write_shortlist_pdf(shortlist: Shortlist, language: Language) -> bytes:
    content = _build_heading(shortlist, language)
    if len(shortlist.entries) > 1:
        content.append(_build_summary(shortlist.entries, language))
    for index, entry in enumerate(shortlist.entries, start=1):
        content += [_build_entry(index, entry, language), *_build_items(entry, language)]
    title = f"{TEXTS[language]['title']} · {shortlist.organization.legal_name}"
    return render_pdf(
        content, title=title, author=shortlist.author_name, footer=title, language=language
    )


def _build_heading(shortlist: Shortlist, language: Language) -> list[Flowable]:
    texts, organization = TEXTS[language], shortlist.organization
    instant = format_instant(shortlist.created_at, language, has_year=True)
    byline = texts["byline"].format(author=shortlist.author_name, instant=instant)
    details = f"CNPJ {format_cnpj(organization.cnpj)} · {byline}\n{texts['disclaimer']}"
    content = [
        create_paragraph(texts["title"], TITLE),
        create_paragraph(organization.legal_name, styles.STRONG),
        Spacer(0, 3),
        create_paragraph(details, styles.CAPTION),
        Spacer(0, 14),
    ]
    if shortlist.message:
        content.append(create_paragraph(shortlist.message, MESSAGE))
    return content


def _build_summary(entries: list[ShortlistEntry], language: Language) -> Flowable:
    texts = TEXTS[language]
    columns = [
        Column(texts["index"], "center"),
        Column(texts["tender"], max_width=None),
        Column(texts["location"], max_width=110),
        Column(texts["value"], "right", max_width=110),
        Column(texts["proposal_deadline"]),
    ]
    rows = []
    for index, entry in enumerate(entries, start=1):
        notice = entry.notice
        deadline = _format_deadline(notice.proposal_deadline, language)
        state = deadline if entry.status in OPEN_STATUSES else STATUS_LABELS[language][entry.status]
        value = _format_value(notice, language)
        rows.append(Row([str(index), notice.title, _format_location(notice), value, state]))
    return create_table(columns, rows, CONTENT_WIDTH)


def _build_entry(index: int, entry: ShortlistEntry, language: Language) -> Flowable:
    texts, notice = TEXTS[language], entry.notice
    buyer = join_present(" · ", format_buyer(notice), _format_location(notice))
    content = [
        HRFlowable("100%", thickness=0.8, color=styles.TEXT_COLOR, spaceBefore=20, spaceAfter=8),
        create_paragraph(f"{index}. {notice.title}", styles.STRONG),
        create_paragraph(buyer, FACT),
    ]
    if entry.status is not NoticeStatus.OPEN:
        label = f"{STATUS_LABELS[language][entry.status]}."
        content.append(create_paragraph(texts[entry.status], WARNING, label=label))
    if entry.merged_notice_ids:
        merged_text = texts["merged"].format(ids=", ".join(entry.merged_notice_ids))
        content.append(create_paragraph(merged_text, FACT))
    content += [_build_key_figures(entry, language), *_build_facts(entry, language)]
    return KeepTogether(content)


def _build_key_figures(entry: ShortlistEntry, language: Language) -> Flowable:
    texts = TEXTS[language]
    figures = {
        "value": _format_value(entry.notice, language),
        "proposal_deadline": _format_deadline(entry.notice.proposal_deadline, language),
        "challenge_deadline": _format_challenge_deadline(entry, language),
    }
    cells = [
        [create_paragraph(texts[key], styles.CAPTION), create_paragraph("", label=figure)]
        for key, figure in figures.items()
    ]
    width = CONTENT_WIDTH / len(cells)
    return Table([cells], width, style=KEY_FIGURES_STYLE, spaceBefore=7, spaceAfter=6)


def _build_facts(entry: ShortlistEntry, language: Language) -> list[Flowable]:
    texts, notice = TEXTS[language], entry.notice
    object_text = shorten_text(notice.object, MAX_OBJECT_LENGTH)
    object_text = capitalize_first(format_sentence(object_text, notice.municipality))
    facts = {
        "object": object_text if object_text != notice.title else "",
        "modality": join_present(
            " · ",
            join_present(" ", notice.modality, notice.number),
            texts["price_registration"] if notice.is_price_registration else None,
            notice.small_business_benefit and texts[notice.small_business_benefit],
        ),
        "reasons": " · ".join(entry.reasons),
    }
    urls = {
        "publication": notice.source_url,
        "origin": notice.origin_url if notice.origin_url != notice.source_url else None,
    }
    return [
        *(create_paragraph(text, FACT, label=texts[key]) for key, text in facts.items() if text),
        *(create_link(url, FACT, label=texts[key]) for key, url in urls.items() if url),
    ]


def _build_items(entry: ShortlistEntry, language: Language) -> list[Flowable]:
    if not entry.items:
        return []
    texts = TEXTS[language]
    heading = texts["matched_items" if entry.are_items_matched else "items"]
    if entry.item_count > len(entry.items):
        heading = texts["item_share"].format(
            heading=heading, shown_count=len(entry.items), count=entry.item_count
        )
    columns = [
        Column(texts["item_number"], "center"),
        Column(texts["description"], max_width=None),
        *(Column(texts[key], "right") for key in ("quantity", "unit_value", "total_value")),
    ]
    table = create_table(columns, [_build_item_row(item) for item in entry.items], CONTENT_WIDTH)
    return [CondPageBreak(MIN_ITEMS_HEIGHT), create_paragraph(heading, ITEMS_HEADING), table]


def _build_item_row(item: NoticeItem) -> Row:
    unit = shorten_text(item.unit or "", MAX_UNIT_LENGTH)
    return Row(
        [
            str(item.number),
            shorten_text(item.description, MAX_DESCRIPTION_LENGTH),
            f"{_format_exactly(item.quantity, 0)} {unit}" if item.quantity else "–",
            f"R$ {_format_exactly(item.unit_value, 2)}" if item.unit_value else "–",
            format_money(item.total_value) if item.total_value else "–",
        ]
    )


def _format_exactly(value: Decimal, min_decimal_count: int) -> str:
    return format_number(value, max(count_decimals(value), min_decimal_count))


def _format_location(notice: Notice) -> str:
    return join_present("/", notice.municipality, notice.uf)


def _format_value(notice: Notice, language: Language) -> str:
    value = notice.estimated_value
    return format_money(value) if value else TEXTS[language]["not_informed"]


def _format_deadline(deadline: datetime | None, language: Language) -> str:
    if deadline is None:
        return TEXTS[language]["not_informed"]
    return format_instant(deadline, language, has_year=True)


def _format_challenge_deadline(entry: ShortlistEntry, language: Language) -> str:
    if entry.challenge_deadline is None or not entry.is_challenge_deadline_estimated:
        return _format_deadline(entry.challenge_deadline, language)
    day = format_date(get_brasilia_date(entry.challenge_deadline), language, has_year=True)
    return TEXTS[language]["estimated_date"].format(date=day)
