from decimal import Decimal

from reportlab.platypus import CondPageBreak, Flowable, Spacer

from certame.core.formatting import format_number, join_present
from certame.pdf import styles
from certame.pdf.document import CONTENT_WIDTH, render_pdf
from certame.pdf.styles import create_paragraph
from certame.pdf.table import Column, Row, RowKind, create_table
from certame.proposals.columns import ItemColumn, select_columns
from certame.proposals.content import Proposal
from certame.proposals.items import ProposalItem
from certame.proposals.parties import list_bidder_fields
from certame.proposals.pdf_parts import build_closing, build_fields, build_letterhead

# A heading with less room than this below it starts the next page.
MIN_SECTION_HEIGHT = 80


def write_proposal_pdf(proposal: Proposal) -> bytes:
    bidder = proposal.bidder
    content = build_letterhead(bidder) if bidder else []
    content += [
        create_paragraph(proposal.title.upper(), styles.TITLE),
        *build_fields(proposal.tender_fields),
    ]
    if bidder:
        content += [*_build_heading("Proponente"), *build_fields(list_bidder_fields(bidder))]
    content += [
        *_build_heading("Preços"),
        _build_table(proposal),
        Spacer(0, 8),
        *build_fields(proposal.totals),
        *_build_heading("Condições"),
        *build_fields(proposal.terms),
        Spacer(0, 6),
        build_closing(
            create_paragraph(proposal.statement, styles.JUSTIFIED),
            proposal.place_and_date,
            bidder.signature_lines if bidder else [],
        ),
    ]
    title = join_present(" – ", proposal.title, proposal.tender_name)
    author = bidder.name if bidder else ""
    return render_pdf(
        content, title=title, author=author, footer=join_present(" · ", title, author)
    )


def _build_heading(text: str) -> list[Flowable]:
    return [CondPageBreak(MIN_SECTION_HEIGHT), create_paragraph(text, styles.HEADING)]


def _build_table(proposal: Proposal) -> Flowable:
    columns = select_columns(proposal.items)
    rows = []
    for group in proposal.groups:
        if group.heading:
            rows.append(Row([group.heading], RowKind.SECTION))
        rows += [Row([_format_cell(column, item) for column in columns]) for item in group.items]
        rows += [Row([f"{label}: {text}"], RowKind.TOTAL) for label, text in group.totals]
    table_columns = [
        Column(entry.heading, entry.alignment, entry.max_pdf_width) for entry in columns
    ]
    return create_table(table_columns, rows, CONTENT_WIDTH)


def _format_cell(column: ItemColumn, item: ProposalItem) -> str:
    value = column.get_value(item)
    if isinstance(value, Decimal):
        return format_number(value, column.count_decimals(value))
    return "–" if value in (None, "") else str(value)
